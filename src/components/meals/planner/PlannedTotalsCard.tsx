import type { LocalDate } from '@core/dates/localDate';
import type { Nutrients } from '@core/nutrition/food';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { useTargets } from '@/hooks/plan/useGoal';
import { MACROS } from '@/theme/macros';

/** A day's planned nutrients against its targets. `totals` is absent when nothing is planned. */
export function PlannedTotalsCard({ date, totals }: { date: LocalDate; totals?: Nutrients }): ReactElement {
  const targets = useTargets(date);
  return (
    <Card gap={6} testID="planned-totals">
      <Row wrap gap={0} align="baseline" justify="space-between">
        <Text variant="caption" color="textTertiary">
          <Text variant="numberLarge">{formatNumber(totals?.kcal ?? null)}</Text> kcal planned
        </Text>
        {targets && (
          <Text variant="caption" color="textTertiary">
            Target {formatNumber(targets.targetKcal)}
          </Text>
        )}
      </Row>
      <Row gap={14} align="flex-start">
        {MACROS.map((macro) => (
          <Column key={macro.key} fill gap={3}>
            <Text variant="overline" color="textTertiary">
              {macro.label}
            </Text>
            {targets && (
              <ProgressBar
                color={macro.color}
                fraction={(totals?.[macro.key] ?? 0) / Math.max(1, targets[macro.key])}
              />
            )}
            <Text variant="caption" color="textTertiary">
              <Text variant="numberSmall">{formatNumber(totals?.[macro.key] ?? null)}</Text>
              {targets ? ` / ${formatNumber(targets[macro.key])} g` : ' g'}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
