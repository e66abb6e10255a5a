import { parseImport } from '../../src/core/importing/parseImport';
import { loadDictionaryFromDisk } from '../../tools/dictionary/loadDictionaryFromDisk';

export const dictionary = loadDictionaryFromDisk();

export function importText(text, source = 'file') {
  return parseImport(text, source, dictionary);
}

/** Formats each row as "hanzi|meaning" or "hanzi|meaning|reading", as the list has them. */
export async function formatRows(text, source = 'file') {
  const { rows } = await importText(text, source);
  return rows.map(({ hanzi, meaning, reading }) =>
    [hanzi, meaning, ...(reading ? [reading] : [])].join('|'),
  );
}

export async function importCandidates(text, source = 'file') {
  const { rows } = await importText(text, source);
  return rows.map(({ candidate }) => candidate);
}

export async function importHanzi(text, source = 'file') {
  return (await importCandidates(text, source)).map(({ hanzi }) => hanzi);
}
