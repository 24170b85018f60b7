import { createSessionInput, readSessionInput, type SessionInput } from '@/lib/training/sessionInput';

import { createRecord } from '../../core/__tests__/support/createRecord';

const run = createRecord('workout-sessions', {
  kind: 'cardio',
  startedAt: '2027-01-11T15:00:42.000Z',
  localDate: '2027-01-11',
  durationSeconds: 1500,
  distanceMeters: 5003,
});

function readEdits(edits: Partial<SessionInput>, now = '2027-01-11T16:00:00Z') {
  return readSessionInput({ ...createSessionInput(run, 'imperial'), ...edits }, run, 'imperial', new Date(now));
}

it('keeps the exact start and distance when they are untouched', () => {
  expect(readEdits({ note: 'Windy' }).editedSession).toMatchObject({
    startedAt: '2027-01-11T15:00:42.000Z',
    distanceMeters: 5003,
  });
});

it('converts a typed distance to meters', () => {
  expect(readEdits({ distance: '2,5' }).editedSession?.distanceMeters).toBeCloseTo(4023.36);
});

it('moves the start and end to another date', () => {
  expect(readEdits({ date: '2027-01-10' }).editedSession).toMatchObject({
    startedAt: '2027-01-10T15:00:00.000Z',
    endedAt: '2027-01-10T15:25:00.000Z',
  });
});

it('moves an untouched start back, so that a workout typed in afterwards ends now', () => {
  expect(readEdits({ minutes: '40' }, '2027-01-11T15:01:00Z').editedSession).toMatchObject({
    startedAt: '2027-01-11T14:21:00.000Z',
    endedAt: '2027-01-11T15:01:00.000Z',
  });
});

it.each([
  [{ date: '2027-01-12' }, { time: 'That time hasn’t come yet. Choose an earlier one.' }],
  [{ minutes: '', seconds: '' }, { minutes: 'Enter how long it took.' }],
  [{ seconds: '75' }, { seconds: 'Enter a number from 0 to 59.' }],
  [{ title: ' ' }, { title: 'Give the workout a name.' }],
])('refuses %j', (edits, expectedErrors) => {
  expect(readEdits(edits)).toMatchObject({ editedSession: null, errors: expectedErrors });
});
