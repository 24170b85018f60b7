import type { ChatMessage, Proposal } from '@core/records/schemas/chat';

import type { RecordStore } from '@/storage/recordStore';

/** Shows the records of a response without waiting for a sync. The cursors stay, so the next pull misses nothing. */
export async function storeCoachRecords(
  recordStore: RecordStore,
  messages: ChatMessage[],
  proposals: Proposal[],
): Promise<void> {
  await recordStore.applyPulledRecords('proposals', proposals, recordStore.getCursor('proposals'));
  await recordStore.applyPulledRecords('chat-messages', messages, recordStore.getCursor('chat-messages'));
}
