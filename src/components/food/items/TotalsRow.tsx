import { formatKcal } from '@core/nutrition/diary/formatServing';
import { type ServingTotals, sumServings } from '@core/nutrition/diary/servingTotals';
import { formatQuantity } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import { createPlainUnit } from '@/lib/numberInput';
import { MACROS } from '@/theme/macros';

/** The calories and macros of `items`, above a footer's button. */
export function TotalsRow({ items }: { items: readonly ServingTotals[] }): ReactElement {
  const totals = sumServings(items);
  return (
    <Row wrap gap={0} align="baseline" justify="space-between" testID="meal-totals">
      <Row gap={5} align="baseline">
        <Text variant="numberLarge">{formatKcal(totals.kcal, totals.isEstimate)}</Text>
        <Text variant="caption" color="textTertiary">
          kcal
        </Text>
      </Row>
      <Row gap={12}>
        {MACROS.map(({ key, label, color }) => {
          const amountText = formatQuantity(totals[key], createPlainUnit('g'));
          return (
            <Text key={key} variant="numberSmall" accessibilityLabel={`${label} ${amountText}`}>
              {amountText}{' '}
              <Text variant="overline" color={color}>
                {label.charAt(0)}
              </Text>
            </Text>
          );
        })}
      </Row>
    </Row>
  );
}
