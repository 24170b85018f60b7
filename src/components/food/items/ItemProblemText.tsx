import type { ItemProblem } from '@core/nutrition/diary/draftItems';
import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

const PROBLEM_MESSAGES: Record<ItemProblem, string> = {
  unmatched: 'No sure match yet, so this isn’t counted.',
  amount_out_of_range: 'Enter an amount that weighs 1 to 5,000 g.',
  nutrients_out_of_range: 'One entry holds up to 50,000 kcal, and 5,000 g of each macro.',
};

export function ItemProblemText({ problem }: { problem: ItemProblem | null }): ReactElement | null {
  if (problem === null) return null;
  return (
    <Text variant="caption" color={problem === 'unmatched' ? 'warning' : 'danger'} role="alert">
      {PROBLEM_MESSAGES[problem]}
    </Text>
  );
}
