import { deriveRecordId } from '../../records/deriveRecordId';
import { prescribeWorkout, type TrainingContext } from '../progression/prescribeWorkout';
import { createPlanDay, type PlanDay } from '../workoutRecords';

/** Returns the record whose presence switches `day` to its lighter version. It holds the targets at this moment. */
export function createLighterDay(day: PlanDay, context: TrainingContext): PlanDay {
  const { id, goalId, date, kind, title, isDeload } = day;
  const { items, cardio } = prescribeWorkout({ day, isLighter: true }, context);
  return createPlanDay({
    id: deriveRecordId('lighter', id),
    lighterOf: id,
    goalId,
    date,
    kind,
    title,
    isDeload,
    cardio,
    items: items.map(({ plannedReps, reason, ...item }) => item),
  });
}
