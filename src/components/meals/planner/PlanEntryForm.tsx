import type { LocalDate } from '@core/dates/localDate';
import { formatUnitCount } from '@core/nutrition/diary/formatServing';
import type { Ingredient, MealPlanEntry } from '@core/records/schemas/meals';
import type { ReactElement } from 'react';

import { MEAL_OPTIONS } from '@/components/food/items/MealChip';
import { ChipGroup } from '@/components/ui/controls/Chip';
import { Stepper } from '@/components/ui/controls/Stepper';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { attachUnits } from '@/lib/coach/attachUnits';
import { describeServings } from '@/lib/meals/describeMeals';

import { DayChooser } from './DayChooser';

const SERVINGS_STEP = 0.25;
const SERVINGS_RANGE = { min: SERVINGS_STEP, max: 20 };

export type PlanEntryInput = Pick<MealPlanEntry, 'date' | 'meal' | 'servings'>;

interface PlanEntryFormProps {
  serving: Ingredient;
  dayTitle: string;
  firstDate: LocalDate;
  value: PlanEntryInput;
  onChange: (value: PlanEntryInput) => void;
}

export function PlanEntryForm({ serving, dayTitle, firstDate, value, onChange }: PlanEntryFormProps): ReactElement {
  const stepper = (
    <Stepper
      label="servings"
      value={value.servings}
      range={SERVINGS_RANGE}
      step={SERVINGS_STEP}
      formatValue={formatUnitCount}
      onChange={(servings) => onChange({ ...value, servings })}
    />
  );
  return (
    <>
      <ListCard>
        <ListRow title="Servings" subtitle={attachUnits(describeServings(serving, value.servings))} control={stepper} />
      </ListCard>
      <Section title={dayTitle}>
        <DayChooser firstDate={firstDate} value={value.date} onChange={(date) => onChange({ ...value, date })} />
      </Section>
      <Section title="Meal">
        <ChipGroup
          options={MEAL_OPTIONS}
          selectedValues={[value.meal]}
          onPress={(meal) => onChange({ ...value, meal })}
        />
      </Section>
    </>
  );
}
