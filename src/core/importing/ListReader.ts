import type { Script } from '../dictionary/dictionary';
import { LongTask } from '../scheduling/LongTask';
import type { Candidate } from './candidate';
import { createCandidate } from './createCandidate';
import { MAX_IMPORT_ROWS } from './importLimits';
import { isLeftOut, type LeftOutLine, type ListEntry, type ListRow } from './importRow';
import type { ImportList } from './openList';
import { detectListScript, readEntries } from './readEntries';

export interface PreparedRow extends ListRow {
  readonly candidate: Candidate;
}

/** At most `MAX_IMPORT_ROWS` consecutive rows, with the lines that were left out among them. */
export interface ImportPart {
  readonly rows: PreparedRow[];
  readonly leftOutLines: LeftOutLine[];
}

/** Reads a list one part at a time. A cancelled read resumes where it stopped. */
export class ListReader {
  private part: ImportPart = { rows: [], leftOutLines: [] };
  private next: IteratorResult<ListEntry, void>;

  private constructor(
    readonly list: ImportList,
    private readonly script: Script,
    private readonly entries: Iterator<ListEntry, void>,
  ) {
    this.next = entries.next();
  }

  static async create(list: ImportList, task = new LongTask()): Promise<ListReader> {
    const script = await detectListScript(list, task.createSubtask(0, 0));
    return new ListReader(list, script, await readEntries(list, task));
  }

  get hasNextPart(): boolean {
    return !this.next.done;
  }

  async readNextPart(task = new LongTask()): Promise<ImportPart> {
    const { rows, leftOutLines } = this.part;
    for (; !this.next.done; this.next = this.entries.next()) {
      const entry = this.next.value;
      const lineRatio = entry.lineIndex / this.list.records.length;
      await task.yieldIfDue(Math.max(lineRatio, rows.length / MAX_IMPORT_ROWS));
      if (isLeftOut(entry)) leftOutLines.push(entry);
      else if (rows.length === MAX_IMPORT_ROWS) break;
      else
        rows.push({
          ...entry,
          candidate: createCandidate(entry, this.list.dictionary, this.script),
        });
    }
    this.part = { rows: [], leftOutLines: [] };
    return { rows, leftOutLines };
  }
}
