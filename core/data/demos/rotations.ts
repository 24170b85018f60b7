import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { ChestTarget, Pose } from '../../src/training/demos/figure/pose';
import { BACK_RACK, GOBLET, HANDS_BEHIND_HEAD } from './parts/armPoses';
import {
  HALF_KNEELING,
  HIP_WIDTH,
  HOOK_LYING,
  KNEELING,
  KNEELING_LEG,
  mirrorPose,
  SEATED,
  STANDING,
  SUPINE,
  varyArms,
} from './parts/basePoses';
import { createSeat } from './parts/stations';

const BRACED: Pose = { ...STANDING, x: -3, y: 88, legs: { x: 0, out: 27, toeOut: 14, pole: 'open' } };
const HANDS_EXTENDED: ChestTarget = { forward: 56, up: -10, out: 5, pole: 'flared' };

function createGetUpDemos(): DemoDefinitions {
  const plantedFoot = { x: 42, out: 16 };
  const supportHand = { x: -40, y: 4, out: 34 };
  const extendedLeg = { x: 84, out: 16, heel: -65 };
  const windmillLegs = { legs: { x: 0, out: 26 }, leftLeg: { x: 0, out: 28, toeOut: 40 } };
  return {
    'turkish-get-up': {
      isOneSided: true,
      durationMs: 9000,
      stillIndex: 2,
      poses: [
        {
          ...SUPINE,
          arms: { raise: 90 },
          leftArm: { ...supportHand, x: -12, out: 58, pole: 'up' },
          legs: plantedFoot,
          leftLeg: extendedLeg,
        },
        { ...SUPINE, lean: -34, arms: { raise: 146 }, leftArm: supportHand, legs: plantedFoot, leftLeg: extendedLeg },
        { x: 4, y: 38, lean: -62, arms: { raise: 118 }, leftArm: supportHand, legs: plantedFoot, leftLeg: extendedLeg },
        {
          x: 0,
          y: 52,
          lean: -40,
          arms: { raise: 140 },
          leftArm: { raise: -35, spread: 20 },
          legs: plantedFoot,
          leftLeg: { x: -20, y: 6, out: 12, heel: 50 },
        },
        {
          x: 0,
          y: 51,
          arms: { raise: 180 },
          leftArm: { raise: 0, spread: 14 },
          legs: plantedFoot,
          leftLeg: { x: -54, out: 10, heel: 70 },
        },
        {
          ...STANDING,
          x: 43,
          arms: { raise: 180 },
          leftArm: { raise: 0, spread: 14 },
          legs: plantedFoot,
          leftLeg: { x: 42, out: 10 },
        },
      ],
    },
    windmill: {
      view: 'front',
      isOneSided: true,
      durationMs: 4200,
      poses: [
        { ...STANDING, ...windmillLegs, arms: { raise: 0, spread: 178 }, leftArm: { raise: 8, spread: 6 } },
        {
          ...windmillLegs,
          x: -12,
          y: 84,
          z: 15,
          lean: 12,
          tilt: -42,
          sideBend: -36,
          arms: { raise: 0, spread: 102 },
          leftArm: { raise: 14, spread: 74 },
        },
      ],
    },
  };
}

export function createRotationDemos(): DemoDefinitions {
  const createChop = (pose: Pose): Pose[] => [
    { ...pose, roll: 10, twist: 42, arms: { ...HANDS_EXTENDED, forward: 44, up: 36 } },
    { ...pose, arms: HANDS_EXTENDED },
    { ...pose, roll: -10, twist: -46, curl: 14, arms: { ...HANDS_EXTENDED, forward: 44, up: -38 } },
  ];
  const createLift = (pose: Pose): Pose[] => createChop(pose).reverse();
  const kneelingForChop: Pose = {
    ...HALF_KNEELING,
    y: 49.5,
    legs: { ...KNEELING_LEG, spread: 6 },
    leftLeg: { x: 42, out: 22 },
  };
  const turnedRight: Pose = { ...BRACED, roll: 14, twist: 46, arms: HANDS_EXTENDED };
  const seatedTwist: Pose = {
    ...HOOK_LYING,
    lean: -38,
    curl: 10,
    twist: 52,
    arms: { forward: 34, up: -22, out: 6, pole: 'open' },
    legs: { raise: 96, bend: 54, flex: 20 },
  };
  const wiper: Pose = {
    ...SUPINE,
    y: 15,
    roll: 50,
    twist: -50,
    arms: { x: -50, y: 4, out: 77 },
    legs: { raise: 88, bend: 6, flex: 20 },
  };
  const pallofPress: Partial<DemoDefinition> = { view: 'diagonal' };
  const createPass = (forward: number, out: number, leftForward: number, leftOut: number): Pose => ({
    ...BRACED,
    arms: { forward, up: -50, out },
    leftArm: { forward: leftForward, up: -50, out: leftOut },
  });
  const sideBend: Pose = { ...STANDING, legs: { ...HIP_WIDTH, out: 16 }, leftArm: HANDS_BEHIND_HEAD };
  return {
    ...createGetUpDemos(),
    woodchop: {
      view: 'front',
      poses: createChop(BRACED),
      stillIndex: 0,
      durationMs: 2800,
      cable: { x: 25, y: 195, z: 95 },
    },
    'reverse-woodchop': {
      view: 'front',
      poses: createLift(BRACED),
      stillIndex: 2,
      durationMs: 2800,
      cable: { x: 25, y: 14, z: -95 },
    },
    'half-kneeling-chop': {
      view: 'front',
      poses: createChop(kneelingForChop),
      stillIndex: 0,
      cable: { x: 25, y: 165, z: 92 },
    },
    'half-kneeling-lift': {
      view: 'front',
      poses: createLift(kneelingForChop),
      stillIndex: 2,
      cable: { x: 25, y: 14, z: -92 },
    },
    'standing-twist': {
      view: 'front',
      poses: [turnedRight, mirrorPose(turnedRight)],
      cable: { x: 25, y: 126, z: 100 },
      landmine: { x: 150 },
      overrides: { landmine: { view: 'diagonal' }, barbell: { arms: BACK_RACK }, dowel: { arms: BACK_RACK } },
    },
    'seated-twist': {
      view: 'front',
      poses: [48, -48].map((twist) => ({ ...SEATED, twist, arms: BACK_RACK })),
      scenery: [createSeat()],
      hasSmallPlates: true,
      overrides: { machine: { arms: { forward: 26, up: -4, out: 18 }, machine: { y: 152, z: 4 } } },
    },
    'russian-twist': {
      view: 'diagonal',
      playback: 'loop',
      poses: [mirrorPose(seatedTwist), seatedTwist],
      cable: { x: 115, y: 30 },
    },
    'windshield-wiper': { view: 'front', poses: [mirrorPose(wiper), wiper], durationMs: 3800 },
    'pallof-press': {
      ...pallofPress,
      poses: varyArms(BRACED, { ...GOBLET, up: -14 }, HANDS_EXTENDED),
      cable: { x: 25, y: 126, z: 100 },
    },
    'kneeling-pallof-press': {
      ...pallofPress,
      poses: varyArms(KNEELING, { ...GOBLET, up: -14 }, HANDS_EXTENDED),
      cable: { x: 25, y: 88, z: 100 },
    },
    'side-bend': {
      view: 'front',
      isOneSided: true,
      handle: 'neutral',
      poses: [
        { ...sideBend, tilt: -2, sideBend: -8, arms: { raise: 0, spread: 0 } },
        { ...sideBend, z: -3, y: 91.5, tilt: 7, sideBend: 26, arms: { raise: 0, spread: 34 } },
      ],
      cable: { y: 12, z: 75 },
      overrides: { barbell: { arms: BACK_RACK, isOneSided: false } },
    },
    'around-the-body': {
      view: 'diagonal',
      isOneSided: true,
      poses: [
        createPass(26, 3, 26, 4),
        createPass(18, 34, 8, 26),
        createPass(-12, 36, -8, 26),
        createPass(-25, 3, -25, 4),
      ],
    },
  };
}
