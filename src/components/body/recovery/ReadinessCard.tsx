import { formatMetricValue, METRIC_LABELS } from '@core/recovery/metricDisplay';
import { getMetricKind } from '@core/recovery/metricKinds';
import { NEUTRAL_READINESS_SCORE, READINESS_REQUIRED_DAYS, READINESS_SIGNAL_TYPES } from '@core/recovery/readiness';
import { formatNumber, formatSignedNumber, MISSING_VALUE_TEXT } from '@core/units/formatNumber';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card, Divider } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useReadiness } from '@/hooks/body/useReadiness';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { createThemedStyles } from '@/theme/themeContext';

import { LOG_ACTION_LABELS } from '../metricAppearance';
import { describeReadiness } from './describeReadiness';

export function ReadinessCard(): ReactElement {
  const styles = useStyles();
  const profile = useProfile();
  const readiness = useReadiness(useToday());
  const { status, explanation } = describeReadiness(readiness);
  const signals = READINESS_SIGNAL_TYPES.map((type) => ({
    type,
    kind: getMetricKind(type),
    ...readiness.signals[type],
  }));
  const missingSignals = signals.filter((signal) => signal.value === null);

  return (
    <Card testID="readiness-card">
      <Row gap={14}>
        <Column accessible>
          <Text variant="overline" color="textTertiary">
            Readiness
          </Text>
          <Text variant="numberHero">{formatNumber(readiness.score)}</Text>
        </Column>
        <Column fill gap={2} style={styles.signals}>
          {signals.map(({ type, value, points }) => (
            <Row key={type} accessible>
              <Text variant="caption" color="textTertiary" fill>
                {METRIC_LABELS[type]} {value !== null && formatMetricValue(type, value, profile)}
              </Text>
              <Text variant="numberSmall">{points === null ? MISSING_VALUE_TEXT : formatSignedNumber(points)}</Text>
            </Row>
          ))}
        </Column>
      </Row>
      {readiness.score === null ? (
        <ProgressBar fraction={readiness.dataDayCount / READINESS_REQUIRED_DAYS} color="body" />
      ) : (
        <Divider />
      )}
      <Column gap={1}>
        <Row>
          <Text variant="label" fill>
            {status}
          </Text>
          {readiness.score !== null && (
            <Text variant="caption" color="textTertiary">
              Starts at {NEUTRAL_READINESS_SCORE}
            </Text>
          )}
        </Row>
        <Text variant="caption" color="textTertiary">
          {explanation}
        </Text>
      </Column>
      {missingSignals.length > 0 && (
        <Row gap={6} wrap>
          {missingSignals.map(({ type, kind }) => (
            <Chip
              key={type}
              icon={Plus}
              label={METRIC_LABELS[type]}
              accessibilityLabel={LOG_ACTION_LABELS[kind]}
              onPress={() => router.push(`/metrics/add?kind=${kind}`)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  signals: { paddingLeft: 14, borderLeftWidth: 1, borderColor: colors.border },
}));
