export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns null for an empty list. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sumValues(values) / values.length;
}

/** Returns null for an empty list. */
export function computeMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (sortedValues.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}
