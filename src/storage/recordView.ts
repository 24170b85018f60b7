import type { EntityName, EntityRecord } from '@core/records/entities';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordCache } from './recordCache';
import { createRecordIndex } from './recordIndex';
import type { QueuedWrite, WriteQueue } from './writeQueue';

/** Undeleted records by partition name, in no particular order. An unchanged partition keeps its array identity. */
export type EntityTable<Name extends EntityName> = Record<string, readonly EntityRecord<Name>[]>;

export interface RecordState {
  tables: { [Name in EntityName]?: EntityTable<Name> };
  queuedWrites: QueuedWrite[];
  /** False until the older months of the large entities are in `tables`. */
  isHistoryLoaded: boolean;
}

type ChangedRecord = Pick<QueuedWrite, 'entity' | 'record'>;

/** What screens see: the confirmed records, overlaid with the queued writes. */
export interface RecordView {
  state: StoreApi<RecordState>;
  /** Returns the latest version, even a deleted one. */
  getRecord: <Name extends EntityName>(entity: Name, id: string) => EntityRecord<Name> | null;
  /** Notes that these records changed in the cache or the queue, without updating `state`. */
  stageChanges: (changes: readonly ChangedRecord[]) => void;
  /** Updates `state` with these and all staged changes. */
  publishChanges: (changes: readonly ChangedRecord[]) => void;
}

export function createRecordView(cache: RecordCache, queue: WriteQueue): RecordView {
  const visibleRecords = createRecordIndex();
  const state = createStore<RecordState>(() => ({ tables: {}, queuedWrites: [], isHistoryLoaded: false }));

  function getRecord<Name extends EntityName>(entity: Name, id: string): EntityRecord<Name> | null {
    return (queue.getWrite(entity, id)?.record ?? cache.getRecord(entity, id)) as EntityRecord<Name> | null;
  }

  function stageChanges(changes: readonly ChangedRecord[]): void {
    for (const {
      entity,
      record: { id },
    } of changes) {
      const record = getRecord(entity, id);
      const visibleRecord = record?.deletedAt ? null : record;
      if (visibleRecord !== visibleRecords.getRecord(entity, id)) visibleRecords.setRecord(entity, id, visibleRecord);
    }
  }

  return {
    state,
    getRecord,
    stageChanges,
    publishChanges(changes) {
      stageChanges(changes);
      let { tables } = state.getState();
      for (const { entity, name, recordsById } of visibleRecords.changedPartitions) {
        tables = { ...tables, [entity]: { ...tables[entity], [name]: [...recordsById.values()] } };
      }
      visibleRecords.changedPartitions.clear();
      state.setState({ tables, queuedWrites: queue.listWrites() });
    },
  };
}
