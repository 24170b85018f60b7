import type { LocalDate } from '../dates/localDate';
import { clampValue } from '../math/rounding';
import type { RecordFields } from '../records/entities';
import type { ChapterOutline, Goal } from '../records/schemas/goal';
import { getCalorieLimit } from './calorieLimit';
import { createChapters } from './chapters';
import type { GoalIntent } from './goalIntent';
import { type GoalType, MAX_TRAINING_DAYS_PER_WEEK, TARGET_RANGES } from './goalOptions';
import type { MemberFacts } from './memberFacts';
import { computePlanEnd } from './planEndDate';
import { computeFormulaExpenditure, computeGoalKcal, computeTargets } from './targets';

type TrainingDays = Pick<Goal, 'strengthDaysPerWeek' | 'cardioDaysPerWeek'>;

export interface GoalDraft {
  goal: Omit<RecordFields<Goal>, 'statement' | 'status' | 'previousTargets'>;
  chapters: ChapterOutline[];
  /** Sentences for the member: the expected pace, and each limit that changed the request. */
  notes: string[];
}

const DEFAULT_TRAINING_DAYS: Record<GoalType, TrainingDays> = {
  lose_fat: { strengthDaysPerWeek: 3, cardioDaysPerWeek: 2 },
  build_muscle: { strengthDaysPerWeek: 4, cardioDaysPerWeek: 0 },
  recomp: { strengthDaysPerWeek: 4, cardioDaysPerWeek: 1 },
  strength: { strengthDaysPerWeek: 3, cardioDaysPerWeek: 0 },
  endurance: { strengthDaysPerWeek: 1, cardioDaysPerWeek: 3 },
  fitness: { strengthDaysPerWeek: 2, cardioDaysPerWeek: 2 },
};

/** Requested days take precedence over default days; when both are requested, strength days do. */
function resolveTrainingDays(intent: GoalIntent): TrainingDays {
  const defaults = DEFAULT_TRAINING_DAYS[intent.type];
  const strengthDaysPerWeek =
    intent.strengthDaysPerWeek ??
    Math.min(defaults.strengthDaysPerWeek, MAX_TRAINING_DAYS_PER_WEEK - (intent.cardioDaysPerWeek ?? 0));
  const cardioDaysPerWeek = Math.min(
    intent.cardioDaysPerWeek ?? defaults.cardioDaysPerWeek,
    MAX_TRAINING_DAYS_PER_WEEK - strengthDaysPerWeek,
  );
  return { strengthDaysPerWeek, cardioDaysPerWeek };
}

/** Computes the targets and chapters of a plan that starts `today`. */
export function draftGoal(member: MemberFacts, intent: GoalIntent, today: LocalDate): GoalDraft {
  const limit = getCalorieLimit(member, intent.targetWeightKg);
  const requestedKcal = intent.targetKcal ?? computeGoalKcal(intent.type, computeFormulaExpenditure(member));
  const targetKcal = clampValue(requestedKcal, limit.minKcal, TARGET_RANGES.targetKcal.max);
  const targets = computeTargets(member, intent.type, targetKcal, intent);
  const trainingDays = resolveTrainingDays(intent);
  const { endDate, eventDate, notes } = computePlanEnd(member, intent, targetKcal, today);

  if (requestedKcal < limit.minKcal) notes.unshift(limit.explanation);
  if ((intent.proteinG ?? 0) > targets.proteinG || (intent.fatG ?? 0) > targets.fatG) {
    notes.push('That much protein and fat doesn’t fit in your calories, so I lowered them to fit.');
  }
  if ((intent.cardioDaysPerWeek ?? 0) > trainingDays.cardioDaysPerWeek)
    notes.push('I kept one day a week free for rest.');

  return {
    goal: {
      type: intent.type,
      ...targets,
      ...trainingDays,
      cardioActivity: intent.cardioActivity ?? 'run',
      targetWeightKg: intent.targetWeightKg,
      startDate: today,
      endDate,
      eventDate,
    },
    chapters: createChapters(intent.type, today, endDate),
    notes,
  };
}
