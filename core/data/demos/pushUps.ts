import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createBall } from '../../src/training/demos/equipment/scenery';
import type { Pose, WorldTarget } from '../../src/training/demos/figure/pose';
import { createPlank, DOWNWARD_DOG, PLANK_HANDS } from './parts/basePoses';
import { BODYWEIGHT_LOADS, FEET_IN_STRAPS } from './parts/loads';
import { createBench, createBox, createFixedBar, createParallelBars, createWall } from './parts/stations';

const DIP_BAR_HEIGHT = 112;

function createPushUp(arms: WorldTarget, topY: number, bottomY: number, toeY?: number): Pose[] {
  return [createPlank({ toeY, shoulderY: topY, arms }), createPlank({ toeY, shoulderY: bottomY, arms })];
}

function createDipDemos(): DemoDefinitions {
  const hands: WorldTarget = { x: 2, y: DIP_BAR_HEIGHT + 3, out: 26, pole: 'natural' };
  const support: Pose = {
    anchor: 'shoulder',
    x: 4,
    y: 175,
    lean: 8,
    arms: hands,
    legs: { raise: 12, bend: 60, flex: 30 },
  };
  const onBars: Partial<DemoDefinition> = {
    scenery: [createParallelBars(DIP_BAR_HEIGHT)],
    straps: { x: 2, y: 225 },
    overrides: BODYWEIGHT_LOADS,
  };
  const benchDipTop: Pose = {
    x: 4,
    y: 56,
    lean: -6,
    arms: { x: -16, y: 47, out: 22 },
    legs: { x: 72, out: 10, heel: -45 },
  };
  const onParallettes: Pose = {
    anchor: 'shoulder',
    x: 2,
    y: 88,
    lean: 8,
    arms: { ...hands, y: 28 },
    legs: { raise: 128, bend: 100, flex: 30 },
  };
  return {
    dip: {
      ...onBars,
      poses: [support, { ...support, x: 17, y: 144, lean: 18, legs: { raise: 20, bend: 66, flex: 30 } }],
    },
    'chest-dip': {
      ...onBars,
      poses: [
        { ...support, x: 12, y: 174, lean: 26, legs: { raise: 34, bend: 60, flex: 30 } },
        { ...support, x: 24, y: 140, lean: 46, legs: { raise: 52, bend: 66, flex: 30 } },
      ],
    },
    'support-hold': {
      ...onBars,
      playback: 'hold',
      poses: [
        { ...support, y: 172, shrug: 4 },
        { ...support, lean: 2, legs: { raise: 6, flex: 40 } },
      ],
    },
    'l-sit': {
      ...onBars,
      playback: 'hold',
      poses: [onParallettes, { ...onParallettes, legs: { raise: 99, flex: 40 } }],
      scenery: [createParallelBars(25)],
      straps: { x: 2, y: 160 },
    },
    'bench-dip': {
      poses: [benchDipTop, { ...benchDipTop, x: 6, y: 28, lean: 2 }],
      scenery: [createBench({ from: -44, to: -11, width: 76 })],
      mount: 'hips',
      mountOffset: { x: 20, y: 12 },
    },
  };
}

function createInvertedDemos(): DemoDefinitions {
  const pikeHands = { ...PLANK_HANDS, x: 34 };
  const pikeFeet = { x: -72, out: 9, heel: 48 };
  const feetOnBox = { x: -78, y: 44, out: 9, heel: 75 };
  const handstand: Pose = {
    anchor: 'shoulder',
    x: 0,
    y: 64,
    lean: 184,
    arms: { x: 0, y: 4, out: 26, pole: 'open' },
    legs: { raise: -4, flex: 40 },
  };
  return {
    'pike-push-up': {
      poses: [
        { x: -22, y: 90, lean: 134, arms: pikeHands, legs: pikeFeet },
        { x: 4, y: 70, lean: 140, nod: -18, arms: pikeHands, legs: { ...pikeFeet, heel: 66 } },
      ],
    },
    'elevated-pike-push-up': {
      poses: [
        { x: 8, y: 110, lean: 162, arms: pikeHands, legs: feetOnBox },
        { x: 22, y: 80, lean: 154, nod: -15, arms: pikeHands, legs: { ...feetOnBox, heel: 88 } },
      ],
      scenery: [createBox({ from: -88, to: -48 })],
    },
    'handstand-push-up': {
      poses: [handstand, { ...handstand, x: 10, y: 36, lean: 180 }],
      scenery: [createWall(24, 215)],
    },
    'handstand-hold': {
      playback: 'hold',
      poses: [{ ...handstand, lean: 176, leftLeg: { raise: 60, flex: 40 } }, handstand],
      scenery: [createWall(24, 215)],
    },
    'hindu-push-up': {
      playback: 'loop',
      poses: [
        DOWNWARD_DOG,
        { ...DOWNWARD_DOG, x: 8, y: 46, lean: 114, nod: -30, legs: { x: -76, out: 9, heel: 58 } },
        { ...DOWNWARD_DOG, x: 23, y: 22, lean: 48, curl: -28, nod: -15, legs: { x: -76, out: 9, heel: 78 } },
      ],
    },
  };
}

function createSuspensionPressDemos(): DemoDefinitions {
  const straps = { x: -70, y: 215 };
  const armsExtended = createPlank({ shoulderY: 122, arms: { forward: 59, up: 4, out: 18, pole: 'flared' } });
  const handsOnBar = { x: 70, y: 82, out: 14 };
  return {
    'suspension-chest-press': {
      straps,
      poses: [armsExtended, createPlank({ shoulderY: 98, arms: { forward: 16, up: -9, out: 32, pole: 'back' } })],
    },
    'suspension-fly': {
      straps,
      view: 'diagonal',
      poses: [
        createPlank({ shoulderY: 124, arms: { raise: 92, rotation: -90, bend: 20, spread: 4 } }),
        createPlank({ shoulderY: 106, arms: { raise: 92, rotation: -90, bend: 26, spread: 80 } }),
      ],
    },
    'bodyweight-triceps-extension': {
      poses: createPushUp(handsOnBar, 110, 82),
      scenery: [createFixedBar(handsOnBar)],
      straps: { x: 10, y: 215 },
      overrides: { straps: { scenery: [] } },
    },
  };
}

export function createPushUpDemos(): DemoDefinitions {
  const floorPushUp = createPushUp(PLANK_HANDS, 63.5, 22);
  const kneePlank: Pose = {
    anchor: 'knee',
    x: -26,
    y: 6,
    lean: 52,
    arms: PLANK_HANDS,
    legs: { raise: 0, bend: 62, flex: 40 },
  };
  const handsOnWall: WorldTarget = { x: 10, y: 130, out: 24, pole: 'open' };
  const wallLean: Pose = { x: -57, y: 92, lean: 9, arms: handsOnWall, legs: { x: -70, out: 10 } };
  return {
    ...createDipDemos(),
    ...createInvertedDemos(),
    ...createSuspensionPressDemos(),
    'push-up': {
      poses: floorPushUp,
      stillIndex: 0,
      band: 'back',
      restingLeg: { raise: -24 },
      overrides: {
        plate: { mount: 'back' },
        dumbbells: { poses: createPushUp({ ...PLANK_HANDS, y: 8 }, 67, 25), handle: 'forward' },
        kettlebells: { poses: createPushUp({ ...PLANK_HANDS, x: 44, y: 24 }, 82, 40) },
        kettlebell: { poses: createPushUp({ ...PLANK_HANDS, x: 44, y: 24 }, 81, 44) },
        medicine_ball: { poses: createPushUp({ ...PLANK_HANDS, x: 44, y: 22 }, 80, 42), mountOffset: { y: -9 } },
      },
    },
    'knee-push-up': { poses: [kneePlank, { ...kneePlank, lean: 79 }], stillIndex: 0 },
    'incline-push-up': {
      poses: createPushUp({ ...PLANK_HANDS, x: 40, y: 48 }, 104, 68),
      stillIndex: 0,
      scenery: [createBench({ from: 32, to: 64, width: 76 })],
    },
    'decline-push-up': {
      poses: createPushUp({ ...PLANK_HANDS, x: 60 }, 63.5, 25, 47),
      stillIndex: 0,
      scenery: [createBench({ from: -96, to: -64, width: 64 })],
      overrides: { straps: FEET_IN_STRAPS },
    },
    'ball-push-up': {
      poses: createPushUp({ ...PLANK_HANDS, x: 60 }, 63.5, 26, 51),
      stillIndex: 0,
      scenery: [createBall({ x: -75, y: 24 }, 24)],
    },
    'wall-push-up': { poses: [wallLean, { ...wallLean, x: -37, y: 86.5, lean: 23 }], scenery: [createWall(14)] },
    'plyo-push-up': {
      poses: [...[...floorPushUp].reverse(), createPlank({ shoulderY: 80, arms: { ...PLANK_HANDS, y: 28, out: 10 } })],
      durationMs: 1700,
      stillIndex: 2,
    },
    'one-arm-push-up': {
      poses: createPushUp({ ...PLANK_HANDS, out: 14 }, 63, 27).map((pose) => ({
        ...pose,
        leftArm: { forward: -15, up: -40, out: 4, pole: 'back' },
        legs: { raise: 0, spread: 14 },
      })),
      stillIndex: 0,
    },
    'scapular-push-up': {
      poses: [
        { ...createPlank({ shoulderY: 58, arms: PLANK_HANDS }), protraction: -6 },
        { ...createPlank({ shoulderY: 69, arms: PLANK_HANDS }), protraction: 5 },
      ],
      durationMs: 2200,
    },
  };
}
