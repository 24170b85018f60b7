import { getWeekStart } from '@core/dates/localDate';
import type { PlannedMeal } from '@core/meals/plan/plannedMeals';
import type { RecordChange } from '@core/records/entities';
import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { Row } from '@/components/ui/layout/Flex';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { describeMealSlot } from '@/lib/food/describeLog';
import { createPlanChanges } from '@/lib/meals/planChanges';

import { PlanEntryForm, type PlanEntryInput } from './PlanEntryForm';

interface PlanEntrySheetProps {
  plannedMeal: PlannedMeal;
  onRemove: () => void;
  onClose: () => void;
}

/** Resizes, moves, copies or removes a planned meal. Mount it to open it. */
export function PlanEntrySheet({ plannedMeal, onRemove, onClose }: PlanEntrySheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const today = useToday();
  const { entry, recipe, serving } = plannedMeal;
  const [input, setInput] = useState<PlanEntryInput>(entry);
  const record = { ...entry, ...input };
  const update: RecordChange = { entity: 'meal-plan-entries', record };
  const hasNewSlot = input.date !== entry.date || input.meal !== entry.meal;
  const slotText = describeMealSlot(input, today);

  async function saveAndClose(changes: RecordChange[], outcome: string): Promise<void> {
    if (await saveChanges(changes, `${serving.name} ${outcome}`)) onClose();
  }

  function openRecipe(recipeId: string): void {
    onClose();
    router.push(`/recipes/${recipeId}`);
  }

  const footer = (
    <Row>
      <IconButton icon={Trash} color="danger" label="Remove from plan" onPress={onRemove} />
      {hasNewSlot ? (
        <>
          <Button
            fill
            label="Copy"
            variant="secondary"
            onPress={() => saveAndClose(createPlanChanges([record]), `copied to ${slotText}`)}
          />
          <Button fill label="Move" onPress={() => saveAndClose([update], `moved to ${slotText}`)} />
        </>
      ) : (
        <>
          {recipe && (
            <Button fill icon={ChefHat} label="Recipe" variant="secondary" onPress={() => openRecipe(recipe.id)} />
          )}
          <Button fill label="Save" onPress={() => saveAndClose([update], 'updated')} />
        </>
      )}
    </Row>
  );
  return (
    <Sheet visible title={serving.name} footer={footer} onClose={onClose}>
      <PlanEntryForm
        serving={serving}
        dayTitle="Move or copy to"
        firstDate={getWeekStart(entry.date)}
        value={input}
        onChange={setInput}
      />
    </Sheet>
  );
}
