import {
  computeDirection,
  computeDistance,
  computeDotProduct,
  createVector,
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

function computeContactError(trunk: Trunk, pose: Pose): Vector {
  const rightError = computeSideError(trunk, 1, pose.arms, pose.legs);
  const leftError = computeSideError(trunk, -1, pose.leftArm ?? pose.arms, pose.leftLeg ?? pose.legs);
  return interpolateVector(rightError, leftError, 0.5);
}

/** Reduces `error` by turning the body about an anchor on the leg, or else by translating it. */
function correctKeyframe({ pose, hip }: Keyframe, trunk: Trunk, error: Vector): Keyframe {
  if (!pose.anchor) return { pose, hip: translatePoint(hip, error, 1) };
  const radians =
    computeDotProduct(error, trunk.pelvisBasis.forward) / computeDistance(createVector(pose), trunk.shoulder);
  const correctedPose =
    pose.anchor === 'shoulder'
      ? { ...pose, x: pose.x + error.x, y: pose.y + error.y }
      : { ...pose, lean: (pose.lean ?? 0) + (radians * 180) / Math.PI };
  return { pose: correctedPose, hip: computeAnchoredHip(correctedPose, correctedPose, 0) };
}

/** Positions the body, then moves it toward any `WorldTarget` that is out of reach, so that every contact holds. */
export function createKeyframe(pose: Pose): Keyframe {
  let keyframe = { pose, hip: computeAnchoredHip(pose, pose, 0) };
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const trunk = solveTrunk(keyframe.hip, keyframe.pose, keyframe.pose, 0);
    const error = computeContactError(trunk, keyframe.pose);
    if (computeDistance(ORIGIN, error) < REACH_TOLERANCE) break;
    keyframe = correctKeyframe(keyframe, trunk, error);
  }
  return keyframe;
}
