import type { NumberRange } from '../units/ranges';

export const LOAD_KG_RANGE: NumberRange = { min: 0, max: 500 };
export const REPS_RANGE: NumberRange = { min: 0, max: 100 };
export const RPE_RANGE: NumberRange = { min: 1, max: 10 };
export const SET_COUNT_RANGE: NumberRange = { min: 1, max: 20 };
export const DURATION_SECONDS_RANGE: NumberRange = { min: 0, max: 172_800 };
export const DISTANCE_METERS_RANGE: NumberRange = { min: 0, max: 1_000_000 };
export const MAX_WORKOUT_EXERCISES = 50;
