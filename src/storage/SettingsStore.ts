import { computed, makeObservable } from 'mobx';

import { TaskQueue } from '../core/scheduling/TaskQueue';
import type { KeyboardArrangement } from '../core/zhuyin/keyboardGeometry';
import { Collection } from './Collection';
import type { Database } from './Database';
import {
  DEFAULT_SETTINGS,
  type Settings,
  SETTINGS_RECORD_ID,
  SETTINGS_TABLE,
} from './schemas/settings';
import { createPut } from './table';

export class SettingsStore {
  private readonly queue = new TaskQueue();

  private constructor(
    private readonly database: Database,
    private readonly collection: Collection<Settings>,
    private readonly deviceArrangement: KeyboardArrangement,
  ) {
    makeObservable(this, { isIntroDone: computed, keyboardArrangement: computed });
  }

  static async load(database: Database, deviceArrangement: KeyboardArrangement) {
    const collection = await Collection.load(database, SETTINGS_TABLE);
    return new SettingsStore(database, collection, deviceArrangement);
  }

  get current(): Settings {
    return this.collection.records.get(SETTINGS_RECORD_ID) ?? DEFAULT_SETTINGS;
  }

  get isIntroDone(): boolean {
    return this.current.introDone;
  }

  get keyboardArrangement(): KeyboardArrangement {
    return this.current.keyboardArrangement ?? this.deviceArrangement;
  }

  /** For a store that has been used, in which a missing record may have held an opt-out. */
  async replaceMissingRecord(): Promise<void> {
    if (this.collection.records.has(SETTINGS_RECORD_ID)) return;
    const settings = { ...DEFAULT_SETTINGS, analyticsOn: false };
    await this.database.tryCommit([createPut(SETTINGS_TABLE, SETTINGS_RECORD_ID, settings)]);
  }

  updateSettings(patch: Partial<Settings>): Promise<void> {
    return this.queue.runTask(() =>
      this.database.commit([
        createPut(SETTINGS_TABLE, SETTINGS_RECORD_ID, { ...this.current, ...patch }),
      ]),
    );
  }
}
