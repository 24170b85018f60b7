import { type CoachReply, createTextReply } from '@core/coach/coachReply';
import { createTrainingContext } from '@core/coach/memberRecords';
import { composeMorningMessage } from '@core/coach/scheduled/composeMorningMessage';
import { composeWeeklyCheckIn } from '@core/coach/scheduled/composeWeeklyCheckIn';
import { findStallReset } from '@core/coach/scheduled/findStallReset';
import { getWeekStart, type LocalDate } from '@core/dates/localDate';
import { deriveRecordId } from '@core/records/deriveRecordId';
import type { ChatMessage } from '@core/records/schemas/chat';

import type { Services } from '../../services';
import type { CoachScope } from './chatTurn';
import { loadCoachMember, loadMemberRecords } from './loadMemberRecords';
import { createReplyRecords, findStoredReply, type StoredReply, storeReply } from './messageStore';
import { rewordFacts } from './rewordFacts';

/** Stores at most one message for each `kind` and `key`, and composes it only if it is missing. */
async function storeOnce(
  { services, userId, member }: CoachScope,
  kind: ChatMessage['kind'],
  key: string,
  composeReply: () => Promise<CoachReply | null>,
): Promise<StoredReply | null> {
  const id = deriveRecordId('scheduled-message', kind, key);
  const storedReply = await findStoredReply(services.pool, userId, id, member.now);
  if (storedReply) return storedReply;
  const reply = await composeReply();
  const identity = { id, kind, localDate: member.today, createdAt: services.getNow().toISOString() };
  return reply && storeReply(services, userId, createReplyRecords(reply, identity));
}

/** Stores and returns the messages that the coach starts on `today`: the check-in, a stall reset and the morning message. */
export async function storeScheduledMessages(
  services: Services,
  userId: string,
  today: LocalDate,
): Promise<StoredReply[]> {
  const member = await loadCoachMember(services.pool, userId, today, services.getNow());
  const records = await loadMemberRecords(services.pool, userId, member);
  const scope = { services, userId, member };
  const stallReset = findStallReset(records);

  async function composeMorningReply(): Promise<CoachReply | null> {
    const facts = composeMorningMessage(records, createTrainingContext(records));
    if (facts === null) return null;
    return createTextReply(
      (await rewordFacts(scope, facts, (model) => model.rewordMorningMessage({ facts }))) ?? facts,
    );
  }

  return [
    await storeOnce(scope, 'check_in', getWeekStart(today), async () => composeWeeklyCheckIn(records)),
    stallReset && (await storeOnce(scope, 'chat', stallReset.planDayId, async () => stallReset.reply)),
    await storeOnce(scope, 'morning', today, composeMorningReply),
  ].filter((reply) => reply !== null);
}
