import { type CalorieLimit, getCalorieFloor, getCalorieLimit } from '../../plan/calorieLimit';
import { findActiveGoal, pickTargets } from '../../plan/goalHistory';
import { TARGET_RANGES } from '../../plan/goalOptions';
import { computeCarbG, KCAL_PER_GRAM } from '../../plan/targets';
import type { Goal, Targets } from '../../records/schemas/goal';
import { formatNumber } from '../../units/formatNumber';
import { isInRange } from '../../units/ranges';
import { type CoachReply, createPreviewRow, createProposalReply, createTextReply, NO_GOAL_REPLY } from '../coachReply';
import type { TargetChange } from '../commands/coachCommand';
import { type CoachMember, findMemberFacts } from '../memberRecords';

export const TARGET_NAMES = ['targetKcal', 'proteinG', 'carbG', 'fatG'] as const;
export const TARGET_LABELS: Record<keyof Targets, string> = {
  targetKcal: 'Calories',
  proteinG: 'Protein',
  carbG: 'Carbs',
  fatG: 'Fat',
};

export function formatTargetAmount(target: keyof Targets, amount: number): string {
  return `${formatNumber(amount)} ${target === 'targetKcal' ? 'kcal' : 'g'}`;
}

export function getMemberCalorieLimit(member: CoachMember, goal: Goal): CalorieLimit {
  const facts = findMemberFacts(member);
  if (facts) return getCalorieLimit(facts, goal.targetWeightKg);
  if (member.profile?.isPregnantOrBreastfeeding)
    return { minKcal: goal.targetKcal, explanation: 'I don’t lower calories during pregnancy or breastfeeding.' };
  const minKcal = getCalorieFloor(member.profile?.sex ?? 'other');
  return {
    minKcal,
    explanation: `It’s hard to eat well on under ${formatNumber(minKcal)} kcal a day, so I don’t go lower.`,
  };
}

/** Returns why `targets` cannot replace those of `goal`, in the member's words, or null. */
export function findTargetsProblem(member: CoachMember, goal: Goal, targets: Targets): string | null {
  const limit = getMemberCalorieLimit(member, goal);
  if (targets.targetKcal < Math.min(limit.minKcal, goal.targetKcal)) return limit.explanation;
  const invalidTarget = TARGET_NAMES.find((target) => !isInRange(targets[target], TARGET_RANGES[target]));
  if (!invalidTarget) return null;
  if (targets[invalidTarget] < 0)
    return `That doesn’t fit in ${formatNumber(targets.targetKcal)} kcal a day. Try a smaller change, or change calories too.`;
  return `${TARGET_LABELS[invalidTarget]} can be at most ${formatTargetAmount(invalidTarget, TARGET_RANGES[invalidTarget].max)} a day.`;
}

/** Carbs absorb a change. When the member sets carbs, fat does; when they set both, calories follow. */
function applyTargetChanges(current: Targets, changes: readonly TargetChange[]): Targets {
  const targets = pickTargets(current);
  for (const { target, operation, amount } of changes) {
    const amounts = { set: amount, increase: targets[target] + amount, decrease: targets[target] - amount };
    targets[target] = Math.round(amounts[operation]);
  }
  if (TARGET_NAMES.every((target) => targets[target] === current[target])) return targets;

  const isStated = (name: keyof Targets): boolean => changes.some(({ target }) => target === name);
  if (!isStated('carbG')) return { ...targets, carbG: computeCarbG(targets) };
  const nonFatKcal = targets.proteinG * KCAL_PER_GRAM.protein + targets.carbG * KCAL_PER_GRAM.carb;
  return isStated('fatG')
    ? { ...targets, targetKcal: nonFatKcal + targets.fatG * KCAL_PER_GRAM.fat }
    : { ...targets, fatG: Math.round((targets.targetKcal - nonFatKcal) / KCAL_PER_GRAM.fat) };
}

export function proposeTargets(member: CoachMember, changes: readonly TargetChange[]): CoachReply {
  const goal = findActiveGoal(member.goals);
  if (!goal) return NO_GOAL_REPLY;
  const targets = applyTargetChanges(goal, changes);
  const problem = findTargetsProblem(member, goal, targets);
  if (problem) return createTextReply(problem);

  const rows = TARGET_NAMES.filter((target) => targets[target] !== goal[target]).map((target) =>
    createPreviewRow(
      TARGET_LABELS[target],
      formatTargetAmount(target, targets[target]),
      formatTargetAmount(target, goal[target]),
    ),
  );
  if (rows.length === 0) return createTextReply('That’s already your target, so there’s nothing to change.');
  const notes = targets.targetKcal === goal.targetKcal ? [`Calories stay at ${formatNumber(goal.targetKcal)}.`] : [];
  return createProposalReply({
    action: 'set_targets',
    payload: { ...targets, goalId: goal.id, goalUpdatedAt: goal.updatedAt },
    preview: { title: 'Change daily targets', date: null, rows, notes, path: '/food?segment=log' },
  });
}
