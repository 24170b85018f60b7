import { createCapsule, createCylinder } from '../geometry/solids';
import type { Solid } from '../geometry/solids';
import { computeCrossProduct, computeDirection, createVector, translatePoint, WORLD_BASIS } from '../geometry/vectors';
import type { Vector } from '../geometry/vectors';

/** Equipment that does not move. */
export interface SceneryPart {
  layer: 'frame' | 'pad' | 'accent';
  solid: Solid;
}

export type Point = Partial<Vector>;

const RING_SEGMENT_COUNT = 28;

/** A polyline of steel tubing. */
export function createTubing(points: Point[], radius = 2.2): SceneryPart[] {
  return points.flatMap((point, index) => {
    const nextPoint = points[index + 1];
    if (!nextPoint) return [];
    return { layer: 'frame', solid: createCapsule(createVector(point), createVector(nextPoint), radius) };
  });
}

/** Draws `parts` in the equipment color, as for a bar that the figure grips. */
export function accentuateParts(parts: SceneryPart[]): SceneryPart[] {
  return parts.map(({ solid }) => ({ layer: 'accent', solid }));
}

/** A vertical tube from `top` to a foot on the floor. */
export function createPost(top: Point): SceneryPart[] {
  const { x, z } = createVector(top);
  return [
    ...createTubing([top, { x, y: 2, z }]),
    ...createTubing([
      { x, y: 2, z: z - 16 },
      { x, y: 2, z: z + 16 },
    ]),
  ];
}

/** A wheel rim in the plane z = 0. */
export function createRing(center: Point, radius: number): SceneryPart[] {
  const { x, y } = createVector(center);
  const points = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / RING_SEGMENT_COUNT;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
  return createTubing(points, 2);
}

/** A cylinder along the z axis. */
export function createRoller(center: Point, radius: number, width: number): SceneryPart[] {
  const { x, y, z } = createVector(center);
  return [{ layer: 'pad', solid: createCylinder({ x, y, z: z - width / 2 }, { x, y, z: z + width / 2 }, radius) }];
}

export function createBall(center: Point, radius: number): SceneryPart[] {
  return [{ layer: 'pad', solid: createCapsule(createVector(center), createVector(center), radius) }];
}

/** A cuboid whose top face has the center line `from`-`to`. It extends downward when `to` is at the greater x. */
export function createSlab(from: Point, to: Point, width = 30, thickness = 6): SceneryPart[] {
  const start = createVector(from);
  const end = createVector(to);
  const inward = computeCrossProduct(computeDirection(start, end), WORLD_BASIS.right);
  const getCorner = (point: Vector, sideSign: number): Vector =>
    translatePoint(point, WORLD_BASIS.right, (sideSign * width) / 2);
  const createFace = (first: Vector, second: Vector): SceneryPart => ({
    layer: 'frame',
    solid: {
      corners: [first, second, translatePoint(second, inward, thickness), translatePoint(first, inward, thickness)],
    },
  });
  const nearStart = getCorner(start, 1);
  const nearEnd = getCorner(end, 1);
  const farEnd = getCorner(end, -1);
  const farStart = getCorner(start, -1);
  return [
    createFace(nearStart, nearEnd),
    createFace(nearEnd, farEnd),
    createFace(farEnd, farStart),
    createFace(farStart, nearStart),
    { layer: 'pad', solid: { corners: [nearStart, nearEnd, farEnd, farStart] } },
  ];
}

/** Two guide rods of height `top.y` around a stack of plates. */
export function createWeightStack(top: Point): SceneryPart[] {
  const { x, y, z } = createVector(top);
  const rods = createTubing(
    [
      { x: x - 6, y: 2, z: z + 6 },
      { x: x - 6, y, z: z + 6 },
      { x: x + 6, y, z: z - 6 },
      { x: x + 6, y: 2, z: z - 6 },
    ],
    1.8,
  );
  const plates = [22, 30, 38, 46, 54].map((height): SceneryPart => ({
    layer: 'pad',
    solid: createCylinder({ x, y: height, z }, { x, y: height + 4, z }, 13),
  }));
  return [...rods, ...plates];
}
