import type { LocalDate, TimeOfDay } from '@core/dates/localDate';
import type { ImportedSet } from '@core/records/schemas/importPreview';
import {
  DISTANCE_METERS_RANGE,
  DURATION_SECONDS_RANGE,
  LOAD_KG_RANGE,
  REPS_RANGE,
  RPE_RANGE,
} from '@core/training/setRanges';
import { isInRange, type NumberRange } from '@core/units/ranges';

import type { DataRow } from '../csv/dataRow';

export const MAX_NOTE_LENGTH = 4000;
const MAX_NAME_LENGTH = 200;

/** A longer workout is one whose timer was left running, so its duration is unknown. */
const PLAUSIBLE_WORKOUT_SECONDS: NumberRange = { min: 1, max: 8 * 3600 };
const NON_NEGATIVE_RANGE: NumberRange = { min: 0, max: Infinity };

const WARM_UP_PATTERN = /^(w|warm[ _-]?up)\.?$/i;
const WORKING_SET_PATTERN = /^(\d.*|d|f|normal|drop[ _-]?set|failure|)\.?$/i;
/** Strong writes rest timers and notes as rows of their own. */
const NON_SET_PATTERN = /timer|^(rest|ruhe|pause|note|notiz)/i;

export interface WorkoutRow {
  localDate: LocalDate;
  timeOfDay: TimeOfDay;
  title: string;
  durationSeconds: number | null;
  notes: string[];
  exerciseName: string;
  /** Null for a rest timer or a note. */
  set: Omit<ImportedSet, 'line' | 'exerciseIndex'> | null;
}

/** Strong writes 0 for a value that does not apply, so zeros are omitted. */
function readSet(row: DataRow): WorkoutRow['set'] {
  const setType = row.readValue('setType');
  if (NON_SET_PATTERN.test(setType)) return null;
  const isWarmUp = WARM_UP_PATTERN.test(setType);
  if (!isWarmUp && !WORKING_SET_PATTERN.test(setType)) row.skipRow('unknown_set_type', 'setType');

  const weight = row.readQuantity('weight', LOAD_KG_RANGE);
  const distance = row.readQuantity('distance', DISTANCE_METERS_RANGE);
  const set = {
    weightKg: weight.storedValue || undefined,
    unitlessWeight: weight.unitlessValue,
    reps: row.readNumber('reps', REPS_RANGE) || undefined,
    rpe: row.readNumber('rpe', NON_NEGATIVE_RANGE) || undefined,
    isWarmUp: isWarmUp || undefined,
    durationSeconds: row.readSeconds('setDuration', DURATION_SECONDS_RANGE) || undefined,
    distanceMeters: distance.storedValue || undefined,
    unitlessDistance: distance.unitlessValue,
  };
  if (set.reps && !Number.isInteger(set.reps)) row.skipRow('out_of_range', 'reps');
  if (set.rpe && !isInRange(set.rpe, RPE_RANGE)) row.skipRow('out_of_range', 'rpe');
  if (!(set.reps ?? set.durationSeconds ?? set.distanceMeters ?? set.unitlessDistance)) row.skipRow('empty_set');
  return set;
}

function readWorkoutSeconds(row: DataRow, startDate: LocalDate, startTime: TimeOfDay): number | null {
  const end = row.hasColumn('endDate') ? row.readOptionalDate('endDate') : null;
  const seconds = end?.timeOfDay
    ? (Date.parse(`${end.localDate}T${end.timeOfDay}Z`) - Date.parse(`${startDate}T${startTime}Z`)) / 1000
    : row.readSeconds('workoutDuration', NON_NEGATIVE_RANGE);
  return seconds && isInRange(seconds, PLAUSIBLE_WORKOUT_SECONDS) ? seconds : null;
}

/** Each row holds one set and repeats the fields of its workout. */
export function readWorkoutRow(row: DataRow): WorkoutRow {
  const { localDate, timeOfDay } = row.readDate();
  // The start time identifies a workout, so a copy without it would be imported a second time.
  if (!timeOfDay) row.skipRow('missing_time', 'date');
  const exerciseName = row.readText('exercise', MAX_NAME_LENGTH) || row.skipRow('missing_value', 'exercise');
  const exerciseNote = row.readText('exerciseNote', MAX_NOTE_LENGTH);
  return {
    localDate,
    timeOfDay,
    title: row.readText('title', MAX_NAME_LENGTH),
    durationSeconds: readWorkoutSeconds(row, localDate, timeOfDay),
    notes: [row.readText('workoutNote', MAX_NOTE_LENGTH), exerciseNote && `${exerciseName}: ${exerciseNote}`].filter(
      Boolean,
    ),
    exerciseName,
    set: exerciseName.toLowerCase() === 'rest timer' ? null : readSet(row),
  };
}
