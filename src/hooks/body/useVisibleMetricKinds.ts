import { toggleItem } from '@core/collections/lists';
import type { Metric } from '@core/records/schemas/metric';
import { getMetricKind, METRIC_KINDS, type MetricKind } from '@core/recovery/metricKinds';

import { useProfile, useUpdateProfile } from '../useProfile';

const DEFAULT_KINDS: readonly MetricKind[] = [
  'weight',
  'sleep',
  'hrv',
  'rhr',
  'water',
  'mood',
  'blood_pressure',
  'glucose',
];

interface VisibleMetricKinds {
  visibleKinds: MetricKind[];
  toggleKind: (kind: MetricKind) => void;
}

/** Until the member chooses, the cycle card is shown to women and to anyone with a cycle record in `metrics`. */
export function useVisibleMetricKinds(metrics: readonly Metric[]): VisibleMetricKinds {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const loggedKinds = [...new Set(metrics.map((metric) => metric.type))].map(getMetricKind);
  const chosenKinds: readonly string[] =
    profile.visibleMetricCards ?? (profile.sex === 'female' ? METRIC_KINDS : [...DEFAULT_KINDS, ...loggedKinds]);
  const visibleKinds = METRIC_KINDS.filter((kind) => chosenKinds.includes(kind));

  function toggleKind(kind: MetricKind): void {
    void updateProfile({ visibleMetricCards: toggleItem(visibleKinds, kind) });
  }

  return { visibleKinds, toggleKind };
}
