import { splitIntoChunks } from '@core/collections/lists';

/** Returns at most `maxCount` of `points`, in order: both ends, and the lowest and highest point of each bucket. */
export function downsampleLine<Point extends { value: number }>(points: readonly Point[], maxCount: number): Point[] {
  if (points.length <= maxCount) return [...points];
  const bucketCount = Math.floor((maxCount - 2) / 2);
  const extremes = splitIntoChunks(points, Math.ceil(points.length / bucketCount)).flatMap((bucket) => [
    bucket.reduce((lowest, point) => (point.value < lowest.value ? point : lowest)),
    bucket.reduce((highest, point) => (point.value > highest.value ? point : highest)),
  ]);
  const keptPoints = new Set([points[0], ...extremes, points.at(-1)]);
  return points.filter((point) => keptPoints.has(point));
}

/** Returns at most `maxCount` evenly spaced `items`, including the last. Unlike extremes, they keep a scatter's distribution. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const stride = Math.ceil(items.length / Math.max(1, maxCount));
  return items.filter((_, index) => (items.length - 1 - index) % stride === 0);
}
