import { BASICS_MEANINGS } from './basics';

/** Keyed by item id. Semicolons separate the senses of a word. */
export const MEANINGS: Readonly<Record<string, string>> = {
  ...BASICS_MEANINGS,
};
