import type { TimeOfDay } from '@core/dates/localDate';
import { getDefaultMeal, MEAL_LABELS } from '@core/nutrition/diary/meals';
import { ENTRY_KCAL_RANGE, ENTRY_MACRO_RANGE, type Meal, MEALS } from '@core/nutrition/foodOptions';
import type { ImportedFoodEntry } from '@core/records/schemas/importPreview';
import { normalizeText } from '@core/text/normalizeText';

import type { DataRow } from '../csv/dataRow';
import type { RowCollector } from './rowCollector';

// The phone joins the name and the amount into one name of at most 200 characters.
const MAX_FOOD_NAME_LENGTH = 145;
const MAX_AMOUNT_LENGTH = 50;

/** Members can rename their meals. An unknown name goes by `timeOfDay`, and without one it is a snack. */
function findMeal(mealName: string, timeOfDay: TimeOfDay | undefined): Meal {
  const normalizedName = normalizeText(mealName).replace('supper', 'dinner');
  // `snack` is last in `MEALS`, so "After-dinner snack" is a snack.
  return MEALS.findLast((meal) => normalizedName.includes(meal)) ?? (timeOfDay ? getDefaultMeal(timeOfDay) : 'snack');
}

/** A file without a food column holds one total for each meal. */
function readEntryName(row: DataRow, mealName: string, meal: Meal): string {
  if (row.hasColumn('food')) return row.readText('food', MAX_FOOD_NAME_LENGTH) || row.skipRow('missing_value', 'food');
  if (!mealName) row.skipRow('missing_value', 'meal');
  const isStandardName = normalizeText(mealName) === MEAL_LABELS[meal].toLowerCase();
  return `${isStandardName ? MEAL_LABELS[meal] : mealName} total`;
}

/** Rewrites "60.00 g" as "60 g". A number without a unit says nothing, and is dropped. */
function readAmount(row: DataRow): string | undefined {
  const amount = row.readText('amount', MAX_AMOUNT_LENGTH);
  return /\p{L}/u.test(amount) ? amount.replace(/^\d+\.\d\d\b/, (count) => String(Number(count))) : undefined;
}

function readFoodEntry(row: DataRow): ImportedFoodEntry {
  const date = row.readDate();
  const timeOfDay = row.readTimeOfDay('time');
  const mealName = row.readText('meal', MAX_FOOD_NAME_LENGTH);
  const meal = findMeal(mealName, timeOfDay);
  return {
    localDate: date.localDate,
    timeOfDay,
    meal,
    name: readEntryName(row, mealName, meal),
    amount: readAmount(row),
    kcal: row.readNumber('energy', ENTRY_KCAL_RANGE) ?? row.skipRow('missing_value', 'energy'),
    proteinG: row.readNumber('protein', ENTRY_MACRO_RANGE),
    carbG: row.readNumber('carbs', ENTRY_MACRO_RANGE),
    fatG: row.readNumber('fat', ENTRY_MACRO_RANGE),
  };
}

export function createFoodCollector(): RowCollector {
  const foodEntries: ImportedFoodEntry[] = [];
  return {
    addRow: (row) => foodEntries.push(readFoodEntry(row)),
    getContent: async () => ({ foodEntries }),
  };
}
