import { createHealthConnectStore } from '@/lib/adapters/native/health/healthConnectStore';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const healthConnect = jest.requireMock('react-native-health-connect');
const store = createHealthConnectStore();
const SINCE = new Date('2027-01-01T00:00:00Z');
const START = '2027-01-14T07:00:00Z';
const END = '2027-01-14T07:30:00Z';
const METADATA = { id: 'record-1', dataOrigin: 'com.fitbit.FitbitMobile' };
const INSTANT_RECORD = { time: START, metadata: METADATA };
const INTERVAL_RECORD = { startTime: START, endTime: END, metadata: METADATA };

function setRecords(recordsByType: Record<string, object[]>) {
  healthConnect.readRecords.mockImplementation(async (recordType: string) => ({
    records: recordsByType[recordType] ?? [],
    pageToken: null,
  }));
}

function grantReading(...recordTypes: string[]) {
  healthConnect.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function createChangesPage(nextChangesToken: string, fields: object = {}) {
  return {
    upsertionChanges: [],
    deletionChanges: [],
    changesTokenExpired: false,
    hasMore: false,
    nextChangesToken,
    ...fields,
  };
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [1, 'unavailable'],
  [2, 'needs_install'],
  [3, 'available'],
])('SDK status %d is %s', async (status, availability) => {
  healthConnect.getSdkStatus.mockResolvedValue(status);
  expect(await store.getAvailability()).toBe(availability);
});

test('access is requested for reading only, with history beyond 30 days', async () => {
  await store.requestAccess();
  const [permissions] = healthConnect.requestPermission.mock.calls[0];
  expect(permissions).toContainEqual({ accessType: 'read', recordType: 'ReadHealthDataHistory' });
  expect(permissions).not.toContainEqual(expect.objectContaining({ accessType: 'write' }));
});

test('only granted kinds are readable', async () => {
  grantReading('Weight', 'SleepSession');
  expect(await store.listReadableKinds()).toEqual(['sleep', 'weight']);
});

test.each([
  ['weight', 'Weight', { weight: { inKilograms: 80, inPounds: 176.4 } }, [{ type: 'weight', value: 80 }]],
  [
    'hrv',
    'HeartRateVariabilityRmssd',
    { heartRateVariabilityMillis: 42 },
    [{ type: 'hrv', value: 42, hrvMethod: 'rmssd' }],
  ],
  ['rhr', 'RestingHeartRate', { beatsPerMinute: 54 }, [{ type: 'rhr', value: 54, origin: 'com.fitbit.FitbitMobile' }]],
  ['water', 'Hydration', { volume: { inLiters: 0.25, inMilliliters: 250 } }, [{ type: 'water_ml', value: 250 }]],
  [
    'glucose',
    'BloodGlucose',
    { level: { inMillimolesPerLiter: 5.5, inMilligramsPerDeciliter: 99 } },
    [{ type: 'glucose', value: 5.5 }],
  ],
  [
    'blood_pressure',
    'BloodPressure',
    { systolic: { inMillimetersOfMercury: 120 }, diastolic: { inMillimetersOfMercury: 80 } },
    [
      { type: 'bp_sys', value: 120 },
      { type: 'bp_dia', value: 80 },
    ],
  ],
] as const)('%s is read from %s in stored units', async (kind, recordType, fields, expectedSamples) => {
  setRecords({ [recordType]: [{ ...INSTANT_RECORD, ...fields }] });
  expect(await store.readSamples(kind, SINCE)).toMatchObject(expectedSamples);
});

test('every page of records is read', async () => {
  const records = [{ ...INSTANT_RECORD, beatsPerMinute: 54 }];
  healthConnect.readRecords
    .mockResolvedValueOnce({ records, pageToken: 'page-2' })
    .mockResolvedValueOnce({ records, pageToken: '' });
  expect(await store.readSamples('rhr', SINCE)).toHaveLength(2);
  expect(healthConnect.readRecords.mock.calls[1][1].pageToken).toBe('page-2');
});

test.each([
  [1, 0],
  [3, 0],
  [7, 0],
  [2, 1],
  [4, 1],
  [5, 1],
  [6, 1],
])('sleep stage %d gives %d asleep intervals', async (stage, intervalCount) => {
  setRecords({ SleepSession: [{ ...INTERVAL_RECORD, stages: [{ startTime: START, endTime: END, stage }] }] });
  expect(await store.readSamples('sleep', SINCE)).toHaveLength(intervalCount);
});

test('a sleep session without stages is asleep throughout', async () => {
  setRecords({ SleepSession: [{ ...INTERVAL_RECORD, stages: [] }] });
  expect(await store.readSamples('sleep', SINCE)).toMatchObject([
    { startMs: Date.parse(START), endMs: Date.parse(END) },
  ]);
});

test('a menstruation period is read from its start time', async () => {
  setRecords({ MenstruationPeriod: [INTERVAL_RECORD] });
  expect(await store.readSamples('cycle', SINCE)).toMatchObject([{ type: 'cycle_day', startMs: Date.parse(START) }]);
});

test.each([
  [['Distance'], 5000],
  [[], null],
])('with %j granted, a run has the distance %s', async (recordTypes, distanceMeters) => {
  grantReading(...recordTypes);
  setRecords({ ExerciseSession: [{ ...INTERVAL_RECORD, exerciseType: 56 }] });
  healthConnect.aggregateRecord.mockResolvedValue({ DISTANCE: { inMeters: 5000 } });
  expect(await store.readSamples('workouts', SINCE)).toMatchObject([
    { activity: 'run', durationSeconds: 1800, distanceMeters },
  ]);
});

test('every page of changes is read, deletions included', async () => {
  healthConnect.getChanges
    .mockResolvedValueOnce(
      createChangesPage('token-2', { hasMore: true, upsertionChanges: [{ record: INSTANT_RECORD }] }),
    )
    .mockResolvedValueOnce(createChangesPage('token-3', { deletionChanges: [{ recordId: 'record-0' }] }));
  expect(await store.readChanges('weight', 'token-1', SINCE)).toMatchObject({
    cursor: 'token-3',
    isReset: false,
    changedSamples: [{ id: 'record-1' }],
    deletedSampleIds: ['record-0'],
  });
});

test('an expired token is replaced and resets the import', async () => {
  healthConnect.getChanges
    .mockResolvedValueOnce(createChangesPage('', { changesTokenExpired: true }))
    .mockResolvedValueOnce(createChangesPage('token-2'));
  expect(await store.readChanges('weight', 'token-1', SINCE)).toMatchObject({ cursor: 'token-2', isReset: true });
  expect(healthConnect.getChanges).toHaveBeenLastCalledWith({ recordTypes: ['Weight'] });
});
