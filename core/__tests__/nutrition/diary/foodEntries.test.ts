import { createServing } from '../../../src/nutrition/diary/draftItems';
import { copyEntries, createFoodEntryChanges, moveEntries } from '../../../src/nutrition/diary/foodEntries';
import { getDefaultMeal } from '../../../src/nutrition/diary/meals';
import { createRecord } from '../../support/createRecord';
import { EGG } from './sampleFoods';

const fields = {
  meal: 'dinner',
  method: 'text',
  localDate: '2027-01-14',
  loggedAt: '2027-01-15T07:30:00.000Z',
} as const;
const entry = createRecord('food-entries', fields);

test('entries of one log keep their order and the given local date', () => {
  const changes = createFoodEntryChanges([createServing(EGG), createServing(EGG)], fields, String);
  expect(changes.map(({ record }) => [record.localDate, record.loggedAt])).toEqual([
    ['2027-01-14', '2027-01-15T07:30:00.000Z'],
    ['2027-01-14', '2027-01-15T07:30:00.001Z'],
  ]);
});

test('a moved entry keeps its id and time of day', () => {
  expect(moveEntries([entry], { date: '2027-01-12', meal: 'lunch' })).toMatchObject([
    { record: { id: entry.id, meal: 'lunch', localDate: '2027-01-12', loggedAt: '2027-01-13T07:30:00.000Z' } },
  ]);
});

test('a copy has a new id, and its own meal unless another is given', () => {
  expect(copyEntries([entry], { date: '2027-01-15' }, () => 'new-id')).toMatchObject([
    { record: { id: 'new-id', meal: 'dinner', kcal: 105 } },
  ]);
});

test.each([
  ['03:59', 'snack'],
  ['04:00', 'breakfast'],
  ['11:00', 'lunch'],
  ['15:00', 'snack'],
  ['17:00', 'dinner'],
  ['22:00', 'snack'],
])('the default meal at %s is %s', (timeOfDay, expected) => {
  expect(getDefaultMeal(timeOfDay)).toBe(expected);
});
