import { formatDate } from '../dates/formatDate';
import { addDays, countDaysBetween, type LocalDate } from '../dates/localDate';
import { clampValue } from '../math/rounding';
import { WEIGHT_UNITS } from '../units/conversions';
import { formatQuantity } from '../units/formatNumber';
import { CLOSING_CHAPTER_WEEKS, STANDARD_PLAN_WEEKS } from './chapters';
import type { GoalIntent } from './goalIntent';
import type { MemberFacts } from './memberFacts';
import { computeFormulaExpenditure, KCAL_PER_KG_BODY_MASS } from './targets';

const MAX_PLAN_WEEKS = 52;
/** A slower loss is within the rounding of the calorie target. */
const MIN_WEEKLY_LOSS_KG = 0.05;

interface PlanEnd {
  endDate: LocalDate;
  eventDate: LocalDate | null;
  notes: string[];
}

function getEndDate(startDate: LocalDate, weekCount: number): LocalDate {
  return addDays(startDate, weekCount * 7 - 1);
}

function fitToEvent(eventDate: LocalDate, today: LocalDate): PlanEnd {
  const dayCount = countDaysBetween(today, eventDate);
  if (dayCount > 0 && dayCount < MAX_PLAN_WEEKS * 7) return { endDate: eventDate, eventDate, notes: [] };
  const note = `I can plan for an event within the next year, so this is a ${STANDARD_PLAN_WEEKS}-week plan without one.`;
  return { endDate: getEndDate(today, STANDARD_PLAN_WEEKS), eventDate: null, notes: [note] };
}

function fitToWeightLoss(
  member: MemberFacts,
  targetWeightKg: number,
  weeklyLossKg: number,
  deadline: LocalDate | null,
  today: LocalDate,
): PlanEnd {
  const unit = WEIGHT_UNITS[member.units];
  const lossWeekCount = Math.ceil((member.weightKg - targetWeightKg) / weeklyLossKg);
  const planWeekCount = clampValue(lossWeekCount + CLOSING_CHAPTER_WEEKS, STANDARD_PLAN_WEEKS, MAX_PLAN_WEEKS);
  const arrivalDate = getEndDate(today, lossWeekCount);
  const rateText = `At about ${formatQuantity(weeklyLossKg, unit)} a week`;
  const targetText = formatQuantity(targetWeightKg, unit);

  const notes = [
    lossWeekCount > MAX_PLAN_WEEKS
      ? `${rateText}, ${targetText} is more than a year away. This plan covers the first year.`
      : `${rateText}, you’d reach ${targetText} around ${formatDate(arrivalDate, 'MMMM d')}.`,
  ];
  if (deadline && deadline < arrivalDate) {
    notes.push(
      `I moved your date from ${formatDate(deadline, 'MMMM d')}, because a steady pace protects your muscle and energy.`,
    );
  }
  return { endDate: getEndDate(today, planWeekCount), eventDate: null, notes };
}

/** Fits the plan's length to an endurance event or a goal weight. Other plans last 12 weeks. */
export function computePlanEnd(member: MemberFacts, intent: GoalIntent, targetKcal: number, today: LocalDate): PlanEnd {
  const { type, targetDate, targetWeightKg } = intent;
  if (type === 'endurance' && targetDate) return fitToEvent(targetDate, today);

  const weeklyLossKg = ((computeFormulaExpenditure(member) - targetKcal) * 7) / KCAL_PER_KG_BODY_MASS;
  if (
    type === 'lose_fat' &&
    targetWeightKg !== null &&
    targetWeightKg < member.weightKg &&
    weeklyLossKg >= MIN_WEEKLY_LOSS_KG
  ) {
    return fitToWeightLoss(member, targetWeightKg, weeklyLossKg, targetDate, today);
  }
  return { endDate: getEndDate(today, STANDARD_PLAN_WEEKS), eventDate: null, notes: [] };
}
