export const MAX_GLOSS_LENGTH = 60;
/** Further senses are added only while the gloss stays this short. */
const PREFERRED_GLOSS_LENGTH = 32;
const MAX_SENSE_COUNT = 3;

/** Definitions that describe the headword instead of translating it. */
const NOTE =
  /^(CL:|see (also )?\p{Script=Han}|used in |same as |also (pr\.|written|called)|\w+ pr\.|abbr\. (for|of|to)\b)|variant of/u;
const UNCOMMON_LABEL =
  /\((literary|archaic|old|dialect|classical|Cantonese|slang|Internet slang|vulgar)\)|^surname /;
const INFORMAL_LABEL = /\((coll\.|loanword|derog\.|[\w ]+ dialect)\)/;
const CROSS_REFERENCE =
  /(?:variant of|see|see also|same as|abbr\. (?:for|of)|erhua form of) (\p{Script=Han}+)/u;
const PARENTHESIS = /\s*\([^()]*\)/g;
/** The "6" of "six; 6", and the "... River" of 水. */
const NUMERAL_OR_SUFFIX = /^(\d+$|\.\.\.)/;
const CHINESE_OR_PINYIN = /[\p{Script=Han}[\]|]/u;

export function isTaiwanSense(definition: string): boolean {
  return (
    definition.includes('(Tw)') &&
    !definition.includes('(coll.)') &&
    !UNCOMMON_LABEL.test(definition)
  );
}

/** Returns the word that `definitions` send the reader to, as in "variant of 臺灣". */
export function findCrossReference(definitions: readonly string[]): string | undefined {
  return CROSS_REFERENCE.exec(definitions.join('/'))?.[1];
}

export function countCurrentSenses(definitions: readonly string[]): number {
  return definitions
    .filter((definition) => !NOTE.test(definition) && !UNCOMMON_LABEL.test(definition))
    .flatMap((definition) => definition.split(';')).length;
}

function removeParentheses(definition: string): string {
  // The second pass removes the outer pair of nested parentheses.
  const remainder = definition.replace(PARENTHESIS, '').replace(PARENTHESIS, '').trim();
  // A particle's whole definition is in parentheses: "(completed action marker)".
  return remainder || (/\(([^()]*)\)$/.exec(definition)?.[1] ?? '');
}

function expandAbbreviations(sense: string): string {
  return sense
    .replace(/^(lit|fig)\. /, '')
    .replace(/\bsb\b/g, 'someone')
    .replace(/\bsth\b/g, 'something');
}

function listSenses(definition: string): string[] {
  return removeParentheses(definition)
    .split(';')
    .map((sense) =>
      sense
        .split(', ')
        .filter((clause) => !CHINESE_OR_PINYIN.test(clause))
        .join(', ')
        .trim(),
    )
    .filter((sense) => sense !== '' && !NOTE.test(sense))
    .map(expandAbbreviations);
}

function shortenSense(sense: string): string {
  if (sense.length <= MAX_GLOSS_LENGTH) return sense;
  const commaIndex = sense.lastIndexOf(', ', MAX_GLOSS_LENGTH);
  if (commaIndex > 0) return sense.slice(0, commaIndex);
  return `${sense.slice(0, MAX_GLOSS_LENGTH - 1).replace(/ \S*$/, '')}…`;
}

/** Returns a short gloss from CC-CEDICT definitions, or "" if none of them translates the word. */
export function createGloss(definitions: readonly string[]): string {
  const current = definitions.filter((definition) => !UNCOMMON_LABEL.test(definition));
  const standard = current.filter(
    (definition, index) => index === 0 || !INFORMAL_LABEL.test(definition),
  );
  const standardSenses = standard.flatMap(listSenses);
  const senses = standardSenses.length > 0 ? standardSenses : definitions.flatMap(listSenses);
  const [firstSense = '', ...otherSenses] = [...new Set(senses)].slice(0, MAX_SENSE_COUNT);
  let gloss = shortenSense(firstSense);
  for (const sense of otherSenses) {
    const extendedGloss = `${gloss}; ${sense}`;
    const isShort = extendedGloss.length <= PREFERRED_GLOSS_LENGTH;
    if (isShort && !NUMERAL_OR_SUFFIX.test(sense)) gloss = extendedGloss;
  }
  return gloss;
}
