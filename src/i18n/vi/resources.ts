export { VIETNAMESE_MEANINGS as meanings } from '../../core/meanings/vi/meanings';
export { vietnamese as strings } from './vietnamese';
