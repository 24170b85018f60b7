import { addDays } from '../../dates/localDate';
import { filterByDate } from '../../recovery/dailyValues';
import { formatLoad } from '../../training/formatTraining';
import { detectStall } from '../../training/progression/detectStall';
import { listScheduledWorkouts } from '../../training/schedule/scheduledWorkouts';
import { type CoachReply, joinSentences } from '../coachReply';
import type { StatedWorkoutEdit } from '../commands/coachCommand';
import { createTrainingContext, getExerciseName, type MemberRecords } from '../memberRecords';
import { proposeWorkoutEdit } from '../proposals/proposeWorkoutEdit';

/**
 * Proposes 10% less for each exercise of today's or tomorrow's workout that has failed three sessions in a row.
 * They share one proposal, because approving one edit of a plan day makes any other stale.
 */
export function findStallReset(records: MemberRecords): { planDayId: string; reply: CoachReply } | null {
  const { planDays, sessions, today } = records;
  const workout = listScheduledWorkouts(filterByDate(planDays, today, addDays(today, 1))).find(
    ({ day }) => day.kind === 'strength' && !sessions.some(({ planDayId }) => planDayId === day.id),
  );
  if (!workout) return null;

  const context = createTrainingContext(records);
  const stalls = workout.day.items.flatMap(({ exerciseId, weightKg }) => {
    const stall = weightKg === null ? detectStall(exerciseId, context) : null;
    return stall ? [{ ...stall, name: getExerciseName(records, exerciseId) }] : [];
  });
  const edits = stalls.map(({ name, reducedWeightKg }): StatedWorkoutEdit => ({
    type: 'update',
    name,
    sets: null,
    reps: null,
    durationSeconds: null,
    load: { value: reducedWeightKg, unit: 'kg' },
  }));
  const reply = proposeWorkoutEdit(records, { action: 'edit_workout', date: workout.day.date, edits });
  if (reply.proposals.length === 0) return null;

  const text = joinSentences(
    ...stalls.map(
      ({ name, currentWeightKg }) =>
        `${name} has stalled at ${formatLoad(currentWeightKg, context.loadSettings.units)} for three sessions.`,
    ),
    'Stepping back 10% and building up again usually gets things moving.',
  );
  return { planDayId: workout.day.id, reply: { ...reply, text } };
}
