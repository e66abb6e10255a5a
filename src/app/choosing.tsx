export { ChoosingScreen as default } from '../features/library/ModeScreen';
