import { formatDate } from '../../dates/formatDate';
import { countDaysBetween, type LocalDate } from '../../dates/localDate';
import { describeDay } from '../../doses/describeDoses';
import type { SessionItem, WorkoutPlanDay, WorkoutSession } from '../../records/schemas/workout';
import { normalizeText } from '../../text/normalizeText';
import { formatSeconds, formatTarget } from '../../training/formatTraining';
import {
  prescribeCardio,
  prescribeExercise,
  prescribeWorkout,
  type TrainingContext,
} from '../../training/progression/prescribeWorkout';
import { editPlanDay, findEditProblem, type PlanDayEdit } from '../../training/schedule/editPlanDay';
import { createLighterDay } from '../../training/schedule/lighterVersion';
import { listScheduledWorkouts } from '../../training/schedule/scheduledWorkouts';
import { createPlanDay, type PlanDay } from '../../training/workoutRecords';
import {
  type CoachReply,
  createPreviewRow,
  createProposalReply,
  createTextReply,
  type PreviewRow,
} from '../coachReply';
import type { CommandOf } from '../commands/coachCommand';
import { createTrainingContext, getExerciseName, type MemberRecords } from '../memberRecords';
import { findEditedExercise, resolveWorkoutEdit } from './resolveWorkoutEdit';

/** "My long run" is one of the next two weeks, not the first of a later chapter. */
const NAMED_WORKOUT_DAY_COUNT = 14;

/** A planned workout, the session in progress, or both. */
type EditedWorkout =
  | { planDay: WorkoutPlanDay; session: null; isLighter: boolean }
  | { planDay: WorkoutPlanDay | null; session: WorkoutSession; isLighter: boolean };

/** A session in progress has its own items, which take precedence over those of its plan day. */
function getCurrentDay({ planDay, session }: EditedWorkout): PlanDay {
  if (session === null) return planDay;
  const { id, localDate, kind, title, items } = session;
  return createPlanDay({ id, date: localDate, kind, title, items });
}

function listTargets(workout: EditedWorkout, context: TrainingContext): SessionItem[] {
  return (
    workout.session?.items ??
    prescribeWorkout({ day: getCurrentDay(workout), isLighter: workout.isLighter }, context).items
  );
}

/** Lists the workouts that can still change: a strength session in progress, then the unstarted ones by date. */
function listEditableWorkouts({ planDays, sessions, today }: MemberRecords): EditedWorkout[] {
  const activeWorkouts = sessions
    .filter(({ status, kind }) => status === 'in_progress' && kind === 'strength')
    .map((session) => ({
      session,
      isLighter: session.isLighter,
      planDay: planDays.find(({ id }) => id === session.planDayId) ?? null,
    }));
  const upcomingWorkouts = listScheduledWorkouts(planDays)
    .filter(
      ({ day }) =>
        day.date >= today && !sessions.some(({ planDayId, status }) => planDayId === day.id && status !== 'abandoned'),
    )
    .map(({ day, isLighter }) => ({ planDay: day, session: null, isLighter }));
  return [...activeWorkouts, ...upcomingWorkouts];
}

function matchesWorkoutName({ title, date }: PlanDay, name: string, today: LocalDate): boolean {
  return countDaysBetween(today, date) < NAMED_WORKOUT_DAY_COUNT && normalizeText(title).includes(normalizeText(name));
}

/** Without a date, an edit is for the next workout that has the exercise that it names. */
function selectWorkout(
  records: MemberRecords,
  { date, workoutName, edits: [edit] }: CommandOf<'edit_workout'>,
  currentExerciseId: string | null,
): EditedWorkout | null {
  const workouts = listEditableWorkouts(records).filter((workout) => {
    const day = getCurrentDay(workout);
    return (
      (date === null || day.date === date) && (!workoutName || matchesWorkoutName(day, workoutName, records.today))
    );
  });
  const fittingWorkout = workouts.find((workout) => {
    const { kind, items } = getCurrentDay(workout);
    if (edit?.type === 'set_duration') return kind === 'cardio';
    if (edit?.type === 'add') return kind === 'strength';
    if (!edit || !('name' in edit)) return true;
    const exercise = findEditedExercise({ member: records, items, currentExerciseId }, edit.name);
    return items.some((item) => item.exerciseId === exercise?.id);
  });
  return fittingWorkout ?? workouts[0] ?? null;
}

function applyEdit(workout: EditedWorkout, edit: PlanDayEdit, context: TrainingContext): EditedWorkout {
  const { planDay, session, isLighter } = workout;
  if (session === null) return { ...workout, planDay: editPlanDay(planDay, edit) };
  // An updated item already holds the lighter targets, so only a new exercise is lightened.
  const items = editPlanDay(getCurrentDay(workout), edit).items.map(
    (item) =>
      session.items.find((sessionItem) => sessionItem === item) ??
      prescribeExercise(item, isLighter && edit.type === 'add', context, session.isDeload),
  );
  const acceptsEdit = planDay !== null && findEditProblem(planDay, edit) === null;
  return { isLighter, session: { ...session, items }, planDay: acceptsEdit ? editPlanDay(planDay, edit) : planDay };
}

function listItemRows(
  records: MemberRecords,
  before: SessionItem[],
  after: SessionItem[],
  { loadSettings }: TrainingContext,
): PreviewRow[] {
  const describeItem = (items: SessionItem[], exerciseId: string): string | null => {
    const item = items.find((candidate) => candidate.exerciseId === exerciseId);
    return item ? formatTarget(item, loadSettings.units) : null;
  };
  return [...new Set([...before, ...after].map((item) => item.exerciseId))].map((exerciseId) =>
    createPreviewRow(
      getExerciseName(records, exerciseId),
      describeItem(after, exerciseId) ?? 'Out',
      describeItem(before, exerciseId) ?? 'New',
    ),
  );
}

function listChangedRows(
  records: MemberRecords,
  before: EditedWorkout,
  after: EditedWorkout,
  context: TrainingContext,
): PreviewRow[] {
  const describeDate = ({ planDay }: EditedWorkout): string =>
    planDay && !planDay.isSkipped ? formatDate(planDay.date, 'EEE, MMM d') : 'Skipped';
  const describeTime = (workout: EditedWorkout): string =>
    formatSeconds(prescribeCardio({ day: getCurrentDay(workout), isLighter: workout.isLighter })?.durationSeconds ?? 0);
  return [
    createPreviewRow('Day', describeDate(after), describeDate(before)),
    createPreviewRow('Time', describeTime(after), describeTime(before)),
    ...listItemRows(records, listTargets(before, context), listTargets(after, context), context),
  ].filter((row) => row.before !== row.after);
}

/** `currentExerciseId` is the exercise on the member's screen. */
export function proposeWorkoutEdit(
  records: MemberRecords,
  command: CommandOf<'edit_workout'>,
  currentExerciseId: string | null = null,
): CoachReply {
  const original = selectWorkout(records, command, currentExerciseId);
  if (!original) {
    const scopeText = command.workoutName ? 'in the next two weeks' : 'in your plan';
    const dayText = command.date && `for ${describeDay(command.date, records.today)}`;
    return createTextReply(`There’s no ${command.workoutName ?? 'workout'} left to change ${dayText ?? scopeText}.`);
  }

  const context = createTrainingContext(records);
  let workout: EditedWorkout = original;
  for (const statedEdit of command.edits) {
    if (workout.session && !('name' in statedEdit))
      return createTextReply(
        'You’ve already started this workout. I can still swap, drop or lighten one exercise at a time.',
      );
    if (statedEdit.type === 'lighten') {
      workout = { ...workout, isLighter: true };
      continue;
    }
    const day = getCurrentDay(workout);
    const edit = resolveWorkoutEdit({ member: records, items: day.items, currentExerciseId }, statedEdit);
    if (edit.type === 'problem') return createTextReply(edit.problem);
    const problem = findEditProblem(day, edit);
    if (problem) return createTextReply(problem);
    workout = applyEdit(workout, edit, context);
  }

  const rows = listChangedRows(records, original, workout, context);
  if (rows.length === 0) return createTextReply('That’s already how the workout is planned.');
  const { planDay, session, isLighter } = workout;
  const { title, date } = getCurrentDay(original);
  return createProposalReply({
    action: 'edit_workout',
    payload: { planDay, session, lighterDay: planDay && isLighter ? createLighterDay(planDay, context) : null },
    preview: {
      title: `Change ${title}`,
      date,
      rows,
      notes: [],
      path: session ? `/workouts/${session.id}` : `/workouts/days/${getCurrentDay(workout).id}`,
    },
  });
}
