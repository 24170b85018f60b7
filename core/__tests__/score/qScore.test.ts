import { computeQScore, type DayRecords } from '../../src/score/computeQScore';
import { computeDailyScores } from '../../src/score/dailyScores';
import { listScoreActions } from '../../src/score/scoreActions';
import { createRecord } from '../support/createRecord';
import { createReading, createSeries, TODAY } from '../support/metrics';

const TARGETS = { targetKcal: 2000, proteinG: 150, carbG: 200, fatG: 67 };
const EMPTY_DAY: DayRecords = { foodEntries: [], metrics: [], planDays: [], sessions: [], setLogs: [] };
const WEIGHT = createReading('weight', 80);
const SLEEP = createReading('sleep_min', 420);

function createFood(kcal: number, proteinG: number, localDate = TODAY) {
  return [createRecord('food-entries', { kcal, proteinG, localDate })];
}

/** Plans three sets, of which `doneCount` are logged. */
function createTraining(doneCount: number, isLighter = false) {
  const planDay = createRecord('workout-plan-days', { date: TODAY });
  const session = createRecord('workout-sessions', { planDayId: planDay.id, localDate: TODAY, isLighter });
  const setLogs = Array.from({ length: doneCount }, (_, setIndex) =>
    createRecord('set-logs', { sessionId: session.id, localDate: TODAY, setIndex }),
  );
  return { planDays: [planDay], sessions: [session], setLogs };
}

function getScore(records: Partial<DayRecords>) {
  return computeQScore({ ...EMPTY_DAY, ...records }, TARGETS);
}

const EXAMPLE_DAY = { foodEntries: createFood(1800, 120), metrics: [WEIGHT, SLEEP], ...createTraining(1) };

describe('the Q-Score', () => {
  test('nutrition 80, a partly done session and two body items give 67', () => {
    expect(getScore(EXAMPLE_DAY)).toEqual({ qScore: 67, nutrition: 80, training: 50, body: expect.closeTo(66.67) });
  });

  test('is missing without a goal', () => {
    expect(computeQScore(EXAMPLE_DAY, null)).toBeNull();
  });

  test('is missing when nothing was logged, even with a planned workout', () => {
    expect(getScore({ planDays: createTraining(0).planDays })).toBeNull();
  });

  test('has nutrition 0 on a day without food', () => {
    expect(getScore({ metrics: [WEIGHT] })?.nutrition).toBe(0);
  });

  test('treats going over a target like staying under it', () => {
    expect(getScore({ foodEntries: createFood(2200, 180) })?.nutrition).toBe(80);
  });

  test('has no negative nutrition', () => {
    expect(getScore({ foodEntries: createFood(6000, 150) })?.nutrition).toBe(0);
  });

  test('counts a day without a plan as a rest day', () => {
    expect(getScore({ metrics: [WEIGHT] })?.training).toBe(100);
  });

  test.each([
    [0, 0],
    [2, 50],
    [3, 100],
  ])('gives %d of 3 planned sets training %d', (doneCount, expectedScore) => {
    expect(getScore(createTraining(doneCount))?.training).toBe(expectedScore);
  });

  test('counts a lighter session in full', () => {
    expect(getScore(createTraining(2, true))?.training).toBe(100);
  });

  test.each([
    [499, 0],
    [500, 33.33],
  ])('gives 1,500 ml and %d ml of water body %d', (secondAmountMl, expectedScore) => {
    expect(
      getScore({ metrics: [createReading('water_ml', 1500), createReading('water_ml', secondAmountMl)] })?.body,
    ).toBeCloseTo(expectedScore);
  });
});

describe('what would raise the score', () => {
  test('lists each remaining action with its points, largest first', () => {
    expect(listScoreActions(EXAMPLE_DAY, TARGETS)).toEqual([
      { type: 'training', points: 15 },
      { type: 'water', points: 10 },
      { type: 'food', remainingKcal: 200, remainingProteinG: 30, points: 8 },
    ]);
  });

  test('says nothing about food once both targets are exceeded', () => {
    const actions = listScoreActions({ ...EXAMPLE_DAY, foodEntries: createFood(2400, 160) }, TARGETS);
    expect(actions.map((action) => action.type)).toEqual(['training', 'water']);
  });
});

describe('daily scores', () => {
  const goal = createRecord('goals', { startDate: '2027-01-01' });

  test('round the parts', () => {
    expect(computeDailyScores({ ...EXAMPLE_DAY, goals: [goal] }, TODAY, TODAY)).toEqual([
      { date: TODAY, qScore: 67, nutrition: 80, training: 50, body: 67, readiness: null, trueWeightKg: 80 },
    ]);
  });

  test('use the targets that applied on each day', () => {
    const goals = [{ ...goal, previousTargets: [{ ...TARGETS, targetKcal: 1800, endDate: '2027-01-13' }] }];
    const foodEntries = [...createFood(1800, 150, '2027-01-13'), ...createFood(1800, 150)];
    expect(
      computeDailyScores({ ...EMPTY_DAY, goals, foodEntries }, '2027-01-13', TODAY).map((score) => score.nutrition),
    ).toEqual([100, 90]);
  });

  test('carry the true weight over days without a weight', () => {
    const metrics = createSeries('weight', [80, 81, null, null]);
    expect(computeDailyScores({ ...EMPTY_DAY, goals: [], metrics }, TODAY, TODAY)[0]?.trueWeightKg).toBeCloseTo(
      80.1,
      6,
    );
  });
});
