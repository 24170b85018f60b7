import sharp from 'sharp';
import { expect, it } from 'vitest';

import { createRecord } from '../../../core/__tests__/support/createRecord';
import { fakeCoachModel } from '../../dev/fakeCoachModel';
import type { ExtractedWorkout, SetGroup } from '../../src/coach/workout/tasks';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
type Member = Awaited<ReturnType<typeof server.signIn>>;

async function uploadPhoto(member: Member): Promise<string> {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  return (await member.request.post('/media').attach('file', image, 'workout.jpg')).body.id;
}

async function draftPhoto(member: Member, extractedWorkout?: Partial<ExtractedWorkout>) {
  if (extractedWorkout) {
    const extractWorkout = () => Promise.resolve({ title: null, exercises: [], cardio: null, ...extractedWorkout });
    server.services.coachModel = { ...fakeCoachModel, extractWorkout };
  }
  const mediaIds = [await uploadPhoto(member)];
  return member.request.post('/coach/workout').send({ mediaIds });
}

it('matches the names in a photo to the library and leaves an unknown one unmatched', async () => {
  const { body } = await draftPhoto(await server.signIn());
  expect(body.exercises).toMatchObject([
    { exerciseId: 'bench-press' },
    { exerciseId: 'lat-pulldown' },
    { exerciseId: null, name: 'Thunder flips' },
    { exerciseId: 'plank' },
  ]);
});

it('matches a custom exercise of the member', async () => {
  const member = await server.signIn();
  const exercise = createRecord('exercises', { name: 'Thunder Flips' });
  await member.pushRecords('exercises', exercise);
  expect((await draftPhoto(member)).body.exercises[2].exerciseId).toBe(exercise.id);
});

it('saves no workout', async () => {
  const member = await server.signIn();
  await draftPhoto(member);
  expect(await member.pullRecords('workout-sessions')).toEqual([]);
});

it.each<[SetGroup['weight'], number]>([
  [{ amount: 100, unit: null }, 45.359237],
  [{ amount: 100, unit: 'kg' }, 100],
  [{ amount: 900, unit: 'kg' }, 0],
])('stores the weight %j of an imperial member as %d kg', async (weight, expectedKg) => {
  const member = await server.signIn();
  await member.pushRecords('profiles', createRecord('profiles', { id: member.id, units: 'imperial' }));
  const setGroup = { count: 1, reps: 5, weight, durationSeconds: null, distance: null, rpe: null, isWarmUp: false };
  const { body } = await draftPhoto(member, { exercises: [{ name: 'Squat', setGroups: [setGroup] }] });
  expect(body.exercises[0].sets[0].weightKg).toBeCloseTo(expectedKg);
});

it('reads the display of a cardio machine', async () => {
  const { body } = await draftPhoto(await server.signIn(), {
    cardio: { activity: 'run', durationSeconds: 1500, distance: { amount: 2, unit: 'mi' } },
  });
  expect(body.cardio).toEqual({ activity: 'run', durationSeconds: 1500, distanceMeters: 3218.688 });
});

it('answers 422 for a photo without a workout', async () => {
  expect(await draftPhoto(await server.signIn(), {})).toMatchObject({
    status: 422,
    body: { code: 'workout_not_found' },
  });
});

it('reads well-formed text without a model', async () => {
  server.services.coachModel = null;
  const { request } = await server.signIn();
  const { body } = await request.post('/coach/workout').send({ text: 'Squat 1x5 100 kg' }).expect(200);
  expect(body.exercises).toMatchObject([{ exerciseId: 'back-squat', sets: [{ reps: 5, weightKg: 100 }] }]);
});

it('does not read the photo of another member', async () => {
  const mediaIds = [await uploadPhoto(await server.signIn())];
  await (await server.signIn()).request.post('/coach/workout').send({ mediaIds }).expect(404);
});

it('refuses a request without text or photos', async () => {
  await (await server.signIn()).request.post('/coach/workout').send({ text: ' ' }).expect(400);
});
