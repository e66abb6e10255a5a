import { NEUTRAL_TONE, parseSyllable, replaceTone, type Tone, TONES } from './syllable';
import { TONELESS_SYLLABLES } from './syllableInventory';

// prettier-ignore
const INITIAL_SPELLINGS: Readonly<Record<string, string>> = {
  ㄅ: 'b', ㄆ: 'p', ㄇ: 'm', ㄈ: 'f', ㄉ: 'd', ㄊ: 't', ㄋ: 'n', ㄌ: 'l',
  ㄍ: 'g', ㄎ: 'k', ㄏ: 'h', ㄐ: 'j', ㄑ: 'q', ㄒ: 'x',
  ㄓ: 'zh', ㄔ: 'ch', ㄕ: 'sh', ㄖ: 'r', ㄗ: 'z', ㄘ: 'c', ㄙ: 's',
};

// prettier-ignore
const RIME_SPELLINGS: Readonly<Record<string, readonly [afterInitial: string, alone?: string]>> = {
  '': ['i'],
  ㄚ: ['a'], ㄛ: ['o'], ㄜ: ['e'], ㄝ: ['ê'], ㄞ: ['ai'], ㄟ: ['ei'], ㄠ: ['ao'], ㄡ: ['ou'],
  ㄢ: ['an'], ㄣ: ['en'], ㄤ: ['ang'], ㄥ: ['eng'], ㄦ: ['er'],
  ㄧ: ['i', 'yi'], ㄧㄚ: ['ia', 'ya'], ㄧㄛ: ['io', 'yo'], ㄧㄝ: ['ie', 'ye'],
  ㄧㄞ: ['iai', 'yai'], ㄧㄠ: ['iao', 'yao'], ㄧㄡ: ['iu', 'you'], ㄧㄢ: ['ian', 'yan'],
  ㄧㄣ: ['in', 'yin'], ㄧㄤ: ['iang', 'yang'], ㄧㄥ: ['ing', 'ying'],
  ㄨ: ['u', 'wu'], ㄨㄚ: ['ua', 'wa'], ㄨㄛ: ['uo', 'wo'], ㄨㄞ: ['uai', 'wai'],
  ㄨㄟ: ['ui', 'wei'], ㄨㄢ: ['uan', 'wan'], ㄨㄣ: ['un', 'wen'], ㄨㄤ: ['uang', 'wang'],
  ㄨㄥ: ['ong', 'weng'],
  ㄩ: ['ü', 'yu'], ㄩㄝ: ['üe', 'yue'], ㄩㄢ: ['üan', 'yuan'], ㄩㄣ: ['ün', 'yun'],
  ㄩㄥ: ['iong', 'yong'],
};

const TONE_DIACRITICS = { 1: '\u0304', 2: '\u0301', 3: '\u030c', 4: '\u0300', 5: '' } as const;

/** The diacritic goes on a, e or the o of "ou"; otherwise on the last vowel. */
const TONE_BEARING_VOWEL = /[aeê]|o(?=u)|[iouü](?![aeiouü])/;

function addToneDiacritic(spelling: string, tone: Tone): string {
  return spelling.replace(TONE_BEARING_VOWEL, (vowel) =>
    (vowel + TONE_DIACRITICS[tone]).normalize('NFC'),
  );
}

/** Returns the empty string if `syllable` has no Pinyin spelling. */
export function convertSyllableToPinyin(syllable: string): string {
  const parts = parseSyllable(syllable);
  const spellings = parts && RIME_SPELLINGS[parts.medial + parts.final];
  if (!parts || !spellings) return '';

  const [afterInitial, alone = afterInitial] = spellings;
  const initial = INITIAL_SPELLINGS[parts.initial];
  const spelling = initial ? (initial + afterInitial).replace(/^([jqx])ü/, '$1u') : alone;
  return addToneDiacritic(spelling, parts.tone);
}

/** `symbols` is one symbol or a compound final. Returns the empty string for anything else. */
export function convertSymbolToPinyin(symbols: string): string {
  return symbols && (INITIAL_SPELLINGS[symbols] ?? RIME_SPELLINGS[symbols]?.[0] ?? '');
}

const SYLLABLES_BY_SPELLING: ReadonlyMap<string, string> = new Map(
  [...TONELESS_SYLLABLES].map((syllable) => [
    convertSyllableToPinyin(replaceTone(syllable, NEUTRAL_TONE)),
    syllable,
  ]),
);

/**
 * Converts one Pinyin syllable, with a diacritic (nǚ) or a tone number (nv3, nu:3), to Zhuyin.
 * A syllable with neither is neutral. Returns null if `pinyin` is not a syllable.
 */
export function convertPinyinToSyllable(pinyin: string): string | null {
  // Some word lists print the third tone with a breve instead of a caron.
  const decomposed = pinyin.toLowerCase().normalize('NFD').replace('\u0306', '\u030c');
  const tone =
    TONES.find((candidate) => decomposed.endsWith(String(candidate))) ??
    TONES.find((candidate) => decomposed.includes(TONE_DIACRITICS[candidate])) ??
    NEUTRAL_TONE;
  const spelling = decomposed
    .replace(/\u0304|\u0301|\u030c|\u0300|[0-5]$/, '')
    .normalize('NFC')
    .replace(/v|u:/, 'ü')
    .replace(/^([jqxy])ü/, '$1u')
    .replace(/^([nl])ue$/, '$1üe');
  const syllable = SYLLABLES_BY_SPELLING.get(spelling);
  return syllable === undefined ? null : replaceTone(syllable, tone);
}
