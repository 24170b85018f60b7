import { listSetFields, readSetField } from '@/lib/training/setFields';

import { getExercise } from '../../core/__tests__/support/trainingRecords';

it.each([
  ['back-squat', ['Weight', 'Reps']],
  ['pull-up', ['Added weight', 'Reps']],
  ['assisted-pull-up', ['Assistance', 'Reps']],
  ['plank', ['Added weight', 'Seconds']],
  ['farmers-hold', ['Weight', 'Seconds']],
  ['sled-push', ['Weight', 'Seconds', 'Distance']],
  ['childs-pose', ['Seconds']],
  ['rowing-machine', ['Minutes', 'Distance']],
])('%s has the fields %j', (exerciseId, expectedLabels) => {
  expect(listSetFields(getExercise(exerciseId), 'metric').map(({ label }) => label)).toEqual(expectedLabels);
});

it('stores typed minutes as whole seconds', () => {
  const [minutesField] = listSetFields(getExercise('rowing-machine'), 'metric');
  expect(readSetField('7.33', minutesField!).value).toBe(440);
});

it('refuses a fraction of a rep', () => {
  const [, repsField] = listSetFields(getExercise('back-squat'), 'metric');
  expect(readSetField('7.5', repsField!).error).toBe('Enter a whole number.');
});
