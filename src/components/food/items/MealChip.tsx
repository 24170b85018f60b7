import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import { type Meal, MEALS } from '@core/nutrition/foodOptions';
import type { ReactElement } from 'react';

import { createOptions } from '@/components/ui/controls/option';
import { SelectChip } from '@/components/ui/controls/SelectChip';

export const MEAL_OPTIONS = createOptions(MEALS, MEAL_LABELS);

export function MealChip({ value, onChange }: { value: Meal; onChange: (meal: Meal) => void }): ReactElement {
  return <SelectChip label="Meal" options={MEAL_OPTIONS} value={value} onChange={onChange} />;
}
