import { interpolateNumber, rotateBasis, translateInBasis, translatePoint, WORLD_BASIS } from '../geometry/vectors';
import type { Basis, Vector } from '../geometry/vectors';
import type { TrunkPose } from './pose';

const SPINE_SEGMENT_LENGTH = 25;
const NECK_BASE_HEIGHT = 5;
const NECK_LENGTH = 17;

export interface Trunk {
  hip: Vector;
  waist: Vector;
  /** The top of the spine, which a shrug does not move. */
  spineTop: Vector;
  /** The midpoint of the shoulder joints. */
  shoulder: Vector;
  head: Vector;
  pelvisBasis: Basis;
  chestBasis: Basis;
  headBasis: Basis;
}

function orientBasis(parent: Basis, pitch: number, inclination: number, rotation: number): Basis {
  'worklet';
  return rotateBasis(rotateBasis(rotateBasis(parent, 'right', -pitch), 'forward', inclination), 'up', -rotation);
}

export function solveTrunk(hip: Vector, from: TrunkPose, to: TrunkPose, fraction: number): Trunk {
  'worklet';
  const getValue = (field: Exclude<keyof TrunkPose, 'anchor'>): number =>
    interpolateNumber(from[field], to[field], fraction);
  const pelvisBasis = orientBasis(WORLD_BASIS, getValue('lean'), getValue('tilt'), getValue('roll'));
  const chestBasis = orientBasis(pelvisBasis, getValue('curl'), getValue('sideBend'), getValue('twist'));
  const headBasis = orientBasis(chestBasis, getValue('nod'), getValue('headTilt'), 0);
  const waist = translatePoint(hip, pelvisBasis.up, SPINE_SEGMENT_LENGTH);
  const spineTop = translatePoint(waist, chestBasis.up, SPINE_SEGMENT_LENGTH);
  return {
    hip,
    waist,
    spineTop,
    shoulder: translateInBasis(spineTop, chestBasis, getValue('protraction'), getValue('shrug'), 0),
    head: translatePoint(translatePoint(spineTop, chestBasis.up, NECK_BASE_HEIGHT), headBasis.up, NECK_LENGTH),
    pelvisBasis,
    chestBasis,
    headBasis,
  };
}
