import { getLocalDate } from '@core/dates/localDate';
import type { EntityName, EntityRecord, RecordChange } from '@core/records/entities';
import { getNextUpdatedAt } from '@core/records/getNextUpdatedAt';

import type { JsonStorage } from './jsonStorage';
import { openRecordCache, type StoredPartition } from './recordCache';
import { createRecordView, type RecordView } from './recordView';
import { openWriteQueue, type QueuedWrite, type QueueUpdate } from './writeQueue';

/** A sent write with the server's rejection, or null if the server has this or a later version. */
export interface WriteOutcome {
  write: QueuedWrite;
  error: QueuedWrite['error'];
}

export interface RecordStore extends Pick<RecordView, 'state' | 'getRecord'> {
  /** Loads the months that start-up skipped. Repeated calls share one load. */
  loadHistory: () => Promise<void>;
  /** Resolves once the changes are in the persistent queue; a rejection means that nothing changed. */
  saveChanges: (changes: readonly RecordChange[]) => Promise<void>;
  retryWrite: (write: QueuedWrite) => Promise<void>;
  /** Drops a queued write, which restores the server's version of the record, if any. */
  discardWrite: (write: QueuedWrite) => Promise<void>;
  getCursor: (entity: EntityName) => number;
  applyWriteOutcomes: (outcomes: readonly WriteOutcome[]) => Promise<void>;
  applyPulledRecords: (entity: EntityName, records: readonly EntityRecord[], cursor: number) => Promise<void>;
}

/** Opens a member's records. `getServerNow` is the phone's clock, corrected to the server's. */
export async function openRecordStore(storage: JsonStorage, getServerNow: () => Date): Promise<RecordStore> {
  const [cache, queue] = await Promise.all([
    openRecordCache(storage, getLocalDate(getServerNow())),
    openWriteQueue(storage),
  ]);
  const view = createRecordView(cache, queue);
  let historyLoad: Promise<void> | null = null;

  async function loadPartition(partition: StoredPartition): Promise<void> {
    const records = await cache.loadPartition(partition);
    view.stageChanges(records.map((record) => ({ entity: partition.entity, record })));
  }

  /** Reads one month at a time, so that touches are handled in between, and renders once at the end. */
  async function loadOlderPartitions(): Promise<void> {
    for (const partition of cache.storedPartitions) {
      if (!partition.isNeededAtStart) await loadPartition(partition);
    }
    view.publishChanges([]);
    view.state.setState({ isHistoryLoaded: true });
  }

  function loadHistory(): Promise<void> {
    historyLoad ??= loadOlderPartitions();
    return historyLoad;
  }

  async function updateQueue(computeUpdate: () => QueueUpdate): Promise<void> {
    view.publishChanges(await queue.updateWrites(computeUpdate));
  }

  function createWrite({ entity, record, isDeleted, updatedAt: backdatedAt }: RecordChange): QueuedWrite {
    const previousVersion = view.getRecord(entity, record.id);
    const updatedAt = getNextUpdatedAt(previousVersion, backdatedAt ? new Date(backdatedAt) : getServerNow());
    return { entity, record: { ...record, updatedAt, deletedAt: isDeleted ? updatedAt : null }, error: null };
  }

  /** False when the member edited the record again after `write` was read. */
  function isLatestWrite(write: QueuedWrite): boolean {
    return queue.getWrite(write.entity, write.record.id) === write;
  }

  function markRejection({ write, error }: WriteOutcome): QueuedWrite {
    if (error?.code !== 'clock_skew') return { ...write, error };
    const updatedAt = getNextUpdatedAt(cache.getRecord(write.entity, write.record.id), getServerNow());
    const isCorrected = updatedAt < write.record.updatedAt;
    return { ...write, record: { ...write.record, updatedAt }, error: isCorrected ? null : error };
  }

  await Promise.all(cache.storedPartitions.filter((partition) => partition.isNeededAtStart).map(loadPartition));
  view.publishChanges(queue.listWrites());

  return {
    state: view.state,
    getRecord: view.getRecord,
    getCursor: cache.getCursor,
    loadHistory,
    saveChanges: (changes) => updateQueue(() => ({ put: changes.map(createWrite) })),
    retryWrite: (write) => updateQueue(() => ({ put: isLatestWrite(write) ? [{ ...write, error: null }] : [] })),
    discardWrite: (write) => updateQueue(() => ({ remove: [write].filter(isLatestWrite) })),
    async applyWriteOutcomes(outcomes) {
      await loadHistory();
      const acknowledgedWrites = outcomes.filter(({ error }) => !error).map(({ write }) => write);
      // The cache is written before the queue entry is removed, so a crash in between only causes a replay.
      await cache.storeAcknowledgedWrites(acknowledgedWrites);
      await updateQueue(() => ({
        put: outcomes.filter(({ write, error }) => error && isLatestWrite(write)).map(markRejection),
        remove: acknowledgedWrites.filter(isLatestWrite),
      }));
    },
    async applyPulledRecords(entity, records, cursor) {
      await loadHistory();
      await cache.storePulledRecords(entity, records, cursor);
      view.publishChanges(records.map((record) => ({ entity, record })));
    },
  };
}
