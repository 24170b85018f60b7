import type { DemoDefinition, ViewName } from '../../../src/training/demos/demoDefinition';
import type { Pose } from '../../../src/training/demos/figure/pose';

/** Eases from `startPose` into the same pose with `change` applied, and holds it. */
export function createStretch(startPose: Pose, change: Partial<Pose>, view?: ViewName): DemoDefinition {
  return { playback: 'hold', poses: [startPose, { ...startPose, ...change }], view };
}
