import type { CardioActivity } from '../../plan/goalOptions';
import type { WorkoutDraft } from '../../training/capture/workoutDraft';
import { DISTANCE_UNITS } from '../../units/conversions';
import type { ParseOptions } from './coachCommand';
import { parseQuantity } from './parseQuantity';
import { convertQuantity } from './quantity';

const CARDIO_FORMS: [pattern: RegExp, activity: CardioActivity | null, title: string][] = [
  [/\b(?:ran|run|running|jog|jogged)\b/, 'run', 'Run'],
  [/\b(?:rode|(?:bike )?ride|biked|cycled|cycling)\b/, 'ride', 'Ride'],
  [/\b(?:walked|walk|walking|hiked|hike)\b/, 'walk', 'Walk'],
  [/\b(?:swam|swim|swimming)\b/, null, 'Swim'],
  [/\b(?:rowed|rowing)\b/, null, 'Rowing'],
  [/\b(?:on the )?elliptical\b/, null, 'Elliptical'],
  [/\byoga\b/, null, 'Yoga'],
];

/** Applied in order, they reduce a sentence to its activity and its quantities. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  [/\b(?:an? )?half[ -]marathon\b/, '21098 m'],
  [/\b(?:an? )?marathon\b/, '42195 m'],
  [/\b(?:an? )?(?:easy|long|short|quick|slow|brisk|tempo|interval|recovery|trail|morning|evening)\b ?/g, ''],
  [/\b(?:(?:on (?:the|a) )?treadmill|outside|outdoors|indoors)\b/, ''],
  [/^(?:did |finished |completed |went for |went )?(?:an? (?=\d))?/, ''],
  [/\bin (\d+) ?m? ?$/, 'in $1 min'],
  [/(\d ?(?:k|km|mi|miles?)) (?=\d)/, '$1;'],
];

/** Up to this distance "7:30" is minutes and seconds; otherwise it is hours and minutes. */
const MAX_SHORT_DISTANCE_METERS = 3000;
const CLOCK_TIME_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
const MINUTES_AND_SECONDS_PATTERN = /^(\d+) ?(?:m|mins?|minutes) ?([0-5]?\d) ?(?:s|secs?|seconds)$/;
const PACE_PATTERN = /^(\d+):([0-5]\d) ?(?:min)? ?(?:\/|per )(km|mi|mile)(?: pace)?$/;

export function parseMinutes(text: string, locale: string): number | null {
  const duration = parseQuantity(text, ['min', 'h'], locale);
  return duration && duration.value * (duration.unit === 'h' ? 60 : 1);
}

function parseClockSeconds(text: string, distanceMeters: number | null): number | null {
  const [, first, second, third] = CLOCK_TIME_PATTERN.exec(text) ?? [];
  if (first === undefined) return null;
  const leadingValue = Number(first) * 60 + Number(second);
  if (third !== undefined) return leadingValue * 60 + Number(third);
  const startsWithHours = Number(first) < 10 && (distanceMeters ?? Infinity) > MAX_SHORT_DISTANCE_METERS;
  return startsWithHours ? leadingValue * 60 : leadingValue;
}

/** Parses a duration, or a pace that gives one over `distanceMeters`. */
function parseSeconds(text: string, distanceMeters: number | null, locale: string): number | null {
  const pace = PACE_PATTERN.exec(text);
  if (pace && distanceMeters !== null) {
    const { storedPerUnit } = DISTANCE_UNITS[pace[3] === 'km' ? 'metric' : 'imperial'];
    return Math.round(((Number(pace[1]) * 60 + Number(pace[2])) * distanceMeters) / storedPerUnit);
  }
  const exactTime = MINUTES_AND_SECONDS_PATTERN.exec(text);
  if (exactTime) return Number(exactTime[1]) * 60 + Number(exactTime[2]);
  const minutes = parseMinutes(text, locale);
  return minutes === null ? parseClockSeconds(text, distanceMeters) : Math.round(minutes * 60);
}

/** Parses the lowercase "ran 5 km in 28 min" or "30 minute walk"; null if any word is left over. */
export function parseCardio(text: string, { units, locale }: ParseOptions): WorkoutDraft | null {
  const form = CARDIO_FORMS.find(([pattern]) => pattern.test(text));
  if (!form) return null;
  const [activityPattern, activity, title] = form;
  const parts = REPLACEMENTS.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .replace(activityPattern, ';')
    .split(/;|, |: |\b(?:in|for|of|at)\b/)
    .map((part) => part.trim())
    .filter((part) => part !== '' && part !== 'a');
  const [distance = null] = parts.flatMap((part) => parseQuantity(part, ['km', 'mi', 'm'], locale) ?? []);
  const distanceMeters = distance && convertQuantity(distance, DISTANCE_UNITS[units]);
  const [durationSeconds = null] = parts.flatMap((part) => parseSeconds(part, distanceMeters, locale) ?? []);
  const parsedCount = [distanceMeters, durationSeconds].filter((value) => value !== null).length;
  // "At 6:30" without a distance unit is a time of day or a pace.
  const hasAmbiguousTime = /\bat \d+:\d\d(?! ?(?:min)? ?(?:\/|per ))/.test(text);
  if (parsedCount === 0 || parsedCount !== parts.length || hasAmbiguousTime) return null;
  return { title, exercises: [], cardio: { activity, durationSeconds, distanceMeters } };
}
