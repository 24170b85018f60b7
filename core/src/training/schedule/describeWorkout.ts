import { roundToStep } from '../../math/rounding';
import { sumValues } from '../../math/statistics';
import { formatCount, formatMinutes } from '../../units/formatNumber';
import { getLighterSetCount } from '../progression/prescribeWorkout';
import { getRestSeconds } from '../session/nextSet';
import type { PlanDay } from '../workoutRecords';
import type { WorkoutProgress } from './workoutProgress';

const TYPICAL_SET_SECONDS = 40;
const EXERCISE_SETUP_SECONDS = 120;

/** Returns "14 sets" or "25 min". */
export function formatWorkoutAmount(kind: PlanDay['kind'], amount: number): string {
  if (kind !== 'cardio') return formatCount(amount, 'set');
  return amount > 0 ? formatMinutes(amount / 60) : 'At your pace';
}

/** Returns "14 sets" before a workout, and "2 of 14 sets done" once part of it is logged. */
export function describeProgress({ day, plannedAmount, doneAmount, isComplete }: WorkoutProgress): string {
  if (isComplete) return `${formatWorkoutAmount(day.kind, doneAmount)} done`;
  const plannedText = formatWorkoutAmount(day.kind, plannedAmount);
  if (doneAmount === 0) return plannedText;
  return `${day.kind === 'cardio' ? formatMinutes(doneAmount / 60) : doneAmount} of ${plannedText} done`;
}

/** Estimates a strength workout's length, rest included, to the nearest five minutes. */
export function estimateWorkoutMinutes({ day, isLighter }: WorkoutProgress): number {
  const exerciseSeconds = day.items.map((item) => {
    const setSeconds = (item.durationSeconds ?? TYPICAL_SET_SECONDS) + getRestSeconds(item);
    return EXERCISE_SETUP_SECONDS + setSeconds * (isLighter ? getLighterSetCount(item.sets) : item.sets);
  });
  return roundToStep(sumValues(exerciseSeconds) / 60, 5);
}
