import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createBall, createPost, createSlab } from '../../src/training/demos/equipment/scenery';
import type { LimbAngles, Pose } from '../../src/training/demos/figure/pose';
import { FRONT_RACK, HANDS_BEHIND_HEAD, HANDS_ON_CHEST } from './parts/armPoses';
import {
  alternateSides,
  BRIDGE_BOTTOM,
  HANGING,
  HOOK_LYING,
  KNEELING,
  KNEELING_LEG,
  mirrorPose,
  ON_DECLINE_BENCH,
  ON_FLAT_BENCH,
  SEATED,
  SIDE_LYING,
  SOLES_TOGETHER,
  STANDING,
  SUPINE,
  varyLegs,
} from './parts/basePoses';
import { BODYWEIGHT_LOADS } from './parts/loads';
import { createBackedSeat, createBench, createDeclineBench, createFixedBar, createFlatBench } from './parts/stations';

const TABLETOP: LimbAngles = { raise: 90, bend: 90, flex: 15 };
const HANDS_AT_FOREHEAD = { forward: 14, up: 22, out: 11 };

function createCrunchDemos(): DemoDefinitions {
  const loadAtChest: Partial<DemoDefinition> = {
    arms: HANDS_ON_CHEST,
    handle: 'across',
    overrides: { none: { arms: HANDS_BEHIND_HEAD } },
  };
  const lyingBack: Pose = { ...HOOK_LYING, curl: 4, nod: 6 };
  const crunched: Pose = { ...HOOK_LYING, lean: -84, curl: 34, nod: 10 };
  const sitUp = [lyingBack, { ...crunched, lean: -62, curl: 28 }, { ...crunched, lean: -16, curl: 18 }];
  const bicycle: Pose = {
    ...crunched,
    twist: 32,
    arms: HANDS_BEHIND_HEAD,
    legs: { raise: 108, bend: 105 },
    leftLeg: { raise: 26, bend: 6, flex: 25 },
  };
  const heelTap: Pose = {
    ...crunched,
    curl: 20,
    sideBend: 30,
    arms: { x: 22, y: 9, out: 25 },
    leftArm: { x: 0, y: 12, out: 20 },
    legs: { x: 36, out: 12 },
  };
  const headHigh: Pose = {
    anchor: 'shoulder',
    x: -46,
    y: 76,
    lean: -72,
    arms: { x: -78, y: 78, out: 17 },
    legs: { ...TABLETOP, raise: 70 },
  };
  const onBall: Pose = { x: 0, y: 56, lean: -66, curl: -22, arms: HANDS_ON_CHEST, legs: { x: 46, out: 16 } };
  return {
    crunch: { ...loadAtChest, poses: [lyingBack, crunched] },
    'sit-up': { poses: sitUp, arms: HANDS_ON_CHEST, handle: 'across', stillIndex: 2 },
    'butterfly-sit-up': {
      view: 'above',
      poses: sitUp.map((pose, index) => ({ ...pose, arms: { raise: 165 - 60 * index }, legs: SOLES_TOGETHER })),
      stillIndex: 2,
    },
    'long-arm-crunch': { poses: [lyingBack, crunched], arms: { raise: 168, spread: -8 } },
    'decline-crunch': {
      ...loadAtChest,
      poses: [ON_DECLINE_BENCH, { ...ON_DECLINE_BENCH, lean: -100, curl: 36, nod: 10 }],
      scenery: [createDeclineBench()],
    },
    'decline-sit-up': {
      ...loadAtChest,
      poses: [ON_DECLINE_BENCH, { ...ON_DECLINE_BENCH, lean: -26, curl: 20, legs: { raise: 90, bend: 85 } }],
      scenery: [createDeclineBench()],
    },
    'ball-crunch': {
      ...loadAtChest,
      poses: [onBall, { ...onBall, lean: -56, curl: 28, nod: 10 }],
      scenery: [createBall({ x: -24, y: 28 }, 28)],
      cable: { x: -115, y: 20 },
    },
    'reverse-crunch': {
      poses: [
        { ...BRIDGE_BOTTOM, legs: { ...TABLETOP, raise: 72 } },
        { ...BRIDGE_BOTTOM, lean: -128, curl: 32, nod: 8, legs: { ...TABLETOP, raise: 100, bend: 100 } },
      ],
      mount: 'ankles',
      cable: { x: 110, y: 14 },
      overrides: { medicine_ball: { mount: 'knees' } },
    },
    'decline-reverse-crunch': {
      poses: [headHigh, { ...headHigh, lean: -116, curl: 42, legs: { ...TABLETOP, raise: 105, bend: 100 } }],
      scenery: [
        createPost({ x: -66, y: 66 }),
        createPost({ x: 18, y: 38 }),
        createSlab({ x: -90, y: 78 }, { x: 34, y: 38 }),
      ],
    },
    'cross-body-crunch': {
      playback: 'loop',
      poses: alternateSides(lyingBack, { ...bicycle, leftLeg: HOOK_LYING.legs }),
      arms: HANDS_BEHIND_HEAD,
    },
    'bicycle-crunch': { playback: 'loop', poses: [bicycle, mirrorPose(bicycle)], mount: 'soles', band: 'between' },
    'toe-touch-crunch': {
      poses: [
        { ...SUPINE, arms: { raise: 84 }, legs: { raise: 88, bend: 6 } },
        { ...crunched, curl: 40, arms: { raise: 106 }, legs: { raise: 98, bend: 6 } },
      ],
    },
    'heel-tap': { view: 'above', playback: 'loop', poses: [heelTap, mirrorPose(heelTap)] },
    'side-crunch': {
      poses: [18, 52].map((sideBend) => ({
        ...SIDE_LYING,
        sideBend,
        arms: HANDS_BEHIND_HEAD,
        leftArm: { x: 62, y: 4, out: -56 },
        legs: { raise: 40, bend: 75, spread: -6 },
        leftLeg: { raise: 40, bend: 75 },
      })),
    },
    'kneeling-crunch': {
      poses: [
        { ...KNEELING, lean: 24, legs: { ...KNEELING_LEG, raise: 40, bend: 106 } },
        { ...KNEELING, lean: 62, curl: 48, nod: 15, legs: { ...KNEELING_LEG, raise: 80, bend: 108 } },
      ],
      arms: HANDS_AT_FOREHEAD,
      cable: { x: 60, y: 170 },
      towerX: 88,
    },
    'standing-crunch': {
      poses: [STANDING, { ...STANDING, x: -12, y: 89, lean: 24, curl: 48, nod: 15 }],
      arms: HANDS_AT_FOREHEAD,
      cable: { x: 62, y: 200 },
      towerX: 84,
    },
    'seated-crunch': {
      poses: [SEATED, { ...SEATED, lean: 10, curl: 46, nod: 12 }],
      arms: FRONT_RACK,
      scenery: [createBackedSeat(SEATED)],
      cable: { x: -45, y: 150 },
      machine: { x: -12, y: 76 },
    },
    'neck-flexion': {
      poses: [-32, 42].map((nod) => ({ ...ON_FLAT_BENCH, nod })),
      arms: { forward: 13, up: -40, out: 8, pole: 'out' },
      scenery: [createBench({ from: -54, to: 18 })],
      overrides: { plate: { arms: { forward: 16, up: 19, out: 14 } } },
    },
    'neck-extension': {
      poses: [45, -38].map((nod) => ({
        ...ON_FLAT_BENCH,
        lean: 90,
        nod,
        arms: { x: 58, y: 4, out: 26 },
        legs: { raise: 3, flex: 55 },
      })),
      scenery: [createBench({ from: -76, to: 52 })],
      overrides: { plate: { arms: { ...HANDS_BEHIND_HEAD, forward: -15, up: 19 } } },
    },
  };
}

function createLegRaiseDemos(): DemoDefinitions {
  const onBar: Partial<DemoDefinition> = {
    scenery: [createFixedBar()],
    straps: { y: 255 },
    alternatingLimbs: 'legs',
    overrides: BODYWEIGHT_LOADS,
  };
  const inChair: Pose = { x: 0, y: 110, arms: { raise: 0, spread: 12, bend: 90 }, legs: { raise: 4, flex: 25 } };
  const chair = [
    createPost({ x: -17, y: 160 }),
    createSlab({ x: -11, y: 165 }, { x: -11, y: 108 }),
    createSlab({ x: -14, y: 126, z: -25 }, { x: 32, y: 126, z: -25 }, 12),
    createSlab({ x: -14, y: 126, z: 25 }, { x: 32, y: 126, z: 25 }, 12),
  ];
  const stretchedOut: Pose = { ...SUPINE, arms: { raise: 174, spread: 4 } };
  const hollow: Pose = { ...SUPINE, lean: -86, curl: 20, nod: 10, arms: { raise: 172 }, legs: { raise: 22, flex: 40 } };
  const deadBug: Pose = { ...SUPINE, arms: { raise: 90 }, legs: TABLETOP };
  const flutter: Pose = {
    ...SUPINE,
    curl: 10,
    nod: 15,
    arms: { raise: 2, spread: 12 },
    legs: { raise: 34, flex: 35 },
    leftLeg: { raise: 10, flex: 35 },
  };
  const leaningBack: Pose = {
    x: 0,
    y: 11.5,
    lean: -50,
    curl: 10,
    nod: 15,
    arms: { x: -24, y: 4, out: 26 },
    legs: { raise: 54, bend: 8, flex: 25 },
  };
  const dragonFlag: Pose = {
    anchor: 'shoulder',
    x: -50,
    y: 56,
    lean: -106,
    nod: 18,
    arms: { x: -76, y: 47, out: 17 },
    legs: { raise: 2, flex: 35 },
  };
  return {
    'lying-leg-raise': {
      alternatingLimbs: 'legs',
      poses: varyLegs(SUPINE, { raise: 6, flex: 25 }, { raise: 88, flex: 20 }),
      mount: 'ankles',
      band: { x: 120, y: 2 },
    },
    'lying-knee-raise': {
      poses: varyLegs(SUPINE, { raise: 8, bend: 4, flex: 25 }, { ...TABLETOP, raise: 102, bend: 100 }),
    },
    'knees-to-elbows': {
      ...onBar,
      poses: [HANGING, { ...HANGING, x: 22, y: 134, lean: -76, curl: 34, legs: { raise: 128, bend: 120, flex: 25 } }],
    },
    'hanging-leg-raise': {
      ...onBar,
      poses: [HANGING, { ...HANGING, x: 4, y: 108, lean: -18, curl: 12, legs: { raise: 76, bend: 4, flex: 25 } }],
    },
    'hanging-knee-raise': {
      ...onBar,
      poses: [HANGING, { ...HANGING, x: 6, y: 108, lean: -20, curl: 14, legs: { raise: 98, bend: 112, flex: 25 } }],
    },
    'toes-to-bar': {
      ...onBar,
      poses: [HANGING, { ...HANGING, x: 20, y: 138, lean: -78, curl: 32, legs: { raise: 112, bend: 6, flex: 15 } }],
    },
    'captains-chair-knee-raise': {
      poses: varyLegs(inChair, inChair.legs, { raise: 108, bend: 105, flex: 25 }),
      scenery: chair,
      mount: 'ankles',
    },
    'captains-chair-leg-raise': { poses: varyLegs(inChair, inChair.legs, { raise: 92, flex: 25 }), scenery: chair },
    'front-lever': {
      ...onBar,
      playback: 'hold',
      poses: [HANGING, { ...HANGING, x: 14, y: 167, lean: -90, legs: { raise: 0, flex: 40 } }],
    },
    'v-up': {
      handle: 'across',
      alternatingLimbs: 'opposite',
      poses: [stretchedOut, { ...SUPINE, lean: -50, curl: 18, arms: { raise: 92 }, legs: { raise: 98, flex: 30 } }],
    },
    'hollow-hold': {
      playback: 'hold',
      poses: [stretchedOut, hollow],
    },
    'hollow-rock': {
      poses: [-92, -66].map((lean) => ({ ...hollow, y: 12.5, lean, legs: { raise: 30, flex: 40 } })),
      durationMs: 1500,
    },
    'flutter-kick': { poses: [flutter, mirrorPose(flutter)], playback: 'loop', durationMs: 900 },
    'seated-knee-tuck': {
      poses: [leaningBack, { ...leaningBack, lean: -38, legs: { raise: 124, bend: 92, flex: 25 } }],
      mount: 'ankles',
    },
    'dead-bug': {
      playback: 'loop',
      poses: alternateSides(deadBug, {
        ...deadBug,
        leftArm: { raise: 168 },
        legs: { raise: 12, bend: 4, flex: 15 },
        leftLeg: TABLETOP,
      }),
      band: { x: -135, y: 30 },
    },
    'dragon-flag': {
      poses: [{ ...dragonFlag, lean: -156, curl: 18, nod: 55 }, dragonFlag],
      scenery: [createFlatBench()],
      durationMs: 4000,
    },
  };
}

export function createAbdominalDemos(): DemoDefinitions {
  return { ...createCrunchDemos(), ...createLegRaiseDemos() };
}
