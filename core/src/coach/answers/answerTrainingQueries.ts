import { groupItems, sortItems } from '../../collections/lists';
import { formatDate } from '../../dates/formatDate';
import { joinPhrases } from '../../doses/describeSchedule';
import { sumValues } from '../../math/statistics';
import { findCurrentChapter, getWeekNumber } from '../../plan/chapters';
import { findActiveGoal } from '../../plan/goalHistory';
import { filterByDate } from '../../recovery/dailyValues';
import { computeMuscleRecovery } from '../../recovery/muscleRecovery';
import { MUSCLE_LABELS } from '../../training/exerciseOptions';
import { formatRecordValue, formatSeconds, formatSet, formatTarget } from '../../training/formatTraining';
import { findPersonalRecords, listOneRepMaxTrend, RECORD_LABELS } from '../../training/history/personalRecords';
import { prescribeWorkout } from '../../training/progression/prescribeWorkout';
import { listScheduledWorkouts, type ScheduledWorkout } from '../../training/schedule/scheduledWorkouts';
import { listWorkoutProgress } from '../../training/schedule/workoutProgress';
import { isWorkingSet } from '../../training/workoutRecords';
import { WEIGHT_UNITS } from '../../units/conversions';
import { formatCount, formatMinutes, formatNumber, formatQuantity } from '../../units/formatNumber';
import { type CoachReply, createCardReply, createTextReply, joinSentences, NO_GOAL_REPLY } from '../coachReply';
import { findNamedExercise } from '../findNamedExercise';
import {
  createTrainingContext,
  findMemberExercise,
  getExerciseName,
  getPreferences,
  type MemberRecords,
} from '../memberRecords';
import { createLineChart } from './answerCharts';
import { describeDate, describePeriod, formatPeriod, listLogsInPeriod, type Period } from './coachQuery';
import { listDistanceTotals } from './distanceTotals';

const MAX_LISTED_WORKOUT_COUNT = 7;
const MAX_LISTED_MUSCLE_COUNT = 5;

export function answerExercise(records: MemberRecords, name: string, period: Period): CoachReply {
  const setLogs = listLogsInPeriod(records.setLogs, period);
  const exercise = findNamedExercise(
    records,
    name,
    setLogs.map((set) => set.exerciseId),
  );
  if (!exercise) return createTextReply(`I couldn’t find “${name}” among your exercises. Try its full name.`);
  const history = createTrainingContext({ ...records, setLogs }).getHistory(exercise.id);
  const periodText = describePeriod(period, records.today);
  const [latest] = history;
  if (!latest)
    return createTextReply(`I don’t have enough data to say: ${exercise.name} has no sets logged ${periodText}.`);

  const { units } = getPreferences(records);
  const card = {
    title: `${exercise.name} · ${formatPeriod(period)}`,
    path: `/exercises/${exercise.id}`,
    rows: findPersonalRecords(history).map((record) => ({
      label: RECORD_LABELS[record.kind],
      value: formatRecordValue(record, units),
    })),
  };
  const setsText = joinPhrases([...new Set(latest.sets.map((set) => formatSet(set, units)))]);
  const latestText = `You last did ${setsText} ${describeDate(latest.session.localDate, records.today)}.`;
  const points = listOneRepMaxTrend(history);
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint || points.length < 2)
    return createCardReply(
      joinSentences(latestText, history.length < 2 && 'One session is too little data to call a trend.'),
      card,
    );

  const [startText, endText] = [firstPoint, lastPoint].map(({ value }) => formatQuantity(value, WEIGHT_UNITS[units]));
  const direction = lastPoint.value > firstPoint.value ? 'up' : 'down';
  const trendText =
    startText === endText ? `is steady at ${endText}` : `is ${direction} from ${startText} to ${endText}`;
  const chart = createLineChart({ color: 'training', chartUnit: WEIGHT_UNITS[units] }, period, [
    { label: RECORD_LABELS.one_rep_max, variant: 'line', points },
  ]);
  return createCardReply(
    `${exercise.name}: your estimated max ${trendText} over ${points.length} sessions. ${latestText}`,
    { ...card, chart },
  );
}

/** Counts the planned workouts that were due. Today's counts only once it is complete. */
export function countPlannedWorkouts(
  records: MemberRecords,
  { from, to }: Period,
): { dueCount: number; doneCount: number } {
  const workouts = listWorkoutProgress({ ...records, planDays: filterByDate(records.planDays, from, to) });
  const dueWorkouts = workouts.filter(
    ({ day, isComplete }) => isComplete || (day.date < records.today && !day.isSkipped),
  );
  return { dueCount: dueWorkouts.length, doneCount: dueWorkouts.filter(({ isComplete }) => isComplete).length };
}

export function answerWorkouts(records: MemberRecords, period: Period): CoachReply {
  const sessions = listLogsInPeriod(records.sessions, period).filter(({ status }) => status !== 'in_progress');
  const periodText = describePeriod(period, records.today);
  if (sessions.length === 0) return createTextReply(`I don’t see any workouts logged ${periodText}.`);

  const { dueCount, doneCount } = countPlannedWorkouts(records, period);
  const setCount = listLogsInPeriod(records.setLogs, period).filter(isWorkingSet).length;
  const cardioSessions = sessions.filter(({ kind }) => kind === 'cardio');
  const cardioMinutes = sumValues(cardioSessions.map((session) => session.durationSeconds ?? 0)) / 60;
  const distanceTotals = listDistanceTotals(records, period);
  const totals = [
    { amount: setCount, label: 'Working sets', value: formatNumber(setCount), suffix: 'working sets' },
    { amount: cardioMinutes, label: 'Cardio', value: formatMinutes(cardioMinutes), suffix: 'of cardio' },
  ].filter(({ amount }) => amount > 0);
  const text = joinSentences(
    `You logged ${formatCount(sessions.length, 'workout')} ${periodText}.`,
    totals.length > 0 && `That’s ${joinPhrases(totals.map(({ value, suffix }) => `${value} ${suffix}`))}.`,
    ...distanceTotals.map((total) => total.text),
    dueCount > 0 && `You finished ${doneCount} of the ${dueCount} planned.`,
  );
  const rows = [
    { label: 'Workouts', value: formatNumber(sessions.length) },
    ...totals.map(({ label, value }) => ({ label, value })),
    ...distanceTotals.flatMap((total) => total.rows),
  ];
  return createCardReply(text, {
    title: `Training · ${formatPeriod(period)}`,
    path: '/training?segment=history',
    rows,
  });
}

function describeWorkout(records: MemberRecords, workout: ScheduledWorkout): CoachReply {
  const { day } = workout;
  const { items, cardio } = prescribeWorkout(workout, createTrainingContext(records));
  const rows = cardio
    ? [{ label: 'Time', value: formatSeconds(cardio.durationSeconds) }]
    : items.map((item) => ({
        label: getExerciseName(records, item.exerciseId),
        value: formatTarget(item, getPreferences(records).units),
      }));
  const contentText = joinPhrases(rows.map(({ label, value }) => (cardio ? value : `${label} ${value}`)));
  return createCardReply(`${day.title} is ${describeDate(day.date, records.today)}: ${contentText}.`, {
    title: `${day.title} · ${formatDate(day.date)}`,
    path: `/workouts/days/${day.id}`,
    rows,
  });
}

export function answerPlan(records: MemberRecords, period: Period): CoachReply {
  const { today } = records;
  const workouts = listScheduledWorkouts(filterByDate(records.planDays, period.from, period.to));
  const [onlyWorkout] = workouts;
  if (onlyWorkout && workouts.length === 1) return describeWorkout(records, onlyWorkout);
  const goal = findActiveGoal(records.goals);
  if (!goal) return NO_GOAL_REPLY;

  const chapter = findCurrentChapter(
    records.chapters.filter(({ goalId }) => goalId === goal.id),
    today,
  );
  const laterWorkouts = listScheduledWorkouts(records.planDays).filter(({ day }) => day.date > period.to);
  const listedDays = (
    workouts.length > 0 ? workouts.slice(0, MAX_LISTED_WORKOUT_COUNT) : laterWorkouts.slice(0, 1)
  ).map(({ day }) => day);
  const upcomingDays = listedDays.filter(({ date }) => date >= today);
  const nextDayOfEachKind = [...groupItems(upcomingDays, ({ kind }) => kind).values()].flatMap((days) =>
    days.slice(0, 1),
  );
  const text = joinSentences(
    chapter && `You’re in week ${getWeekNumber(chapter.startDate, today)} of ${chapter.title}.`,
    `You have ${workouts.length > 0 ? formatCount(workouts.length, 'workout') : 'no workout'} planned ${describePeriod(period, today)}.`,
    ...nextDayOfEachKind.map(({ title, date }) => `${title} is ${describeDate(date, today)}.`),
  );
  const rows = listedDays.map(({ date, title }) => ({ label: formatDate(date, 'EEE, MMM d'), value: title }));
  return createCardReply(text, { title: 'Your plan', path: '/training?segment=plan', rows });
}

export function answerMuscleRecovery(records: MemberRecords): CoachReply {
  const muscles = computeMuscleRecovery(
    records.setLogs,
    (exerciseId) => findMemberExercise(records, exerciseId),
    records.now,
  );
  const rows = sortItems(
    muscles.filter(({ band }) => band !== 'fresh'),
    ({ percent }) => percent,
  )
    .slice(0, MAX_LISTED_MUSCLE_COUNT)
    .map(({ muscle, percent }) => ({ label: MUSCLE_LABELS[muscle], value: `${formatNumber(percent)}%` }));
  const text =
    rows.length === 0
      ? 'Going by your logged sets, every muscle group is fresh.'
      : `Still recovering: ${joinPhrases(rows.map(({ label, value }) => `${label.toLowerCase()} (${value})`))}.`;
  return createCardReply(text, { title: 'Muscle recovery', path: '/body?segment=recovery', rows });
}
