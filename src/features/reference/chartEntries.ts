import { COURSE_ITEMS } from '../../core/course/course';
import type { CourseItem } from '../../core/course/courseItem';
import { listItemKeys } from '../../core/typing/typingTarget';
import { DACHEN_ROWS } from '../../core/zhuyin/dachenLayout';
import { FIRST_TONE_KEY, isZhuyinSymbol, type ZhuyinKey } from '../../core/zhuyin/keys';

export interface ChartEntry {
  readonly key: ZhuyinKey;
  /** The item that teaches the key. Its clip is the key's sound. */
  readonly introduction: CourseItem;
  /** The first character of the course that uses the key. */
  readonly example: CourseItem;
}

/** Reading the keyboard column by column gives the traditional order of the symbols. */
function listKeysByColumn(): ZhuyinKey[] {
  const [topRow = []] = DACHEN_ROWS;
  const keys = topRow.flatMap((_, column) => DACHEN_ROWS.flatMap((row) => row[column] ?? []));
  return [...keys, FIRST_TONE_KEY];
}

export const CHART_ENTRIES: readonly ChartEntry[] = listKeysByColumn().flatMap((key) => {
  const introduction = COURSE_ITEMS.find((item) => item.introducedKey === key);
  const example = COURSE_ITEMS.find(
    (item) => !isZhuyinSymbol(item.hanzi) && listItemKeys(item).includes(key),
  );
  return introduction && example ? [{ key, introduction, example }] : [];
});
