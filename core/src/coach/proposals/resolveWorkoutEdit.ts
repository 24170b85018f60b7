import type { PlanItem } from '../../records/schemas/workout';
import { findAlternatives } from '../../training/catalog/findAlternatives';
import type { Exercise } from '../../training/exerciseOptions';
import { formatLoad } from '../../training/formatTraining';
import type { ItemTarget, PlanDayEdit } from '../../training/schedule/editPlanDay';
import { createDefaultItem } from '../../training/schedule/planItems';
import { DURATION_SECONDS_RANGE, LOAD_KG_RANGE, REPS_RANGE, SET_COUNT_RANGE } from '../../training/setRanges';
import { WEIGHT_UNITS } from '../../units/conversions';
import { isInRange } from '../../units/ranges';
import type { StatedExercise, StatedWorkoutEdit } from '../commands/coachCommand';
import { CURRENT_EXERCISE_NAME } from '../commands/parseWorkoutCommands';
import { convertQuantity } from '../commands/quantity';
import { findNamedExercise } from '../findNamedExercise';
import { type CoachMember, findMemberExercise, getPreferences } from '../memberRecords';

const ALTERNATIVE_COUNT = 10;

interface EditScope {
  member: CoachMember;
  items: readonly PlanItem[];
  currentExerciseId: string | null;
}

/** `problem` is in the member's words. */
type EditResolution = PlanDayEdit | { type: 'problem'; problem: string };

export function findEditedExercise({ member, items, currentExerciseId }: EditScope, name: string): Exercise | null {
  if (name === CURRENT_EXERCISE_NAME) return findMemberExercise(member, currentExerciseId ?? '');
  return findNamedExercise(
    member,
    name,
    items.map((item) => item.exerciseId),
  );
}

function reportUnknownExercise(name: string): EditResolution {
  const problem =
    name === CURRENT_EXERCISE_NAME
      ? 'Which exercise do you mean?'
      : `I couldn’t find “${name}” in the library. Try its full name.`;
  return { type: 'problem', problem };
}

function resolveSwap(scope: EditScope, exercise: Exercise, replacementName: string | null): EditResolution {
  const replacement = replacementName
    ? findNamedExercise(scope.member, replacementName)
    : findAlternatives(exercise, ALTERNATIVE_COUNT).find(
        ({ id }) => !scope.items.some((item) => item.exerciseId === id),
      );
  if (replacement) return { type: 'swap', exerciseId: exercise.id, replacement };
  return replacementName
    ? reportUnknownExercise(replacementName)
    : { type: 'problem', problem: 'What would you like to do in its place?' };
}

function resolveTargetEdit(
  member: CoachMember,
  exercise: Exercise,
  edit: StatedExercise & { type: 'add' | 'update' },
): EditResolution {
  const { units } = getPreferences(member);
  const { sets, reps, durationSeconds, load } = edit;
  const changes: Partial<ItemTarget> = {
    ...(sets !== null && { sets }),
    ...(reps !== null && { reps }),
    ...(durationSeconds !== null && { durationSeconds }),
    ...(load && { weightKg: convertQuantity(load, WEIGHT_UNITS[units]) }),
  };
  const item = { ...createDefaultItem(exercise), ...changes };
  if (
    !isInRange(item.sets, SET_COUNT_RANGE) ||
    !isInRange(item.reps, REPS_RANGE) ||
    !isInRange(item.weightKg ?? 0, LOAD_KG_RANGE)
  ) {
    const problem = `I can plan up to ${SET_COUNT_RANGE.max} sets, ${REPS_RANGE.max} reps and ${formatLoad(LOAD_KG_RANGE.max, units)}.`;
    return { type: 'problem', problem };
  }
  return edit.type === 'add' ? { type: 'add', item } : { type: 'update', exerciseId: exercise.id, changes };
}

/** Turns the names and units of `edit` into ids and stored units. */
export function resolveWorkoutEdit(
  scope: EditScope,
  edit: Exclude<StatedWorkoutEdit, { type: 'lighten' }>,
): EditResolution {
  if (edit.type === 'skip') return edit;
  if (edit.type === 'move')
    return edit.date < scope.member.today
      ? { type: 'problem', problem: 'I can only move a workout to today or later.' }
      : edit;
  if (edit.type === 'set_duration')
    return {
      type: 'set_duration',
      durationSeconds: Math.min(Math.round(edit.minutes * 60), DURATION_SECONDS_RANGE.max),
    };

  const exercise =
    edit.type === 'add' ? findNamedExercise(scope.member, edit.name) : findEditedExercise(scope, edit.name);
  if (!exercise) return reportUnknownExercise(edit.name);
  if (edit.type === 'remove') return { type: 'remove', exerciseId: exercise.id };
  return edit.type === 'swap'
    ? resolveSwap(scope, exercise, edit.replacementName)
    : resolveTargetEdit(scope.member, exercise, edit);
}
