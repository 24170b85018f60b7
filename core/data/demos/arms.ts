import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createBar } from '../../src/training/demos/equipment/freeWeights';
import { createPost, createSlab } from '../../src/training/demos/equipment/scenery';
import type { SceneryPart } from '../../src/training/demos/equipment/scenery';
import type { LimbAngles, Pose } from '../../src/training/demos/figure/pose';
import { ARMS_AT_THIGHS, hangArms } from './parts/armPoses';
import {
  HINGED,
  HOOK_LYING,
  KNEELING,
  ON_DECLINE_BENCH,
  ON_FLAT_BENCH,
  ON_INCLINE_BENCH,
  PRONE_ON_INCLINE,
  SEATED,
  SPLIT_STANCE,
  STANDING,
  varyArms,
} from './parts/basePoses';
import { createBackedSeat, createChestPad, createDeclineBench, createFlatBench, createSeat } from './parts/stations';

const AT_PREACHER_BENCH: Pose = { ...SEATED, lean: 14 };

/** Two poses that differ only in elbow flexion. */
function bendElbows(pose: Pose, upperArm: LimbAngles, range: { from: number; to: number }): Pose[] {
  return varyArms(pose, { ...upperArm, bend: range.from }, { ...upperArm, bend: range.to });
}

function createPreacherBench(): SceneryPart[][] {
  return [createSeat(), createSlab({ x: 17, y: 92 }, { x: 38, y: 74 }, 56, 7), createPost({ x: 26, y: 76 })];
}

function createCurlDemos(): DemoDefinitions {
  const curlArms: LimbAngles[] = [
    { raise: 4, spread: 6, bend: 12 },
    { raise: 14, spread: 6, bend: 122, rotation: 10 },
  ];
  const reclined: Pose = { ...SEATED, lean: -35 };
  const elbowOnThigh: Pose = {
    ...SEATED,
    lean: 42,
    curl: 10,
    leftArm: { x: 36, y: 61, out: 28, pole: 'out' },
    legs: { x: 40, out: 34, toeOut: 25, pole: 'open' },
  };
  return {
    curl: { hasSmallPlates: true, poses: varyArms(STANDING, ...curlArms), band: 'soles' },
    'hammer-curl': {
      poses: varyArms(STANDING, { raise: 0, spread: 7, bend: 8 }, { raise: 10, spread: 4, bend: 116, rotation: -12 }),
      handle: 'neutral',
    },
    'cross-body-hammer-curl': {
      view: 'front',
      poses: varyArms(STANDING, { raise: 0, spread: 7, bend: 8 }, { raise: 30, bend: 116, rotation: -58 }),
      handle: 'neutral',
    },
    'seated-curl': {
      hasSmallPlates: true,
      poses: bendElbows(SEATED, { raise: 10, spread: 8 }, { from: 62, to: 128 }),
      scenery: [createSeat()],
      cable: { x: 100, y: 12 },
      band: 'soles',
      machine: { x: 2, y: 74, z: 30 },
      overrides: {
        dumbbells: { poses: varyArms(SEATED, { raise: 0, spread: 12, bend: 6 }, { raise: 12, spread: 8, bend: 124 }) },
      },
    },
    'incline-curl': {
      poses: bendElbows(reclined, { raise: -32, spread: 12 }, { from: 4, to: 118 }),
      scenery: [createBackedSeat(reclined)],
      cable: { x: -85, y: 12 },
    },
    'preacher-curl': {
      hasSmallPlates: true,
      poses: bendElbows(AT_PREACHER_BENCH, { raise: 62 }, { from: 14, to: 112 }),
      scenery: createPreacherBench(),
      cable: { x: 110, y: 12 },
      machine: { x: 35, y: 82, z: 28 },
      restingArm: { raise: 62, bend: 70, rotation: -75 },
    },
    'spider-curl': {
      hasSmallPlates: true,
      poses: bendElbows(PRONE_ON_INCLINE, { raise: 62 }, { from: 4, to: 118 }),
      scenery: [createChestPad(PRONE_ON_INCLINE)],
      cable: { x: 105, y: 12 },
    },
    'concentration-curl': {
      view: 'diagonal',
      poses: bendElbows(elbowOnThigh, { raise: 50, rotation: -40 }, { from: 8, to: 125 }),
      isOneSided: true,
      handle: 'hinge',
      scenery: [createSeat()],
      cable: { x: 70, y: 10, z: -55 },
      band: 'soles',
    },
    'bayesian-curl': {
      poses: bendElbows(SPLIT_STANCE, { raise: -22, spread: 8 }, { from: 4, to: 118 }),
      cable: { x: -90, y: 30, z: 22 },
      hasTwoPulleys: true,
    },
    'high-cable-curl': {
      view: 'front',
      poses: bendElbows(STANDING, { raise: 96, plane: 86, rotation: 90 }, { from: 10, to: 122 }),
      cable: { y: 175, z: 105 },
      hasTwoPulleys: true,
    },
    'drag-curl': {
      hasSmallPlates: true,
      poses: varyArms(STANDING, { forward: 13, up: -59, out: 23 }, { forward: 14, up: -19, out: 23 }),
    },
    'lying-curl': {
      poses: bendElbows(ON_FLAT_BENCH, { raise: 12, spread: 6 }, { from: 8, to: 115 }),
      scenery: [createFlatBench()],
      cable: { x: 90, y: 60 },
      overrides: { dumbbells: { poses: bendElbows(ON_FLAT_BENCH, { raise: -38, spread: 16 }, { from: 6, to: 118 }) } },
    },
  };
}

function createTricepsDemos(): DemoDefinitions {
  const createExtension = (pose: Pose, raise: number): DemoDefinition => ({
    poses: bendElbows(pose, { raise, spread: -3 }, { from: 4, to: 108 }),
    hasSmallPlates: true,
    handle: 'neutral',
    cable: { x: -135, y: 20 },
  });
  const upright: Pose = { ...SEATED, lean: 6 };
  return {
    'triceps-pushdown': {
      poses: bendElbows({ ...STANDING, x: -4, y: 91.5, lean: 12 }, { raise: 18, spread: -2 }, { from: 108, to: 8 }),
      stillIndex: 0,
      cable: { x: 42, y: 192 },
      towerX: 68,
    },
    'overhead-triceps-extension': {
      ...createExtension(STANDING, 168),
      cable: { x: -70, y: 60 },
      band: { x: -8, y: 2 },
    },
    'seated-triceps-extension': {
      ...createExtension(SEATED, 168),
      scenery: [createSeat()],
      cable: { x: -70, y: 20 },
      machine: { x: -6, y: 132, z: 28 },
    },
    'lying-triceps-extension': { ...createExtension(ON_FLAT_BENCH, 102), scenery: [createFlatBench()] },
    'incline-triceps-extension': {
      ...createExtension(ON_INCLINE_BENCH, 138),
      scenery: [createBackedSeat(ON_INCLINE_BENCH)],
    },
    'decline-triceps-extension': { ...createExtension(ON_DECLINE_BENCH, 88), scenery: [createDeclineBench()] },
    'floor-triceps-extension': createExtension(HOOK_LYING, 102),
    'jm-press': {
      poses: varyArms(ON_FLAT_BENCH, { raise: 88, bend: 4 }, { raise: 52, bend: 128 }),
      scenery: [createFlatBench()],
      hasSmallPlates: true,
    },
    'kneeling-pushdown': {
      poses: bendElbows(KNEELING, { raise: 10, spread: -2 }, { from: 108, to: 8 }),
      stillIndex: 0,
      cable: { x: 38, y: 165 },
      towerX: 64,
    },
    'triceps-kickback': {
      poses: bendElbows({ ...HINGED, lean: 68 }, { raise: -16, spread: 8 }, { from: 88, to: 2 }),
      handle: 'neutral',
      cable: { x: 90, y: 40 },
      band: 'soles',
    },
    'machine-triceps-extension': {
      poses: bendElbows(AT_PREACHER_BENCH, { raise: 62 }, { from: 118, to: 8 }),
      scenery: createPreacherBench(),
      machine: { x: 35, y: 82, z: 28 },
    },
    'machine-dip': {
      poses: varyArms(upright, { forward: 10, up: -26, out: 27 }, { forward: 12, up: -58, out: 27 }),
      stillIndex: 0,
      scenery: [createBackedSeat(SEATED)],
    },
  };
}

function createForearmDemos(): DemoDefinitions {
  const flexWrists = (pose: Pose, arms: LimbAngles, from: number): Pose[] =>
    varyArms(pose, { ...arms, flex: from }, { ...arms, flex: 65 });
  const rollerArms = { raise: 78, bend: 12, spread: -4 };
  return {
    'wrist-curl': {
      hasSmallPlates: true,
      poses: flexWrists({ ...SEATED, lean: 34, nod: -5 }, { raise: 22, bend: 100 }, -65),
      durationMs: 1900,
      scenery: [createSeat()],
      cable: { x: 105, y: 10 },
      band: 'soles',
    },
    'standing-wrist-curl': {
      hasSmallPlates: true,
      poses: flexWrists(STANDING, { raise: 12, spread: 6, bend: 4 }, -15),
      durationMs: 1900,
    },
    'behind-back-wrist-curl': {
      poses: varyArms(STANDING, { ...hangArms(-15), flex: 15 }, { ...hangArms(-15), flex: -65 }),
      durationMs: 1900,
      hasSmallPlates: true,
    },
    'wrist-roller': {
      poses: [50, -50].map((flex) => ({
        ...STANDING,
        arms: { ...rollerArms, flex },
        leftArm: { ...rollerArms, flex: -flex },
      })),
      durationMs: 1200,
      mount: 'shoulders',
      mountOffset: { x: 58, y: -70 },
      attachments: [
        createBar({ mount: 'hands', side: 'center' }, 24, 2.2),
        [{ kind: 'link', at: { mount: 'hands', side: 'center' }, to: { x: 60, y: 80 }, radius: 0.8 }],
      ],
    },
    'static-hold': {
      playback: 'hold',
      view: 'diagonal',
      poses: [{ ...STANDING, shrug: -2, protraction: 3, curl: 5 }, STANDING],
      handle: 'neutral',
      overrides: { barbell: { arms: ARMS_AT_THIGHS }, plate: { arms: ARMS_AT_THIGHS } },
    },
  };
}

export function createArmDemos(): DemoDefinitions {
  return { ...createCurlDemos(), ...createTricepsDemos(), ...createForearmDemos() };
}
