// Each word's index is its value, or for TENS a tenth of its value.
// prettier-ignore
const SMALL_NUMBERS = [
  'zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven',
  'twelve', 'thirteen', 'fourteen', 'fifteen', 'sixteen', 'seventeen', 'eighteen', 'nineteen',
];
// prettier-ignore
const TENS = [
  'zero', 'ten', 'twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety',
];

/** Largest first. */
const SCALES = [
  ['billion', 1_000_000_000],
  ['million', 1_000_000],
  ['thousand', 1000],
  ['hundred', 100],
] as const;

const IRREGULAR_ORDINALS = new Map([
  ['first', 'one'],
  ['second', 'two'],
  ['third', 'three'],
  ['fifth', 'five'],
  ['eighth', 'eight'],
  ['ninth', 'nine'],
  ['twelfth', 'twelve'],
]);

/** Excludes a leading zero, which marks a code or a phone number. */
const DIGITS = /^(0|[1-9]\d{0,11})$/;

function parseBelowHundred(words: readonly string[]): number | null {
  const [firstWord = '', secondWord = ''] = words;
  if (words.length === 1 && SMALL_NUMBERS.includes(firstWord)) {
    return SMALL_NUMBERS.indexOf(firstWord);
  }
  const tens = TENS.indexOf(firstWord);
  if (tens < 2 || words.length > 2) return null;
  if (words.length === 1) return 10 * tens;
  const units = SMALL_NUMBERS.indexOf(secondWord);
  return units >= 1 && units <= 9 ? 10 * tens + units : null;
}

function parseNumberWords(words: readonly string[]): number | null {
  const scale = SCALES.find(([name]) => words.includes(name));
  if (!scale) return parseBelowHundred(words);

  const [scaleName, scaleValue] = scale;
  const scaleIndex = words.indexOf(scaleName);
  const remainderIndex = words[scaleIndex + 1] === 'and' ? scaleIndex + 2 : scaleIndex + 1;
  const multiplier = scaleIndex === 0 ? 1 : parseNumberWords(words.slice(0, scaleIndex));
  const remainder =
    scaleIndex === words.length - 1 ? 0 : parseNumberWords(words.slice(remainderIndex));
  if (multiplier === null || multiplier >= Math.min(scaleValue, 1000)) return null;
  if (remainder === null || remainder >= scaleValue) return null;
  return multiplier * scaleValue + remainder;
}

/** Parses a normalized `headword` such as "21" or "twenty one". The result is below 10¹². */
export function parseCardinal(headword: string): number | null {
  return DIGITS.test(headword) ? Number(headword) : parseNumberWords(headword.split(' '));
}

/** Parses a normalized `headword` such as "21st" or "twenty first". */
export function parseOrdinal(headword: string): number | null {
  // "one hundredth" is a fraction.
  if (/ (hundred|thousand|million|billion)th$/.test(headword)) return null;
  const cardinal = headword.replace(
    /\w+$/,
    (word) =>
      IRREGULAR_ORDINALS.get(word) ??
      word.replace(/ieth$/, 'y').replace(/(th|(?<=\d)(st|nd|rd))$/, ''),
  );
  return cardinal === headword ? null : parseCardinal(cardinal);
}
