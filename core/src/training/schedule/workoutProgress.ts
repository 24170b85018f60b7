import { groupItems } from '../../collections/lists';
import type { LocalDate } from '../../dates/localDate';
import { sumValues } from '../../math/statistics';
import { getLighterSetCount, prescribeCardio } from '../progression/prescribeWorkout';
import { isWorkingSet, type LoggedSet, type PlanDay, type Session } from '../workoutRecords';
import { isRescheduledCopy } from './editPlanDay';
import { listPlannedWorkouts, type ScheduledWorkout } from './scheduledWorkouts';

const CARDIO_COMPLETION_SHARE = 0.9;

export type WorkoutStatus = 'planned' | 'in_progress' | 'done' | 'partial' | 'missed' | 'skipped';

export interface TrainingRecords {
  planDays: readonly PlanDay[];
  sessions: readonly Session[];
  setLogs: readonly LoggedSet[];
}

export interface WorkoutProgress extends ScheduledWorkout {
  /** The sessions that count toward the workout, its own first. */
  sessions: Session[];
  /** Working sets for strength; seconds for cardio. */
  plannedAmount: number;
  doneAmount: number;
  isComplete: boolean;
}

/** Extra sets of one exercise do not make up for sets of another. */
function countTargetSetsDone(session: Session, sessionSets: readonly LoggedSet[]): number {
  const targetCounts = new Map(session.items.map((item) => [item.exerciseId, item.sets]));
  const setsByExerciseId = groupItems(sessionSets.filter(isWorkingSet), (set) => set.exerciseId);
  return sumValues([...setsByExerciseId].map(([id, sets]) => Math.min(sets.length, targetCounts.get(id) ?? Infinity)));
}

function getPlannedAmount(workout: ScheduledWorkout): number {
  if (workout.day.kind === 'cardio') return prescribeCardio(workout)?.durationSeconds ?? 0;
  return sumValues(workout.day.items.map(({ sets }) => (workout.isLighter ? getLighterSetCount(sets) : sets)));
}

/** Measures each planned workout. An unplanned session counts toward the first workout of its kind on its date. */
export function listWorkoutProgress({ planDays, sessions, setLogs }: TrainingRecords): WorkoutProgress[] {
  const workouts = listPlannedWorkouts(planDays);
  const workoutsByDate = groupItems(workouts, ({ day }) => day.date);
  const setsBySessionId = groupItems(setLogs, (set) => set.sessionId);
  const sessionsByWorkout = groupItems(sessions, (session) => {
    const candidates = (workoutsByDate.get(session.localDate) ?? []).filter(({ day }) => day.kind === session.kind);
    return candidates.find(({ day }) => day.id === session.planDayId) ?? candidates.find(({ day }) => !day.isSkipped);
  });

  return workouts.map((workout) => {
    const { day } = workout;
    const countedSessions = sessionsByWorkout.get(workout) ?? [];
    const ownSessions = countedSessions.filter((session) => session.planDayId === day.id);
    const isLighter = workout.isLighter || ownSessions.some((session) => session.isLighter);
    const plannedAmount = getPlannedAmount({ day, isLighter });
    const doneAmount = sumValues(
      countedSessions.map((session) =>
        day.kind === 'cardio'
          ? (session.durationSeconds ?? 0)
          : countTargetSetsDone(session, setsBySessionId.get(session.id) ?? []),
      ),
    );
    const requiredAmount = day.kind === 'cardio' ? Math.round(plannedAmount * CARDIO_COMPLETION_SHARE) : plannedAmount;
    return {
      day,
      isLighter,
      sessions: [...new Set([...ownSessions, ...countedSessions])],
      plannedAmount,
      doneAmount,
      isComplete: doneAmount > 0 && doneAmount >= requiredAmount,
    };
  });
}

export function getWorkoutStatus(workout: WorkoutProgress, today: LocalDate): WorkoutStatus {
  const { day, sessions } = workout;
  if (sessions.some(({ status, planDayId }) => status === 'in_progress' && planDayId === day.id)) return 'in_progress';
  if (workout.isComplete) return 'done';
  if (workout.doneAmount > 0) return 'partial';
  if (day.isSkipped) return 'skipped';
  return day.date < today ? 'missed' : 'planned';
}

/** Returns the missed workouts that have no rescheduled copy in `workouts`. */
export function listMissedWorkouts(workouts: readonly WorkoutProgress[], today: LocalDate): WorkoutProgress[] {
  return workouts.filter(
    (workout) =>
      getWorkoutStatus(workout, today) === 'missed' && !workouts.some(({ day }) => isRescheduledCopy(day, workout.day)),
  );
}
