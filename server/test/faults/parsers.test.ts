import { parseCommand } from '@core/coach/commands/parseCommand';
import { detectSafetyTopic } from '@core/coach/safety/detectSafetyTopic';
import { parseIntakeText } from '@core/doses/parsing/parseIntakeText';
import { parseGroceryText } from '@core/meals/groceries/groceryList';
import { normalizeBarcode } from '@core/nutrition/barcode';
import { parseMealText } from '@core/nutrition/matching/parseMealText';
import { resolveIngredientLine } from '@core/nutrition/matching/resolveIngredientLine';
import { searchFoods } from '@core/nutrition/matching/searchFoods';
import { searchExercises } from '@core/training/catalog/searchExercises';
import { parseWorkoutText } from '@core/training/capture/parseWorkoutText';
import { matchExercise } from '@core/training/matchExercise';
import { parseNumber } from '@core/units/parseNumber';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getFoodIndex } from '../../src/foods/foodCatalog';
import { parseRecipePage } from '../../src/recipes/parseRecipePage';
import { startTestServer } from '../support/testServer';
import { textArbitrary } from './inputArbitrary';

const foodIndex = await getFoodIndex((await startTestServer()).services.pool);
const today = '2027-01-14';

const PARSERS: Record<string, (text: string) => unknown> = {
  parseNumber: (text) => parseNumber(text),
  normalizeBarcode,
  matchExercise,
  searchExercises: (query) => searchExercises({ query }).length,
  searchFoods: (text) => searchFoods(foodIndex, text).length,
  parseMealText: (text) => parseMealText(foodIndex, text),
  resolveIngredientLine: (text) => resolveIngredientLine(foodIndex, text),
  parseGroceryText: (text) => parseGroceryText(foodIndex, text),
  parseIntakeText: (text) => parseIntakeText(text, today),
  parseWorkoutText: (text) => parseWorkoutText(text, 'metric'),
  parseCommand: (text) => parseCommand(text, { today, units: 'metric', locale: 'en-US' }),
  detectSafetyTopic: (text) => detectSafetyTopic(text, [text.slice(0, 200)]),
  parseRecipePage(text) {
    const recipe = {
      '@type': 'Recipe',
      name: text,
      recipeYield: text,
      recipeIngredient: [text],
      nutrition: { calories: text },
    };
    return parseRecipePage(`${text}<script type="application/ld+json">${JSON.stringify(recipe)}</script>`);
  },
};

function listNumbers(value: unknown): number[] {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listNumbers) : [];
}

test.each(Object.entries(PARSERS))('%s returns only finite numbers for any text', (_name, parseText) => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(listNumbers(parseText(text)).filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
    { seed: 1, numRuns: 200 },
  );
});
