import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { Attachment } from '../../src/training/demos/equipment/attachments';
import { createPost, createTubing, createWeightStack } from '../../src/training/demos/equipment/scenery';
import type { SceneryPart } from '../../src/training/demos/equipment/scenery';
import type { ArmPose, Pose } from '../../src/training/demos/figure/pose';
import { ARMS_AT_THIGHS, ARMS_DOWN, ARMS_OUT } from './parts/armPoses';
import {
  HINGED,
  ON_INCLINE_BENCH,
  PRONE,
  PRONE_ON_INCLINE,
  SEATED,
  SIDE_LYING,
  SPLIT_STANCE,
  STANDING,
  varyArms,
} from './parts/basePoses';
import { createBackedSeat, createChestPad, createSeat } from './parts/stations';

/** Pads that rest on the outside of the arms. */
function createRaiseMachine(height: number, seat: SceneryPart[] = []): Partial<DemoDefinition> {
  const createPad = (side: 'right' | 'left'): Attachment[] => [
    {
      kind: 'capsule',
      at: { mount: 'elbows', side, offset: { y: 6 } },
      axis: 'forward',
      start: -16,
      end: 4,
      radius: 6,
      depth: 'near',
    },
  ];
  const stackTop = { x: -24, y: height, z: -58 };
  return {
    machine: 'scenery',
    scenery: [
      seat,
      createWeightStack(stackTop),
      createTubing([stackTop, { ...stackTop, z: 0 }]),
      createPost({ ...stackTop, z: 0 }),
    ],
    attachments: [createPad('right'), createPad('left')],
  };
}

function createRaiseDemos(): DemoDefinitions {
  const lateralRaise: Partial<DemoDefinition> = {
    view: 'front',
    handle: 'neutral',
    cable: { x: 14, y: 12, z: -62 },
    hasTwoPulleys: true,
    band: 'soles',
  };
  const leaningAway: Pose = {
    ...STANDING,
    y: 89,
    z: 23,
    tilt: 15,
    legs: { x: 0, out: 8 },
    leftArm: { x: 4, y: 138, out: 42 },
  };
  const frontRaiseTop: ArmPose = { raise: 90, bend: 6 };
  return {
    'lateral-raise': {
      ...lateralRaise,
      poses: varyArms(STANDING, ARMS_DOWN, ARMS_OUT),
      overrides: { machine: createRaiseMachine(170) },
    },
    'seated-lateral-raise': {
      ...lateralRaise,
      poses: varyArms(SEATED, { ...ARMS_DOWN, spread: 12 }, ARMS_OUT),
      scenery: [createSeat()],
      overrides: { machine: createRaiseMachine(132, createBackedSeat(SEATED)) },
    },
    'leaning-lateral-raise': {
      ...lateralRaise,
      poses: varyArms(leaningAway, { raise: 4, spread: 17 }, { ...ARMS_OUT, spread: 104 }),
      isOneSided: true,
      scenery: [createPost({ x: 4, y: 180, z: -42 })],
      cable: { x: 14, y: 12, z: -48 },
    },
    'incline-front-raise': {
      poses: varyArms(ON_INCLINE_BENCH, { raise: 14, spread: 6 }, { raise: 92, bend: 6 }),
      scenery: [createBackedSeat(ON_INCLINE_BENCH)],
    },
    'standing-y-raise': { ...lateralRaise, poses: varyArms(STANDING, { raise: 14 }, { raise: 165, spread: 36 }) },
    'front-raise': {
      hasSmallPlates: true,
      poses: varyArms(STANDING, ARMS_AT_THIGHS, frontRaiseTop),
      cable: { x: -55, y: 12 },
      band: 'soles',
    },
    'seated-front-raise': {
      poses: varyArms(SEATED, { raise: 48, spread: 6 }, { ...frontRaiseTop, raise: 100 }),
      scenery: [createSeat()],
      overrides: { dumbbells: { poses: varyArms(SEATED, ARMS_DOWN, frontRaiseTop) } },
    },
    'side-lying-lateral-raise': {
      poses: varyArms(SIDE_LYING, { raise: 8, spread: 20 }, { raise: 0, spread: 92 }),
      isOneSided: true,
      handle: 'neutral',
    },
    'upright-row': {
      hasSmallPlates: true,
      view: 'front',
      poses: varyArms(
        STANDING,
        { forward: 13, up: -59, out: 16, pole: 'up' },
        { forward: 16, up: -9, out: 16, pole: 'up' },
      ),
      cable: { x: 50, y: 10 },
      band: 'soles',
      overrides: { cable: { view: 'diagonal', cable: { x: 80, y: 10 } } },
    },
    halo: {
      view: 'diagonal',
      playback: 'cycle',
      durationMs: 2800,
      poses: [
        { ...STANDING, arms: { forward: 26, up: 12, out: 5 }, leftArm: { forward: 26, up: 12, out: 5 } },
        { ...STANDING, arms: { forward: 0, up: 28, out: 28 }, leftArm: { forward: 6, up: 30, out: -20 } },
        { ...STANDING, arms: { forward: -22, up: 22, out: 5 }, leftArm: { forward: -22, up: 22, out: 5 } },
        { ...STANDING, arms: { forward: 6, up: 30, out: -20 }, leftArm: { forward: 0, up: 28, out: 28 } },
      ],
    },
  };
}

function createRearShoulderDemos(): DemoDefinitions {
  const createReverseFly = (pose: Pose, raise: number): Pose[] =>
    varyArms(pose, { raise, spread: 2, rotation: -90, bend: 14 }, { raise, spread: 92, rotation: -90, bend: 16 });
  const reverseFly: Partial<DemoDefinition> = {
    view: 'diagonal',
    handle: 'hinge',
    cable: { x: 30, y: 12, z: -85 },
    hasTwoPulleys: true,
    band: 'soles',
  };
  const facePullArms: ArmPose[] = [
    { forward: 58, up: 10, out: 7, pole: 'out' },
    { forward: 6, up: 22, out: 30, pole: 'out' },
  ];
  const proneBench = [createChestPad(PRONE_ON_INCLINE)];
  return {
    'bent-over-reverse-fly': { ...reverseFly, poses: createReverseFly({ ...HINGED, lean: 70 }, 72) },
    'seated-reverse-fly': {
      ...reverseFly,
      poses: createReverseFly({ ...SEATED, lean: 56, curl: 12 }, 66),
      scenery: [createSeat()],
    },
    'prone-reverse-fly': { ...reverseFly, poses: createReverseFly(PRONE_ON_INCLINE, 58), scenery: proneBench },
    'machine-reverse-fly': {
      view: 'rear',
      poses: createReverseFly(SEATED, 88),
      scenery: [createSeat(), createChestPad(SEATED)],
      machine: { x: 8, y: 156, z: 18 },
      towerX: 72,
    },
    'standing-reverse-fly': {
      ...reverseFly,
      view: 'rear',
      poses: createReverseFly(STANDING, 88),
      cable: { x: 85, y: 150, z: -45 },
      band: 'between',
      overrides: { band: { view: 'diagonal' } },
    },
    'prone-y-raise': {
      hasSmallPlates: true,
      view: 'rear',
      poses: varyArms(PRONE_ON_INCLINE, { raise: 55, spread: 4 }, { raise: 170, spread: 32 }),
      scenery: proneBench,
      handle: 'neutral',
    },
    'floor-y-raise': {
      view: 'above',
      poses: [
        { ...PRONE, nod: 0, arms: { raise: 173, spread: 34 } },
        { ...PRONE, curl: -8, nod: 0, arms: { raise: 196, spread: 34 } },
      ],
    },
    'face-pull': {
      poses: varyArms({ ...SPLIT_STANCE, lean: -4 }, ...facePullArms),
      view: 'rear',
      cable: { x: 105, y: 165 },
    },
    'seated-face-pull': {
      poses: varyArms(SEATED, ...facePullArms),
      view: 'rear',
      scenery: [createSeat()],
      cable: { x: 105, y: 128 },
    },
  };
}

function createRotatorDemos(): DemoDefinitions {
  const rotateForearm = (rotation: number): ArmPose => ({ raise: 0, spread: 6, bend: 90, rotation });
  const leftArmDown: Pose = { ...STANDING, leftArm: ARMS_DOWN };
  const elbowsOut = { raise: 88, plane: 86, bend: 90 };
  return {
    'external-rotation': {
      view: 'front',
      isOneSided: true,
      poses: varyArms(leftArmDown, rotateForearm(-55), rotateForearm(72)),
      cable: { x: 24, y: 112, z: -75 },
    },
    'internal-rotation': {
      view: 'front',
      isOneSided: true,
      poses: varyArms(leftArmDown, rotateForearm(65), rotateForearm(-58)),
      cable: { x: 18, y: 112, z: 95 },
    },
    'side-lying-external-rotation': {
      view: 'diagonal',
      isOneSided: true,
      poses: varyArms(
        SIDE_LYING,
        { raise: 0, spread: 20, bend: 90, rotation: -45 },
        { raise: 0, spread: 20, bend: 90, rotation: 72 },
      ),
      handle: 'hinge',
    },
    'cuban-press': {
      view: 'front',
      poses: varyArms(
        STANDING,
        { raise: 22, plane: 60, bend: 12, rotation: -70 },
        { ...elbowsOut, rotation: -65 },
        { ...elbowsOut, rotation: 85 },
        { raise: 162, plane: 86, bend: 8, rotation: 85 },
      ),
      stillIndex: 2,
      hasSmallPlates: true,
    },
    'cuban-rotation': {
      hasSmallPlates: true,
      view: 'diagonal',
      poses: varyArms(STANDING, { ...elbowsOut, rotation: -55 }, { ...elbowsOut, rotation: 85 }),
      cable: { x: 100, y: 60 },
    },
  };
}

export function createShoulderDemos(): DemoDefinitions {
  return { ...createRaiseDemos(), ...createRearShoulderDemos(), ...createRotatorDemos() };
}
