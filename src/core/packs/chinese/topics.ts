import { BASICS_PACKS } from './basics';

/** In teaching order. */
export const TOPICS = [{ id: 'basics', packs: BASICS_PACKS }] as const;
