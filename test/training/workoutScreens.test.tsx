import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createRecord } from '../../core/__tests__/support/createRecord';
import {
  createLoggedWorkout,
  createSessionItem,
  getDateFromToday,
  SQUAT_ITEM,
} from '../../core/__tests__/support/trainingRecords';
import { renderApp } from '../support/renderApp';

const profiles = [createRecord('profiles')];

test('a set logged while its stopwatch runs has the measured time', async () => {
  const session = createRecord('workout-sessions', {
    status: 'in_progress',
    startedAt: new Date().toISOString(),
    items: [createSessionItem({ exerciseId: 'plank', reps: 0, weightKg: null, durationSeconds: 30 })],
  });
  await renderApp(`/workouts/${session.id}`, { profiles, 'workout-sessions': [session] });
  fireEvent.press(await screen.findByText('Start timer'));
  act(() => jest.advanceTimersByTime(45_000));
  fireEvent.press(screen.getByText('Log set 1'));
  expect(await screen.findByLabelText(/^Set 1, done, 4[45] s$/)).toBeOnTheScreen();
});

test('a missed workout that was done after all is saved on its own date', async () => {
  const day = createRecord('workout-plan-days', { date: getDateFromToday(-1), items: [SQUAT_ITEM] });
  const { session, setLogs } = createLoggedWorkout({ daysAgo: 3 });
  await renderApp(`/workouts/days/${day.id}`, {
    profiles,
    'workout-plan-days': [day],
    'workout-sessions': [session],
    'set-logs': setLogs,
  });
  for (const label of ['I already did it', 'Save as done', 'Save workout'])
    fireEvent.press(await screen.findByText(label));
  expect(await screen.findByText('1,575 kg')).toBeOnTheScreen();
  expect(screen.getByText(/^Yesterday · \d/)).toBeOnTheScreen();
});
