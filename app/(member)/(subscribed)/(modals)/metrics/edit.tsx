import { getMetricKind } from '@core/recovery/metricKinds';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { MetricFormScreen } from '@/components/body/form/MetricFormScreen';
import { useMetricEntry } from '@/hooks/body/useMetrics';

export default function EditMetricRoute(): ReactElement {
  // The form keeps the entry that it opened with, also while it closes after a deletion.
  const [entry] = useState(useMetricEntry(useLocalSearchParams<{ id?: string }>().id));
  return entry ? <MetricFormScreen kind={getMetricKind(entry[0].type)} entry={entry} /> : <Redirect href="/body" />;
}
