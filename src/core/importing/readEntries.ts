import { union } from 'es-toolkit/array/union';

import type { Script } from '../dictionary/dictionary';
import type { LongTask } from '../scheduling/LongTask';
import { MAX_HANZI_LENGTH } from '../words/customItem';
import { finishRow } from './finishRow';
import { isLeftOut, type ListEntry } from './importRow';
import type { ImportList } from './openList';
import { readRecord } from './readRecord';
import { SAMPLE_SIZE, selectSample } from './sampling';
import { cleanSampleRecord } from './table/records';
import { attachGlossLines, detectMeaningPosition, type MeaningPosition } from './text/glossLines';
import { extractHeadword } from './text/headword';

/** Reads the start of each record at `lineIndexes`. */
async function sampleEntries(list: ImportList, lineIndexes: readonly number[], task: LongTask) {
  const entries = await task.map(lineIndexes, (lineIndex) => [
    ...readRecord(cleanSampleRecord(list.records[lineIndex] ?? []), lineIndex, list),
  ]);
  return entries.flat();
}

/** Decides for the whole list, because Simplified words such as 几 and 咸 are also Traditional. */
export async function detectListScript(list: ImportList, task: LongTask): Promise<Script> {
  const entries = await sampleEntries(list, list.sampleIndexes, task);
  const scripts = await task.map(selectSample(entries), (entry) =>
    isLeftOut(entry)
      ? undefined
      : list.dictionary.detectScript(extractHeadword(entry.hanzi).slice(0, MAX_HANZI_LENGTH)),
  );
  const countRows = (script: Script) => scripts.filter((value) => value === script).length;
  return countRows('simplified') > countRows('traditional') ? 'simplified' : 'traditional';
}

function* generateRawEntries(list: ImportList) {
  for (const lineIndex of list.filledIndexes) {
    yield* readRecord(list.records[lineIndex] ?? [], lineIndex, list);
  }
}

function* generateEntries(list: ImportList, position: MeaningPosition): Generator<ListEntry, void> {
  for (const entry of attachGlossLines(generateRawEntries(list), position, list.dictionary)) {
    yield* isLeftOut(entry) ? [entry] : finishRow(entry, list);
  }
}

/** Returns the rows and the left-out lines of `list`, in order. Each is read when it is requested. */
export async function readEntries(
  list: ImportList,
  task: LongTask,
): Promise<Generator<ListEntry, void>> {
  if (list.table?.header) return generateEntries(list, 'none');
  // Only the ends of a list in which words and meanings alternate show which comes first.
  const { filledIndexes } = list;
  const lineIndexes = union(filledIndexes.slice(0, SAMPLE_SIZE), filledIndexes.slice(-SAMPLE_SIZE));
  return generateEntries(list, detectMeaningPosition(await sampleEntries(list, lineIndexes, task)));
}
