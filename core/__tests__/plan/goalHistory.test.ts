import { changeTargets, findActiveGoal, getTargetsOnDate } from '@core/plan/goalHistory';

import { createRecord } from '../support/createRecord';

const goal = createRecord('goals', { startDate: '2027-01-01', targetKcal: 2000 });
const changedGoal = changeTargets(goal, { ...goal, targetKcal: 1800 }, '2027-01-10');

test('a changed target applies from its date', () => {
  expect(getTargetsOnDate([changedGoal], '2027-01-10')?.targetKcal).toBe(1800);
});

test('two changes in one day leave yesterday as it was', () => {
  const twiceChangedGoal = changeTargets(changedGoal, { ...goal, targetKcal: 1900 }, '2027-01-10');
  expect(getTargetsOnDate([twiceChangedGoal], '2027-01-09')?.targetKcal).toBe(2000);
});

test('a day before the first goal has no targets', () => {
  expect(getTargetsOnDate([goal], '2026-12-31')).toBeNull();
});

test('an archived goal keeps the days before its successor', () => {
  const nextGoal = createRecord('goals', { startDate: '2027-02-01', targetKcal: 2500 });
  expect(getTargetsOnDate([nextGoal, { ...goal, status: 'archived' }], '2027-01-31')?.targetKcal).toBe(2000);
});

test('of two active goals, the later one counts', () => {
  const laterGoal = createRecord('goals', { startDate: '2027-01-02' });
  expect(findActiveGoal([goal, laterGoal])).toBe(laterGoal);
});
