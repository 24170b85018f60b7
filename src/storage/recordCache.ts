import { addDays, type LocalDate } from '@core/dates/localDate';
import { ENTITY_NAMES, type EntityName, type EntityRecord } from '@core/records/entities';

import type { JsonStorage } from './jsonStorage';
import { createRecordIndex, getMonth } from './recordIndex';

const KEY_PREFIX = 'records/';
const CURSORS_KEY = 'cursors';
/** Covers the longest window that Home reads. */
export const RECENT_DAY_COUNT = 30;
/** Start-up loads only the recent months of these entities. */
const LARGE_ENTITIES: EntityName[] = [
  'food-entries',
  'meal-plan-entries',
  'grocery-items',
  'metrics',
  'workout-plan-days',
  'workout-sessions',
  'set-logs',
  'chat-messages',
  'proposals',
];

export interface StoredPartition {
  entity: EntityName;
  key: string;
  isNeededAtStart: boolean;
}

/** The phone's copy of the records that the server has confirmed, deleted ones included. It can always be refetched. */
export interface RecordCache {
  storedPartitions: StoredPartition[];
  loadPartition: (partition: StoredPartition) => Promise<EntityRecord[]>;
  getRecord: (entity: EntityName, id: string) => EntityRecord | null;
  getCursor: (entity: EntityName) => number;
  /** Stores the server's versions, which win a tie, and then the cursor that follows them. */
  storePulledRecords: (entity: EntityName, records: readonly EntityRecord[], cursor: number) => Promise<void>;
  /** Stores acknowledged writes, unless a pull already delivered the same or a later version. */
  storeAcknowledgedWrites: (writes: readonly { entity: EntityName; record: EntityRecord }[]) => Promise<void>;
}

function getPartitionKey(entity: EntityName, partitionName: string): string {
  return `${KEY_PREFIX}${entity}/${partitionName}`;
}

function listStoredPartitions(keys: string[], today: LocalDate): StoredPartition[] {
  const firstRecentMonth = getMonth(addDays(today, -RECENT_DAY_COUNT));
  return ENTITY_NAMES.flatMap((entity) =>
    keys
      .filter((key) => key.startsWith(getPartitionKey(entity, '')))
      .map((key) => ({
        entity,
        key,
        isNeededAtStart: !LARGE_ENTITIES.includes(entity) || key >= getPartitionKey(entity, firstRecentMonth),
      })),
  );
}

export async function openRecordCache(storage: JsonStorage, today: LocalDate): Promise<RecordCache> {
  const index = createRecordIndex();
  const cursors = (await storage.readValue<Partial<Record<EntityName, number>>>(CURSORS_KEY)) ?? {};

  function mergeRecord(entity: EntityName, record: EntityRecord, winsTie: boolean): void {
    const cachedUpdatedAt = index.getRecord(entity, record.id)?.updatedAt ?? '';
    if (record.updatedAt > cachedUpdatedAt || (winsTie && record.updatedAt === cachedUpdatedAt))
      index.setRecord(entity, record.id, record);
  }

  async function writeChangedPartitions(): Promise<void> {
    await storage.writeValues(
      [...index.changedPartitions].map(({ entity, name, recordsById }) => [
        getPartitionKey(entity, name),
        [...recordsById.values()],
      ]),
    );
    index.changedPartitions.clear();
  }

  function writeCursor(entity: EntityName, cursor: number): Promise<void> {
    cursors[entity] = cursor;
    return storage.writeValues([[CURSORS_KEY, cursors]]);
  }

  return {
    storedPartitions: listStoredPartitions(await storage.listKeys(KEY_PREFIX), today),
    getRecord: index.getRecord,
    getCursor: (entity) => cursors[entity] ?? 0,
    async loadPartition({ entity, key }) {
      const records = await storage.readValue<EntityRecord[]>(key).catch(() => null);
      if (!Array.isArray(records)) {
        // Resetting the cursor makes the next sync refetch the unreadable partition.
        await writeCursor(entity, 0);
        await storage.removeValues([key]);
        return [];
      }
      for (const record of records) mergeRecord(entity, record, false);
      index.changedPartitions.clear();
      return records;
    },
    async storePulledRecords(entity, records, cursor) {
      for (const record of records) mergeRecord(entity, record, true);
      await writeChangedPartitions();
      await writeCursor(entity, cursor);
    },
    async storeAcknowledgedWrites(writes) {
      for (const { entity, record } of writes) mergeRecord(entity, record, false);
      await writeChangedPartitions();
    },
  };
}
