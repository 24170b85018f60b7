import { getLocalDate } from '@core/dates/localDate';
import type { Metric } from '@core/records/schemas/metric';
import { createMetric, createMetricChange } from '@core/recovery/createMetric';
import { formatMetricValue } from '@core/recovery/metricDisplay';
import { filterByKind, formatEntry, listMetricEntries, type MetricEntry } from '@core/recovery/metricEntries';
import { getMetricKind, type MetricKind } from '@core/recovery/metricKinds';
import { type MetricSummary, summarizeMetric } from '@core/recovery/metricSummary';
import { convertToStored, VOLUME_UNITS } from '@core/units/conversions';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { WATER_SERVING_SIZES } from '@/lib/body/waterServings';

import { useMember } from '../useMember';
import { useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { useRecord, useRecordsBetween } from '../useRecords';
import { useSaveChanges } from '../useSaveChanges';

/** Returns the whole history of `kind`. Filtering each month avoids copying every other metric first. */
export function useKindMetrics(kind: MetricKind): Metric[] {
  const metricsByMonth = useStore(useMember().recordStore.state, (state) => state.tables.metrics);
  return useMemo(
    () => Object.values(metricsByMonth ?? {}).flatMap((metrics) => filterByKind(metrics, kind)),
    [metricsByMonth, kind],
  );
}

export function useMetricSummary(kind: MetricKind, metrics: readonly Metric[]): MetricSummary {
  const preferences = useProfile();
  const today = useToday();
  return useMemo(() => summarizeMetric(kind, { metrics, today, preferences }), [kind, metrics, today, preferences]);
}

/** Returns the entry that contains the record `id`. */
export function useMetricEntry(id: string | undefined): MetricEntry | null {
  const today = useToday();
  const metric = useRecord('metrics', id);
  const date = metric?.localDate ?? today;
  const dayMetrics = useRecordsBetween('metrics', date, date);
  const entries = metric ? listMetricEntries(dayMetrics, getMetricKind(metric.type)) : [];
  return entries.find((entry) => entry.some((record) => record.id === id)) ?? null;
}

export function useDeleteMetricEntry(): (entry: MetricEntry) => Promise<boolean> {
  const profile = useProfile();
  const saveChanges = useSaveChanges();
  return (entry) =>
    saveChanges(
      entry.map((record) => ({ ...createMetricChange(record), isDeleted: true })),
      `Deleted: ${formatEntry(entry, profile)}`,
    );
}

export function useWaterGlass(): { amountText: string; logGlass: () => Promise<boolean> } {
  const profile = useProfile();
  const saveChanges = useSaveChanges();
  const value = convertToStored(WATER_SERVING_SIZES[profile.units].glass, VOLUME_UNITS[profile.units]);
  const amountText = formatMetricValue('water_ml', value, profile);

  function logGlass(): Promise<boolean> {
    const now = new Date();
    const record = createMetric({
      id: randomUUID(),
      type: 'water_ml',
      value,
      at: now.toISOString(),
      localDate: getLocalDate(now),
    });
    return saveChanges([createMetricChange(record)], `Logged ${amountText} of water`);
  }

  return { amountText, logGlass };
}
