import { groupItems } from '../../collections/lists';
import { sumValues } from '../../math/statistics';
import type { CardioActivity } from '../../plan/goalOptions';
import type { AnswerCard } from '../../records/schemas/chat';
import { formatDistance, formatPace } from '../../training/formatTraining';
import { getPreferences, type MemberRecords } from '../memberRecords';
import { listLogsInPeriod, type Period } from './coachQuery';

const ACTIVITY_WORDS: Record<CardioActivity | 'other', { label: string; verb: string }> = {
  run: { label: 'Running', verb: 'ran' },
  ride: { label: 'Riding', verb: 'rode' },
  walk: { label: 'Walking', verb: 'walked' },
  other: { label: 'Other cardio', verb: 'covered' },
};

/** Returns a sentence and a card row for each activity with a distance in `period`. */
export function listDistanceTotals(
  records: MemberRecords,
  period: Period,
): { text: string; rows: AnswerCard['rows'] }[] {
  const { units } = getPreferences(records);
  const sessions = listLogsInPeriod(records.sessions, period).filter(
    ({ status, distanceMeters, durationSeconds }) => status !== 'in_progress' && distanceMeters && durationSeconds,
  );
  return [...groupItems(sessions, (session) => session.cardioActivity)].map(([activity, activitySessions]) => {
    const distanceMeters = sumValues(activitySessions.map((session) => session.distanceMeters ?? 0));
    const durationSeconds = sumValues(activitySessions.map((session) => session.durationSeconds ?? 0));
    const { label, verb } = ACTIVITY_WORDS[activity ?? 'other'];
    const value = formatDistance(distanceMeters, units);
    const suffix = activity
      ? `at ${formatPace({ distanceMeters, durationSeconds }, activity, units)}`
      : 'in other cardio';
    return { text: `You ${verb} ${value} ${suffix}.`, rows: [{ label, value }] };
  });
}
