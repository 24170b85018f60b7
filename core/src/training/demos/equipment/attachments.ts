import type { Side, Skeleton } from '../figure/skeleton';
import { createCapsule, createCylinder } from '../geometry/solids';
import type { Solid } from '../geometry/solids';
import {
  computeCrossProduct,
  computeDirection,
  createVector,
  interpolateVector,
  rotateVector,
  translateInBasis,
  translatePoint,
  WORLD_BASIS,
} from '../geometry/vectors';
import type { Vector } from '../geometry/vectors';

/** A left and right pair of points on the figure. */
export type MountName =
  'hands' | 'elbows' | 'shoulders' | 'back' | 'hips' | 'knees' | 'shins' | 'calves' | 'ankles' | 'soles';

export interface MountPoint {
  mount: MountName;
  side: Side | 'center';
  /** A displacement in world axes. */
  offset?: Partial<Vector>;
}

/**
 * `across` joins the mount's two points, and `lateral` is the chest's own axis. `limb` continues the forearm or shin;
 * `neutral` (a hammer grip) and `hinge` are perpendicular to it. `oblique` is turned from the z axis, so that a side
 * view shows both heads of a dumbbell.
 */
export type AxisName =
  'across' | 'lateral' | 'vertical' | 'oblique' | 'forward' | 'limb' | 'neutral' | 'hinge' | 'chest';

/** A rigid part that extends from `start` to `end` centimeters along `axis`, measured from `at`. */
interface RigidPart {
  /** A kettlebell has its handle at `start` and the center of its bell at `end`. */
  kind: 'cylinder' | 'capsule' | 'kettlebell';
  at: MountPoint;
  axis: AxisName;
  start: number;
  end: number;
  radius: number;
}

/** A cable, band or lever from the figure to a fixed point, or to another point on the figure. */
interface Link {
  kind: 'link';
  at: MountPoint;
  to: MountPoint | Partial<Vector>;
  radius: number;
  /** Adds a weight plate near the figure's end. */
  plateRadius?: number;
}

/** A rectangle centered on `at`, which extends by `extent` and its opposite, and by `halfWidth` along z. */
interface Platform {
  kind: 'platform';
  at: MountPoint;
  extent: Partial<Vector>;
  halfWidth: number;
}

/** A rope from hand to hand that turns once a cycle, or one from a hand to `to` that carries a wave. */
type Rope =
  { kind: 'jumpRope'; at: MountPoint } | { kind: 'waveRope'; at: MountPoint; to: Partial<Vector>; phase: number };

/**
 * Equipment that moves with the figure. `depth` overrides the layer that its side implies: `far` is behind the figure,
 * `near` is over the arms, and `translucent` is over the arms and lets them show.
 */
export type Attachment = (RigidPart | Link | Platform | Rope) & { depth?: 'far' | 'near' | 'translucent' };

const OBLIQUE_DEGREES = 24;
/** Between the side and front cameras, so that both see through the handle. */
const KETTLEBELL_FACING: Vector = { x: 0.6, y: 0, z: 0.8 };
const KETTLEBELL_HANDLE_HALF_WIDTH = 7;
const PLATFORM_EDGE_RADIUS = 2;
const ROPE_SEGMENT_COUNT = 16;
const JUMP_ROPE_RADIUS = 96;
const WAVE_AMPLITUDE = 13;

function locateMountSide(skeleton: Skeleton, mount: MountName, side: Side): Vector {
  'worklet';
  const arm = skeleton.arms[side];
  const leg = skeleton.legs[side];
  switch (mount) {
    case 'hands':
      return translatePoint(arm.end, computeDirection(arm.root, arm.end), skeleton.throwDistance);
    case 'elbows':
      return translatePoint(translatePoint(arm.middle, arm.lowerFront, 5), arm.upperFront, 5);
    case 'shoulders':
      return arm.root;
    case 'back':
      return translateInBasis(arm.root, skeleton.trunk.chestBasis, -14, -14, 0);
    case 'hips':
      return leg.root;
    case 'knees':
      return leg.middle;
    case 'shins':
    case 'calves':
      return translatePoint(interpolateVector(leg.middle, leg.end, 0.86), leg.lowerFront, mount === 'shins' ? 9 : -9);
    case 'ankles':
      return leg.end;
    case 'soles':
      return translatePoint(translatePoint(leg.end, leg.footForward, 6), leg.footUp, -8);
  }
}

export function locateMount(skeleton: Skeleton, { mount, side, offset }: MountPoint): Vector {
  'worklet';
  const point =
    side === 'center'
      ? interpolateVector(locateMountSide(skeleton, mount, 'left'), locateMountSide(skeleton, mount, 'right'), 0.5)
      : locateMountSide(skeleton, mount, side);
  return offset ? translatePoint(point, createVector(offset), 1) : point;
}

function computeAxis(skeleton: Skeleton, { at, axis }: RigidPart): Vector {
  'worklet';
  const side = at.side === 'left' ? 'left' : 'right';
  const limb = at.mount === 'hands' ? skeleton.arms[side] : skeleton.legs[side];
  switch (axis) {
    case 'across':
      return computeDirection(
        locateMountSide(skeleton, at.mount, 'left'),
        locateMountSide(skeleton, at.mount, 'right'),
      );
    case 'lateral':
      return skeleton.trunk.chestBasis.right;
    case 'oblique':
      return rotateVector(WORLD_BASIS.right, WORLD_BASIS.up, -OBLIQUE_DEGREES);
    case 'forward':
      return WORLD_BASIS.forward;
    case 'chest':
      return skeleton.trunk.chestBasis.forward;
    case 'vertical':
      return WORLD_BASIS.up;
    case 'limb':
      return computeDirection(limb.middle, limb.end);
    case 'neutral':
      return limb.lowerFront;
    case 'hinge':
      return limb.hinge;
  }
}

function createCurve(getPoint: (fraction: number) => Vector, radius: number): Solid[] {
  'worklet';
  return Array.from({ length: ROPE_SEGMENT_COUNT }, (_, index) =>
    createCapsule(getPoint(index / ROPE_SEGMENT_COUNT), getPoint((index + 1) / ROPE_SEGMENT_COUNT), radius),
  );
}

function createPlatformSolids(center: Vector, { extent, halfWidth }: Platform): Solid[] {
  'worklet';
  const getCorner = (lengthSign: number, widthSign: number): Vector =>
    translatePoint(translatePoint(center, createVector(extent), lengthSign), WORLD_BASIS.right, widthSign * halfWidth);
  return [
    { corners: [getCorner(1, 1), getCorner(1, -1), getCorner(-1, -1), getCorner(-1, 1)] },
    createCapsule(getCorner(1, 1), getCorner(-1, 1), PLATFORM_EDGE_RADIUS),
    createCapsule(getCorner(1, -1), getCorner(-1, -1), PLATFORM_EDGE_RADIUS),
    createCapsule(getCorner(1, 1), getCorner(1, -1), PLATFORM_EDGE_RADIUS),
    createCapsule(getCorner(-1, 1), getCorner(-1, -1), PLATFORM_EDGE_RADIUS),
  ];
}

function createKettlebellSolids(grip: Vector, center: Vector, radius: number): Solid[] {
  'worklet';
  // The floor stops the bell when the hand is at the height of a barbell.
  const bell = { ...center, y: Math.max(center.y, radius) };
  const handleAxis = computeCrossProduct(computeDirection(grip, bell), KETTLEBELL_FACING);
  const firstCorner = translatePoint(grip, handleAxis, KETTLEBELL_HANDLE_HALF_WIDTH);
  const secondCorner = translatePoint(grip, handleAxis, -KETTLEBELL_HANDLE_HALF_WIDTH);
  return [
    createCapsule(bell, bell, radius),
    createCapsule(firstCorner, secondCorner, 1.7),
    createCapsule(firstCorner, translatePoint(bell, handleAxis, radius / 2), 1.7),
    createCapsule(secondCorner, translatePoint(bell, handleAxis, -radius / 2), 1.7),
  ];
}

export function createAttachmentSolids(attachment: Attachment, skeleton: Skeleton, progress: number): Solid[] {
  'worklet';
  const point = locateMount(skeleton, attachment.at);
  switch (attachment.kind) {
    case 'link': {
      const { to, radius, plateRadius } = attachment;
      const end = 'mount' in to ? locateMount(skeleton, to) : createVector(to);
      const line = createCapsule(point, end, radius);
      if (!plateRadius) return [line];
      const axis = computeDirection(point, end);
      return [line, createCylinder(translatePoint(point, axis, 16), translatePoint(point, axis, 21), plateRadius)];
    }
    case 'platform':
      return createPlatformSolids(point, attachment);
    case 'jumpRope': {
      const direction = rotateVector(WORLD_BASIS.up, WORLD_BASIS.right, -360 * progress);
      return createCurve((fraction) => {
        const chordFraction = (1 - Math.cos(Math.PI * fraction)) / 2;
        const chordPoint = interpolateVector(skeleton.arms.left.end, skeleton.arms.right.end, chordFraction);
        return translatePoint(chordPoint, direction, JUMP_ROPE_RADIUS * Math.sin(Math.PI * fraction));
      }, 0.9);
    }
    case 'waveRope': {
      const end = createVector(attachment.to);
      const phase = progress + attachment.phase;
      return createCurve((fraction) => {
        const height = WAVE_AMPLITUDE * Math.sin(Math.PI * fraction) * Math.sin(2 * Math.PI * (1.5 * fraction - phase));
        return translatePoint(interpolateVector(point, end, fraction), WORLD_BASIS.up, height);
      }, 1.8);
    }
    default: {
      const axis = computeAxis(skeleton, attachment);
      const from = translatePoint(point, axis, attachment.start);
      const to = translatePoint(point, axis, attachment.end);
      if (attachment.kind === 'kettlebell') return createKettlebellSolids(from, to, attachment.radius);
      const createSolid = attachment.kind === 'cylinder' ? createCylinder : createCapsule;
      return [createSolid(from, to, attachment.radius)];
    }
  }
}
