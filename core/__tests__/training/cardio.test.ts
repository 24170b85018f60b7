import { type ActivePeriod, getActiveSeconds, togglePause } from '../../src/training/cardio/activePeriods';
import { listCardioSegments } from '../../src/training/cardio/cardioSegments';
import { listTrackPoints, type LocationFix, summarizeTrack } from '../../src/training/cardio/gpsTrack';
import { formatClock, formatPace } from '../../src/training/formatTraining';

const METERS_PER_DEGREE = 111_195.08;
const UNPAUSED: ActivePeriod[] = [{ startMs: 0, endMs: null }];

function createFix(seconds: number, metersNorth: number, accuracyMeters: number | null = 5): LocationFix {
  return {
    latitude: 50 + metersNorth / METERS_PER_DEGREE,
    longitude: 8.1234567,
    accuracyMeters,
    timestampMs: seconds * 1000,
  };
}

/** Heads north at 4 m/s with one fix a second. */
const createRun = (seconds: number) =>
  Array.from({ length: seconds + 1 }, (_, second) => createFix(second, second * 4));
const measureRoute = (fixes: LocationFix[], periods = UNPAUSED) =>
  summarizeTrack(listTrackPoints(fixes, periods, 'run'), 'metric');

describe('a GPS track', () => {
  it('gives the distance', () => {
    expect(measureRoute(createRun(600)).distanceMeters).toBe(2400);
  });

  it('has a split for each kilometer and one for the rest', () => {
    expect(measureRoute(createRun(600)).splits).toEqual([
      { distanceMeters: 1000, durationSeconds: 250 },
      { distanceMeters: 1000, durationSeconds: 250 },
      { distanceMeters: 400, durationSeconds: 100 },
    ]);
  });

  it('has mile splits for an imperial member', () => {
    const { splits } = summarizeTrack(listTrackPoints(createRun(600), UNPAUSED, 'run'), 'imperial');
    expect(splits[0]).toEqual({ distanceMeters: 1609.344, durationSeconds: 402 });
  });

  it.each([80, -1, null])('drops a fix whose accuracy is %s', (accuracyMeters) => {
    expect(measureRoute([createFix(0, 0), createFix(20, -60, accuracyMeters), createFix(40, 100)]).distanceMeters).toBe(
      100,
    );
  });

  it('drops an impossible jump', () => {
    expect(measureRoute([createFix(0, 0), createFix(10, 900), createFix(20, 80)]).distanceMeters).toBe(80);
  });

  it('recovers from a wrong first fix', () => {
    expect(measureRoute([createFix(0, -3000), ...createRun(600).slice(1)]).distanceMeters).toBe(2376);
  });

  it('adds no distance while standing still', () => {
    const fixes = Array.from({ length: 300 }, (_, second) => createFix(second, second % 2 === 0 ? 3 : -3));
    expect(measureRoute(fixes)).toEqual({ distanceMeters: null, splits: [], gpsTrack: null });
  });

  it('ignores repeated and unordered fixes', () => {
    expect(measureRoute([...createRun(60).reverse(), ...createRun(60)]).distanceMeters).toBe(240);
  });

  it('leaves out ground covered during a pause', () => {
    expect(measureRoute(createRun(300), togglePause(togglePause(UNPAUSED, 60_000), 240_000)).distanceMeters).toBe(480);
  });

  it('is stored with at most 500 points after four hours', () => {
    expect(measureRoute(createRun(14_400)).gpsTrack?.coordinates).toHaveLength(481);
  });

  it('is stored as longitude and latitude with five decimals', () => {
    expect(measureRoute(createRun(60)).gpsTrack?.coordinates.at(-1)).toEqual([8.12346, 50.00216]);
  });
});

it('leaves pauses out of the active time', () => {
  expect(getActiveSeconds(togglePause(togglePause(UNPAUSED, 60_000), 240_000), 300_000)).toBe(120);
});

describe('listCardioSegments', () => {
  const target = { activity: 'run', style: 'intervals', interval: { workSeconds: 180, recoverySeconds: 120 } } as const;
  const listEndMinutes = (minutes: number) =>
    listCardioSegments({ ...target, durationSeconds: minutes * 60 }).map(
      ({ label, endSeconds }) => `${label} ${endSeconds / 60}`,
    );

  it('fits intervals between a warm-up and a cool-down', () => {
    expect(listEndMinutes(20)).toEqual(['Warm up 6', 'Fast 9', 'Recover 11', 'Fast 14', 'Cool down 20']);
  });

  it('keeps a session easy when no interval fits', () => {
    expect(listEndMinutes(10)).toEqual(['Easy pace 10']);
  });
});

describe('formatting', () => {
  it.each([
    ['run', 'metric', '5:00 /km'],
    ['run', 'imperial', '8:03 /mi'],
    ['ride', 'metric', '12 km/h'],
  ] as const)('shows 5 km in 25 minutes for a %s in %s units as %s', (activity, units, expectedText) => {
    expect(formatPace({ distanceMeters: 5000, durationSeconds: 1500 }, activity, units)).toBe(expectedText);
  });

  it.each([
    [359.7, '6:00'],
    [3725, '1:02:05'],
  ])('shows %d seconds as %s', (seconds, expectedText) => {
    expect(formatClock(seconds)).toBe(expectedText);
  });
});
