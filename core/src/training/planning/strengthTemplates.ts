import type { EquipmentSet } from '../../profile/profileOptions';

export type SlotRole = 'main' | 'secondary' | 'accessory' | 'hold';

/** An exercise id, or the ids for beginners and for everyone else. */
type ExerciseChoice = string | [beginnerId: string, experiencedId: string];

export interface ExerciseSlot extends Record<EquipmentSet, ExerciseChoice> {
  role: SlotRole;
}

interface StrengthTemplate {
  title: string;
  slots: ExerciseSlot[];
}

function createSlot(
  role: SlotRole,
  gym: ExerciseChoice,
  dumbbells: ExerciseChoice,
  bodyweight: ExerciseChoice,
): ExerciseSlot {
  return { role, gym, dumbbells, bodyweight };
}

// The dumbbell and bodyweight choices need no bench or pull-up bar.
const SQUAT = createSlot('main', 'back-squat', 'goblet-squat', 'bodyweight-squat');
const SECOND_SQUAT = createSlot('secondary', 'leg-press', 'dumbbell-squat', 'bodyweight-squat');
const DEADLIFT = createSlot('main', 'deadlift', 'dumbbell-deadlift', [
  'bodyweight-good-morning',
  'single-leg-romanian-deadlift',
]);
const HINGE = createSlot('secondary', 'romanian-deadlift', 'dumbbell-romanian-deadlift', DEADLIFT.bodyweight);
const LUNGE = createSlot('secondary', 'dumbbell-reverse-lunge', 'dumbbell-reverse-lunge', [
  'split-squat',
  'reverse-lunge',
]);
const GLUTES = createSlot('accessory', 'barbell-hip-thrust', 'dumbbell-glute-bridge', [
  'glute-bridge',
  'single-leg-glute-bridge',
]);
const HAMSTRINGS = createSlot('accessory', 'lying-leg-curl', GLUTES.dumbbells, GLUTES.bodyweight);
const CALVES = createSlot('accessory', 'standing-calf-raise', 'dumbbell-calf-raise', [
  'bodyweight-calf-raise',
  'single-leg-calf-raise',
]);
const CHEST_PRESS = createSlot('main', 'bench-press', 'dumbbell-floor-press', ['knee-push-up', 'push-up']);
const SECOND_PRESS = createSlot(
  'secondary',
  'incline-dumbbell-press',
  ['knee-push-up', 'push-up'],
  ['incline-push-up', 'decline-push-up'],
);
const OVERHEAD_PRESS = createSlot('main', 'overhead-press', 'dumbbell-shoulder-press', [
  'incline-push-up',
  'pike-push-up',
]);
const ROW = createSlot('secondary', ['seated-cable-row', 'barbell-row'], 'bent-over-dumbbell-row', 'table-row');
const PULLDOWN = createSlot('secondary', 'lat-pulldown', 'single-arm-dumbbell-row', 'table-row');
const SECOND_ROW = createSlot('secondary', 'seated-cable-row', 'bent-over-dumbbell-row', 'superman');
const SIDE_DELTS = createSlot('accessory', 'dumbbell-lateral-raise', 'dumbbell-lateral-raise', 'prone-y-raise');
const REAR_DELTS = createSlot('accessory', 'face-pull', 'dumbbell-reverse-fly', 'prone-y-raise');
const BICEPS = createSlot('accessory', 'dumbbell-curl', 'dumbbell-curl', 'bird-dog');
const TRICEPS = createSlot('accessory', 'triceps-pushdown', 'dumbbell-overhead-triceps-extension', [
  'dead-bug',
  'diamond-push-up',
]);
const ABS = createSlot(
  'accessory',
  ['dead-bug', 'hanging-knee-raise'],
  ['dead-bug', 'lying-leg-raise'],
  ['dead-bug', 'lying-leg-raise'],
);
const PLANK = createSlot('hold', 'plank', 'plank', 'plank');

const FULL_BODY_A = [SQUAT, CHEST_PRESS, HINGE, ROW, PLANK];
const FULL_BODY_B = [DEADLIFT, OVERHEAD_PRESS, SECOND_SQUAT, PULLDOWN, ABS];
const FULL_BODY_C = [SQUAT, SECOND_PRESS, HINGE, ROW, BICEPS];
const UPPER_A = [CHEST_PRESS, ROW, OVERHEAD_PRESS, REAR_DELTS, BICEPS, TRICEPS];
const UPPER_B = [SECOND_PRESS, PULLDOWN, SECOND_ROW, SIDE_DELTS, BICEPS, TRICEPS];
const LOWER_A = [SQUAT, HINGE, LUNGE, CALVES, PLANK];
const LOWER_B = [DEADLIFT, SECOND_SQUAT, HAMSTRINGS, CALVES, ABS];
const PUSH_A = [CHEST_PRESS, SECOND_PRESS, SIDE_DELTS, TRICEPS, PLANK];
const PUSH_B = [OVERHEAD_PRESS, CHEST_PRESS, SIDE_DELTS, TRICEPS, PLANK];
const PULL_A = [PULLDOWN, SECOND_ROW, REAR_DELTS, BICEPS, ABS];
const PULL_B = [ROW, REAR_DELTS, BICEPS, GLUTES, ABS];

function createSplit(slotsByTitle: Record<string, ExerciseSlot[]>): StrengthTemplate[] {
  return Object.entries(slotsByTitle).map(([title, slots]) => ({ title, slots }));
}

/** A week's sessions in order, indexed by strength days a week. */
export const STRENGTH_SPLITS: StrengthTemplate[][] = [
  [],
  createSplit({ 'Full body': FULL_BODY_A }),
  createSplit({ 'Full body A': FULL_BODY_A, 'Full body B': FULL_BODY_B }),
  createSplit({ 'Full body A': FULL_BODY_A, 'Full body B': FULL_BODY_B, 'Full body C': FULL_BODY_C }),
  createSplit({ 'Upper A': UPPER_A, 'Lower A': LOWER_A, 'Upper B': UPPER_B, 'Lower B': LOWER_B }),
  createSplit({ Upper: UPPER_A, Lower: LOWER_A, Push: PUSH_A, Pull: PULL_A, Legs: LOWER_B }),
  createSplit({
    'Push A': PUSH_A,
    'Pull A': PULL_A,
    'Legs A': LOWER_A,
    'Push B': PUSH_B,
    'Pull B': PULL_B,
    'Legs B': LOWER_B,
  }),
];
