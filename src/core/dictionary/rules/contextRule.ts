import type { Word } from '../word';

/** What surrounds a word within its clause. */
export interface RuleContext {
  /** The adjacent words, unless they are punctuation, digits or other non-Han text. */
  readonly previousWord: Word | undefined;
  readonly nextWord: Word | undefined;
  /** Nearest first. */
  readonly wordsBefore: readonly Word[];
  readonly wordsAfter: readonly Word[];
  readonly textBefore: string;
  readonly textAfter: string;
}

export type Condition = (context: RuleContext) => boolean;

export interface ContextRule {
  /** The reading of the word's first character. */
  readonly reading: string;
  /** Text in which this rule decides the reading. A test runs it. */
  readonly example: string;
  /** Similar text in which the word has another reading. A test runs it. */
  readonly counterExample: string;
  /** The rule applies if all of these hold. */
  readonly when: readonly Condition[];
}

/** Keyed by word. The first rule that applies wins; with none, the stored reading stays. */
export type RuleTable = Readonly<Record<string, readonly ContextRule[]>>;
