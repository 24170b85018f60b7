import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import { createRoller, createSlab, createTubing } from '../../src/training/demos/equipment/scenery';
import type { ArmPose, ChestTarget, Pose } from '../../src/training/demos/figure/pose';
import { ARMS_AT_THIGHS, hangArms, ROW_FINISH } from './parts/armPoses';
import {
  alternateSides,
  HALF_KNEELING,
  HIGH_PLANK,
  HINGED,
  KNEELING_LEG,
  PLANK_FEET,
  PRONE_ON_INCLINE,
  QUARTER_SQUAT,
  SEATED,
  STANDING,
  STRAIGHT_LEG,
  varyArms,
} from './parts/basePoses';
import { createBench, createBox, createChestPad, createFixedBar, createSeat } from './parts/stations';

const REACHING_FORWARD: ChestTarget = { forward: 57, up: -18, out: 14 };

function createBodyweightRowDemos(): DemoDefinitions {
  const leanBack = (lean: number, arms: ArmPose, y = 7): Pose => ({
    anchor: 'ankle',
    x: 70,
    y,
    lean,
    arms,
    legs: { ...STRAIGHT_LEG, flex: 15 },
  });
  const handsOnBar = { x: -36, y: 92, out: 27, pole: 'open' } as const;
  const handsOnHighBar = { ...handsOnBar, x: -50, y: 100 };
  const handsOnTable = { ...handsOnBar, x: -48, y: 77 };
  const straps = { x: 105, y: 215 };
  const hangingBack = leanBack(-42, { forward: 60, up: 0, out: 16 });
  const underBar: DemoDefinition['overrides'] = { straps: { scenery: [] }, smith_bar: { scenery: [] } };
  return {
    'inverted-row': {
      poses: [leanBack(-76.5, handsOnBar), leanBack(-59, handsOnBar)],
      scenery: [createFixedBar(handsOnBar)],
      overrides: underBar,
    },
    'table-row': {
      poses: [leanBack(-84, handsOnTable), leanBack(-67, handsOnTable)],
      scenery: [
        ...[-44, 50].flatMap((x) =>
          [-38, 38].map((z) =>
            createTubing([
              { x, y: 2, z },
              { x, y: 72, z },
            ]),
          ),
        ),
        createSlab({ x: -48, y: 76 }, { x: 56, y: 76 }, 86, 4),
      ],
    },
    'feet-elevated-row': {
      poses: [leanBack(-93.5, handsOnHighBar, 51), leanBack(-76, handsOnHighBar, 51)],
      scenery: [createFixedBar(handsOnHighBar), createBox({ from: 54, to: 94 })],
      overrides: { straps: { scenery: [createBox({ from: 54, to: 94 })] } },
    },
    'suspension-row': { straps, poses: [hangingBack, leanBack(-22, { ...ROW_FINISH, forward: 16, up: -12 })] },
    'suspension-curl': {
      straps,
      poses: [leanBack(-42, { raise: 90, bend: 4 }), leanBack(-27, { raise: 88, bend: 122 })],
    },
    'suspension-face-pull': {
      straps,
      poses: [hangingBack, leanBack(-24, { forward: 10, up: 20, out: 32, pole: 'out' })],
    },
    'suspension-y-raise': { straps, poses: [leanBack(-38, { raise: 92 }), leanBack(-14, { raise: 165, spread: 30 })] },
  };
}

function createShrugDemos(): DemoDefinitions {
  const createShrug = (pose: Pose): DemoDefinition => ({
    view: 'rear',
    poses: [
      { ...pose, shrug: -2 },
      { ...pose, shrug: 8 },
    ],
    durationMs: 2200,
    handle: 'neutral',
  });
  const inFront = { arms: ARMS_AT_THIGHS };
  return {
    shrug: {
      ...createShrug(STANDING),
      machine: { x: -55, y: 70 },
      overrides: { barbell: inFront, smith_bar: inFront, cable: inFront, plate: inFront },
    },
    'behind-back-shrug': { ...createShrug({ ...STANDING, arms: hangArms(-15) }), view: 'side', hasSmallPlates: true },
    'seated-shrug': { ...createShrug(SEATED), scenery: [createSeat()], machine: { x: -55, y: 36 } },
    'prone-shrug': {
      poses: [
        { ...PRONE_ON_INCLINE, protraction: 5 },
        { ...PRONE_ON_INCLINE, protraction: -6, shrug: 4 },
      ],
      durationMs: 2200,
      handle: 'neutral',
      scenery: [createChestPad(PRONE_ON_INCLINE)],
    },
  };
}

export function createRowDemos(): DemoDefinitions {
  const kneelingOnBench: Pose = {
    x: -20,
    y: 90,
    lean: 74,
    arms: hangArms(74),
    leftArm: { x: 36, y: 45, out: 14 },
    legs: { x: -26, out: 24 },
    leftLeg: { ...KNEELING_LEG, raise: 80, bend: 96 },
  };
  const atLowRow: Pose = { x: 0, y: 40, arms: ROW_FINISH, legs: { x: 76, y: 18, out: 13, heel: -62 } };
  const onHighBench: Pose = { x: 0, y: 92, lean: 90, nod: -10, arms: hangArms(90), legs: { raise: 3, flex: 55 } };
  const handsOnWeights = { x: 48, y: 8, out: 20 };
  const widePlank: Pose = {
    ...HIGH_PLANK,
    x: 3,
    y: 48,
    lean: 68,
    arms: handsOnWeights,
    leftArm: handsOnWeights,
    legs: { ...PLANK_FEET, out: 18 },
  };
  const handsOnBells = { ...handsOnWeights, x: 42, y: 24 };
  const bellPlank: Pose = { ...widePlank, x: -2, y: 58, lean: 61, arms: handsOnBells, leftArm: handsOnBells };
  const againstPad: Pose = { ...SEATED, lean: 8 };
  return {
    ...createBodyweightRowDemos(),
    ...createShrugDemos(),
    'bent-over-row': {
      poses: varyArms(HINGED, hangArms(60), ROW_FINISH),
      handle: 'neutral',
      landmine: { x: -125 },
      cable: { x: 95, y: 12 },
      band: 'soles',
    },
    'rear-delt-row': {
      view: 'diagonal',
      poses: varyArms(
        { ...HINGED, lean: 70 },
        { raise: 70, spread: 16, rotation: -80 },
        { forward: 20, up: -4, out: 42, pole: 'back' },
      ),
      hasSmallPlates: true,
    },
    'pendlay-row': {
      poses: varyArms({ ...HINGED, x: -30, y: 76, lean: 83 }, hangArms(80), { ...ROW_FINISH, up: -16, out: 26 }),
    },
    'bench-supported-row': {
      poses: varyArms(kneelingOnBench, hangArms(76), { ...ROW_FINISH, forward: 10 }),
      isOneSided: true,
      handle: 'neutral',
      scenery: [createBench({ from: -72, to: 52, height: 41, z: -12 })],
      cable: { x: 100, y: 12, z: 20 },
    },
    'seated-row': {
      poses: [
        { ...atLowRow, lean: 14, arms: { ...REACHING_FORWARD, up: -8, forward: 59 } },
        { ...atLowRow, lean: -6, arms: { ...ROW_FINISH, forward: 15, out: 14 } },
      ],
      scenery: [createBench({ from: -26, to: 46, height: 30 }), createSlab({ x: 78, y: 12 }, { x: 92, y: 40 }, 44, 4)],
      cable: { x: 116, y: 56 },
      band: 'soles',
    },
    'machine-row': {
      poses: varyArms(againstPad, { forward: 60, up: -4, out: 22 }, { ...ROW_FINISH, up: -18 }),
      scenery: [createSeat(), createChestPad(againstPad)],
      machine: { x: 72, y: 14 },
    },
    'high-row': {
      poses: varyArms({ ...SEATED, lean: -8 }, { forward: 48, up: 36, out: 24 }, { ...ROW_FINISH, up: -16, out: 26 }),
      scenery: [createSeat(), createRoller({ x: 30, y: 67 }, 6, 46)],
      cable: { x: 92, y: 185 },
      machine: { x: -12, y: 176 },
    },
    'chest-supported-row': {
      poses: varyArms(PRONE_ON_INCLINE, hangArms(56), { ...ROW_FINISH, forward: 19 }),
      scenery: [createChestPad(PRONE_ON_INCLINE)],
      handle: 'neutral',
      cable: { x: 100, y: 12 },
      machine: { x: -45, y: 10 },
    },
    'seal-row': {
      poses: varyArms(onHighBench, hangArms(90), { forward: 21, up: -16, out: 28, pole: 'open' }),
      scenery: [createBench({ from: -84, to: 58, height: 81 })],
    },
    'standing-row': {
      poses: varyArms({ ...QUARTER_SQUAT, x: -7, y: 87, lean: 4 }, REACHING_FORWARD, ROW_FINISH),
      cable: { x: 105, y: 116 },
    },
    'half-kneeling-row': { poses: varyArms(HALF_KNEELING, REACHING_FORWARD, ROW_FINISH), cable: { x: 110, y: 82 } },
    'renegade-row': {
      playback: 'loop',
      poses: alternateSides(widePlank, { ...widePlank, twist: 10, arms: ROW_FINISH }),
      handle: 'forward',
      overrides: { kettlebells: { poses: alternateSides(bellPlank, { ...bellPlank, twist: 10, arms: ROW_FINISH }) } },
    },
  };
}
