import { parseMetricKind } from '@core/recovery/metricKinds';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MetricFormScreen } from '@/components/body/form/MetricFormScreen';
import { MetricKindScreen } from '@/components/body/form/MetricKindScreen';

export default function AddMetricRoute(): ReactElement {
  const kind = parseMetricKind(useLocalSearchParams<{ kind?: string }>().kind);
  return kind ? <MetricFormScreen key={kind} kind={kind} entry={null} /> : <MetricKindScreen />;
}
