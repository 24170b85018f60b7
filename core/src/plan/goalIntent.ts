import type { LocalDate } from '../dates/localDate';
import type { CardioActivity, GoalType } from './goalOptions';

/** What the member asked for. A null field takes the default of the goal type. */
export interface GoalIntent {
  type: GoalType;
  targetWeightKg: number | null;
  /** The deadline of a weight goal, or the date of an event. */
  targetDate: LocalDate | null;
  strengthDaysPerWeek: number | null;
  cardioDaysPerWeek: number | null;
  cardioActivity: CardioActivity | null;
  targetKcal: number | null;
  proteinG: number | null;
  fatG: number | null;
}

export function createGoalIntent(type: GoalType, fields: Partial<GoalIntent> = {}): GoalIntent {
  return {
    targetWeightKg: null,
    targetDate: null,
    strengthDaysPerWeek: null,
    cardioDaysPerWeek: null,
    cardioActivity: null,
    targetKcal: null,
    proteinG: null,
    fatG: null,
    ...fields,
    type,
  };
}
