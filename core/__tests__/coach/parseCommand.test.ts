import { parseCommand } from '../../src/coach/commands/parseCommand';

const THURSDAY = '2027-01-14';
const OPTIONS = { today: THURSDAY, units: 'metric', locale: 'en-US' } as const;

test.each([
  ['set protein to 180 g', 'proteinG', 'set', 180],
  ['Can you change my protein target to 180g?', 'proteinG', 'set', 180],
  ['Set protein to one hundred and eighty grams.', 'proteinG', 'set', 180],
  ['calorie goal 2,100', 'targetKcal', 'set', 2100],
  ['lower my calories by 100', 'targetKcal', 'decrease', 100],
  ['bump carbs up by 25 g please', 'carbG', 'increase', 25],
  ['protein 180', 'proteinG', 'set', 180],
  ['calories up by 100', 'targetKcal', 'increase', 100],
  ['drop fat to 60', 'fatG', 'set', 60],
])('"%s" changes a target', (text, target, operation, amount) => {
  expect(parseCommand(text, OPTIONS)).toEqual({ action: 'set_targets', changes: [{ target, operation, amount }] });
});

test('a range of hours is not a bedtime and a wake time', () => {
  expect(parseCommand('slept 6 to 7', OPTIONS)).toBeNull();
});

test('one verb covers several targets', () => {
  expect(parseCommand('set protein to 180 and fat to 60', OPTIONS)).toMatchObject({
    changes: [
      { target: 'proteinG', amount: 180 },
      { target: 'fatG', amount: 60 },
    ],
  });
});

test.each([
  ['weight 82,4', 'weight', 82.4, null],
  ['I weighed 181.5 lbs this morning', 'weight', 181.5, 'lb'],
  ['my weight today is 82kg', 'weight', 82, 'kg'],
  ['weight: 12 st 4', 'weight', 172, 'lb'],
  ['182 lbs this morning', 'weight', 182, 'lb'],
  ['current weight - 82.4', 'weight', 82.4, null],
  ['only slept like 5h', 'sleep_min', 5, 'h'],
  ['hrv was 61 last night', 'hrv', 61, null],
  ['day 3 of my period', 'cycle_day', 3, null],
  ['drank 500 ml', 'water_ml', 500, 'ml'],
  ['I had two glasses of water', 'water_ml', 2, 'glass'],
  ['add 1½ l water', 'water_ml', 1.5, 'l'],
  ['blood sugar 110 mg/dL', 'glucose', 110, 'mg_dl'],
  ['slept 7h30', 'sleep_min', 450, 'min'],
  ['slept 7 hours and 15 minutes', 'sleep_min', 435, 'min'],
  ['sleep 7:45', 'sleep_min', 465, 'min'],
  ['slept 11pm to 6:30', 'sleep_min', 450, 'min'],
  ['I slept from 23:15 until 07:00 last night', 'sleep_min', 465, 'min'],
  ['slept 8 PM - 9 AM', 'sleep_min', 780, 'min'],
  ['I slept 6.5 last night', 'sleep_min', 6.5, 'h'],
  ['resting heart rate 54 bpm', 'rhr', 54, null],
  ['hrv 62ms', 'hrv', 62, null],
  ['mood 4/5', 'mood', 4, null],
  ['mood is great', 'mood', 5, null],
  ['my period started', 'cycle_day', 1, null],
])('"%s" is a reading for today', (text, type, value, unit) => {
  expect(parseCommand(text, OPTIONS)).toEqual({
    action: 'log_metric',
    date: THURSDAY,
    readings: [{ type, value, unit }],
  });
});

test.each(['bp 120/80', '120/80', 'Blood pressure was 120 over 80', 'BP: 120 / 80 mmHg'])(
  '"%s" is two readings',
  (text) => {
    expect(parseCommand(text, OPTIONS)).toMatchObject({
      readings: [
        { type: 'bp_sys', value: 120 },
        { type: 'bp_dia', value: 80 },
      ],
    });
  },
);

test('"yesterday" backdates a reading', () => {
  expect(parseCommand('yesterday’s weight was 82', OPTIONS)).toMatchObject({ date: '2027-01-13' });
});

test('a weekday backdates a reading to its latest date', () => {
  expect(parseCommand('my period started on Monday', OPTIONS)).toMatchObject({ date: '2027-01-11' });
});

test('"weight" is the load of the exercise on screen', () => {
  expect(parseCommand('set weight to 60 kg', { ...OPTIONS, hasCurrentExercise: true })).toMatchObject({
    edits: [{ type: 'update', name: 'this', load: { value: 60, unit: 'kg' } }],
  });
});

test('an edit keeps the name of its workout', () => {
  expect(parseCommand('move my long run to Sunday', OPTIONS)).toMatchObject({ workoutName: 'long run' });
});

test('the locale decides an ambiguous separator', () => {
  expect(parseCommand('drank 1,250 l', { ...OPTIONS, locale: 'de-DE' })).toMatchObject({ readings: [{ value: 1.25 }] });
  expect(parseCommand('drank 1,250 ml', OPTIONS)).toMatchObject({ readings: [{ value: 1250 }] });
});

test.each([
  ['ran 5k in 28 min', { activity: 'run', durationSeconds: 1680, distanceMeters: 5000 }],
  ['I ran 1 mile in 10:30', { activity: 'run', durationSeconds: 630, distanceMeters: 1609.344 }],
  ['went for a 40-minute walk', { activity: 'walk', durationSeconds: 2400, distanceMeters: null }],
  ['easy run 5 km 28 min', { activity: 'run', durationSeconds: 1680, distanceMeters: 5000 }],
  ['ran 1 mile in 7:30', { durationSeconds: 450 }],
  ['ran 15 km in 1:30', { durationSeconds: 5400 }],
  ['ran 8k at 5:30/km', { durationSeconds: 2640 }],
  ['ran a half marathon in 2h05', { durationSeconds: 7500, distanceMeters: 21098 }],
  ['swam for an hour', { activity: null, durationSeconds: 3600, distanceMeters: null }],
])('"%s" logs cardio', (text, cardio) => {
  expect(parseCommand(text, OPTIONS)).toMatchObject({ action: 'log_workout', draft: { cardio } });
});

test('a list of exercises logs a strength workout', () => {
  expect(parseCommand('I did bench press 2x5 at 80 kg and 1 set of 10 push-ups', OPTIONS)).toMatchObject({
    draft: {
      exercises: [
        {
          exerciseId: 'bench-press',
          sets: [
            { reps: 5, weightKg: 80 },
            { reps: 5, weightKg: 80 },
          ],
        },
        { exerciseId: 'push-up', sets: [{ reps: 10, weightKg: 0 }] },
      ],
    },
  });
});

test.each([
  ['swap squats for leg press', null, { type: 'swap', name: 'squats', replacementName: 'leg press' }],
  ['swap this exercise', null, { type: 'swap', name: 'this', replacementName: null }],
  ['remove deadlifts from tomorrow’s workout', '2027-01-15', { type: 'remove', name: 'deadlifts' }],
  ['add face pulls 3x15 today', THURSDAY, { type: 'add', name: 'face pulls', sets: 3, reps: 15, load: null }],
  ['set squat to 90 kg', null, { type: 'update', name: 'squat', load: { value: 90, unit: 'kg' } }],
  ['change bench press to 4x8', null, { type: 'update', name: 'bench press', sets: 4, reps: 8 }],
  ['move today’s workout to Monday', THURSDAY, { type: 'move', date: '2027-01-18' }],
  ['skip my workout tomorrow', '2027-01-15', { type: 'skip' }],
  ['shorten today’s run to 30 min', THURSDAY, { type: 'set_duration', minutes: 30 }],
  ['add face pulls to my workout on Friday', '2027-01-15', { type: 'add', name: 'face pulls' }],
  ['make today lighter', THURSDAY, { type: 'lighten' }],
])('"%s" edits a workout', (text, date, edit) => {
  expect(parseCommand(text, OPTIONS)).toMatchObject({ action: 'edit_workout', date, edits: [edit] });
});

test.each([
  'should I set protein to 180 g?',
  'don’t set protein to 180 g',
  'set protein to 2 g per kg',
  'set protein to -5',
  'raise protein 20 g',
  'protein 30 g',
  'my goal weight is 75',
  'weight 82 is too much for me',
  'drank 500 ml of milk',
  'swap rice for potatoes',
  'I want to run 5k in 25 min',
  'run 5k in 25 min by June',
  'run 5k in 30 min tonight',
  'could you run 5k in 25 min?',
  'ran 5k at 6:30',
  'weight -2 kg',
  'add vitamin D, 1000 IU daily',
  '',
])('"%s" is not a plain command', (text) => {
  expect(parseCommand(text, OPTIONS)).toBeNull();
});
