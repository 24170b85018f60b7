import type { LocalDate } from '../../dates/localDate';
import type { PayloadOf } from '../../records/schemas/proposedChange';
import type { WorkoutSession } from '../../records/schemas/workout';
import type { WorkoutDraft } from '../../training/capture/workoutDraft';
import { formatDistance, formatSeconds, formatSets } from '../../training/formatTraining';
import { DISTANCE_METERS_RANGE, DURATION_SECONDS_RANGE } from '../../training/setRanges';
import { formatMinutes } from '../../units/formatNumber';
import { isInRange } from '../../units/ranges';
import {
  type CoachReply,
  createPreviewRow,
  createProposalReply,
  createTextReply,
  type PreviewRow,
} from '../coachReply';
import { type CoachMember, getExerciseName, getLogInstant, getPreferences } from '../memberRecords';

function findDraftProblem({ exercises, cardio }: WorkoutDraft): string | null {
  const unmatchedExercise = exercises.find(({ exerciseId }) => exerciseId === null);
  if (unmatchedExercise)
    return `I couldn’t find “${unmatchedExercise.name}” in the library. Try another name, or add it there as your own exercise.`;
  if (!cardio) return null;
  if (!cardio.durationSeconds) return 'Tell me how long it took too, like “ran 5 km in 30 min”.';
  const isPlausible =
    isInRange(cardio.durationSeconds, DURATION_SECONDS_RANGE) &&
    isInRange(cardio.distanceMeters ?? 0, DISTANCE_METERS_RANGE);
  return isPlausible ? null : 'That’s more than I can log as one session. Check the time and the distance.';
}

function listWorkoutRows(member: CoachMember, workout: PayloadOf<'log_workout'>): PreviewRow[] {
  const { units } = getPreferences(member);
  return [
    ...workout.exercises.map(({ exerciseId, sets }) =>
      createPreviewRow(getExerciseName(member, exerciseId), formatSets(sets, units)),
    ),
    ...(workout.durationSeconds ? [createPreviewRow('Time', formatSeconds(workout.durationSeconds))] : []),
    ...(workout.distanceMeters ? [createPreviewRow('Distance', formatDistance(workout.distanceMeters, units))] : []),
  ];
}

/** A sentence has no start time, so overlap cannot show that a watch has already recorded the session. */
function listDuplicateWarnings(workout: PayloadOf<'log_workout'>, daySessions: readonly WorkoutSession[]): string[] {
  return daySessions
    .filter(({ cardioActivity }) => cardioActivity !== null && cardioActivity === workout.cardioActivity)
    .flatMap(({ cardioActivity, durationSeconds }) =>
      durationSeconds
        ? `That day already has a ${cardioActivity} of ${formatMinutes(durationSeconds / 60)}. Approve only if this is another one.`
        : [],
    )
    .slice(0, 1);
}

/** `daySessions` are the sessions that `date` already has. */
export function proposeWorkoutLog(
  member: CoachMember,
  draft: WorkoutDraft,
  date: LocalDate,
  daySessions: readonly WorkoutSession[],
): CoachReply {
  const problem = findDraftProblem(draft);
  if (problem) return createTextReply(problem);

  const { activity = null, durationSeconds = null, distanceMeters = null } = draft.cardio ?? {};
  const endedAt = getLogInstant(member, date);
  const payload: PayloadOf<'log_workout'> = {
    kind: draft.cardio ? 'cardio' : 'strength',
    title: draft.title,
    localDate: date,
    startedAt: new Date(endedAt.getTime() - (durationSeconds ?? 0) * 1000).toISOString(),
    endedAt: endedAt.toISOString(),
    cardioActivity: activity,
    durationSeconds,
    distanceMeters,
    exercises: draft.exercises.flatMap(({ exerciseId, sets }) => (exerciseId ? [{ exerciseId, sets }] : [])),
  };
  const rows = listWorkoutRows(member, payload);
  return createProposalReply({
    action: 'log_workout',
    payload,
    preview: {
      title: `Log a ${activity ?? 'workout'}`,
      date,
      rows,
      notes: [],
      warnings: listDuplicateWarnings(payload, daySessions),
      path: '/training?segment=history',
    },
  });
}
