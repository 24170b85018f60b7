import { CARDIO_ACTIVITIES } from '@core/plan/goalOptions';
import { createNumberSchema } from '@core/records/schemas/fields';
import {
  DURATION_SECONDS_RANGE,
  MAX_WORKOUT_EXERCISES,
  REPS_RANGE,
  RPE_RANGE,
  SET_COUNT_RANGE,
} from '@core/training/setRanges';
import { z } from 'zod';

import type { CoachTask } from '../model/task';

interface WorkoutTaskInput {
  text: string | null;
  images: Buffer[];
}

const durationSchema = createNumberSchema(DURATION_SECONDS_RANGE).int().nullable();
const distanceSchema = z.object({ amount: z.number().min(0), unit: z.enum(['m', 'km', 'mi']).nullable() }).nullable();

const setGroupSchema = z.object({
  count: createNumberSchema(SET_COUNT_RANGE).int(),
  reps: createNumberSchema(REPS_RANGE).int().nullable(),
  weight: z.object({ amount: z.number().min(0), unit: z.enum(['kg', 'lb']).nullable() }).nullable(),
  durationSeconds: durationSchema,
  distance: distanceSchema,
  rpe: createNumberSchema(RPE_RANGE).nullable(),
  isWarmUp: z.boolean(),
});
export type SetGroup = z.infer<typeof setGroupSchema>;

const extractedWorkoutSchema = z.object({
  title: z.string().max(200).nullable(),
  exercises: z
    .array(z.object({ name: z.string().min(1).max(200), setGroups: z.array(setGroupSchema).max(SET_COUNT_RANGE.max) }))
    .max(MAX_WORKOUT_EXERCISES),
  cardio: z
    .object({
      activity: z.enum(CARDIO_ACTIVITIES).nullable(),
      durationSeconds: durationSchema,
      distance: distanceSchema,
    })
    .nullable(),
});
export type ExtractedWorkout = z.infer<typeof extractedWorkoutSchema>;

const extractWorkout: CoachTask<WorkoutTaskInput, ExtractedWorkout> = {
  outputSchema: extractedWorkoutSchema,
  instructions: `Transcribe the workout in the images or in "text": a whiteboard, a notebook, another app's screenshot or a cardio machine's display. Copy only what is stated; every other field is null.
- title: the workout's own heading.
- exercises: in the written order. name is as written, with its equipment and without numbers.
- setGroups: one for each run of identical sets. "3x5 100" is count 3, reps 5, weight 100. For a range of reps use its lower end. The list is empty when no sets are stated.
- weight and distance: the written amount and unit, unconverted. unit is null when none is written. A percentage is not a weight.
- cardio: only when the whole workout is one continuous cardio session; exercises is then empty. activity is null unless it is a run, ride or walk.
When there is no workout, exercises is empty and cardio is null.`,
};

export const workoutTasks = { extractWorkout };
