import { addDays, getWeekdayIndex, type LocalDate } from '../../dates/localDate';
import type { CardioActivity } from '../../plan/goalOptions';
import { parseWorkoutText } from '../../training/capture/parseWorkoutText';
import { getDraftTarget, matchWrittenExercises, type WorkoutDraft } from '../../training/capture/workoutDraft';
import { matchExercise } from '../../training/matchExercise';
import { DEFAULT_WORKOUT_TITLE } from '../../training/workoutRecords';
import { DISTANCE_UNITS } from '../../units/conversions';
import type { CommandOf, ParseOptions, StatedExercise, StatedWorkoutEdit } from './coachCommand';
import { parseQuantity } from './parseQuantity';
import { convertQuantity } from './quantity';

/** The name that stands for the exercise on the member's screen. */
export const CURRENT_EXERCISE_NAME = 'this';

const CARDIO_FORMS: [pattern: RegExp, activity: CardioActivity | null, title: string][] = [
  [/\b(?:ran|run|running|jog|jogged)\b/, 'run', 'Run'],
  [/\b(?:rode|(?:bike )?ride|biked|cycled|cycling)\b/, 'ride', 'Ride'],
  [/\b(?:walked|walk|walking|hiked|hike)\b/, 'walk', 'Walk'],
  [/\b(?:swam|swim|swimming)\b/, null, 'Swim'],
  [/\b(?:rowed|rowing)\b/, null, 'Rowing'],
  [/\b(?:on the )?elliptical\b/, null, 'Elliptical'],
  [/\byoga\b/, null, 'Yoga'],
];
const WEEKDAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const DAY_SOURCE = `today|tomorrow|${WEEKDAY_NAMES.join('|')}`;
const WORKOUT_SOURCE = `(?:my |the |this )?(?:next )?(?:(${DAY_SOURCE})'?s )?(?:workout|session|training|run|ride|walk)`;

function parseMinutes(text: string, locale: string): number | null {
  const clockTime = /^(?:(\d+):)?(\d\d):(\d\d)$/.exec(text);
  if (clockTime) return Number(clockTime[1] ?? 0) * 60 + Number(clockTime[2]) + Number(clockTime[3]) / 60;
  const duration = parseQuantity(text, ['min', 'h'], locale);
  return duration && duration.value * (duration.unit === 'h' ? 60 : 1);
}

/** Parses "ran 5 km in 28 min" or "30 minute walk". */
export function parseCardio(text: string, { units, locale }: ParseOptions): WorkoutDraft | null {
  const form = CARDIO_FORMS.find(([pattern]) => pattern.test(text));
  if (!form) return null;
  const [pattern, activity, title] = form;
  const parts = text
    .replace(/^(?:did |went for |went )?(?:an? (?=\d))?/, '')
    .replace(pattern, ';')
    .split(/;|, |\b(?:in|for|of)\b/)
    .map((part) => part.trim())
    .filter((part) => part !== '' && part !== 'a');
  const [distance = null] = parts.flatMap((part) => parseQuantity(part, ['km', 'mi', 'm'], locale) ?? []);
  const [minutes = null] = parts.flatMap((part) => parseMinutes(part, locale) ?? []);
  const parsedCount = [distance, minutes].filter((value) => value !== null).length;
  if (parsedCount === 0 || parsedCount !== parts.length) return null;
  const durationSeconds = minutes === null ? null : Math.round(minutes * 60);
  const distanceMeters = distance && convertQuantity(distance, DISTANCE_UNITS[units]);
  return { title, exercises: [], cardio: { activity, durationSeconds, distanceMeters } };
}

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
function resolveDayName(dayName: string, today: LocalDate): LocalDate {
  if (!WEEKDAY_NAMES.includes(dayName)) return addDays(today, dayName === 'tomorrow' ? 1 : 0);
  return addDays(today, (WEEKDAY_NAMES.indexOf(dayName) - getWeekdayIndex(today) + 7) % 7);
}

function parseExerciseEdit(text: string, options: ParseOptions): StatedWorkoutEdit | null {
  const [, verb = '', object = ''] = /^(\w+) (?:out )?(.+)$/.exec(text) ?? [];
  const [subjectText = '', complement] = object.split(/ (?:for|with|to) /);
  const name = parseExerciseName(subjectText);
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
  const load = parseQuantity(complement ?? '', ['kg', 'lb'], options.locale);
  const exercise = unspecifiedExercise && load ? { ...unspecifiedExercise, load } : parseExercise(object, options);
  return exercise && { type: 'update', ...exercise };
}

/** Parses "swap squats for leg press", "move today's workout to Friday" and the like. */
export function parseWorkoutEdit(text: string, options: ParseOptions): CommandOf<'edit_workout'> | null {
  const { today } = options;
  const createCommand = (dayName: string | undefined, edit: StatedWorkoutEdit): CommandOf<'edit_workout'> => ({
    action: 'edit_workout',
    date: dayName ? resolveDayName(dayName, today) : null,
    edits: [edit],
  });

  const move = new RegExp(`^(?:move|push|reschedule) ${WORKOUT_SOURCE} to (${DAY_SOURCE})$`).exec(text);
  if (move?.[2]) return createCommand(move[1], { type: 'move', date: resolveDayName(move[2], today) });
  const skip = new RegExp(`^(?:skip|cancel) ${WORKOUT_SOURCE}(?: (${DAY_SOURCE}))?$`).exec(text);
  if (skip) return createCommand(skip[1] ?? skip[2], { type: 'skip' });
  const lighten = new RegExp(`^make (?:${WORKOUT_SOURCE}|(${DAY_SOURCE})) (?:lighter|easier)$`).exec(text);
  if (lighten) return createCommand(lighten[1] ?? lighten[2], { type: 'lighten' });

  const suffix = new RegExp(`(?: (?:to|from|in) ${WORKOUT_SOURCE})?(?: (?:on |for |to |from )?(${DAY_SOURCE}))?$`).exec(
    text,
  );
  const edit = parseExerciseEdit(text.slice(0, suffix?.index), options);
  return edit && createCommand(suffix?.[1] ?? suffix?.[2], edit);
}
