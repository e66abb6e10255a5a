export { JAPANESE_MEANINGS as meanings } from '../../core/meanings/ja/meanings';
export { japanese as strings } from './japanese';
