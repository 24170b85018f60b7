import { sumValues } from '../math/statistics';
import type { SetLog, WorkoutPlanDay, WorkoutSession } from '../records/schemas/workout';

const CARDIO_COMPLETION_SHARE = 0.9;

/** The training records of one local date. */
export interface TrainingDayRecords {
  planDays: readonly WorkoutPlanDay[];
  sessions: readonly WorkoutSession[];
  setLogs: readonly SetLog[];
}

/** Returns 100 when the planned training is done or none is planned, 50 when part of it is done, and 0 otherwise. */
export function computeTrainingScore({ planDays, sessions, setLogs }: TrainingDayRecords): number {
  const plannedItems = planDays.flatMap(
    (day) => (sessions.find((session) => session.planDayId === day.id) ?? day).items,
  );
  const plannedSetCount = sumValues(plannedItems.map((item) => item.sets));
  const plannedSeconds = sumValues(planDays.map((day) => day.cardio?.durationSeconds ?? 0));
  const doneSetCount = setLogs.filter((setLog) => setLog.done && !setLog.isWarmUp).length;
  const doneSeconds = sumValues(
    sessions.map((session) => (session.kind === 'cardio' ? (session.durationSeconds ?? 0) : 0)),
  );

  if (doneSetCount >= plannedSetCount && doneSeconds >= plannedSeconds * CARDIO_COMPLETION_SHARE) return 100;
  return doneSetCount > 0 || doneSeconds > 0 ? 50 : 0;
}
