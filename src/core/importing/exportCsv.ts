import Papa from 'papaparse';

import type { ItemContent } from '../words/customItem';
import { EXPORT_HEADER, NEEDS_ESCAPE } from './exportFormat';

/** Returns CSV to be saved as UTF-8. Without the byte order mark, Excel assumes a legacy encoding. */
export function exportCsv(items: readonly ItemContent[]): string {
  const records = items.map(({ hanzi, meaning, zhuyin }) => [hanzi, meaning, zhuyin.join(' ')]);
  const csv = Papa.unparse([EXPORT_HEADER, ...records], { escapeFormulae: NEEDS_ESCAPE });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
