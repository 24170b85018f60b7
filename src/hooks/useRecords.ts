import type { LocalDate } from '@core/dates/localDate';
import type { EntityName, EntityRecord } from '@core/records/entities';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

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

/** Returns the records dated `from` through `to`, unordered. Its cost depends on those months only. */
export function useRecordsBetween<Name extends EntityName>(
  entity: Name,
  from: LocalDate,
  to: LocalDate,
): readonly EntityRecord<Name>[] {
  const partitions = useStore(
    useMember().recordStore.state,
    useShallow((state) =>
      Object.entries(selectTable(state, entity))
        .filter(([month]) => month >= getMonth(from) && month <= getMonth(to))
        .map(([, records]) => records),
    ),
  );
  return useMemo(() => {
    const isInRange = (date: LocalDate | null): boolean => date !== null && date >= from && date <= to;
    return partitions.flatMap((records) => records.filter((record) => isInRange(getRecordDate(record))));
  }, [partitions, from, to]);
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
