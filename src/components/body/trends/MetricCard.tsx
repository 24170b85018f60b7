import type { Metric } from '@core/records/schemas/metric';
import { METRIC_KIND_LABELS, type MetricKind } from '@core/recovery/metricKinds';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Sparkline } from '@/components/charts/Sparkline';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useMetricSummary, useWaterGlass } from '@/hooks/body/useMetrics';
import { TOUCH_TARGET } from '@/theme/tokens';

import { METRIC_KIND_ICONS } from '../metricAppearance';
import { SummaryValue } from './SummaryValue';

function AddGlassButton(): ReactElement {
  const { logGlass } = useWaterGlass();
  return (
    <Touchable aria-label="Add a glass of water" onPress={logGlass} style={styles.cornerButton}>
      <IconTile icon={Plus} color="body" size={32} />
    </Touchable>
  );
}

export function MetricCard({ kind, metrics }: { kind: MetricKind; metrics: readonly Metric[] }): ReactElement {
  const summary = useMetricSummary(kind, metrics);
  return (
    <Column fill>
      <Card gap={6} testID={`metric-card-${kind}`} onPress={() => router.push(`/metrics/${kind}`)} style={styles.card}>
        <Row gap={6}>
          <Icon icon={METRIC_KIND_ICONS[kind]} color="body" size={16} />
          <Text variant="overline" color="textTertiary" fill>
            {METRIC_KIND_LABELS[kind]}
          </Text>
        </Row>
        <SummaryValue summary={summary} variant="number" />
        <Sparkline variant="bars" values={summary.recentValues} color="body" height={24} />
        <Text variant="caption" color="textTertiary">
          {summary.readingText}
        </Text>
      </Card>
      {kind === 'water' && <AddGlassButton />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  cornerButton: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
