import type { Nutrients } from '@core/nutrition/food';

import type { ExtractedDish, mealTasks } from '../../src/coach/meals/tasks';
import type { TaskMethods } from '../../src/coach/model/task';

const SAMPLE_DISHES: (Pick<ExtractedDish, 'name' | 'grams' | 'diet' | 'ingredients'> & Nutrients)[] = [
  {
    name: 'Lamb moussaka',
    grams: 480,
    kcal: 820,
    proteinG: 34,
    carbG: 48,
    fatG: 54,
    diet: 'omnivore',
    ingredients: ['lamb', 'eggplant', 'milk'],
  },
  {
    name: 'Souvlaki plate',
    grams: 400,
    kcal: 540,
    proteinG: 39,
    carbG: 52,
    fatG: 19,
    diet: 'omnivore',
    ingredients: ['chicken', 'pita'],
  },
  {
    name: 'Sea bass with horta',
    grams: 380,
    kcal: 430,
    proteinG: 41,
    carbG: 22,
    fatG: 19,
    diet: 'pescatarian',
    ingredients: ['sea bass'],
  },
  {
    name: 'Seafood giouvetsi',
    grams: 400,
    kcal: 560,
    proteinG: 33,
    carbG: 57,
    fatG: 20,
    diet: 'pescatarian',
    ingredients: ['prawns', 'orzo'],
  },
  {
    name: 'Gigantes plaki',
    grams: 320,
    kcal: 410,
    proteinG: 18,
    carbG: 48,
    fatG: 16,
    diet: 'vegan',
    ingredients: ['white beans', 'tomato'],
  },
  {
    name: 'Saganaki',
    grams: 140,
    kcal: 480,
    proteinG: 24,
    carbG: 11,
    fatG: 38,
    diet: 'vegetarian',
    ingredients: ['cheese', 'sesame'],
  },
];

const SAMPLE_MENU = SAMPLE_DISHES.map(({ kcal, proteinG, carbG, fatG, ...dish }): ExtractedDish => ({
  ...dish,
  menuName: `${dish.name} (sample)`,
  isAmountGuessed: true,
  allergens: [],
  kcalPer100g: (100 * kcal) / dish.grams,
  proteinPer100g: (100 * proteinG) / dish.grams,
  carbPer100g: (100 * carbG) / dish.grams,
  fatPer100g: (100 * fatG) / dish.grams,
}));

const SAMPLE_FRIDGE_ITEMS = [
  'Eggs',
  'Spinach',
  'Feta',
  'Chicken breast',
  'Broccoli',
  'Red bell pepper',
  'Greek yogurt',
  'Sample leftovers',
];

export const fakeMealTasks: TaskMethods<typeof mealTasks> = {
  extractMenu: async () => ({ dishes: SAMPLE_MENU }),
  extractFridgeItems: async () => ({ items: SAMPLE_FRIDGE_ITEMS }),
  async extractRecipe({ pageText }) {
    const [, ingredientText = '', stepText = ''] = pageText.split(
      /^(?:ingredients|method|directions|instructions):?$/im,
    );
    const servingsText = /serves (\d+)/i.exec(pageText)?.[1];
    return {
      name: pageText.split('\n')[0] ?? null,
      servings: servingsText ? Number(servingsText) : null,
      ingredientLines: ingredientText.split('\n').filter((line) => /^\p{N}/u.test(line)),
      steps: stepText.split('\n').filter((line) => line.endsWith('.')),
    };
  },
  async suggestRecipes({ items }) {
    const ingredientLines = [...items.slice(0, 4).map((item) => `150 g ${item}`), '1 tbsp olive oil'];
    const steps = ['Chop everything into bite-sized pieces.', 'Fry in the oil until cooked through.'];
    return { recipes: [{ name: 'Sample skillet', servings: 2, ingredientLines, steps }] };
  },
};
