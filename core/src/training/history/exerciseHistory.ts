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

/** Indexes the working sets of finished and abandoned sessions by exercise. */
export function createHistoryLookup(sessions: readonly Session[], setLogs: readonly LoggedSet[]): HistoryLookup {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const setsByExerciseId = groupItems(setLogs.filter(isWorkingSet), (setLog) => setLog.exerciseId);
  const historiesByExerciseId = new Map<string, ExercisePerformance[]>();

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

  return (exerciseId) => {
    const history = historiesByExerciseId.get(exerciseId) ?? listPerformances(exerciseId);
    historiesByExerciseId.set(exerciseId, history);
    return history;
  };
}

/** Returns a key that sorts sessions chronologically. */
export function getSessionOrder({ localDate, startedAt }: Session): string {
  return `${localDate} ${startedAt}`;
}

export function listPerformancesBefore(
  history: readonly ExercisePerformance[],
  session: Session,
): ExercisePerformance[] {
  const order = getSessionOrder(session);
  return history.filter((performance) => getSessionOrder(performance.session) < order);
}
