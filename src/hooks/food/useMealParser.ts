import { addDays } from '@core/dates/localDate';
import { getTextIntent, type TextIntent } from '@core/nutrition/diary/textIntent';
import { parseMealText } from '@core/nutrition/matching/parseMealText';
import { useCallback } from 'react';

import { listTypedItems, type MealSlot, type SourcedItem } from '@/lib/food/foodReview';
import { getDeviceLocale } from '@/lib/locale';

import { useToday } from '../useNow';
import { useFoodIndex } from './useFoodIndex';

export interface TypedMeal extends TextIntent {
  items: SourcedItem[];
  /** The day and meal that the text names. */
  statedSlot: Partial<MealSlot>;
  namesSeveralMeals: boolean;
}

/** Returns the function that reads a typed or spoken meal against the phone's food index. */
export function useMealParser(): (text: string) => TypedMeal {
  const { index } = useFoodIndex();
  const today = useToday();
  return useCallback(
    (text) => {
      const parsedMeal = parseMealText(index, text, getDeviceLocale(), today);
      const { meal, namesSeveralMeals, dayOffset } = parsedMeal;
      const items = listTypedItems(parsedMeal);
      const statedSlot = { ...(meal && { meal }), ...(dayOffset !== 0 && { date: addDays(today, dayOffset) }) };
      // Without a food, "breakfast" is the start of a search instead of a choice of meal.
      return {
        ...getTextIntent(text, parsedMeal),
        items,
        namesSeveralMeals,
        statedSlot: items.length > 0 ? statedSlot : {},
      };
    },
    [index, today],
  );
}
