import type {
  BaseSample,
  HealthActivity,
  HealthDataKind,
  HealthSample,
  MetricSample,
} from '@core/health/healthSamples';
import type { MetricType } from '@core/recovery/metricOptions';
import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  readRecords,
  type RecordResult,
  type RecordType,
  SleepStageType,
} from 'react-native-health-connect';

/** The library declares `time` on a menstruation period, but its native side returns `startTime` and `endTime`. */
interface NativeRecord {
  time?: string;
  startTime?: string;
  endTime?: string;
  metadata?: { id?: string; dataOrigin?: string };
}

/** Reads one Health Connect record type. */
interface RecordReader {
  recordType: RecordType;
  readSamples: (since: Date) => Promise<HealthSample[]>;
}

/** An allow list, because the library has no constant for the "awake in bed" stage. */
const ASLEEP_STAGES: number[] = [
  SleepStageType.UNKNOWN,
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

const ACTIVITIES: Record<number, HealthActivity> = {
  [ExerciseType.RUNNING]: 'run',
  [ExerciseType.RUNNING_TREADMILL]: 'run',
  [ExerciseType.BIKING]: 'ride',
  [ExerciseType.BIKING_STATIONARY]: 'ride',
  [ExerciseType.WALKING]: 'walk',
  [ExerciseType.HIKING]: 'hike',
  [ExerciseType.SWIMMING_POOL]: 'swim',
  [ExerciseType.SWIMMING_OPEN_WATER]: 'swim',
  [ExerciseType.ROWING]: 'row',
  [ExerciseType.ROWING_MACHINE]: 'row',
  [ExerciseType.ELLIPTICAL]: 'elliptical',
  [ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING]: 'hiit',
  [ExerciseType.YOGA]: 'yoga',
  [ExerciseType.STRENGTH_TRAINING]: 'strength',
  [ExerciseType.WEIGHTLIFTING]: 'strength',
  [ExerciseType.CALISTHENICS]: 'strength',
};

export async function listGrantedRecordTypes(): Promise<string[]> {
  const permissions = await getGrantedPermissions();
  return permissions
    .filter((permission) => permission.accessType === 'read')
    .map((permission) => permission.recordType);
}

export function convertBaseSample({ time = '', startTime = time, endTime = time, metadata }: NativeRecord): BaseSample {
  return {
    id: metadata?.id ?? '',
    origin: metadata?.dataOrigin ?? '',
    startMs: Date.parse(startTime),
    endMs: Date.parse(endTime),
  };
}

function createSample(record: NativeRecord, type: MetricType, value = 1): MetricSample {
  return { ...convertBaseSample(record), type, value, hrvMethod: type === 'hrv' ? 'rmssd' : null };
}

async function readAllRecords<Type extends RecordType>(recordType: Type, since: Date): Promise<RecordResult<Type>[]> {
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, {
      timeRangeFilter: { operator: 'after', startTime: since.toISOString() },
      pageToken,
    });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

function createReader<Type extends RecordType>(
  recordType: Type,
  convertRecord: (record: RecordResult<Type>) => MetricSample[],
): RecordReader {
  return { recordType, readSamples: async (since) => (await readAllRecords(recordType, since)).flatMap(convertRecord) };
}

/** A session without stages counts as asleep throughout. */
function convertSleepSession(session: RecordResult<'SleepSession'>): MetricSample[] {
  const intervals = session.stages?.length
    ? session.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
    : [session];
  return intervals.map(({ startTime, endTime }) =>
    createSample({ startTime, endTime, metadata: session.metadata }, 'sleep_min'),
  );
}

/** A session has no distance of its own: it is the sum of the same app's distance records during the session. */
async function readDistanceMeters({
  startTime,
  endTime,
  metadata,
}: RecordResult<'ExerciseSession'>): Promise<number | null> {
  const { DISTANCE } = await aggregateRecord({
    recordType: 'Distance',
    timeRangeFilter: { operator: 'between', startTime, endTime },
    dataOriginFilter: metadata?.dataOrigin ? [metadata.dataOrigin] : [],
  });
  return DISTANCE.inMeters || null;
}

async function readWorkouts(since: Date): Promise<HealthSample[]> {
  const canReadDistance = (await listGrantedRecordTypes()).includes('Distance');
  const samples: HealthSample[] = [];
  for (const session of await readAllRecords('ExerciseSession', since)) {
    const sample = convertBaseSample(session);
    const activity = ACTIVITIES[session.exerciseType] ?? 'other';
    const distanceMeters = canReadDistance && activity !== 'strength' ? await readDistanceMeters(session) : null;
    samples.push({
      ...sample,
      type: 'workout',
      activity,
      durationSeconds: (sample.endMs - sample.startMs) / 1000,
      distanceMeters,
    });
  }
  return samples;
}

export const HEALTH_CONNECT_READERS: Record<HealthDataKind, RecordReader[]> = {
  weight: [createReader('Weight', (record) => [createSample(record, 'weight', record.weight.inKilograms)])],
  sleep: [createReader('SleepSession', convertSleepSession)],
  hrv: [
    createReader('HeartRateVariabilityRmssd', (record) => [
      createSample(record, 'hrv', record.heartRateVariabilityMillis),
    ]),
  ],
  rhr: [createReader('RestingHeartRate', (record) => [createSample(record, 'rhr', record.beatsPerMinute)])],
  water: [createReader('Hydration', (record) => [createSample(record, 'water_ml', record.volume.inMilliliters)])],
  blood_pressure: [
    createReader('BloodPressure', (record) => [
      createSample(record, 'bp_sys', record.systolic.inMillimetersOfMercury),
      createSample(record, 'bp_dia', record.diastolic.inMillimetersOfMercury),
    ]),
  ],
  glucose: [
    createReader('BloodGlucose', (record) => [createSample(record, 'glucose', record.level.inMillimolesPerLiter)]),
  ],
  cycle: [
    createReader('MenstruationPeriod', (record) => [createSample(record, 'cycle_day')]),
    createReader('MenstruationFlow', (record) => [createSample(record, 'cycle_day')]),
  ],
  workouts: [{ recordType: 'ExerciseSession', readSamples: readWorkouts }],
};
