import { computeMean, computeMedian } from '../math/statistics';
import { KCAL_PER_KG_BODY_MASS } from '../plan/targets';
import { applyMeasurement, createStateEstimate, predictState, type StateEstimate } from './trends/kalmanFilter';

export interface EnergyDayRecord {
  /** The morning weight, taken before that day's intake. */
  weightKg: number | null;
  intakeKcal: number | null;
}

export interface ExpenditureInput {
  /** The formula's expenditure on the first day. */
  priorKcal: number;
  /** Consecutive days, oldest first. */
  dailyRecords: readonly EnergyDayRecord[];
}

export interface ExpenditureEstimate {
  expenditureKcal: number;
  standardErrorKcal: number;
}

/** A day under this share of the median intake is partly logged, so its intake is unknown. */
const COMPLETE_DAY_SHARE = 0.65;
/** An unknown intake is imputed from the known ones within this many days of it. */
const IMPUTATION_RADIUS_DAYS = 21;
const EXPENDITURE_KCAL_PER_KG = 22;
/** The share of a water offset that is left on the next morning. */
const WATER_PERSISTENCE = 0.7;
const OUTLIER_LIMIT = 3;

// Standard deviations. A share is relative to the prior, the day's intake or the body weight.
const PRIOR_ERROR_SHARE = 0.11;
const LOGGED_INTAKE_ERROR_SHARE = 0.13;
const IMPUTED_INTAKE_ERROR_SHARE = 0.25;
const DAILY_WATER_CHANGE_SHARE = 0.0045;
const INITIAL_WATER_OFFSET_SHARE = 0.007;
const INITIAL_MASS_ERROR_KG = 3;
const SCALE_ERROR_KG = 0.1;
const DAILY_EXPENDITURE_DRIFT_KCAL = 14;

/** The state is [tissue mass in kg, water offset in kg, expenditure in kcal a day]. */
const EXPENDITURE_INDEX = 2;
const SCALE_WEIGHTS = [1, 1, 0];
const ADAPTATION_RATE = EXPENDITURE_KCAL_PER_KG / KCAL_PER_KG_BODY_MASS;
const TRANSITION_MATRIX = [
  [1, 0, -1 / KCAL_PER_KG_BODY_MASS],
  [0, WATER_PERSISTENCE, 0],
  [0, 0, 1 - ADAPTATION_RATE],
];

/** Returns each day's intake, with null for an unlogged or partly logged day. */
export function listKnownIntakes(dailyRecords: readonly EnergyDayRecord[]): (number | null)[] {
  const loggedIntakes = dailyRecords.flatMap(({ intakeKcal }) => (intakeKcal ? [intakeKcal] : []));
  const minKcal = COMPLETE_DAY_SHARE * (computeMedian(loggedIntakes) ?? Infinity);
  return dailyRecords.map(({ intakeKcal }) => (intakeKcal !== null && intakeKcal >= minKcal ? intakeKcal : null));
}

function imputeIntake(intakes: readonly (number | null)[], dayIndex: number): number | null {
  const nearbyIntakes = intakes.slice(
    Math.max(0, dayIndex - IMPUTATION_RADIUS_DAYS),
    dayIndex + IMPUTATION_RADIUS_DAYS + 1,
  );
  return computeMean(nearbyIntakes.filter((intake) => intake !== null));
}

/** Advances the state by one day's energy balance. */
function predictNextMorning(
  state: StateEstimate,
  intake: { kcal: number; errorKcal: number },
  bodyWeightKg: number,
): StateEstimate {
  return predictState(state, {
    matrix: TRANSITION_MATRIX,
    offset: [intake.kcal / KCAL_PER_KG_BODY_MASS, 0, intake.kcal * ADAPTATION_RATE],
    noiseDeviations: [
      intake.errorKcal / KCAL_PER_KG_BODY_MASS,
      DAILY_WATER_CHANGE_SHARE * bodyWeightKg,
      DAILY_EXPENDITURE_DRIFT_KCAL,
    ],
  });
}

function estimateIntake(
  intakes: readonly (number | null)[],
  dayIndex: number,
  expenditureKcal: number,
): { kcal: number; errorKcal: number } {
  const knownKcal = intakes[dayIndex] ?? null;
  if (knownKcal !== null) return { kcal: knownKcal, errorKcal: knownKcal * LOGGED_INTAKE_ERROR_SHARE };
  const imputedKcal = imputeIntake(intakes, dayIndex);
  if (imputedKcal !== null) return { kcal: imputedKcal, errorKcal: imputedKcal * IMPUTED_INTAKE_ERROR_SHARE };
  // Far from any logged day, an error this large keeps a change in weight from being attributed to expenditure.
  return { kcal: expenditureKcal, errorKcal: KCAL_PER_KG_BODY_MASS };
}

function readEstimate({ mean, covariance }: StateEstimate): ExpenditureEstimate {
  return {
    expenditureKcal: mean[EXPENDITURE_INDEX] ?? NaN,
    standardErrorKcal: Math.sqrt(covariance[EXPENDITURE_INDEX]?.[EXPENDITURE_INDEX] ?? NaN),
  };
}

/**
 * Estimates daily expenditure on the last of `dailyRecords` with a Kalman filter over mass, water offset and expenditure.
 * It returns the prior when there are fewer than two weights or no known intake.
 */
export function computeEnergyExpenditure({ priorKcal, dailyRecords }: ExpenditureInput): ExpenditureEstimate {
  const priorErrorKcal = priorKcal * PRIOR_ERROR_SHARE;
  const intakes = listKnownIntakes(dailyRecords);
  const weights = dailyRecords.flatMap(({ weightKg }) => weightKg ?? []);
  // A median, so that a mistyped first weight is treated as an outlier like any other.
  const startWeightKg = computeMedian(weights.slice(0, 3));
  if (startWeightKg === null || weights.length < 2 || intakes.every((intake) => intake === null))
    return { expenditureKcal: priorKcal, standardErrorKcal: priorErrorKcal };

  let state = createStateEstimate(
    [startWeightKg, 0, priorKcal],
    [INITIAL_MASS_ERROR_KG, INITIAL_WATER_OFFSET_SHARE * startWeightKg, priorErrorKcal],
  );
  for (const [dayIndex, { weightKg }] of dailyRecords.entries()) {
    if (dayIndex > 0) {
      const intake = estimateIntake(intakes, dayIndex - 1, readEstimate(state).expenditureKcal);
      state = predictNextMorning(state, intake, startWeightKg);
    }
    if (weightKg !== null) {
      state = applyMeasurement(state, {
        value: weightKg,
        weights: SCALE_WEIGHTS,
        noiseDeviation: SCALE_ERROR_KG,
        outlierLimit: OUTLIER_LIMIT,
      });
    }
  }
  return readEstimate(state);
}
