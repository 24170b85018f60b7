import { addDays } from '@core/dates/localDate';
import { draftGoal } from '@core/plan/draftGoal';
import { createGoalIntent, type GoalIntent } from '@core/plan/goalIntent';
import { GOAL_TYPES, type GoalType } from '@core/plan/goalOptions';
import type { MemberFacts } from '@core/plan/memberFacts';
import { ACTIVITY_LEVELS, SEXES } from '@core/profile/profileOptions';
import { targetsSchema } from '@core/records/schemas/goal';
import * as fc from 'fast-check';

const TODAY = '2027-01-11';
const WOMAN: MemberFacts = {
  sex: 'female',
  ageYears: 35,
  heightCm: 165,
  weightKg: 80,
  activityLevel: 'light',
  isPregnantOrBreastfeeding: false,
  units: 'metric',
};

function createDraft(type: GoalType, intent: Partial<GoalIntent> = {}, member: Partial<MemberFacts> = {}) {
  return draftGoal({ ...WOMAN, ...member }, createGoalIntent(type, intent), TODAY);
}

test.each([
  ['lose_fat', 1640, 132, 55, 154],
  ['build_muscle', 2260, 132, 75, 264],
  ['recomp', 1950, 147, 65, 194],
  ['strength', 2160, 132, 72, 246],
  ['endurance', 2060, 118, 57, 269],
  ['fitness', 2060, 103, 69, 257],
] as const)('%s gives %i kcal, %i g protein, %i g fat and %i g carbs', (type, targetKcal, proteinG, fatG, carbG) => {
  expect(createDraft(type).goal).toMatchObject({ targetKcal, proteinG, fatG, carbG });
});

test('the deficit is at most 750 kcal', () => {
  expect(
    createDraft('lose_fat', {}, { sex: 'male', weightKg: 150, heightCm: 192, activityLevel: 'high' }).goal.targetKcal,
  ).toBe(3610);
});

test.each([
  ['female', 1200],
  ['male', 1500],
  ['other', 1500],
] as const)('the calorie floor for sex %s is %i', (sex, expected) => {
  expect(createDraft('lose_fat', { targetKcal: 800 }, { sex, activityLevel: 'sedentary' }).goal.targetKcal).toBe(
    expected,
  );
});

test('a manual target is raised to a loss of 1% a week', () => {
  expect(createDraft('lose_fat', { targetKcal: 1300 }, { activityLevel: 'high' }).goal.targetKcal).toBe(1700);
});

test.each([
  ['pregnancy', {}, { isPregnantOrBreastfeeding: true }, 2060],
  ['a goal BMI under 18.5', { targetWeightKg: 48 }, {}, 2060],
  ['a current BMI under 18.5', {}, { weightKg: 48 }, 1620],
])('%s gives maintenance calories', (_description, intent, member, expected) => {
  expect(createDraft('lose_fat', intent, member).goal.targetKcal).toBe(expected);
});

test('an applied limit is explained', () => {
  expect(createDraft('lose_fat', {}, { isPregnantOrBreastfeeding: true }).notes).toEqual([
    expect.stringContaining('pregnancy'),
  ]);
});

test('a deadline that is too near is moved', () => {
  expect(createDraft('lose_fat', { targetWeightKg: 70, targetDate: '2027-02-01' }).notes).toContainEqual(
    expect.stringContaining('I moved your date'),
  );
});

test('a standard plan has chapters of 5, 5 and 2 weeks', () => {
  expect(createDraft('strength').chapters).toMatchObject([
    { title: 'Technique', startDate: '2027-01-11', endDate: '2027-02-14' },
    { title: 'Load', startDate: '2027-02-15', endDate: '2027-03-21' },
    { title: 'Test', startDate: '2027-03-22', endDate: '2027-04-04' },
  ]);
});

test('the Progress chapter extends to fit the goal weight', () => {
  expect(createDraft('lose_fat', { targetWeightKg: 75 }).chapters[1]).toMatchObject({
    title: 'Progress',
    endDate: '2027-04-18',
  });
});

test('the Taper chapter is the two weeks up to the event', () => {
  expect(createDraft('endurance', { targetDate: '2027-05-16' }).chapters.at(-1)).toMatchObject({
    title: 'Taper',
    startDate: '2027-05-03',
    endDate: '2027-05-16',
  });
});

test('one day a week stays free', () => {
  expect(createDraft('fitness', { strengthDaysPerWeek: 5, cardioDaysPerWeek: 3 }).goal.cardioDaysPerWeek).toBe(1);
});

const draftArbitrary = fc
  .tuple(
    fc.constantFrom(...GOAL_TYPES),
    fc.record({
      targetKcal: fc.option(fc.nat(10_000)),
      proteinG: fc.option(fc.nat(600)),
      fatG: fc.option(fc.nat(600)),
      targetWeightKg: fc.option(fc.integer({ min: 20, max: 400 })),
      targetDate: fc.option(fc.integer({ min: -10, max: 500 }).map((dayCount) => addDays(TODAY, dayCount))),
    }),
    fc.record({
      sex: fc.constantFrom(...SEXES),
      activityLevel: fc.constantFrom(...ACTIVITY_LEVELS),
      ageYears: fc.integer({ min: 18, max: 110 }),
      heightCm: fc.integer({ min: 100, max: 250 }),
      weightKg: fc.integer({ min: 20, max: 400 }),
    }),
  )
  .map(([type, intent, member]) => createDraft(type, intent, member));

test('every draft has targets that the server accepts', () => {
  fc.assert(
    fc.property(draftArbitrary, ({ goal }) => {
      expect(targetsSchema.safeParse(goal).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("every draft's chapters cover the plan without a gap", () => {
  fc.assert(
    fc.property(draftArbitrary, ({ goal, chapters }) => {
      const boundariesAfter = [goal.startDate, ...chapters.map((chapter) => addDays(chapter.endDate, 1))];
      expect(boundariesAfter).toEqual([...chapters.map((chapter) => chapter.startDate), addDays(goal.endDate, 1)]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
