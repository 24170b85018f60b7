import {
  accentuateParts,
  createPost,
  createRoller,
  createSlab,
  createTubing,
} from '../../../src/training/demos/equipment/scenery';
import type { Point, SceneryPart } from '../../../src/training/demos/equipment/scenery';
import type { TrunkPose } from '../../../src/training/demos/figure/pose';
import { rotateBasis, translateInBasis, WORLD_BASIS } from '../../../src/training/demos/geometry/vectors';
import { ON_DECLINE_BENCH, PULL_UP_BAR_HEIGHT } from './basePoses';

const BENCH_HEIGHT = 44;
const TRUNK_HALF_DEPTH = 11;

/** A horizontal surface: its extent along x, its height, and its center and size along z. */
interface Surface {
  from: number;
  to: number;
  height?: number;
  z?: number;
  width?: number;
}

export function createBench({ from, to, height = BENCH_HEIGHT, z = 0, width = 30 }: Surface): SceneryPart[] {
  const postPositions = to - from > 60 ? [from + 14, to - 14] : [(from + to) / 2];
  return [
    ...postPositions.flatMap((x) => createPost({ x, y: height - 5, z })),
    ...createSlab({ x: from, y: height, z }, { x: to, y: height, z }, width),
  ];
}

export function createBox({ from, to, height = BENCH_HEIGHT, z = 0, width = 50 }: Surface): SceneryPart[] {
  return createSlab({ x: from, y: height, z }, { x: to, y: height, z }, width, height);
}

/** A wall whose surface is at `x`, facing the origin. */
export function createWall(x: number, height = 185): SceneryPart[] {
  return createBox({ from: x > 0 ? x : x - 5, to: x > 0 ? x + 5 : x, height, width: 70 });
}

export function createFlatBench(): SceneryPart[] {
  return createBench({ from: -88, to: 16 });
}

export function createSeat(): SceneryPart[] {
  return createBench({ from: -18, to: 24, width: 36 });
}

function locateOnTrunk({ x, y, lean = 0 }: TrunkPose, forward: number, up: number): Point {
  return translateInBasis({ x, y, z: 0 }, rotateBasis(WORLD_BASIS, 'right', -lean), forward, up, 0);
}

/** A seat under the hip of `pose`, and a pad behind its back. */
export function createBackedSeat(pose: TrunkPose): SceneryPart[] {
  return [
    ...createBench({ from: pose.x - 10, to: pose.x + 26, height: pose.y - 10, width: 36 }),
    ...createPost(locateOnTrunk(pose, -TRUNK_HALF_DEPTH - 5, 42)),
    ...createSlab(locateOnTrunk(pose, -TRUNK_HALF_DEPTH, 76), locateOnTrunk(pose, -TRUNK_HALF_DEPTH, 0), 32, 7),
  ];
}

export function createChestPad(pose: TrunkPose): SceneryPart[] {
  return [
    ...createPost(locateOnTrunk(pose, TRUNK_HALF_DEPTH + 5, 18)),
    ...createSlab(locateOnTrunk(pose, TRUNK_HALF_DEPTH, -12), locateOnTrunk(pose, TRUNK_HALF_DEPTH, 56), 28, 10),
  ];
}

export function createDeclineBench(): SceneryPart[] {
  const getPadPoint = (up: number, depth = 0): Point => locateOnTrunk(ON_DECLINE_BENCH, -TRUNK_HALF_DEPTH - depth, up);
  return [
    ...createPost(getPadPoint(68, 5)),
    ...createPost(getPadPoint(-16, 5)),
    ...createSlab(getPadPoint(86), getPadPoint(-30)),
    ...createTubing([getPadPoint(-28, 3), { x: 36, y: 73 }, { x: 65, y: 58 }]),
    ...createRoller({ x: 36, y: 73 }, 6, 40),
    ...createRoller({ x: 65, y: 58 }, 6, 40),
  ];
}

/** A horizontal bar across two uprights. */
export function createFixedBar({ x, y }: Point = { y: PULL_UP_BAR_HEIGHT }): SceneryPart[] {
  const ends = [
    { x, y, z: -56 },
    { x, y, z: 56 },
  ];
  return [...ends.flatMap(createPost), ...accentuateParts(createTubing(ends, 2))];
}

export function createParallelBars(height: number): SceneryPart[] {
  return [-26, 26].flatMap((z) =>
    createTubing([
      { x: -32, y: 2, z },
      { x: -32, y: height, z },
      { x: 36, y: height, z },
      { x: 36, y: 2, z },
    ]),
  );
}
