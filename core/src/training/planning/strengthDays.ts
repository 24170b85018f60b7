import { addDays } from '../../dates/localDate';
import type { GoalType } from '../../plan/goalOptions';
import type { PlanItem } from '../../records/schemas/workout';
import { createPlanItem } from '../workoutRecords';
import {
  type DayOutline,
  getDeloadSetCount,
  getStrengthOffsets,
  listPlanWeeks,
  type PlanWeek,
  type TrainingGoal,
  type TrainingProfile,
} from './planWeeks';
import { type ExerciseSlot, type SlotRole, STRENGTH_SPLITS } from './strengthTemplates';

const SECONDARY_REPS = 10;
const ACCESSORY_REPS = 12;
const TEST_REPS = 3;
const HOLD_SECONDS = 30;

interface RepScheme {
  barbellReps: number;
  setCounts: Record<SlotRole, number>;
  /** Adds a set to each accessory in the main chapter. */
  buildsVolume?: boolean;
}

const STANDARD_SET_COUNTS = { main: 3, secondary: 3, accessory: 2, hold: 2 };
const REP_SCHEMES: Record<GoalType, RepScheme> = {
  lose_fat: { barbellReps: 5, setCounts: STANDARD_SET_COUNTS },
  build_muscle: { barbellReps: 8, setCounts: { ...STANDARD_SET_COUNTS, main: 4, accessory: 3 }, buildsVolume: true },
  recomp: { barbellReps: 8, setCounts: STANDARD_SET_COUNTS, buildsVolume: true },
  strength: { barbellReps: 5, setCounts: { ...STANDARD_SET_COUNTS, main: 4 } },
  endurance: { barbellReps: 6, setCounts: { ...STANDARD_SET_COUNTS, main: 2, secondary: 2 } },
  fitness: { barbellReps: 8, setCounts: { ...STANDARD_SET_COUNTS, secondary: 2 } },
};

function getSetCount(role: SlotRole, goal: TrainingGoal, { experience }: TrainingProfile, week: PlanWeek): number {
  const { setCounts, buildsVolume } = REP_SCHEMES[goal.type];
  const baseCount = experience === 'beginner' ? Math.min(setCounts[role], STANDARD_SET_COUNTS[role]) : setCounts[role];
  const hasExtraSet = role === 'main' ? experience === 'advanced' : buildsVolume && week.phase === 'main';
  const setCount = baseCount + (hasExtraSet ? 1 : 0);
  return week.isDeload ? getDeloadSetCount(setCount) : setCount;
}

function getReps(role: SlotRole, goal: TrainingGoal, { equipment }: TrainingProfile, week: PlanWeek): number {
  if (role === 'accessory') return ACCESSORY_REPS;
  // Low rep counts need a barbell's small load steps.
  if (role !== 'main' || equipment !== 'gym') return SECONDARY_REPS;
  return goal.type === 'strength' && week.phase === 'closing' ? TEST_REPS : REP_SCHEMES[goal.type].barbellReps;
}

function fillSlot(slot: ExerciseSlot, goal: TrainingGoal, profile: TrainingProfile, week: PlanWeek): PlanItem {
  const choice = slot[profile.equipment];
  const exerciseId = typeof choice === 'string' ? choice : choice[profile.experience === 'beginner' ? 0 : 1];
  const sets = getSetCount(slot.role, goal, profile, week);
  return slot.role === 'hold'
    ? createPlanItem({ exerciseId, sets, reps: 0, durationSeconds: HOLD_SECONDS })
    : createPlanItem({ exerciseId, sets, reps: getReps(slot.role, goal, profile, week) });
}

export function outlineStrengthDays(goal: TrainingGoal, profile: TrainingProfile): DayOutline[] {
  const offsets = getStrengthOffsets(goal);
  return listPlanWeeks(goal).flatMap((week) =>
    (STRENGTH_SPLITS[offsets.length] ?? []).map(({ title, slots }, index) => ({
      date: addDays(week.startDate, offsets[index] ?? 0),
      kind: 'strength',
      title,
      items: slots.map((slot) => fillSlot(slot, goal, profile, week)),
      cardio: null,
      isDeload: week.isDeload,
    })),
  );
}
