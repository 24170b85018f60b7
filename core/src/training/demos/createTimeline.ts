import type { DemoDefinition } from './demoDefinition';
import type { DemoImplement, DemoReference } from './demoReference';
import { createKeyframe } from './figure/createKeyframe';
import type { ArmPose, LegPose, Pose } from './figure/pose';
import { computeDistance } from './geometry/vectors';
import { sampleTimeline } from './timeline';
import type { Timeline } from './timeline';

const HAND_ON_HIP: ArmPose = { forward: 4, up: -40, out: 17, pole: 'back' };
const LIFTED_LEG: LegPose = { raise: 10, bend: 85, flex: 20 };
const BARS: DemoImplement[] = ['barbell', 'ez_bar', 'smith_bar', 'dowel'];
const CLOSE_GRIP_WIDTH = 22;
const WIDE_GRIP_INCREASE = 24;
/** The distance between two hands that share one implement. */
const SHARED_GRIP_WIDTHS: Partial<Record<DemoImplement, number>> = {
  dumbbell: 9,
  kettlebell: 9,
  landmine: 7,
  plate: 32,
  medicine_ball: 28,
  sandbag: 36,
  trap_bar: 56,
};

/** Plays the movement once for each arm, while the other arm holds its first pose. */
function alternateArms(poses: Pose[], firstPose: Pose): Pose[] {
  return [
    ...poses.map((pose) => ({ ...pose, leftArm: firstPose.arms })),
    ...poses.map((pose) => ({ ...pose, arms: firstPose.arms, leftArm: pose.arms })),
  ];
}

function computeGripWidth(definition: DemoDefinition, reference: DemoReference, timeline: Timeline): number | null {
  const isHeldInHands = (definition.mount ?? 'hands') === 'hands';
  const sharedWidth = isHeldInHands ? SHARED_GRIP_WIDTHS[reference.implement] : undefined;
  if (sharedWidth !== undefined) return sharedWidth;
  if (reference.grip === 'close') return CLOSE_GRIP_WIDTH;
  const { arms } = sampleTimeline(timeline, 0);
  const initialWidth = computeDistance(arms.left.end, arms.right.end);
  if (reference.grip === 'wide') return initialWidth + WIDE_GRIP_INCREASE;
  return isHeldInHands && BARS.includes(reference.implement) ? initialWidth : null;
}

/** Applies the options of `reference`. An option is ignored for limbs that the definition already poses separately. */
export function createTimeline(definition: DemoDefinition, reference: DemoReference): Timeline {
  let { poses, playback = 'reverse' } = definition;
  const { arms } = definition;
  if (arms) poses = poses.map((pose) => ({ ...pose, arms, leftArm: undefined }));
  const [firstPose] = poses;
  if (!firstPose) throw new RangeError(`demo "${reference.id}" has no poses`);
  const hasSymmetricArms = poses.every((pose) => !pose.leftArm);

  if (reference.singleLeg && poses.every((pose) => !pose.leftLeg)) {
    const leftLeg = definition.restingLeg ?? ('raise' in firstPose.legs ? firstPose.legs : LIFTED_LEG);
    poses = poses.map((pose) => ({ ...pose, leftLeg }));
  }
  if (reference.singleArm && hasSymmetricArms) {
    poses = poses.map((pose) => ({ ...pose, leftArm: definition.restingArm ?? HAND_ON_HIP }));
  }
  const isAlternating = reference.alternating && !reference.singleArm && hasSymmetricArms && playback === 'reverse';
  if (isAlternating) {
    poses = alternateArms([...poses, ...poses.slice(1, -1).reverse()], firstPose);
    playback = 'loop';
  }

  const keyframes = poses.map(createKeyframe);
  const isClosed = playback === 'loop' || playback === 'cycle';
  const timeline = {
    keyframes: isClosed ? [...keyframes, ...keyframes.slice(0, 1)] : keyframes,
    playback,
    gripWidth: null,
  };
  const hasIndependentHands = reference.singleArm || isAlternating || definition.isOneSided;
  return hasIndependentHands ? timeline : { ...timeline, gripWidth: computeGripWidth(definition, reference, timeline) };
}
