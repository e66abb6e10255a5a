import { range, union } from 'es-toolkit';

import type { CharacterEntry } from '../../../src/core/recognition/shapes/characterModel';
import { containsHan } from '../../../src/core/zhuyin/han';
import {
  CHINESE_FONT_STYLES,
  HAN_STYLES,
  LATIN_FONT_STYLES,
  type StyleSet,
} from './templateStyles';
import type { WordStatistics } from './wordStatistics';

export interface AlphabetEntry extends Pick<CharacterEntry, 'text' | 'kind' | 'frequencyScore'> {
  /** What to draw: a Latin font has ? and not ？. */
  readonly glyph: string;
  readonly styles: StyleSet;
}

/** A character outside Big5's common set is included if it ranks this high in the dictionary. */
const MAX_FREQUENCY_RANK = 5600;
/** Menus and chats use these more than the dictionary's corpus does. */
const EVERYDAY_CHARACTERS = '蜊粄茼蒟蒻鯖魠粿焢爌焗丼鱻魷鮪欸齁祂銹舖裏';

const LAST_LATIN_CHARACTER = '\u00ff';

const OTHER_GROUPS = [
  { texts: '0123456789', kind: 'digit', frequencyScore: 1 },
  { texts: '$%°.:-/~', kind: 'digit', frequencyScore: 0 },
  { texts: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ', kind: 'uppercase', frequencyScore: 0 },
  { texts: 'abcdefghijklmnopqrstuvwxyz', kind: 'lowercase', frequencyScore: 0 },
  { texts: '，。', kind: 'symbol', frequencyScore: 2 },
  { texts: '、？：「」（）', kind: 'symbol', frequencyScore: 0 },
  { texts: '！；‧『』《》', kind: 'symbol', frequencyScore: -1 },
  // These are known only so that they are not read as something else.
  { texts: '●◆■▲▼★♥→←↑↓○◎※|', kind: 'symbol', frequencyScore: 0 },
] as const;

function decodeBig5Range(firstCode: number, lastCode: number): string[] {
  const decoder = new TextDecoder('big5');
  return range(firstCode, lastCode + 1)
    .map((code) => decoder.decode(Uint8Array.of(code >> 8, code & 0xff)))
    .filter(containsHan);
}

function listDrawings(text: string) {
  const halfWidthGlyph = text.normalize('NFKC');
  const latinStyles = halfWidthGlyph <= LAST_LATIN_CHARACTER ? LATIN_FONT_STYLES : [];
  return [
    ...CHINESE_FONT_STYLES.map((styles) => ({ text, glyph: text, styles })),
    ...latinStyles.map((styles) => ({ text, glyph: halfWidthGlyph, styles })),
  ];
}

/** Returns every character that the recogniser can read. */
export function listAlphabet(statistics: WordStatistics): AlphabetEntry[] {
  const commonCharacters = decodeBig5Range(0xa440, 0xc67e);
  const lessCommonCharacters = new Set(decodeBig5Range(0xc940, 0xf9d5));
  const frequentCharacters = statistics
    .listCommonestCharacters(MAX_FREQUENCY_RANK)
    .filter((text) => lessCommonCharacters.has(text));
  const hanEntries = union(commonCharacters, [...frequentCharacters, ...EVERYDAY_CHARACTERS]).map(
    (text) => ({
      text,
      glyph: text,
      styles: HAN_STYLES,
      kind: 'han' as const,
      frequencyScore: statistics.getFrequencyScore(text),
    }),
  );
  const otherEntries = OTHER_GROUPS.flatMap(({ texts, ...group }) =>
    [...texts].flatMap(listDrawings).map((drawing) => ({ ...drawing, ...group })),
  );
  return [...hanEntries, ...otherEntries];
}
