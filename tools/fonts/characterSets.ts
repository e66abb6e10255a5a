const CHINESE_CHARACTER = /[\p{Script=Han}\u3001-\u303f\uff01-\uff5e]/gu;
const JAPANESE_CHARACTER = /[\p{Script=Han}\u3001-\u30ff\uff01-\uff5e]/gu;

/** Frequent in messages, although Big5 ranks them as less common. */
const COLLOQUIAL_CHARACTERS = '掰欸';

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Decodes each two-byte code from `firstCode` to `lastCode`. */
function decodeRange(encoding: string, firstCode: number, lastCode: number): string {
  const decoder = new TextDecoder(encoding);
  return listRange(firstCode, lastCode)
    .map((code) => decoder.decode(Uint8Array.of(code >> 8, code & 0xff)))
    .join('');
}

export function extractChinese(text: string): Set<string> {
  return new Set(text.match(CHINESE_CHARACTER));
}

/** Big5 codes A140 to C67E are its punctuation and the 5,401 commonly used characters. */
export function listCommonCharacters(): Set<string> {
  return extractChinese(decodeRange('big5', 0xa140, 0xc67e) + COLLOQUIAL_CHARACTERS);
}

export function extractJapanese(text: string): Set<string> {
  return new Set(text.match(JAPANESE_CHARACTER));
}

/** EUC-JP codes A1A1 to CFD3 are its punctuation, the kana and the 2,965 commonly used kanji. */
export function listCommonJapaneseCharacters(): Set<string> {
  return extractJapanese(decodeRange('euc-jp', 0xa1a1, 0xcfd3));
}

/** Printable ASCII and Pinyin's vowels. */
export function listLatinCharacters(): string {
  return `${String.fromCodePoint(...listRange(0x20, 0x7e))}āáǎàēéěèêīíǐìōóǒòūúǔùüǖǘǚǜ`;
}

export function listAllCharacters(): Set<string> {
  const characters = listRange(0x2e80, 0x323af).map((codePoint) => String.fromCodePoint(codePoint));
  return extractChinese(characters.join(' '));
}
