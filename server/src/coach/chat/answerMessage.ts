import { type CoachReply, createTextReply } from '@core/coach/coachReply';
import { CYCLE_NOT_SHARED_REPLY, mentionsCycle } from '@core/coach/cyclePrivacy';
import { detectSafetyTopic } from '@core/coach/safety/detectSafetyTopic';
import { SAFETY_REPLIES, type SafetyTopic } from '@core/coach/safety/safetyReplies';
import { HOUR_MS } from '@core/dates/localDate';
import { deriveRecordId } from '@core/records/deriveRecordId';
import type { ChatMessage } from '@core/records/schemas/chat';

import { Problem } from '../../http/problem';
import { getMediaUrl, loadImages } from '../../media/mediaStore';
import type { Services } from '../../services';
import { findRecord } from '../../sync/readRecords';
import { answerQueries, findPlainQuery } from './answerQueries';
import type { ChatRequest, ChatTurn } from './chatTurn';
import { findPlainCommand } from './findPlainCommand';
import { loadCoachMember } from './loadMemberRecords';
import {
  createMessage,
  createReplyRecords,
  findStoredReply,
  listRecentMessages,
  type StoredReply,
  storeReply,
} from './messageStore';
import { proposeCommand } from './proposeCommand';
import { replyWithModel } from './replyWithModel';

/** A pronoun can refer to the member's previous message for this long. */
const FOLLOW_UP_WINDOW_MS = HOUR_MS;

interface ChatExchange extends StoredReply {
  memberMessage: ChatMessage;
}

/** Tries the safety guard, then the parsers, and only then the model. */
async function composeReply(turn: ChatTurn): Promise<CoachReply | SafetyTopic> {
  const { services, userId, member, request } = turn;
  const recentMessages = await listRecentMessages(services.pool, userId);
  const previousMessage = recentMessages.findLast(
    ({ role, createdAt }) => role === 'user' && member.now.getTime() - Date.parse(createdAt) < FOLLOW_UP_WINDOW_MS,
  );
  // With a screen as context, "this" refers to that screen, which shows a workout or a meal.
  const previousText = request.context ? 'workout or meal' : previousMessage?.text;
  const safetyTopic = detectSafetyTopic(
    request.text,
    member.intakes.map(({ name }) => name),
    previousText,
  );
  if (safetyTopic) return safetyTopic;
  const command = await findPlainCommand(turn);
  if (command) return proposeCommand(turn, command);
  if (mentionsCycle(request.text) && !member.profile?.sharesCycleDataWithCoach) return CYCLE_NOT_SHARED_REPLY;
  // A model also reads the conversation and the screen, so it takes every question when there is one.
  const query = services.coachModel ? null : findPlainQuery(turn);
  return query ? answerQueries(turn, [query]) : replyWithModel(turn, recentMessages);
}

/** Answers a message and stores both together, so a failed request stores nothing and a repeated one adds nothing. */
export async function answerMessage(services: Services, userId: string, request: ChatRequest): Promise<ChatExchange> {
  const { id, text, mediaIds = [], localDate } = request;
  const receivedAt = services.getNow();
  const replyId = deriveRecordId('reply', id);
  const storedMessage = await findRecord(services.pool, userId, 'chat-messages', id);
  if (storedMessage) {
    const storedReply = await findStoredReply(services.pool, userId, replyId, receivedAt);
    if (!storedReply) throw new Problem(409, 'message_id_in_use', `id ${id} is the id of a coach message`);
    return { ...storedReply, memberMessage: storedMessage };
  }

  // Rejects another member's media, also when the reply will not look at it.
  await loadImages(services, userId, mediaIds);
  const member = await loadCoachMember(services.pool, userId, localDate, receivedAt);
  const outcome = await composeReply({ services, userId, member, request });

  const imageUrl = mediaIds[0] ? getMediaUrl(mediaIds[0]) : null;
  const memberMessage = createMessage({
    id,
    role: 'user',
    kind: 'chat',
    text,
    mediaIds,
    imageUrl,
    localDate,
    createdAt: receivedAt.toISOString(),
  });
  const isSafetyTopic = typeof outcome === 'string';
  const reply = createReplyRecords(isSafetyTopic ? createTextReply(SAFETY_REPLIES[outcome]) : outcome, {
    id: replyId,
    kind: isSafetyTopic ? 'safety' : 'chat',
    localDate,
    createdAt: new Date(Math.max(services.getNow().getTime(), receivedAt.getTime() + 1)).toISOString(),
  });
  return { ...(await storeReply(services, userId, reply, memberMessage)), memberMessage };
}
