import { groupItems, sortItems } from '@core/collections/lists';
import { addDays } from '@core/dates/localDate';
import type { ChatMessage, Proposal } from '@core/records/schemas/chat';
import { useMemo, useState } from 'react';

import { RECENT_DAY_COUNT } from '@/storage/recordCache';

import { useToday } from '../useNow';
import { useRecordsBetween } from '../useRecords';

const FIRST_DATE = '1900-01-01';
const LAST_DATE = '2199-12-31';

export interface ConversationItem {
  message: ChatMessage;
  proposals: Proposal[];
  isFirstOfDay: boolean;
}

interface Conversation {
  /** Newest first. */
  items: ConversationItem[];
  loadOlderMessages: () => void;
}

/** Reads the last 30 days, and the rest once the member scrolls back to it or when those days have no message. */
export function useConversation(): Conversation {
  const recentStartDate = addDays(useToday(), -RECENT_DAY_COUNT);
  const [showsOlderMessages, setShowsOlderMessages] = useState(false);
  const hasRecentMessages = useRecordsBetween('chat-messages', recentStartDate, LAST_DATE).length > 0;
  const startDate = hasRecentMessages && !showsOlderMessages ? recentStartDate : FIRST_DATE;
  const messages = useRecordsBetween('chat-messages', startDate, LAST_DATE);
  const proposals = useRecordsBetween('proposals', startDate, LAST_DATE);

  const items = useMemo(() => {
    const proposalsByMessageId = groupItems(proposals, (proposal) => proposal.messageId);
    return sortItems(messages, (message) => message.createdAt, 'descending').map((message, index, sortedMessages) => ({
      message,
      proposals: proposalsByMessageId.get(message.id) ?? [],
      isFirstOfDay: sortedMessages[index + 1]?.localDate !== message.localDate,
    }));
  }, [messages, proposals]);
  return { items, loadOlderMessages: () => setShowsOlderMessages(true) };
}
