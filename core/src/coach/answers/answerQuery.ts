import { addDays, type LocalDate } from '../../dates/localDate';
import type { CoachReply } from '../coachReply';
import type { MemberRecords } from '../memberRecords';
import { answerComparison } from './answerComparison';
import { answerDoses } from './answerDoses';
import { answerExpenditure, answerFoods, answerRemaining } from './answerFoodQueries';
import { answerSummary } from './answerSummary';
import { answerExercise, answerMuscleRecovery, answerPlan, answerWorkouts } from './answerTrainingQueries';
import type { CoachQuery, Period } from './coachQuery';

const MAX_LOOKBACK_DAYS = 3653;

/** Orders the period's ends and limits both to the ten years through `today`. */
export function limitToHistory({ from, to }: Period, today: LocalDate): Period {
  const firstDate = addDays(today, -MAX_LOOKBACK_DAYS);
  const clampDate = (date: LocalDate): LocalDate => (date < firstDate ? firstDate : date > today ? today : date);
  return { from: clampDate(from < to ? from : to), to: clampDate(from < to ? to : from) };
}

/** Computes the answer to `query`, as plain sentences and a card. `records` must cover the query's period. */
export function answerQuery(records: MemberRecords, query: CoachQuery): CoachReply {
  if (!('period' in query)) {
    const answerers = {
      remaining: answerRemaining,
      expenditure: answerExpenditure,
      muscle_recovery: answerMuscleRecovery,
    };
    return answerers[query.type](records);
  }
  const period = limitToHistory(query.period, records.today);
  switch (query.type) {
    case 'summary':
      return query.series === 'workout_count'
        ? answerWorkouts(records, period)
        : answerSummary(records, query.series, period);
    case 'comparison':
      return [query.series, query.factor].includes('cycle_day')
        ? answerSummary(records, 'cycle_day', period)
        : answerComparison(records, { ...query, period });
    case 'foods':
      return answerFoods(records, { ...query, period });
    case 'exercise':
      return answerExercise(records, query.name, period);
    case 'doses':
      return answerDoses(records, query.name, period);
    case 'workouts':
      return answerWorkouts(records, period);
    case 'plan':
      return answerPlan(records, query.period);
  }
}
