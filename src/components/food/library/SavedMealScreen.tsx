import { convertServingToDraftItem, findItemProblem, listServings } from '@core/nutrition/diary/draftItems';
import { listMealEntries } from '@core/nutrition/diary/foodEntries';
import { getFoodKey } from '@core/nutrition/diary/suggestions';
import { MAX_SAVED_MEAL_ITEM_COUNT } from '@core/nutrition/foodOptions';
import type { FoodServing, SavedMeal } from '@core/records/schemas/food';
import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { FieldError, TextField } from '@/components/ui/controls/TextField';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useFoodIndex } from '@/hooks/food/useFoodIndex';
import { useLastPresentValue } from '@/hooks/food/useLastPresentValue';
import { useMealSlotParams } from '@/hooks/food/useMealSlotParams';
import { useSaveAndClose } from '@/hooks/food/useSaveAndClose';
import { useRecord, useRecordsBetween } from '@/hooks/useRecords';
import type { ReviewItem } from '@/lib/food/foodReview';

import { FoodItemList } from '../items/FoodItemList';
import { TotalsRow } from '../items/TotalsRow';
import { MissingFoodScreen } from '../MissingFoodScreen';

function findItemsError(items: readonly ReviewItem[]): string | null {
  if (items.length === 0) return 'Add at least one food.';
  if (items.length > MAX_SAVED_MEAL_ITEM_COUNT) return `A saved meal holds up to ${MAX_SAVED_MEAL_ITEM_COUNT} foods.`;
  return items.some((item) => findItemProblem(item) !== null) ? 'Check the marked amount to save.' : null;
}

function SavedMealEditor({
  savedMeal,
  servings,
}: {
  savedMeal: SavedMeal | null;
  servings: readonly FoodServing[];
}): ReactElement {
  const { foodsById } = useFoodIndex().index;
  const [editedName, setEditedName] = useState<string | null>(null);
  const [editedItems, setEditedItems] = useState<ReviewItem[] | null>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  const { saveAndClose, discardSheet } = useSaveAndClose(editedName !== null || editedItems !== null);
  const initialItems = servings.map((serving, index): ReviewItem => ({
    ...convertServingToDraftItem(serving, foodsById.get(getFoodKey(serving))),
    id: String(index),
    method: 'search',
  }));
  const name = editedName ?? savedMeal?.name ?? '';
  const items = editedItems ?? initialItems;
  const nameError = name.trim() === '' ? 'Give this meal a name.' : null;
  const itemsError = findItemsError(items);

  async function saveMeal(): Promise<void> {
    setShowsErrors(true);
    if (nameError || itemsError) return;
    const record = { id: savedMeal?.id ?? randomUUID(), name: name.trim(), items: listServings(items) };
    await saveAndClose({ entity: 'saved-meals', record }, `${record.name} saved`);
  }

  const deleteButton = savedMeal && (
    <IconButton
      icon={Trash}
      color="danger"
      label="Delete meal"
      onPress={() =>
        saveAndClose({ entity: 'saved-meals', record: savedMeal, isDeleted: true }, `${savedMeal.name} deleted`)
      }
    />
  );
  const footer = (
    <>
      <TotalsRow items={items} />
      {showsErrors && <FieldError message={itemsError} />}
      <Button label="Save meal" onPress={saveMeal} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader isModal title={savedMeal ? 'Edit saved meal' : 'New saved meal'} trailing={deleteButton} />}
      footer={footer}
    >
      <ScreenScroll>
        <TextField
          autoFocus={!savedMeal}
          label="Name"
          placeholder="Weekday breakfast"
          value={name}
          error={showsErrors ? nameError : null}
          onChangeText={setEditedName}
        />
        <FoodItemList
          items={items}
          updateItems={(update) => setEditedItems((current) => update(current ?? initialItems))}
        />
      </ScreenScroll>
      {discardSheet}
    </Screen>
  );
}

/** Starts from the logged meal that the `date` and `meal` parameters name, or else from nothing. */
export function NewSavedMealScreen(): ReactElement {
  const hasMealParam = useLocalSearchParams<{ meal?: string }>().meal !== undefined;
  const { date, meal } = useMealSlotParams();
  const entries = useRecordsBetween('food-entries', date, date);
  return <SavedMealEditor savedMeal={null} servings={hasMealParam ? listMealEntries(entries, date, meal) : []} />;
}

export function EditSavedMealScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedMeal = useLastPresentValue(useRecord('saved-meals', id));
  if (!savedMeal) return <MissingFoodScreen title="Edit saved meal" message="This meal was deleted." />;
  return <SavedMealEditor savedMeal={savedMeal} servings={savedMeal.items} />;
}
