import { parseQuestion } from '../../src/coach/questions/parseQuestion';

const OPTIONS = { today: '2027-01-14', intakeNames: ['Vitamin D'], currentExerciseName: 'Leg press' };

test.each([
  ['How was my protein last week?', { type: 'summary', series: 'proteinG' }],
  ['How did I sleep this week?', { type: 'summary', series: 'sleep_min' }],
  ['how much water did I drink today', { type: 'summary', series: 'water_ml' }],
  ['How far did I run last week?', { type: 'summary', series: 'workout_count' }],
  ['How was my training last week?', { type: 'summary', series: 'workout_count' }],
  ['Is my running pace improving?', { type: 'workouts' }],
  ['Am I losing weight?', { type: 'summary', series: 'weight' }],
  ['Do I eat more after short nights?', { type: 'comparison', series: 'kcal', factor: 'sleep_min' }],
  ['Is my squat going up?', { type: 'exercise', name: 'squat' }],
  ['Am I getting stronger at this?', { type: 'exercise', name: 'Leg press' }],
  ['What’s left today?', { type: 'remaining' }],
  ['Which muscles are recovered?', { type: 'muscle_recovery' }],
  ['What’s my plan?', { type: 'plan' }],
  ['What did I eat yesterday?', { type: 'foods' }],
  ['When did I last take my vitamin D?', { type: 'doses', name: 'vitamin d' }],
])('"%s" selects its query', (text, query) => {
  expect(parseQuestion(text, OPTIONS)).toMatchObject(query);
});

test.each([
  ['How was my sleep?', '2027-01-08', '2027-01-14'],
  ['How was my sleep last night?', '2027-01-14', '2027-01-14'],
  ['How was my sleep last week?', '2027-01-04', '2027-01-10'],
  ['How was my sleep over the last week?', '2027-01-08', '2027-01-14'],
  ['How was my sleep in the past two weeks?', '2027-01-01', '2027-01-14'],
  ['How was my sleep last month?', '2026-12-01', '2026-12-31'],
  ['What’s tomorrow’s workout?', '2027-01-15', '2027-01-15'],
])('"%s" covers %s to %s', (text, from, to) => {
  expect(parseQuestion(text, OPTIONS)).toMatchObject({ period: { from, to } });
});

test.each([
  'How was my protein on weekends?',
  'How was my sleep last week and this week?',
  'How much protein should I eat?',
  'What’s left this week?',
  'When is my next race?',
  '',
])('"%s" is not a plain question', (text) => {
  expect(parseQuestion(text, OPTIONS)).toBeNull();
});
