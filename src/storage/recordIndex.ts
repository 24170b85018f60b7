import type { LocalDate } from '@core/dates/localDate';
import type { EntityName, EntityRecord } from '@core/records/entities';

const UNDATED_PARTITION = 'undated';

/** The records of one entity in one month (`YYYY-MM`), or all records of an entity without dates. */
export interface Partition {
  entity: EntityName;
  name: string;
  recordsById: Map<string, EntityRecord>;
}

/** In-memory records, addressable by id and grouped into partitions. */
export interface RecordIndex {
  getRecord: (entity: EntityName, id: string) => EntityRecord | null;
  /** Null removes the record. */
  setRecord: (entity: EntityName, id: string, record: EntityRecord | null) => void;
  /** The partitions that `setRecord` modified. The owner clears this set after handling them. */
  changedPartitions: Set<Partition>;
}

export function getRecordKey(entity: EntityName, id: string): string {
  return `${entity}/${id}`;
}

export function getRecordDate(record: EntityRecord): LocalDate | null {
  if ('localDate' in record) return record.localDate;
  return 'date' in record ? record.date : null;
}

export function getMonth(date: LocalDate): string {
  return date.slice(0, 7);
}

export function createRecordIndex(): RecordIndex {
  const partitionsByKey = new Map<string, Partition>();
  const partitionsByRecordKey = new Map<string, Partition>();
  const changedPartitions = new Set<Partition>();

  function getOrCreatePartition(entity: EntityName, record: EntityRecord): Partition {
    const date = getRecordDate(record);
    const name = date ? getMonth(date) : UNDATED_PARTITION;
    const partition = partitionsByKey.get(`${entity}/${name}`) ?? { entity, name, recordsById: new Map() };
    partitionsByKey.set(`${entity}/${name}`, partition);
    return partition;
  }

  return {
    changedPartitions,
    getRecord: (entity, id) => partitionsByRecordKey.get(getRecordKey(entity, id))?.recordsById.get(id) ?? null,
    setRecord(entity, id, record) {
      const recordKey = getRecordKey(entity, id);
      const previousPartition = partitionsByRecordKey.get(recordKey);
      if (previousPartition?.recordsById.delete(id)) changedPartitions.add(previousPartition);
      if (!record) return;
      const partition = getOrCreatePartition(entity, record);
      partition.recordsById.set(id, record);
      partitionsByRecordKey.set(recordKey, partition);
      changedPartitions.add(partition);
    },
  };
}
