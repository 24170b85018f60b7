import type { DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createBar } from '../../src/training/demos/equipment/freeWeights';
import { createPost, createRoller, createSlab, createTubing } from '../../src/training/demos/equipment/scenery';
import type { Pose } from '../../src/training/demos/figure/pose';
import { BACK_RACK, HANDS_BEHIND_HEAD, HANDS_ON_CHEST, hangArms } from './parts/armPoses';
import {
  DEADLIFT_AT_KNEES,
  DEADLIFT_START,
  HINGED,
  HIP_WIDTH,
  LOCKOUT,
  PRONE,
  SEATED,
  SHOULDER_WIDTH,
  SQUAT_TOP,
  STANDING,
  varyLegs,
  WIDE_STANCE,
} from './parts/basePoses';
import { createLeverPad } from './parts/loads';
import { createBench, createBox, createSeat } from './parts/stations';

export function createHingeDemos(): DemoDefinitions {
  const deepHinge: Pose = { ...HINGED, x: -26, y: 85, lean: 76, arms: hangArms(66) };
  const footOnPlate = { ...HIP_WIDTH, y: 8 };
  const footOnBox = { ...HIP_WIDTH, y: 30 };
  const kickstandFoot = { x: -30, out: 11, heel: 45 };
  const hikePosition: Pose = {
    ...HINGED,
    x: -26,
    y: 78,
    lean: 66,
    legs: SHOULDER_WIDTH,
    arms: { raise: 34, spread: -10 },
  };
  const swing: Pose[] = [
    hikePosition,
    { ...SQUAT_TOP, x: -4, y: 90, lean: 14, arms: { raise: 36, spread: -8 } },
    { ...SQUAT_TOP, lean: -3, arms: { raise: 84, spread: -6 } },
  ];
  const goodMorningLoads = {
    none: { arms: HANDS_BEHIND_HEAD },
    dumbbell: { arms: HANDS_ON_CHEST },
    kettlebell: { arms: HANDS_ON_CHEST },
    plate: { arms: HANDS_ON_CHEST },
  };
  const onRomanChair: Pose = { x: 0, y: 88, lean: 45, arms: HANDS_ON_CHEST, legs: { raise: 0 } };
  const onHighBench: Pose = {
    x: 0,
    y: 106,
    lean: 90,
    nod: -20,
    arms: { x: 82, y: 98, out: 20, pole: 'out' },
    legs: { raise: 0 },
  };
  return {
    deadlift: { poses: [DEADLIFT_START, DEADLIFT_AT_KNEES, LOCKOUT], stillIndex: 0 },
    'sumo-deadlift': {
      view: 'diagonal',
      poses: [
        { x: -26, y: 50, lean: 50, nod: -20, legs: WIDE_STANCE, arms: { raise: 50, spread: -2 } },
        { ...LOCKOUT, legs: WIDE_STANCE, arms: { raise: 12, spread: -2 } },
      ],
      stillIndex: 0,
    },
    'romanian-deadlift': { poses: [LOCKOUT, deepHinge] },
    'rack-pull': {
      poses: [DEADLIFT_AT_KNEES, LOCKOUT],
      stillIndex: 0,
      scenery: [-46, 46].flatMap((z) => [
        createPost({ x: 42, y: 150, z }),
        createTubing([
          { x: 42, y: 47, z },
          { x: -12, y: 47, z },
        ]),
      ]),
    },
    'deficit-deadlift': {
      poses: [
        { ...DEADLIFT_START, y: 62, lean: 66, arms: hangArms(66), legs: footOnPlate },
        { ...DEADLIFT_AT_KNEES, y: 89, legs: footOnPlate },
        { ...LOCKOUT, y: 100.8, legs: footOnPlate },
      ],
      stillIndex: 0,
      scenery: [createBox({ from: -16, to: 28, height: 8 })],
    },
    'staggered-deadlift': {
      poses: [
        { ...LOCKOUT, x: -3, leftLeg: kickstandFoot },
        { ...deepHinge, leftLeg: kickstandFoot },
      ],
    },
    'single-leg-deadlift': {
      poses: [
        { ...LOCKOUT, leftLeg: { raise: -4, bend: 28 } },
        { ...deepHinge, x: -12, y: 89, lean: 80, arms: hangArms(76), leftLeg: { raise: 0, bend: 4 } },
      ],
      cable: { x: 100, y: 12 },
    },
    'good-morning': { poses: [STANDING, { ...deepHinge, lean: 72 }], arms: BACK_RACK, overrides: goodMorningLoads },
    'seated-good-morning': {
      poses: [0, 52].map((lean) => ({ ...SEATED, lean, legs: { x: 40, out: 30, toeOut: 20, pole: 'open' } })),
      arms: BACK_RACK,
      scenery: [createSeat()],
      overrides: goodMorningLoads,
    },
    'kettlebell-swing': { poses: swing, durationMs: 1900, stillIndex: 2, handle: 'limb' },
    'american-swing': {
      poses: [...swing, { ...SQUAT_TOP, arms: { raise: 170, spread: -6 } }],
      durationMs: 2500,
      stillIndex: 3,
      handle: 'limb',
    },
    'pull-through': {
      poses: [hikePosition, { ...SQUAT_TOP, lean: 4, arms: { raise: 14, spread: -10 } }],
      stillIndex: 0,
      cable: { x: -90, y: 12 },
    },
    'back-extension': {
      poses: [{ ...onRomanChair, lean: 122, legs: { raise: 77 } }, onRomanChair],
      scenery: [
        createTubing(
          [
            { x: -62, y: 4 },
            { x: 4, y: 70 },
          ],
          2.6,
        ),
        createPost({ x: 0, y: 66 }),
        createSlab({ x: -12, y: 62 }, { x: 6, y: 80 }, 40, 8),
        createSlab({ x: -72, y: 28 }, { x: -50, y: 6 }, 40, 3),
        createRoller({ x: -61, y: 41 }, 6, 40),
      ],
      band: { x: 10, y: 2 },
      restingLeg: { x: -70, y: 56, out: 9, heel: 70 },
      overrides: { barbell: { arms: BACK_RACK } },
    },
    'machine-back-extension': {
      poses: [42, -22].map((lean) => ({ ...SEATED, lean, arms: HANDS_ON_CHEST })),
      scenery: [createSeat(), createRoller({ x: 26, y: 68 }, 6, 46)],
      mount: 'back',
      machine: { x: -22, y: 52, z: 18 },
      attachments: [createBar({ mount: 'back', side: 'center', offset: { x: -3 } }, 14, 6.5)],
    },
    'jefferson-curl': {
      poses: [
        { ...LOCKOUT, y: 122.8, legs: footOnBox },
        { ...LOCKOUT, x: -5, y: 122.6, lean: 14, curl: 44, nod: 40, arms: hangArms(58), legs: footOnBox },
        { ...LOCKOUT, x: -14, y: 121.8, lean: 112, curl: 46, nod: 20, arms: hangArms(162), legs: footOnBox },
      ],
      durationMs: 6000,
      stillIndex: 2,
      hasSmallPlates: true,
      scenery: [createBox({ from: -26, to: 18, height: 30 })],
    },
    'reverse-hyperextension': {
      poses: varyLegs(onHighBench, { raise: 82, flex: 15 }, { raise: -4, flex: 25 }),
      scenery: [createBench({ from: 6, to: 86, height: 95, width: 40 })],
      mount: 'ankles',
      band: { x: 22, y: 4 },
      machine: 'scenery',
      overrides: { machine: { attachments: [createLeverPad('calves', { x: 10, y: 90 })] } },
    },
    superman: {
      alternatingLimbs: 'opposite',
      poses: [
        PRONE,
        { ...PRONE, lean: 86, curl: -20, arms: { raise: 176, spread: 10 }, legs: { raise: -18, flex: 60 } },
      ],
    },
  };
}
