import type { Dictionary } from '../dictionary/dictionary';
import type { ImportSource } from './importRow';
import { type ImportPart, ListReader } from './ListReader';
import { openList } from './openList';

/** Reads all the parts of a list or of prose as one. Rejects with an `ImportError` like `openList`. */
export async function parseImport(
  text: string,
  source: ImportSource,
  dictionary: Dictionary,
): Promise<ImportPart> {
  const reader = await ListReader.create(await openList(text, source, dictionary));
  const parts: ImportPart[] = [];
  while (reader.hasNextPart) parts.push(await reader.readNextPart());
  return {
    rows: parts.flatMap(({ rows }) => rows),
    leftOutLines: parts.flatMap(({ leftOutLines }) => leftOutLines),
  };
}
