import { toggleItem } from '@core/collections/lists';
import type { Metric } from '@core/records/schemas/metric';
import { METRIC_KINDS, type MetricKind } from '@core/recovery/metricKinds';

import { useProfile, useUpdateProfile } from '../useProfile';

interface VisibleMetricKinds {
  visibleKinds: MetricKind[];
  toggleKind: (kind: MetricKind) => void;
}

/** Until the member chooses, the cycle card is shown to women and to anyone with a cycle record in `metrics`. */
export function useVisibleMetricKinds(metrics: readonly Metric[]): VisibleMetricKinds {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const showsCycleByDefault = profile.sex === 'female' || metrics.some(({ type }) => type === 'cycle_day');
  const chosenKinds: readonly string[] =
    profile.visibleMetricCards ?? METRIC_KINDS.filter((kind) => kind !== 'cycle' || showsCycleByDefault);
  const visibleKinds = METRIC_KINDS.filter((kind) => chosenKinds.includes(kind));

  function toggleKind(kind: MetricKind): void {
    void updateProfile({ visibleMetricCards: toggleItem(visibleKinds, kind) });
  }

  return { visibleKinds, toggleKind };
}
