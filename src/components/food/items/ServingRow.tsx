import { formatKcal, formatServing } from '@core/nutrition/diary/formatServing';
import type { DraftItem, FoodServing } from '@core/records/schemas/food';
import { formatNumber } from '@core/units/formatNumber';
import type { PropsWithChildren, ReactElement } from 'react';

import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';
import { MACROS } from '@/theme/macros';

interface ServingRowProps extends PropsWithChildren {
  serving: Pick<DraftItem, keyof FoodServing>;
  /** Shown before the amount. */
  sourceLabel?: string;
  onPress: () => void;
}

/** A food with its amount and calories. A serving without a weight shows its known macros in place of the amount. */
export function ServingRow({ serving, sourceLabel, onPress, children }: ServingRowProps): ReactElement {
  const macroTexts = MACROS.filter(({ key }) => serving[key] !== null).map(
    ({ key, label }) => `${formatNumber(serving[key])} g ${label.toLowerCase()}`,
  );
  const details = serving.grams === null ? macroTexts : [formatServing(serving)];
  const kcalText = formatKcal(serving.kcal, serving.isEstimate);
  return (
    <ListRow
      title={serving.name}
      subtitle={[sourceLabel, ...details].filter(Boolean).join(' · ')}
      trailing={
        <Text variant="numberSmall" accessibilityLabel={`${kcalText} kcal`}>
          {kcalText}
        </Text>
      }
      onPress={onPress}
    >
      {children}
    </ListRow>
  );
}
