import type { DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createPost } from '../../src/training/demos/equipment/scenery';
import type { Pose } from '../../src/training/demos/figure/pose';
import { ARMS_DOWN, ARMS_OUT, GOBLET, HANDS_ON_HIPS } from './parts/armPoses';
import {
  HIP_WIDTH,
  QUARTER_SQUAT,
  SPLIT_STANCE,
  SQUAT_TOP,
  STANDING,
  UPRIGHT_SQUAT,
  varyArms,
  varyLegs,
} from './parts/basePoses';
import { createStretch } from './parts/createStretch';
import { createBox, createWall } from './parts/stations';

const ARM_CIRCLE_POSE_COUNT = 12;

function createUpperBodyDemos(): DemoDefinitions {
  const armCircle = Array.from({ length: ARM_CIRCLE_POSE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / ARM_CIRCLE_POSE_COUNT;
    return { forward: 26 * Math.sin(angle), up: 26 * Math.cos(angle), out: 74, pole: 'back' } as const;
  });
  const handOnPost = { x: 0, y: 166, out: 48, pole: 'down' } as const;
  return {
    'doorway-chest-stretch': {
      ...createStretch(
        { ...SPLIT_STANCE, x: -6, lean: 2, arms: handOnPost, leftArm: ARMS_DOWN },
        { x: 6, y: 85, lean: 10, twist: -14 },
        'diagonal',
      ),
      scenery: [createPost({ x: 4, y: 190, z: 50 })],
    },
    'cross-body-shoulder-stretch': createStretch(
      { ...STANDING, arms: { raise: 80 }, leftArm: ARMS_DOWN },
      { arms: { raise: 84, spread: -68 }, leftArm: { forward: 20, up: 2, out: 12 } },
      'front',
    ),
    'overhead-triceps-stretch': createStretch(
      { ...STANDING, arms: { raise: 170, bend: 20 }, leftArm: { forward: 14, up: 30, out: 26, pole: 'out' } },
      {
        arms: { raise: 178, spread: -14, bend: 140, rotation: -25 },
        leftArm: { forward: 3, up: 35, out: -8, pole: 'up' },
      },
      'rear',
    ),
    'overhead-side-stretch': createStretch(
      { ...SQUAT_TOP, arms: { raise: 0, spread: 150 }, leftArm: HANDS_ON_HIPS },
      { z: 5, y: 91, tilt: -8, sideBend: -26, arms: { raise: 0, spread: 192 } },
      'front',
    ),
    'neck-side-stretch': createStretch(STANDING, { headTilt: 36, shrug: -2 }, 'front'),
    'wrist-stretch': createStretch(
      { ...STANDING, arms: { raise: 84, spread: -12 }, leftArm: { forward: 36, up: -16, out: 4 } },
      { arms: { raise: 84, spread: -12, flex: 85 }, leftArm: { forward: 55, up: 3, out: -4 } },
    ),
    'arm-circles': { view: 'diagonal', playback: 'cycle', poses: varyArms(STANDING, ...armCircle), durationMs: 1400 },
    'shoulder-pass-through': {
      poses: varyArms(STANDING, { raise: 16, spread: 28 }, { raise: 165, spread: 28 }, { raise: 300, spread: 28 }),
      durationMs: 4400,
      band: 'between',
    },
    'wall-slide': {
      view: 'front',
      poses: varyArms(
        STANDING,
        { forward: -4, up: 12, out: 46, pole: 'down' },
        { forward: -4, up: 54, out: 42, pole: 'down' },
      ),
      stillIndex: 0,
      scenery: [createBox({ from: -16, to: -11, height: 205, width: 124 })],
      band: 'between',
    },
  };
}

export function createStandingMobilityDemos(): DemoDefinitions {
  const onLeftLeg: Pose = { ...STANDING, arms: HANDS_ON_HIPS, leftLeg: HIP_WIDTH };
  const wideStance: Pose = {
    ...STANDING,
    y: 80,
    legs: { x: 0, out: 52, toeOut: 85, pole: 'out' },
    leftLeg: { x: 0, out: 52 },
  };
  return {
    ...createUpperBodyDemos(),
    'standing-forward-fold': createStretch(STANDING, {
      x: -14,
      y: 91.5,
      lean: 108,
      curl: 36,
      nod: 10,
      arms: { raise: 126, bend: 12 },
    }),
    'standing-hamstring-stretch': {
      ...createStretch(
        { ...onLeftLeg, y: 90, legs: { x: 70, y: 36, out: 10, heel: -60 } },
        { x: -2, y: 88, lean: 42, curl: 10, arms: { raise: 62, bend: 10 } },
      ),
      scenery: [createBox({ from: 56, to: 98, height: 36 })],
    },
    'standing-quad-stretch': createStretch(
      { ...onLeftLeg, arms: ARMS_DOWN, leftArm: HANDS_ON_HIPS, legs: { raise: 6, bend: 50 } },
      { arms: { raise: -25, spread: -6 }, legs: { raise: -10, bend: 142, flex: 45 } },
    ),
    'wall-calf-stretch': {
      ...createStretch(
        {
          x: -14,
          y: 88,
          lean: 10,
          arms: { x: 52, y: 134, out: 20 },
          legs: { x: -42, out: 10 },
          leftLeg: { x: 16, out: 10 },
        },
        { x: 0, y: 82, lean: 24 },
      ),
      scenery: [createWall(56)],
    },
    'deep-squat-hold': {
      ...createStretch(QUARTER_SQUAT, { ...UPRIGHT_SQUAT, y: 29, lean: 28 }, 'diagonal'),
      arms: { ...GOBLET, pole: 'flared' },
    },
    'leg-swing': {
      poses: varyLegs(onLeftLeg, { raise: -32, bend: 22, flex: 5 }, { raise: 74, bend: 10, flex: -10 }),
      durationMs: 1700,
    },
    'lateral-leg-swing': {
      view: 'front',
      poses: varyLegs(onLeftLeg, { raise: 20, spread: -26 }, { raise: 12, spread: 52 }),
      durationMs: 1700,
    },
    warrior: createStretch(wideStance, { y: 64, z: 18, arms: ARMS_OUT }, 'front'),
    'single-leg-balance': createStretch(
      { ...onLeftLeg, arms: ARMS_DOWN, legs: { raise: 8, bend: 16 } },
      { z: -6, arms: { ...ARMS_OUT, spread: 55 }, legs: { raise: 62, bend: 92 } },
      'diagonal',
    ),
  };
}
