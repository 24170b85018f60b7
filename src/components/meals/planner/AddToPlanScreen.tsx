import { createFoodSource, createRecipeSource, type PlanSource } from '@core/meals/plan/plannedMeals';
import { randomUUID } from 'expo-crypto';
import Apple from 'lucide-react-native/icons/apple';
import { type ReactElement, useState } from 'react';

import { FoodPicker } from '@/components/food/items/FoodPicker';
import { Button } from '@/components/ui/controls/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { useMealSlotParams } from '@/hooks/food/useMealSlotParams';
import { useSaveAndClose } from '@/hooks/food/useSaveAndClose';
import { useToday } from '@/hooks/useNow';
import { describeMealSlot } from '@/lib/food/describeLog';

import { RecipeList } from '../recipes/RecipeList';

export function AddToPlanScreen(): ReactElement {
  const slot = useMealSlotParams();
  const slotText = describeMealSlot(slot, useToday());
  const { saveAndClose } = useSaveAndClose(false);
  const [query, setQuery] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addToPlan(source: PlanSource): void {
    setIsPickerOpen(false);
    const record = { ...source, ...slot, id: randomUUID(), servings: 1 };
    void saveAndClose({ entity: 'meal-plan-entries', record }, `${source.serving.name} planned for ${slotText}`);
  }

  return (
    <Screen
      resizesForKeyboard
      header={<ScreenHeader isModal title={`Plan ${slotText}`} />}
      footer={
        <Button icon={Apple} label="Add a single food" variant="secondary" onPress={() => setIsPickerOpen(true)} />
      }
    >
      <RecipeList
        query={query}
        meal={slot.meal}
        onChangeQuery={setQuery}
        onSelect={(recipe) => addToPlan(createRecipeSource(recipe))}
      />
      <FoodPicker
        visible={isPickerOpen}
        title="Add a food"
        initialQuery={query}
        onSelect={(food) => addToPlan(createFoodSource(food))}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
