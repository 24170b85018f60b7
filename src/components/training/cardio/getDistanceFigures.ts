import { formatDistance, formatPace } from '@core/training/formatTraining';
import type { Session } from '@core/training/workoutRecords';
import type { UnitSystem } from '@core/units/conversions';

/** Returns the distance and the pace, or a ride's speed, by label. */
export function getDistanceFigures(session: Session, units: UnitSystem): Record<string, string> {
  return {
    Distance: formatDistance(session.distanceMeters, units),
    [session.cardioActivity === 'ride' ? 'Speed' : 'Pace']: formatPace(session, session.cardioActivity, units),
  };
}
