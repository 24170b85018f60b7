import { addDays, getWeekdayIndex, type LocalDate } from '../../dates/localDate';
import type { CardioActivity } from '../../plan/goalOptions';
import { matchExercise } from '../../training/matchExercise';
import type { CommandOf, StatedCardio, StatedExercise, StatedWorkoutEdit } from './coachCommand';
import { parseQuantity } from './parseQuantity';

/** The name that stands for the exercise on the member's screen. */
export const CURRENT_EXERCISE_NAME = 'this';

const CARDIO_FORMS: [pattern: RegExp, activity: CardioActivity | null, title: string][] = [
  [/\b(?:ran|run|running|jog|jogged)\b/, 'run', 'Run'],
  [/\b(?:rode|(?:bike )?ride|biked|cycled|cycling)\b/, 'ride', 'Ride'],
  [/\b(?:walked|walk|walking|hiked|hike)\b/, 'walk', 'Walk'],
  [/\b(?:swam|swim|swimming)\b/, null, 'Swim'],
  [/\b(?:rowed|rowing)\b/, null, 'Rowing'],
];
const WEEKDAY_NAMES = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const DAY_SOURCE = `today|tomorrow|${WEEKDAY_NAMES.join('|')}`;
const WORKOUT_SOURCE = `(?:my |the |this )?(?:next )?(?:(${DAY_SOURCE})'?s )?(?:workout|session|training|run|ride|walk)`;
const EXERCISE_PATTERN =
  /^(.*?) ?(\d+) ?(?:x|×|sets? of) ?(\d+)(?: reps)?(?: (?:of |on )?(\D+?))??(?: ?(?:at|@|with|x)? ?(\d.*))?$/;

function parseMinutes(text: string, locale: string): number | null {
  const clockTime = /^(?:(\d+):)?(\d\d):(\d\d)$/.exec(text);
  if (clockTime) return Number(clockTime[1] ?? 0) * 60 + Number(clockTime[2]) + Number(clockTime[3]) / 60;
  const duration = parseQuantity(text, ['min', 'h'], locale);
  return duration && duration.value * (duration.unit === 'h' ? 60 : 1);
}

/** Parses "ran 5 km in 28 min" or "30 minute walk". */
export function parseCardio(text: string, locale: string): StatedCardio | null {
  const form = CARDIO_FORMS.find(([pattern]) => pattern.test(text));
  if (!form) return null;
  const [pattern, activity, title] = form;
  const parts = text
    .replace(/^(?:did |went for |went )?(?:an? (?=\d))?/, '')
    .replace(pattern, ';')
    .split(/;|, |\b(?:in|for)\b/)
    .map((part) => part.trim())
    .filter((part) => part !== '' && part !== 'a');
  const [distance = null] = parts.flatMap((part) => parseQuantity(part, ['km', 'mi', 'm'], locale) ?? []);
  const [minutes = null] = parts.flatMap((part) => parseMinutes(part, locale) ?? []);
  const parsedCount = [distance, minutes].filter((value) => value !== null).length;
  return parsedCount > 0 && parsedCount === parts.length ? { activity, title, minutes, distance } : null;
}

function parseExerciseName(text: string): string | null {
  if (/^(?:this|it)(?: one| exercise)?$/.test(text)) return CURRENT_EXERCISE_NAME;
  const name = text.replace(/^(?:the|my|some) /, '');
  return matchExercise(name) ? name : null;
}

/** Parses "bench press 3x5 at 80 kg" or "3 sets of 10 push-ups". */
export function parseExercise(text: string, locale: string): StatedExercise | null {
  const [, leadingName = '', sets, reps, trailingName = '', loadText] = EXERCISE_PATTERN.exec(text) ?? [];
  const name = parseExerciseName(`${leadingName.replace(/^did\b|(?: to|:)$/g, '')} ${trailingName}`.trim());
  const load = loadText ? parseQuantity(loadText, ['kg', 'lb', null], locale) : null;
  return name && (load || !loadText) ? { name, sets: Number(sets), reps: Number(reps), load } : null;
}

/** Returns the next date with `dayName`, today included. */
function resolveDayName(dayName: string, today: LocalDate): LocalDate {
  if (!WEEKDAY_NAMES.includes(dayName)) return addDays(today, dayName === 'tomorrow' ? 1 : 0);
  return addDays(today, (WEEKDAY_NAMES.indexOf(dayName) - getWeekdayIndex(today) + 7) % 7);
}

function parseExerciseEdit(text: string, locale: string): StatedWorkoutEdit | null {
  const [, verb = '', object = ''] = /^(\w+) (?:out )?(.+)$/.exec(text) ?? [];
  const [subjectText = '', complement] = object.split(/ (?:for|with|to) /);
  const name = parseExerciseName(subjectText);
  const replacementName = complement ? parseExerciseName(complement) : null;
  const unspecifiedExercise = name ? { name, sets: null, reps: null, load: null } : null;

  if (name && ['swap', 'replace', 'switch', 'change'].includes(verb) && (replacementName || !complement))
    return { type: 'swap', name, replacementName };
  if (name && ['remove', 'skip', 'drop'].includes(verb) && !complement) return { type: 'remove', name };
  if (verb === 'add') {
    const exercise = parseExercise(object, locale) ?? (complement ? null : unspecifiedExercise);
    return exercise && { type: 'add', ...exercise };
  }
  if (!['set', 'change', 'make', 'lower', 'raise', 'drop'].includes(verb)) return null;
  const load = parseQuantity(complement ?? '', ['kg', 'lb'], locale);
  const exercise = unspecifiedExercise && load ? { ...unspecifiedExercise, load } : parseExercise(object, locale);
  return exercise && { type: 'update', ...exercise };
}

/** Parses "swap squats for leg press", "move today's workout to Friday" and the like. */
export function parseWorkoutEdit(text: string, today: LocalDate, locale: string): CommandOf<'edit_workout'> | null {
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
  const edit = parseExerciseEdit(text.slice(0, suffix?.index), locale);
  return edit && createCommand(suffix?.[1] ?? suffix?.[2], edit);
}
