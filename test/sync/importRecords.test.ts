import { addDays } from '@core/dates/localDate';
import type { WorkoutItem } from '@core/imports/importItems';

import { findNewItems, saveImportItems } from '@/lib/imports/importRecords';
import { createMemberStorage } from '@/storage/jsonStorage';
import { openRecordStore } from '@/storage/recordStore';

import { createMemoryStorage } from '../support/memoryAdapters';

/** Each workout is 30 records. */
const WORKOUTS = Array.from({ length: 40 }, (_, index): WorkoutItem => ({
  entity: 'workout-sessions',
  key: String(index),
  localDate: addDays('2025-01-01', index),
  timeOfDay: '18:00',
  title: 'Legs',
  durationSeconds: null,
  note: null,
  isSessionStored: false,
  exercises: [{ name: 'Squat', exerciseId: 'back-squat', sets: Array(29).fill({ exerciseIndex: 0, reps: 5 }) }],
}));

async function saveFirstChunk() {
  const recordStore = await openRecordStore(createMemberStorage(createMemoryStorage(), 'member'), () => new Date());
  const controller = new AbortController();
  await saveImportItems(recordStore, WORKOUTS, { signal: controller.signal, onProgress: () => controller.abort() });
  return recordStore;
}

test('a stopped import has saved only whole workouts', async () => {
  const recordStore = await saveFirstChunk();
  expect(recordStore.state.getState().queuedWrites).toHaveLength(17 * 30);
});

test('after a stopped import, exactly the unsaved workouts are new', async () => {
  expect(await findNewItems(await saveFirstChunk(), WORKOUTS)).toEqual(WORKOUTS.slice(17));
});
