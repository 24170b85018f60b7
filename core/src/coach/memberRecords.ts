import { countDaysBetween, DAY_MS, type LocalDate, type TimeOfDay } from '../dates/localDate';
import { findLatestWeightKg, getMemberFacts, type MemberFacts } from '../plan/memberFacts';
import type { CustomExercise } from '../records/schemas/exercise';
import type { FoodEntry } from '../records/schemas/food';
import type { Chapter, Goal } from '../records/schemas/goal';
import type { DoseLog, Intake } from '../records/schemas/intake';
import type { Metric } from '../records/schemas/metric';
import type { Profile } from '../records/schemas/profile';
import type { SetLog, WorkoutPlanDay, WorkoutSession } from '../records/schemas/workout';
import type { UnitPreferences } from '../recovery/metricDisplay';
import { findBuiltInExercise } from '../training/catalog/builtInExercises';
import type { Exercise } from '../training/exerciseOptions';
import { createHistoryLookup } from '../training/history/exerciseHistory';
import type { LoadSettings } from '../training/progression/plates';
import type { TrainingContext } from '../training/progression/prescribeWorkout';

/** The member's clock and small entities, which every coach request reads. */
export interface CoachMember {
  now: Date;
  today: LocalDate;
  /** Returns the member's wall-clock time at `instant`. */
  getLocalTime: (instant: Date) => TimeOfDay;
  /** Null before onboarding. */
  profile: Profile | null;
  goals: readonly Goal[];
  intakes: readonly Intake[];
  customExercises: readonly CustomExercise[];
  /** Every weight, because true weight depends on all of them. */
  weights: readonly Metric[];
}

/** A member with the logs of a period. */
export interface MemberRecords extends CoachMember {
  chapters: readonly Chapter[];
  foodEntries: readonly FoodEntry[];
  metrics: readonly Metric[];
  planDays: readonly WorkoutPlanDay[];
  sessions: readonly WorkoutSession[];
  setLogs: readonly SetLog[];
  /** Every dose log, because stock and the next dose can depend on any of them. */
  doseLogs: readonly DoseLog[];
}

export function getPreferences({ profile }: CoachMember): UnitPreferences & LoadSettings {
  return profile ?? { units: 'metric', glucoseUnit: 'mmol_l', barWeightKg: null, plateWeightsKg: null };
}

/** Returns null without a profile or a weight. */
export function findMemberFacts({ profile, weights, today }: CoachMember): MemberFacts | null {
  const weightKg = findLatestWeightKg(weights);
  return profile && weightKg !== null ? getMemberFacts(profile, weightKg, today) : null;
}

export function findMemberExercise({ customExercises }: CoachMember, exerciseId: string): Exercise | null {
  return customExercises.find(({ id }) => id === exerciseId) ?? findBuiltInExercise(exerciseId);
}

export function getExerciseName(member: CoachMember, exerciseId: string): string {
  return findMemberExercise(member, exerciseId)?.name ?? 'Deleted exercise';
}

export function createTrainingContext(records: MemberRecords): TrainingContext {
  return {
    findExercise: (exerciseId) => findMemberExercise(records, exerciseId),
    getHistory: createHistoryLookup(records.sessions, records.setLogs),
    loadSettings: getPreferences(records),
    today: records.today,
  };
}

/** Returns the current time of day on `date`, for a log whose own time is unknown. */
export function getLogInstant({ now, today }: CoachMember, date: LocalDate): Date {
  return new Date(now.getTime() + countDaysBetween(today, date) * DAY_MS);
}
