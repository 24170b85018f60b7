import type { DemoDefinition, DemoDefinitions } from '../../src/training/demos/demoDefinition';
import type { ArmPose, Pose } from '../../src/training/demos/figure/pose';
import { BACK_RACK, OVERHEAD, PRESS_START } from './parts/armPoses';
import { HALF_KNEELING, KNEELING, LONG_SITTING, SEATED, SPLIT_STANCE, STANDING, varyArms } from './parts/basePoses';
import { createBackedSeat, createSeat } from './parts/stations';

export function createOverheadPressDemos(): DemoDefinitions {
  const landmineArms: ArmPose[] = [
    { forward: 18, up: -2, out: 16 },
    { forward: 42, up: 43, out: 14 },
  ];
  const besideShoulders: ArmPose = { forward: 7, up: 14, out: 40, pole: 'down' };
  const createPress = (pose: Pose): DemoDefinition => ({
    poses: varyArms(pose, PRESS_START, OVERHEAD),
    cable: { x: -35, y: 12, z: 45 },
    hasTwoPulleys: true,
    band: pose.y > 90 ? 'soles' : 'knees',
    overrides: {
      dumbbells: { view: 'diagonal', poses: varyArms(pose, besideShoulders, OVERHEAD) },
      landmine: { poses: varyArms(pose, ...landmineArms) },
    },
  });
  const behindNeck: ArmPose = { ...BACK_RACK, forward: -11, up: 7, out: 34 };
  const createPushPress = (rack: ArmPose): DemoDefinition => ({
    playback: 'loop',
    poses: [
      { ...STANDING, arms: rack },
      { ...STANDING, x: -3, y: 80, arms: rack },
      ...varyArms(STANDING, OVERHEAD, OVERHEAD),
    ],
    durationMs: 2600,
    stillIndex: 2,
  });
  return {
    'overhead-press': createPress(STANDING),
    'seated-overhead-press': { ...createPress(SEATED), scenery: [createBackedSeat(SEATED)], band: 'hips' },
    'half-kneeling-press': createPress(HALF_KNEELING),
    'tall-kneeling-press': createPress(KNEELING),
    'z-press': createPress(LONG_SITTING),
    'landmine-press': { poses: varyArms(SPLIT_STANCE, ...landmineArms) },
    'arnold-press': {
      view: 'front',
      poses: varyArms(SEATED, { forward: 24, up: 6, out: 15 }, { ...besideShoulders, up: 24, out: 44 }, OVERHEAD),
      scenery: [createBackedSeat(SEATED)],
    },
    'behind-neck-press': { view: 'diagonal', poses: varyArms(STANDING, behindNeck, OVERHEAD), stillIndex: 0 },
    'seated-behind-neck-press': {
      view: 'diagonal',
      poses: varyArms(SEATED, behindNeck, OVERHEAD),
      stillIndex: 0,
      scenery: [createSeat()],
    },
    'push-press': createPushPress(PRESS_START),
    'behind-neck-push-press': createPushPress(behindNeck),
  };
}
