export { SymbolChartScreen as default } from '../features/reference/SymbolChartScreen';
