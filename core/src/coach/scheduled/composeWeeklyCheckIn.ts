import { sortItems } from '../../collections/lists';
import { addDays, getWeekStart } from '../../dates/localDate';
import { clampValue, roundToStep } from '../../math/rounding';
import { computeMean } from '../../math/statistics';
import { listDailyNutrition } from '../../nutrition/trends/dailyNutrition';
import { getCalorieFloor, getCalorieLimit } from '../../plan/calorieLimit';
import { findActiveGoal, getTargetsOnDate } from '../../plan/goalHistory';
import { computeFormulaExpenditure, computeGoalKcal, KCAL_PER_KG_BODY_MASS } from '../../plan/targets';
import type { AnswerCard } from '../../records/schemas/chat';
import type { Goal } from '../../records/schemas/goal';
import { filterByDate, listDailyValues, listValues } from '../../recovery/dailyValues';
import { computeWeeklyRateKg } from '../../recovery/trueWeight';
import { listOneRepMaxTrend } from '../../training/history/personalRecords';
import { WEIGHT_UNITS } from '../../units/conversions';
import { formatNumber, formatQuantity } from '../../units/formatNumber';
import { formatExpenditure, measureExpenditure } from '../answers/answerFoodQueries';
import { formatWeeklyRate } from '../answers/answerSummary';
import { countPlannedWorkouts } from '../answers/answerTrainingQueries';
import { formatPeriod, listLogsInPeriod, type Period } from '../answers/coachQuery';
import { listDistanceTotals } from '../answers/distanceTotals';
import { type CoachReply, createCardReply, joinSentences, mergeReplies } from '../coachReply';
import {
  createTrainingContext,
  findMemberFacts,
  getExerciseName,
  getPreferences,
  type MemberRecords,
} from '../memberRecords';
import { getMemberCalorieLimit, proposeTargets } from '../proposals/proposeTargets';

/** A plan that started later in the week waits for the next check-in. */
const MIN_PLAN_DAY_COUNT = 4;
const MIN_ADJUSTMENT_KCAL = 50;
const MAX_WEEKLY_ADJUSTMENT_KCAL = 100;

interface CheckInPart {
  text: string;
  rows: AnswerCard['rows'];
}

function reviewFood(records: MemberRecords, week: Period): CheckInPart | null {
  const days = listDailyNutrition(listLogsInPeriod(records.foodEntries, week));
  const meanKcal = computeMean(days.map(({ kcal }) => kcal));
  const targets = getTargetsOnDate(records.goals, week.to);
  if (meanKcal === null || !targets) return null;
  const isUnderFloor = meanKcal < getCalorieFloor(records.profile?.sex ?? 'other');
  return {
    text: joinSentences(
      `You logged food on ${days.length} of 7 days, averaging ${formatNumber(meanKcal)} kcal.`,
      isUnderFloor && 'If that was everything, it’s less than your body needs.',
    ),
    rows: [
      { label: 'Calories a day', value: `${formatNumber(meanKcal)} of ${formatNumber(targets.targetKcal)}` },
      {
        label: 'Protein a day',
        value: `${formatNumber(computeMean(days.map(({ proteinG }) => proteinG)))} of ${targets.proteinG} g`,
      },
    ],
  };
}

function reviewWorkouts(records: MemberRecords, week: Period): CheckInPart | null {
  const { dueCount, doneCount } = countPlannedWorkouts(records, week);
  const value = `${doneCount} of ${dueCount}`;
  return dueCount === 0
    ? null
    : { text: `You finished ${value} planned workouts.`, rows: [{ label: 'Workouts', value }] };
}

function reviewWeight(records: MemberRecords, goal: Goal): CheckInPart | null {
  const member = findMemberFacts(records);
  const rateKg = computeWeeklyRateKg(listDailyValues(records.weights, 'weight'), records.today);
  if (!member || rateKg === null) return null;
  const expenditureKcal = computeFormulaExpenditure(member);
  const plannedKcal = Math.max(
    computeGoalKcal(goal.type, expenditureKcal),
    getMemberCalorieLimit(records, goal).minKcal,
  );
  const plannedRateKg = roundToStep(((plannedKcal - expenditureKcal) * 7) / KCAL_PER_KG_BODY_MASS, 0.05);
  const [value = '', plannedText] = [rateKg, plannedRateKg].map((rate) =>
    formatWeeklyRate(rate, WEIGHT_UNITS[member.units]),
  );
  return {
    text: `Your weight is moving ${value}, and your goal calls for ${plannedRateKg === 0 ? 'holding steady' : `about ${plannedText}`}.`,
    rows: [{ label: 'Weight', value }],
  };
}

/** Names the lift whose estimated one-rep max passed its earlier best by the largest share. */
function reviewStrength(records: MemberRecords, week: Period): CheckInPart | null {
  const { getHistory } = createTrainingContext(records);
  const lifts = [...new Set(listLogsInPeriod(records.setLogs, week).map((set) => set.exerciseId))].flatMap(
    (exerciseId) => {
      const points = listOneRepMaxTrend(getHistory(exerciseId));
      const earlierBestKg = Math.max(0, ...listValues(points.filter(({ date }) => date < week.from)));
      const gainKg = Math.max(0, ...listValues(filterByDate(points, week.from, week.to))) - earlierBestKg;
      return earlierBestKg > 0
        ? [{ name: getExerciseName(records, exerciseId), gainKg, gainShare: gainKg / earlierBestKg }]
        : [];
    },
  );
  const [bestLift] = sortItems(lifts, ({ gainShare }) => gainShare, 'descending');
  if (!bestLift) return null;
  if (bestLift.gainKg <= 0) return { text: 'No lift set a new best this week.', rows: [] };
  const gainText = formatQuantity(bestLift.gainKg, WEIGHT_UNITS[getPreferences(records).units]);
  return {
    text: `${bestLift.name} gained the most, with ${gainText} on your estimated max.`,
    rows: [{ label: bestLift.name, value: `+${gainText}` }],
  };
}

/** Proposes a step toward the calories that measured expenditure calls for, when the gap exceeds its uncertainty. */
function proposeCalorieAdjustment(records: MemberRecords, goal: Goal): CoachReply | null {
  const member = findMemberFacts(records);
  const estimate = measureExpenditure(records);
  const hasRecentChange = getTargetsOnDate(records.goals, addDays(records.today, -6))?.targetKcal !== goal.targetKcal;
  if (!member || !estimate || hasRecentChange) return null;

  const neededKcal = Math.max(
    computeGoalKcal(goal.type, estimate.expenditureKcal),
    getCalorieLimit(member, goal.targetWeightKg, estimate.expenditureKcal).minKcal,
    getMemberCalorieLimit(records, goal).minKcal,
  );
  const gapKcal = neededKcal - goal.targetKcal;
  if (Math.abs(gapKcal) < Math.max(MIN_ADJUSTMENT_KCAL, estimate.standardErrorKcal)) return null;
  const stepKcal = clampValue(gapKcal, -MAX_WEEKLY_ADJUSTMENT_KCAL, MAX_WEEKLY_ADJUSTMENT_KCAL);
  const reply = proposeTargets(records, [{ target: 'targetKcal', operation: 'increase', amount: stepKcal }]);
  const text = `You burn about ${formatExpenditure(estimate)} a day, so I suggest eating ${Math.abs(stepKcal)} kcal ${stepKcal > 0 ? 'more' : 'less'}.`;
  return reply.proposals.length > 0 ? { ...reply, text } : null;
}

/** Reviews the last full week, Monday through Sunday. Returns null without a plan or any log in that week. */
export function composeWeeklyCheckIn(records: MemberRecords): CoachReply | null {
  const weekStart = getWeekStart(records.today);
  const week = { from: addDays(weekStart, -7), to: addDays(weekStart, -1) };
  const goal = findActiveGoal(records.goals);
  const logCount = listLogsInPeriod([...records.foodEntries, ...records.sessions, ...records.weights], week).length;
  if (!goal || goal.startDate > addDays(weekStart, -MIN_PLAN_DAY_COUNT) || logCount === 0) return null;

  const foodReview = reviewFood(records, week);
  const parts = [
    foodReview,
    reviewWorkouts(records, week),
    ...listDistanceTotals(records, week),
    reviewWeight(records, goal),
    reviewStrength(records, week),
  ].filter((part) => part !== null);
  if (parts.length === 0) return null;
  const review = createCardReply(joinSentences(...parts.map(({ text }) => text)), {
    title: `Your week · ${formatPeriod(week)}`,
    path: foodReview ? '/food?segment=trends' : '/training?segment=history',
    rows: parts.flatMap(({ rows }) => rows),
  });
  const adjustment = proposeCalorieAdjustment(records, goal);
  return adjustment ? mergeReplies([review, adjustment]) : review;
}
