import type { LocalDate } from '../../dates/localDate';
import type { Targets } from '../../records/schemas/goal';
import type { MetricType } from '../../recovery/metricOptions';
import type { WorkoutDraft } from '../../training/capture/workoutDraft';
import type { UnitSystem } from '../../units/conversions';
import type { Quantity } from './quantity';

export const TARGET_OPERATIONS = ['set', 'increase', 'decrease'] as const;

export interface TargetChange {
  target: keyof Targets;
  operation: (typeof TARGET_OPERATIONS)[number];
  amount: number;
}

export interface StatedReading extends Quantity {
  type: MetricType;
}

/** Null fields were not stated. */
export interface StatedExercise {
  name: string;
  sets: number | null;
  reps: number | null;
  load: Quantity | null;
  durationSeconds: number | null;
}

export type StatedWorkoutEdit =
  | { type: 'swap'; name: string; replacementName: string | null }
  | { type: 'remove'; name: string }
  | ({ type: 'add' | 'update' } & StatedExercise)
  | { type: 'set_duration'; minutes: number }
  | { type: 'move'; date: LocalDate }
  | { type: 'skip' }
  | { type: 'lighten' };

/**
 * A change that the member asked for, as the parser or the model read it. It holds names and stated units, and no ids;
 * code resolves it against the member's own records.
 */
export type CoachCommand =
  | { action: 'set_targets'; changes: TargetChange[] }
  /** `workoutName` is part of a workout's title, such as "long run". */
  | { action: 'edit_workout'; date: LocalDate | null; workoutName?: string | null; edits: StatedWorkoutEdit[] }
  | { action: 'log_food'; date: LocalDate; text: string }
  /** A photo of a nutrition label. It leads to a `log_food` proposal. */
  | { action: 'log_label'; date: LocalDate; servingCount: number | null; grams: number | null }
  | { action: 'log_metric'; date: LocalDate; readings: StatedReading[] }
  /** Without `draft`, the workout is read from the whole message. */
  | { action: 'log_workout'; date: LocalDate; draft?: WorkoutDraft }
  | { action: 'add_intake' };

export type CommandOf<Action extends CoachCommand['action']> = Extract<CoachCommand, { action: Action }>;

export interface ParseOptions {
  today: LocalDate;
  units: UnitSystem;
  locale: string;
  /** True when an exercise is on the member's screen, so that "weight" is its load. */
  hasCurrentExercise?: boolean;
}
