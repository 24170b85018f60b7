import { addDays, listDates, type LocalDate } from '../../dates/localDate';
import { computeMean } from '../../math/statistics';
import { getTargetsOnDate } from '../../plan/goalHistory';
import type { Goal } from '../../records/schemas/goal';
import type { FoodEntry } from '../../records/schemas/food';
import type { Nutrients } from '../food';
import { listDailyNutrition } from './dailyNutrition';

interface NutrientDay {
  date: LocalDate;
  /** Null when no entry of that day states the nutrient. */
  value: number | null;
  target: number | null;
}

export interface NutrientWeek {
  startDate: LocalDate;
  days: NutrientDay[];
  /** Over the logged days. Today is unfinished, so it counts only when it is the week's only logged day. */
  average: number | null;
  averagedDayCount: number;
  /** The mean target of the averaged days, or of the whole week when there are none. */
  target: number | null;
}

interface WeekInput {
  foodEntries: readonly FoodEntry[];
  goals: readonly Goal[];
  today: LocalDate;
}

/** Compares each of the seven days from `startDate` with the target that applied on it. */
export function summarizeNutrientWeek(
  { foodEntries, goals, today }: WeekInput,
  nutrient: keyof Nutrients,
  startDate: LocalDate,
): NutrientWeek {
  const dates = listDates(startDate, addDays(startDate, 6));
  const totals = listDailyNutrition(
    foodEntries.filter((entry) => dates.includes(entry.localDate) && entry[nutrient] !== null),
  );
  const days = dates.map((date) => ({
    date,
    value: totals.find((total) => total.date === date)?.[nutrient] ?? null,
    target: getTargetsOnDate(goals, date)?.[nutrient === 'kcal' ? 'targetKcal' : nutrient] ?? null,
  }));
  const loggedDays = days.filter((day) => day.value !== null && day.date <= today);
  const finishedDays = loggedDays.filter((day) => day.date < today);
  const averagedDays = finishedDays.length > 0 ? finishedDays : loggedDays;
  return {
    startDate,
    days,
    average: computeMean(averagedDays.flatMap((day) => day.value ?? [])),
    averagedDayCount: averagedDays.length,
    target: computeMean((averagedDays.length > 0 ? averagedDays : days).flatMap((day) => day.target ?? [])),
  };
}
