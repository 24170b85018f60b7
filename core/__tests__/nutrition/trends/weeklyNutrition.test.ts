import { summarizeNutrientWeek } from '../../../src/nutrition/trends/weeklyNutrition';
import { createRecord } from '../../support/createRecord';
import { TODAY } from '../../support/metrics';

const MONDAY = '2027-01-11';
const GOAL = createRecord('goals', { startDate: '2027-01-01' });

function createInput(kcalByDate: Record<string, number>, goals = [GOAL]) {
  const foodEntries = Object.entries(kcalByDate).map(([localDate, kcal]) =>
    createRecord('food-entries', { localDate, kcal, proteinG: null }),
  );
  return { foodEntries, goals, today: TODAY };
}

test('the average leaves out unlogged days and today', () => {
  const input = createInput({ [MONDAY]: 1800, '2027-01-13': 2000, [TODAY]: 400 });
  expect(summarizeNutrientWeek(input, 'kcal', MONDAY)).toMatchObject({
    average: 1900,
    averagedDayCount: 2,
    target: 2000,
  });
});

test('today counts when it is the only logged day', () => {
  expect(summarizeNutrientWeek(createInput({ [TODAY]: 400 }), 'kcal', MONDAY).average).toBe(400);
});

test('a macro that no entry states is missing, not zero', () => {
  expect(summarizeNutrientWeek(createInput({ [MONDAY]: 1800 }), 'proteinG', MONDAY).average).toBeNull();
});

test('each day keeps the target that applied on it', () => {
  const previousTargets = [{ targetKcal: 2200, proteinG: 150, carbG: 250, fatG: 67, endDate: '2027-01-12' }];
  const { days } = summarizeNutrientWeek(createInput({}, [{ ...GOAL, previousTargets }]), 'kcal', MONDAY);
  expect(days.map((day) => day.target)).toEqual([2200, 2200, 2000, 2000, 2000, 2000, 2000]);
});
