import type { Word } from '../word';

/** What surrounds a word within its clause. */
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
  /** The reading of the word's character at `characterIndex`. */
  readonly reading: string;
  /** Defaults to 0. */
  readonly characterIndex?: number;
  /** Text in which this rule decides the reading. A test runs it. */
  readonly example: string;
  /** The rule applies if all of these hold. */
  readonly when: readonly Condition[];
}

/** Keyed by word. The first rule that applies wins; with none, the stored reading stays. */
export type RuleTable = Readonly<Record<string, readonly ContextRule[]>>;
