import {
  computeDirection,
  interpolateNumber,
  interpolateVector,
  ORIGIN,
  orthogonalizeVector,
  rotateBasis,
  translateInBasis,
  translatePoint,
  WORLD_BASIS,
} from '../geometry/vectors';
import type { Basis, Vector } from '../geometry/vectors';
import { computeAngleGoal, computeTargetGoal, interpolateAngles, interpolateGoals, solveChain } from './limbs';
import type { Chain, ChainGoal, SideSign, SolvedChain } from './limbs';
import type { LegPose, WorldTarget } from './pose';
import type { Trunk } from './trunk';

const HIP_HALF_WIDTH = 8;
const THIGH_LENGTH = 43;
const SHIN_LENGTH = 43;
const ANKLE_HEIGHT = 7;
/** The ball of the foot, relative to the ankle. */
const TOE_OFFSET = { forward: 14, up: -4 };

/** `end` is the ankle, and `toe` is the ball of the foot. */
export interface Leg extends SolvedChain {
  toe: Vector;
  footForward: Vector;
  footUp: Vector;
}

export function createLegChain(trunk: Trunk, sideSign: SideSign): Chain {
  'worklet';
  return {
    root: translatePoint(trunk.hip, trunk.pelvisBasis.right, sideSign * HIP_HALF_WIDTH),
    basis: trunk.pelvisBasis,
    sideSign,
    foldSign: -1,
    upperLength: THIGH_LENGTH,
    lowerLength: SHIN_LENGTH,
  };
}

function orientPlantedFoot(target: WorldTarget, sideSign: SideSign, heel: number): Basis {
  'worklet';
  return rotateBasis(rotateBasis(WORLD_BASIS, 'up', -sideSign * (target.toeOut ?? 0)), 'right', -heel);
}

export function computeLegGoal(chain: Chain, pose: LegPose): ChainGoal {
  'worklet';
  if ('raise' in pose) return computeAngleGoal(chain, pose);
  const flatAnkle = { x: pose.x, y: (pose.y ?? 0) + ANKLE_HEIGHT, z: chain.sideSign * pose.out };
  const flatFoot = orientPlantedFoot(pose, chain.sideSign, 0);
  const liftedFoot = orientPlantedFoot(pose, chain.sideSign, Math.max(0, pose.heel ?? 0));
  const toe = translateInBasis(flatAnkle, flatFoot, TOE_OFFSET.forward, TOE_OFFSET.up, 0);
  return computeTargetGoal(chain, translateInBasis(toe, liftedFoot, -TOE_OFFSET.forward, -TOE_OFFSET.up, 0), pose.pole);
}

function orientFoot(leg: SolvedChain, pose: LegPose, sideSign: SideSign): Basis {
  'worklet';
  if ('x' in pose) return orientPlantedFoot(pose, sideSign, pose.heel ?? 0);
  const shinBasis = { forward: leg.lowerFront, up: computeDirection(leg.end, leg.middle), right: leg.hinge };
  return rotateBasis(shinBasis, 'right', -(pose.flex ?? 0));
}

/** Interpolates the heel angle itself, so that the ankle follows an arc and the ball of the foot stays planted. */
function alignHeels(from: LegPose, to: LegPose, fraction: number): { start: LegPose; end: LegPose } {
  'worklet';
  if ('raise' in from || 'raise' in to) return { start: from, end: to };
  const heel = interpolateNumber(from.heel, to.heel, fraction);
  return { start: { ...from, heel }, end: { ...to, heel } };
}

export function solveLeg(trunk: Trunk, sideSign: SideSign, from: LegPose, to: LegPose, fraction: number): Leg {
  'worklet';
  const chain = createLegChain(trunk, sideSign);
  const { start, end } = alignHeels(from, to, fraction);
  const goal =
    'raise' in start && 'raise' in end
      ? computeAngleGoal(chain, interpolateAngles(start, end, fraction))
      : interpolateGoals(computeLegGoal(chain, start), computeLegGoal(chain, end), fraction);
  const leg = solveChain(chain, goal);
  const startFoot = orientFoot(leg, start, sideSign);
  const endFoot = orientFoot(leg, end, sideSign);
  const footForward = computeDirection(ORIGIN, interpolateVector(startFoot.forward, endFoot.forward, fraction));
  const footUp = orthogonalizeVector(interpolateVector(startFoot.up, endFoot.up, fraction), footForward);
  const toe = translatePoint(translatePoint(leg.end, footForward, TOE_OFFSET.forward), footUp, TOE_OFFSET.up);
  return { ...leg, toe, footForward, footUp };
}
