import { computeMean } from '@core/math/statistics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';

interface StatRowProps {
  values: readonly number[];
  formatValue: (value: number) => string;
}

/** The average and extremes of a chart's values, under a divider. It renders nothing without values. */
export function StatRow({ values, formatValue }: StatRowProps): ReactElement | null {
  const mean = computeMean(values);
  if (mean === null) return null;
  const statistics = { Average: mean, Lowest: Math.min(...values), Highest: Math.max(...values) };
  return (
    <>
      <Divider />
      <Row justify="space-between" wrap>
        {Object.entries(statistics).map(([label, value]) => (
          <Column key={label} accessible gap={2} style={styles.statistic}>
            <Text variant="overline" color="textTertiary">
              {label}
            </Text>
            <Text variant="numberSmall">{formatValue(value)}</Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

// `minWidth` aligns the columns of stacked rows.
const styles = StyleSheet.create({ statistic: { minWidth: 64 } });
