import { convertToStored, type UnitSystem, WEIGHT_UNITS } from '../../units/conversions';
import { parseNumber } from '../../units/parseNumber';
import { isInRange } from '../../units/ranges';
import { LOAD_KG_RANGE, MAX_WORKOUT_EXERCISES, REPS_RANGE, SET_COUNT_RANGE } from '../setRanges';
import { createDraftSets, type WrittenExercise } from './workoutDraft';

const MAX_LINE_LENGTH = 200;
/** A line break, a semicolon, or a comma that does not stand between digits. */
const LINE_SEPARATOR_PATTERN = /[\n;]|,(?!\d)/;
const LIST_MARKER_PATTERN = /^(?:[-•*]|\d+[.)](?!\d))\s*/;
/** "3x5", "3 × 45 s" or "3 sets of 10 reps". */
const VOLUME_PATTERN =
  /\b(\d{1,3})\s*(?:[x×*]|sets? (?:of|x))\s*(\d{1,3})\s*(?:(s|secs?|seconds?)|(mins?|minutes?)|reps?)?\b/i;
/** "100kg", "@ 62,5", "+10" or "at 225 lbs". */
const LOAD_PATTERN = /(?:[@+]|\bat\b|\bwith\b)?\s*(\d[\d.,]*)\s*(?:(kgs?|kilos?)\b|(lbs?|pounds?)\b|$)/i;
/** A rep range, an effort or a rest time, whose number would otherwise be read as a load. */
const OTHER_NUMBER_PATTERN = /\d[-–/]\d|\b(?:rpe|rir|rest|tempo|to)\s*\d/i;

/** "225 lb x 5". Without the unit, the first number could be a set count. */
const SINGLE_SET_PATTERN = /(\d[\d.,]*\s*(?:kgs?|lbs?))\s*[x×]\s*(\d{1,3})$/i;

function parseLine(typedLine: string, units: UnitSystem, locale?: string): WrittenExercise | null {
  if (typedLine.length > MAX_LINE_LENGTH) return null;
  const line = typedLine.replace(SINGLE_SET_PATTERN, '1x$2 $1');
  const volume = VOLUME_PATTERN.exec(line);
  if (!volume || OTHER_NUMBER_PATTERN.test(line)) return null;
  const [volumeText, setCountText, amountText, secondsUnit, minutesUnit] = volume;
  const remainder = line.replace(volumeText, ' ').trim();
  const [loadText = '', loadNumberText = '0', metricUnit, imperialUnit] = LOAD_PATTERN.exec(remainder) ?? [];
  const name = remainder.replace(loadText, '').replace(/^[\s:–-]+|[\s:.–-]+$/g, '');
  const load = parseNumber(loadNumberText, locale);
  if (load === null || !/\p{L}/u.test(name) || /\d/.test(name)) return null;

  const writtenUnits = imperialUnit ? 'imperial' : 'metric';
  const weightKg = convertToStored(load, WEIGHT_UNITS[metricUnit || imperialUnit ? writtenUnits : units]);
  const sets = Number(setCountText);
  const durationSeconds = secondsUnit || minutesUnit ? Number(amountText) * (minutesUnit ? 60 : 1) : null;
  const reps = durationSeconds === null ? Number(amountText) : 0;
  if (!isInRange(sets, SET_COUNT_RANGE) || !isInRange(reps, REPS_RANGE) || !isInRange(weightKg, LOAD_KG_RANGE))
    return null;
  return { name, sets: createDraftSets({ sets, reps, weightKg, durationSeconds }) };
}

/** Parses lines such as "Squat 3x5 100 kg". Returns null unless every line has that form. */
export function parseWorkoutText(text: string, units: UnitSystem, locale?: string): WrittenExercise[] | null {
  const lines = text
    .split(LINE_SEPARATOR_PATTERN)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter(Boolean);
  if (lines.length === 0 || lines.length > MAX_WORKOUT_EXERCISES) return null;
  const exercises = lines.flatMap((line) => parseLine(line, units, locale) ?? []);
  return exercises.length === lines.length ? exercises : null;
}
