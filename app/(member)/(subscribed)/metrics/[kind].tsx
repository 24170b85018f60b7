import { parseMetricKind } from '@core/recovery/metricKinds';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MetricDetailScreen } from '@/components/body/trends/MetricDetailScreen';

export default function MetricDetailRoute(): ReactElement {
  const kind = parseMetricKind(useLocalSearchParams<{ kind: string }>().kind);
  return kind ? <MetricDetailScreen kind={kind} /> : <Redirect href="/body" />;
}
