import { addDays, getWeekdayIndex, type LocalDate, WEEKDAY_NAMES } from '../../dates/localDate';
import { parseWorkoutText } from '../../training/capture/parseWorkoutText';
import { getDraftTarget, matchWrittenExercises, type WorkoutDraft } from '../../training/capture/workoutDraft';
import { matchExercise } from '../../training/matchExercise';
import { DEFAULT_WORKOUT_TITLE } from '../../training/workoutRecords';
import type { CommandOf, ParseOptions, StatedExercise, StatedWorkoutEdit } from './coachCommand';
import { parseMinutes } from './parseCardio';
import { parseQuantity } from './parseQuantity';

/** The name that stands for the exercise on the member's screen. */
export const CURRENT_EXERCISE_NAME = 'this';

const DAY_SOURCE = `today|tomorrow|${WEEKDAY_NAMES.join('|')}`;
/** Captures the day before the noun, a cardio workout's name, and the day after the noun. */
const WORKOUT_PATTERN = new RegExp(
  `^(?:my |the |this )?(?:next )?(?:(${DAY_SOURCE})'?s )?(?:workout|session|training|((?:easy |long |tempo |interval )?(?:run|ride|walk)))(?: (?:on )?(${DAY_SOURCE}))?$`,
);
const DAY_PATTERN = new RegExp(`^(?:${DAY_SOURCE})$`);
/** Each captures the edit of an exercise, and the workout or day that follows it. */
const WORKOUT_SUFFIX_PATTERNS = [/^(.+) (?:to|from|in|on|for) (.+)$/, /^(.+?) (?:to|from|in) (.+)$/, /^(.+) (\w+)$/];

type WorkoutReference = Pick<CommandOf<'edit_workout'>, 'date' | 'workoutName'>;

function parseExerciseName(text: string): string | null {
  if (/^(?:this|it)(?: one| exercise)?$/.test(text)) return CURRENT_EXERCISE_NAME;
  const name = text.replace(/^(?:the|my|some) /, '');
  return matchExercise(name) ? name : null;
}

/** Parses "bench press 3x5 at 80 kg" and "3 sets of 10 push-ups"; null unless the library has every exercise. */
export function parseStrengthWorkout(clauses: readonly string[], { units, locale }: ParseOptions): WorkoutDraft | null {
  const exercises = matchWrittenExercises(
    parseWorkoutText(clauses.join(';').replace(/^did /, ''), units, locale) ?? [],
    [],
  );
  const isMatched = exercises.length > 0 && exercises.every(({ exerciseId }) => exerciseId !== null);
  return isMatched ? { title: DEFAULT_WORKOUT_TITLE, exercises, cardio: null } : null;
}

function parseExercise(text: string, { units, locale }: ParseOptions): StatedExercise | null {
  const [exercise, otherExercise] = parseWorkoutText(text.replace(' to ', ' '), units, locale) ?? [];
  const name = exercise && !otherExercise ? parseExerciseName(exercise.name) : null;
  if (!exercise || !name) return null;
  const { weightKg, ...target } = getDraftTarget(exercise.sets);
  return { name, ...target, load: weightKg === null ? null : { value: weightKg, unit: 'kg' } };
}

/** Returns the next date with `dayName`, today included. */
function resolveUpcomingDay(dayName: string, today: LocalDate): LocalDate {
  if (!WEEKDAY_NAMES.includes(dayName)) return addDays(today, dayName === 'tomorrow' ? 1 : 0);
  return addDays(today, (WEEKDAY_NAMES.indexOf(dayName) - getWeekdayIndex(today) + 7) % 7);
}

/** Parses "tomorrow", "today's workout" or "my long run". */
function parseWorkoutReference(text: string, today: LocalDate): WorkoutReference | null {
  if (DAY_PATTERN.test(text)) return { date: resolveUpcomingDay(text, today) };
  const [match, leadingDayName, workoutName, trailingDayName] = WORKOUT_PATTERN.exec(text) ?? [];
  const dayName = leadingDayName ?? trailingDayName;
  return match ? { date: dayName ? resolveUpcomingDay(dayName, today) : null, workoutName } : null;
}

function parseExerciseEdit(text: string, options: ParseOptions): StatedWorkoutEdit | null {
  const [, verb = '', object = ''] = /^(\w+) (?:out )?(.+)$/.exec(text) ?? [];
  const [subjectText = '', complement] = object.split(/ (?:for|with|to) /);
  const isCurrentLoad = options.hasCurrentExercise && /^(?:the )?(?:weight|load)$/.test(subjectText) && complement;
  const name = isCurrentLoad ? CURRENT_EXERCISE_NAME : parseExerciseName(subjectText);
  const replacementName = complement ? parseExerciseName(complement) : null;
  const unspecifiedExercise = name ? { name, sets: null, reps: null, load: null, durationSeconds: null } : null;

  if (name && ['swap', 'replace', 'switch', 'change'].includes(verb) && (replacementName || !complement))
    return { type: 'swap', name, replacementName };
  if (name && ['remove', 'skip', 'drop'].includes(verb) && !complement) return { type: 'remove', name };
  if (verb === 'add') {
    const exercise = parseExercise(object, options) ?? (complement ? null : unspecifiedExercise);
    return exercise && { type: 'add', ...exercise };
  }
  if (!['set', 'change', 'make', 'lower', 'raise', 'drop'].includes(verb)) return null;
  const load = parseQuantity(complement ?? '', isCurrentLoad ? ['kg', 'lb', null] : ['kg', 'lb'], options.locale);
  const exercise = unspecifiedExercise && load ? { ...unspecifiedExercise, load } : parseExercise(object, options);
  return exercise && { type: 'update', ...exercise };
}

/** Parses a change to a whole workout, and returns it with the words that refer to the workout. */
function parseScheduleEdit(
  text: string,
  { today, locale }: ParseOptions,
): { referenceText: string; edit: StatedWorkoutEdit } | null {
  const move = new RegExp(`^(?:move|push|postpone|reschedule) (.+) (?:to|until) (${DAY_SOURCE})$`).exec(text);
  if (move?.[1] && move[2])
    return { referenceText: move[1], edit: { type: 'move', date: resolveUpcomingDay(move[2], today) } };
  const skip = /^(?:skip|cancel) (.+)$/.exec(text);
  if (skip?.[1]) return { referenceText: skip[1], edit: { type: 'skip' } };
  const lighten = /^make (.+) (?:lighter|easier)(.*)$/.exec(text);
  if (lighten) return { referenceText: `${lighten[1]}${lighten[2]}`, edit: { type: 'lighten' } };
  const [, referenceText, durationText = ''] =
    /^(?:make|change|shorten|cut|extend) (\D+?)(?: to)? (\d.*)$/.exec(text) ?? [];
  const minutes = parseMinutes(durationText, locale);
  return referenceText && minutes ? { referenceText, edit: { type: 'set_duration', minutes } } : null;
}

/** Parses "swap squats for leg press", "move today's workout to Friday" and the like. */
export function parseWorkoutEdit(text: string, options: ParseOptions): CommandOf<'edit_workout'> | null {
  const scheduleEdit = parseScheduleEdit(text, options);
  const scheduleReference = scheduleEdit && parseWorkoutReference(scheduleEdit.referenceText, options.today);
  if (scheduleReference) return { action: 'edit_workout', ...scheduleReference, edits: [scheduleEdit.edit] };

  for (const pattern of WORKOUT_SUFFIX_PATTERNS) {
    const [, editText = '', referenceText = ''] = pattern.exec(text) ?? [];
    const reference = parseWorkoutReference(referenceText, options.today);
    const edit = reference && parseExerciseEdit(editText, options);
    if (edit) return { action: 'edit_workout', ...reference, edits: [edit] };
  }
  const edit = parseExerciseEdit(text, options);
  return edit && { action: 'edit_workout', date: null, edits: [edit] };
}
