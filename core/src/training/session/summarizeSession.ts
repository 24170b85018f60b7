import { groupItems, sortItems } from '../../collections/lists';
import { sumValues } from '../../math/statistics';
import type { Muscle } from '../exerciseOptions';
import { hasProgression } from '../exerciseTraits';
import { type ExercisePerformance, listPerformancesBefore } from '../history/exerciseHistory';
import { findNewRecords, type PersonalRecord } from '../history/personalRecords';
import { countsForProgression } from '../progression/evaluatePerformance';
import { prescribeItem } from '../progression/prescribeItem';
import type { TrainingContext } from '../progression/prescribeWorkout';
import { createRepeatedItem } from '../schedule/planItems';
import { EMPTY_SET_VALUES, isWorkingSet, type LoggedSet, type Session, type SetValues } from '../workoutRecords';

export interface ExerciseSummary {
  exerciseId: string;
  sets: LoggedSet[];
  newRecords: PersonalRecord[];
  /** Null once a later session has trained the exercise. */
  nextSet: SetValues | null;
}

interface MuscleWork {
  muscle: Muscle;
  /** Working sets with this primary muscle; 0 for a muscle that only assisted. */
  setCount: number;
}

export function computeVolumeKg(sets: readonly LoggedSet[]): number {
  return sumValues(sets.filter(isWorkingSet).map((set) => set.weightKg * set.reps));
}

/** Returns the set that follows `history` if the exercise keeps its rep scheme. */
export function predictNextSet(
  exerciseId: string,
  history: readonly ExercisePerformance[],
  { findExercise, loadSettings, today }: TrainingContext,
): SetValues | null {
  const exercise = findExercise(exerciseId);
  if (!exercise || !hasProgression(exercise)) return null;
  const item = createRepeatedItem(exercise, history.find(({ session }) => countsForProgression(session)) ?? history[0]);
  const { reps, weightKg, durationSeconds } = prescribeItem(item, history, exercise, loadSettings, today);
  return { ...EMPTY_SET_VALUES, reps, weightKg: weightKg ?? 0, durationSeconds };
}

/** Lists a finished session's exercises in the order in which they were trained. */
export function summarizeExercises(
  session: Session,
  sessionSets: readonly LoggedSet[],
  context: TrainingContext,
): ExerciseSummary[] {
  // Skipped sets sort last, because their `loggedAt` is the session's start.
  const setsByExerciseId = groupItems(
    sortItems(sessionSets, (set) => `${set.done ? 0 : 1} ${set.loggedAt}`),
    (set) => set.exerciseId,
  );
  return [...setsByExerciseId].map(([exerciseId, exerciseSets]) => {
    const sets = sortItems(exerciseSets, (set) => set.setIndex);
    const history = context.getHistory(exerciseId);
    return {
      exerciseId,
      sets,
      newRecords: findNewRecords(sets.filter(isWorkingSet), listPerformancesBefore(history, session)),
      nextSet: history[0]?.session.id === session.id ? predictNextSet(exerciseId, history, context) : null,
    };
  });
}

/** Lists the muscles that `sets` worked, most sets first. */
export function listWorkedMuscles(
  sets: readonly LoggedSet[],
  findExercise: TrainingContext['findExercise'],
): MuscleWork[] {
  const exercises = sets.filter(isWorkingSet).flatMap((set) => findExercise(set.exerciseId) ?? []);
  const muscles = new Set(exercises.flatMap((exercise) => [exercise.primaryMuscle, ...exercise.secondaryMuscles]));
  const work = [...muscles].map((muscle) => ({
    muscle,
    setCount: exercises.filter((exercise) => exercise.primaryMuscle === muscle).length,
  }));
  return sortItems(work, ({ setCount }) => setCount, 'descending');
}
