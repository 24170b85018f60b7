import { createCapsule } from '../geometry/solids';
import type { Solid } from '../geometry/solids';
import { interpolateVector, translateInBasis, translatePoint } from '../geometry/vectors';
import type { Arm } from './arms';
import type { Leg } from './legs';
import type { SideSign } from './limbs';
import type { Skeleton } from './skeleton';
import type { Trunk } from './trunk';

export function createArmSolids(arm: Arm): Solid[] {
  'worklet';
  const forearmBelly = interpolateVector(arm.middle, arm.wrist, 0.25);
  return [
    createCapsule(arm.root, arm.middle, 6.2, 4.1),
    createCapsule(arm.middle, forearmBelly, 4.1, 4.4),
    createCapsule(forearmBelly, arm.wrist, 4.4, 2.7),
    createCapsule(arm.wrist, arm.end, 2.7, 3.9),
  ];
}

export function createLegSolids(leg: Leg): Solid[] {
  'worklet';
  const calf = translatePoint(interpolateVector(leg.middle, leg.end, 0.3), leg.lowerFront, -1);
  const heel = translatePoint(translatePoint(leg.end, leg.footForward, -2), leg.footUp, -3.4);
  return [
    createCapsule(leg.root, leg.middle, 9.4, 5.8),
    createCapsule(leg.middle, calf, 5.8, 6.1),
    createCapsule(calf, leg.end, 6.1, 3.4),
    createCapsule(leg.end, leg.toe, 3.8, 2.8),
    createCapsule(heel, translatePoint(leg.toe, leg.footForward, 1), 3.6, 2.9),
  ];
}

function createTrunkHalf(trunk: Trunk, arm: Arm, sideSign: SideSign): Solid[] {
  'worklet';
  const pelvis = translateInBasis(trunk.hip, trunk.pelvisBasis, -0.8, 1, sideSign * 5.5);
  const waist = translatePoint(trunk.waist, trunk.pelvisBasis.right, sideSign * 4);
  const chest = translateInBasis(trunk.spineTop, trunk.chestBasis, 0.5, -7, sideSign * 6);
  const neckBase = translateInBasis(trunk.spineTop, trunk.chestBasis, -1.5, 4, 0);
  return [
    createCapsule(pelvis, waist, 10.6, 9),
    createCapsule(waist, chest, 9, 11.4),
    createCapsule(neckBase, interpolateVector(neckBase, arm.root, 0.85), 5),
  ];
}

/** The jaw and the nose show which way the figure faces, which distinguishes prone from supine. */
function createHeadSolids({ head, headBasis, spineTop }: Trunk): Solid[] {
  'worklet';
  const cranium = translateInBasis(head, headBasis, 0.5, 1, 0);
  return [
    createCapsule(spineTop, head, 4.6, 4.2),
    createCapsule(cranium, translateInBasis(head, headBasis, 3.6, -5.4, 0), 9.6, 5.8),
    createCapsule(
      translateInBasis(head, headBasis, 7.5, 1, 0),
      translateInBasis(head, headBasis, 10.4, -2.2, 0),
      2,
      1.4,
    ),
  ];
}

export function createTrunkSolids({ trunk, arms }: Skeleton): Solid[] {
  'worklet';
  return createHeadSolids(trunk).concat(createTrunkHalf(trunk, arms.right, 1), createTrunkHalf(trunk, arms.left, -1));
}
