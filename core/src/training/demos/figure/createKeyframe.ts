import {
  computeDirection,
  computeDistance,
  interpolateVector,
  ORIGIN,
  scaleVector,
  translatePoint,
} from '../geometry/vectors';
import type { Vector } from '../geometry/vectors';
import { computeArmGoal, createArmChain } from './arms';
import { computeLegGoal, createLegChain } from './legs';
import type { Chain, SideSign } from './limbs';
import type { ArmPose, LegPose, Pose } from './pose';
import { computeAnchoredHip } from './skeleton';
import type { Keyframe } from './skeleton';
import { solveTrunk } from './trunk';
import type { Trunk } from './trunk';

const MAX_ITERATION_COUNT = 12;
const REACH_TOLERANCE = 0.05;

/** Returns the translation of the chain's root that brings `target` within reach. */
function computeReachError(chain: Chain, target: Vector): Vector {
  const excess = computeDistance(chain.root, target) - chain.upperLength - chain.lowerLength;
  return scaleVector(computeDirection(chain.root, target), Math.max(0, excess));
}

function computeSideError(trunk: Trunk, sideSign: SideSign, arm: ArmPose, leg: LegPose): Vector {
  const armChain = createArmChain(trunk, sideSign);
  const legChain = createLegChain(trunk, sideSign);
  const armError = 'x' in arm ? computeReachError(armChain, computeArmGoal(trunk, armChain, arm).end) : ORIGIN;
  const legError = 'x' in leg ? computeReachError(legChain, computeLegGoal(legChain, leg).end) : ORIGIN;
  return translatePoint(armError, legError, 1);
}

/** Positions the hip, then moves it toward any `WorldTarget` that is out of reach, so that every contact holds. */
export function createKeyframe(pose: Pose): Keyframe {
  let hip = computeAnchoredHip(pose, pose, 0);
  if ((pose.anchor ?? 'hip') !== 'hip') return { pose, hip };

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const trunk = solveTrunk(hip, pose, pose, 0);
    const rightError = computeSideError(trunk, 1, pose.arms, pose.legs);
    const leftError = computeSideError(trunk, -1, pose.leftArm ?? pose.arms, pose.leftLeg ?? pose.legs);
    const meanError = interpolateVector(rightError, leftError, 0.5);
    if (computeDistance(ORIGIN, meanError) < REACH_TOLERANCE) break;
    hip = translatePoint(hip, meanError, 1);
  }
  return { pose, hip };
}
