import sharp from 'sharp';

import type { CoachModel } from '../../src/coach/model/coachModel';
import { ModelError } from '../../src/coach/model/modelError';

/** A Thursday. */
export const TODAY = '2027-01-14';

export interface EvaluationCase {
  taskName: keyof CoachModel;
  name: string;
  /** An SVG document, which the model gets as a JPEG. */
  picture?: string;
  runTask: (model: CoachModel, images: Buffer[]) => Promise<unknown>;
  /** Compared with the output by `matchesExpected`. */
  expected: unknown;
}

export interface CaseResult {
  taskName: keyof CoachModel;
  outcome: 'passed' | 'failed' | 'error';
  /** The output, or the error message. */
  detail: string;
  durationMs: number;
}

export function createRangeMatcher(min: number, max: number): (value: unknown) => boolean {
  return (value) => typeof value === 'number' && value >= min && value <= max;
}

/** An object matches on its own keys, an array in any order at equal length, a RegExp on text, and a function as a predicate. */
export function matchesExpected(actual: unknown, expected: unknown): boolean {
  if (typeof expected === 'function') return expected(actual);
  if (expected instanceof RegExp) return typeof actual === 'string' && expected.test(actual);
  if (Array.isArray(expected)) {
    if (!Array.isArray(actual) || actual.length !== expected.length) return false;
    return expected.every((expectedItem) => actual.some((item) => matchesExpected(item, expectedItem)));
  }
  if (typeof expected !== 'object' || expected === null) return actual === expected;
  if (typeof actual !== 'object' || actual === null) return false;
  return Object.entries(expected).every(([key, value]) => matchesExpected(Reflect.get(actual, key), value));
}

/** Tilts and blurs the picture a little, as a phone's camera would. */
function renderPicture(picture: string): Promise<Buffer> {
  return sharp(Buffer.from(picture)).rotate(3, { background: '#9c8a74' }).blur(0.6).jpeg({ quality: 75 }).toBuffer();
}

export async function scoreCase(
  model: CoachModel,
  { taskName, picture, runTask, expected }: EvaluationCase,
): Promise<CaseResult> {
  const images = picture ? [await renderPicture(picture)] : [];
  const startMs = performance.now();
  try {
    const output = await runTask(model, images);
    const outcome = matchesExpected(output, expected) ? 'passed' : 'failed';
    return { taskName, outcome, detail: JSON.stringify(output), durationMs: performance.now() - startMs };
  } catch (error) {
    if (!(error instanceof ModelError)) throw error;
    return { taskName, outcome: 'error', detail: error.message, durationMs: performance.now() - startMs };
  }
}
