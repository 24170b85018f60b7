import { getLocalDate, getLocalInstant, getTimeOfDay, type LocalDate } from '@core/dates/localDate';
import { getDefaultMeal } from '@core/nutrition/diary/meals';
import { MEALS } from '@core/nutrition/foodOptions';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { MealSlot } from '@/lib/food/foodReview';

import { useToday } from '../useNow';

/** Returns the route's `date` parameter, or today when it is absent or not a date. */
export function useDateParam(): LocalDate {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  return date && getLocalDate(getLocalInstant(date)) === date ? date : today;
}

/** Returns the route's `date` and `meal`. The default meal is that of the time at which the screen opened. */
export function useMealSlotParams(): MealSlot {
  const params = useLocalSearchParams<{ meal?: string }>();
  const [defaultMeal] = useState(() => getDefaultMeal(getTimeOfDay(new Date())));
  return { date: useDateParam(), meal: MEALS.find((meal) => meal === params.meal) ?? defaultMeal };
}
