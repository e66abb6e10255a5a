import type { Word } from '../word';

/** What surrounds a character that segmentation left alone, within its clause. */
export interface RuleContext {
  /** The adjacent words, unless they are punctuation, digits or other non-Han text. */
  readonly previousWord: Word | undefined;
  readonly nextWord: Word | undefined;
  readonly wordsAfter: readonly Word[];
  readonly textBefore: string;
  readonly textAfter: string;
}

export type Condition = (context: RuleContext) => boolean;

export interface ContextRule {
  readonly reading: string;
  /** Text in which this rule decides the reading. A test runs it. */
  readonly example: string;
  /** The rule applies if all of these hold. */
  readonly when: readonly Condition[];
}

/** The first rule that applies to a character wins. With none, it keeps its default reading. */
export type RuleTable = Readonly<Record<string, readonly ContextRule[]>>;
