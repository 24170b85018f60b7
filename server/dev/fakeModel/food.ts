import type { ExtractedFood, foodTasks } from '../../src/coach/food/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

function createEstimate(
  name: string,
  grams: number,
  [kcalPer100g, proteinPer100g, carbPer100g, fatPer100g]: [number, number, number, number],
  diet: ExtractedFood['diet'],
  allergens: ExtractedFood['allergens'] = [],
): ExtractedFood {
  return { name, grams, isAmountGuessed: true, kcalPer100g, proteinPer100g, carbPer100g, fatPer100g, allergens, diet };
}

/** Dishes that the food table lacks. The fake recognizes no other phrase. */
const KNOWN_DISHES = [
  createEstimate('Khachapuri', 250, [280, 11, 28, 14], 'vegetarian', ['milk', 'egg', 'gluten']),
  createEstimate('Okonomiyaki', 300, [150, 7, 16, 6], 'omnivore', ['egg', 'gluten', 'fish', 'shellfish']),
  createEstimate('Bobotie', 280, [165, 12, 9, 9], 'omnivore', ['milk', 'egg', 'gluten']),
];

const SAMPLE_MEAL = [
  createEstimate('Sample sesame slaw', 90, [140, 2, 9, 11], 'vegan', ['sesame', 'soy']),
  createEstimate('Chicken breast', 150, [170, 31, 0, 4], 'omnivore'),
  createEstimate('White rice', 180, [135, 3, 28, 0], 'vegan'),
];

export const fakeFoodTasks: TaskMethods<typeof foodTasks> = {
  async extractMealItems({ phrases, images = [] }) {
    if (images.length > 0) return { items: SAMPLE_MEAL.map((food) => ({ ...food, phraseIndex: null })) };
    const items = phrases.flatMap((phrase, phraseIndex) =>
      KNOWN_DISHES.filter(({ name }) => phrase.toLowerCase().includes(name.toLowerCase())).map((dish) => ({
        ...dish,
        phraseIndex,
      })),
    );
    return { items };
  },
  extractNutritionLabel: async () => ({
    name: 'Sample oat bar',
    brand: null,
    servingLabel: 'bar',
    servingGrams: 40,
    basis: 'serving',
    energy: 170,
    energyUnit: 'kcal',
    proteinG: 4,
    carbG: 25,
    fatG: 6,
  }),
};
