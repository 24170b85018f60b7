import { haveSameItems } from '@core/collections/lists';
import type { LocalDate } from '@core/dates/localDate';
import type { EntityName, EntityRecord } from '@core/records/entities';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import { getMonth, getRecordDate } from '@/storage/recordIndex';
import type { EntityTable, RecordState } from '@/storage/recordView';

import { useMember } from './useMember';

const EMPTY_TABLE = {};

function selectTable<Name extends EntityName>(state: RecordState, entity: Name): EntityTable<Name> {
  return state.tables[entity] ?? EMPTY_TABLE;
}

// `concat` copies whole partitions, where `flat` visits each record.
const listTableRecords = memoizeByIdentity(<Item>(table: Record<string, readonly Item[]>) =>
  ([] as Item[]).concat(...Object.values(table)),
);

/** Returns every undeleted record, unordered. Older logs are absent until `useIsHistoryLoaded` is true. */
export function useRecords<Name extends EntityName>(entity: Name): readonly EntityRecord<Name>[] {
  const table = useStore(useMember().recordStore.state, (state) => selectTable(state, entity));
  return listTableRecords(table);
}

function listRecordsBetween<Name extends EntityName>(
  table: EntityTable<Name>,
  from: LocalDate,
  to: LocalDate,
): EntityRecord<Name>[] {
  const isInRange = (date: LocalDate | null): boolean => date !== null && date >= from && date <= to;
  return Object.entries(table)
    .filter(([month]) => month >= getMonth(from) && month <= getMonth(to))
    .flatMap(([, records]) => records.filter((record) => isInRange(getRecordDate(record))));
}

/** The selector returns the same array until a record in the range changes, so a save on another day renders nothing. */
function createRangeSelector<Name extends EntityName>(
  entity: Name,
  from: LocalDate,
  to: LocalDate,
): (state: RecordState) => readonly EntityRecord<Name>[] {
  let lastTable: EntityTable<Name> | null = null;
  let lastRecords: EntityRecord<Name>[] = [];
  return (state) => {
    const table = selectTable(state, entity);
    if (table === lastTable) return lastRecords;
    const records = listRecordsBetween(table, from, to);
    lastTable = table;
    if (!haveSameItems(records, lastRecords)) lastRecords = records;
    return lastRecords;
  };
}

/** Returns the records dated `from` through `to`, unordered. Its cost depends on those months only. */
export function useRecordsBetween<Name extends EntityName>(
  entity: Name,
  from: LocalDate,
  to: LocalDate,
): readonly EntityRecord<Name>[] {
  const selectRecords = useMemo(() => createRangeSelector(entity, from, to), [entity, from, to]);
  return useStore(useMember().recordStore.state, selectRecords);
}

/** Returns null for a missing or deleted record. */
export function useRecord<Name extends EntityName>(
  entity: Name,
  id: string | null | undefined,
): EntityRecord<Name> | null {
  const { recordStore } = useMember();
  const record = useStore(recordStore.state, () => (id ? recordStore.getRecord(entity, id) : null));
  return record?.deletedAt ? null : record;
}

/** False while logs older than 30 days are still loading. A figure that needs them shows a skeleton until then. */
export function useIsHistoryLoaded(): boolean {
  return useStore(useMember().recordStore.state, (state) => state.isHistoryLoaded);
}
