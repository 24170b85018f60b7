import type { LocalDate } from '@core/dates/localDate';
import { sumNutrients } from '@core/nutrition/food';
import { formatNumber } from '@core/units/formatNumber';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useTargets } from '@/hooks/plan/useGoal';
import { useRecordsBetween } from '@/hooks/useRecords';
import { MACROS } from '@/theme/macros';

/** Returns what is left of `target`, or what was eaten when there is no target. */
function describeBalance(eaten: number, target: number | undefined): { amount: string; word: string } {
  if (target === undefined) return { amount: formatNumber(eaten), word: 'eaten' };
  const remaining = target - Math.round(eaten);
  return { amount: formatNumber(Math.abs(remaining)), word: remaining < 0 ? 'over' : 'left' };
}

export function DayMacrosCard({ date, opensFoodLog }: { date: LocalDate; opensFoodLog?: boolean }): ReactElement {
  const totals = sumNutrients(useRecordsBetween('food-entries', date, date));
  const targets = useTargets(date);
  const kcalBalance = describeBalance(totals.kcal, targets?.targetKcal);
  return (
    <Card gap={6} testID="day-macros" onPress={opensFoodLog ? () => router.navigate('/food?segment=log') : undefined}>
      <Row gap={5} align="baseline">
        <Text variant="numberLarge">{kcalBalance.amount}</Text>
        <Text variant="caption" color="textTertiary" fill>
          kcal {kcalBalance.word}
        </Text>
        {targets && (
          <Text variant="caption" color="textTertiary">
            {formatNumber(totals.kcal)} of {formatNumber(targets.targetKcal)}
          </Text>
        )}
      </Row>
      <Row gap={14} align="flex-start">
        {MACROS.map(({ key, label, color }) => {
          const { amount, word } = describeBalance(totals[key], targets?.[key]);
          return (
            <Column key={key} fill gap={3}>
              <Text variant="overline" color="textTertiary">
                {label}
              </Text>
              {targets && <ProgressBar fraction={totals[key] / Math.max(1, targets[key])} color={color} />}
              <Text variant="caption" color="textTertiary">
                <Text variant="numberSmall">{amount} g</Text> {word}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
