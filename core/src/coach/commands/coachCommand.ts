import type { LocalDate } from '../../dates/localDate';
import type { CardioActivity } from '../../plan/goalOptions';
import type { Targets } from '../../records/schemas/goal';
import type { MetricType } from '../../recovery/metricOptions';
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
}

export interface StatedCardio {
  /** Null for any other sport, which `title` names. */
  activity: CardioActivity | null;
  title: string;
  minutes: number | null;
  distance: Quantity | null;
}

export type StatedWorkoutEdit =
  | { type: 'swap'; name: string; replacementName: string | null }
  | { type: 'remove'; name: string }
  | ({ type: 'add' | 'update' } & StatedExercise)
  | { type: 'set_duration'; minutes: number }
  | { type: 'move'; date: LocalDate }
  | { type: 'skip' | 'lighten' };

/**
 * A change that the member asked for, as the parser or the model read it. It holds names and stated units, and no ids;
 * code resolves it against the member's own records.
 */
export type CoachCommand =
  | { action: 'set_targets'; changes: TargetChange[] }
  | { action: 'edit_workout'; date: LocalDate | null; edits: StatedWorkoutEdit[] }
  | { action: 'log_food'; date: LocalDate; text: string }
  | { action: 'log_metric'; date: LocalDate; readings: StatedReading[] }
  | { action: 'log_workout'; date: LocalDate; cardio: StatedCardio | null; exercises: StatedExercise[] }
  | { action: 'add_intake' };

export type CommandOf<Action extends CoachCommand['action']> = Extract<CoachCommand, { action: Action }>;
