import {
  computeCrossProduct,
  computeDirection,
  computeDistance,
  interpolateNumber,
  interpolateVector,
  orthogonalizeVector,
  rotateVector,
  scaleVector,
  translateInBasis,
  translatePoint,
} from '../geometry/vectors';
import type { Basis, Vector } from '../geometry/vectors';
import type { LimbAngles, PoleName } from './pose';

/** 1 is the figure's right, and -1 its left. */
export type SideSign = 1 | -1;

/** A two-bone chain, attached to the trunk at `root`. */
export interface Chain {
  root: Vector;
  basis: Basis;
  sideSign: SideSign;
  /** 1 if the lower bone folds forward (an arm), and -1 if it folds backward (a leg). */
  foldSign: 1 | -1;
  upperLength: number;
  lowerLength: number;
}

export interface ChainGoal {
  end: Vector;
  /** The direction toward which the middle joint points. */
  pole: Vector;
}

export interface SolvedChain {
  root: Vector;
  middle: Vector;
  end: Vector;
  /** The axis of the middle joint. */
  hinge: Vector;
  /** Unit vectors out of the anterior surface of each bone. */
  upperFront: Vector;
  lowerFront: Vector;
}

/** `sagittal` weights the direction in which the joint points when the limb folds without leaving that plane. */
const POLE_WEIGHTS: Record<PoleName, { sagittal: number; forward: number; up: number; out: number }> = {
  natural: { sagittal: 1, forward: 0, up: 0, out: 0.12 },
  open: { sagittal: 1, forward: 0, up: 0, out: 0.35 },
  flared: { sagittal: 1, forward: 0, up: 0, out: 0.8 },
  splayed: { sagittal: 0.45, forward: 0, up: 0, out: 1 },
  out: { sagittal: 0.15, forward: 0, up: 0, out: 1 },
  down: { sagittal: 0, forward: 0, up: -1, out: 0.5 },
  back: { sagittal: 0, forward: -1, up: 0, out: 0.5 },
  forward: { sagittal: 0, forward: 1, up: -0.2, out: 0.2 },
  up: { sagittal: 0, forward: -0.1, up: 0.7, out: 1 },
};

export function interpolateAngles(from: LimbAngles, to: LimbAngles, fraction: number): LimbAngles {
  'worklet';
  return {
    raise: interpolateNumber(from.raise, to.raise, fraction),
    plane: interpolateNumber(from.plane, to.plane, fraction),
    spread: interpolateNumber(from.spread, to.spread, fraction),
    bend: interpolateNumber(from.bend, to.bend, fraction),
    rotation: interpolateNumber(from.rotation, to.rotation, fraction),
  };
}

export function interpolateGoals(from: ChainGoal, to: ChainGoal, fraction: number): ChainGoal {
  'worklet';
  return { end: interpolateVector(from.end, to.end, fraction), pole: interpolateVector(from.pole, to.pole, fraction) };
}

/** Forward kinematics. */
export function computeAngleGoal(chain: Chain, angles: LimbAngles): ChainGoal {
  'worklet';
  const { basis, sideSign, foldSign } = chain;
  const swingAxis = rotateVector(basis.right, basis.up, -sideSign * (angles.plane ?? 0));
  const spreadAxis = rotateVector(basis.forward, swingAxis, angles.raise);
  const swingVector = (vector: Vector): Vector =>
    rotateVector(rotateVector(vector, swingAxis, angles.raise), spreadAxis, -sideSign * (angles.spread ?? 0));
  const upperDirection = swingVector(scaleVector(basis.up, -1));
  const hinge = rotateVector(swingVector(basis.right), upperDirection, sideSign * (angles.rotation ?? 0));
  const bend = foldSign * (angles.bend ?? 0);
  const middle = translatePoint(chain.root, upperDirection, chain.upperLength);
  return {
    end: translatePoint(middle, rotateVector(upperDirection, hinge, bend), chain.lowerLength),
    pole: rotateVector(upperDirection, hinge, bend / 2 - foldSign * 90),
  };
}

export function computeTargetGoal(chain: Chain, end: Vector, poleName: PoleName | undefined): ChainGoal {
  'worklet';
  const weights = POLE_WEIGHTS[poleName ?? 'natural'];
  const sagittalPole = computeCrossProduct(computeDirection(chain.root, end), chain.basis.right);
  const weightedPole = scaleVector(sagittalPole, chain.foldSign * weights.sagittal);
  return {
    end,
    pole: translateInBasis(weightedPole, chain.basis, weights.forward, weights.up, chain.sideSign * weights.out),
  };
}

/** Two-bone inverse kinematics. Bone lengths are exact: the chain stops short of a goal that is out of reach. */
export function solveChain(chain: Chain, goal: ChainGoal): SolvedChain {
  'worklet';
  const { root, upperLength, lowerLength } = chain;
  const axis = computeDirection(root, goal.end);
  const minimumSpan = Math.abs(upperLength - lowerLength) + 1;
  const span = Math.max(minimumSpan, Math.min(computeDistance(root, goal.end), upperLength + lowerLength));
  const axialDistance = (upperLength ** 2 - lowerLength ** 2 + span ** 2) / (2 * span);
  const radialDistance = Math.sqrt(Math.max(0, upperLength ** 2 - axialDistance ** 2));
  const pole = orthogonalizeVector(goal.pole, axis);
  const middle = translatePoint(translatePoint(root, axis, axialDistance), pole, radialDistance);
  const end = translatePoint(root, axis, span);
  const hinge = scaleVector(computeCrossProduct(pole, axis), chain.foldSign);
  return {
    root,
    middle,
    end,
    hinge,
    upperFront: computeCrossProduct(hinge, computeDirection(root, middle)),
    lowerFront: computeCrossProduct(hinge, computeDirection(middle, end)),
  };
}
