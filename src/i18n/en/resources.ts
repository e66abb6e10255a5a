export { ENGLISH_MEANINGS as meanings } from '../../core/meanings/en/meanings';
export { english as strings } from './english';
