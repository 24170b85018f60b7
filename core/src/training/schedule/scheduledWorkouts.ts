import { sortItems } from '../../collections/lists';
import type { PlanDay } from '../workoutRecords';

export interface ScheduledWorkout<Day extends PlanDay = PlanDay> {
  /** The full version, also when `isLighter` is true. */
  day: Day;
  isLighter: boolean;
}

/** Pairs each training day with its lighter version, in date order. Skipped days are included. */
export function listPlannedWorkouts<Day extends PlanDay>(planDays: readonly Day[]): ScheduledWorkout<Day>[] {
  const lighterDatesByDayId = new Map(planDays.map((day) => [day.lighterOf, day.date]));
  const trainingDays = planDays.filter((day) => day.lighterOf === null && day.kind !== 'rest');
  return sortItems(trainingDays, (day) => `${day.date} ${day.id}`).map((day) => ({
    day,
    isLighter: lighterDatesByDayId.get(day.id) === day.date,
  }));
}

/** Lists the workouts that the member is expected to do, in date order. */
export function listScheduledWorkouts<Day extends PlanDay>(planDays: readonly Day[]): ScheduledWorkout<Day>[] {
  return listPlannedWorkouts(planDays).filter(({ day }) => !day.isSkipped);
}
