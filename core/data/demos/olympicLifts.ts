import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { Pose } from '../../src/training/demos/figure/pose';
import { BACK_RACK, FRONT_RACK, OVERHEAD } from './parts/armPoses';
import {
  DEADLIFT_AT_KNEES,
  DEADLIFT_START,
  HIP_WIDTH,
  LOCKOUT,
  QUARTER_SQUAT,
  SHOULDER_WIDTH,
  SQUAT_TOP,
  UPRIGHT_SQUAT,
} from './parts/basePoses';
import { createBox } from './parts/stations';

function createLift(poses: Pose[], stillPose: Pose): DemoDefinition {
  return { playback: 'restart', poses, stillIndex: poses.indexOf(stillPose), durationMs: 1200 + 450 * poses.length };
}

export function createOlympicLiftDemos(): DemoDefinitions {
  const extension: Pose = {
    ...LOCKOUT,
    x: 6,
    y: 100,
    lean: -6,
    shrug: 5,
    arms: { raise: 10, spread: 6 },
    legs: { ...HIP_WIDTH, heel: 36 },
  };
  const highPull: Pose = { ...extension, arms: { forward: 17, up: -14, out: 25, pole: 'up' } };
  const fromFloor = [DEADLIFT_START, DEADLIFT_AT_KNEES, extension, highPull];
  const fromHang = [LOCKOUT, DEADLIFT_AT_KNEES, extension, highPull];

  const racked: Pose = { ...SQUAT_TOP, arms: FRONT_RACK };
  const highCatch: Pose = { ...QUARTER_SQUAT, arms: FRONT_RACK };
  const deepCatch: Pose = { ...UPRIGHT_SQUAT, arms: FRONT_RACK };
  const dip: Pose = { ...racked, x: -3, y: 79 };
  const drive: Pose = {
    ...racked,
    y: 97,
    arms: { forward: 13, up: 30, out: 24 },
    legs: { ...SHOULDER_WIDTH, heel: 25 },
  };
  const lockedOut: Pose = { ...SQUAT_TOP, arms: OVERHEAD };
  const quarterSquatLockout: Pose = { ...dip, arms: OVERHEAD };
  const split: Pose = { x: 0, y: 73, arms: OVERHEAD, legs: { x: 38, out: 14 }, leftLeg: { x: -62, out: 14, heel: 48 } };

  const snatchStart: Pose = { ...DEADLIFT_START, y: 53, arms: { raise: 62, spread: 24 } };
  const snatchAtKnees: Pose = { ...DEADLIFT_AT_KNEES, arms: { raise: 50, spread: 24 } };
  const barAtForehead = { forward: 18, up: 36, out: 42, pole: 'out' } as const;
  const snatchPull: Pose[] = [
    snatchAtKnees,
    { ...extension, arms: { raise: 12, spread: 24 } },
    { ...extension, arms: { forward: 20, up: -4, out: 42, pole: 'up' } },
    { ...SQUAT_TOP, x: -4, y: 86, lean: 4, arms: barAtForehead },
  ];
  const snatchHang: Pose = { ...LOCKOUT, arms: { raise: 14, spread: 24 } };
  const snatchHighCatch: Pose = { ...QUARTER_SQUAT, arms: { raise: 194, spread: 24 } };
  const snatchDeepCatch: Pose = { ...UPRIGHT_SQUAT, lean: 26, arms: { raise: 206, spread: 24 } };
  const snatchFinish: Pose = { ...SQUAT_TOP, arms: { raise: 180, spread: 24 } };
  const blocks = [-66, 66].map((z) => createBox({ from: -12, to: 38, height: 30, z, width: 30 }));
  return {
    clean: createLift([...fromFloor, deepCatch, racked], deepCatch),
    'power-clean': createLift([...fromFloor, highCatch, racked], highCatch),
    'hang-clean': createLift([...fromHang, deepCatch, racked], deepCatch),
    'hang-power-clean': createLift([...fromHang, highCatch, racked], highCatch),
    'block-clean': { ...createLift([...fromFloor.slice(1), highCatch, racked], DEADLIFT_AT_KNEES), scenery: blocks },
    'muscle-clean': createLift([...fromFloor, racked], racked),
    'clean-pull': createLift([DEADLIFT_START, DEADLIFT_AT_KNEES, extension], extension),
    'high-pull': createLift(fromFloor, highPull),
    'clean-and-press': createLift([...fromFloor, highCatch, racked, racked, lockedOut], lockedOut),
    'clean-and-jerk': createLift([...fromFloor, deepCatch, racked, dip, drive, split, split, lockedOut], split),
    'split-jerk': createLift([racked, dip, drive, split, split, lockedOut], split),
    'behind-neck-split-jerk': createLift(
      [
        { ...racked, arms: BACK_RACK },
        { ...dip, arms: BACK_RACK },
        { ...drive, arms: { ...BACK_RACK, up: 30 } },
        split,
        split,
        lockedOut,
      ],
      split,
    ),
    'push-jerk': createLift([racked, dip, drive, quarterSquatLockout, lockedOut], quarterSquatLockout),
    snatch: createLift([snatchStart, ...snatchPull, snatchDeepCatch, snatchFinish], snatchDeepCatch),
    'power-snatch': createLift([snatchStart, ...snatchPull, snatchHighCatch, snatchFinish], snatchHighCatch),
    'block-snatch': { ...createLift([...snatchPull, snatchHighCatch, snatchFinish], snatchAtKnees), scenery: blocks },
    'muscle-snatch': createLift(
      [snatchStart, ...snatchPull.slice(0, -1), { ...SQUAT_TOP, arms: barAtForehead }, snatchFinish],
      snatchFinish,
    ),
    'snatch-balance': createLift(
      [
        { ...racked, arms: BACK_RACK },
        { ...dip, arms: BACK_RACK },
        { ...racked, arms: BACK_RACK },
        snatchDeepCatch,
        snatchFinish,
      ],
      snatchDeepCatch,
    ),
    'hang-snatch': createLift([snatchHang, ...snatchPull, snatchDeepCatch, snatchFinish], snatchDeepCatch),
    'hang-power-snatch': createLift([snatchHang, ...snatchPull, snatchHighCatch, snatchFinish], snatchHighCatch),
  };
}
