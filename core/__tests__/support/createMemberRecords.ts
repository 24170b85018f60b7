import type { MemberRecords } from '../../src/coach/memberRecords';
import { createRecord } from './createRecord';

/** Returns a member on Thursday 14 January 2027, with a goal of 2,000 kcal and 150 g protein since November. */
export function createMemberRecords(overrides: Partial<MemberRecords> = {}): MemberRecords {
  return {
    now: new Date('2027-01-14T08:00:00Z'),
    today: '2027-01-14',
    getLocalTime: (instant) => instant.toISOString().slice(11, 16),
    profile: createRecord('profiles', { birthYear: 1992 }),
    goals: [createRecord('goals', { startDate: '2026-11-02', endDate: '2027-03-01' })],
    weights: overrides.metrics?.filter(({ type }) => type === 'weight') ?? [],
    intakes: [],
    customExercises: [],
    chapters: [],
    foodEntries: [],
    metrics: [],
    planDays: [],
    sessions: [],
    setLogs: [],
    doseLogs: [],
    ...overrides,
  };
}

/** Returns a finished session with one set of five at RPE 7 for each date. */
export function createLiftHistory(loadsKgByDate: Record<string, number>, exerciseId = 'back-squat') {
  const sessions = Object.keys(loadsKgByDate).map((localDate) =>
    createRecord('workout-sessions', { localDate, items: [] }),
  );
  const setLogs = sessions.map(({ id, localDate }) =>
    createRecord('set-logs', { sessionId: id, localDate, exerciseId, weightKg: loadsKgByDate[localDate], rpe: 7 }),
  );
  return { sessions, setLogs };
}
