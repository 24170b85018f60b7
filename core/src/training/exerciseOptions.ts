const UPPER_BODY_MUSCLES = [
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

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  abs: 'Abs',
  traps: 'Traps',
  upper_back: 'Upper back',
  lower_back: 'Lower back',
  glutes: 'Glutes',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  adductors: 'Adductors',
  calves: 'Calves',
};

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

export const EQUIPMENT_LABELS: Record<EquipmentType, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  cable: 'Cable',
  machine: 'Machine',
  smith: 'Smith machine',
  band: 'Band',
  suspension: 'Suspension',
  bodyweight: 'Bodyweight',
  other: 'Other',
};

export const EXERCISE_MEASURES = ['weight_reps', 'reps', 'duration', 'distance'] as const;
export type ExerciseMeasure = (typeof EXERCISE_MEASURES)[number];

export const MEASURE_LABELS: Record<ExerciseMeasure, string> = {
  weight_reps: 'Weight and reps',
  reps: 'Reps',
  duration: 'Time',
  distance: 'Distance',
};

const UNWEIGHTED_EQUIPMENT: readonly EquipmentType[] = ['bodyweight', 'band', 'suspension'];

export function getDefaultMeasure(equipment: EquipmentType): ExerciseMeasure {
  return UNWEIGHTED_EQUIPMENT.includes(equipment) ? 'reps' : 'weight_reps';
}

export const MOVEMENT_PATTERNS = [
  'squat',
  'hinge',
  'lunge',
  'hip_extension',
  'hip_flexion',
  'hip_abduction',
  'hip_adduction',
  'knee_extension',
  'knee_flexion',
  'calf_raise',
  'horizontal_push',
  'vertical_push',
  'horizontal_pull',
  'vertical_pull',
  'chest_fly',
  'reverse_fly',
  'pullover',
  'shoulder_raise',
  'shoulder_rotation',
  'shrug',
  'elbow_flexion',
  'elbow_extension',
  'grip',
  'neck',
  'trunk_flexion',
  'trunk_rotation',
  'trunk_stability',
  'side_bend',
  'carry',
  'olympic',
  'jump',
  'throw',
  'conditioning',
  'cardio',
  'mobility',
] as const;
export type MovementPattern = (typeof MOVEMENT_PATTERNS)[number];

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
