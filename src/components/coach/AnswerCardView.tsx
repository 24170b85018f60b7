import type { AnswerCard, AnswerChart } from '@core/records/schemas/chat';
import { formatNumber } from '@core/units/formatNumber';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BarChart } from '@/components/charts/BarChart';
import { LineChart } from '@/components/charts/LineChart';
import { Touchable } from '@/components/ui/controls/Touchable';
import { Icon } from '@/components/ui/Icon';
import { Card } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { attachUnits } from '@/lib/coach/attachUnits';
import { openRoute } from '@/lib/navigation';
import { CARD_PADDING } from '@/theme/tokens';

const CHART_HEIGHT = 104;

function AnswerChartView({ label, chart }: { label: string; chart: AnswerChart }): ReactElement {
  const { color, decimalCount, unitSymbol } = chart;
  const formatValue = (value: number): string => `${formatNumber(value, decimalCount)} ${unitSymbol}`.trim();
  const sharedProps = { label, formatValue, height: CHART_HEIGHT };
  return chart.type === 'bars' ? (
    <BarChart {...sharedProps} color={color} bars={chart.bars} />
  ) : (
    <LineChart
      {...sharedProps}
      from={chart.from}
      to={chart.to}
      series={chart.lines.map((line) => ({ ...line, color }))}
    />
  );
}

/** The figures behind an answer. Its title and rows open their screen; a touch on the chart scrubs it. */
export function AnswerCardView({ card: { title, path, rows, chart } }: { card: AnswerCard }): ReactElement {
  return (
    <Card gap={CARD_PADDING} testID="answer-card">
      <Touchable accessibilityHint="Opens the full screen" onPress={() => openRoute(path)} style={styles.link}>
        <Row>
          <Text variant="overline" color={chart || rows.length > 0 ? 'textTertiary' : 'text'} fill>
            {attachUnits(title)}
          </Text>
          <Icon icon={ArrowUpRight} color="textTertiary" size={18} />
        </Row>
        {rows.map(({ label, value }, index) => (
          <Row key={index} gap={12}>
            <Text color="textSecondary" fill>
              {label}
            </Text>
            <Text variant="numberSmall" align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Touchable>
      {chart && <AnswerChartView label={title} chart={chart} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The press area extends over the card's padding.
  link: { gap: 8, margin: -CARD_PADDING, padding: CARD_PADDING },
  value: { maxWidth: '60%' },
});
