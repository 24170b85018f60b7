import { createTypedDish, listDishNames } from '../../src/meals/typedMenu';
import { convertParsedMeal } from '../../src/nutrition/diary/draftItems';
import { parseMealText } from '../../src/nutrition/matching/parseMealText';
import { index } from './mealFixtures';

const draftDish = (name: string) => createTypedDish(index, name, convertParsedMeal(parseMealText(index, name)));

test.each(['Pad thai 14,50 €', 'Pad thai - $14', '23. Pad thai 9.50'])('"%s" names only the dish', (line) => {
  expect(listDishNames(line)).toEqual(['Pad thai']);
});

test('the foods of one line are one dish', () => {
  expect(draftDish('rice with egg')).toMatchObject({ name: 'Rice with egg', grams: 150, kcal: 150, isEstimate: true });
});

test('a dish has the allergens of each of its foods', () => {
  expect(draftDish('rice with prawns').allergens).toEqual(['shellfish']);
});

test('a dish with an unmatched food has no nutrients', () => {
  expect(draftDish('rice with bobotie').kcal).toBeNull();
});

test('an unmatched dish has the allergens of the foods that it names', () => {
  expect(draftDish('shrimp saganaki').allergens).toEqual(['shellfish']);
});
