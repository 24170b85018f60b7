import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createRoller } from '../../src/training/demos/equipment/scenery';
import type { Pose } from '../../src/training/demos/figure/pose';
import { HANDS_BEHIND_HEAD, HANDS_ON_HIPS } from './parts/armPoses';
import {
  DOWNWARD_DOG,
  HALF_KNEELING,
  HOOK_LYING,
  KNEELING,
  KNEELING_LEG,
  LONG_SITTING,
  PRONE,
  QUADRUPED,
  SIDE_LYING,
  SUPINE,
} from './parts/basePoses';
import { createStretch } from './parts/createStretch';
import { createWall } from './parts/stations';

function createKneelingDemos(): DemoDefinitions {
  const onKnees: Pose = { ...QUADRUPED, anchor: 'knee', x: 0, y: KNEELING.y };
  const deepLunge: Pose = {
    x: -4,
    y: 40,
    lean: 66,
    nod: -15,
    arms: { x: 44, y: 4, out: 12 },
    legs: { x: 40, out: 28, pole: 'open' },
    leftLeg: { x: -96, out: 9, heel: 68 },
  };
  const handDown = { x: 44, y: 4, out: 12 };
  const shinOnWall: Pose = { ...HALF_KNEELING, y: 45, arms: HANDS_ON_HIPS, legs: { raise: -26, bend: 146, flex: 68 } };
  const pigeon: Pose = {
    x: 0,
    y: 20,
    lean: 22,
    curl: -10,
    arms: { x: 26, y: 8, out: 28 },
    legs: { raise: 96, spread: 20, bend: 118, rotation: 88 },
    leftLeg: { raise: -49, bend: 19, flex: 68 },
  };
  return {
    'cat-cow': {
      poses: [
        { ...QUADRUPED, lean: 94, curl: -42, nod: -28, legs: { ...KNEELING_LEG, raise: 94 } },
        { ...QUADRUPED, lean: 46, curl: 54, nod: 38, legs: { ...KNEELING_LEG, raise: 46 } },
      ],
      durationMs: 4400,
    },
    'childs-pose': createStretch(
      { ...onKnees, arms: { x: 62, y: 4, out: 19 }, lean: 76, legs: { ...KNEELING_LEG, raise: 76 } },
      {
        lean: 88,
        curl: 20,
        nod: -8,
        arms: { x: 70, y: 4, out: 19, pole: 'out' },
        legs: { ...KNEELING_LEG, raise: 148, bend: 150 },
      },
    ),
    'quadruped-rock': { poses: [onKnees, { ...onKnees, lean: 76, legs: { ...KNEELING_LEG, raise: 130, bend: 144 } }] },
    'quadruped-rotation': {
      view: 'diagonal',
      poses: [
        { ...QUADRUPED, curl: 34, twist: -52, arms: { x: 50, y: 8, out: -38, pole: 'out' }, leftArm: QUADRUPED.arms },
        { ...QUADRUPED, curl: 4, arms: { forward: 26, up: 0, out: 34, pole: 'out' }, leftArm: QUADRUPED.arms },
        { ...QUADRUPED, twist: 62, arms: { raise: 0, spread: 96 }, leftArm: QUADRUPED.arms },
      ],
      durationMs: 4400,
      stillIndex: 2,
    },
    'kneeling-hip-flexor-stretch': createStretch(
      { ...KNEELING, arms: HANDS_ON_HIPS, leftLeg: { x: 56, out: 12 } },
      { lean: -3, legs: { ...KNEELING_LEG, raise: -30, bend: 63 } },
    ),
    'couch-stretch': {
      ...createStretch(
        { ...shinOnWall, lean: 36, legs: { raise: 10, bend: 146, flex: 68 } },
        { lean: 0, legs: shinOnWall.legs },
      ),
      scenery: [createWall(-32, 130)],
    },
    'lunge-stretch': createStretch({ ...deepLunge, x: -8, y: 52, lean: 80 }, deepLunge),
    'lunge-rotation': {
      poses: [
        { ...deepLunge, leftArm: handDown },
        { ...deepLunge, twist: 40, arms: { raise: 70, spread: 60 }, leftArm: handDown },
        { ...deepLunge, twist: 78, arms: { raise: 70, spread: 96 }, leftArm: handDown },
      ],
      durationMs: 4400,
      stillIndex: 2,
    },
    pigeon: createStretch(pigeon, {
      lean: 68,
      curl: 12,
      arms: { x: 84, y: 4, out: 18, pole: 'flared' },
      legs: { raise: 142, spread: 20, bend: 118, rotation: 88 },
      leftLeg: { raise: -3, bend: 19, flex: 68 },
    }),
  };
}

function createLyingDemos(): DemoDefinitions {
  const armsOut = { x: -50, y: 4, out: 77 };
  const ankleOnKnee: Pose = {
    ...HOOK_LYING,
    legs: { x: 20, y: 44, out: -10, heel: -70, pole: 'out' },
    leftLeg: HOOK_LYING.legs,
  };
  return {
    cobra: createStretch(
      { ...PRONE, lean: 86, arms: { x: 44, y: 4, out: 25, pole: 'back' }, legs: { raise: -1, flex: 68 } },
      { lean: 62, curl: -32, nod: -14, legs: { raise: -25, flex: 68 } },
    ),
    'back-bridge': createStretch(
      { ...HOOK_LYING, arms: { x: -62, y: 4, out: 22 }, legs: { x: 40, out: 14 } },
      { x: -8, y: 76, lean: -92, curl: -52, nod: -30 },
    ),
    'downward-dog': createStretch(
      { ...DOWNWARD_DOG, x: 4, y: 52, lean: 78, legs: { x: -76, out: 9, heel: 66 } },
      DOWNWARD_DOG,
    ),
    'supine-hamstring-stretch': {
      isOneSided: true,
      ...createStretch(
        { ...SUPINE, arms: { raise: 35, bend: 20 }, legs: { raise: 40, bend: 20 }, leftLeg: SUPINE.legs },
        { arms: { raise: 36, bend: 14, spread: -6 }, legs: { raise: 96, flex: -10 } },
      ),
    },
    'knees-to-chest': {
      ...createStretch(HOOK_LYING, {
        lean: -102,
        curl: 16,
        arms: { forward: 38, up: -30, out: 15, pole: 'out' },
        legs: { raise: 122, bend: 130, flex: 25 },
      }),
      restingLeg: { x: 85, out: 9, heel: -70 },
    },
    'figure-four-stretch': createStretch(ankleOnKnee, {
      arms: { forward: 28, up: -42, out: 8, pole: 'out' },
      legs: { x: -22, y: 40, out: -12, heel: -110, pole: 'out' },
      leftLeg: { raise: 112, bend: 100 },
    }),
    'supine-twist': {
      ...createStretch({ ...SUPINE, arms: armsOut, legs: { raise: 85, bend: 100 } }, { y: 16, roll: 76, twist: -72 }),
      view: 'above',
    },
    'side-lying-quad-stretch': createStretch(
      { ...SIDE_LYING, legs: { raise: 10, bend: 50 } },
      { arms: { x: -4, y: 30, out: -26, pole: 'out' }, legs: { raise: -16, bend: 142, flex: 40 } },
      'above',
    ),
  };
}

function createSeatedDemos(): DemoDefinitions {
  const solesTogether = { x: 30, out: 6, heel: -10 };
  return {
    'seated-forward-fold': {
      ...createStretch(LONG_SITTING, {
        lean: 34,
        curl: 30,
        arms: { x: 86, y: 22, out: 14 },
        legs: { raise: 121, spread: 6 },
      }),
      restingLeg: { x: 32, out: 2, pole: 'out' },
    },
    'butterfly-stretch': createStretch(
      { ...LONG_SITTING, lean: 10, arms: { x: 36, y: 14, out: 7 }, legs: { ...solesTogether, pole: 'flared' } },
      { lean: 22, legs: { ...solesTogether, pole: 'out' } },
      'front',
    ),
    'straddle-stretch': createStretch(
      { ...LONG_SITTING, legs: { raise: 87, spread: 48 } },
      { lean: 40, curl: 20, arms: { x: 82, y: 5, out: 14 }, legs: { raise: 127, spread: 48 } },
      'front',
    ),
  };
}

function createFoamRollingDemos(): DemoDefinitions {
  const createRolling = (pose: Pose, change: Partial<Pose>, rollerX: number): DemoDefinition => ({
    poses: [pose, { ...pose, ...change }],
    scenery: [createRoller({ x: rollerX, y: 8 }, 8, 56)],
  });
  return {
    'foam-roll-back': createRolling(
      { ...HOOK_LYING, y: 22, lean: -82, curl: 8, nod: 12, arms: HANDS_BEHIND_HEAD, legs: { x: 52, out: 12 } },
      { x: 18 },
      -24,
    ),
    'foam-roll-front-leg': createRolling(
      { ...PRONE, y: 26, lean: 78, arms: { x: 72, y: 4, out: 14 }, legs: { raise: -7, flex: 45 } },
      { x: -14 },
      -26,
    ),
    'foam-roll-back-leg': createRolling(
      { x: 0, y: 22, lean: -38, nod: 20, arms: { x: -36, y: 4, out: 23 }, legs: { raise: 54 } },
      { x: -18, y: 19, lean: -28, legs: { raise: 68 } },
      20,
    ),
    'foam-roll-side': createRolling(
      {
        ...SIDE_LYING,
        y: 33,
        lean: 72,
        sideBend: 8,
        leftArm: { x: 46, y: 4, out: -31, pole: 'out' },
        legs: { x: -42, out: 28, toeOut: 80, pole: 'out' },
        leftLeg: { raise: 0, spread: -12 },
      },
      { x: -14 },
      -24,
    ),
  };
}

export function createFloorMobilityDemos(): DemoDefinitions {
  return { ...createKneelingDemos(), ...createLyingDemos(), ...createSeatedDemos(), ...createFoamRollingDemos() };
}
