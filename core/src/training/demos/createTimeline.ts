import { clampValue } from '../../math/rounding';
import type { DemoDefinition } from './demoDefinition';
import type { DemoImplement, DemoReference } from './demoReference';
import { createKeyframe } from './figure/createKeyframe';
import type { ArmPose, LegPose, Pose } from './figure/pose';
import { solveSkeleton } from './figure/skeleton';
import type { Skeleton } from './figure/skeleton';
import { computeDistance } from './geometry/vectors';

import type { Timeline } from './timeline';

const HAND_ON_HIP: ArmPose = { forward: 4, up: -40, out: 17, pole: 'out' };
const LIFTED_LEG: LegPose = { raise: 10, bend: 85, flex: 20 };
const BARS: DemoImplement[] = ['barbell', 'ez_bar', 'smith_bar', 'dowel', 'sandbag'];
const RAIL_TOLERANCE = 7;
const NARROW_STANCE_WIDTH = 16;
const WIDE_STANCE_INCREASE = 30;
const CLOSE_GRIP_WIDTH = 22;
const WIDE_GRIP_INCREASE = 24;
/** The distance between two hands that share one implement. */
const SHARED_GRIP_WIDTHS: Partial<Record<DemoImplement, number>> = {
  dumbbell: 9,
  kettlebell: 9,
  landmine: 7,
  plate: 32,
  medicine_ball: 28,

  trap_bar: 56,
};

/** Returns the legs of `rest`, turned so that they keep their direction in the scene when the pelvis is that of `pose`. */
function holdLegs(rest: Pose, pose: Pose): LegPose {
  if ('x' in rest.legs) return rest.legs;
  return { ...rest.legs, raise: rest.legs.raise + (pose.lean ?? 0) - (rest.lean ?? 0) };
}

/** Moves planted hands apart, so that each keyframe is fitted to the wider contact. */
function widenPlantedHands(pose: Pose): Pose {
  return 'x' in pose.arms ? { ...pose, arms: { ...pose.arms, out: pose.arms.out + WIDE_GRIP_INCREASE / 2 } } : pose;
}

function applyStance(pose: Pose, stance: DemoReference['stance']): Pose {
  const { legs } = pose;
  if (!stance || 'raise' in legs) return pose;
  const out = stance === 'wide' ? legs.out + WIDE_STANCE_INCREASE / 2 : NARROW_STANCE_WIDTH / 2;
  return { ...pose, legs: { ...legs, out, pole: stance === 'wide' ? 'open' : 'natural' } };
}

/** Plays the movement once for each side, while the other side holds its first pose. */
function alternateLimbs(poses: Pose[], rest: Pose, limbs: DemoDefinition['alternatingLimbs'] = 'arms'): Pose[] {
  const isolateSide = (pose: Pose, isRight: boolean): Pose => {
    const isRightLeg = limbs === 'opposite' ? !isRight : isRight;
    const heldLeg = holdLegs(rest, pose);
    return {
      ...pose,
      ...(limbs !== 'legs' && { arms: (isRight ? pose : rest).arms, leftArm: (isRight ? rest : pose).arms }),
      ...(limbs !== 'arms' && { legs: isRightLeg ? pose.legs : heldLeg, leftLeg: isRightLeg ? heldLeg : pose.legs }),
    };
  };
  return [true, false].flatMap((isRight) => poses.map((pose) => isolateSide(pose, isRight)));
}

function solvePose(pose: Pose): Skeleton {
  const keyframe = createKeyframe(pose);
  return solveSkeleton(keyframe, keyframe, 0, null);
}

/** Shifts the body along x wherever the hands would otherwise leave the vertical rails of a Smith machine. */
function alignWithRails(poses: Pose[]): Pose[] {
  const getHandX = (pose: Pose): number => solvePose(pose).arms.right.end.x;
  const handXValues = poses.map(getHandX);
  const railX = (Math.min(...handXValues) + Math.max(...handXValues)) / 2;
  return poses.map((pose) => {
    const handX = getHandX(pose);
    return { ...pose, x: pose.x + clampValue(handX, railX - RAIL_TOLERANCE, railX + RAIL_TOLERANCE) - handX };
  });
}

function computeGripWidth(definition: DemoDefinition, reference: DemoReference, firstPose: Pose): number | null {
  const isHeldInHands = (definition.mount ?? 'hands') === 'hands';
  const sharedWidth = isHeldInHands ? SHARED_GRIP_WIDTHS[reference.implement] : undefined;
  if (sharedWidth !== undefined && reference.grip !== 'wide') return sharedWidth;
  if (reference.grip === 'close') return CLOSE_GRIP_WIDTH;
  const { arms } = solvePose(firstPose);
  const initialWidth = computeDistance(arms.left.end, arms.right.end);
  if (reference.grip === 'wide') return initialWidth + WIDE_GRIP_INCREASE;
  return isHeldInHands && BARS.includes(reference.implement) ? initialWidth : null;
}

/** Applies the options of `reference`. The arm options leave alone a definition that poses each arm separately. */
export function createTimeline(definition: DemoDefinition, reference: DemoReference): Timeline {
  let poses = definition.poses.map((pose) => applyStance(pose, reference.stance));
  let playback = reference.isHeld ? 'hold' : (definition.playback ?? 'reverse');
  const { arms } = definition;
  if (arms) poses = poses.map((pose) => ({ ...pose, arms, leftArm: undefined }));
  const [firstPose] = poses;
  if (!firstPose) throw new RangeError(`demo "${reference.id}" has no poses`);
  const hasSymmetricArms = poses.every((pose) => !pose.leftArm);

  if (reference.singleLeg) {
    const getRestingLeg = (pose: Pose): LegPose => ('raise' in firstPose.legs ? holdLegs(firstPose, pose) : LIFTED_LEG);
    poses = poses.map((pose) => ({ ...pose, leftLeg: definition.restingLeg ?? getRestingLeg(pose) }));
  }
  if (reference.singleArm && hasSymmetricArms) {
    poses = poses.map((pose) => ({ ...pose, leftArm: definition.restingArm ?? HAND_ON_HIP }));
  }
  const isAlternating = reference.alternating && !reference.singleArm && hasSymmetricArms && playback === 'reverse';
  if (isAlternating) {
    poses = alternateLimbs([...poses, ...poses.slice(1, -1).reverse()], firstPose, definition.alternatingLimbs);
    playback = 'loop';
  }

  if (reference.grip === 'wide') poses = poses.map(widenPlantedHands);
  if (reference.implement === 'smith_bar') poses = alignWithRails(poses);

  const keyframes = poses.map(createKeyframe);
  const isClosed = playback === 'loop' || playback === 'cycle';
  const hasIndependentHands = reference.singleArm || isAlternating || definition.isOneSided;
  return {
    keyframes: isClosed ? [...keyframes, ...keyframes.slice(0, 1)] : keyframes,
    playback,
    gripWidth: hasIndependentHands ? null : computeGripWidth(definition, reference, firstPose),
  };
}
