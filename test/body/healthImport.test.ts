import type { HealthSample } from '@core/health/healthSamples';
import { listSupersededImports } from '@core/health/workoutOverlap';
import type { Metric } from '@core/records/schemas/metric';

import { importHealthData } from '@/lib/body/importHealthData';
import { createMemberStorage } from '@/storage/jsonStorage';
import { openRecordStore } from '@/storage/recordStore';

import { createRecord } from '../../core/__tests__/support/createRecord';
import {
  createSample,
  createSleepSample,
  createWorkoutSample,
  GARMIN,
  OURA,
} from '../../core/__tests__/support/healthSamples';
import { createMemoryHealthStore } from '../../dev/fakes/memoryHealthStore';
import { createMemoryStorage } from '../support/memoryAdapters';

const NOW = new Date('2027-01-14T21:00');
const OLD_WEIGHT = createSample('weight', 81, '02T07:00');
const WEIGHT = createSample('weight', 80, '14T07:00');
const NIGHT = createSleepSample('13T23:00', '14T06:00');
const LOGGED_SESSION = createRecord('workout-sessions', {
  title: 'Lower A',
  localDate: '2027-01-14',
  startedAt: new Date('2027-01-14T18:00').toISOString(),
  endedAt: new Date('2027-01-14T19:00').toISOString(),
});

async function createPhone() {
  let storeSamples: HealthSample[] = [];
  const storage = createMemberStorage(createMemoryStorage(), 'member');
  const recordStore = await openRecordStore(storage, () => NOW);
  const healthStore = createMemoryHealthStore(() => storeSamples);
  const listMetrics = () => Object.values(recordStore.state.getState().tables.metrics ?? {}).flat();
  return {
    healthStore,
    recordStore,
    listMetrics,
    listValues: () => listMetrics().map((metric) => metric.value),
    listSessions: () => Object.values(recordStore.state.getState().tables['workout-sessions'] ?? {}).flat(),
    /** Replaces the health store's content with `samples`, then imports. */
    importSamples(samples: HealthSample[], now = NOW) {
      storeSamples = samples;
      return importHealthData({ healthStore, recordStore, storage }, now);
    },
    changeMetrics: (fields: Partial<Metric>, isDeleted = false) =>
      recordStore.saveChanges(
        listMetrics().map((metric) => ({ entity: 'metrics', record: { ...metric, ...fields }, isDeleted })),
      ),
  };
}

test('the first import covers 90 days', async () => {
  const phone = await createPhone();
  await phone.importSamples([createSample('weight', 82, '01T07:00'), OLD_WEIGHT], new Date('2027-04-02T12:00'));
  expect(phone.listValues()).toEqual([81]);
});

test('a second import writes nothing', async () => {
  const phone = await createPhone();
  await phone.importSamples([WEIGHT, NIGHT]);
  const saveChanges = jest.spyOn(phone.recordStore, 'saveChanges');
  await phone.importSamples([WEIGHT, NIGHT]);
  expect(saveChanges).not.toHaveBeenCalled();
});

test('two phones give the same rows, whatever their sample ids and order', async () => {
  const [firstPhone, secondPhone] = [await createPhone(), await createPhone()];
  const samples = [
    WEIGHT,
    NIGHT,
    createSample('hrv', 60, '14T05:00'),
    createWorkoutSample('run', '14T07:00', '14T07:30'),
  ];
  await firstPhone.importSamples(samples);
  await secondPhone.importSamples(samples.map((sample) => ({ ...sample, id: `other ${sample.id}` })).reverse());
  expect(firstPhone.recordStore.state.getState().queuedWrites).toHaveLength(4);
  expect(secondPhone.recordStore.state.getState().tables).toEqual(firstPhone.recordStore.state.getState().tables);
});

test('a new row is older than any edit made on another phone', async () => {
  const phone = await createPhone();
  await phone.importSamples([WEIGHT]);
  expect(phone.listMetrics()).toMatchObject([{ updatedAt: '1970-01-01T00:00:00.000Z' }]);
});

test('an updated row is still older than any edit made on another phone', async () => {
  const phone = await createPhone();
  await phone.importSamples([NIGHT]);
  await phone.importSamples([NIGHT, createSleepSample('14T06:00', '14T07:00')]);
  expect(phone.listMetrics()).toMatchObject([{ value: 480, updatedAt: '1970-01-01T00:00:00.001Z' }]);
});

test('a later import reads only from the changed days', async () => {
  const phone = await createPhone();
  await phone.importSamples([OLD_WEIGHT]);
  const readSamples = jest.spyOn(phone.healthStore, 'readSamples');
  await phone.importSamples([OLD_WEIGHT, WEIGHT]);
  expect(readSamples).toHaveBeenCalledWith('weight', new Date('2027-01-12T00:00'));
  expect(phone.listValues()).toEqual([81, 80]);
});

test('rows that have left the 90 days are kept', async () => {
  const phone = await createPhone();
  await phone.importSamples([WEIGHT]);
  await phone.importSamples([], new Date('2027-08-01T12:00'));
  expect(phone.listValues()).toEqual([80]);
});

test('a full read that omits older samples removes no row', async () => {
  const phone = await createPhone();
  await phone.importSamples([OLD_WEIGHT, WEIGHT]);
  phone.healthStore.readChanges = async () => ({
    cursor: 'renewed',
    isReset: true,
    changedSamples: [],
    deletedSampleIds: [],
  });
  await phone.importSamples([WEIGHT]);
  expect(phone.listValues()).toEqual([81, 80]);
});

test('a sample deleted in the store deletes its row', async () => {
  const phone = await createPhone();
  await phone.importSamples([OLD_WEIGHT, WEIGHT]);
  await phone.importSamples([WEIGHT]);
  expect(phone.listValues()).toEqual([80]);
});

test('a night that its app deletes and later rewrites comes back', async () => {
  const phone = await createPhone();
  await phone.importSamples([NIGHT]);
  await phone.importSamples([]);
  await phone.importSamples([createSleepSample('13T23:10', '14T06:00')]);
  expect(phone.listValues()).toEqual([410]);
});

test('later stages move the start of a night from its first day to the wake date', async () => {
  const phone = await createPhone();
  const samples = [createSleepSample('12T23:00', '13T06:00'), createSleepSample('13T23:00', '13T23:50')];
  await phone.importSamples(samples);
  await phone.importSamples([...samples, createSleepSample('14T00:00', '14T06:00')]);
  expect(phone.listValues()).toEqual([420, 410]);
});

test('a night that the member deleted stays deleted when a second device adds to it', async () => {
  const phone = await createPhone();
  await phone.importSamples([NIGHT]);
  await phone.changeMetrics({}, true);
  await phone.importSamples([NIGHT, createSleepSample('13T22:30', '14T06:00', OURA)]);
  expect(phone.listValues()).toEqual([]);
});

test('a first import does not restore a row that the member deleted on another phone', async () => {
  const [firstPhone, secondPhone] = [await createPhone(), await createPhone()];
  await firstPhone.importSamples([WEIGHT]);
  const tombstones = firstPhone.listMetrics().map((metric) => ({ ...metric, deletedAt: NOW.toISOString() }));
  await secondPhone.recordStore.applyPulledRecords('metrics', tombstones, 1);
  await secondPhone.importSamples([OLD_WEIGHT, WEIGHT]);
  expect(secondPhone.listValues()).toEqual([81]);
});

test.each([
  ['changes', [NIGHT, createSleepSample('14T06:00', '14T07:00')]],
  ['deletes', []],
])('the member’s edit is kept when the store %s that night', async (_, samples) => {
  const phone = await createPhone();
  await phone.importSamples([NIGHT]);
  await phone.changeMetrics({ value: 400, source: 'manual' });
  await phone.importSamples(samples);
  expect(phone.listValues()).toEqual([400]);
});

test('an 18:02–18:58 workout is the logged 18:00–19:00 session, and a 07:00 run is another', async () => {
  const phone = await createPhone();
  await phone.recordStore.saveChanges([{ entity: 'workout-sessions', record: LOGGED_SESSION }]);
  await phone.importSamples([
    createWorkoutSample('strength', '14T18:02', '14T18:58'),
    createWorkoutSample('run', '14T07:00', '14T07:30'),
  ]);
  expect(phone.listSessions().map((session) => session.title)).toEqual(['Lower A', 'Run']);
});

test('a session logged after the import supersedes the imported one', async () => {
  const phone = await createPhone();
  await phone.importSamples([
    createWorkoutSample('other', '14T18:02', '14T18:58'),
    createWorkoutSample('run', '14T07:00', '14T07:30'),
  ]);
  expect(listSupersededImports([...phone.listSessions(), LOGGED_SESSION])).toMatchObject([{ title: 'Workout' }]);
});

test('a better recording of an imported run replaces it', async () => {
  const phone = await createPhone();
  const ringRun = createWorkoutSample('run', '14T07:01', '14T07:30', OURA);
  await phone.importSamples([ringRun]);
  await phone.importSamples([
    ringRun,
    { ...createWorkoutSample('run', '14T07:00', '14T07:30', GARMIN), distanceMeters: 5000 },
  ]);
  expect(phone.listSessions()).toMatchObject([{ source: 'garmin', distanceMeters: 5000 }]);
});

test('a workout that the member deleted does not return through a second device', async () => {
  const phone = await createPhone();
  const ringRun = createWorkoutSample('run', '14T07:01', '14T07:30', OURA);
  await phone.importSamples([ringRun]);
  await phone.recordStore.saveChanges(
    phone.listSessions().map((record) => ({ entity: 'workout-sessions', record, isDeleted: true })),
  );
  await phone.importSamples([ringRun, createWorkoutSample('run', '14T07:00', '14T07:30', GARMIN)]);
  expect(phone.listSessions()).toEqual([]);
});

test('a kind that fails holds up no other, and the next import retries it', async () => {
  const phone = await createPhone();
  jest
    .spyOn(phone.healthStore, 'readSamples')
    .mockRejectedValueOnce(new Error('Protected health data is inaccessible'));
  expect((await phone.importSamples([NIGHT, WEIGHT])).failedKinds).toEqual(['sleep']);
  await phone.importSamples([NIGHT, WEIGHT]);
  expect(phone.listValues()).toEqual([80, 420]);
});

test('each device that contributed to a night is reported', async () => {
  const phone = await createPhone();
  const { activity } = await phone.importSamples([NIGHT, createSleepSample('14T00:00', '14T05:00', OURA)]);
  expect(activity).toEqual([
    { source: 'oura', kind: 'sleep', timeMs: Date.parse('2027-01-14T05:00') },
    { source: 'health', kind: 'sleep', timeMs: Date.parse('2027-01-14T06:00') },
  ]);
});
