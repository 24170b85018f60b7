import type { EntityName, EntityRecord } from '@core/records/entities';

import type { ApiSchemas } from '@/lib/api/apiTypes';

import type { JsonStorage } from './jsonStorage';
import { getRecordKey } from './recordIndex';

const KEY_PREFIX = 'queue/';

/** The latest local version of a record that the server has not accepted. */
export interface QueuedWrite {
  entity: EntityName;
  record: EntityRecord;
  /** Set when the server rejected the write. A failed write is not sent again until it is edited or retried. */
  error: ApiSchemas['WriteError'] | null;
}

export interface QueueUpdate {
  put?: QueuedWrite[];
  remove?: QueuedWrite[];
}

export interface WriteQueue {
  getWrite: (entity: EntityName, id: string) => QueuedWrite | null;
  listWrites: () => QueuedWrite[];
  /** Runs `computeUpdate` after all earlier updates, persists its result, and returns the writes that it touched. */
  updateWrites: (computeUpdate: () => QueueUpdate) => Promise<QueuedWrite[]>;
}

function getStorageKey({ entity, record }: QueuedWrite): string {
  return KEY_PREFIX + getRecordKey(entity, record.id);
}

/** Each write has its own storage key, so the cost of a save does not grow with the history. */
export async function openWriteQueue(storage: JsonStorage): Promise<WriteQueue> {
  const writesByKey = await storage.readValues<QueuedWrite>(await storage.listKeys(KEY_PREFIX));
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function applyUpdate({ put = [], remove = [] }: QueueUpdate): Promise<QueuedWrite[]> {
    await storage.writeValues(put.map((write) => [getStorageKey(write), write]));
    for (const write of put) writesByKey.set(getStorageKey(write), write);
    await storage.removeValues(remove.map(getStorageKey));
    for (const write of remove) writesByKey.delete(getStorageKey(write));
    return [...put, ...remove];
  }

  return {
    getWrite: (entity, id) => writesByKey.get(KEY_PREFIX + getRecordKey(entity, id)) ?? null,
    listWrites: () => [...writesByKey.values()],
    updateWrites(computeUpdate) {
      const update = lastUpdate.then(() => applyUpdate(computeUpdate()));
      lastUpdate = update.catch(() => undefined);
      return update;
    },
  };
}
