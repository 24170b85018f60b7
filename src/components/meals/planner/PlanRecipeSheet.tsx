import { createRecipeSource } from '@core/meals/plan/plannedMeals';
import type { RecipeContent } from '@core/meals/recipes/recipeServing';
import type { RecordChange } from '@core/records/entities';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { describeMealSlot } from '@/lib/food/describeLog';
import { createPlanChanges } from '@/lib/meals/planChanges';

import { PlanEntryForm, type PlanEntryInput } from './PlanEntryForm';

interface PlanRecipeSheetProps {
  recipe: RecipeContent;
  /** Also stores `recipe`, for a suggestion that is neither built in nor saved. */
  savesRecipe?: boolean;
  onClose: () => void;
}

/** Adds a recipe to the plan. Mount it to open it. */
export function PlanRecipeSheet({ recipe, savesRecipe, onClose }: PlanRecipeSheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const today = useToday();
  const defaultMeal = recipe.meals.includes('dinner') ? 'dinner' : (recipe.meals[0] ?? 'dinner');
  const [input, setInput] = useState<PlanEntryInput>({ date: today, meal: defaultMeal, servings: 1 });
  const source = createRecipeSource(recipe);

  async function planRecipe(): Promise<void> {
    const recipeChanges: RecordChange[] = savesRecipe ? [{ entity: 'recipes', record: recipe }] : [];
    const changes = [...recipeChanges, ...createPlanChanges([{ ...source, ...input }])];
    if (await saveChanges(changes, `${recipe.name} planned for ${describeMealSlot(input, today)}`)) onClose();
  }

  return (
    <Sheet visible title={recipe.name} footer={<Button label="Add to plan" onPress={planRecipe} />} onClose={onClose}>
      <PlanEntryForm serving={source.serving} dayTitle="Day" firstDate={today} value={input} onChange={setInput} />
    </Sheet>
  );
}
