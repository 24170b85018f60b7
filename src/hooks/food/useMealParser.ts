import { addDays } from '@core/dates/localDate';
import { parseMealText } from '@core/nutrition/matching/parseMealText';
import { useCallback } from 'react';

import { listTypedItems, type MealSlot, type SourcedItem } from '@/lib/food/foodReview';
import { getDeviceLocale } from '@/lib/locale';

import { useToday } from '../useNow';
import { useFoodIndex } from './useFoodIndex';

export interface TypedMeal {
  items: SourcedItem[];
  /** The day and meal that the text names. */
  statedSlot: Partial<MealSlot>;
  /** False for a bare food name, which is a search. True with an amount, several foods or calories. */
  isLoggable: boolean;
  /** The text to search for: a single food's name without its amount. Empty for a quick add. */
  query: string;
}

/** Returns the function that reads a typed or spoken meal against the phone's food index. */
export function useMealParser(): (text: string) => TypedMeal {
  const { index } = useFoodIndex();
  const today = useToday();
  return useCallback(
    (text) => {
      const parsedMeal = parseMealText(index, text, getDeviceLocale());
      const { items, quickAdd, meal, dayOffset } = parsedMeal;
      const singleItem = items.length === 1 ? items[0] : undefined;
      const hasAmount = singleItem !== undefined && singleItem.text !== singleItem.name;
      return {
        items: listTypedItems(parsedMeal),
        statedSlot: { ...(meal && { meal }), ...(dayOffset !== 0 && { date: addDays(today, dayOffset) }) },
        isLoggable: quickAdd !== null || items.length > 1 || hasAmount,
        query: quickAdd ? '' : (singleItem?.name ?? text.trim()),
      };
    },
    [index, today],
  );
}
