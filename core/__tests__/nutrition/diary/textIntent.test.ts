import { getTextIntent } from '../../../src/nutrition/diary/textIntent';
import { createFoodIndex } from '../../../src/nutrition/matching/foodIndex';
import { parseMealText } from '../../../src/nutrition/matching/parseMealText';
import { EGG } from './sampleFoods';

test.each([
  ['eggs', false, 'eggs'],
  ['2 eggs', true, 'eggs'],
  ['eggs for lunch', false, 'eggs'],
  ['I had eggs', false, 'eggs'],
  ['eggs and toast', true, 'eggs and toast'],
  ['450', true, ''],
  ['breakfast', false, 'breakfast'],
])('"%s" has isLoggable %s and the query "%s"', (text, isLoggable, query) => {
  expect(getTextIntent(text, parseMealText(createFoodIndex([EGG]), text))).toEqual({ isLoggable, query });
});

test('a number word in a brand stays in the query', () => {
  expect(getTextIntent('fiber one', parseMealText(createFoodIndex([EGG]), 'fiber one')).query).toBe('fiber one');
});
