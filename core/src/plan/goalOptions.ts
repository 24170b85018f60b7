export const GOAL_TYPES = ['lose_fat', 'build_muscle', 'recomp', 'strength', 'endurance', 'fitness'] as const;
export type GoalType = (typeof GOAL_TYPES)[number];

export const CARDIO_ACTIVITIES = ['run', 'ride', 'walk'] as const;
export type CardioActivity = (typeof CARDIO_ACTIVITIES)[number];

/** Strength and cardio days together leave at least one rest day a week. */
export const MAX_TRAINING_DAYS_PER_WEEK = 6;
