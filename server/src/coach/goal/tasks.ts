import type { LocalDate } from '@core/dates/localDate';
import type { GoalDraft } from '@core/plan/draftGoal';
import { GOAL_TYPES } from '@core/plan/goalOptions';
import { z } from 'zod';

import type { CoachTask } from '../model/task';
import { goalIntentSchema } from './schemas';

interface GoalTaskInput {
  text: string;
  today: LocalDate;
  currentDraft: GoalDraft['goal'] | null;
}

const extractedGoalSchema = goalIntentSchema.omit({ targetWeightKg: true }).extend({
  type: z.enum(GOAL_TYPES).nullable(),
  bodyWeight: z
    .object({
      kind: z.enum(['lose', 'gain', 'reach']),
      amount: z.number().min(0).max(900),
      unit: z.enum(['kg', 'lb', 'stone']).nullable(),
    })
    .nullable(),
});
export type ExtractedGoal = z.infer<typeof extractedGoalSchema>;

const extractGoal: CoachTask<GoalTaskInput, ExtractedGoal> = {
  outputSchema: extractedGoalSchema,
  instructions: `"text" is a member's fitness goal, or a change to "currentDraft". Extract only what the text states; every other field is null.
- type: lose_fat, build_muscle, recomp (lose fat and gain muscle together), strength, endurance (races, distance, stamina) or fitness (general health). It is null when the text states no goal or keeps the current one.
- bodyWeight: an amount of body weight to lose, gain or reach, in the member's own unit. A weight to lift is not a body weight.
- targetDate: a deadline or event date, resolved from "today".
- strengthDaysPerWeek and cardioDaysPerWeek: sessions a week, at most 6.
- targetKcal, proteinG and fatG: daily amounts that the member asks for. Do not calculate targets yourself.`,
};

export const goalTasks = { extractGoal };
