import { createHealthKitStore } from '@/lib/adapters/native/health/healthKitStore';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailableAsync: jest.fn(),
  requestAuthorization: jest.fn(),
  queryCategorySamplesWithAnchor: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
}));

const healthKit = jest.requireMock('@kingstinct/react-native-healthkit');
const store = createHealthKitStore();
const SINCE = new Date('2027-01-01T00:00:00Z');

function createNativeSample(uuid: string, fields: object) {
  return {
    uuid,
    startDate: new Date(1000),
    endDate: new Date(2000),
    sourceRevision: { source: { bundleIdentifier: 'com.ouraring.oura' } },
    ...fields,
  };
}

function createPage(samples: object[], fields: object = {}) {
  return { samples, deletedSamples: [], newAnchor: 'anchor-1', ...fields };
}

beforeEach(() => jest.resetAllMocks());

test('a device without HealthKit is unavailable', async () => {
  healthKit.isHealthDataAvailableAsync.mockResolvedValue(false);
  expect(await store.getAvailability()).toBe('unavailable');
});

test('access is requested for reading only', async () => {
  await store.requestAccess();
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: expect.arrayContaining([
      'HKCategoryTypeIdentifierSleepAnalysis',
      'HKQuantityTypeIdentifierBloodPressureDiastolic',
      'HKWorkoutTypeIdentifier',
    ]),
  });
});

test.each([
  ['shouldRequest', 0],
  ['unnecessary', 9],
])('the request status %s makes %d kinds readable', async (status, kindCount) => {
  healthKit.getRequestStatusForAuthorization.mockResolvedValue(healthKit.AuthorizationRequestStatus[status]);
  expect(await store.listReadableKinds()).toHaveLength(kindCount);
});

test.each([
  ['weight', 'BodyMass', 'kg'],
  ['hrv', 'HeartRateVariabilitySDNN', 'ms'],
  ['rhr', 'RestingHeartRate', 'count/min'],
  ['water', 'DietaryWater', 'mL'],
  ['blood_pressure', 'BloodPressureSystolic', 'mmHg'],
  ['glucose', 'BloodGlucose', 'mmol<180.15588000005408>/l'],
] as const)('%s is read as %s in %s', async (kind, identifier, unit) => {
  healthKit.queryQuantitySamplesWithAnchor.mockResolvedValue(createPage([]));
  await store.readSamples(kind, SINCE);
  expect(healthKit.queryQuantitySamplesWithAnchor).toHaveBeenCalledWith(`HKQuantityTypeIdentifier${identifier}`, {
    unit,
    limit: 1000,
    filter: { date: { startDate: SINCE } },
  });
});

test('HRV is marked as SDNN and keeps its origin', async () => {
  healthKit.queryQuantitySamplesWithAnchor.mockResolvedValue(createPage([createNativeSample('a', { quantity: 61 })]));
  expect(await store.readSamples('hrv', SINCE)).toEqual([
    { id: 'a', origin: 'com.ouraring.oura', startMs: 1000, endMs: 2000, type: 'hrv', value: 61, hrvMethod: 'sdnn' },
  ]);
});

test('time in bed and time awake are not sleep', async () => {
  const stages = ['inBed', 'asleepUnspecified', 'awake', 'asleepCore', 'asleepDeep', 'asleepREM'];
  healthKit.queryCategorySamplesWithAnchor.mockResolvedValue(
    createPage(stages.map((stage, value) => createNativeSample(stage, { value }))),
  );
  expect((await store.readSamples('sleep', SINCE)).map((sample) => sample.id)).toEqual([
    'asleepUnspecified',
    'asleepCore',
    'asleepDeep',
    'asleepREM',
  ]);
});

test('a day logged as no flow is not part of a period', async () => {
  healthKit.queryCategorySamplesWithAnchor.mockResolvedValue(
    createPage([createNativeSample('light', { value: 2 }), createNativeSample('none', { value: 5 })]),
  );
  expect(await store.readSamples('cycle', SINCE)).toMatchObject([{ id: 'light' }]);
});

test('a full page is followed by the next, even if all its samples were dropped', async () => {
  healthKit.queryCategorySamplesWithAnchor
    .mockResolvedValueOnce(createPage(Array(1000).fill(createNativeSample('in bed', { value: 0 }))))
    .mockResolvedValueOnce(createPage([createNativeSample('asleep', { value: 3 })]));
  expect(await store.readSamples('sleep', SINCE)).toMatchObject([{ id: 'asleep' }]);
  expect(healthKit.queryCategorySamplesWithAnchor.mock.calls[1][1].anchor).toBe('anchor-1');
});

test('changes continue from the anchor, without a date filter, and include deletions', async () => {
  healthKit.queryQuantitySamplesWithAnchor
    .mockResolvedValueOnce(createPage([]))
    .mockResolvedValueOnce(createPage([], { deletedSamples: [{ uuid: 'a' }] }));
  const { cursor } = await store.readChanges('weight', null, SINCE);
  expect(await store.readChanges('weight', cursor, SINCE)).toMatchObject({ isReset: false, deletedSampleIds: ['a'] });
  expect(healthKit.queryQuantitySamplesWithAnchor.mock.calls[1][1]).toEqual({
    anchor: 'anchor-1',
    limit: 1000,
    unit: 'kg',
  });
});

test('a workout keeps its activity, duration and distance', async () => {
  const workout = createNativeSample('a', {
    workoutActivityType: 37,
    duration: { quantity: 1800, unit: 's' },
    totalDistance: { quantity: 5000, unit: 'meters' },
  });
  healthKit.queryWorkoutSamplesWithAnchor.mockResolvedValue({
    workouts: [workout],
    deletedSamples: [],
    newAnchor: 'anchor-1',
  });
  expect(await store.readSamples('workouts', SINCE)).toMatchObject([
    { activity: 'run', durationSeconds: 1800, distanceMeters: 5000 },
  ]);
});
