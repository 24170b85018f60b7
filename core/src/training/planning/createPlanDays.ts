import { sortItems } from '../../collections/lists';
import { addDays, type LocalDate } from '../../dates/localDate';
import { deriveRecordId } from '../../records/deriveRecordId';
import type { CardioTarget } from '../../records/schemas/workout';
import { getCardioTitle } from '../cardio/cardioOptions';
import { createPlanDay, type PlanDay } from '../workoutRecords';
import { outlineCardioDays } from './cardioDays';
import type { DayOutline, TrainingGoal, TrainingProfile } from './planWeeks';
import { outlineStrengthDays } from './strengthDays';

function outlineEventDay(goal: TrainingGoal, date: LocalDate): DayOutline {
  const cardio: CardioTarget = { activity: goal.cardioActivity, style: 'event', durationSeconds: 0, interval: null };
  return { date, kind: 'cardio', title: getCardioTitle(cardio), items: [], cardio, isDeload: false };
}

/** Lists a goal's training days in date order. An event ends the plan, after a rest day. */
export function outlinePlan(goal: TrainingGoal, profile: TrainingProfile): DayOutline[] {
  const days = sortItems(
    [...outlineStrengthDays(goal, profile), ...outlineCardioDays(goal, profile)],
    (day) => day.date,
  );
  if (!goal.eventDate) return days.filter((day) => day.date <= goal.endDate);
  const restDate = addDays(goal.eventDate, -1);
  return [...days.filter((day) => day.date < restDate), outlineEventDay(goal, goal.eventDate)];
}

export function createPlanDays(goal: TrainingGoal & { id: string }, profile: TrainingProfile): PlanDay[] {
  return outlinePlan(goal, profile).map((day) =>
    createPlanDay({ ...day, id: deriveRecordId(goal.id, day.date), goalId: goal.id }),
  );
}
