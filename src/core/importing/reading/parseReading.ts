import { MAX_HANZI_LENGTH } from '../../words/customItem';
import { convertPinyinToSyllable } from '../../zhuyin/pinyin';
import { BRACKETED_TEXT } from '../text/punctuation';

/** The length of "zhuang1". */
const MAX_PINYIN_SYLLABLE_LENGTH = 7;
export const MAX_READING_LENGTH = MAX_HANZI_LENGTH * (MAX_PINYIN_SYLLABLE_LENGTH + 1);

/** A run of syllables with no space or punctuation. The colon belongs to "nu:3". */
export const READING_WORD = /(?:u:|[\p{L}\p{M}\d˙])+/gu;

const ZHUYIN_SYMBOL = /[ㄅ-ㄩ]/;
const PINYIN_TONE = /[āáǎăàēéěĕèīíǐĭìōóǒŏòūúǔŭùǖǘǚǜ]|[aeiouüvngr:][1-5]/i;
/** Initial, vowels, coda and tone number. Rejects most English cheaply, before any conversion. */
const PINYIN_SYLLABLE_SHAPE =
  /^(?:[zcs]h|[b-df-hj-np-tw-z])?[aeiouv:à-ǜ\u0300-\u030c]+(?:ng?|r)?\d?$/i;
const ERHUA_SUFFIX = /^r5?$/;
const DOT_FIRST_SYLLABLE = /˙?(?=[ㄅ-ㄩ])[ㄅ-ㄙ]?[ㄧㄨㄩ]?[ㄚ-ㄦ]?[ˉˊˇˋ]?/g;
const DOT_LAST_SYLLABLE = /(?=[ㄅ-ㄩ])[ㄅ-ㄙ]?[ㄧㄨㄩ]?[ㄚ-ㄦ]?[ˉˊˇˋ˙]?/g;

export function containsZhuyin(text: string): boolean {
  return ZHUYIN_SYMBOL.test(text);
}

/** Without a tone or a Zhuyin symbol, a reading can also be English: you, long, change. */
export function hasReadingMarks(text: string): boolean {
  return containsZhuyin(text) || PINYIN_TONE.test(text);
}

function parseZhuyinWord(word: string): string[] | null {
  const symbols = word.replace(/[一丨]/g, 'ㄧ');
  const syllables = symbols.match(symbols.endsWith('˙') ? DOT_LAST_SYLLABLE : DOT_FIRST_SYLLABLE);
  if (syllables?.join('') !== symbols) return null;
  return syllables.map((syllable) => syllable.replace('ˉ', '').replace(/^˙(.+)/, '$1˙'));
}

function parsePinyinSyllable(spelling: string): string | null {
  if (ERHUA_SUFFIX.test(spelling)) return 'ㄦ';
  return PINYIN_SYLLABLE_SHAPE.test(spelling) ? convertPinyinToSyllable(spelling) : null;
}

interface Segmentation {
  readonly syllables: string[];
  readonly cost: number;
}

/**
 * Finds the cheapest segmentation. A syllable that starts with a vowel costs double, so kěnéng is
 * kě-néng and not kěn-éng, while kěài is still read without its apostrophe.
 */
function parsePinyinWord(word: string): string[] | null {
  const bestByEnd = new Map<number, Segmentation>([[0, { syllables: [], cost: 0 }]]);
  for (let start = 0; start < word.length; start++) {
    const prefix = bestByEnd.get(start);
    if (!prefix) continue;
    const cost = prefix.cost + (/[aeo]/i.test(word.charAt(start).normalize('NFD')) ? 2 : 1);
    const maxEnd = Math.min(word.length, start + MAX_PINYIN_SYLLABLE_LENGTH);
    for (let end = start + 1; end <= maxEnd; end++) {
      const syllable = parsePinyinSyllable(word.slice(start, end));
      if (syllable !== null && cost < (bestByEnd.get(end)?.cost ?? Infinity)) {
        bestByEnd.set(end, { syllables: [...prefix.syllables, syllable], cost });
      }
    }
  }
  return bestByEnd.get(word.length)?.syllables ?? null;
}

/** Converts Pinyin or Zhuyin to stored syllables. Returns null if any word of `text` is neither. */
export function parseSyllables(text: string): string[] | null {
  if (text.length > MAX_READING_LENGTH) return null;
  const syllables: string[] = [];
  for (const word of text.match(READING_WORD) ?? []) {
    const wordSyllables = /[ㄅ-ㄩ一丨]/.test(word) ? parseZhuyinWord(word) : parsePinyinWord(word);
    if (!wordSyllables) return null;
    syllables.push(...wordSyllables);
  }
  return syllables;
}

/**
 * Returns the `syllableCount` syllables that `reading` spells, or null. As in a headword, optional
 * parts and later variants are ignored: diànshì(jī), bàba/bà, "de5, di4".
 */
export function parseReading(reading: string, syllableCount: number): string[] | null {
  if (syllableCount === 0 || reading.length > MAX_READING_LENGTH) return null;
  // Pleco marks a separable verb as bi4//ye4.
  const fullReading = reading.normalize('NFC').replaceAll('//', ' ');
  const outsideBrackets = fullReading.replace(BRACKETED_TEXT, ' ');
  // In "you (nǐ)" the bracket is not optional: it has the only tone mark.
  const withoutNotes = hasReadingMarks(outsideBrackets) ? outsideBrackets : fullReading;
  const [firstVariant = ''] = withoutNotes.split(/[/／,，;；|]/);
  for (const form of new Set([fullReading, withoutNotes, firstVariant])) {
    const syllables = parseSyllables(form);
    if (syllables?.length === syllableCount) return syllables;
  }
  return null;
}
