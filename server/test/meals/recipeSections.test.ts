import { expect, test } from 'vitest';

import { findRecipeSections } from '../../src/recipes/recipeSections';

test('the steps end at the first line that is not a sentence', () => {
  const lines = ['Ingredients', '2 eggs', '1 banana', 'Method', 'Mash and fry.', 'Share', 'All rights reserved.'];
  expect(findRecipeSections(lines)).toEqual({ ingredientLines: ['2 eggs', '1 banana'], steps: ['Mash and fry.'] });
});

test.each([
  ['no steps heading', ['Ingredients', '2 eggs', '1 banana']],
  ['prose under its ingredients heading', ['Ingredients', 'We buy ours locally.', 'Method', 'We cook slowly.']],
  ['its list repeated in other units', ['Ingredients', '85 g oats', '1 egg', '3 oz oats', '1 egg', 'Method']],
])('a page with %s has no recipe', (_, lines) => {
  expect(findRecipeSections(lines)).toBeNull();
});
