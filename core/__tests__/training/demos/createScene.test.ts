import { createExerciseScene } from '@core/training/demos/createExerciseScene';
import { createScene } from '@core/training/demos/createScene';
import { getDemos } from '@core/training/demos/demoLibrary';
import type { DemoReference } from '@core/training/demos/demoReference';
import { computeDistance } from '@core/training/demos/geometry/vectors';
import { renderFrame } from '@core/training/demos/renderFrame';
import { renderStill } from '@core/training/demos/renderScene';
import { computeKeyframePosition, sampleTimeline } from '@core/training/demos/timeline';

import { createRecord } from '../../support/createRecord';

function createRig(reference: DemoReference) {
  return createScene(getDemos().get(reference.id)!, reference, { primaryMuscle: 'biceps', secondaryMuscles: [] }).rig;
}

function solveAtProgress(reference: DemoReference, progress: number) {
  const { timeline } = createRig(reference);
  return sampleTimeline(timeline, computeKeyframePosition(timeline, progress));
}

/** Lists the sides whose hand is above its elbow. */
function listCurledSides(options: Partial<DemoReference>, progress: number) {
  const { arms } = solveAtProgress({ id: 'curl', implement: 'dumbbells', ...options }, progress);
  return (['left', 'right'] as const).filter((side) => arms[side].end.y > arms[side].middle.y);
}

describe('reference options', () => {
  it('moves both arms by default', () => {
    expect(listCurledSides({}, 0.5)).toEqual(['left', 'right']);
  });

  it('moves only the right arm with singleArm', () => {
    expect(listCurledSides({ singleArm: true }, 0.5)).toEqual(['right']);
  });

  it('leaves the resting arm uncolored', () => {
    expect(renderFrame(createRig({ id: 'curl', implement: 'dumbbell', singleArm: true }), 0)).not.toHaveProperty(
      'farMuscle',
    );
  });

  it('moves the arms in turn with alternating', () => {
    expect([0.25, 0.75].map((progress) => listCurledSides({ alternating: true }, progress))).toEqual([
      ['right'],
      ['left'],
    ]);
  });

  it('stays in the last pose with isHeld', () => {
    const rig = createRig({ id: 'split-squat', implement: 'none', isHeld: true });
    expect([0.25, 0.75].map((progress) => computeKeyframePosition(rig.timeline, progress))).toEqual([1, 1]);
  });

  it('brings both hands to a single dumbbell', () => {
    const { arms } = solveAtProgress({ id: 'curl', implement: 'dumbbell' }, 0.5);
    expect(computeDistance(arms.left.end, arms.right.end)).toBeCloseTo(9);
  });

  it('carries a barbell above the shoulders in a lunge', () => {
    const { arms } = solveAtProgress({ id: 'reverse-lunge', implement: 'barbell' }, 0);
    expect(arms.right.end.y).toBeGreaterThan(arms.right.root.y);
  });
});

describe('a custom exercise', () => {
  const exercise = createRecord('exercises', { primaryMuscle: 'triceps' });

  it('has a single pose', () => {
    expect(createExerciseScene(exercise).rig.timeline.keyframes).toHaveLength(1);
  });

  it('colors its primary muscle', () => {
    expect(renderStill(createExerciseScene(exercise)).paths).toHaveProperty('armPrimaryMuscle');
  });
});

describe('renderFrame', () => {
  it.each(['back-squat', 'plank', 'dead-bug', 'run'])('ends a cycle of %s on its first frame', (id) => {
    const rig = createRig({ id, implement: 'none' });
    expect(renderFrame(rig, 1)).toEqual(renderFrame(rig, 0));
  });

  // A missing directive fails only on a phone. The Babel plugin lists a worklet's captured values in `__closure`.
  it('calls only worklets', () => {
    function listInvalidCaptures(name: string, value: unknown): string[] {
      if (value === undefined) return [name];
      if (typeof value !== 'function') return [];
      const closure = Reflect.get(value, '__closure');
      return closure ? Object.entries(closure).flatMap((entry) => listInvalidCaptures(...entry)) : [name];
    }
    expect(listInvalidCaptures('renderFrame', renderFrame)).toEqual([]);
  });
});
