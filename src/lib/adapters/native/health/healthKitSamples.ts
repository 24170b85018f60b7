import type { BaseSample, HealthActivity, HealthDataKind, HealthSample } from '@core/health/healthSamples';
import type { MetricType } from '@core/recovery/metricOptions';
import {
  type CategoryTypeIdentifier,
  CategoryValueMenstrualFlow,
  CategoryValueSleepAnalysis,
  type BaseSample as HealthKitSample,
  type QuantityTypeIdentifier,
  queryCategorySamplesWithAnchor,
  type QueryOptionsWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamplesWithAnchor,
  type SampleTypeIdentifier,
  type UnitForIdentifier,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

type NativeSample = Pick<HealthKitSample, 'uuid' | 'startDate' | 'endDate' | 'sourceRevision'>;

interface SamplePage {
  samples: HealthSample[];
  deletedSamples: readonly { uuid: string }[];
  /** Counts the samples that conversion dropped too. */
  nativeSampleCount: number;
  newAnchor: string;
}

/** Reads one HealthKit sample type. */
export interface SampleQuery {
  identifier: SampleTypeIdentifier;
  readPage: (options: QueryOptionsWithAnchor) => Promise<SamplePage>;
}

const ASLEEP_VALUES: number[] = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

const ACTIVITIES: Partial<Record<WorkoutActivityType, HealthActivity>> = {
  [WorkoutActivityType.running]: 'run',
  [WorkoutActivityType.cycling]: 'ride',
  [WorkoutActivityType.walking]: 'walk',
  [WorkoutActivityType.hiking]: 'hike',
  [WorkoutActivityType.swimming]: 'swim',
  [WorkoutActivityType.rowing]: 'row',
  [WorkoutActivityType.elliptical]: 'elliptical',
  [WorkoutActivityType.highIntensityIntervalTraining]: 'hiit',
  [WorkoutActivityType.yoga]: 'yoga',
  [WorkoutActivityType.traditionalStrengthTraining]: 'strength',
  [WorkoutActivityType.functionalStrengthTraining]: 'strength',
  [WorkoutActivityType.coreTraining]: 'strength',
};

function convertBaseSample({ uuid, startDate, endDate, sourceRevision }: NativeSample): BaseSample {
  return {
    id: uuid,
    origin: sourceRevision.source.bundleIdentifier,
    startMs: startDate.getTime(),
    endMs: endDate.getTime(),
  };
}

/** Without an explicit `unit`, the library returns the unit that the member prefers in the Health app. */
function createQuantityQuery<Identifier extends QuantityTypeIdentifier>(
  identifier: Identifier,
  unit: UnitForIdentifier<Identifier>,
  type: MetricType,
): SampleQuery {
  const hrvMethod = type === 'hrv' ? 'sdnn' : null;
  return {
    identifier,
    async readPage(options) {
      const { samples, ...page } = await queryQuantitySamplesWithAnchor(identifier, { ...options, unit });
      return {
        ...page,
        nativeSampleCount: samples.length,
        samples: samples.map((sample) => ({ ...convertBaseSample(sample), type, value: sample.quantity, hrvMethod })),
      };
    },
  };
}

function createCategoryQuery(
  identifier: CategoryTypeIdentifier,
  type: MetricType,
  isIncluded: (value: number) => boolean,
): SampleQuery {
  return {
    identifier,
    async readPage(options) {
      const { samples, ...page } = await queryCategorySamplesWithAnchor(identifier, options);
      return {
        ...page,
        nativeSampleCount: samples.length,
        samples: samples
          .filter((sample) => isIncluded(sample.value))
          .map((sample) => ({ ...convertBaseSample(sample), type, value: 1 })),
      };
    },
  };
}

const WORKOUT_QUERY: SampleQuery = {
  identifier: 'HKWorkoutTypeIdentifier',
  async readPage(options) {
    const { workouts, ...page } = await queryWorkoutSamplesWithAnchor(options);
    return {
      ...page,
      nativeSampleCount: workouts.length,
      // The library always gives a workout's duration in seconds and its distance in meters.
      samples: workouts.map((workout) => ({
        ...convertBaseSample(workout),
        type: 'workout',
        activity: ACTIVITIES[workout.workoutActivityType] ?? 'other',
        durationSeconds: workout.duration.quantity,
        distanceMeters: workout.totalDistance?.quantity ?? null,
      })),
    };
  },
};

export const HEALTH_KIT_QUERIES: Record<HealthDataKind, SampleQuery[]> = {
  weight: [createQuantityQuery('HKQuantityTypeIdentifierBodyMass', 'kg', 'weight')],
  sleep: [
    createCategoryQuery('HKCategoryTypeIdentifierSleepAnalysis', 'sleep_min', (value) => ASLEEP_VALUES.includes(value)),
  ],
  hrv: [createQuantityQuery('HKQuantityTypeIdentifierHeartRateVariabilitySDNN', 'ms', 'hrv')],
  rhr: [createQuantityQuery('HKQuantityTypeIdentifierRestingHeartRate', 'count/min', 'rhr')],
  water: [createQuantityQuery('HKQuantityTypeIdentifierDietaryWater', 'mL', 'water_ml')],
  blood_pressure: [
    createQuantityQuery('HKQuantityTypeIdentifierBloodPressureSystolic', 'mmHg', 'bp_sys'),
    createQuantityQuery('HKQuantityTypeIdentifierBloodPressureDiastolic', 'mmHg', 'bp_dia'),
  ],
  glucose: [createQuantityQuery('HKQuantityTypeIdentifierBloodGlucose', 'mmol<180.15588000005408>/l', 'glucose')],
  cycle: [
    createCategoryQuery(
      'HKCategoryTypeIdentifierMenstrualFlow',
      'cycle_day',
      (value) => value !== CategoryValueMenstrualFlow.none,
    ),
  ],
  workouts: [WORKOUT_QUERY],
};
