import type { LocalDate } from '@core/dates/localDate';
import type { DraftItem } from '@core/records/schemas/food';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { ProgressBar } from '@/components/ui/feedback/ProgressBar';
import { Card } from '@/components/ui/layout/Card';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import { useTargets } from '@/hooks/plan/useGoal';
import { MACROS } from '@/theme/macros';

/** Shows how much of each target of `date` one food covers. */
export function TargetShareSection({ item, date }: { item: DraftItem; date: LocalDate }): ReactElement | null {
  const targets = useTargets(date);
  if (!targets) return null;
  const shares = [
    { label: 'Calories', color: 'text' as const, unit: 'kcal', value: item.kcal, target: targets.targetKcal },
    ...MACROS.map(({ key, label, color }) => ({ label, color, unit: 'g', value: item[key], target: targets[key] })),
  ];
  return (
    <Section title="Share of the day’s targets">
      <Card gap={14}>
        {shares.map(({ label, color, unit, value, target }) => (
          <Column key={label} gap={5}>
            <Row align="baseline">
              <Text variant="label" fill>
                {label}
              </Text>
              <Text variant="caption" color="textTertiary">
                <Text variant="numberSmall">{formatNumber(value)}</Text> of {formatNumber(target)} {unit}
              </Text>
            </Row>
            <ProgressBar fraction={(value ?? 0) / Math.max(1, target)} color={color} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}
