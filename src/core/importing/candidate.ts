import type { ItemContent } from '../words/customItem';

/** A proposed item, which the learner reviews before it is saved. It may be invalid. */
export interface Candidate extends ItemContent {
  /** The learner's original text, if `hanzi` was converted from Simplified characters. */
  readonly simplifiedText?: string;
  /** True if `meaning` is the dictionary's, and so follows later edits of `hanzi`. */
  readonly isMeaningSuggested?: boolean;
}
