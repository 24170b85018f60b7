import { randomUUID } from 'node:crypto';

import { addDays, countDaysBetween, getLocalInstant, type LocalDate, MINUTE_MS } from '@core/dates/localDate';
import { clampValue } from '@core/math/rounding';
import type { RecordChange } from '@core/records/entities';
import type { SessionItem } from '@core/records/schemas/workout';
import { listTrackPoints, type LocationFix, summarizeTrack } from '@core/training/cardio/gpsTrack';
import { findBuiltInExercise } from '@core/training/catalog/builtInExercises';
import { createHistoryLookup } from '@core/training/history/exerciseHistory';
import { getEpleyFactor } from '@core/training/history/personalRecords';
import { createPlanDays } from '@core/training/planning/createPlanDays';
import { prepareWorkout } from '@core/training/session/sessionLifecycle';
import {
  createFinishedSessionChanges,
  createPlanDayChange,
  createSession,
  createSessionChange,
  createSetChange,
  createSetLog,
  type LoggedSet,
  type Session,
  type SetValues,
} from '@core/training/workoutRecords';

import { type DemoContext, getSeededFraction } from './demoContext';

const MISSED_WORKOUT_SHARE = 0.07;
/** The member misses no workout in this many days before today. */
const COMPLETE_DAY_COUNT = 7;
const DAILY_STRENGTH_GAIN = 0.0028;
/** The latest sessions are rated easier, so that today's targets show increases. */
const RECENT_RPE_LIMIT = 8;
const FIX_INTERVAL_SECONDS = 10;
const STARTING_LOADS_KG: Record<string, number> = {
  'back-squat': 75,
  'bench-press': 57.5,
  deadlift: 95,
  'overhead-press': 35,
  'romanian-deadlift': 55,
  'barbell-row': 45,
  'leg-press': 110,
  'lat-pulldown': 45,
  'incline-dumbbell-press': 20,
  'dumbbell-curl': 10,
};
const ARM_WORKOUT_LOADS_KG = {
  'barbell-curl': 25,
  'triceps-pushdown': 25,
  'hammer-curl': 12.5,
  'skull-crusher': 22.5,
  'dumbbell-lateral-raise': 8,
};

/** Rates a set by its reps in reserve, for a member who starts with four in reserve and gains strength steadily. */
function performSet(item: SessionItem, session: Session, setIndex: number, dayIndex: number): Partial<SetValues> {
  const startingLoadKg = STARTING_LOADS_KG[item.exerciseId] ?? 0;
  const weightKg = item.weightKg ?? startingLoadKg;
  const dailyForm = getSeededFraction('form', session.localDate, item.exerciseId);
  const oneRepMaxKg =
    startingLoadKg * getEpleyFactor((item.plannedReps ?? item.reps) + 4) * (1 + DAILY_STRENGTH_GAIN * dayIndex);
  const spareReps = weightKg > 0 ? 30 * (oneRepMaxKg / weightKg - 1) - item.reps - dailyForm : 0.8 + 2.4 * dailyForm;
  const rpe = clampValue(Math.round(10 - spareReps + 0.4 * setIndex), 6, 10);
  return { weightKg, reps: item.reps, durationSeconds: item.durationSeconds, rpe };
}

function performSets(session: Session, dayIndex: number): LoggedSet[] {
  const intervalMs = (3 + 0.8 * getSeededFraction('rest', session.localDate)) * MINUTE_MS;
  return session.items
    .flatMap((item) => Array.from({ length: item.sets }, (_, setIndex) => ({ item, setIndex })))
    .map(({ item, setIndex }, index) =>
      createSetLog(session, {
        ...performSet(item, session, setIndex, dayIndex),
        id: randomUUID(),
        exerciseId: item.exerciseId,
        setIndex,
        loggedAt: new Date(Date.parse(session.startedAt) + (index + 1) * intervalMs).toISOString(),
      }),
    );
}

/** Runs one irregular loop, a little faster as the weeks pass. */
function performRun(session: Session, dayIndex: number): Session {
  const phase = 2 * Math.PI * getSeededFraction('route', session.localDate);
  const stepCount = Math.ceil((session.cardioTarget?.durationSeconds ?? 0) / FIX_INTERVAL_SECONDS + phase);
  const durationSeconds = stepCount * FIX_INTERVAL_SECONDS;
  const startMs = Date.parse(session.startedAt);
  const fixes = Array.from({ length: stepCount + 1 }, (_, index): LocationFix => {
    const angle = (2 * Math.PI * index) / stepCount;
    const shape = 1 + 0.1 * Math.sin(3 * angle + phase) + 0.06 * Math.sin(5 * angle) + 0.03 * Math.sin(13 * angle);
    const radiusDegrees = durationSeconds * (3.2e-6 + 4e-9 * dayIndex) * shape;
    return {
      latitude: 40.66 + radiusDegrees * Math.sin(angle) * 0.95,
      longitude: -73.97 + radiusDegrees * Math.cos(angle) * 1.45,
      accuracyMeters: 5,
      timestampMs: startMs + index * FIX_INTERVAL_SECONDS * 1000,
    };
  });
  const route = summarizeTrack(listTrackPoints(fixes, [{ startMs, endMs: null }], 'run'), 'metric');
  return { ...session, ...route, durationSeconds, endedAt: new Date(startMs + durationSeconds * 1000).toISOString() };
}

/** An unplanned session yesterday evening, which leaves muscles still recovering today. */
function createArmWorkout(today: LocalDate): RecordChange[] {
  const localDate = addDays(today, -1);
  const session = createSession({
    id: randomUUID(),
    title: 'Arms and shoulders',
    localDate,
    startedAt: getLocalInstant(localDate, '19:00').toISOString(),
    endedAt: getLocalInstant(localDate, '19:42').toISOString(),
  });
  const exercises = Object.entries(ARM_WORKOUT_LOADS_KG).map(([exerciseId, weightKg]) => ({
    exerciseId,
    sets: [7, 7, 8, 8].map((rpe) => ({ weightKg, reps: 12, rpe })),
  }));
  return createFinishedSessionChanges(session, exercises);
}

/** Follows the plan through yesterday with the app's own progression, and leaves today's workout to do. */
export function createTrainingHistory({ goal, profile, today }: DemoContext): RecordChange[] {
  const planDays = createPlanDays(goal, profile);
  const sessions: Session[] = [];
  const setLogs: LoggedSet[] = [];

  for (const day of planDays.filter(({ date }) => date < today)) {
    const isRecent = countDaysBetween(day.date, today) <= COMPLETE_DAY_COUNT;
    if (!isRecent && getSeededFraction('missed', day.date) < MISSED_WORKOUT_SHARE) continue;
    const context = {
      findExercise: findBuiltInExercise,
      getHistory: createHistoryLookup(sessions, setLogs),
      loadSettings: profile,
      today: day.date,
    };
    const session = createSession({
      ...prepareWorkout({ day, isLighter: false }, context, day.date).fields,
      id: randomUUID(),
      localDate: day.date,
      startedAt: getLocalInstant(day.date, day.kind === 'cardio' ? '07:30' : '18:00').toISOString(),
    });
    const dayIndex = countDaysBetween(goal.startDate, day.date);
    const sets = performSets(session, dayIndex).map((set) =>
      isRecent ? { ...set, rpe: Math.min(set.rpe ?? 0, RECENT_RPE_LIMIT) } : set,
    );
    setLogs.push(...sets);
    sessions.push(
      day.kind === 'cardio' ? performRun(session, dayIndex) : { ...session, endedAt: sets.at(-1)?.loggedAt ?? null },
    );
  }
  return [
    ...planDays.map(createPlanDayChange),
    ...sessions.map(createSessionChange),
    ...setLogs.map(createSetChange),
    ...createArmWorkout(today),
  ];
}
