import { groupItems, sortItems } from '../../collections/lists';
import type { SessionItem } from '../../records/schemas/workout';
import { isWorkingSet, type LoggedSet, type Session } from '../workoutRecords';

/** One exercise in one session. */
export interface ExercisePerformance {
  session: Session;
  /** The working sets, in order; never empty. */
  sets: LoggedSet[];
  /** Null when the session was imported or logged afterwards. */
  target: SessionItem | null;
}

/** Returns an exercise's performances, newest first. */
export type HistoryLookup = (exerciseId: string) => ExercisePerformance[];

/** Returns the same array for an exercise on every call, so that results derived from it can be cached. */
export function memoizeLookup(listPerformances: HistoryLookup): HistoryLookup {
  const historiesByExerciseId = new Map<string, ExercisePerformance[]>();
  return (exerciseId) => {
    const history = historiesByExerciseId.get(exerciseId) ?? listPerformances(exerciseId);
    historiesByExerciseId.set(exerciseId, history);
    return history;
  };
}

/** Indexes the working sets of finished and abandoned sessions by exercise. */
export function createHistoryLookup(sessions: readonly Session[], setLogs: readonly LoggedSet[]): HistoryLookup {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const setsByExerciseId = groupItems(setLogs.filter(isWorkingSet), (setLog) => setLog.exerciseId);

  function listPerformances(exerciseId: string): ExercisePerformance[] {
    const setsBySessionId = groupItems(setsByExerciseId.get(exerciseId) ?? [], (setLog) => setLog.sessionId);
    const performances = [...setsBySessionId].flatMap(([sessionId, sets]) => {
      const session = sessionsById.get(sessionId);
      if (!session || session.status === 'in_progress') return [];
      const target = session.items.find((item) => item.exerciseId === exerciseId) ?? null;
      return [{ session, target, sets: sortItems(sets, (setLog) => setLog.setIndex) }];
    });
    return sortItems(performances, ({ session }) => getSessionOrder(session), 'descending');
  }

  return memoizeLookup(listPerformances);
}

/** Returns a key that sorts sessions chronologically. */
export function getSessionOrder({ localDate, startedAt }: Session): string {
  return `${localDate} ${startedAt}`;
}

/** Returns `history` itself when all of it precedes `session`. */
export function listPerformancesBefore(
  history: readonly ExercisePerformance[],
  session: Session,
): readonly ExercisePerformance[] {
  const isEarlier = (performance: ExercisePerformance): boolean =>
    getSessionOrder(performance.session) < getSessionOrder(session);
  return history[0] && isEarlier(history[0]) ? history : history.filter(isEarlier);
}
