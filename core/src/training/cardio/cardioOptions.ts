import type { CardioActivity } from '../../plan/goalOptions';

export const CARDIO_STYLES = ['easy', 'long', 'run_walk', 'intervals', 'event'] as const;
type CardioStyle = (typeof CARDIO_STYLES)[number];

export const CARDIO_ACTIVITY_LABELS: Record<CardioActivity, string> = { run: 'Run', ride: 'Ride', walk: 'Walk' };

export function getCardioTitle({ activity, style }: { activity: CardioActivity; style: CardioStyle }): string {
  const titles: Record<CardioStyle, string> = {
    easy: `Easy ${activity}`,
    long: `Long ${activity}`,
    run_walk: 'Run-walk',
    intervals: `Interval ${activity}`,
    event: 'Event day',
  };
  return titles[style];
}
