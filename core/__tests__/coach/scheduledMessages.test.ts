import { createTrainingContext, type MemberRecords } from '../../src/coach/memberRecords';
import { composeMorningMessage } from '../../src/coach/scheduled/composeMorningMessage';
import { composeWeeklyCheckIn } from '../../src/coach/scheduled/composeWeeklyCheckIn';
import { addDays, listDates } from '../../src/dates/localDate';
import { changeTargets } from '../../src/plan/goalHistory';
import { createLiftHistory, createMemberRecords } from '../support/createMemberRecords';
import { createRecord } from '../support/createRecord';

const TODAY = '2027-01-14';
const YESTERDAY = '2027-01-13';

describe('the morning message', () => {
  const planDays = [createRecord('workout-plan-days', { date: TODAY })];
  const FULL_DAY = {
    planDays,
    metrics: [createRecord('metrics', { type: 'sleep_min', value: 460, localDate: TODAY })],
    foodEntries: listDates('2027-01-11', YESTERDAY).map((localDate) =>
      createRecord('food-entries', { localDate, kcal: 2000, proteinG: 155 }),
    ),
    ...createLiftHistory({ '2027-01-11': 100 }),
  };

  function composeMessage(overrides: Partial<MemberRecords>) {
    const records = createMemberRecords(overrides);
    return composeMorningMessage(records, createTrainingContext(records));
  }

  /** Returns an HRV of 60 for two weeks, followed by `latestValues` through today. */
  function createHrvHistory(...latestValues: number[]) {
    return [...Array(14).fill(60), ...latestValues]
      .reverse()
      .map((value, index) => createRecord('metrics', { type: 'hrv', value, localDate: addDays(TODAY, -index) }));
  }

  test("words sleep, yesterday and today's session", () => {
    expect(composeMessage(FULL_DAY)).toBe(
      'You slept 7 h 40. You’ve hit protein 3 days running. Back squat goes up to 105 kg today.',
    );
  });

  test('a new chapter displaces the least important fact', () => {
    const { goals } = createMemberRecords();
    const chapters = [
      createRecord('chapters', { goalId: goals[0]?.id, index: 1, title: 'Progress', startDate: TODAY }),
    ];
    expect(composeMessage({ ...FULL_DAY, goals, chapters })).toBe(
      'Chapter 2, Progress, starts today. You’ve hit protein 3 days running. Back squat goes up to 105 kg today.',
    );
  });

  test('a day under the calorie floor is not praised', () => {
    const foodEntries = [createRecord('food-entries', { localDate: YESTERDAY, kcal: 900, proteinG: 160 })];
    expect(composeMessage({ foodEntries })).toBe(
      'Yesterday’s log has 900 kcal. If that was everything, eat more today. Today is a rest day.',
    );
  });

  test('one very low day only offers the lighter version', () => {
    expect(composeMessage({ planDays, metrics: createHrvHistory(40) })).toContain(
      'there’s a lighter version if you want it',
    );
  });

  test('two very low days urge the lighter version', () => {
    expect(composeMessage({ planDays, metrics: createHrvHistory(40, 40) })).toContain('please go lighter today');
  });

  test("an imported run completes today's planned run", () => {
    const cardio = { activity: 'run', style: 'easy', durationSeconds: 1800, interval: null } as const;
    expect(
      composeMessage({
        planDays: [createRecord('workout-plan-days', { date: TODAY, kind: 'cardio', items: [], cardio })],
        sessions: [createRecord('workout-sessions', { localDate: TODAY, kind: 'cardio', durationSeconds: 1800 })],
      }),
    ).toContain('Today’s workout is done.');
  });

  test('there is none without a goal', () => {
    expect(composeMessage({ goals: [] })).toBeNull();
  });
});

describe('the weekly check-in', () => {
  /** Returns a member whose weight has held at 80 kg on `kcal` a day. */
  function createStableMember(kcal: number, dayCount: number) {
    const dates = listDates(addDays(TODAY, -dayCount), YESTERDAY);
    return createMemberRecords({
      foodEntries: dates.map((localDate) => createRecord('food-entries', { localDate, kcal, proteinG: 140 })),
      metrics: dates.map((localDate) => createRecord('metrics', { localDate })),
      ...createLiftHistory({ '2026-12-28': 90, '2027-01-06': 96 }),
    });
  }

  test('reviews adherence, the weight rate against the goal, and strength', () => {
    expect(composeWeeklyCheckIn(createStableMember(2000, 20))?.text).toBe(
      'You logged food on 7 of 7 days, averaging 2,000 kcal. Your weight is moving 0 kg a week, and your goal calls for about −0.4 kg a week. Back squat gained the most, with 7 kg on your estimated max.',
    );
  });

  test.each([
    [2000, 1900],
    [3000, 2100],
  ])('a stable weight on %i kcal moves the target by 100 kcal, to %i', (kcal, targetKcal) => {
    expect(composeWeeklyCheckIn(createStableMember(kcal, 56))?.proposals).toMatchObject([
      { action: 'set_targets', payload: { targetKcal } },
    ]);
  });

  test('an expenditure that fits the target leads to no proposal', () => {
    expect(composeWeeklyCheckIn(createStableMember(2500, 56))?.proposals).toEqual([]);
  });

  test('there is no proposal before day 28', () => {
    expect(composeWeeklyCheckIn(createStableMember(3000, 26))?.proposals).toEqual([]);
  });

  test('there is no proposal within a week of a change in calories', () => {
    const records = createStableMember(3000, 56);
    const goals = records.goals.map((goal) => changeTargets(goal, { ...goal, targetKcal: 2100 }, '2027-01-10'));
    expect(composeWeeklyCheckIn({ ...records, goals })?.proposals).toEqual([]);
  });

  test('a week without logs has no check-in', () => {
    expect(composeWeeklyCheckIn(createMemberRecords())).toBeNull();
  });
});
