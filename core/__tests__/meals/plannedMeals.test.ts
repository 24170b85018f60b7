import { listTargetMisses } from '../../src/meals/plan/dayFit';
import { listRemainingDates, repeatPreviousWeek, resolvePlanEntry } from '../../src/meals/plan/plannedMeals';
import { createRecord } from '../support/createRecord';
import { createCatalog, createRecipe, MONDAY, planRecipe } from './mealFixtures';

const pilaf = createRecipe('Pilaf', ['500 g rice']);

test('a planned recipe follows its edits', () => {
  const { entry } = planRecipe(pilaf, 2);
  expect(resolvePlanEntry(createCatalog([{ ...pilaf, servings: 4 }]), entry).total.kcal).toBe(250);
});

test('a planned recipe keeps its nutrients after the recipe is deleted', () => {
  const { entry } = planRecipe(pilaf, 2);
  expect(resolvePlanEntry(createCatalog([]), entry).total).toMatchObject({ name: 'Pilaf', kcal: 1000 });
});

test('an entry with only a food id takes one portion from the food table', () => {
  const entry = createRecord('meal-plan-entries', { foodItemId: 'Egg', serving: null, servings: 3 });
  expect(resolvePlanEntry(createCatalog([]), entry).total).toMatchObject({ name: 'Egg', grams: 150 });
});

test('repeating a week skips past days and meals that are planned', () => {
  const previousEntries = ['2027-01-04', '2027-01-06', '2027-01-10'].map((date) =>
    createRecord('meal-plan-entries', { date }),
  );
  const currentEntries = [createRecord('meal-plan-entries', { date: '2027-01-13' })];
  expect(repeatPreviousWeek(previousEntries, currentEntries, listRemainingDates(MONDAY, '2027-01-12'))).toMatchObject([
    { date: '2027-01-17' },
  ]);
});

test.each([
  [2200, 135, []],
  [2201, 150, ['201 kcal over']],
  [1500, 100, ['500 kcal under', '50 g protein under']],
])('%i kcal and %i g of protein miss 2,000 and 150 by %j', (kcal, proteinG, expectedMisses) => {
  expect(listTargetMisses({ kcal, proteinG, carbG: 0, fatG: 0 }, createRecord('goals'))).toEqual(expectedMisses);
});
