import { sumValues } from '../../math/statistics';

type Vector = readonly number[];
type Matrix = readonly Vector[];

/** A Gaussian estimate of a state vector. */
export interface StateEstimate {
  mean: Vector;
  covariance: Matrix;
}

interface Transition {
  /** The next state is `matrix` × state + `offset`, plus independent noise in each component. */
  matrix: Matrix;
  offset: Vector;
  noiseDeviations: Vector;
}

interface Measurement {
  value: number;
  /** The expected value is `weights` · state. */
  weights: Vector;
  noiseDeviation: number;
  /** A residual beyond this many standard deviations has its variance inflated until it is at the limit. */
  outlierLimit: number;
}

function computeDotProduct(first: Vector, second: Vector): number {
  return sumValues(first.map((value, index) => value * (second[index] ?? 0)));
}

function multiplyByVector(matrix: Matrix, vector: Vector): Vector {
  return matrix.map((row) => computeDotProduct(row, vector));
}

function addScaledVector(base: Vector, addend: Vector, scale: number): Vector {
  return base.map((value, index) => value + scale * (addend[index] ?? 0));
}

function addVariances(covariance: Matrix, deviations: Vector): Matrix {
  return covariance.map((row, rowIndex) =>
    row.map((value, columnIndex) => (rowIndex === columnIndex ? value + (deviations[rowIndex] ?? 0) ** 2 : value)),
  );
}

/** Returns an estimate whose components are independent. */
export function createStateEstimate(mean: Vector, deviations: Vector): StateEstimate {
  const zeroMatrix = mean.map(() => mean.map(() => 0));
  return { mean, covariance: addVariances(zeroMatrix, deviations) };
}

export function predictState({ mean, covariance }: StateEstimate, transition: Transition): StateEstimate {
  const { matrix, offset, noiseDeviations } = transition;
  const propagatedCovariance = matrix.map((row) => multiplyByVector(matrix, multiplyByVector(covariance, row)));
  return {
    mean: addScaledVector(multiplyByVector(matrix, mean), offset, 1),
    covariance: addVariances(propagatedCovariance, noiseDeviations),
  };
}

export function applyMeasurement({ mean, covariance }: StateEstimate, measurement: Measurement): StateEstimate {
  const { value, weights, noiseDeviation, outlierLimit } = measurement;
  const crossCovariance = multiplyByVector(covariance, weights);
  const residual = value - computeDotProduct(weights, mean);
  const residualVariance = Math.max(
    computeDotProduct(weights, crossCovariance) + noiseDeviation ** 2,
    (residual / outlierLimit) ** 2,
  );
  return {
    mean: addScaledVector(mean, crossCovariance, residual / residualVariance),
    covariance: covariance.map((row, index) =>
      addScaledVector(row, crossCovariance, -(crossCovariance[index] ?? 0) / residualVariance),
    ),
  };
}
