import type { ArmPose, LimbAngles, Pose, WorldTarget } from '../../../src/training/demos/figure/pose';
import { ARMS_AT_THIGHS, ARMS_DOWN, ARMS_ON_FLOOR, HANDS_ON_HIPS, hangArms } from './armPoses';

export const PULL_UP_BAR_HEIGHT = 215;

export const HIP_WIDTH: WorldTarget = { x: 0, out: 11, toeOut: 6 };
export const SHOULDER_WIDTH: WorldTarget = { x: 0, out: 18, toeOut: 16, pole: 'open' };
export const WIDE_STANCE: WorldTarget = { x: 0, out: 38, toeOut: 38, pole: 'flared' };
export const SOLES_TOGETHER: WorldTarget = { x: 36, out: 4, pole: 'splayed' };
export const STRAIGHT_LEG: LimbAngles = { raise: 0 };
export const KNEELING_LEG: LimbAngles = { raise: 0, bend: 90, flex: 68 };
export const LUNGE_FRONT_FOOT: WorldTarget = { x: 38, out: 10 };
export const LUNGE_REAR_FOOT: WorldTarget = { x: -58, out: 10, heel: 60 };

export const STANDING: Pose = { x: 2, y: 92.8, arms: ARMS_DOWN, legs: HIP_WIDTH };
export const SQUAT_TOP: Pose = { ...STANDING, legs: SHOULDER_WIDTH };
export const QUARTER_SQUAT: Pose = { ...SQUAT_TOP, x: -10, y: 78, lean: 14 };
export const SQUAT_BOTTOM: Pose = { ...SQUAT_TOP, x: -23, y: 44, lean: 38 };
export const UPRIGHT_SQUAT: Pose = { ...SQUAT_TOP, x: -18, y: 41, lean: 22 };
export const SPLIT_STANCE: Pose = {
  ...STANDING,
  y: 87,
  lean: 10,
  legs: { x: 22, out: 12 },
  leftLeg: { x: -32, out: 12, heel: 20 },
};
export const LUNGE_BOTTOM: Pose = {
  x: 0,
  y: 52,
  lean: 5,
  arms: hangArms(5),
  legs: LUNGE_FRONT_FOOT,
  leftLeg: LUNGE_REAR_FOOT,
};
export const HINGED: Pose = { ...STANDING, x: -22, y: 85, lean: 62, nod: -15, arms: hangArms(62) };
/** The hands are at the height of a loaded bar on the floor. */
export const DEADLIFT_START: Pose = { ...STANDING, x: -32, y: 58.5, lean: 62, nod: -18, arms: hangArms(62) };
export const DEADLIFT_AT_KNEES: Pose = { ...STANDING, x: -27, y: 81, lean: 52, nod: -12, arms: hangArms(50) };
export const LOCKOUT: Pose = { ...STANDING, x: 0, arms: ARMS_AT_THIGHS };
export const JUMP_CROUCH: Pose = {
  ...STANDING,
  x: -22,
  y: 62,
  lean: 45,
  nod: -20,
  arms: { raise: -35, spread: 8, bend: 10 },
};
export const AIRBORNE: Pose = { ...STANDING, y: 122, legs: { ...HIP_WIDTH, y: 22, heel: 45 } };

export const SEATED: Pose = { x: 0, y: 54, arms: ARMS_DOWN, legs: { x: 42, out: 17, toeOut: 8 } };
export const LONG_SITTING: Pose = { x: 0, y: 11, arms: { raise: 20, bend: 40 }, legs: { raise: 87, spread: 6 } };
export const KNEELING: Pose = { anchor: 'knee', x: 0, y: 6, arms: ARMS_DOWN, legs: KNEELING_LEG };
export const HALF_KNEELING: Pose = { x: 0, y: 49, arms: ARMS_DOWN, legs: KNEELING_LEG, leftLeg: { x: 42, out: 12 } };
export const QUADRUPED_LEG: LimbAngles = { ...KNEELING_LEG, raise: 73 };
export const QUADRUPED: Pose = { x: 0, y: 49, lean: 73, arms: { x: 48, y: 4, out: 19 }, legs: QUADRUPED_LEG };
export const HANGING: Pose = {
  x: 0,
  y: 105,
  arms: { x: 0, y: PULL_UP_BAR_HEIGHT, out: 27, pole: 'flared' },
  legs: { raise: 2, bend: 6, flex: 25 },
};

export const SUPINE: Pose = { x: 0, y: 11.5, lean: -90, arms: ARMS_ON_FLOOR, legs: { raise: -2, flex: 20 } };
export const HOOK_LYING: Pose = { ...SUPINE, legs: { x: 48, out: 11 } };
export const BRIDGE_BOTTOM: Pose = {
  ...HOOK_LYING,
  anchor: 'shoulder',
  x: -50,
  arms: { x: 8, y: 4, out: 30, pole: 'out' },
  legs: { x: 42, out: 11 },
};
export const BRIDGE_TOP: Pose = { ...BRIDGE_BOTTOM, lean: -116, nod: 32 };
export const PRONE: Pose = {
  x: 0,
  y: 11.5,
  lean: 90,
  nod: -20,
  arms: { raise: 174, spread: 10 },
  legs: { raise: 3, flex: 68 },
};
/** On the left side, facing the viewer. */
export const SIDE_LYING: Pose = {
  x: 0,
  y: 17,
  lean: 90,
  roll: 90,
  sideBend: 18,
  arms: HANDS_ON_HIPS,
  leftArm: { x: 104, y: 4, out: -34 },
  legs: { raise: 0, spread: -7 },
  leftLeg: { raise: 0, spread: 2 },
};

export const ON_FLAT_BENCH: Pose = { x: 0, y: 55, lean: -90, arms: ARMS_DOWN, legs: { x: 40, out: 24, toeOut: 12 } };
export const ON_INCLINE_BENCH: Pose = { ...SEATED, lean: -55 };
export const ON_DECLINE_BENCH: Pose = { x: 0, y: 66, lean: -108, arms: ARMS_DOWN, legs: { raise: 8, bend: 85 } };
export const PRONE_ON_INCLINE: Pose = {
  x: 0,
  y: 72,
  lean: 55,
  arms: hangArms(55),
  legs: { x: -62, out: 20, heel: 45 },
};

export const PLANK_HANDS: WorldTarget = { x: 50, y: 4, out: 24, pole: 'open' };
export const PLANK_FOREARMS: WorldTarget = { x: 92, y: 4, out: 14 };
export const PLANK_FEET: WorldTarget = { x: -89, out: 8, heel: 70 };
export const HIGH_PLANK: Pose = { x: 5, y: 46.7, lean: 70, arms: PLANK_HANDS, legs: PLANK_FEET };
export const FOREARM_PLANK: Pose = {
  x: 12.5,
  y: 28.4,
  lean: 82.5,
  arms: PLANK_FOREARMS,
  legs: { ...PLANK_FEET, heel: 82 },
};
export const DOWNWARD_DOG: Pose = {
  x: -26,
  y: 82,
  lean: 134,
  arms: { ...PLANK_HANDS, x: 52 },
  legs: { x: -76, out: 9, heel: 20 },
};

const TOE_TO_SHOULDER_LENGTH = 140.7;
const TOE_TO_SHOULDER_DEGREES = 5.7;

/** A straight, face-down body that pivots on its toes, with the shoulders at `shoulderY`. */
export function createPlank({ toeY = 3, shoulderY, arms }: { toeY?: number; shoulderY: number; arms: ArmPose }): Pose {
  const lean = TOE_TO_SHOULDER_DEGREES + (Math.acos((shoulderY - toeY) / TOE_TO_SHOULDER_LENGTH) * 180) / Math.PI;
  return { anchor: 'toe', x: -75, y: toeY, lean, arms, legs: STRAIGHT_LEG };
}

/** Returns one copy of `pose` for each arm pose. */
export function varyArms(pose: Pose, ...armPoses: ArmPose[]): Pose[] {
  return armPoses.map((arms) => ({ ...pose, arms }));
}

/** Returns one copy of `pose` for each leg pose. */
export function varyLegs(pose: Pose, ...legPoses: Pose['legs'][]): Pose[] {
  return legPoses.map((legs) => ({ ...pose, legs }));
}

/** Swaps left and right. */
export function mirrorPose(pose: Pose): Pose {
  const { arms, leftArm = arms, legs, leftLeg = legs, z = 0, tilt = 0, roll = 0, sideBend = 0, twist = 0 } = pose;
  return {
    ...pose,
    z: -z,
    tilt: -tilt,
    roll: -roll,
    sideBend: -sideBend,
    twist: -twist,
    arms: leftArm,
    leftArm: pose.leftArm && arms,
    legs: leftLeg,
    leftLeg: pose.leftLeg && legs,
  };
}

/** Poses for a `loop` that performs `workingPose` on one side, then on the other. */
export function alternateSides(restPose: Pose, workingPose: Pose): Pose[] {
  return [restPose, workingPose, restPose, mirrorPose(workingPose)];
}
