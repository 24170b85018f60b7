import { interpolateNumber, interpolateVector, ORIGIN } from '../geometry/vectors';
import type { Vector } from '../geometry/vectors';
import { solveArms } from './arms';
import type { Arm } from './arms';
import { solveLeg } from './legs';
import type { Leg } from './legs';
import type { Pose } from './pose';
import { solveTrunk } from './trunk';
import type { Trunk } from './trunk';

export type Side = 'right' | 'left';

export interface Skeleton {
  trunk: Trunk;
  arms: Record<Side, Arm>;
  legs: Record<Side, Leg>;
  throwDistance: number;
}

/** A pose and the hip position that satisfies its anchor and its contacts. */
export interface Keyframe {
  pose: Pose;
  hip: Vector;
}

/** Returns the position of `from.anchor` relative to the hip. */
function computeAnchorOffset(from: Pose, to: Pose, fraction: number): Vector {
  'worklet';
  const { anchor } = from;
  if (!anchor) return ORIGIN;
  const trunk = solveTrunk(ORIGIN, from, to, fraction);
  if (anchor === 'shoulder') return trunk.shoulder;
  const leg = solveLeg(trunk, 1, from.legs, to.legs, fraction);
  return { knee: leg.middle, ankle: leg.end, toe: leg.toe }[anchor];
}

export function computeAnchoredHip(from: Pose, to: Pose, fraction: number): Vector {
  'worklet';
  const offset = computeAnchorOffset(from, to, fraction);
  return {
    x: interpolateNumber(from.x, to.x, fraction) - offset.x,
    y: interpolateNumber(from.y, to.y, fraction) - offset.y,
    z: interpolateNumber(from.z, to.z, fraction),
  };
}

/** The body pivots about an anchor that both keyframes share; otherwise the hip moves in a straight line. */
export function solveSkeleton(from: Keyframe, to: Keyframe, fraction: number, gripWidth: number | null): Skeleton {
  'worklet';
  const hasPivot = from.pose.anchor !== undefined && from.pose.anchor === to.pose.anchor;
  const hip = hasPivot
    ? computeAnchoredHip(from.pose, to.pose, fraction)
    : interpolateVector(from.hip, to.hip, fraction);
  const trunk = solveTrunk(hip, from.pose, to.pose, fraction);
  return {
    trunk,
    arms: solveArms(trunk, from.pose, to.pose, fraction, gripWidth),
    legs: {
      right: solveLeg(trunk, 1, from.pose.legs, to.pose.legs, fraction),
      left: solveLeg(trunk, -1, from.pose.leftLeg ?? from.pose.legs, to.pose.leftLeg ?? to.pose.legs, fraction),
    },
    throwDistance: interpolateNumber(from.pose.throwDistance, to.pose.throwDistance, fraction),
  };
}
