import { groupItems, sortItems } from '../../collections/lists';
import { joinPhrases } from '../../doses/describeSchedule';
import { roundToStep } from '../../math/rounding';
import {
  computeEnergyExpenditure,
  type ExpenditureEstimate,
  listKnownIntakes,
} from '../../nutrition/computeEnergyExpenditure';
import { sumNutrients } from '../../nutrition/food';
import { tokenizeFoodText } from '../../nutrition/matching/foodTokens';
import { createExpenditureInput } from '../../nutrition/trends/expenditureInput';
import { getTargetsOnDate } from '../../plan/goalHistory';
import { formatCount, formatNumber } from '../../units/formatNumber';
import { type CoachReply, createCardReply, createTextReply, NO_GOAL_REPLY } from '../coachReply';
import { findMemberFacts, type MemberRecords } from '../memberRecords';
import { formatTargetAmount, TARGET_LABELS } from '../proposals/proposeTargets';
import { type CoachQuery, describePeriod, formatPeriod, listLogsInPeriod, NUTRIENT_SERIES_NAMES } from './coachQuery';
import { getTargetName } from './dailySeries';

const TOP_FOOD_COUNT = 5;
const MIN_EXPENDITURE_DAY_COUNT = 28;
const MIN_INTAKE_DAY_COUNT = 14;
const MIN_WEIGHT_DAY_COUNT = 4;

export function answerFoods(
  records: MemberRecords,
  { name, nutrient, period }: Extract<CoachQuery, { type: 'foods' }>,
): CoachReply {
  const tokens = tokenizeFoodText(name ?? '');
  const foods = [...groupItems(listLogsInPeriod(records.foodEntries, period), (entry) => entry.name)]
    .filter(([foodName]) => tokens.every((token) => tokenizeFoodText(foodName).includes(token)))
    .map(([foodName, entries]) => ({ foodName, entries, amount: sumNutrients(entries)[nutrient] }));
  const periodText = describePeriod(period, records.today);
  if (foods.length === 0)
    return createTextReply(`I don’t see ${name ? `“${name}”` : 'any food'} in your log ${periodText}.`);

  const target = getTargetName(nutrient);
  const entries = foods.flatMap((food) => food.entries);
  const totals = sumNutrients(entries);
  const rows = sortItems(foods, ({ amount }) => amount, 'descending')
    .slice(0, TOP_FOOD_COUNT)
    .map(({ foodName, amount }) => ({ label: foodName, value: formatTargetAmount(target, amount) }));
  const countText = name ? `“${name}” ${formatCount(entries.length, 'time')}` : formatCount(entries.length, 'item');
  const text = `You logged ${countText} ${periodText}: ${formatNumber(totals.kcal)} kcal and ${formatNumber(totals.proteinG)} g protein. The most ${TARGET_LABELS[target].toLowerCase()} came from ${rows[0]?.label}.`;
  return createCardReply(text, {
    title: `Top foods · ${formatPeriod(period)}`,
    path: `/food?segment=log&date=${period.to}`,
    rows,
  });
}

export function answerRemaining({ goals, foodEntries, today }: MemberRecords): CoachReply {
  const targets = getTargetsOnDate(goals, today);
  if (!targets) return NO_GOAL_REPLY;
  const totals = sumNutrients(listLogsInPeriod(foodEntries, { from: today, to: today }));
  const rows = NUTRIENT_SERIES_NAMES.map((nutrient) => {
    const target = getTargetName(nutrient);
    const amountLeft = Math.round(targets[target] - totals[nutrient]);
    return {
      label: TARGET_LABELS[target],
      value: `${formatTargetAmount(target, Math.abs(amountLeft))} ${amountLeft < 0 ? 'over' : 'left'}`,
    };
  });
  const phrases = rows.map(({ label, value }) => value.replace(' g ', ` g ${label.toLowerCase()} `));
  return createCardReply(`Today you have ${joinPhrases(phrases)}.`, {
    title: 'Left today',
    path: `/food?segment=log&date=${today}`,
    rows,
  });
}

/** Returns null until there are enough intakes and weights for the estimate to be more than the formula. */
export function measureExpenditure(records: MemberRecords): ExpenditureEstimate | null {
  const member = findMemberFacts(records);
  if (!member) return null;
  const input = createExpenditureInput({ ...records, member });
  const { dailyRecords } = input;
  const hasEnoughData =
    dailyRecords.length >= MIN_EXPENDITURE_DAY_COUNT &&
    listKnownIntakes(dailyRecords).filter((kcal) => kcal !== null).length >= MIN_INTAKE_DAY_COUNT &&
    dailyRecords.filter(({ weightKg }) => weightKg !== null).length >= MIN_WEIGHT_DAY_COUNT;
  return hasEnoughData ? computeEnergyExpenditure(input) : null;
}

export function formatExpenditure({ expenditureKcal, standardErrorKcal }: ExpenditureEstimate): string {
  return `${formatNumber(roundToStep(expenditureKcal, 10))} ± ${formatNumber(roundToStep(standardErrorKcal, 10))} kcal`;
}

export function answerExpenditure(records: MemberRecords): CoachReply {
  const estimate = measureExpenditure(records);
  if (!estimate)
    return createTextReply(
      'I don’t have enough data to measure what you burn. That takes four weeks of meals and regular weigh-ins.',
    );
  return createCardReply(`From your meals and weigh-ins, you burn about ${formatExpenditure(estimate)} a day.`, {
    title: 'Expenditure',
    path: '/food?segment=trends',
    rows: [{ label: 'A day', value: formatExpenditure(estimate) }],
  });
}
