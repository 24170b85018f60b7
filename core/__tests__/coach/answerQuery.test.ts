import { answerQuery } from '../../src/coach/answers/answerQuery';
import { type CoachQuery, SERIES_NAMES } from '../../src/coach/answers/coachQuery';
import { addDays } from '../../src/dates/localDate';
import type { MetricType } from '../../src/recovery/metricOptions';
import { createLiftHistory, createMemberRecords } from '../support/createMemberRecords';
import { createRecord } from '../support/createRecord';

const LAST_WEEK = { from: '2027-01-04', to: '2027-01-10' };
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

function createMetrics(type: MetricType, values: number[]) {
  return values.map((value, index) =>
    createRecord('metrics', { type, value, localDate: addDays(LAST_WEEK.from, index) }),
  );
}

function createEntries(nutrient: 'kcal' | 'proteinG', values: number[], startDate = LAST_WEEK.from) {
  return values.map((value, index) =>
    createRecord('food-entries', { [nutrient]: value, localDate: addDays(startDate, index) }),
  );
}

describe('summary', () => {
  const PROTEIN_QUERY: CoachQuery = { type: 'summary', series: 'proteinG', period: LAST_WEEK };

  test('averages the logged days against the target', () => {
    expect(
      answerQuery(createMemberRecords({ foodEntries: createEntries('proteinG', [150, 160, 104]) }), PROTEIN_QUERY).text,
    ).toBe(
      'Protein averaged 138 g against your 150 g target, over 3 logged days from Jan 4 to Jan 10. You reached it on 2 days. The range was 104 g to 160 g.',
    );
  });

  test('charts an unlogged day as missing, not as zero', () => {
    const { cards } = answerQuery(createMemberRecords({ foodEntries: createEntries('proteinG', [150, 104]) }), {
      ...PROTEIN_QUERY,
      period: { from: '2027-01-04', to: '2027-01-06' },
    });
    expect(cards).toMatchObject([
      { chart: { bars: [{ label: 'M', value: 150, target: 150 }, { value: 104, isMuted: true }, { value: null }] } },
    ]);
  });

  test('leaves the unfinished day out of an average', () => {
    const records = createMemberRecords({ foodEntries: createEntries('kcal', [2000, 2200, 300], '2027-01-12') });
    expect(answerQuery(records, { type: 'summary', series: 'kcal', period: JANUARY }).text).toContain(
      'averaged 2,100 kcal',
    );
  });

  test('says that two days are too few', () => {
    expect(
      answerQuery(createMemberRecords({ foodEntries: createEntries('proteinG', [150, 104]) }), PROTEIN_QUERY).text,
    ).toContain('too little data');
  });

  test.each(SERIES_NAMES.filter((name) => name !== 'cycle_day'))('of %s without data has no card', (series) => {
    expect(answerQuery(createMemberRecords(), { type: 'summary', series, period: LAST_WEEK })).toMatchObject({
      text: expect.stringMatching(/^I don’t/),
      cards: [],
    });
  });

  test("gives the weight's rate in the member's units", () => {
    const records = createMemberRecords({
      profile: createRecord('profiles', { units: 'imperial' }),
      metrics: createMetrics('weight', [80, 79.9, 79.8, 79.7, 79.6, 79.5, 79.4]),
    });
    expect(answerQuery(records, { type: 'summary', series: 'weight', period: LAST_WEEK }).text).toContain(
      '−1.54 lb a week',
    );
  });

  test('reports blood pressure without a label', () => {
    const records = createMemberRecords({
      metrics: [...createMetrics('bp_sys', [150, 160]), ...createMetrics('bp_dia', [90, 100])],
    });
    expect(answerQuery(records, { type: 'summary', series: 'bp_sys', period: LAST_WEEK }).text).toBe(
      'Blood pressure averaged 155/95 mmHg, over 2 logged days from Jan 4 to Jan 10.',
    );
  });

  test('averages a year down to at most 120 points', () => {
    const records = createMemberRecords({ foodEntries: createEntries('kcal', Array(360).fill(2000), '2026-01-01') });
    const { cards } = answerQuery(records, {
      type: 'summary',
      series: 'kcal',
      period: { from: '1900-01-01', to: '2199-01-01' },
    });
    expect(cards[0]).toHaveProperty('chart.lines.0.points.length', 120);
  });
});

describe('comparison', () => {
  function compareAfterShortNights(kcalValues: number[]) {
    const metrics = createMetrics('sleep_min', [300, 320, 340, 360, 450, 460, 470, 480]);
    const records = createMemberRecords({ metrics, foodEntries: createEntries('kcal', kcalValues) });
    return answerQuery(records, {
      type: 'comparison',
      series: 'kcal',
      factor: 'sleep_min',
      lagDays: 0,
      period: JANUARY,
    }).text;
  }

  test('reports a clear difference', () => {
    expect(compareAfterShortNights([2400, 2300, 2500, 2400, 2000, 1900, 2100, 2000])).toContain(
      'Calories averaged 2,400 kcal with sleep under 7 h 30 (4 days), and 2,000 kcal otherwise (4 days). That’s a clear difference',
    );
  });

  test('does not call noise a pattern', () => {
    expect(compareAfterShortNights([2400, 1800, 2500, 1900, 2000, 2300, 1700, 2200])).toContain('I see no pattern');
  });

  test('needs four days in each group', () => {
    expect(compareAfterShortNights([2400, 2300, 2500, 2400, 2000, 1900, 2100])).toContain('don’t have enough data');
  });
});

describe('exercise', () => {
  const SQUAT_QUERY: CoachQuery = { type: 'exercise', name: 'squat', period: JANUARY };

  test('reports the change in the estimated max', () => {
    const records = createMemberRecords(createLiftHistory({ '2027-01-04': 90, '2027-01-11': 96 }));
    expect(answerQuery(records, SQUAT_QUERY).text).toContain(
      'Back squat: your estimated max is up from 105 kg to 112 kg over 2 sessions.',
    );
  });

  test('reads a general name as the variant that the member does', () => {
    const records = createMemberRecords(createLiftHistory({ '2027-01-04': 20 }, 'goblet-squat'));
    expect(answerQuery(records, SQUAT_QUERY).cards).toMatchObject([{ path: '/exercises/goblet-squat' }]);
  });
});

test('workouts keeps the distance of each activity apart', () => {
  const fields = { kind: 'cardio', localDate: '2027-01-05', durationSeconds: 1800 } as const;
  const sessions = [
    createRecord('workout-sessions', { ...fields, cardioActivity: 'run', distanceMeters: 5000 }),
    createRecord('workout-sessions', { ...fields, cardioActivity: 'ride', distanceMeters: 12_000 }),
  ];
  expect(answerQuery(createMemberRecords({ sessions }), { type: 'workouts', period: LAST_WEEK }).text).toContain(
    'You ran 5 km at 6:00 /km. You rode 12 km at 24 km/h.',
  );
});

test('workouts compares the pace of earlier and later runs', () => {
  const sessions = [1800, 1800, 1700, 1600].map((durationSeconds, index) =>
    createRecord('workout-sessions', {
      kind: 'cardio',
      cardioActivity: 'run',
      localDate: addDays(LAST_WEEK.from, index),
      distanceMeters: 5000,
      durationSeconds,
    }),
  );
  expect(answerQuery(createMemberRecords({ sessions }), { type: 'workouts', period: LAST_WEEK }).text).toContain(
    'The first 2 averaged 6:00 /km and the last 2 averaged 5:30 /km.',
  );
});

test('workouts counts the planned ones that were finished', () => {
  const items = [{ exerciseId: 'back-squat', sets: 1, reps: 5, weightKg: null, durationSeconds: null }];
  const planDays = ['2027-01-04', '2027-01-06'].map((date) => createRecord('workout-plan-days', { date, items }));
  const records = createMemberRecords({ planDays, ...createLiftHistory({ '2027-01-04': 90 }) });
  expect(answerQuery(records, { type: 'workouts', period: LAST_WEEK }).text).toContain(
    'You finished 1 of the 2 planned.',
  );
});

test("plan gives one day's progressed targets", () => {
  const records = createMemberRecords({
    planDays: [createRecord('workout-plan-days', { date: '2027-01-15' })],
    ...createLiftHistory({ '2027-01-11': 100 }),
  });
  expect(answerQuery(records, { type: 'plan', period: { from: '2027-01-15', to: '2027-01-15' } }).text).toBe(
    'Full body is tomorrow: Back squat 3 × 5 at 105 kg.',
  );
});

test('remaining shows an excess as a number', () => {
  const records = createMemberRecords({ foodEntries: createEntries('kcal', [2150], '2027-01-14') });
  expect(answerQuery(records, { type: 'remaining' }).text).toBe(
    'Today you have 150 kcal over, 149 g protein left, 173 g carbs left and 67 g fat left.',
  );
});

test('foods counts one food by name', () => {
  const foodEntries = [
    ...createEntries('kcal', [100, 110]),
    createRecord('food-entries', { name: 'Apple', localDate: LAST_WEEK.to }),
  ];
  const { text } = answerQuery(createMemberRecords({ foodEntries }), {
    type: 'foods',
    name: 'bananas',
    nutrient: 'kcal',
    period: LAST_WEEK,
  });
  expect(text).toContain('“bananas” 2 times from Jan 4 to Jan 10: 210 kcal');
});

test('doses reports the last one, and calls an overdue one not logged', () => {
  const schedule = { everyNDays: 7, timesOfDay: ['20:00'], startDate: '2027-01-04' };
  const intake = createRecord('intakes', { name: 'Quelvira', kind: 'injection', schedule });
  const doseLog = createRecord('dose-logs', {
    intakeId: intake.id,
    takenAt: '2027-01-04T20:05:00Z',
    localDate: '2027-01-04',
    slotTime: '20:00',
    site: 'thigh_L',
  });
  const records = createMemberRecords({ intakes: [intake, createRecord('intakes')], doseLogs: [doseLog] });
  expect(answerQuery(records, { type: 'doses', name: 'injection', period: JANUARY }).text).toBe(
    'You last logged Quelvira on Mon, Jan 4 at 8:05 PM (left thigh). The one on Mon, Jan 11 is not logged. You logged 1 of 2 from Jan 1 to Jan 14.',
  );
});
