import { getLocalInstant } from '@core/dates/localDate';
import type { HealthSample } from '@core/health/healthSamples';

import { createDailyMetrics, createMetricDaysAgo, getDateDaysAgo, scrubChart } from './support/body';
import { type AppDriver, createRecord, expect, test } from './support/fixtures';

/** Field values by label, or the name of an option. */
type FormInput = Record<string, string> | string;

const METRIC_CASES: {
  kind: string;
  added: [FormInput, string];
  edited: [FormInput, string];
  storedValues: number[];
}[] = [
  { kind: 'weight', added: [{ Weight: '72,5' }, '72.5 kg'], edited: [{ Weight: '73' }, '73 kg'], storedValues: [73] },
  {
    kind: 'sleep',
    added: [{ Hours: '7', Minutes: '40' }, '7 h 40'],
    edited: [{ Hours: '6' }, '6 h 40'],
    storedValues: [400],
  },
  { kind: 'hrv', added: [{ HRV: '64' }, '64 ms'], edited: [{ HRV: '58' }, '58 ms'], storedValues: [58] },
  {
    kind: 'rhr',
    added: [{ 'Resting HR': '54' }, '54 bpm'],
    edited: [{ 'Resting HR': '57' }, '57 bpm'],
    storedValues: [57],
  },
  {
    kind: 'water',
    added: [{ 'Or type an amount': '330' }, '330 ml'],
    edited: [{ 'Or type an amount': '400' }, '400 ml'],
    storedValues: [400],
  },
  { kind: 'mood', added: ['Good', 'Good'], edited: ['Great', 'Great'], storedValues: [5] },
  {
    kind: 'blood_pressure',
    added: [{ Systolic: '120', Diastolic: '80' }, '120/80 mmHg'],
    edited: [{ Diastolic: '76' }, '120/76 mmHg'],
    storedValues: [120, 76],
  },
  {
    kind: 'glucose',
    added: [{ Glucose: '5.4' }, '5.4 mmol/L'],
    edited: [{ Glucose: '6' }, '6 mmol/L'],
    storedValues: [6],
  },
];

async function saveForm(app: AppDriver, input: FormInput) {
  if (typeof input === 'string') await app.tapOption(input);
  else for (const [label, text] of Object.entries(input)) await app.getField(label).fill(text);
  await app.tapButton('Save');
}

for (const { kind, added, edited, storedValues } of METRIC_CASES) {
  test(`${kind} can be added, edited and deleted`, async ({ app }) => {
    const member = await app.openAsMember({}, { path: `/metrics/${kind}` });
    const pullValues = async () => new Set((await member.pullRecords('metrics')).map((metric) => metric.value));

    await app.tapButton(/^Log /);
    await saveForm(app, added[0]);
    await app.tapButton(new RegExp(`^${added[1]}`));
    await saveForm(app, edited[0]);
    await expect.poll(pullValues).toEqual(new Set(storedValues));
    await app.tapButton(new RegExp(`^${edited[1]}`));
    await app.tapButton('Delete this entry');

    await expect(app.getHeading('Nothing logged yet')).toBeVisible();
    await expect.poll(pullValues).toEqual(new Set());
  });
}

test('a period start gives the following cycle days, until it is deleted', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/metrics/cycle' });
  await app.tapButton('Log a period start');
  await app.tapButton('Save');
  await app.tapButton(/^Period start/);
  await app.tapButton('Date: Today');
  await page.getByLabel('Choose a date').fill(getDateDaysAgo(11));
  await app.tapButton('Done');
  await app.tapButton('Save');
  await expect(app.getText('Day 12')).toBeVisible();

  await app.tapButton(/^Period start/);
  await app.tapButton('Delete this entry');
  await expect(app.getHeading('Nothing logged yet')).toBeVisible();
});

test('an out-of-range weight gets an inline message in pounds', async ({ app }) => {
  await app.openAsMember(
    { profiles: [createRecord('profiles', { units: 'imperial' })] },
    { path: '/metrics/add?kind=weight' },
  );
  await saveForm(app, { Weight: '900' });
  await expect(app.getText('Enter a number from 44.1 to 881.8 lb.')).toBeVisible();
});

test('a very high blood pressure is saved with the fixed safety line', async ({ app }) => {
  const member = await app.openAsMember({}, { path: '/metrics/add?kind=blood_pressure' });
  await saveForm(app, { Systolic: '185', Diastolic: '110' });
  await expect(app.getText('Please measure again, and contact a health professional')).toBeVisible();
  await expect.poll(() => member.pullRecords('metrics')).toHaveLength(2);
});

test('a glass of water is one tap from quick log and from its card', async ({ app, page }) => {
  await app.openAsMember();
  await app.tapButton('Quick log');
  await app.tapButton(/^A glass of water/);
  await app.tapTab('Body');
  await app.tapButton('Add a glass of water');
  await expect(page.getByTestId('metric-card-water')).toContainText('1,500 ml to go');
});

test('a hidden card stays hidden after a restart', async ({ app, page }) => {
  await app.openAsMember({}, { path: '/body' });
  await app.tapButton(/^Choose cards/);
  await page.getByRole('switch', { name: 'Glucose' }).click();
  await expect(page.getByTestId('metric-card-glucose')).toHaveCount(0);
  await page.reload();
  await expect(app.getText('8 of 9 shown')).toBeVisible();
});

test('scrubbing the weight chart shows that day’s scale and true weight', async ({ app, page }) => {
  await app.openAsMember(
    {
      metrics: [
        createMetricDaysAgo('weight', 80, 29),
        createMetricDaysAgo('weight', 81, 20),
        createMetricDaysAgo('weight', 79.5),
      ],
    },
    { path: '/body' },
  );
  await scrubChart(page, page.getByRole('img', { name: /^Weight chart/ }), 0.3);
  await expect(page.getByTestId('chart-tooltip')).toContainText(/Scale 81 kg.*True weight 80.1 kg/);
});

test('readiness on Home opens each signal’s contribution', async ({ app, page }) => {
  const metrics = [
    ...createDailyMetrics('hrv', [50, 60, 70, 56]),
    ...createDailyMetrics('rhr', [52, 55, 58, 56]),
    createMetricDaysAgo('sleep_min', 400),
  ];
  await app.openAsMember({ goals: [createRecord('goals')], metrics });
  await app.tapButton(/^Readiness 30/);
  await expect(page.getByTestId('readiness-card')).toContainText('HRV 56 ms−10Resting HR 56 bpm−8Sleep 6 h 40−2');
});

test('tapping a muscle shows the sets behind it and when it will be fresh', async ({ app, page }) => {
  const session = createRecord('workout-sessions');
  const sets = Array.from({ length: 10 }, (_, setIndex) =>
    createRecord('set-logs', { sessionId: session.id, exerciseId: 'bench-press', setIndex }),
  );
  await app.openAsMember({ 'workout-sessions': [session], 'set-logs': sets }, { path: '/body?segment=recovery' });
  await page.locator('#chest').first().click();
  await expect(page.getByRole('dialog')).toContainText(/20%.*Fatigued.*back to 70% at about.*Bench press.*10 sets/);
});

test('the score detail offers what would raise it, and follows the log', async ({ app, page }) => {
  await app.openAsMember(
    { goals: [createRecord('goals')], 'food-entries': [createRecord('food-entries', { kcal: 1800, proteinG: 120 })] },
    { path: '/score' },
  );
  await expect(page.getByRole('img', { name: 'Q-Score 62' })).toBeVisible();
  await app.tapButton(/^Log weight.*\+10/);
  await saveForm(app, { Weight: '80' });
  await expect(page.getByRole('img', { name: 'Q-Score 72' })).toBeVisible();
});

test('food trends compare an earlier week with its target', async ({ app, page }) => {
  const localDate = getDateDaysAgo(7);
  await app.openAsMember(
    {
      goals: [createRecord('goals', { startDate: localDate })],
      'food-entries': [createRecord('food-entries', { localDate, kcal: 1850 })],
    },
    { path: '/food?segment=trends' },
  );
  await app.tapButton('Previous week');
  await expect(page.getByTestId('nutrient-week-kcal')).toContainText('150 kcal under target');
});

test('a connected health store imports its changes each time the app opens', async ({ app, page }) => {
  const createNight = (daysAgo: number): HealthSample => ({
    id: `night-${daysAgo}`,
    origin: 'com.ouraring.oura',
    type: 'sleep_min',
    value: 1,
    startMs: getLocalInstant(getDateDaysAgo(daysAgo), '04:00').getTime(),
    endMs: getLocalInstant(getDateDaysAgo(daysAgo), '10:00').getTime(),
  });
  const member = await app.openAsMember(
    {},
    { path: '/health-sources', devSettings: { healthSamples: JSON.stringify([createNight(2)]) } },
  );
  await app.tapButton('Connect');
  await expect(app.getText(/^Last checked/)).toBeVisible();

  await page.evaluate(
    (json) => localStorage.setItem('quotient-dev:healthSamples', json),
    JSON.stringify([createNight(2), createNight(1)]),
  );
  await page.reload();

  await expect(page.getByTestId('health-source-oura')).toContainText('SleepYesterday, 10:00 AM');
  const night = { type: 'sleep_min', value: 360, source: 'oura' };
  await expect.poll(() => member.pullRecords('metrics')).toMatchObject([night, night]);
});
