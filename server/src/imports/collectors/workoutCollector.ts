import { setImmediate } from 'node:timers/promises';
import { truncateText } from '@core/text/truncateText';

import { getNameKey } from '@core/imports/importItems';
import { isInRangeInEveryUnit } from '@core/imports/importUnits';
import type { ImportedExercise, ImportedSet, ImportedWorkout } from '@core/records/schemas/importPreview';
import { matchExercise } from '@core/training/matchExercise';
import { LOAD_KG_RANGE } from '@core/training/setRanges';
import { DEFAULT_WORKOUT_TITLE } from '@core/training/workoutRecords';

import { Problem } from '../../http/problem';
import { MAX_NOTE_LENGTH, readWorkoutRow, type WorkoutRow } from './readWorkoutRow';
import type { RowCollector } from './rowCollector';

const MAX_WORKOUT_COUNT = 100_000;
const MAX_EXERCISE_COUNT = 5000;
const MAX_SETS_PER_WORKOUT = 1000;

/** The files repeat a note on each row that it applies to. */
function appendNote(workout: ImportedWorkout, note: string): void {
  const notes = workout.note?.split('\n') ?? [];
  if (!notes.includes(note)) workout.note = truncateText([...notes, note].join('\n'), MAX_NOTE_LENGTH);
}

async function matchExercises(names: readonly string[]): Promise<ImportedExercise[]> {
  const exercises: ImportedExercise[] = [];
  for (const name of names) {
    // A match takes milliseconds, so thousands in a row would block the event loop.
    await setImmediate();
    exercises.push({ name, exerciseId: matchExercise(name)?.id ?? null });
  }
  return exercises;
}

/** Groups sets into workouts by their start time, so the rows can be in any order. */
export function createWorkoutCollector(): RowCollector {
  const workoutsByStart = new Map<string, ImportedWorkout>();
  const exerciseIndexesByKey = new Map<string, number>();
  const exerciseNames: string[] = [];

  function findOrCreateWorkout({ localDate, timeOfDay }: WorkoutRow): ImportedWorkout {
    const start = localDate + timeOfDay;
    const workout = workoutsByStart.get(start) ?? {
      localDate,
      timeOfDay,
      title: '',
      durationSeconds: null,
      note: null,
      sets: [],
    };
    workoutsByStart.set(start, workout);
    if (workoutsByStart.size > MAX_WORKOUT_COUNT)
      throw new Problem(413, 'import_too_long', `The file exceeds ${MAX_WORKOUT_COUNT} workouts`);
    return workout;
  }

  function findOrCreateExerciseIndex(name: string): number {
    const key = getNameKey(name);
    const exerciseIndex = exerciseIndexesByKey.get(key) ?? exerciseNames.push(name) - 1;
    exerciseIndexesByKey.set(key, exerciseIndex);
    if (exerciseNames.length > MAX_EXERCISE_COUNT)
      throw new Problem(413, 'import_too_long', `The file exceeds ${MAX_EXERCISE_COUNT} exercise names`);
    return exerciseIndex;
  }

  return {
    addRow(row) {
      const workoutRow = readWorkoutRow(row);
      const workout = findOrCreateWorkout(workoutRow);
      workout.title ||= workoutRow.title;
      workout.durationSeconds ??= workoutRow.durationSeconds;
      for (const note of workoutRow.notes) appendNote(workout, note);
      if (!workoutRow.set) return;
      if (workout.sets.length === MAX_SETS_PER_WORKOUT) row.skipRow('too_many_sets');
      const set: ImportedSet = { exerciseIndex: findOrCreateExerciseIndex(workoutRow.exerciseName), ...workoutRow.set };
      if (!isInRangeInEveryUnit(set, LOAD_KG_RANGE)) set.line = row.line;
      workout.sets.push(set);
    },
    async getContent() {
      const workouts = [...workoutsByStart.values()].filter(({ sets }) => sets.length > 0);
      for (const workout of workouts) workout.title ||= DEFAULT_WORKOUT_TITLE;
      return { workouts, exercises: await matchExercises(exerciseNames) };
    },
  };
}
