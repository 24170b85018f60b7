import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createDisc, createSphere } from '../../src/training/demos/equipment/freeWeights';
import {
  createPost,
  createRoller,
  createSlab,
  createTubing,
  createWeightStack,
} from '../../src/training/demos/equipment/scenery';
import type { Pose } from '../../src/training/demos/figure/pose';
import { FRONT_RACK, HANDS_ON_CHEST } from './parts/armPoses';
import { BRIDGE_TOP, HIP_WIDTH, KNEELING, KNEELING_LEG, SEATED, STANDING, varyLegs } from './parts/basePoses';
import { CARRY_OVERRIDES, createFootplate, createLeverPad, createSlider, FEET_IN_STRAPS } from './parts/loads';
import { createBackedSeat, createBench, createBox, createSeat, createWall } from './parts/stations';

const ON_LEG_PRESS: Pose = {
  x: 0,
  y: 42,
  lean: -58,
  nod: 15,
  arms: { raise: -8, spread: 12, bend: 25 },
  legs: HIP_WIDTH,
};

function createLegPress(): Partial<DemoDefinition> {
  return {
    machine: 'scenery',
    scenery: [
      createBackedSeat(ON_LEG_PRESS),
      createTubing(
        [
          { x: 24, y: 32 },
          { x: 104, y: 112 },
        ],
        3,
      ),
      createPost({ x: 104, y: 112 }),
    ],
    attachments: [
      createFootplate({ x: -17, y: 21 }),
      createDisc({ mount: 'soles', side: 'right', offset: { x: 22, y: 2, z: -14 } }, 'lateral', 16),
    ],
    restingLeg: { x: 46, out: 26 },
  };
}

function createCalfDemos(): DemoDefinitions {
  const footOnStep = { ...HIP_WIDTH, y: 8 };
  const step = createBox({ from: 8, to: 36, height: 8 });
  const seatedFoot = { x: 40, y: 6, out: 12 };
  const bentOver: Pose = { x: -6, y: 100.5, lean: 82, nod: -20, arms: { x: 78, y: 84, out: 16 }, legs: footOnStep };
  return {
    'standing-calf-raise': {
      poses: [
        { ...STANDING, y: 100.8, legs: footOnStep },
        { ...STANDING, x: 8, y: 110, legs: { ...footOnStep, heel: 46 } },
      ],
      durationMs: 2200,
      scenery: [step],
      handle: 'neutral',
      overrides: {
        ...CARRY_OVERRIDES,
        machine: { arms: FRONT_RACK, mount: 'shoulders', mountOffset: { y: 9 }, machine: { x: 66, y: 160, z: 14 } },
      },
    },
    'seated-calf-raise': {
      poses: [
        { ...SEATED, lean: 8, arms: { x: 40, y: 70, out: 18 }, legs: seatedFoot },
        { ...SEATED, lean: 8, arms: { x: 40, y: 78, out: 18 }, legs: { ...seatedFoot, heel: 44 } },
      ],
      durationMs: 2200,
      scenery: [createSeat(), createBox({ from: 48, to: 72, height: 6 })],
      machine: 'scenery',
      restingLeg: { x: 62, out: 30 },
      overrides: {
        machine: {
          attachments: [createLeverPad('hands', { x: 84, y: 30 })],
          scenery: [
            createSeat(),
            createBox({ from: 48, to: 72, height: 6 }),
            createWeightStack({ x: 88, y: 70, z: -18 }),
          ],
        },
      },
    },
    'leg-press-calf-raise': {
      ...createLegPress(),
      poses: varyLegs(ON_LEG_PRESS, { raise: 79, bend: 6, flex: -16 }, { raise: 79, bend: 6, flex: 38 }),
      durationMs: 2200,
    },
    'donkey-calf-raise': {
      poses: [bentOver, { ...bentOver, x: -1, y: 109.5, lean: 90, legs: { ...footOnStep, heel: 46 } }],
      durationMs: 2200,
      scenery: [step, createBench({ from: 48, to: 88, height: 79, width: 50 })],
      mount: 'hips',
      mountOffset: { x: 4, y: 14 },
      machine: { x: -62, y: 116, z: 10 },
      restingLeg: { raise: 85, bend: 70, flex: 20 },
    },
    'tibialis-raise': {
      poses: varyLegs({ ...STANDING, x: -28, y: 88 }, HIP_WIDTH, { ...HIP_WIDTH, y: 1, heel: -38 }),
      durationMs: 2000,
      scenery: [createWall(-40)],
      restingLeg: { raise: 60, bend: 80 },
    },
  };
}

export function createLegIsolationDemos(): DemoDefinitions {
  const onMachineSeat: Pose = { ...SEATED, y: 64, lean: -12, arms: { raise: 2, spread: 12, bend: 25 } };
  const machineSeat = [createBackedSeat(onMachineSeat), createWeightStack({ x: -52, y: 135 })];
  const seatedKneeRange = varyLegs(onMachineSeat, { raise: 78, bend: 100 }, { raise: 78, bend: 6 });
  const proneOnBench: Pose = { x: 0, y: 66, lean: 92, nod: -22, arms: { x: 70, y: 36, out: 22 }, legs: HIP_WIDTH };
  const curlBench = createBench({ from: -42, to: 64, height: 54 });
  const holdingPost: Pose = { ...STANDING, lean: 8, arms: { x: 46, y: 116, out: 8 }, leftLeg: HIP_WIDTH };
  const createBridgeCurl = (heelY: number, extendedLean: number, curledLean: number): Pose[] => [
    { ...BRIDGE_TOP, lean: extendedLean, nod: -extendedLean - 86, legs: { x: 80, y: heelY, out: 9, heel: -75 } },
    { ...BRIDGE_TOP, lean: curledLean, nod: -curledLean - 86, legs: { x: 38, y: heelY, out: 9, heel: -25 } },
  ];
  const onGluteHamBench: Pose = { ...KNEELING, y: 88, arms: HANDS_ON_CHEST };
  return {
    ...createCalfDemos(),
    'leg-press': {
      ...createLegPress(),
      poses: varyLegs(
        ON_LEG_PRESS,
        { x: 58, y: 94, out: 14, heel: -128 },
        { x: 35, y: 71, out: 14, heel: -128, pole: 'open' },
      ),
    },
    'horizontal-leg-press': {
      poses: varyLegs(
        onMachineSeat,
        { x: 83, y: 68, out: 14, heel: -80 },
        { x: 52, y: 68, out: 14, heel: -80, pole: 'open' },
      ),
      machine: 'scenery',
      scenery: [
        ...machineSeat,
        createTubing(
          [
            { x: 20, y: 48 },
            { x: 104, y: 48 },
          ],
          3,
        ),
        createPost({ x: 104, y: 48 }),
      ],
      attachments: [createFootplate({ x: 5, y: 27 })],
      restingLeg: { x: 42, out: 26 },
    },
    'leg-extension': {
      poses: seatedKneeRange,
      scenery: [createBackedSeat(onMachineSeat)],
      mount: 'ankles',
      band: { x: -22, y: 8 },
      machine: 'scenery',
      overrides: { machine: { scenery: machineSeat, attachments: [createLeverPad('shins', { x: 42, y: 62 })] } },
    },
    'seated-leg-curl': {
      poses: [...seatedKneeRange].reverse(),
      scenery: [createBackedSeat(onMachineSeat)],
      mount: 'ankles',
      band: { x: 125, y: 40 },
      machine: 'scenery',
      overrides: {
        machine: {
          scenery: machineSeat,
          attachments: [
            createLeverPad('calves', { x: 42, y: 62 }),
            createSphere({ mount: 'knees', side: 'right', offset: { x: -9, y: 12 } }, 6.5),
          ],
        },
      },
    },
    'lying-leg-curl': {
      poses: varyLegs(proneOnBench, { raise: 8, bend: 8, flex: 20 }, { raise: 8, bend: 112, flex: 10 }),
      scenery: [curlBench],
      mount: 'ankles',
      cable: { x: -125, y: 20 },
      machine: 'scenery',
      overrides: {
        machine: {
          scenery: [curlBench, createWeightStack({ x: 10, y: 115, z: -42 })],
          attachments: [createLeverPad('calves', { x: -42, y: 58 })],
        },
      },
    },
    'standing-leg-curl': {
      poses: varyLegs(holdingPost, { raise: 14, bend: 22 }, { raise: 6, bend: 112, flex: 10 }),
      scenery: [createPost({ x: 50, y: 135 })],
      mount: 'ankles',
      isOneSided: true,
      cable: { x: 50, y: 12 },
      machine: 'scenery',
      overrides: {
        machine: {
          scenery: [createWeightStack({ x: 54, y: 140 })],
          attachments: [createLeverPad('calves', { x: 6, y: 50 })],
        },
      },
    },
    'nordic-curl': {
      poses: [
        { ...KNEELING, arms: HANDS_ON_CHEST },
        { ...KNEELING, lean: 62, arms: { forward: 30, up: -4, out: 20 }, legs: { ...KNEELING_LEG, bend: 28 } },
      ],
      durationMs: 4000,
      scenery: [createRoller({ x: -38, y: 16 }, 6, 46), createPost({ x: -38, y: 16, z: -22 })],
      band: { x: -60, y: 150 },
      overrides: { band: { mount: 'shoulders' }, plate: { arms: HANDS_ON_CHEST } },
    },
    'glute-ham-raise': {
      poses: [
        { ...onGluteHamBench, lean: 80, legs: { raise: 0, bend: 10 } },
        { ...onGluteHamBench, lean: 10, legs: { raise: 0, bend: 80 } },
      ],
      stillIndex: 0,
      scenery: [
        createRoller({ x: 16, y: 72 }, 13, 44),
        createPost({ x: 16, y: 62 }),
        createRoller({ x: -38, y: 98 }, 5.5, 40),
        createRoller({ x: -34, y: 78 }, 5.5, 40),
        createPost({ x: -54, y: 104 }),
        createSlab({ x: -51, y: 106 }, { x: -51, y: 68 }, 40, 3),
        createTubing([
          { x: -54, y: 50 },
          { x: 16, y: 50 },
        ]),
      ],
      band: { x: 24, y: 2 },
    },
    'bridge-leg-curl': {
      poses: createBridgeCurl(1, -95, -116),
      attachments: [createSlider(7)],
      restingLeg: { raise: 65, bend: 60 },
      overrides: { straps: { ...FEET_IN_STRAPS, poses: createBridgeCurl(28, -100, -124) } },
    },
    'ball-leg-curl': {
      poses: createBridgeCurl(44, -106, -130),
      attachments: [createSphere({ mount: 'ankles', side: 'right', offset: { x: 2, y: -28, z: -9 } }, 23)],
      restingLeg: { raise: 65, bend: 20 },
    },
  };
}
