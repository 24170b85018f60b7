import type { Page } from '@playwright/test';

import { addDays, getLocalDate, getWeekStart } from '../../../core/src/dates/localDate';
import { type AppDriver, createRecord } from './fixtures';

export const getToday = () => getLocalDate(new Date());
export const getNextMonday = () => addDays(getWeekStart(getToday()), 7);

const EGGS = {
  foodItemId: 'usda-01123',
  name: 'Egg',
  grams: 300,
  kcal: 430,
  proteinG: 38,
  carbG: 2,
  fatG: 28,
  allergens: ['egg'],
  diet: 'vegetarian',
};
const SPINACH = {
  foodItemId: 'usda-11457',
  name: 'Spinach',
  grams: 200,
  kcal: 46,
  proteinG: 6,
  carbG: 8,
  fatG: 0,
  allergens: [],
  diet: 'vegan',
};

/** Two servings of 238 kcal, each with three eggs and 100 g of spinach. */
export const createFrittata = () =>
  createRecord('recipes', {
    name: 'Green frittata',
    servings: 2,
    ingredients: [EGGS, SPINACH],
    steps: ['Whisk and bake.'],
  });

/** Records for one serving of the frittata, planned for lunch on `date`. */
export function createFrittataPlan(date = getToday()) {
  const recipe = createFrittata();
  const entry = createRecord('meal-plan-entries', { date, recipeId: recipe.id, foodItemId: null, serving: null });
  return { goals: [createRecord('goals')], recipes: [recipe], 'meal-plan-entries': [entry] };
}

/** Records that leave 580 kcal, 58 g of carbs and 20 g of fat today, for a member who is allergic to shellfish. */
export function createDinnerBudget() {
  return {
    profiles: [createRecord('profiles', { allergies: ['shellfish'] })],
    goals: [createRecord('goals')],
    'food-entries': [createRecord('food-entries', { kcal: 1420, proteinG: 108, carbG: 142, fatG: 47 })],
  };
}

export async function sendPhoto(app: AppDriver, page: Page) {
  await app.getButton('Choose from library').waitFor();
  const chooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose from library');
  await (await chooser).setFiles('assets/icon.png');
  await app.tapButton('Use 1 photo');
}

export async function rejectRequests(page: Page, path: string, code: string) {
  const json = { title: 'Unprocessable Entity', status: 422, code, detail: 'Rejected by the test' };
  await page.route(`**${path}`, (route) =>
    route.fulfill({ status: 422, json, headers: { 'access-control-allow-origin': '*' } }),
  );
}

/** Imports one of the pages that the test server's fake fetcher holds in memory. */
export async function importPage(app: AppDriver, pageName: string) {
  await app.getField('Link to the recipe').fill(`https://recipes.invalid/${pageName}`);
  await app.tapButton('Read the page');
}
