import { addDays, listDates, type LocalDate } from '../../dates/localDate';
import type { MemberFacts } from '../../plan/memberFacts';
import { computeFormulaExpenditure } from '../../plan/targets';
import type { FoodEntry } from '../../records/schemas/food';
import type { Metric } from '../../records/schemas/metric';
import { filterByDate, indexByDate, listDailyValues } from '../../recovery/dailyValues';
import type { ExpenditureInput } from '../computeEnergyExpenditure';
import { listDailyNutrition } from './dailyNutrition';

export const EXPENDITURE_WINDOW_DAYS = 120;

interface MemberRecords {
  member: MemberFacts;
  foodEntries: readonly FoodEntry[];
  metrics: readonly Metric[];
  today: LocalDate;
}

/** Lists the days from the window's first food entry through `today`, whose intake is unknown because it is not over. */
export function createExpenditureInput({ member, foodEntries, metrics, today }: MemberRecords): ExpenditureInput {
  const loggedDays = filterByDate(listDailyNutrition(foodEntries), addDays(today, 1 - EXPENDITURE_WINDOW_DAYS), today);
  const startDate = loggedDays[0]?.date ?? today;
  const weights = filterByDate(listDailyValues(metrics, 'weight'), startDate, today);
  const weightsByDate = indexByDate(weights);
  const intakesByDate = new Map(loggedDays.map(({ date, kcal }) => [date, kcal]));
  return {
    priorKcal: computeFormulaExpenditure({ ...member, weightKg: weights[0]?.value ?? member.weightKg }),
    dailyRecords: listDates(startDate, today).map((date) => ({
      weightKg: weightsByDate.get(date) ?? null,
      intakeKcal: date === today ? null : (intakesByDate.get(date) ?? null),
    })),
  };
}
