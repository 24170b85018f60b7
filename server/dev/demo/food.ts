import { randomUUID } from 'node:crypto';

import { addDays, getLocalInstant, getWeekdayIndex, type LocalDate, type TimeOfDay } from '@core/dates/localDate';
import { clampValue, roundToStep } from '@core/math/rounding';
import { createServing } from '@core/nutrition/diary/draftItems';
import { createFoodEntryChanges } from '@core/nutrition/diary/foodEntries';
import { convertFoodItemToFood } from '@core/nutrition/diary/memberFoods';
import { createAmount } from '@core/nutrition/diary/servingUnits';
import { type Food, sumNutrients } from '@core/nutrition/food';
import { type FoodLogMethod, type Meal, MEALS } from '@core/nutrition/foodOptions';
import { deriveRecordId } from '@core/records/deriveRecordId';
import type { RecordChange, UnsavedRecord } from '@core/records/entities';
import type { FoodItem, FoodServing } from '@core/records/schemas/food';

import { buildBundledFoods } from '../../src/foods/bundled/buildBundledFoods';
import { readDataFiles } from '../../src/foods/bundled/dataFiles';
import { type DemoContext, getSeededFraction } from './demoContext';

/** A food's name with a count of its default portion, or with a weight that is scaled to fit the day. */
type MenuLine = [name: string, amount: number, unit?: 'g'];

const UNLOGGED_DAY_FRACTION = 0.08;
const SATURDAY_INDEX = 5;

const SCANNED_FOOD: UnsavedRecord<FoodItem> = {
  id: deriveRecordId('demo', 'granola'),
  source: 'barcode',
  name: 'Maple pecan granola',
  brand: 'Corner Bakehouse',
  barcode: '2000000000015',
  kcalPer100g: 462,
  proteinPer100g: 10,
  carbPer100g: 60,
  fatPer100g: 20,
  portions: [{ label: 'serving', grams: 40 }],
  allergens: null,
};

const YOGURT_BOWL: MenuLine[] = [
  ['Nonfat Greek yogurt', 250, 'g'],
  [SCANNED_FOOD.name, 1],
  ['Banana', 1],
];
const CHICKEN_AND_RICE: MenuLine[] = [
  ['Chicken breast, cooked', 170, 'g'],
  ['White rice, cooked', 190, 'g'],
  ['Broccoli, cooked', 1],
  ['Olive oil', 0.5],
];

const MENUS: Record<Meal, { timeOfDay: TimeOfDay; method: FoodLogMethod; options: MenuLine[][] }> = {
  breakfast: {
    timeOfDay: '07:40',
    method: 'search',
    options: [
      YOGURT_BOWL,
      [
        ['Oats', 60, 'g'],
        ['Whey protein powder', 1],
        ['Banana', 1],
        ['Peanut butter', 1],
      ],
      [
        ['Boiled egg', 3],
        ['Sourdough toast', 1],
        ['Avocado', 0.5],
      ],
    ],
  },
  lunch: {
    timeOfDay: '12:45',
    method: 'text',
    options: [
      CHICKEN_AND_RICE,
      [
        ['Chicken rice bowl', 450, 'g'],
        ['Apple', 1],
      ],
      [
        ['Tuna sandwich', 1],
        ['Lentil soup', 300, 'g'],
      ],
      [
        ['Grilled chicken salad', 400, 'g'],
        ['Sourdough bread', 1],
      ],
    ],
  },
  snack: {
    timeOfDay: '16:10',
    method: 'search',
    options: [
      [
        ['Protein shake', 1],
        ['Almonds', 25, 'g'],
      ],
      [
        ['Latte', 1],
        ['Protein bar', 1],
      ],
      [
        ['Low-fat cottage cheese', 200, 'g'],
        ['Blueberries', 1],
      ],
    ],
  },
  dinner: {
    timeOfDay: '19:30',
    method: 'photo',
    options: [
      [
        ['Salmon, cooked', 170, 'g'],
        ['Roast potatoes', 200, 'g'],
        ['Green beans, cooked', 120, 'g'],
      ],
      [
        ['Spaghetti bolognese', 450, 'g'],
        ['Garden salad', 120, 'g'],
      ],
      [
        ['Sirloin steak, cooked', 170, 'g'],
        ['Sweet potato, cooked', 250, 'g'],
        ['Greek salad', 120, 'g'],
      ],
      [
        ['Chicken stir-fry', 350, 'g'],
        ['Brown rice, cooked', 180, 'g'],
      ],
      [
        ['Chicken curry', 320, 'g'],
        ['White rice, cooked', 160, 'g'],
      ],
    ],
  },
};

const foods: Food[] = [
  ...buildBundledFoods(await readDataFiles()).filter((food) => food.rank !== undefined),
  convertFoodItemToFood(SCANNED_FOOD),
];
const foodsByName = new Map(foods.map((food) => [food.name, food]));

function createServings(lines: readonly MenuLine[], weightFactor = 1): FoodServing[] {
  return lines.map(([name, amount, unit]) => {
    const food = foodsByName.get(name);
    if (!food) throw new Error(`No common food has the name "${name}"`);
    return createServing(
      food,
      unit ? createAmount(roundToStep(amount * weightFactor, 5), null) : createAmount(amount, food.portions[0] ?? null),
    );
  });
}

/** Returns the factor for the weighed foods of `lines` that brings their total close to `kcal`. */
function computeWeightFactor(lines: readonly MenuLine[], kcal: number): number {
  const totalKcal = sumNutrients(createServings(lines)).kcal;
  const weighedKcal = sumNutrients(createServings(lines.filter(([, , unit]) => unit))).kcal;
  return clampValue(1 + (kcal - totalKcal) / weighedKcal, 0.7, 1.5);
}

function createDayEntries({ goal, now }: DemoContext, date: LocalDate): RecordChange[] {
  function selectLines(meal: Meal): MenuLine[] {
    const { options } = MENUS[meal];
    return options[Math.floor(getSeededFraction('menu', date, meal) * options.length)] ?? [];
  }

  const weekendSurplus = getWeekdayIndex(date) === SATURDAY_INDEX ? 0.1 : 0;
  const kcal = goal.targetKcal * (0.92 + 0.13 * getSeededFraction('intake', date) + weekendSurplus);
  const weightFactor = computeWeightFactor(MEALS.flatMap(selectLines), kcal);
  return MEALS.flatMap((meal) => {
    const { timeOfDay, method } = MENUS[meal];
    const fields = { meal, method, localDate: date, loggedAt: getLocalInstant(date, timeOfDay).toISOString() };
    return createFoodEntryChanges(createServings(selectLines(meal), weightFactor), fields, () => randomUUID());
  }).filter(({ record }) => new Date(record.loggedAt) <= now);
}

export function createFoodHistory(context: DemoContext): RecordChange[] {
  const lastWeekStart = addDays(context.today, -7);
  const loggedDates = context.dates.filter(
    (date) => date >= lastWeekStart || getSeededFraction('unlogged', date) >= UNLOGGED_DAY_FRACTION,
  );
  return [
    { entity: 'food-items', record: SCANNED_FOOD },
    { entity: 'saved-meals', record: { id: randomUUID(), name: 'Yogurt bowl', items: createServings(YOGURT_BOWL) } },
    {
      entity: 'saved-meals',
      record: { id: randomUUID(), name: 'Meal-prep chicken and rice', items: createServings(CHICKEN_AND_RICE) },
    },
    ...loggedDates.flatMap((date) => createDayEntries(context, date)),
  ];
}
