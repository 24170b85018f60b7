import { formatDate } from '@core/dates/formatDate';
import type { MetricSummary } from '@core/recovery/metricSummary';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';

interface SummaryValueProps {
  summary: MetricSummary;
  variant: 'number' | 'numberLarge';
}

/** The latest value with its unit, and its date unless that is today. */
export function SummaryValue({ summary: { valueText, unitText, date }, variant }: SummaryValueProps): ReactElement {
  const today = useToday();
  const dateText = date && date !== today ? formatDate(date) : '';
  return (
    <Row align="baseline" wrap style={styles.row}>
      <Text variant={variant}>{valueText}</Text>
      <Text variant="caption" color="textTertiary">
        {[unitText, dateText].filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0, columnGap: 4 } });
