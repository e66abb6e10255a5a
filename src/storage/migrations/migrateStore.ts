import type { LongTask } from '../../core/scheduling/LongTask';
import type { StorageChange } from '../../services/keyValueStore';
import type { Database } from '../Database';
import { CHECKPOINT_RECORD_ID, CHECKPOINT_TABLE } from '../schemas/checkpoint';
import { FORMAT_RECORD_ID, FORMAT_TABLE, FORMAT_VERSION } from '../schemas/metadata';
import { SESSION_TABLE } from '../schemas/session';
import { ITEM_TABLE } from '../schemas/words';
import { createDelete, createPut } from '../table';
import { detachEditedItems, wasUpdated } from './detachEditedItems';

async function createFormat2Changes(database: Database, task: LongTask): Promise<StorageChange[]> {
  const items = [...(await database.readRecords(ITEM_TABLE, task.createSubtask(0, 0.1))).values()];
  if (!items.some(wasUpdated)) return [];

  const records = await database.readRecords(SESSION_TABLE, task.createSubtask(0.1, 0.7));
  const sessions = [...records.values()];
  const migratedSessions = await detachEditedItems(sessions, items, task.createSubtask(0.7, 1));
  const puts = [...records].flatMap(([recordId, session], index) => {
    const migratedSession = migratedSessions[index] ?? session;
    return migratedSession === session ? [] : [createPut(SESSION_TABLE, recordId, migratedSession)];
  });
  return [...puts, createDelete(CHECKPOINT_TABLE, CHECKPOINT_RECORD_ID)];
}

/**
 * Brings a store to the current format in one commit. A full store opens unmigrated, and the next
 * launch tries again.
 */
export async function migrateStore(database: Database, task: LongTask): Promise<void> {
  if (database.formatVersion === FORMAT_VERSION) return;
  await database.tryCommit([
    ...(await createFormat2Changes(database, task)),
    createPut(FORMAT_TABLE, FORMAT_RECORD_ID, FORMAT_VERSION),
  ]);
}
