import { sortItems } from '../collections/lists';
import { addDays, type LocalDate } from '../dates/localDate';
import type { Goal, Targets } from '../records/schemas/goal';

export function pickTargets({ targetKcal, proteinG, carbG, fatG }: Targets): Targets {
  return { targetKcal, proteinG, carbG, fatG };
}

/** Among goals that start on the same day, the active one ranks first, then the most recently saved. */
function findLatestGoal(goals: readonly Goal[]): Goal | null {
  const getRank = (goal: Goal): string =>
    `${goal.startDate} ${goal.status === 'active' ? 1 : 0} ${goal.updatedAt} ${goal.id}`;
  return sortItems(goals, getRank, 'descending')[0] ?? null;
}

/** Two devices can each activate a goal offline; the later one is the active goal on both. */
export function findActiveGoal(goals: readonly Goal[]): Goal | null {
  return findLatestGoal(goals.filter((goal) => goal.status === 'active'));
}

/** Returns the targets that applied on `date`, or null before the first goal. */
export function getTargetsOnDate(goals: readonly Goal[], date: LocalDate): Targets | null {
  const goal = findLatestGoal(goals.filter(({ status, startDate }) => status !== 'draft' && startDate <= date));
  if (!goal) return null;
  return pickTargets(goal.previousTargets.find((targets) => date <= targets.endDate) ?? goal);
}

/** Returns `goal` with `targets` from `effectiveDate` on. Earlier days keep the targets that they had. */
export function changeTargets(goal: Goal, targets: Targets, effectiveDate: LocalDate): Goal {
  const endDate = addDays(effectiveDate, -1);
  const lastRecordedDate = goal.previousTargets.at(-1)?.endDate ?? addDays(goal.startDate, -1);
  const endedTargets = lastRecordedDate < endDate ? [{ ...pickTargets(goal), endDate }] : [];
  return { ...goal, ...pickTargets(targets), previousTargets: [...goal.previousTargets, ...endedTargets] };
}
