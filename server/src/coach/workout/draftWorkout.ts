import { parseWorkoutText } from '@core/training/capture/parseWorkoutText';
import { matchWrittenExercises, type WorkoutDraft } from '@core/training/capture/workoutDraft';
import { DISTANCE_METERS_RANGE, LOAD_KG_RANGE } from '@core/training/setRanges';
import { DEFAULT_WORKOUT_TITLE, type SetValues } from '@core/training/workoutRecords';
import { convertToStored, DISTANCE_UNITS, type UnitSystem, WEIGHT_UNITS } from '@core/units/conversions';
import { isInRange } from '@core/units/ranges';

import { Problem } from '../../http/problem';
import { loadImages } from '../../media/mediaStore';
import type { Services } from '../../services';
import { findRecord, listRecords } from '../../sync/readRecords';
import { callCoachModel } from '../model/callModel';
import type { SetGroup } from './tasks';

const UNIT_SYSTEMS_BY_SYMBOL = { kg: 'metric', km: 'metric', lb: 'imperial', mi: 'imperial' } as const;

interface WorkoutRequest {
  text?: string;
  mediaIds?: readonly string[];
  locale?: string;
}

/** Returns 0, which the draft shows as no weight, for a missing or out-of-range `weight`. */
function convertWeight(weight: SetGroup['weight'], units: UnitSystem): number {
  if (!weight) return 0;
  const weightKg = convertToStored(
    weight.amount,
    WEIGHT_UNITS[weight.unit ? UNIT_SYSTEMS_BY_SYMBOL[weight.unit] : units],
  );
  return isInRange(weightKg, LOAD_KG_RANGE) ? weightKg : 0;
}

function convertDistance(distance: SetGroup['distance'], units: UnitSystem): number | null {
  if (!distance) return null;
  const { amount, unit } = distance;
  const meters =
    unit === 'm' ? amount : convertToStored(amount, DISTANCE_UNITS[unit ? UNIT_SYSTEMS_BY_SYMBOL[unit] : units]);
  return isInRange(meters, DISTANCE_METERS_RANGE) ? meters : null;
}

function expandSetGroup(group: SetGroup, units: UnitSystem): SetValues[] {
  return Array.from({ length: group.count }, () => ({
    reps: group.reps ?? 0,
    weightKg: convertWeight(group.weight, units),
    rpe: group.rpe,
    isWarmUp: group.isWarmUp,
    durationSeconds: group.durationSeconds,
    distanceMeters: convertDistance(group.distance, units),
  }));
}

/** Turns images or text into a draft matched to the library. Throws a 422 problem when they hold no workout. */
export async function draftWorkout(
  services: Services,
  userId: string,
  { text, mediaIds = [], locale }: WorkoutRequest,
): Promise<WorkoutDraft> {
  const [profile, customExercises, images] = await Promise.all([
    findRecord(services.pool, userId, 'profiles', userId),
    listRecords(services.pool, userId, 'exercises'),
    loadImages(services, userId, mediaIds),
  ]);
  const units = profile?.units ?? 'metric';

  const parsedExercises = text && images.length === 0 ? parseWorkoutText(text, units, locale) : null;
  if (parsedExercises) {
    return {
      title: DEFAULT_WORKOUT_TITLE,
      exercises: matchWrittenExercises(parsedExercises, customExercises),
      cardio: null,
    };
  }

  const { title, exercises, cardio } = await callCoachModel(services, userId, (model) =>
    model.extractWorkout({ text: text ?? null, images }),
  );
  const draft = { title: title?.trim() || DEFAULT_WORKOUT_TITLE, exercises: [], cardio: null };
  if (exercises.length > 0) {
    const writtenExercises = exercises.map(({ name, setGroups }) => ({
      name,
      sets: setGroups.flatMap((group) => expandSetGroup(group, units)),
    }));
    return { ...draft, exercises: matchWrittenExercises(writtenExercises, customExercises) };
  }
  if (!cardio) throw new Problem(422, 'workout_not_found', 'text and mediaIds hold no workout');
  const { activity, durationSeconds, distance } = cardio;
  return { ...draft, cardio: { activity, durationSeconds, distanceMeters: convertDistance(distance, units) } };
}
