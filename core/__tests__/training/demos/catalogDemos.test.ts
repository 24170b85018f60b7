import { groupItems } from '@core/collections/lists';
import { getBuiltInExercises } from '@core/training/catalog/builtInExercises';
import { createExerciseScene } from '@core/training/demos/createExerciseScene';
import { createScene, type Scene } from '@core/training/demos/createScene';
import { getDemos } from '@core/training/demos/demoLibrary';
import type { ArmPose, Pose } from '@core/training/demos/figure/pose';
import type { Skeleton } from '@core/training/demos/figure/skeleton';
import { computeBounds, listBoundingSpheres } from '@core/training/demos/geometry/solids';
import { computeDistance, type Vector } from '@core/training/demos/geometry/vectors';
import { createRigSolids } from '@core/training/demos/renderFrame';
import { renderAnimationBackground, renderStill } from '@core/training/demos/renderScene';
import { sampleTimeline } from '@core/training/demos/timeline';

// Five steps do not coincide with the four from which the view box is computed.
const FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];

function sampleTransitions({ rig: { timeline } }: Scene) {
  return timeline.keyframes.slice(1).map((keyframe, index) => ({
    from: timeline.keyframes[index]!.pose,
    to: keyframe.pose,
    skeletons: FRACTIONS.map((fraction) => sampleTimeline(timeline, index + fraction)),
  }));
}

function sampleCatalog() {
  const exercisesByReference = new Map(
    getBuiltInExercises().map((exercise) => [JSON.stringify(exercise.demo), exercise]),
  );
  return [...exercisesByReference.values()].map((exercise) => {
    const scene = createExerciseScene(exercise);
    const transitions = sampleTransitions(scene);
    return { exercise, scene, transitions, skeletons: transitions.flatMap(({ skeletons }) => skeletons) };
  });
}

function sampleSolids({ rig }: Scene) {
  const lastIndex = rig.timeline.keyframes.length - 1;
  const positions = Array.from({ length: 2 * lastIndex + 1 }, (_, index) => index / 2 - (index % 2) * 0.1);
  return positions
    .flatMap((position) => createRigSolids(rig, position, position / lastIndex))
    .map(({ solid }) => solid);
}

function listJoints({ trunk, arms, legs }: Skeleton): Vector[] {
  return [
    trunk.hip,
    trunk.head,
    ...[arms.right, arms.left, legs.right, legs.left].flatMap((limb) => [limb.middle, limb.end]),
    legs.right.toe,
  ];
}

function serializeMotion(scene: Scene): string {
  const joints = sampleTransitions(scene).flatMap(({ skeletons }) => skeletons.flatMap(listJoints));
  return joints.map(({ x, y, z }) => [x, y, z].map(Math.round)).join();
}

function isPlanted(from: ArmPose, to: ArmPose): boolean {
  return 'x' in from && 'x' in to && from.x === to.x && from.y === to.y && from.out === to.out;
}

function measureDrift(points: Vector[]): number {
  return Math.max(...points.map((point) => computeDistance(points[0]!, point)));
}

describe('demo library', () => {
  it('has more than 350 animations', () => {
    expect(getDemos().size).toBeGreaterThan(350);
  });

  it('resolves the reference of every built-in exercise', () => {
    expect(getBuiltInExercises().filter(({ demo }) => !getDemos().has(demo.id))).toEqual([]);
  });

  it('has no two animations with the same motion and equipment', () => {
    const idsBySignature = groupItems(getDemos(), ([id, definition]) => {
      const scene = createScene(
        { ...definition, overrides: {} },
        { id, implement: 'none' },
        { primaryMuscle: 'abs', secondaryMuscles: [] },
      );
      return serializeMotion(scene) + JSON.stringify([scene.scenery, scene.rig.attachments]);
    });
    const duplicates = [...idsBySignature.values()].filter((group) => group.length > 1);
    expect(duplicates.map((group) => group.map(([id]) => id))).toEqual([]);
  });
});

describe('the demo of every built-in exercise', () => {
  let demos: ReturnType<typeof sampleCatalog>;
  beforeAll(() => {
    demos = sampleCatalog();
  });

  /** Lists each demo for which `measure` returns NaN or more than `limitCm`. */
  function listViolations(limitCm: number, measure: (demo: (typeof demos)[number]) => number[]): string[] {
    return demos.flatMap((demo) => {
      const worstCm = measure(demo).reduce((worst, value) => Math.max(worst, value), 0);
      return worstCm <= limitCm ? [] : `${demo.exercise.demo.id}, ${demo.exercise.id}: ${worstCm.toFixed(1)} cm`;
    });
  }

  it('keeps each bone at its length', () => {
    const measureErrors = ({ arms, legs }: Skeleton) => [
      ...Object.values(arms).flatMap((arm) => [
        computeDistance(arm.root, arm.middle) - 30,
        computeDistance(arm.middle, arm.wrist) - 24,
      ]),
      ...Object.values(legs).flatMap((leg) => [
        computeDistance(leg.root, leg.middle) - 43,
        computeDistance(leg.middle, leg.end) - 43,
      ]),
    ];
    expect(listViolations(0.01, ({ skeletons }) => skeletons.flatMap(measureErrors).map(Math.abs))).toEqual([]);
  });

  it.each([
    ['right hand', (pose: Pose) => pose.arms, ({ arms }: Skeleton) => arms.right.end],
    ['left hand', (pose: Pose) => pose.leftArm ?? pose.arms, ({ arms }: Skeleton) => arms.left.end],
    ['right foot', (pose: Pose) => pose.legs, ({ legs }: Skeleton) => legs.right.toe],
    ['left foot', (pose: Pose) => pose.leftLeg ?? pose.legs, ({ legs }: Skeleton) => legs.left.toe],
  ])('does not slide a planted %s', (_, getLimbPose, getContact) => {
    const violations = listViolations(1, ({ transitions }) =>
      transitions
        .filter(({ from, to }) => isPlanted(getLimbPose(from), getLimbPose(to)))
        .map(({ skeletons }) => measureDrift(skeletons.map(getContact))),
    );
    expect(violations).toEqual([]);
  });

  it('keeps the grip width on a rigid implement', () => {
    const violations = listViolations(1, ({ scene, skeletons }) => {
      const { gripWidth } = scene.rig.timeline;
      if (gripWidth === null) return [];
      return skeletons.map(({ arms }) => Math.abs(computeDistance(arms.left.end, arms.right.end) - gripWidth));
    });
    expect(violations).toEqual([]);
  });

  it('stays above the floor', () => {
    const violations = listViolations(4, ({ scene }) =>
      sampleSolids(scene)
        .flatMap(listBoundingSpheres)
        .map(({ center, radius }) => radius - center.y),
    );
    expect(violations).toEqual([]);
  });

  it('stays inside its view box', () => {
    const violations = listViolations(0, ({ scene }) => {
      const { left, top, size } = renderAnimationBackground(scene).viewBox;
      const bounds = computeBounds(sampleSolids(scene), scene.rig.camera);
      return [left - bounds.left, top - bounds.top, bounds.right - left - size, bounds.bottom - top - size];
    });
    expect(violations).toEqual([]);
  });

  it('has a still image with finite coordinates', () => {
    const invalidDemos = demos.filter(({ scene }) =>
      /NaN|Infinity/.test(Object.values(renderStill(scene).paths).join()),
    );
    expect(invalidDemos.map(({ exercise }) => exercise.id)).toEqual([]);
  });

  it.each(['singleLeg', 'alternating', 'grip', 'stance'] as const)('changes its motion for the %s option', (option) => {
    const unchangedDemos = demos
      .filter(({ exercise }) => exercise.demo[option])
      .filter(({ exercise, scene }) => {
        const plainScene = createScene(
          getDemos().get(exercise.demo.id)!,
          { ...exercise.demo, [option]: undefined },
          exercise,
        );
        return serializeMotion(scene) === serializeMotion(plainScene);
      });
    expect(unchangedDemos.map(({ exercise }) => exercise.id)).toEqual([]);
  });
});
