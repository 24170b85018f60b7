import { findItemProblem, listServings } from '@core/nutrition/diary/draftItems';
import type { Meal } from '@core/nutrition/foodOptions';
import type { DraftItem } from '@core/records/schemas/food';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { useDiscardGuard } from '@/components/ui/overlays/useDiscardGuard';
import { closeFoodScreens } from '@/lib/food/closeFoodScreens';
import type { FoodChoice } from '@/lib/food/foodChoices';
import type { MealSlot } from '@/lib/food/foodReview';
import { playSelectionHaptic } from '@/lib/haptics';

import { useFoodSelection } from './useFoodDrafts';
import { useLogServings } from './useLogServings';
import { type TypedMeal, useMealParser } from './useMealParser';
import { useMealSlotParams } from './useMealSlotParams';
import { useOpenFoodReview } from './useOpenFoodReview';

export interface AddFoodState {
  text: string;
  setText: (text: string) => void;
  typedMeal: TypedMeal;
  slot: MealSlot;
  setMeal: (meal: Meal) => void;
  selection: FoodChoice[];
  /** What the Log button would save: the typed meal and the selection. */
  pendingItems: DraftItem[];
  /** False while a pending item needs a correction on the review sheet. */
  canLog: boolean;
  toggleChoice: (choice: FoodChoice) => void;
  /** Opens the review sheet with `choice` and the selection. */
  reviewChoice: (choice: FoodChoice) => void;
  /** Opens the review sheet with the text's items and the selection. */
  reviewText: () => void;
  reviewPendingItems: () => void;
  logPendingItems: (additionalItems?: DraftItem[]) => Promise<void>;
  discardSheet: ReactElement;
}

export function useAddFood(): AddFoodState {
  const params = useLocalSearchParams<{ text?: string }>();
  const routeSlot = useMealSlotParams();
  const parseMeal = useMealParser();
  const openReview = useOpenFoodReview();
  const logServings = useLogServings();
  const isFocused = useIsFocused();
  const [text, setText] = useState(params.text ?? '');
  const [chosenSlot, setChosenSlot] = useState<Partial<MealSlot>>({});
  const [selection, updateSelection] = useFoodSelection();

  const typedMeal = useMemo(() => parseMeal(text), [parseMeal, text]);
  const slot = { ...routeSlot, ...typedMeal.statedSlot, ...chosenSlot };
  const typedItems = typedMeal.isLoggable ? typedMeal.items : [];
  const selectedItems = selection.flatMap((choice) => choice.items);
  const pendingItems = [...typedItems, ...selectedItems];
  const { discardSheet, allowLeaving } = useDiscardGuard(isFocused && pendingItems.length > 0);

  useEffect(() => () => updateSelection(() => []), [updateSelection]);

  /** Empties the field, and keeps the day and meal that its text named. */
  function consumeText(): void {
    setChosenSlot({ ...typedMeal.statedSlot, ...chosenSlot });
    setText('');
  }

  const isSelected = (choice: FoodChoice): boolean => selection.some(({ key }) => key === choice.key);

  function toggleChoice(choice: FoodChoice): void {
    playSelectionHaptic();
    if (isSelected(choice)) return updateSelection((choices) => choices.filter(({ key }) => key !== choice.key));
    updateSelection((choices) => [...choices, choice]);
    consumeText();
  }

  function reviewSelection(items: DraftItem[]): void {
    openReview({ ...slot, items, method: 'search' });
  }

  function reviewChoice(choice: FoodChoice): void {
    // A search stays in the field, so that the member can come back for another result.
    if (typedMeal.isLoggable) consumeText();
    reviewSelection(isSelected(choice) ? [] : choice.items);
  }

  function reviewText(): void {
    consumeText();
    openReview({ ...slot, items: typedMeal.items, method: 'text', note: `“${text.trim()}”` });
  }

  async function logPendingItems(additionalItems: DraftItem[] = []): Promise<void> {
    const servings = [
      ...listServings(typedItems).map((serving) => ({ ...serving, method: 'text' as const })),
      ...listServings([...selectedItems, ...additionalItems]),
    ];
    if (!(await logServings(servings, { ...slot, method: 'search' }))) return;
    allowLeaving();
    closeFoodScreens();
  }

  return {
    text,
    setText,
    typedMeal,
    slot,
    setMeal: (meal) => setChosenSlot({ ...chosenSlot, meal }),
    selection,
    pendingItems,
    canLog: pendingItems.every((item) => findItemProblem(item) === null),
    toggleChoice,
    reviewChoice,
    reviewText,
    reviewPendingItems: () => (typedMeal.isLoggable ? reviewText() : reviewSelection([])),
    logPendingItems,
    discardSheet,
  };
}
