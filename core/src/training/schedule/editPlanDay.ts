import type { LocalDate } from '../../dates/localDate';
import { deriveRecordId } from '../../records/deriveRecordId';
import type { PlanItem } from '../../records/schemas/workout';
import type { Exercise } from '../exerciseOptions';
import { MAX_WORKOUT_EXERCISES } from '../setRanges';
import type { PlanDay } from '../workoutRecords';
import { createSwappedItem, moveItem } from './planItems';

export type ItemTarget = Omit<PlanItem, 'exerciseId'>;

export type PlanDayEdit =
  | { type: 'swap'; exerciseId: string; replacement: Exercise }
  | { type: 'remove'; exerciseId: string }
  | { type: 'add'; item: PlanItem }
  | { type: 'update'; exerciseId: string; changes: Partial<ItemTarget> }
  | { type: 'reorder'; exerciseId: string; offset: -1 | 1 }
  | { type: 'set_duration'; durationSeconds: number }
  | { type: 'move'; date: LocalDate }
  | { type: 'skip' }
  | { type: 'restore' };

/** Returns why `exerciseId` cannot join `items`, in the member's words, or null. An exercise appears once in a workout. */
export function findAdditionProblem(
  items: readonly { exerciseId: string | null }[],
  exerciseId: string,
): string | null {
  if (items.some((item) => item.exerciseId === exerciseId)) return 'That exercise is already in this workout.';
  return items.length >= MAX_WORKOUT_EXERCISES ? `A workout holds up to ${MAX_WORKOUT_EXERCISES} exercises.` : null;
}

/** Returns why `edit` cannot apply to `day`, in the member's words, or null. */
export function findEditProblem(day: PlanDay, edit: PlanDayEdit): string | null {
  if ('exerciseId' in edit && !day.items.some((item) => item.exerciseId === edit.exerciseId)) {
    return 'That exercise isn’t in this workout.';
  }
  switch (edit.type) {
    case 'swap':
      return findAdditionProblem(
        day.items.filter((item) => item.exerciseId !== edit.exerciseId),
        edit.replacement.id,
      );
    case 'add':
      return day.kind === 'strength' ? findAdditionProblem(day.items, edit.item.exerciseId) : 'That’s a cardio day.';
    case 'remove':
      return day.items.length === 1 ? 'That’s the only exercise left. Skip the workout instead.' : null;
    case 'set_duration':
      return day.cardio ? null : 'That’s a strength day.';
    default:
      return null;
  }
}

/** Applies an `edit` for which `findEditProblem` returned null. */
export function editPlanDay<Day extends PlanDay>(day: Day, edit: PlanDayEdit): Day {
  const index = day.items.findIndex((item) => 'exerciseId' in edit && item.exerciseId === edit.exerciseId);
  const replaceItem = (getReplacements: (item: PlanItem) => PlanItem[]): Day => ({
    ...day,
    items: day.items.flatMap((item, itemIndex) => (itemIndex === index ? getReplacements(item) : [item])),
  });

  switch (edit.type) {
    case 'swap':
      return replaceItem((item) => [createSwappedItem(item, edit.replacement)]);
    case 'remove':
      return replaceItem(() => []);
    case 'update':
      return replaceItem((item) => [{ ...item, ...edit.changes }]);
    case 'add':
      return { ...day, items: [...day.items, edit.item] };
    case 'reorder':
      return { ...day, items: moveItem(day.items, index, edit.offset) };
    case 'set_duration':
      return { ...day, cardio: day.cardio && { ...day.cardio, durationSeconds: edit.durationSeconds } };
    case 'move':
      return { ...day, date: edit.date, isSkipped: false };
    case 'skip':
    case 'restore':
      return { ...day, isSkipped: edit.type === 'skip' };
  }
}

/** Applies `edit` to `firstDay` and to the later days of its goal that accept it, and returns the edited days. */
export function editRemainingDays(planDays: readonly PlanDay[], firstDay: PlanDay, edit: PlanDayEdit): PlanDay[] {
  return planDays
    .filter((day) => day.goalId === firstDay.goalId && day.date >= firstDay.date && day.lighterOf === null)
    .filter((day) => findEditProblem(day, edit) === null)
    .map((day) => editPlanDay(day, edit));
}

/** Moves `day` to `date`. A past day is copied, so that its own date keeps its score. */
export function rescheduleDay(day: PlanDay, date: LocalDate, today: LocalDate): PlanDay {
  const movedDay = editPlanDay(day, { type: 'move', date });
  return day.date < today ? { ...movedDay, id: deriveRecordId(day.id, date) } : movedDay;
}

/** Tells whether `rescheduleDay` made `candidate` from `pastDay`. */
export function isRescheduledCopy(candidate: PlanDay, pastDay: PlanDay): boolean {
  return candidate.id === deriveRecordId(pastDay.id, candidate.date);
}
