import { COURSE_ITEMS } from '../../core/course/course';
import type { CourseItem } from '../../core/course/courseItem';
import { listItemKeys } from '../../core/typing/typingTarget';
import { FINALS, INITIALS, isZhuyinSymbol, MEDIALS, TONE_KEYS } from '../../core/zhuyin/keys';

// prettier-ignore
const COMPOUND_FINALS = [
  'ㄧㄚ', 'ㄧㄝ', 'ㄧㄠ', 'ㄧㄡ', 'ㄧㄢ', 'ㄧㄣ', 'ㄧㄤ', 'ㄧㄥ',
  'ㄨㄚ', 'ㄨㄛ', 'ㄨㄞ', 'ㄨㄟ', 'ㄨㄢ', 'ㄨㄣ', 'ㄨㄤ', 'ㄨㄥ',
  'ㄩㄝ', 'ㄩㄢ', 'ㄩㄣ', 'ㄩㄥ',
];

export interface ChartEntry {
  /** One key, or the two of a compound final. */
  readonly keys: string;
  /** The item that teaches the key. A compound final has none. */
  readonly introduction: CourseItem | undefined;
  /** The first character or word of the course that uses the keys. */
  readonly example: CourseItem;
}

function createEntry(keys: string): ChartEntry {
  const example = COURSE_ITEMS.find(
    (item) => !isZhuyinSymbol(item.hanzi) && listItemKeys(item).join('').includes(keys),
  );
  if (!example) throw new Error(`No course item uses the keys "${keys}"`);
  return { keys, example, introduction: COURSE_ITEMS.find((item) => item.introducedKey === keys) };
}

export const CHART_SECTIONS = [
  { name: 'initials', entries: INITIALS.map(createEntry) },
  { name: 'vowels', entries: [...MEDIALS, ...FINALS].map(createEntry) },
  { name: 'compounds', entries: COMPOUND_FINALS.map(createEntry) },
  { name: 'tones', entries: TONE_KEYS.map(createEntry) },
] as const;
