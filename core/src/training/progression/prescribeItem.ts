import { addDays, countDaysBetween, type LocalDate } from '../../dates/localDate';
import type { PlanItem, SessionItem } from '../../records/schemas/workout';
import type { Exercise } from '../exerciseOptions';
import { getLoadType, hasProgression, isAssisted } from '../exerciseTraits';
import { formatLoad } from '../formatTraining';
import type { ExercisePerformance } from '../history/exerciseHistory';
import { getEpleyFactor } from '../history/personalRecords';
import { DURATION_SECONDS_RANGE, REPS_RANGE } from '../setRanges';
import type { SetValues } from '../workoutRecords';
import {
  countsForProgression,
  getIntendedReps,
  getWorkingLoadKg,
  evaluateSets,
  type Outcome,
} from './evaluatePerformance';
import { increaseLoad, normalizeLoad, roundToLoadable } from './loads';
import type { LoadSettings } from './plates';

/** Just over 1.1, so that exactly 10% survives floating-point division. */
const MAX_LOAD_RATIO = 1.1001;
const MAX_REPS_BEFORE_LOAD_INCREASE = 15;
const MAX_SECONDS_BEFORE_LOAD_INCREASE = 60;
const DURATION_INCREMENT_SECONDS = 5;
/** A session without a target load counts as the same rep scheme within this many reps. */
const REP_SCHEME_TOLERANCE = 2;
const REP_SCHEME_LOOKBACK_DAYS = 28;
/** The share of the last load to resume at, by the days since the exercise's last full session; longest first. */
const DETRAINING_LEVELS = [
  { minDayCount: 365, loadFactor: 0.7 },
  { minDayCount: 90, loadFactor: 0.8 },
  { minDayCount: 28, loadFactor: 0.9 },
];

type TargetChanges = Partial<SessionItem>;

function getHighestRpe(sets: readonly SetValues[]): number {
  return Math.max(...sets.map((set) => set.rpe ?? 0));
}

function describeOutcome(outcome: Outcome, sets: readonly SetValues[]): string {
  const highestRpe = getHighestRpe(sets);
  const isUniform = sets.every((set) => set.rpe === highestRpe);
  const descriptions: Record<Outcome, string> = {
    passed: isUniform ? `last time was all RPE ${highestRpe}` : `last time was up to RPE ${highestRpe}`,
    failed: 'last time fell short',
    too_hard: `last time was RPE ${highestRpe}`,
    unrated: 'last time wasn’t rated',
    incomplete: 'finish every set first',
  };
  return descriptions[outcome];
}

function createLoadIncrease(
  fromKg: number,
  toKg: number,
  sets: readonly SetValues[],
  { units }: LoadSettings,
): TargetChanges {
  return { weightKg: toKg, reason: `Up ${formatLoad(toKg - fromKg, units)}: ${describeOutcome('passed', sets)}` };
}

function hasSameRepScheme(performance: ExercisePerformance, item: PlanItem): boolean {
  const tolerance = performance.target?.weightKg ? 0 : REP_SCHEME_TOLERANCE;
  return Math.abs(getIntendedReps(performance) - item.reps) <= tolerance;
}

function progressDuration(
  item: PlanItem,
  performance: ExercisePerformance,
  exercise: Exercise,
  settings: LoadSettings,
): TargetChanges {
  const { sets, target } = performance;
  const targetSeconds = target?.durationSeconds ?? item.durationSeconds ?? 0;
  const lowestSeconds = Math.min(...sets.map((set) => set.durationSeconds ?? 0));
  const outcome = evaluateSets(sets, { sets: target?.sets ?? 1, reps: 0, durationSeconds: targetSeconds });
  const isAtMaxDuration = lowestSeconds >= Math.max(MAX_SECONDS_BEFORE_LOAD_INCREASE, item.durationSeconds ?? 0);
  if (outcome === 'passed' && isAtMaxDuration && getLoadType(exercise) === 'external') {
    const weightKg = normalizeLoad(getWorkingLoadKg(performance), exercise, settings);
    return createLoadIncrease(weightKg, increaseLoad(weightKg, exercise, settings), sets, settings);
  }

  const increment = outcome === 'passed' ? DURATION_INCREMENT_SECONDS : 0;
  const durationSeconds = Math.min(DURATION_SECONDS_RANGE.max, Math.max(targetSeconds, lowestSeconds) + increment);
  if (durationSeconds < (item.durationSeconds ?? 0)) return {};
  const change = increment > 0 ? `Up ${increment} s` : 'Holds';
  return { durationSeconds, reason: `${change}: ${describeOutcome(outcome, sets)}` };
}

function progressReps(item: PlanItem, { sets, target }: ExercisePerformance): TargetChanges {
  // Progression restarts from a changed rep count in the plan. A `weightKg` of 0 marks a target chosen for one day only.
  if (target && target.weightKg !== 0 && (target.plannedReps ?? target.reps) !== item.reps) return {};
  const targetReps = target?.reps ?? item.reps;
  const outcome = evaluateSets(sets, { sets: target?.sets ?? 1, reps: targetReps, durationSeconds: null });
  const reps = Math.max(targetReps, Math.min(...sets.map((set) => set.reps)));
  return outcome === 'passed' && reps < REPS_RANGE.max
    ? { reps: reps + 1, reason: `Up 1 rep: ${describeOutcome(outcome, sets)}` }
    : { reps, reason: `Holds: ${describeOutcome(outcome, sets)}` };
}

function progressLoad(
  item: PlanItem,
  performance: ExercisePerformance,
  exercise: Exercise,
  settings: LoadSettings,
): TargetChanges {
  const { sets, target } = performance;
  const weightKg = normalizeLoad(getWorkingLoadKg(performance), exercise, settings);
  const reps = target?.weightKg ? target.reps : item.reps;
  const outcome = evaluateSets(sets, { sets: target?.sets ?? 1, reps, durationSeconds: null });
  if (outcome !== 'passed') return { weightKg, reps, reason: `Holds: ${describeOutcome(outcome, sets)}` };

  const nextWeightKg = increaseLoad(weightKg, exercise, settings);
  const lowestReps = Math.min(...sets.map((set) => set.reps));
  const hasFixedSteps = exercise.equipment !== 'barbell' && exercise.equipment !== 'smith';
  if (hasFixedSteps && nextWeightKg / weightKg > MAX_LOAD_RATIO && lowestReps < MAX_REPS_BEFORE_LOAD_INCREASE) {
    const reason = `Up 1 rep: ${formatLoad(nextWeightKg, settings.units)} comes after ${MAX_REPS_BEFORE_LOAD_INCREASE}`;
    return { weightKg, reps: lowestReps + 1, reason };
  }
  return createLoadIncrease(weightKg, nextWeightKg, sets, settings);
}

/** Converts a load to another rep count through its estimated one-rep max. */
function estimateLoad(
  item: PlanItem,
  performance: ExercisePerformance,
  exercise: Exercise,
  settings: LoadSettings,
): TargetChanges {
  const liftedKg = getWorkingLoadKg(performance);
  const liftedReps = Math.min(...performance.sets.filter((set) => set.weightKg === liftedKg).map((set) => set.reps));
  const factor = getEpleyFactor(Math.min(liftedReps, MAX_REPS_BEFORE_LOAD_INCREASE)) / getEpleyFactor(item.reps);
  return {
    weightKg: roundToLoadable(liftedKg * factor, exercise, settings),
    reason: `Estimated from ${formatLoad(liftedKg, settings.units)} × ${liftedReps}`,
  };
}

/** Returns to the plan's reps or time, at `loadFactor` of the last load. Assistance stays as it was. */
function resumeAfterBreak(
  item: PlanItem,
  performance: ExercisePerformance,
  exercise: Exercise,
  settings: LoadSettings,
  loadFactor: number,
): TargetChanges {
  const liftedKg = getWorkingLoadKg(performance);
  const estimatedKg = estimateLoad(item, performance, exercise, settings).weightKg ?? liftedKg;
  const reducedKg = roundToLoadable(Math.min(liftedKg, estimatedKg) * loadFactor, exercise, settings);
  return {
    weightKg: (isAssisted(exercise) ? liftedKg : reducedKg) || null,
    reason: 'It’s been a while: start lighter',
  };
}

function computeTargetChanges(
  item: PlanItem,
  history: readonly ExercisePerformance[],
  exercise: Exercise,
  settings: LoadSettings,
  today: LocalDate,
): TargetChanges {
  if (item.weightKg !== null) return { reason: item.weightKg > 0 ? 'Weight chosen for this workout' : null };
  const [newest] = history;
  if (!newest) return { reason: getLoadType(exercise) === 'external' ? 'First time: find your weight' : null };

  const performances = history.filter(({ session }) => countsForProgression(session));
  const [latest] = performances;
  const weightKg = getWorkingLoadKg(latest ?? newest) || null;
  if (!latest || !hasProgression(exercise)) return { weightKg };
  const idleDayCount = countDaysBetween(latest.session.localDate, today);
  const detraining = DETRAINING_LEVELS.find(({ minDayCount }) => idleDayCount >= minDayCount);
  if (detraining) return resumeAfterBreak(item, latest, exercise, settings, detraining.loadFactor);
  if (item.durationSeconds) return { weightKg, ...progressDuration(item, latest, exercise, settings) };
  if (exercise.measure === 'reps' || weightKg === null || isAssisted(exercise)) {
    return { weightKg, ...progressReps(item, latest) };
  }

  const earliestDate = addDays(latest.session.localDate, -REP_SCHEME_LOOKBACK_DAYS);
  const comparable = performances.find(
    (performance) => performance.session.localDate >= earliestDate && hasSameRepScheme(performance, item),
  );
  return comparable
    ? progressLoad(item, comparable, exercise, settings)
    : estimateLoad(item, latest, exercise, settings);
}

/** Computes an exercise's next target from its `history`, newest first. */
export function prescribeItem(
  item: PlanItem,
  history: readonly ExercisePerformance[],
  exercise: Exercise | null,
  settings: LoadSettings,
  today: LocalDate,
): SessionItem {
  const changes = exercise ? computeTargetChanges(item, history, exercise, settings, today) : {};
  return { ...item, plannedReps: item.reps, reason: null, ...changes };
}
