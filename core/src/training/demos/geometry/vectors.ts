/** Centimeters. The figure faces +x, +y is up, and its right side is +z. The floor is y = 0. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** The orthonormal axes of a body part. */
export interface Basis {
  forward: Vector;
  up: Vector;
  right: Vector;
}

export const ORIGIN: Vector = { x: 0, y: 0, z: 0 };
export const WORLD_BASIS: Basis = {
  forward: { x: 1, y: 0, z: 0 },
  up: { x: 0, y: 1, z: 0 },
  right: { x: 0, y: 0, z: 1 },
};

export function createVector(point: Partial<Vector>): Vector {
  'worklet';
  return { x: point.x ?? 0, y: point.y ?? 0, z: point.z ?? 0 };
}

/** Returns `point + direction * distance`. */
export function translatePoint(point: Vector, direction: Vector, distance: number): Vector {
  'worklet';
  return {
    x: point.x + direction.x * distance,
    y: point.y + direction.y * distance,
    z: point.z + direction.z * distance,
  };
}

export function translateInBasis(point: Vector, basis: Basis, forward: number, up: number, right: number): Vector {
  'worklet';
  return translatePoint(
    translatePoint(translatePoint(point, basis.forward, forward), basis.up, up),
    basis.right,
    right,
  );
}

export function scaleVector(vector: Vector, factor: number): Vector {
  'worklet';
  return translatePoint(ORIGIN, vector, factor);
}

export function subtractVectors(first: Vector, second: Vector): Vector {
  'worklet';
  return translatePoint(first, second, -1);
}

export function computeDotProduct(first: Vector, second: Vector): number {
  'worklet';
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function computeCrossProduct(first: Vector, second: Vector): Vector {
  'worklet';
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

export function computeDistance(from: Vector, to: Vector): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y, to.z - from.z);
}

/** Returns the unit vector from `from` to `to`, or the zero vector if they coincide. */
export function computeDirection(from: Vector, to: Vector): Vector {
  'worklet';
  return scaleVector(subtractVectors(to, from), 1 / (computeDistance(from, to) || 1));
}

/** Returns the normalized component of `vector` that is perpendicular to the unit vector `axis`. */
export function orthogonalizeVector(vector: Vector, axis: Vector): Vector {
  'worklet';
  return computeDirection(scaleVector(axis, computeDotProduct(vector, axis)), vector);
}

/** An omitted value counts as 0. */
export function interpolateNumber(from: number | undefined, to: number | undefined, fraction: number): number {
  'worklet';
  return (from ?? 0) * (1 - fraction) + (to ?? 0) * fraction;
}

export function interpolateVector(from: Vector, to: Vector, fraction: number): Vector {
  'worklet';
  return translatePoint(from, subtractVectors(to, from), fraction);
}

/** Rotates `vector` about the unit vector `axis` by the right-hand rule (Rodrigues' formula). */
export function rotateVector(vector: Vector, axis: Vector, degrees: number): Vector {
  'worklet';
  if (degrees === 0) return vector;
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const inPlane = translatePoint(scaleVector(vector, cosine), computeCrossProduct(axis, vector), Math.sin(radians));
  return translatePoint(inPlane, axis, computeDotProduct(axis, vector) * (1 - cosine));
}

export function rotateBasis(basis: Basis, axisName: keyof Basis, degrees: number): Basis {
  'worklet';
  const axis = basis[axisName];
  return {
    forward: rotateVector(basis.forward, axis, degrees),
    up: rotateVector(basis.up, axis, degrees),
    right: rotateVector(basis.right, axis, degrees),
  };
}
