import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createBar, createDisc, createSphere } from '../../src/training/demos/equipment/freeWeights';
import { createBall } from '../../src/training/demos/equipment/scenery';
import type { Pose, WorldTarget } from '../../src/training/demos/figure/pose';
import {
  alternateSides,
  createPlank,
  DOWNWARD_DOG,
  FOREARM_PLANK,
  HIGH_PLANK,
  KNEELING,
  KNEELING_LEG,
  mirrorPose,
  PLANK_FEET,
  PLANK_FOREARMS,
  PLANK_HANDS,
  QUADRUPED,
  QUADRUPED_LEG,
  STANDING,
  varyLegs,
} from './parts/basePoses';
import { createSlider, FEET_IN_STRAPS } from './parts/loads';

function createRolloutDemos(): DemoDefinitions {
  const createKneelingRollout = (handY: number): Pose[] => {
    const leanReduction = (handY - 10) * 0.9;
    const extendedLean = 80 - leanReduction * 0.6;
    return [
      {
        ...KNEELING,
        lean: 68 - leanReduction,
        arms: { x: 52 + leanReduction * 0.5, y: handY, out: 12 },
        legs: { ...KNEELING_LEG, raise: 64 - leanReduction, bend: 86 },
      },
      {
        ...KNEELING,
        lean: extendedLean,
        arms: { x: 142 - leanReduction * 0.1, y: handY, out: 12 },
        legs: { ...KNEELING_LEG, raise: extendedLean - 64, bend: 26 },
      },
    ];
  };
  const createStandingRollout = (handY: number): Pose[] => [
    { x: -68, y: 91, lean: 128 - handY, arms: { x: -12, y: handY, out: 12 }, legs: { x: -76, out: 12 } },
    { x: -12, y: 77, lean: 118 - handY / 2, arms: { x: 72, y: handY, out: 12 }, legs: { x: -76, out: 12, heel: 35 } },
    { x: 22, y: 40, lean: 98 - handY / 2, arms: { x: 127, y: handY, out: 12 }, legs: { x: -76, out: 12, heel: 72 } },
  ];
  const betweenHands = { mount: 'hands', side: 'center' } as const;
  const createRollout = (createPoses: (handY: number) => Pose[]): DemoDefinition => ({
    poses: createPoses(10),
    durationMs: 3800,
    attachments: [createBar(betweenHands, 18), createDisc(betweenHands, 'across', 10)],
    overrides: {
      barbell: { poses: createPoses(21), attachments: [] },
      straps: { poses: createPoses(36), attachments: [], straps: { x: 60, y: 190 } },
    },
  });
  const createSupportedPlank = (footY: number): Pose => ({
    ...HIGH_PLANK,
    x: 2,
    y: 47 + footY * 0.36,
    lean: 70.5 + footY * 0.43,
    legs: { x: -99 - footY * 0.14, y: footY, out: 7, heel: 95 },
  });
  const createKneeTuck = (y: number): Pose[] => [
    createSupportedPlank(y),
    { ...HIGH_PLANK, x: 2, y: 59 + y * 0.66, lean: 85 + y * 0.8, legs: { x: -36, y, out: 7, heel: 95 } },
  ];
  const createPike = (y: number): Pose[] => [
    createSupportedPlank(y),
    { ...HIGH_PLANK, x: 4, y: 78 + y * 0.25, lean: 107 + y * 0.3, legs: { x: -77 - y * 0.5, y, out: 7, heel: 95 } },
    {
      ...HIGH_PLANK,
      x: 10 + y * 0.25,
      y: 98 + y * 0.22,
      lean: 134 + y * 0.4,
      legs: { x: -42 - y * 0.65, y, out: 7, heel: 95 },
    },
  ];
  const slider = [createSlider(17)];
  const ball = [createSphere({ mount: 'ankles', side: 'center', offset: { x: -4, y: -37 } }, 22)];
  return {
    rollout: createRollout(createKneelingRollout),
    'standing-rollout': createRollout(createStandingRollout),
    'ball-rollout': {
      poses: createKneelingRollout(52),
      attachments: [createSphere({ mount: 'hands', side: 'center', offset: { y: -27 } }, 25)],
    },
    'plank-knee-tuck': {
      poses: createKneeTuck(2),
      attachments: slider,
      overrides: { straps: { ...FEET_IN_STRAPS, poses: createKneeTuck(24) } },
    },
    'plank-pike': {
      stillIndex: 2,
      poses: createPike(2),
      attachments: slider,
      overrides: { straps: { ...FEET_IN_STRAPS, poses: createPike(24) } },
    },
    'ball-knee-tuck': { poses: createKneeTuck(43), attachments: ball },
    'ball-pike': { stillIndex: 2, poses: createPike(43), attachments: ball },
  };
}

function createCrawlDemos(): DemoDefinitions {
  const tuckedToes: WorldTarget = { x: -52, out: 11, heel: 72 };
  const bear: Pose = { ...QUADRUPED, y: 61, lean: 88, legs: tuckedToes };
  const crab: Pose = { x: 0, y: 36, lean: -60, nod: 25, arms: { x: -48, y: 4, out: 21 }, legs: { x: 42, out: 13 } };
  const createCrawl = (pose: Pose, hand: WorldTarget, foot: WorldTarget): DemoDefinition => {
    const createStep = (advance: number, lift: number): Pose => ({
      ...pose,
      arms: { ...hand, x: hand.x + advance, y: 4 + lift },
      leftArm: { ...hand, x: hand.x - advance, y: 4 },
      legs: { ...foot, x: foot.x - advance },
      leftLeg: { ...foot, x: foot.x + advance, y: lift },
    });
    const halfCycle = [createStep(0, 8), createStep(12, 0)];
    return { playback: 'cycle', durationMs: 1700, poses: [...halfCycle, ...halfCycle.map(mirrorPose)] };
  };
  const flatFeet = { ...PLANK_FEET, heel: 0 };
  return {
    'bear-plank': { playback: 'hold', poses: [{ ...bear, y: 50, lean: 75 }, bear] },
    'bear-crawl': createCrawl(bear, { x: 50, out: 19 }, tuckedToes),
    'crab-walk': createCrawl(crab, { x: -48, out: 21 }, { x: 42, out: 13 }),
    inchworm: {
      durationMs: 6000,
      stillIndex: 2,
      poses: [
        { ...STANDING, x: -88, legs: flatFeet },
        { x: -100, y: 90, lean: 115, curl: 25, arms: { ...PLANK_HANDS, x: -45 }, legs: flatFeet },
        {
          ...DOWNWARD_DOG,
          x: -62,
          y: 90,
          lean: 132,
          arms: { ...PLANK_HANDS, x: 6 },
          leftArm: { ...PLANK_HANDS, x: -20 },
          legs: { ...flatFeet, heel: 12 },
        },
        {
          ...DOWNWARD_DOG,
          x: -26,
          y: 78,
          lean: 116,
          arms: { ...PLANK_HANDS, x: 6 },
          leftArm: PLANK_HANDS,
          legs: { ...flatFeet, heel: 40 },
        },
        HIGH_PLANK,
      ],
    },
  };
}

export function createPlankDemos(): DemoDefinitions {
  const kneeDriven: Pose = {
    ...HIGH_PLANK,
    x: 1,
    y: 56,
    lean: 82,
    legs: { x: -34, y: 5, out: 9, heel: 75 },
    leftLeg: PLANK_FEET,
  };
  const kneeCrossed: Pose = { ...kneeDriven, roll: -24, twist: 24, legs: { x: -30, y: 8, out: -14, heel: 75 } };
  const createHold = (arms: WorldTarget, shoulderY: number, toeY?: number): Pose[] => [
    createPlank({ arms, toeY, shoulderY: shoulderY - 2.5 }),
    createPlank({ arms, toeY, shoulderY }),
  ];
  const kneePlank: Pose = {
    ...KNEELING,
    x: -27,
    lean: 72,
    arms: PLANK_FOREARMS,
    legs: { raise: 0, bend: 30, flex: 55 },
  };
  const reversePlank: Pose = {
    x: 0,
    y: 42,
    lean: -66,
    nod: 10,
    arms: { x: -48, y: 4, out: 21 },
    legs: { x: 78.5, out: 8, heel: -30 },
  };
  return {
    ...createRolloutDemos(),
    ...createCrawlDemos(),
    plank: {
      playback: 'hold',
      poses: [{ ...FOREARM_PLANK, x: 5.5, y: 27, lean: 82 }, FOREARM_PLANK],
      restingLeg: { raise: -22 },
      mount: 'back',
      overrides: { straps: { ...FEET_IN_STRAPS, poses: createHold({ ...PLANK_FOREARMS, x: 96 }, 36, 24) } },
    },
    'high-plank': {
      playback: 'hold',
      poses: [{ ...HIGH_PLANK, x: -2, y: 40, lean: 66 }, HIGH_PLANK],
      overrides: {
        straps: { ...FEET_IN_STRAPS, poses: createHold({ ...PLANK_HANDS, x: 60 }, 64, 30) },
        medicine_ball: { poses: createHold({ ...PLANK_HANDS, x: 42, y: 22 }, 81), mountOffset: { y: -9 } },
      },
    },
    'knee-plank': {
      playback: 'hold',
      poses: [{ ...kneePlank, lean: 92, legs: { raise: 46, bend: 54, flex: 55 } }, kneePlank],
    },
    'plank-jack': {
      view: 'above',
      poses: varyLegs(
        HIGH_PLANK,
        PLANK_FEET,
        { ...PLANK_FEET, x: -90, y: 8, out: 24 },
        { ...PLANK_FEET, x: -85, out: 38 },
      ),
      durationMs: 1100,
      stillIndex: 2,
    },
    'ball-plank': {
      playback: 'hold',
      poses: createHold({ ...PLANK_FOREARMS, x: 70, y: 56 }, 86),
      scenery: [createBall({ x: 52, y: 26 }, 26)],
    },
    'shoulder-tap': {
      view: 'diagonal',
      playback: 'loop',
      durationMs: 2600,
      poses: alternateSides(HIGH_PLANK, {
        ...HIGH_PLANK,
        arms: { forward: 11, up: -1, out: -14, pole: 'forward' },
        leftArm: PLANK_HANDS,
      }),
    },
    'mountain-climber': {
      playback: 'loop',
      durationMs: 1000,
      poses: [mirrorPose(kneeDriven), kneeDriven],
      overrides: { straps: FEET_IN_STRAPS, medicine_ball: { arms: { ...PLANK_HANDS, y: 22 }, mountOffset: { y: -9 } } },
    },
    'cross-body-mountain-climber': {
      view: 'diagonal',
      playback: 'loop',
      durationMs: 1300,
      poses: [kneeCrossed, mirrorPose(kneeCrossed)],
    },
    'plank-leg-lift': {
      playback: 'loop',
      poses: alternateSides(FOREARM_PLANK, { ...FOREARM_PLANK, legs: { raise: -22 }, leftLeg: FOREARM_PLANK.legs }),
      mount: 'ankles',
      band: 'between',
    },
    'plank-up-down': {
      poses: [
        FOREARM_PLANK,
        { ...FOREARM_PLANK, x: 11, y: 33, lean: 80, twist: 12, arms: PLANK_HANDS, leftArm: PLANK_FOREARMS },
        HIGH_PLANK,
      ],
    },
    'reverse-plank': { playback: 'hold', poses: [{ ...reversePlank, x: -7, y: 13, lean: -32 }, reversePlank] },
    'bird-dog': {
      mount: 'knees',
      band: 'between',
      playback: 'loop',
      durationMs: 5000,
      poses: alternateSides(QUADRUPED, {
        ...QUADRUPED,
        leftArm: { raise: 166 },
        legs: { raise: -18, flex: 30 },
        leftLeg: QUADRUPED_LEG,
      }),
    },
  };
}
