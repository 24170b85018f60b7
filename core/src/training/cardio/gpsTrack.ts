import { sortItems } from '../../collections/lists';
import { roundToDecimals } from '../../math/rounding';
import type { CardioActivity } from '../../plan/goalOptions';
import type { GpsTrack, Split } from '../../records/schemas/workout';
import { DISTANCE_UNITS, type UnitSystem } from '../../units/conversions';
import type { Session } from '../workoutRecords';
import { type ActivePeriod, getActiveSeconds } from './activePeriods';

const EARTH_RADIUS_METERS = 6_371_009;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_ACCURACY_METERS = 25;
/** Shorter moves are mostly position noise, which would add distance while standing still. */
const MIN_MOVE_METERS = 10;
const MAX_SPEEDS_METERS_PER_SECOND: Record<CardioActivity, number> = { walk: 8, run: 12, ride: 30 };
/** After this many impossible moves in a row, the accepted position is taken to be the wrong one. */
const MAX_CONSECUTIVE_JUMPS = 5;
const MAX_STORED_POINTS = 500;
/** About one meter. */
const COORDINATE_DECIMALS = 5;
const MIN_FINAL_SPLIT_METERS = 50;

export interface LocationFix {
  latitude: number;
  longitude: number;
  /** The radius of uncertainty; null when the receiver reports none. */
  accuracyMeters: number | null;
  timestampMs: number;
}

/** An accepted fix, with the totals up to it. */
interface TrackPoint extends LocationFix {
  distanceMeters: number;
  activeSeconds: number;
}

/** Returns the haversine distance. */
function measureDistanceMeters(from: LocationFix, to: LocationFix): number {
  const latitudeTerm = Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = Math.cos(from.latitude * RADIANS_PER_DEGREE) * Math.cos(to.latitude * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latitudeTerm + scale * longitudeTerm));
}

/** iOS reports a negative accuracy for an invalid position. */
export function isAccurate({ accuracyMeters }: LocationFix): boolean {
  return accuracyMeters !== null && accuracyMeters >= 0 && accuracyMeters <= MAX_ACCURACY_METERS;
}

function findPeriod(periods: readonly ActivePeriod[], { timestampMs }: LocationFix): ActivePeriod | undefined {
  return periods.find(({ startMs, endMs }) => timestampMs >= startMs && timestampMs <= (endMs ?? Infinity));
}

/** Drops inaccurate, paused, stationary and impossibly fast fixes. Ground covered during a pause adds no distance. */
export function listTrackPoints(
  fixes: readonly LocationFix[],
  periods: readonly ActivePeriod[],
  activity: CardioActivity,
): TrackPoint[] {
  const usableFixes = fixes.filter((fix) => isAccurate(fix) && findPeriod(periods, fix));
  const points: TrackPoint[] = [];
  let jumpCount = 0;

  function acceptFix(fix: LocationFix, moveMeters: number): void {
    const distanceMeters = (points.at(-1)?.distanceMeters ?? 0) + moveMeters;
    points.push({ ...fix, distanceMeters, activeSeconds: getActiveSeconds(periods, fix.timestampMs) });
    jumpCount = 0;
  }

  for (const fix of sortItems(usableFixes, ({ timestampMs }) => timestampMs)) {
    const previous = points.at(-1);
    if (!previous || findPeriod(periods, previous) !== findPeriod(periods, fix) || jumpCount >= MAX_CONSECUTIVE_JUMPS) {
      acceptFix(fix, 0);
      continue;
    }
    const moveMeters = measureDistanceMeters(previous, fix);
    if (moveMeters < Math.max(MIN_MOVE_METERS, fix.accuracyMeters ?? 0)) continue;
    const speed = moveMeters / ((fix.timestampMs - previous.timestampMs) / 1000);
    if (speed > MAX_SPEEDS_METERS_PER_SECOND[activity]) jumpCount += 1;
    else acceptFix(fix, moveMeters);
  }
  return points;
}

/** Interpolates the time at each multiple of `splitMeters`. The last split holds the remaining distance. */
function listSplits(points: readonly TrackPoint[], splitMeters: number): Split[] {
  const splits: Split[] = [];
  let previous = { distanceMeters: 0, activeSeconds: 0 };
  let splitStartSeconds = 0;
  for (const point of points) {
    while (point.distanceMeters >= (splits.length + 1) * splitMeters) {
      const share =
        ((splits.length + 1) * splitMeters - previous.distanceMeters) /
        (point.distanceMeters - previous.distanceMeters);
      const endSeconds = Math.round(previous.activeSeconds + share * (point.activeSeconds - previous.activeSeconds));
      splits.push({ distanceMeters: splitMeters, durationSeconds: endSeconds - splitStartSeconds });
      splitStartSeconds = endSeconds;
    }
    previous = point;
  }
  const distanceMeters = Math.round(previous.distanceMeters - splits.length * splitMeters);
  const durationSeconds = Math.round(previous.activeSeconds) - splitStartSeconds;
  return distanceMeters >= MIN_FINAL_SPLIT_METERS ? [...splits, { distanceMeters, durationSeconds }] : splits;
}

/** Keeps the first point, the last, and an even sample between them. */
function createGpsTrack(points: readonly TrackPoint[]): GpsTrack {
  const stride = Math.ceil(points.length / (MAX_STORED_POINTS - 1));
  const coordinates = points
    .filter((_, index) => index % stride === 0 || index === points.length - 1)
    .map(({ longitude, latitude }) =>
      [longitude, latitude].map((degrees) => roundToDecimals(degrees, COORDINATE_DECIMALS)),
    );
  return { type: 'LineString', coordinates };
}

export type RouteFields = Pick<Session, 'distanceMeters' | 'splits' | 'gpsTrack'>;

/** Returns what a session stores of its route, with a split for each kilometer or mile. */
export function summarizeTrack(points: readonly TrackPoint[], units: UnitSystem): RouteFields {
  const distanceMeters = Math.round(points.at(-1)?.distanceMeters ?? 0);
  if (distanceMeters === 0) return { distanceMeters: null, splits: [], gpsTrack: null };
  return {
    distanceMeters,
    splits: listSplits(points, DISTANCE_UNITS[units].storedPerUnit),
    gpsTrack: createGpsTrack(points),
  };
}

/** Projects `track` into the middle of a `width` by `height` box, north up and with equal scale on both axes. */
export function projectTrack({ coordinates }: GpsTrack, width: number, height: number): { x: number; y: number }[] {
  const longitudeScale = Math.cos((coordinates[0]?.[1] ?? 0) * RADIANS_PER_DEGREE);
  const points = coordinates.map(([longitude = 0, latitude = 0]) => ({ x: longitude * longitudeScale, y: -latitude }));
  const measureAxis = (values: number[]): { center: number; span: number } => ({
    center: (Math.min(...values) + Math.max(...values)) / 2,
    span: Math.max(Math.max(...values) - Math.min(...values), 10 ** -COORDINATE_DECIMALS),
  });
  const horizontal = measureAxis(points.map(({ x }) => x));
  const vertical = measureAxis(points.map(({ y }) => y));
  const scale = Math.min(width / horizontal.span, height / vertical.span);
  return points.map(({ x, y }) => ({
    x: width / 2 + (x - horizontal.center) * scale,
    y: height / 2 + (y - vertical.center) * scale,
  }));
}
