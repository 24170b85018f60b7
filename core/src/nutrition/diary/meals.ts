import type { TimeOfDay } from '../../dates/localDate';
import type { Meal } from '../foodOptions';

export const MEAL_LABELS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snacks',
};

const MEAL_HOURS: { meal: Meal; from: TimeOfDay; until: TimeOfDay }[] = [
  { meal: 'breakfast', from: '04:00', until: '11:00' },
  { meal: 'lunch', from: '11:00', until: '15:00' },
  { meal: 'dinner', from: '17:00', until: '22:00' },
];

export function getDefaultMeal(timeOfDay: TimeOfDay): Meal {
  return MEAL_HOURS.find(({ from, until }) => timeOfDay >= from && timeOfDay < until)?.meal ?? 'snack';
}
