import { mentionsCycle } from '@core/coach/cyclePrivacy';
import { detectSafetyTopic } from '@core/coach/safety/detectSafetyTopic';
import { SAFETY_REPLIES } from '@core/coach/safety/safetyReplies';
import { draftGoal } from '@core/plan/draftGoal';
import { localDateSchema, noteSchema } from '@core/records/schemas/fields';
import { z } from 'zod';

import { Problem } from '../../http/problem';
import { defineRoute, type Route } from '../../http/route';
import { listRecords } from '../../sync/readRecords';
import { callCoachModel } from '../model/callModel';
import { mergeGoalIntent } from './mergeGoalIntent';
import { goalDraftSchema, goalIntentSchema, memberFactsSchema } from './schemas';

export const goalRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/coach/draft-goal',
    summary: 'Draft a plan from a goal in plain words, or refine the current draft',
    body: z.object({
      text: noteSchema.trim().min(1),
      localDate: localDateSchema,
      member: memberFactsSchema,
      currentIntent: goalIntentSchema.nullish(),
    }),
    response: z.object({ intent: goalIntentSchema, draft: goalDraftSchema }),
    async handle({ body: { text, localDate, member, currentIntent = null }, userId, services }) {
      const intakeNames = (await listRecords(services.pool, userId, 'intakes')).map(({ name }) => name);
      const safetyTopic = detectSafetyTopic(text, intakeNames);
      if (safetyTopic) throw new Problem(422, 'safety_topic', SAFETY_REPLIES[safetyTopic]);

      const profiles = await listRecords(services.pool, userId, 'profiles');
      if (mentionsCycle(text) && !profiles.some((profile) => profile.sharesCycleDataWithCoach))
        throw new Problem(422, 'cycle_not_shared', 'text mentions the cycle, and sharesCycleDataWithCoach is false');

      const currentDraft = currentIntent && draftGoal(member, currentIntent, localDate).goal;
      const extractedGoal = await callCoachModel(services, userId, (model) =>
        model.extractGoal({ text, today: localDate, currentDraft }),
      );
      const intent = mergeGoalIntent(member, currentIntent, extractedGoal);
      if (!intent) throw new Problem(422, 'goal_not_found', 'text states no goal and no change to currentIntent');
      return { intent, draft: draftGoal(member, intent, localDate) };
    },
  }),
];
