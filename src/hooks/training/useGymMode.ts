import { sumValues } from '@core/math/statistics';
import type { RecordChange } from '@core/records/entities';
import type { Exercise } from '@core/training/exerciseOptions';
import type { TrainingContext } from '@core/training/progression/prescribeWorkout';
import { findAdditionProblem } from '@core/training/schedule/editPlanDay';
import { addExercise, createSkipChanges, createSwapChanges } from '@core/training/session/editSession';
import {
  type ExerciseLog,
  findCurrentLog,
  getNextSetIndex,
  getNextSetNumber,
  listExerciseLogs,
} from '@core/training/session/exerciseLogs';
import { getRestSeconds } from '@core/training/session/nextSet';
import {
  createSessionChange,
  createSetChange,
  createSetLog,
  type LoggedSet,
  type Session,
  type SetValues,
} from '@core/training/workoutRecords';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toasts';

import { useSaveChanges } from '../useSaveChanges';
import { useRestTimer } from './useRestTimer';
import { useSessionSets } from './useSession';
import { useTrainingContext } from './useTrainingContext';

export interface GymMode {
  session: Session;
  sessionSets: LoggedSet[];
  context: TrainingContext;
  logs: ExerciseLog[];
  /** Null in a workout without exercises. */
  currentLog: ExerciseLog | null;
  remainingCount: number;
  selectExercise: (exerciseId: string | null) => void;
  logSet: (log: ExerciseLog, values: SetValues) => Promise<void>;
  addSet: (log: ExerciseLog) => void;
  skipSets: (log: ExerciseLog, setCount: number) => Promise<void>;
  removeExercise: (log: ExerciseLog) => void;
  /** Adds `exercise`, or puts it in the place of `replacedLog`. */
  insertExercise: (exercise: Exercise, replacedLog: ExerciseLog | null) => Promise<void>;
}

/** The position in the workout is derived from its saved sets, so a restart resumes at the next set. */
export function useGymMode(session: Session): GymMode {
  const saveChanges = useSaveChanges();
  const context = useTrainingContext();
  const sessionSets = useSessionSets(session);
  const { startRest, clearRest } = useRestTimer();
  const [selectedExerciseId, selectExercise] = useState<string | null>(null);
  const [setCounts, setSetCounts] = useState<Record<string, number>>({});

  const logs = listExerciseLogs(session.items, sessionSets, setCounts).filter(({ item }) =>
    context.findExercise(item.exerciseId),
  );
  const remainingCount = sumValues(logs.map((log) => log.remainingCount));

  async function logSet({ item: { exerciseId }, sets }: ExerciseLog, values: SetValues): Promise<void> {
    const loggedAt = new Date().toISOString();
    const set = createSetLog(session, {
      ...values,
      id: randomUUID(),
      exerciseId,
      setIndex: getNextSetIndex(sets),
      loggedAt,
    });
    if (!(await saveChanges([createSetChange(set)]))) return;
    playSuccessHaptic();
    selectExercise(null);
    const isLastPlannedSet = remainingCount === 1 && !set.isWarmUp && session.planDayId !== null;
    if (isLastPlannedSet) clearRest();
    else startRest(session.id, getRestSeconds(set));
  }

  function addSet(log: ExerciseLog): void {
    setSetCounts({ ...setCounts, [log.item.exerciseId]: getNextSetNumber(log.sets) + log.remainingCount });
    selectExercise(log.item.exerciseId);
  }

  async function skipSets(log: ExerciseLog, setCount: number): Promise<void> {
    const changes = createSkipChanges(session, log, setCount, randomUUID);
    if (!(await saveChanges(changes, setCount === 1 ? 'Set skipped' : 'Sets skipped'))) return;
    selectExercise(setCount < log.remainingCount ? log.item.exerciseId : null);
  }

  function removeExercise({ item }: ExerciseLog): void {
    const items = session.items.filter((other) => other !== item);
    void saveChanges([createSessionChange({ ...session, items })], 'Exercise removed');
  }

  async function insertExercise(exercise: Exercise, replacedLog: ExerciseLog | null): Promise<void> {
    const problem = findAdditionProblem(session.items, exercise.id);
    if (problem) return showToast({ message: problem });
    const changes: RecordChange[] = replacedLog
      ? createSwapChanges(session, replacedLog, exercise, context, randomUUID)
      : [createSessionChange(addExercise(session, exercise, context))];
    if (await saveChanges(changes)) selectExercise(exercise.id);
  }

  const currentLog = logs.find(({ item }) => item.exerciseId === selectedExerciseId) ?? findCurrentLog(logs);
  return {
    session,
    sessionSets,
    context,
    logs,
    currentLog,
    remainingCount,
    selectExercise,
    logSet,
    addSet,
    skipSets,
    removeExercise,
    insertExercise,
  };
}
