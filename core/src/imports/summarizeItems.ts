import type { LocalDate } from '../dates/localDate';
import { countSets, type ImportItem, listExerciseSets } from './importItems';

export interface ImportSummary {
  /** A file holds one kind of item. */
  entity: ImportItem['entity'];
  itemCount: number;
  setCount: number;
  dayCount: number;
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Returns null for an empty list. */
export function summarizeItems(items: readonly ImportItem[]): ImportSummary | null {
  const dates = [...new Set(items.map(({ localDate }) => localDate))].sort();
  const [firstItem] = items;
  const [firstDate] = dates;
  const lastDate = dates.at(-1);
  if (!firstItem || !firstDate || !lastDate) return null;
  return {
    entity: firstItem.entity,
    itemCount: items.length,
    setCount: countSets(listExerciseSets(items)),
    dayCount: dates.length,
    firstDate,
    lastDate,
  };
}
