import { formatCount } from '../../units/formatNumber';
import { getLoadType, hasProgression } from '../exerciseTraits';
import { formatRecordValue, formatSet } from '../formatTraining';
import { listPerformancesBefore } from '../history/exerciseHistory';
import { findNewRecords, type PersonalRecord } from '../history/personalRecords';
import { evaluateSets, MAX_PASSING_RPE } from '../progression/evaluatePerformance';
import type { TrainingContext } from '../progression/prescribeWorkout';
import { isWorkingSet, type LoggedSet, type Session } from '../workoutRecords';
import { type ExerciseLog, findLastSet } from './exerciseLogs';
import { predictNextSet } from './summarizeSession';

const RECORD_PHRASES: Record<PersonalRecord['kind'], string> = {
  weight: 'your heaviest set',
  one_rep_max: 'your best estimated 1RM',
  reps: 'your most reps',
  duration: 'your longest time',
  distance: 'your longest distance',
};

/** Describes the target that follows if every set of the exercise passes. */
function describeEarnedTarget(session: Session, { item, sets }: ExerciseLog, context: TrainingContext): string {
  const passedSets = sets.filter(isWorkingSet).map((set) => ({ ...set, rpe: MAX_PASSING_RPE }));
  const performance = { session, sets: passedSets, target: { ...item, sets: passedSets.length } };
  const nextSet = predictNextSet(item.exerciseId, [performance], context);
  return nextSet ? formatSet(nextSet, context.loadSettings.units) : 'more';
}

function describeProgression(session: Session, log: ExerciseLog, context: TrainingContext): string {
  if (session.isLighter) return 'Keep it easy today. Your usual targets will be waiting next time.';
  if (session.isDeload) return 'It’s a deload week, so keep every rep crisp. Your targets stay where they are.';

  const { item, remainingCount } = log;
  const exercise = context.findExercise(item.exerciseId);
  if (exercise && !hasProgression(exercise)) return 'Logged. Your time and distance go into your history.';
  const workingSets = log.sets.filter(isWorkingSet);
  const outcome = evaluateSets(workingSets, item);
  const goalText = item.durationSeconds ? `${item.durationSeconds} seconds` : formatCount(item.reps, 'rep');
  if (outcome === 'failed') return `The target stays until every set reaches ${goalText}. Rest well.`;
  if (outcome === 'too_hard') return `Hard work. The target stays until every set is RPE ${MAX_PASSING_RPE} or easier.`;
  if (workingSets.length + remainingCount < item.sets)
    return 'With a set skipped, the target stays the same next time.';

  const earnedText = describeEarnedTarget(session, log, context);
  if (outcome === 'unrated') {
    const request = workingSets.at(-1)?.rpe === null ? 'Rate your effort' : 'Tap an unrated set to rate it';
    return `${request}: RPE ${MAX_PASSING_RPE} or easier on every set earns ${earnedText}.`;
  }
  if (remainingCount === 0) return `That earns ${earnedText} next time.`;
  return `${remainingCount === 1 ? 'One more like that' : 'Keeping that up'} earns ${earnedText} next time.`;
}

function describeRecord(session: Session, log: ExerciseLog, set: LoggedSet, context: TrainingContext): string {
  const earlierHistory = listPerformancesBefore(context.getHistory(set.exerciseId), session);
  const record = findNewRecords(log.sets.filter(isWorkingSet), earlierHistory).find((best) => best.set === set);
  if (!record) return '';
  return `New record: ${RECORD_PHRASES[record.kind]}, ${formatRecordValue(record, context.loadSettings.units)}. `;
}

function describeFirstSet(session: Session, log: ExerciseLog, context: TrainingContext): string {
  const { item } = log;
  const exercise = context.findExercise(item.exerciseId);
  if (exercise && !hasProgression(exercise)) return 'Go at your own pace, then log your time and distance.';
  if (exercise && item.weightKg === null && getLoadType(exercise) === 'external') {
    return item.durationSeconds
      ? `Find a weight you can hold for ${item.durationSeconds} seconds with some to spare.`
      : `Find a weight you can lift ${item.reps} times with two or three reps to spare.`;
  }
  if (session.isLighter || session.isDeload) return describeProgression(session, log, context);
  return `Finish every set at RPE ${MAX_PASSING_RPE} or easier, and the target goes up next time.`;
}

/** Comments on the session's latest set, or introduces `currentLog` before the first one. */
export function getCoachLine(
  session: Session,
  logs: readonly ExerciseLog[],
  currentLog: ExerciseLog,
  context: TrainingContext,
): string {
  const lastSet = findLastSet(currentLog.sets) ?? findLastSet(logs.flatMap(({ sets }) => sets));
  const log = logs.find(({ item }) => item.exerciseId === lastSet?.exerciseId);
  if (!lastSet || !log?.sets.some(isWorkingSet)) return describeFirstSet(session, currentLog, context);

  const line = describeRecord(session, log, lastSet, context) + describeProgression(session, log, context);
  const exerciseName = context.findExercise(lastSet.exerciseId)?.name;
  return log === currentLog || !exerciseName ? line : `${exerciseName} · ${line}`;
}
