export { INDONESIAN_MEANINGS as meanings } from '../../core/meanings/id/meanings';
export { indonesian as strings } from './indonesian';
