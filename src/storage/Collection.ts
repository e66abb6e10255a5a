import { observable, runInAction } from 'mobx';

import type { LongTask } from '../core/scheduling/LongTask';
import type { Database, RecordChanges } from './Database';
import type { Table } from './table';

/** An observable copy of a table. It changes only after a commit succeeds. */
export class Collection<T> {
  private readonly recordsBox = observable.box<ReadonlyMap<string, T>>(new Map(), { deep: false });

  static async load<T>(
    database: Database,
    table: Table<T>,
    task?: LongTask,
  ): Promise<Collection<T>> {
    const collection = new Collection<T>();
    database.subscribe(table, (changes) => collection.applyChanges(changes));
    collection.applyChanges(await database.readRecords(table, task));
    return collection;
  }

  get records(): ReadonlyMap<string, T> {
    return this.recordsBox.get();
  }

  private applyChanges(changes: RecordChanges<T>): void {
    const records = new Map(this.records);
    for (const [id, record] of changes) {
      if (record === undefined) records.delete(id);
      else records.set(id, record);
    }
    runInAction(() => this.recordsBox.set(records));
  }
}
