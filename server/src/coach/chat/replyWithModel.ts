import type { CoachQuery } from '@core/coach/answers/coachQuery';
import { type CoachReply, createTextReply, joinSentences, mergeReplies } from '@core/coach/coachReply';
import { omitCycleMessages } from '@core/coach/cyclePrivacy';
import { claimsSavedChange, containsDoseAdvice } from '@core/coach/safety/checkReply';
import type { SafetyTopic } from '@core/coach/safety/safetyReplies';
import { formatDate } from '@core/dates/formatDate';
import { findActiveGoal, pickTargets } from '@core/plan/goalHistory';
import type { ChatMessage } from '@core/records/schemas/chat';

import { loadImages } from '../../media/mediaStore';
import { callCoachModel } from '../model/callModel';
import { answerQueries } from './answerQueries';
import type { ChatTurn } from './chatTurn';
import { proposeCommand } from './proposeCommand';
import { rewordFacts } from './rewordFacts';
import type { MessageTaskInput } from './tasks';

const FALLBACK_TEXT =
  'I didn’t get that, and nothing has changed. Ask about your food, training or body, or tell me what to log, like “weight 82.4”.';

function createTaskInput({ member, request }: ChatTurn, recentMessages: readonly ChatMessage[]): MessageTaskInput {
  const { profile, today } = member;
  const goal = findActiveGoal(member.goals);
  const history = profile?.sharesCycleDataWithCoach ? recentMessages : omitCycleMessages(recentMessages);
  return {
    text: request.text,
    today,
    weekday: formatDate(today, 'EEEE'),
    history: history.map(({ role, text }) => ({ role, text })),
    screen: request.context ?? null,
    preferences: profile && {
      units: profile.units,
      diet: profile.diet,
      allergies: profile.allergies,
      equipment: profile.equipment,
    },
    goal: goal && { type: goal.type, startDate: goal.startDate, ...pickTargets(goal) },
    intakeNames: member.intakes.map(({ name }) => name),
  };
}

async function answerAndReword(
  turn: ChatTurn,
  queries: readonly CoachQuery[],
  { text: question, screen, preferences }: MessageTaskInput,
): Promise<CoachReply> {
  const answer = await answerQueries(turn, queries);
  const text = await rewordFacts(turn, joinSentences(answer.text, question, screen?.details), (model) =>
    model.wordAnswer({ question, facts: answer.text, screen, preferences }),
  );
  return { ...answer, text: text ?? answer.text };
}

/** Has the model interpret the message, then computes what it selected. Returns a topic when the reply must be a fixed one. */
export async function replyWithModel(
  turn: ChatTurn,
  recentMessages: readonly ChatMessage[],
): Promise<CoachReply | SafetyTopic> {
  const { services, userId, request } = turn;
  const input = createTaskInput(turn, recentMessages);
  const images = await loadImages(services, userId, request.mediaIds ?? []);
  const { safetyTopic, commands, queries, reply } = await callCoachModel(services, userId, (model) =>
    model.interpretMessage({ ...input, images }),
  );
  if (safetyTopic) return safetyTopic;
  if (reply && containsDoseAdvice(reply, input.intakeNames)) return 'dose';

  // Beside a proposal or an answer, the model's own text is kept only as a remark on a photo.
  const keepsModelText = commands.length + queries.length === 0 || images.length > 0;
  const replies = reply && keepsModelText && !claimsSavedChange(reply) ? [createTextReply(reply)] : [];
  if (queries.length > 0) replies.push(await answerAndReword(turn, queries, input));
  for (const command of commands) replies.push(await proposeCommand(turn, command));
  return replies.length > 0 ? mergeReplies(replies) : createTextReply(FALLBACK_TEXT);
}
