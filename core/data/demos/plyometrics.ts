import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { ArmPose, Pose } from '../../src/training/demos/figure/pose';
import { ARMS_DOWN, ARMS_UP, GOBLET, hangArms } from './parts/armPoses';
import {
  AIRBORNE,
  HIGH_PLANK,
  HIP_WIDTH,
  JUMP_CROUCH,
  LUNGE_BOTTOM,
  mirrorPose,
  PLANK_FEET,
  PLANK_HANDS,
  QUARTER_SQUAT,
  SHOULDER_WIDTH,
  SPLIT_STANCE,
  SQUAT_BOTTOM,
  SQUAT_TOP,
  STANDING,
  UPRIGHT_SQUAT,
} from './parts/basePoses';
import { CARRIED_LOAD, CARRY_OVERRIDES } from './parts/loads';
import { createBox, createWall } from './parts/stations';

const ARMS_BENT: ArmPose = { raise: -8, spread: 10, bend: 85 };
const ARMS_SWUNG: ArmPose = { raise: 85, bend: 30 };

/** A landing with bent knees and both feet at (`x`, `y`). */
function createLanding(x: number, y: number): Pose {
  return { x: x - 18, y: y + 64, lean: 32, nod: -14, arms: ARMS_SWUNG, legs: { ...HIP_WIDTH, x, y } };
}

function createJumpDemos(): DemoDefinitions {
  const takeoff: Pose = { x: 20, y: 98, lean: 14, arms: { raise: 140, bend: 20 }, legs: { ...HIP_WIDTH, heel: 45 } };
  const softKnees: Pose = { ...STANDING, x: -2, y: 87, lean: 4, arms: ARMS_BENT };
  const hop: Pose = { ...softKnees, x: 4, y: 110, legs: { ...HIP_WIDTH, y: 11, heel: 35 } };
  const shiftSideways = (pose: Pose, z: number): Pose => ({
    ...pose,
    z,
    legs: { x: 0, out: 9 + z },
    leftLeg: { x: 0, out: 9 - z },
  });
  const lungeInAir: Pose = { ...AIRBORNE, y: 108, legs: { x: -8, y: 14, out: 10, heel: 35 } };
  const skaterLanding: Pose = {
    x: -16,
    y: 70,
    z: 42,
    lean: 36,
    nod: -20,
    twist: 16,
    arms: { raise: -20, spread: 35, bend: 20 },
    leftArm: { raise: 55, spread: -25, bend: 45 },
    legs: { x: 0, out: 50 },
    leftLeg: { x: -52, y: 8, out: -68, heel: 50 },
  };
  const handsPlanted: Pose = {
    x: -12,
    y: 44,
    lean: 72,
    curl: 8,
    nod: -20,
    arms: PLANK_HANDS,
    legs: { x: -4, out: 12, heel: 25, pole: 'open' },
  };
  const kickingBack: Pose = {
    ...handsPlanted,
    x: -2,
    y: 72,
    lean: 102,
    curl: 0,
    legs: { x: -52, y: 16, out: 10, heel: 70 },
  };
  const chestDown: Pose = { ...HIGH_PLANK, x: 14, y: 21, lean: 88, legs: { ...PLANK_FEET, heel: 86 } };
  const ropeArms: ArmPose = { raise: 0, spread: 16, bend: 55, rotation: 45 };
  const squatJump = [
    { ...SQUAT_BOTTOM, y: 52, arms: hangArms(38) },
    { ...SQUAT_TOP, y: 90, lean: 4 },
    { ...AIRBORNE, legs: { ...SHOULDER_WIDTH, y: 22, heel: 45 } },
  ];
  return {
    'jump-squat': {
      poses: squatJump,
      durationMs: 1700,
      stillIndex: 2,
      handle: 'neutral',
      overrides: { ...CARRY_OVERRIDES, none: { arms: GOBLET } },
    },
    'box-jump': {
      playback: 'restart',
      poses: [
        STANDING,
        JUMP_CROUCH,
        takeoff,
        { ...createLanding(52, 66), y: 122 },
        createLanding(84, 50),
        { ...STANDING, x: 85, y: 142.8, legs: { ...HIP_WIDTH, x: 84, y: 50 } },
      ],
      durationMs: 3000,
      stillIndex: 3,
      scenery: [createBox({ from: 66, to: 116, height: 50 })],
    },
    'broad-jump': {
      playback: 'restart',
      poses: [
        STANDING,
        JUMP_CROUCH,
        { ...takeoff, x: 40, y: 92, lean: 32 },
        { ...createLanding(76, 42), x: 76 },
        createLanding(140, 0),
      ],
      durationMs: 2700,
      stillIndex: 2,
    },
    'depth-jump': {
      playback: 'restart',
      poses: [
        { ...STANDING, x: -58, y: 130.8, legs: { x: -32, y: 42, out: 11 }, leftLeg: { x: -60, y: 38, out: 11 } },
        { ...AIRBORNE, x: -16, y: 116, legs: { ...HIP_WIDTH, x: -14, y: 26, heel: 20 } },
        { ...JUMP_CROUCH, y: 70, lean: 32 },
        { ...AIRBORNE, arms: ARMS_UP },
      ],
      stillIndex: 0,
      scenery: [createBox({ from: -86, to: -40, height: 38 })],
    },
    'tuck-jump': {
      poses: [
        JUMP_CROUCH,
        { ...takeoff, x: 4, lean: 4, arms: ARMS_SWUNG },
        { ...createLanding(8, 78), y: 124, lean: 12 },
      ],
      durationMs: 1500,
      stillIndex: 2,
    },
    'star-jump': {
      view: 'front',
      poses: [
        { ...JUMP_CROUCH, arms: hangArms(45) },
        { ...STANDING, arms: { raise: 0, spread: 60 } },
        { ...AIRBORNE, y: 116, arms: { raise: 0, spread: 135 }, legs: { raise: 0, spread: 30, flex: 35 } },
      ],
      durationMs: 1600,
      stillIndex: 2,
    },
    'pogo-jump': {
      poses: [softKnees, hop],
      durationMs: 700,
      overrides: { dumbbells: { arms: ARMS_DOWN, handle: 'neutral' } },
    },
    'jump-rope': {
      playback: 'loop',
      poses: [softKnees, hop],
      arms: ropeArms,
      view: 'diagonal',
      durationMs: 750,
      attachments: [[{ kind: 'jumpRope', at: { mount: 'hands', side: 'center' } }]],
    },
    'jumping-jack': {
      view: 'front',
      poses: [
        { ...STANDING, y: 91, legs: { x: 0, out: 8 } },
        { ...STANDING, y: 102, arms: { raise: 0, spread: 85, bend: 8 }, legs: { x: 0, y: 6, out: 24, heel: 25 } },
        { ...STANDING, y: 85, arms: { raise: 0, spread: 160, bend: 8 }, legs: { x: 0, out: 40, toeOut: 20 } },
      ],
      durationMs: 1200,
      stillIndex: 2,
      mount: 'ankles',
      band: 'between',
    },
    'lateral-hop': {
      view: 'front',
      poses: [shiftSideways(softKnees, 26), hop, shiftSideways(softKnees, -26)],
      durationMs: 1200,
      scenery: [createBox({ from: -20, to: 30, height: 6, width: 4 })],
    },
    'skater-jump': {
      view: 'front',
      poses: [
        skaterLanding,
        { ...hop, y: 102, lean: 16, legs: { x: -8, y: 14, out: 22, heel: 30 } },
        mirrorPose(skaterLanding),
      ],
      durationMs: 1900,
      stillIndex: 0,
    },
    'jump-lunge': {
      ...CARRIED_LOAD,
      poses: [LUNGE_BOTTOM, lungeInAir, mirrorPose(LUNGE_BOTTOM)],
      durationMs: 2100,
      stillIndex: 0,
    },
    burpee: {
      poses: [
        { ...AIRBORNE, arms: ARMS_UP },
        { ...QUARTER_SQUAT, arms: ARMS_SWUNG },
        handsPlanted,
        kickingBack,
        HIGH_PLANK,
        chestDown,
      ],
      durationMs: 4000,
      stillIndex: 2,
      handle: 'forward',
    },
    'squat-thrust': { poses: [STANDING, handsPlanted, kickingBack, HIGH_PLANK], durationMs: 3200 },
  };
}

function createThrowDemos(): DemoDefinitions {
  const ballOverhead: ArmPose = { raise: 172, bend: 18 };
  const onToes: Pose = { ...SQUAT_TOP, x: 5, y: 98, arms: ballOverhead, legs: { ...SHOULDER_WIDTH, heel: 30 } };
  const throwAtWall: Partial<DemoDefinition> = { durationMs: 1800, scenery: [createWall(140, 200)] };
  const wideFeet = { ...SHOULDER_WIDTH, out: 28 };
  const sideRelease: Pose = {
    ...SQUAT_TOP,
    y: 87,
    z: -8,
    roll: -26,
    twist: -46,
    arms: { forward: 57, up: -12, out: 14 },
    legs: wideFeet,
  };
  return {
    slam: {
      poses: [
        onToes,
        { ...QUARTER_SQUAT, lean: 22, arms: { raise: 105, bend: 12 } },
        { ...SQUAT_BOTTOM, x: -28, y: 54, lean: 62, arms: { raise: 84 } },
      ],
      durationMs: 1900,
      stillIndex: 0,
    },
    'wall-ball': {
      poses: [
        { ...UPRIGHT_SQUAT, arms: GOBLET },
        { ...SQUAT_TOP, y: 88, arms: { ...GOBLET, up: 4 } },
        { ...onToes, arms: { raise: 156 } },
        { ...onToes, arms: { raise: 156 }, throwDistance: 42 },
      ],
      durationMs: 2400,
      stillIndex: 3,
      scenery: [createWall(62, 255)],
    },
    'chest-pass': {
      ...throwAtWall,
      poses: [
        { ...SPLIT_STANCE, x: -6, lean: 2, arms: { ...GOBLET, pole: 'flared' } },
        { ...SPLIT_STANCE, x: 6, lean: 14, arms: { raise: 104 } },
        { ...SPLIT_STANCE, x: 6, lean: 14, arms: { raise: 104 }, throwDistance: 48 },
      ],
    },
    'overhead-throw': {
      ...throwAtWall,
      stillIndex: 0,
      poses: [
        { ...SPLIT_STANCE, lean: -4, curl: -12, arms: { raise: 170, bend: 70 } },
        { ...SPLIT_STANCE, x: 6, lean: 18, curl: 10, arms: { raise: 135, bend: 6 } },
        { ...SPLIT_STANCE, x: 6, lean: 20, curl: 12, arms: { raise: 126, bend: 6 }, throwDistance: 40 },
      ],
    },
    'scoop-toss': {
      poses: [
        { ...SQUAT_BOTTOM, y: 58, lean: 50, arms: { raise: 48 } },
        { ...onToes, lean: -5, arms: { raise: 135, bend: 8 } },
        { ...onToes, lean: -5, arms: { raise: 146 }, throwDistance: 45 },
      ],
      playback: 'restart',
      durationMs: 2000,
    },
    'rotational-throw': {
      view: 'front',
      poses: [
        { ...QUARTER_SQUAT, z: 8, roll: 22, twist: 42, arms: { forward: 34, up: -40, out: 14 }, legs: wideFeet },
        sideRelease,
        { ...sideRelease, throwDistance: 36 },
      ],
      durationMs: 1900,
      scenery: [createBox({ from: -30, to: 40, height: 185, z: -115, width: 6 })],
    },
  };
}

export function createPlyometricDemos(): DemoDefinitions {
  return { ...createJumpDemos(), ...createThrowDemos() };
}
