import { roundToDecimals } from '@core/math/rounding';
import { computeNutrients, sumNutrients } from '@core/nutrition/food';
import type { CommonFood, SearchableFood } from '@core/nutrition/matching/commonFood';
import { ALLERGENS, DIETS } from '@core/profile/profileOptions';

import type { CommonFoodRow, DataFiles, DishRow, UsdaRow } from './dataFiles';

/** Descriptions that start with a category, so that the next part is the food's name: "Fish, bluefish, raw". */
const CATEGORY_PATTERN = /^(?:Fish|Mollusks|Crustaceans|Game meat|Nuts|Seeds|Spices|Melons|Candies|Snacks), ([^,(]+)/;

function buildUsdaFood(row: UsdaRow): SearchableFood {
  const alias = CATEGORY_PATTERN.exec(row.description)?.[1]?.trim();
  return {
    id: `usda-${row.usda_id}`,
    source: 'db',
    name: row.description,
    brand: null,
    barcode: null,
    kcalPer100g: row.kcal,
    proteinPer100g: row.protein_g,
    carbPer100g: row.carb_g,
    fatPer100g: row.fat_g,
    portions: row.portions,
    allergens: null,
    diet: null,
    aliases: alias ? [alias] : [],
  };
}

function buildCommonFood(row: CommonFoodRow, foodsById: Map<string, SearchableFood>): CommonFood {
  const { usda_id: usdaId, usda_description: description, ...labels } = row;
  const usdaFood = foodsById.get(`usda-${usdaId}`);
  if (usdaFood?.name !== description) {
    throw new Error(
      `Common food "${row.name}": usda_id ${usdaId} is "${String(usdaFood?.name)}", not "${description}"`,
    );
  }
  return { ...usdaFood, ...labels };
}

function buildDish(row: DishRow, foodsByName: Map<string, CommonFood>): CommonFood {
  const { slug, yield_g: yieldGrams, ingredients: weights, ...labels } = row;
  const ingredients = weights.map(({ label, grams }) => {
    const food = foodsByName.get(label);
    if (!food) throw new Error(`Dish "${row.name}": ingredient "${label}" is not a common food or an earlier dish`);
    return { food, grams };
  });
  const totals = sumNutrients(ingredients.map(({ food, grams }) => computeNutrients(food, grams)));
  const scale = 100 / yieldGrams;
  return {
    ...labels,
    id: `dish-${slug}`,
    source: 'db',
    brand: null,
    barcode: null,
    kcalPer100g: Math.round(totals.kcal * scale),
    proteinPer100g: roundToDecimals(totals.proteinG * scale, 2),
    carbPer100g: roundToDecimals(totals.carbG * scale, 2),
    fatPer100g: roundToDecimals(totals.fatG * scale, 2),
    allergens: ALLERGENS.filter((allergen) => ingredients.some(({ food }) => food.allergens?.includes(allergen))),
    // DIETS is ordered from the least strict to the strictest.
    diet: DIETS.find((diet) => ingredients.some(({ food }) => food.diet === diet)) ?? null,
  };
}

/** Builds every bundled food: SR28, in which common foods replace their USDA rows, and the computed dishes. */
export function buildBundledFoods({ usdaRows, commonFoodRows, dishRows }: DataFiles): SearchableFood[] {
  const foodsById = new Map(usdaRows.map(buildUsdaFood).map((food) => [food.id, food]));
  const foodsByName = new Map<string, CommonFood>();

  function addFood(food: CommonFood): void {
    if (foodsByName.has(food.name)) throw new Error(`Two bundled foods have the name "${food.name}"`);
    foodsByName.set(food.name, food);
    foodsById.set(food.id, food);
  }

  for (const row of commonFoodRows) addFood(buildCommonFood(row, foodsById));
  for (const row of dishRows) addFood(buildDish(row, foodsByName));
  return [...foodsById.values()];
}
