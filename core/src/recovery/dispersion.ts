import { computeMean, sumValues } from '../math/statistics';

interface Dispersion {
  mean: number;
  /** The sample standard deviation. */
  deviation: number;
}

/** Returns null for fewer than two values. */
export function computeDispersion(values: readonly number[]): Dispersion | null {
  const mean = computeMean(values);
  if (mean === null || values.length < 2) return null;
  const variance = sumValues(values.map((value) => (value - mean) ** 2)) / (values.length - 1);
  return { mean, deviation: Math.sqrt(variance) };
}
