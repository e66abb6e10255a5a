export type RewriteRule = readonly [pattern: RegExp, replacement: string];

/** How learners' text differs from the headwords of one language. All text is normalized. */
export interface Grammar {
  /** Returns the headwords of which `text` may be a form, most likely first. Most do not exist. */
  listBaseForms(text: string): string[];
  /** Returns `span` without what only a sentence adds, such as a particle or a negative ending. */
  listRelatedWords?(span: string): string[];
  /** Returns other ways in which learners type `headword`, such as without accents. */
  listSpellings(headword: string): string[];
  isStopWord(word: string): boolean;
}

/** Returns the result of each rule that matches `text`. */
export function applyRules(rules: readonly RewriteRule[], text: string): string[] {
  return rules
    .filter(([pattern]) => pattern.test(text))
    .map(([pattern, replacement]) => text.replace(pattern, replacement));
}

/** Returns `text` and its rewrites by at most one rule from each of `stages`, in order. */
export function applyStages(stages: readonly (readonly RewriteRule[])[], text: string): string[] {
  return stages.reduce(
    (forms, rules) => [...forms, ...forms.flatMap((form) => applyRules(rules, form))],
    [text],
  );
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{Mark}/gu, '');
}

export function normalizeForeignText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’ʼ`]/g, "'")
    .replaceAll('œ', 'oe')
    .replace(/[^\p{Letter}\p{Mark}\p{Number}']+/gu, ' ')
    .trim();
}
