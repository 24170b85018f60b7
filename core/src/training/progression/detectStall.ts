import { isAssisted } from '../exerciseTraits';
import { countsForProgression, getWorkingLoadKg, evaluateSets } from './evaluatePerformance';
import { roundToLoadable, stepLoad } from './loads';
import type { TrainingContext } from './prescribeWorkout';

const STALL_SESSION_COUNT = 3;
const RESET_FACTOR = 0.9;

interface Stall {
  currentWeightKg: number;
  reducedWeightKg: number;
  lastSessionId: string;
}

/** Detects three failed sessions in a row. Lowering the load restarts the count. */
export function detectStall(exerciseId: string, context: TrainingContext): Stall | null {
  const exercise = context.findExercise(exerciseId);
  const recentPerformances = context
    .getHistory(exerciseId)
    .filter(({ session }) => countsForProgression(session))
    .slice(0, STALL_SESSION_COUNT);
  const [latest] = recentPerformances;
  if (!exercise || isAssisted(exercise) || !latest || recentPerformances.length < STALL_SESSION_COUNT) return null;

  const currentWeightKg = getWorkingLoadKg(latest);
  const hasStalled = recentPerformances.every(
    (performance) =>
      performance.target &&
      evaluateSets(performance.sets, performance.target) === 'failed' &&
      getWorkingLoadKg(performance) <= currentWeightKg,
  );
  const reducedWeightKg = Math.min(
    roundToLoadable(currentWeightKg * RESET_FACTOR, exercise, context.loadSettings),
    stepLoad(currentWeightKg, -1, exercise, context.loadSettings),
  );
  return hasStalled && reducedWeightKg > 0
    ? { currentWeightKg, reducedWeightKg, lastSessionId: latest.session.id }
    : null;
}
