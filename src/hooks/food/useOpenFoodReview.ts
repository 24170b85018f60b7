import { getLocalDate, getTimeOfDay } from '@core/dates/localDate';
import { getDefaultMeal } from '@core/nutrition/diary/meals';
import type { FoodLogMethod } from '@core/nutrition/foodOptions';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import { createReviewItem, type MealSlot, type SourcedItem } from '@/lib/food/foodReview';

import { useFoodReviews, useFoodSelection } from './useFoodDrafts';

interface ReviewRequest extends Partial<MealSlot> {
  items: readonly SourcedItem[];
  method: FoodLogMethod;
  /** Shown above the items, to say where they came from. */
  note?: string;
}

/** Returns the function that opens the review sheet. The meal and date default to the current ones. */
export function useOpenFoodReview(): (request: ReviewRequest, navigation?: 'push' | 'replace') => void {
  const { addReview } = useFoodReviews();
  const [selection, updateSelection] = useFoodSelection();

  return ({ items, method, meal, date, note }, navigation = 'push') => {
    const now = new Date();
    const id = randomUUID();
    const selectedItems = selection.flatMap((choice) => choice.items).map((item) => createReviewItem(item, 'search'));
    addReview({
      id,
      items: [...items.map((item) => createReviewItem(item, method)), ...selectedItems],
      method,
      meal: meal ?? getDefaultMeal(getTimeOfDay(now)),
      date: date ?? getLocalDate(now),
      note: note ?? null,
    });
    updateSelection(() => []);
    Keyboard.dismiss();
    router[navigation]({ pathname: '/food/review', params: { id } });
  };
}
