import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { ChestTarget, LimbAngles, Pose } from '../../src/training/demos/figure/pose';
import {
  HOOK_LYING,
  ON_DECLINE_BENCH,
  ON_FLAT_BENCH,
  ON_INCLINE_BENCH,
  SEATED,
  SPLIT_STANCE,
  varyArms,
} from './parts/basePoses';
import { createBackedSeat, createDeclineBench, createFlatBench } from './parts/stations';

const AT_CHEST: ChestTarget = { forward: 16, up: -11, out: 33, pole: 'back' };
const PRESSED: ChestTarget = { forward: 59.5, up: -2, out: 21, pole: 'flared' };
const INCLINE_PRESS = [
  { ...AT_CHEST, forward: 18, up: -7 },
  { ...PRESSED, forward: 50, up: 32 },
];

/** The open and closed arm poses of a fly whose hands meet `raise` degrees from the hips. */
function createFly(pose: Pose, raise: number, openSpread = 88): Pose[] {
  const arms: LimbAngles = { raise, rotation: -90, bend: 24 };
  return varyArms(pose, { ...arms, spread: openSpread }, { ...arms, spread: 2 });
}

export function createChestDemos(): DemoDefinitions {
  const pulleysBesideBench: Partial<DemoDefinition> = {
    cable: { x: -45, y: 12, z: 88 },
    hasTwoPulleys: true,
    band: 'back',
  };
  const lyingFly: Partial<DemoDefinition> = { ...pulleysBesideBench, view: 'diagonal', handle: 'hinge', stillIndex: 0 };
  const standingFly: Partial<DemoDefinition> = { view: 'front', hasTwoPulleys: true, handle: 'hinge', stillIndex: 0 };
  const upright: Pose = { ...SEATED, lean: -8 };
  const reclined: Pose = { ...SEATED, lean: -28 };
  return {
    'bench-press': {
      ...pulleysBesideBench,
      poses: varyArms(ON_FLAT_BENCH, AT_CHEST, PRESSED),
      scenery: [createFlatBench()],
    },
    'feet-up-bench-press': {
      poses: varyArms({ ...ON_FLAT_BENCH, legs: { raise: 2, flex: 20 } }, AT_CHEST, PRESSED),
      scenery: [createFlatBench()],
    },
    'incline-press': {
      ...pulleysBesideBench,
      poses: varyArms(ON_INCLINE_BENCH, ...INCLINE_PRESS),
      scenery: [createBackedSeat(ON_INCLINE_BENCH)],
    },
    'decline-press': {
      ...pulleysBesideBench,
      poses: varyArms(ON_DECLINE_BENCH, { ...AT_CHEST, up: -15 }, { ...PRESSED, forward: 56.5, up: -19 }),
      scenery: [createDeclineBench()],
    },
    'floor-press': {
      ...pulleysBesideBench,
      poses: varyArms(HOOK_LYING, { ...AT_CHEST, forward: 26, up: -14, out: 34, pole: 'flared' }, PRESSED),
    },
    'machine-chest-press': {
      poses: varyArms(upright, { ...AT_CHEST, out: 30 }, { ...PRESSED, up: -10 }),
      scenery: [createBackedSeat(upright)],
      cable: { x: -55, y: 98, z: 42 },
      hasTwoPulleys: true,
      band: 'back',
    },
    'machine-incline-press': {
      poses: varyArms(reclined, { ...AT_CHEST, up: -4 }, { ...PRESSED, forward: 57, up: 16 }),
      scenery: [createBackedSeat(reclined)],
    },
    'machine-decline-press': {
      poses: varyArms(upright, { ...AT_CHEST, up: -17 }, { ...PRESSED, forward: 50, up: -33 }),
      scenery: [createBackedSeat(upright)],
    },
    'standing-chest-press': {
      poses: varyArms(SPLIT_STANCE, { ...AT_CHEST, out: 28 }, { ...PRESSED, up: 4, out: 14 }),
      cable: { x: -70, y: 132, z: 36 },
      hasTwoPulleys: true,
    },
    'chest-fly': { ...lyingFly, poses: createFly(ON_FLAT_BENCH, 88), scenery: [createFlatBench()] },
    'incline-fly': {
      ...lyingFly,
      poses: createFly(ON_INCLINE_BENCH, 120),
      scenery: [createBackedSeat(ON_INCLINE_BENCH)],
    },
    'decline-fly': {
      ...lyingFly,
      poses: createFly(ON_DECLINE_BENCH, 72),
      scenery: [createDeclineBench()],
      view: 'rear',
    },
    'floor-fly': { ...lyingFly, poses: createFly(HOOK_LYING, 88, 96), view: 'above' },
    'standing-chest-fly': { ...standingFly, poses: createFly(SPLIT_STANCE, 84), cable: { x: -25, y: 138, z: 100 } },
    'high-to-low-fly': {
      ...standingFly,
      poses: varyArms(
        { ...SPLIT_STANCE, lean: 18 },
        { raise: 108, plane: 82, bend: 22 },
        { raise: 48, plane: -2, bend: 22, rotation: -70 },
      ),
      cable: { x: -20, y: 188, z: 100 },
    },
    'low-to-high-fly': {
      ...standingFly,
      poses: varyArms(
        SPLIT_STANCE,
        { raise: 38, plane: 88, bend: 18 },
        { raise: 106, plane: 0, bend: 22, rotation: -80 },
      ),
      cable: { x: -25, y: 14, z: 95 },
    },
    'seated-chest-fly': {
      ...standingFly,
      poses: createFly(SEATED, 82),
      scenery: [createBackedSeat(SEATED)],
      cable: { x: -25, y: 100, z: 98 },
      machine: { x: -4, y: 158, z: 18 },
    },
    'machine-pullover': {
      poses: varyArms(upright, { raise: 155, spread: 10, bend: 70 }, { raise: 8, spread: 10, bend: 70 }),
      stillIndex: 0,
      scenery: [createBackedSeat(upright)],
      machine: { x: -8, y: 104, z: 34 },
    },
    pullover: {
      poses: varyArms(ON_FLAT_BENCH, { raise: 84, bend: 14 }, { raise: 166, bend: 20 }),
      scenery: [createFlatBench()],
      cable: { x: -150, y: 30 },
    },
  };
}
