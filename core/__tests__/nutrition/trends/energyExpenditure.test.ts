import { computeEnergyExpenditure, type EnergyDayRecord } from '../../../src/nutrition/computeEnergyExpenditure';
import { createExpenditureInput } from '../../../src/nutrition/trends/expenditureInput';
import { getMemberFacts } from '../../../src/plan/memberFacts';
import { createRecord } from '../../support/createRecord';
import { createSeries, TODAY } from '../../support/metrics';

/** By default the member holds 80 kg on 2,500 kcal, against a prior of 2,200. */
function estimateDays(
  dayCount: number,
  getOverrides: (dayIndex: number) => Partial<EnergyDayRecord> | false = () => false,
) {
  const dailyRecords = Array.from({ length: dayCount }, (_, dayIndex) => ({
    weightKg: 80,
    intakeKcal: 2500,
    ...getOverrides(dayIndex),
  }));
  return computeEnergyExpenditure({ priorKcal: 2200, dailyRecords });
}

/** Matches within 50 kcal. */
const KCAL_PRECISION = -2;

test.each([
  ['no days', estimateDays(0)],
  ['no weights', estimateDays(30, () => ({ weightKg: null }))],
  ['no intake', estimateDays(30, () => ({ intakeKcal: null }))],
])('%s leave the prior unchanged', (_, estimate) => {
  expect(estimate).toEqual({ expenditureKcal: 2200, standardErrorKcal: 242 });
});

test('a steady weight puts expenditure at intake', () => {
  expect(estimateDays(57).expenditureKcal).toBeCloseTo(2500, KCAL_PRECISION);
});

test('losing 0.25 kg a week puts expenditure about 250 kcal over intake', () => {
  expect(estimateDays(57, (dayIndex) => ({ weightKg: 80 - dayIndex / 28 })).expenditureKcal).toBeCloseTo(
    2750,
    KCAL_PRECISION,
  );
});

test('the standard error shrinks with more days', () => {
  expect(estimateDays(57).standardErrorKcal).toBeLessThan(estimateDays(15).standardErrorKcal * 0.6);
});

test('an unlogged day is not a fast', () => {
  expect(estimateDays(85, (dayIndex) => dayIndex % 3 === 0 && { intakeKcal: null }).expenditureKcal).toBeCloseTo(
    2500,
    KCAL_PRECISION,
  );
});

test('a day under 65% of the median intake is the same as an unlogged day', () => {
  const estimateWith = (intakeKcal: number | null) =>
    estimateDays(29, (dayIndex) => dayIndex % 4 === 0 && { intakeKcal });
  expect(estimateWith(1600)).toEqual(estimateWith(null));
});

test.each([0, 30, 56])('a mistyped weight on day %d barely moves the estimate', (typoIndex) => {
  expect(estimateDays(57, (dayIndex) => dayIndex === typoIndex && { weightKg: 176 }).expenditureKcal).toBeCloseTo(
    2500,
    KCAL_PRECISION,
  );
});

test('the input runs from the first food entry through today, whose intake is unknown', () => {
  const foodEntries = ['2027-01-12', '2027-01-12', TODAY].map((localDate) =>
    createRecord('food-entries', { localDate, kcal: 900 }),
  );
  const member = getMemberFacts(createRecord('profiles', { birthYear: 1992 }), 79, TODAY);
  expect(
    createExpenditureInput({ member, foodEntries, metrics: createSeries('weight', [85, 80, null, 79]), today: TODAY }),
  ).toEqual({
    priorKcal: expect.closeTo(2056, 0),
    dailyRecords: [
      { weightKg: 80, intakeKcal: 1800 },
      { weightKg: null, intakeKcal: null },
      { weightKg: 79, intakeKcal: null },
    ],
  });
});
