import { createContext, runInContext } from 'node:vm';

import { getBuiltInExercises } from '@core/training/catalog/builtInExercises';
import { createExerciseScene } from '@core/training/demos/createExerciseScene';
import { renderFrame } from '@core/training/demos/renderFrame';

/** The properties that the worklets Babel plugin adds to a function. */
interface CompiledWorklet {
  name: string;
  __initData?: { code: string };
  __closure?: Record<string, unknown>;
}

const isolatedContext = createContext();

/** Rebuilds a worklet as the UI thread does: from its source and its captured values, without its module's scope. */
function copyToIsolatedRuntime(value: unknown): unknown {
  if (typeof value !== 'function') return structuredClone(value);
  const { name, __initData, __closure = {} }: CompiledWorklet = value;
  if (!__initData) throw new Error(`${name} is captured by a worklet, but has no 'worklet' directive`);
  const capturedValues = Object.entries(__closure).map(([key, captured]) => [key, copyToIsolatedRuntime(captured)]);
  return runInContext(`(${__initData.code})`, isolatedContext).bind({ __closure: Object.fromEntries(capturedValues) });
}

test('every animation renders the same frame without module scope, as on the UI thread', () => {
  const renderIsolatedFrame = copyToIsolatedRuntime(renderFrame) as typeof renderFrame;
  const exercisesByDemoId = new Map(getBuiltInExercises().map((exercise) => [exercise.demo.id, exercise]));
  for (const exercise of exercisesByDemoId.values()) {
    const { rig } = createExerciseScene(exercise);
    expect(renderIsolatedFrame(structuredClone(rig), 0.3)).toEqual(renderFrame(rig, 0.3));
  }
});
