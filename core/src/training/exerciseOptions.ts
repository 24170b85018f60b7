export const UPPER_BODY_MUSCLES = [
  'chest',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'abs',
  'traps',
  'upper_back',
] as const;
export const LOWER_BODY_MUSCLES = ['lower_back', 'glutes', 'quads', 'hamstrings', 'adductors', 'calves'] as const;
export const MUSCLES = [...UPPER_BODY_MUSCLES, ...LOWER_BODY_MUSCLES] as const;
export type Muscle = (typeof MUSCLES)[number];

export const EQUIPMENT_TYPES = [
  'barbell',
  'dumbbell',
  'kettlebell',
  'cable',
  'machine',
  'smith',
  'band',
  'suspension',
  'bodyweight',
  'other',
] as const;
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];

export const EXERCISE_MEASURES = ['weight_reps', 'reps', 'duration', 'distance'] as const;
export type ExerciseMeasure = (typeof EXERCISE_MEASURES)[number];

/** The fields that built-in and custom exercises share. */
export interface Exercise {
  /** A kebab-case slug for a built-in exercise; a UUID for a custom one. */
  id: string;
  name: string;
  primaryMuscle: Muscle;
  secondaryMuscles: Muscle[];
  equipment: EquipmentType;
  measure: ExerciseMeasure;
  demoUrl: string | null;
  custom: boolean;
}
