import type { CoachReply } from '@core/coach/coachReply';
import { applyExpiry } from '@core/coach/proposals/proposalStatus';
import { deriveRecordId } from '@core/records/deriveRecordId';
import type { ChatMessage, Proposal } from '@core/records/schemas/chat';

import { lockUser } from '../../auth/users';
import { type Database, runInTransaction } from '../../db/pool';
import type { Services } from '../../services';
import { findRecord } from '../../sync/readRecords';
import { getSelectList } from '../../sync/registry';
import { upsertRecords } from '../../sync/upsertRecords';

const RECENT_MESSAGE_COUNT = 10;

export interface StoredReply {
  message: ChatMessage;
  proposals: Proposal[];
}

type MessageIdentity = Pick<ChatMessage, 'id' | 'kind' | 'createdAt' | 'localDate'>;

export function createMessage(
  fields: MessageIdentity & Pick<ChatMessage, 'role' | 'text'> & Partial<ChatMessage>,
): ChatMessage {
  return { updatedAt: fields.createdAt, deletedAt: null, imageUrl: null, mediaIds: [], cards: [], ...fields };
}

export function createReplyRecords({ text, cards, proposals }: CoachReply, identity: MessageIdentity): StoredReply {
  const { id, createdAt, localDate } = identity;
  return {
    message: createMessage({ ...identity, role: 'coach', text, cards }),
    proposals: proposals.map((proposal, index) => ({
      ...proposal,
      id: deriveRecordId('proposal', id, index),
      updatedAt: createdAt,
      deletedAt: null,
      messageId: id,
      status: 'pending',
      createdAt,
      localDate,
    })),
  };
}

export async function findStoredReply(
  database: Database,
  userId: string,
  messageId: string,
  now: Date,
): Promise<StoredReply | null> {
  const message = await findRecord(database, userId, 'chat-messages', messageId);
  if (!message) return null;
  const { rows } = await database.query<Proposal>(
    `SELECT ${getSelectList('proposals')} FROM proposals WHERE user_id = $1 AND message_id = $2 ORDER BY version`,
    [userId, messageId],
  );
  return { message, proposals: rows.map((proposal) => applyExpiry(proposal, now)) };
}

/** Stores `reply` with the message that it answers. If a concurrent request stored it first, returns that version. */
export function storeReply(
  services: Services,
  userId: string,
  reply: StoredReply,
  memberMessage?: ChatMessage,
): Promise<StoredReply> {
  return runInTransaction(services.pool, async (client) => {
    await lockUser(client, userId);
    const existingReply = await findStoredReply(client, userId, reply.message.id, services.getNow());
    if (existingReply) return existingReply;
    await upsertRecords(
      client,
      userId,
      'chat-messages',
      memberMessage ? [memberMessage, reply.message] : [reply.message],
    );
    await upsertRecords(client, userId, 'proposals', reply.proposals);
    return reply;
  });
}

/** Returns the latest messages, oldest first. */
export async function listRecentMessages(database: Database, userId: string): Promise<ChatMessage[]> {
  const { rows } = await database.query<ChatMessage>(
    `SELECT ${getSelectList('chat-messages')} FROM chat_messages
     WHERE user_id = $1 AND deleted_at IS NULL ORDER BY version DESC LIMIT ${RECENT_MESSAGE_COUNT}`,
    [userId],
  );
  return rows.reverse();
}
