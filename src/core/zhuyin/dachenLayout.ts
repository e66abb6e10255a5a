import { FIRST_TONE_KEY, type ZhuyinKey } from './keys';

/** The four character rows of the Dachen layout on a computer keyboard. */
export const DACHEN_ROWS: readonly (readonly ZhuyinKey[])[] = [
  ['ㄅ', 'ㄉ', 'ˇ', 'ˋ', 'ㄓ', 'ˊ', '˙', 'ㄚ', 'ㄞ', 'ㄢ', 'ㄦ'],
  ['ㄆ', 'ㄊ', 'ㄍ', 'ㄐ', 'ㄔ', 'ㄗ', 'ㄧ', 'ㄛ', 'ㄟ', 'ㄣ'],
  ['ㄇ', 'ㄋ', 'ㄎ', 'ㄑ', 'ㄕ', 'ㄘ', 'ㄨ', 'ㄜ', 'ㄠ', 'ㄤ'],
  ['ㄈ', 'ㄌ', 'ㄏ', 'ㄒ', 'ㄖ', 'ㄙ', 'ㄩ', 'ㄝ', 'ㄡ', 'ㄥ'],
];

const QWERTY_ROWS = ['1234567890-', 'QWERTYUIOP', 'ASDFGHJKL;', 'ZXCVBNM,./'];

const PUNCTUATION_CODES: Readonly<Record<string, string>> = {
  '-': 'Minus',
  ';': 'Semicolon',
  ',': 'Comma',
  '.': 'Period',
  '/': 'Slash',
};

// prettier-ignore
const FINGERS_BY_COLUMN = [
  'leftLittle', 'leftRing', 'leftMiddle', 'leftIndex', 'leftIndex',
  'rightIndex', 'rightIndex', 'rightMiddle', 'rightRing', 'rightLittle',
] as const;

type Finger = (typeof FINGERS_BY_COLUMN)[number] | 'thumb';

interface PhysicalKey {
  readonly key: ZhuyinKey;
  /** The W3C `KeyboardEvent.code`, which names a position whatever the system layout is. */
  readonly code: string;
  /** The legend at this position on a US keyboard. */
  readonly latinLabel: string;
  readonly finger: Finger;
}

const SPACE_BAR: PhysicalKey = {
  key: FIRST_TONE_KEY,
  code: 'Space',
  latinLabel: '',
  finger: 'thumb',
};

function getKeyCode(latinLabel: string): string {
  return PUNCTUATION_CODES[latinLabel] ?? (/\d/.test(latinLabel) ? 'Digit' : 'Key') + latinLabel;
}

const CHARACTER_KEYS = DACHEN_ROWS.flatMap((row, rowIndex) =>
  row.map((key, columnIndex): PhysicalKey => {
    const latinLabel = QWERTY_ROWS[rowIndex]?.[columnIndex] ?? '';
    const finger = FINGERS_BY_COLUMN[columnIndex] ?? 'rightLittle';
    return { key, code: getKeyCode(latinLabel), latinLabel, finger };
  }),
);

const KEYS_BY_CODE = new Map([...CHARACTER_KEYS, SPACE_BAR].map(({ code, key }) => [code, key]));

export function getPhysicalKey(key: ZhuyinKey): PhysicalKey {
  return CHARACTER_KEYS.find((physicalKey) => physicalKey.key === key) ?? SPACE_BAR;
}

export interface HardwareKeyEvent {
  readonly code: string;
  readonly shiftKey?: boolean;
  readonly ctrlKey?: boolean;
  readonly metaKey?: boolean;
  readonly altKey?: boolean;
}

/** Returns null for shortcuts and for keys outside the layout, such as the number pad. */
export function resolveHardwareKey(event: HardwareKeyEvent): ZhuyinKey | null {
  if (event.ctrlKey || event.metaKey || event.altKey) return null;
  return KEYS_BY_CODE.get(event.code) ?? null;
}
