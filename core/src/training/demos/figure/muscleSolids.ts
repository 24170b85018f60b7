import type { Muscle } from '../../exerciseOptions';
import { createCapsule } from '../geometry/solids';
import type { Solid } from '../geometry/solids';
import { computeDotProduct, interpolateVector, translatePoint } from '../geometry/vectors';
import type { Vector } from '../geometry/vectors';
import type { Side, Skeleton } from './skeleton';

export type BodyRegion = 'trunk' | 'arms' | 'legs';

interface PatchEnd {
  /** The fraction of the bone's length, from its proximal end. */
  along: number;
  front: number;
  out: number;
  radius: number;
}

/** A capsule inside the silhouette of one bone. The trunk's bones run from the shoulders to the waist to the hip. */
interface MusclePatch {
  region: BodyRegion;
  bone: 'upper' | 'lower';
  from: PatchEnd;
  to: PatchEnd;
}

export const MUSCLE_PATCHES: Record<Muscle, MusclePatch> = {
  chest: {
    region: 'trunk',
    bone: 'upper',
    from: { along: 0.27, front: 4.4, out: 7, radius: 7.6 },
    to: { along: 0.45, front: 4.4, out: 6.5, radius: 7 },
  },
  abs: {
    region: 'trunk',
    bone: 'lower',
    from: { along: -0.1, front: 3.2, out: 3, radius: 6.2 },
    to: { along: 0.68, front: 3.8, out: 2.5, radius: 5.6 },
  },
  traps: {
    region: 'trunk',
    bone: 'upper',
    from: { along: -0.2, front: -2.4, out: 2, radius: 4.4 },
    to: { along: 0.02, front: -3.4, out: 10, radius: 5.8 },
  },
  upper_back: {
    region: 'trunk',
    bone: 'upper',
    from: { along: 0.3, front: -3.4, out: 8.6, radius: 7.8 },
    to: { along: 0.98, front: -3.8, out: 6.5, radius: 5 },
  },
  lower_back: {
    region: 'trunk',
    bone: 'lower',
    from: { along: -0.05, front: -4, out: 3.5, radius: 5.2 },
    to: { along: 0.58, front: -4.8, out: 4, radius: 5.6 },
  },
  glutes: {
    region: 'trunk',
    bone: 'lower',
    from: { along: 0.92, front: -3.4, out: 6.4, radius: 8.4 },
    to: { along: 1.04, front: -3.2, out: 6.4, radius: 8.6 },
  },
  shoulders: {
    region: 'arms',
    bone: 'upper',
    from: { along: 0, front: 0, out: 0, radius: 6.7 },
    to: { along: 0.28, front: 0, out: 0, radius: 5.5 },
  },
  biceps: {
    region: 'arms',
    bone: 'upper',
    from: { along: 0.42, front: 1.7, out: 0, radius: 4.4 },
    to: { along: 0.8, front: 1.4, out: 0, radius: 3.6 },
  },
  triceps: {
    region: 'arms',
    bone: 'upper',
    from: { along: 0.36, front: -1.7, out: 0, radius: 4.4 },
    to: { along: 0.84, front: -1.3, out: 0, radius: 3.4 },
  },
  forearms: {
    region: 'arms',
    bone: 'lower',
    from: { along: 0.2, front: 0, out: 0, radius: 4.6 },
    to: { along: 0.66, front: 0, out: 0, radius: 3.2 },
  },
  quads: {
    region: 'legs',
    bone: 'upper',
    from: { along: 0.26, front: 2.2, out: 0, radius: 6.8 },
    to: { along: 0.86, front: 1.5, out: 0, radius: 5 },
  },
  hamstrings: {
    region: 'legs',
    bone: 'upper',
    from: { along: 0.3, front: -2.9, out: 0, radius: 5.8 },
    to: { along: 0.85, front: -2.3, out: 0, radius: 4.2 },
  },
  adductors: {
    region: 'legs',
    bone: 'upper',
    from: { along: 0.22, front: 0, out: -3.2, radius: 5.6 },
    to: { along: 0.72, front: 0, out: -3.2, radius: 3.7 },
  },
  calves: {
    region: 'legs',
    bone: 'lower',
    from: { along: 0.28, front: -1.9, out: 0, radius: 5.5 },
    to: { along: 0.72, front: -1.2, out: 0, radius: 3.8 },
  },
};

/** How far a patch moves toward the flank for each centimeter of radius that it loses. */
const FLANK_SHIFT_RATIO = 1.35;

interface Bone {
  start: Vector;
  end: Vector;
  front: Vector;
  right: Vector;
}

function getBone(skeleton: Skeleton, patch: MusclePatch, side: Side): Bone {
  'worklet';
  if (patch.region === 'trunk') {
    const { spineTop, waist, hip, chestBasis, pelvisBasis } = skeleton.trunk;
    return patch.bone === 'upper'
      ? { start: spineTop, end: waist, front: chestBasis.forward, right: chestBasis.right }
      : { start: waist, end: hip, front: pelvisBasis.forward, right: pelvisBasis.right };
  }
  const limb = skeleton[patch.region][side];
  return patch.bone === 'upper'
    ? { start: limb.root, end: limb.middle, front: limb.upperFront, right: limb.hinge }
    : { start: limb.middle, end: limb.end, front: limb.lowerFront, right: limb.hinge };
}

/**
 * Returns the fraction of a trunk patch that shows around the flank when its surface is turned away from the viewer.
 * Drawn whole, the glutes would appear on the front of the pelvis, and the upper back on the chest.
 */
function computeVisibleFraction(bone: Bone, patch: MusclePatch, sideSign: number, towardViewer: Vector): number {
  'worklet';
  if (patch.region !== 'trunk') return 1;
  const surfaceOcclusion = Math.max(0, -Math.sign(patch.from.front) * computeDotProduct(bone.front, towardViewer)) ** 2;
  const flankOcclusion = Math.max(0, -sideSign * computeDotProduct(bone.right, towardViewer)) ** 2;
  return Math.max(0, 1 - surfaceOcclusion * (0.45 + 3 * flankOcclusion));
}

export function createMuscleSolid(skeleton: Skeleton, muscle: Muscle, side: Side, towardViewer: Vector): Solid {
  'worklet';
  const patch = MUSCLE_PATCHES[muscle];
  const bone = getBone(skeleton, patch, side);
  const sideSign = side === 'right' ? 1 : -1;
  const visibleFraction = computeVisibleFraction(bone, patch, sideSign, towardViewer);
  const locateEnd = ({ along, front, out, radius }: PatchEnd): Vector => {
    const center = translatePoint(interpolateVector(bone.start, bone.end, along), bone.front, front);
    return translatePoint(center, bone.right, sideSign * (out + FLANK_SHIFT_RATIO * radius * (1 - visibleFraction)));
  };
  const { from, to } = patch;
  return createCapsule(locateEnd(from), locateEnd(to), from.radius * visibleFraction, to.radius * visibleFraction);
}
