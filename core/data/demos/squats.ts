import type { DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createSphere } from '../../src/training/demos/equipment/freeWeights';
import { createPost, createSlab, createTubing } from '../../src/training/demos/equipment/scenery';
import { ARMS_FORWARD, BACK_RACK, FRONT_RACK, GOBLET, HANDS_ON_CHEST, hangArms, OVERHEAD } from './parts/armPoses';
import {
  HIP_WIDTH,
  KNEELING,
  KNEELING_LEG,
  SQUAT_BOTTOM,
  SQUAT_TOP,
  STANDING,
  UPRIGHT_SQUAT,
  WIDE_STANCE,
} from './parts/basePoses';
import { CARRY_OVERRIDES, createStrapAssist } from './parts/loads';
import { createBox, createWall } from './parts/stations';

export function createSquatDemos(): DemoDefinitions {
  const reachingSquat = { ...SQUAT_BOTTOM, nod: -18, arms: { raise: 126 } };
  const chestLoads = {
    ...CARRY_OVERRIDES,
    none: {},
    straps: createStrapAssist(44),
    dumbbells: { arms: FRONT_RACK },
    kettlebells: { arms: FRONT_RACK },
  };
  const oneLegTop = { ...STANDING, arms: ARMS_FORWARD, leftLeg: { raise: 25, bend: 10 } };
  const hackSquatTop = { x: -8, y: 90, lean: -30, arms: FRONT_RACK, legs: { x: 40, y: 14, out: 16, heel: -20 } };
  return {
    'back-squat': {
      poses: [
        { ...SQUAT_TOP, lean: 7 },
        { ...SQUAT_BOTTOM, nod: -18 },
      ],
      arms: BACK_RACK,
    },
    'front-squat': { poses: [SQUAT_TOP, UPRIGHT_SQUAT], arms: { ...FRONT_RACK, forward: 9, up: 8 }, handle: 'neutral' },
    'goblet-squat': { poses: [SQUAT_TOP, UPRIGHT_SQUAT], arms: GOBLET },
    'bodyweight-squat': {
      poses: [{ ...SQUAT_TOP, arms: hangArms(14) }, reachingSquat],
      overrides: { straps: createStrapAssist(44) },
    },
    'suitcase-squat': {
      poses: [SQUAT_TOP, { ...SQUAT_BOTTOM, y: 48, lean: 32, arms: { raise: 32, spread: 14 } }],
      handle: 'neutral',
      overrides: {
        barbell: {
          poses: [
            { ...SQUAT_TOP, arms: hangArms(-15) },
            { ...SQUAT_BOTTOM, y: 48, lean: 32, arms: hangArms(18) },
          ],
        },
      },
    },
    'box-squat': {
      poses: [
        { ...SQUAT_TOP, lean: 5 },
        { ...reachingSquat, x: -32, y: 50 },
      ],
      scenery: [createBox({ from: -62, to: -22, height: 40 })],
      overrides: chestLoads,
    },
    'sumo-squat': {
      view: 'front',
      poses: [
        { ...STANDING, legs: WIDE_STANCE, arms: { raise: 14, spread: -10 } },
        { x: -14, y: 50, lean: 20, legs: WIDE_STANCE, arms: { raise: 26, spread: -10 } },
      ],
      overrides: { none: { arms: GOBLET }, barbell: { arms: BACK_RACK }, smith_bar: { arms: BACK_RACK } },
    },
    'overhead-squat': {
      poses: [
        { ...SQUAT_TOP, arms: { raise: 180, spread: 22 } },
        { ...UPRIGHT_SQUAT, lean: 26, arms: { raise: 206, spread: 22 } },
      ],
    },
    'zercher-squat': {
      poses: [SQUAT_TOP, UPRIGHT_SQUAT],
      arms: { raise: 30, bend: 125, rotation: -20 },
      mount: 'elbows',
    },
    thruster: {
      poses: [
        { ...UPRIGHT_SQUAT, arms: FRONT_RACK },
        { ...SQUAT_TOP, y: 88, arms: FRONT_RACK },
        { ...SQUAT_TOP, arms: OVERHEAD },
      ],
      stillIndex: 0,
      overrides: {
        landmine: {
          landmine: { x: 190 },
          poses: [
            { ...UPRIGHT_SQUAT, arms: GOBLET },
            { ...SQUAT_TOP, x: 8, y: 88, lean: 10, arms: GOBLET },
            { ...SQUAT_TOP, x: 18, y: 90, lean: 14, arms: { raise: 146 } },
          ],
        },
      },
    },
    'hack-squat': {
      poses: [hackSquatTop, { ...hackSquatTop, x: 12, y: 55 }],
      machine: 'scenery',
      scenery: [
        createTubing(
          [
            { x: 22, y: 2 },
            { x: -68, y: 158 },
          ],
          3,
        ),
        createPost({ x: -68, y: 158 }),
        createSlab({ x: 26, y: 9 }, { x: 68, y: 24 }, 56),
        createPost({ x: 62, y: 16 }),
      ],
      attachments: [
        [
          {
            kind: 'platform',
            at: { mount: 'back', side: 'center' },
            extent: { x: -20, y: 35 },
            halfWidth: 16,
            depth: 'far',
          },
        ],
        createSphere({ mount: 'shoulders', side: 'right', offset: { x: -5, y: 9, z: -4 } }, 6.5),
      ],
      restingLeg: { raise: 70, bend: 70 },
    },
    'pendulum-squat': {
      poses: [
        { ...hackSquatTop, x: 10, y: 98, lean: -12 },
        { ...hackSquatTop, x: 10, y: 44, lean: -34 },
      ],
      machine: { x: -105, y: 112, z: 14 },
      mount: 'shoulders',
      mountOffset: { x: -3, y: 8 },
      scenery: [createSlab({ x: 26, y: 9 }, { x: 68, y: 24 }, 56), createPost({ x: 62, y: 16 })],
      attachments: [
        [
          {
            kind: 'platform',
            at: { mount: 'back', side: 'center' },
            extent: { x: -13, y: 32 },
            halfWidth: 16,
            depth: 'far',
          },
        ],
      ],
    },
    'belt-squat': {
      poses: [SQUAT_TOP, { ...SQUAT_BOTTOM, y: 48, lean: 28 }],
      arms: GOBLET,
      mount: 'hips',
      cable: { x: 55, y: 8 },
      machine: { x: 70, y: 24, z: 8 },
    },
    'wall-sit': {
      playback: 'hold',
      poses: [
        { ...STANDING, x: -43, y: 74 },
        { ...STANDING, x: -43, y: 50 },
      ],
      arms: HANDS_ON_CHEST,
      scenery: [createWall(-55, 165)],
      restingLeg: { raise: 85 },
    },
    'pistol-squat': {
      poses: [
        oneLegTop,
        { x: -20, y: 28, lean: 38, nod: -18, arms: { raise: 124 }, legs: HIP_WIDTH, leftLeg: { raise: 126 } },
      ],
      overrides: chestLoads,
    },
    'single-leg-box-squat': {
      poses: [oneLegTop, { ...reachingSquat, x: -30, y: 54, lean: 32, legs: HIP_WIDTH, leftLeg: { raise: 104 } }],
      scenery: [createBox({ from: -60, to: -22 })],
      overrides: chestLoads,
    },
    'skater-squat': {
      poses: [
        { ...STANDING, leftLeg: { raise: 0, bend: 70, flex: 30 } },
        { ...reachingSquat, y: 54, lean: 45, legs: HIP_WIDTH, leftLeg: { raise: 42, bend: 105, flex: 40 } },
      ],
    },
    'sissy-squat': {
      poses: [STANDING, { ...STANDING, x: 26, y: 66, lean: -32, nod: 20, legs: { ...HIP_WIDTH, heel: 45 } }],
      arms: HANDS_ON_CHEST,
    },
    'reverse-nordic': {
      poses: [KNEELING, { ...KNEELING, lean: -42, nod: 15, legs: { ...KNEELING_LEG, bend: 132 } }],
      arms: HANDS_ON_CHEST,
      band: { x: 80, y: 120 },
    },
    'kneeling-squat': {
      poses: [KNEELING, { ...KNEELING, lean: 28, legs: { ...KNEELING_LEG, raise: 84, bend: 146 } }],
      overrides: { ...CARRY_OVERRIDES, band: { arms: HANDS_ON_CHEST, mount: 'hips', band: { x: -90, y: 40 } } },
    },
  };
}
