import {
  computeDirection,
  computeDistance,
  computeDotProduct,
  interpolateNumber,
  interpolateVector,
  rotateVector,
  subtractVectors,
  translateInBasis,
  translatePoint,
} from '../geometry/vectors';
import type { Vector } from '../geometry/vectors';
import { computeAngleGoal, computeTargetGoal, interpolateAngles, interpolateGoals, solveChain } from './limbs';
import type { Chain, ChainGoal, SideSign, SolvedChain } from './limbs';
import type { ArmPose, Pose } from './pose';
import type { Trunk } from './trunk';

const SHOULDER_HALF_WIDTH = 18;
const UPPER_ARM_LENGTH = 30;
const FOREARM_LENGTH = 24;
const HAND_LENGTH = 7;

/** `end` is the center of the hand. */
export interface Arm extends SolvedChain {
  wrist: Vector;
}

export function createArmChain(trunk: Trunk, sideSign: SideSign): Chain {
  'worklet';
  return {
    root: translatePoint(trunk.shoulder, trunk.chestBasis.right, sideSign * SHOULDER_HALF_WIDTH),
    basis: trunk.chestBasis,
    sideSign,
    foldSign: 1,
    upperLength: UPPER_ARM_LENGTH,
    lowerLength: FOREARM_LENGTH + HAND_LENGTH,
  };
}

export function computeArmGoal(trunk: Trunk, chain: Chain, pose: ArmPose): ChainGoal {
  'worklet';
  if ('raise' in pose) return computeAngleGoal(chain, pose);
  const lateralOffset = chain.sideSign * pose.out;
  const hand =
    'x' in pose
      ? { x: pose.x, y: pose.y ?? 0, z: lateralOffset }
      : translateInBasis(trunk.shoulder, trunk.chestBasis, pose.forward, pose.up, lateralOffset);
  return computeTargetGoal(chain, hand, pose.pole);
}

interface ArmGoal extends ChainGoal {
  wristFlex: number;
}

function interpolateArmGoal(trunk: Trunk, chain: Chain, from: ArmPose, to: ArmPose, fraction: number): ArmGoal {
  'worklet';
  const goal =
    'raise' in from && 'raise' in to
      ? computeAngleGoal(chain, interpolateAngles(from, to, fraction))
      : interpolateGoals(computeArmGoal(trunk, chain, from), computeArmGoal(trunk, chain, to), fraction);
  const wristFlex = interpolateNumber('raise' in from ? from.flex : 0, 'raise' in to ? to.flex : 0, fraction);
  return { ...goal, wristFlex };
}

function solveArm(chain: Chain, goal: ArmGoal): Arm {
  'worklet';
  const arm = solveChain(chain, goal);
  const forearmDirection = computeDirection(arm.middle, arm.end);
  const wrist = translatePoint(arm.middle, forearmDirection, FOREARM_LENGTH);
  const handDirection = rotateVector(forearmDirection, arm.hinge, goal.wristFlex);
  return { ...arm, wrist, end: translatePoint(wrist, handDirection, HAND_LENGTH) };
}

/** Brings `hand` within reach without moving it along `gripAxis`, which would slide it on the bar. */
function limitGripReach(chain: Chain, hand: Vector, gripAxis: Vector): Vector {
  'worklet';
  const axialOffset = computeDotProduct(subtractVectors(hand, chain.root), gripAxis);
  const base = translatePoint(chain.root, gripAxis, axialOffset);
  const maxDistance = Math.sqrt(Math.max(0, (chain.upperLength + chain.lowerLength) ** 2 - axialOffset ** 2));
  return translatePoint(base, computeDirection(base, hand), Math.min(computeDistance(base, hand), maxDistance));
}

/** A non-null `gripWidth` fixes the distance between the hands, as a rigid implement does. */
export function solveArms(
  trunk: Trunk,
  from: Pose,
  to: Pose,
  fraction: number,
  gripWidth: number | null,
): { right: Arm; left: Arm } {
  'worklet';
  const rightChain = createArmChain(trunk, 1);
  const leftChain = createArmChain(trunk, -1);
  const rightGoal = interpolateArmGoal(trunk, rightChain, from.arms, to.arms, fraction);
  const leftGoal = interpolateArmGoal(trunk, leftChain, from.leftArm ?? from.arms, to.leftArm ?? to.arms, fraction);
  if (gripWidth !== null) {
    const center = interpolateVector(leftGoal.end, rightGoal.end, 0.5);
    const gripAxis = computeDirection(leftGoal.end, rightGoal.end);
    rightGoal.end = limitGripReach(rightChain, translatePoint(center, gripAxis, gripWidth / 2), gripAxis);
    leftGoal.end = limitGripReach(leftChain, translatePoint(center, gripAxis, -gripWidth / 2), gripAxis);
  }
  return { right: solveArm(rightChain, rightGoal), left: solveArm(leftChain, leftGoal) };
}
