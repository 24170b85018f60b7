import { computeServingTotals } from '@core/meals/recipes/recipeServing';
import { formatKcal } from '@core/nutrition/diary/formatServing';
import { formatNumber } from '@core/units/formatNumber';
import type { ReactElement } from 'react';

import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { NumberField, TextField } from '@/components/ui/controls/TextField';
import { ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { readRecipeForm, type RecipeForm, type RecipeFormErrors } from '@/lib/meals/recipeForm';

interface RecipeFieldsProps {
  form: RecipeForm;
  /** Null until the member first tries to save. */
  errors: RecipeFormErrors | null;
  onChange: (changes: Partial<RecipeForm>) => void;
}

function describeStatedKcal(form: RecipeForm, statedKcal: number): string {
  const { kcal, isEstimate } = computeServingTotals({ ...readRecipeForm(form).fields, statedNutrients: null });
  return `It says ${formatNumber(statedKcal)} kcal a serving. The ingredients below come to ${formatKcal(kcal, isEstimate)}.`;
}

export function RecipeFields({ form, errors, onChange }: RecipeFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Name"
        placeholder="Sunday chili"
        value={form.name}
        error={errors?.name}
        onChangeText={(name) => onChange({ name })}
      />
      <Row align="flex-start">
        <TextField
          fill
          label="Servings"
          keyboardType="number-pad"
          value={form.servingsText}
          error={errors?.servings}
          hint="How many it makes"
          onChangeText={(servingsText) => onChange({ servingsText })}
        />
        <NumberField
          fill
          label="Cooked weight"
          suffix="g"
          value={form.cookedWeightText}
          error={errors?.cookedWeight}
          hint="Optional, the whole dish"
          onChangeText={(cookedWeightText) => onChange({ cookedWeightText })}
        />
      </Row>
      {form.statedNutrients && (
        <ListCard>
          <SwitchRow
            title="Use the page’s nutrition"
            subtitle={describeStatedKcal(form, form.statedNutrients.kcal)}
            value={form.usesStatedNutrients}
            onChange={(usesStatedNutrients) => onChange({ usesStatedNutrients })}
          />
        </ListCard>
      )}
    </>
  );
}
