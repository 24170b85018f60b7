import type { DemoDefinition } from '../../../src/training/demos/demoDefinition';
import type { ArmPose, LegPose, Pose, TrunkPose } from '../../../src/training/demos/figure/pose';

const POSES_PER_REVOLUTION = 12;

/** Samples one revolution. The limb functions take its angle in radians; the left side is half a turn behind. */
export function createRevolution(
  trunk: TrunkPose,
  getArm: (angle: number) => ArmPose,
  getLeg: (angle: number) => LegPose,
): DemoDefinition {
  const poses = Array.from({ length: POSES_PER_REVOLUTION }, (_, index): Pose => {
    const angle = (2 * Math.PI * index) / POSES_PER_REVOLUTION;
    return {
      ...trunk,
      arms: getArm(angle),
      leftArm: getArm(angle + Math.PI),
      legs: getLeg(angle),
      leftLeg: getLeg(angle + Math.PI),
    };
  });
  return { poses, playback: 'cycle', machine: 'scenery' };
}
