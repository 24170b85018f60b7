import type { NumberRange } from '../units/ranges';

export const GOAL_TYPES = ['lose_fat', 'build_muscle', 'recomp', 'strength', 'endurance', 'fitness'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const CARDIO_ACTIVITIES = ['run', 'ride', 'walk'] as const;
export type CardioActivity = (typeof CARDIO_ACTIVITIES)[number];

/** Strength and cardio days together leave at least one rest day a week. */
export const MAX_TRAINING_DAYS_PER_WEEK = 6;

export const GOAL_TYPE_LABELS: Record<GoalType, string> = {
  lose_fat: 'Lose fat',
  build_muscle: 'Build muscle',
  recomp: 'Recomposition',
  strength: 'Get stronger',
  endurance: 'Build endurance',
  fitness: 'General fitness',
};

/** The ranges that hold for every member. `getCalorieLimit` gives a member's own lower limit. */
export const TARGET_RANGES = {
  targetKcal: { min: 1200, max: 10_000 },
  proteinG: { min: 0, max: 600 },
  carbG: { min: 0, max: 2500 },
  fatG: { min: 0, max: 600 },
} satisfies Record<string, NumberRange>;
