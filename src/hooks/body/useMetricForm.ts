import { addDays } from '@core/dates/localDate';
import { createMetricChange, type UnsavedMetric } from '@core/recovery/createMetric';
import { formatEntry, listMetricEntries, type MetricEntry } from '@core/recovery/metricEntries';
import { METRIC_KIND_LABELS, type MetricKind } from '@core/recovery/metricKinds';
import { READINESS_BASELINE_DAYS } from '@core/recovery/readiness';
import { useRef, useState } from 'react';

import {
  createFormValues,
  type MetricFormContext,
  type MetricFormErrors,
  type MetricFormValues,
  readMetricForm,
} from '@/lib/body/metricForm';

import { useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { useRecordsBetween } from '../useRecords';
import { useSaveChanges } from '../useSaveChanges';

export interface MetricForm {
  values: MetricFormValues;
  errors: MetricFormErrors;
  hasChanges: boolean;
  changeValues: (changes: Partial<MetricFormValues>) => void;
  /** Validates and saves the values with `changes` applied. The form saves at most once. */
  submitValues: (changes?: Partial<MetricFormValues>) => Promise<void>;
}

export function useMetricForm(
  kind: MetricKind,
  entry: MetricEntry | null,
  onSaved: (records: UnsavedMetric[]) => void,
): MetricForm {
  const preferences = useProfile();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const recentMetrics = useRecordsBetween('metrics', addDays(today, -READINESS_BASELINE_DAYS), today);
  const getContext = (): MetricFormContext => ({ kind, entry, preferences, now: new Date() });
  const [initialValues] = useState(() =>
    createFormValues(getContext(), listMetricEntries(recentMetrics, 'hrv')[0]?.[0].hrvMethod ?? null),
  );
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState<MetricFormErrors>({});
  const isSubmittedRef = useRef(false);

  function changeValues(changes: Partial<MetricFormValues>): void {
    setValues({ ...values, ...changes });
    setErrors({});
  }

  async function submitValues(changes: Partial<MetricFormValues> = {}): Promise<void> {
    const result = readMetricForm({ ...values, ...changes }, getContext());
    setErrors(result.errors);
    if (!result.records || isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    const message = `${METRIC_KIND_LABELS[kind]} saved: ${formatEntry(result.records, preferences)}`;
    isSubmittedRef.current = await saveChanges(result.records.map(createMetricChange), message);
    if (isSubmittedRef.current) onSaved(result.records);
  }

  return { values, errors, hasChanges: values !== initialValues, changeValues, submitValues };
}
