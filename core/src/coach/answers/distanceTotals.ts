import { groupItems, sortItems } from '../../collections/lists';
import { sumValues } from '../../math/statistics';
import type { CardioActivity } from '../../plan/goalOptions';
import type { AnswerCard } from '../../records/schemas/chat';
import type { WorkoutSession } from '../../records/schemas/workout';
import { formatDistance, formatPace } from '../../training/formatTraining';
import type { UnitSystem } from '../../units/conversions';
import { joinSentences } from '../coachReply';
import { getPreferences, type MemberRecords } from '../memberRecords';
import { listLogsInPeriod, type Period } from './coachQuery';

const ACTIVITY_WORDS: Record<CardioActivity | 'other', { label: string; verb: string }> = {
  run: { label: 'Running', verb: 'ran' },
  ride: { label: 'Riding', verb: 'rode' },
  walk: { label: 'Walking', verb: 'walked' },
  other: { label: 'Other cardio', verb: 'covered' },
};

const MIN_TREND_SESSION_COUNT = 4;

function sumSessions(sessions: readonly WorkoutSession[]): { distanceMeters: number; durationSeconds: number } {
  return {
    distanceMeters: sumValues(sessions.map((session) => session.distanceMeters ?? 0)),
    durationSeconds: sumValues(sessions.map((session) => session.durationSeconds ?? 0)),
  };
}

/** Compares the pace of the earlier and the later half of `sessions`. */
function describePaceTrend(sessions: readonly WorkoutSession[], activity: CardioActivity, units: UnitSystem): string {
  if (sessions.length < MIN_TREND_SESSION_COUNT) return '';
  const orderedSessions = sortItems(sessions, (session) => session.localDate);
  const halfCount = Math.floor(sessions.length / 2);
  const [earlierPace, laterPace] = [orderedSessions.slice(0, halfCount), orderedSessions.slice(-halfCount)].map(
    (half) => formatPace(sumSessions(half), activity, units),
  );
  if (earlierPace === laterPace) return 'That pace held steady.';
  return `The first ${halfCount} averaged ${earlierPace} and the last ${halfCount} averaged ${laterPace}.`;
}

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
    const totals = sumSessions(activitySessions);
    const { label, verb } = ACTIVITY_WORDS[activity ?? 'other'];
    const value = formatDistance(totals.distanceMeters, units);
    const text = activity
      ? joinSentences(
          `You ${verb} ${value} at ${formatPace(totals, activity, units)}.`,
          describePaceTrend(activitySessions, activity, units),
        )
      : `You ${verb} ${value} in other cardio.`;
    return { text, rows: [{ label, value }] };
  });
}
