import type { LocalDate } from '../../dates/localDate';
import { roundToDecimals } from '../../math/rounding';
import type { CardioTarget, PlanItem, SessionItem } from '../../records/schemas/workout';
import type { Exercise } from '../exerciseOptions';
import { isAssisted } from '../exerciseTraits';
import { formatTarget } from '../formatTraining';
import type { HistoryLookup } from '../history/exerciseHistory';
import type { ScheduledWorkout } from '../schedule/scheduledWorkouts';
import { countsForProgression, getWorkingLoadKg } from './evaluatePerformance';
import type { LoadSettings } from './plates';
import { prescribeItem } from './prescribeItem';

const LIGHTER_FACTOR = 0.85;

export interface TrainingContext {
  findExercise: (id: string) => Exercise | null;
  getHistory: HistoryLookup;
  loadSettings: LoadSettings;
  today: LocalDate;
}

interface Prescription {
  items: SessionItem[];
  cardio: CardioTarget | null;
}

export function getLighterSetCount(setCount: number): number {
  return Math.max(1, setCount - 1);
}

export function prescribeCardio({ day: { cardio }, isLighter }: ScheduledWorkout): CardioTarget | null {
  if (!cardio || !isLighter) return cardio;
  return { ...cardio, durationSeconds: Math.round(cardio.durationSeconds * LIGHTER_FACTOR) };
}

/** An earned increase of load, reps or time waits for the first full session after the deload. */
function postponeIncrease(item: PlanItem, target: SessionItem, context: TrainingContext): SessionItem {
  const latest = context.getHistory(item.exerciseId).find(({ session }) => countsForProgression(session));
  if (!latest) return target;
  const lastLoadKg = getWorkingLoadKg(latest);
  if (lastLoadKg > 0 && (target.weightKg ?? 0) > lastLoadKg)
    return { ...target, weightKg: lastLoadKg, reason: 'Same weight, fewer sets' };
  const lastReps = Math.max(item.reps, latest.target?.reps ?? 0);
  if (target.reps > lastReps) return { ...target, reps: lastReps, reason: 'Same reps, fewer sets' };
  const lastSeconds = Math.max(item.durationSeconds ?? 0, latest.target?.durationSeconds ?? 0);
  if ((target.durationSeconds ?? 0) > lastSeconds)
    return { ...target, durationSeconds: lastSeconds, reason: 'Same time, fewer sets' };
  return target;
}

export function prescribeExercise(
  item: PlanItem,
  isLighter: boolean,
  context: TrainingContext,
  isDeload = false,
): SessionItem {
  const exercise = context.findExercise(item.exerciseId);
  const progressedTarget = prescribeItem(
    item,
    context.getHistory(item.exerciseId),
    exercise,
    context.loadSettings,
    context.today,
  );
  const target =
    isDeload && item.weightKg === null ? postponeIncrease(item, progressedTarget, context) : progressedTarget;
  if (!isLighter) return target;
  const factor = exercise && isAssisted(exercise) ? 1 : LIGHTER_FACTOR;
  return {
    ...target,
    sets: getLighterSetCount(target.sets),
    weightKg: target.weightKg && roundToDecimals(target.weightKg * factor, 8),
    reason: `Lighter than ${formatTarget(target, context.loadSettings.units)}`,
  };
}

/** Computes a plan day's targets. The lighter version always derives from the full one, so it never compounds. */
export function prescribeWorkout(workout: ScheduledWorkout, context: TrainingContext): Prescription {
  return {
    items: workout.day.items.map((item) => prescribeExercise(item, workout.isLighter, context, workout.day.isDeload)),
    cardio: prescribeCardio(workout),
  };
}
