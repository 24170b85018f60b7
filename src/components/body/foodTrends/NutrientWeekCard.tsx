import { formatDate } from '@core/dates/formatDate';
import type { Nutrients } from '@core/nutrition/food';
import type { NutrientWeek } from '@core/nutrition/trends/weeklyNutrition';
import { formatCount, formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { BarChart } from '@/components/charts/BarChart';
import { Badge } from '@/components/ui/feedback/Badge';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useNow';
import type { ColorName } from '@/theme/tokens';

export interface NutrientAppearance {
  key: keyof Nutrients;
  label: string;
  color: ColorName;
  unit: string;
}

function describeDifference(difference: number, unit: string): string {
  if (Math.round(difference) === 0) return 'On target';
  return `${formatNumber(Math.abs(difference))} ${unit} ${difference > 0 ? 'over' : 'under'} target`;
}

export function NutrientWeekCard({
  nutrient,
  week,
}: {
  nutrient: NutrientAppearance;
  week: NutrientWeek;
}): ReactElement {
  const today = useToday();
  const { key, label, color, unit } = nutrient;
  const { days, average, averagedDayCount, target } = week;
  return (
    <Card testID={`nutrient-week-${key}`}>
      <Column>
        <Row justify="space-between">
          <Text variant="overline" color="textTertiary" role="heading">
            {label}
          </Text>
          {average !== null && target !== null && <Badge label={describeDifference(average - target, unit)} />}
        </Row>
        <Row gap={5} align="baseline">
          <Text variant={key === 'kcal' ? 'numberLarge' : 'number'}>{formatNumber(average)}</Text>
          <Text variant="caption" color="textTertiary" fill>
            {average !== null && `${unit} a day · average of ${formatCount(averagedDayCount, 'day')}`}
          </Text>
        </Row>
      </Column>
      <BarChart
        label={label}
        color={color}
        height={key === 'kcal' ? 120 : 72}
        formatValue={(value) => `${formatNumber(value)} ${unit}`}
        bars={days.map((day) => ({
          ...day,
          label: formatDate(day.date, 'EEEEE'),
          title: formatDate(day.date, 'EEE, MMM d'),
          isMuted: day.date >= today,
        }))}
      />
    </Card>
  );
}
