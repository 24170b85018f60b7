import type { CoachContext } from '@core/coach/coachContext';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Screen } from '@/components/ui/layout/Screen';
import { type ConversationItem, useConversation } from '@/hooks/coach/useConversation';
import { useMessageComposer } from '@/hooks/coach/useMessageComposer';
import { useToday } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { ApiError, NETWORK_ERROR_CODE } from '@/lib/api/apiError';
import { GUTTER } from '@/theme/tokens';

import { ChatComposer } from './ChatComposer';
import { ChatIntro } from './ChatIntro';
import { MessageItem } from './MessageItem';
import { OutgoingMessage } from './OutgoingMessage';
import { SEND_ERROR_MESSAGES, SendFailure } from './SendFailure';
import { SuggestedQuestions } from './SuggestedQuestions';

const OFFLINE_ERROR = new ApiError(NETWORK_ERROR_CODE, null, 'The last sync could not reach the server');

interface ChatScreenProps {
  header: ReactElement;
  isTab?: boolean;
  context?: CoachContext;
}

/** The conversation. With `context`, it shows only what is said after it opens. */
export function ChatScreen({ header, isTab = false, context }: ChatScreenProps): ReactElement {
  const today = useToday();
  const isOffline = useIsOffline();
  const listRef = useRef<FlatList<ConversationItem>>(null);
  const conversation = useConversation();
  const composer = useMessageComposer(context);
  const { outgoingMessage, attachments, error, text, sendMessage } = composer;
  const isOutgoingStored = useRecord('chat-messages', outgoingMessage?.id) !== null;
  const [lastHiddenInstant] = useState(context ? conversation.items[0]?.message.createdAt : undefined);
  const items = lastHiddenInstant
    ? conversation.items.filter(({ message }) => message.createdAt > lastHiddenInstant)
    : conversation.items;
  const hasWrittenToday = items.find(({ message }) => message.role === 'user')?.message.localDate === today;

  useEffect(() => {
    if (outgoingMessage) listRef.current?.scrollToOffset({ offset: 0 });
  }, [outgoingMessage]);

  function renderStatus(): ReactElement | null {
    if (outgoingMessage)
      return isOutgoingStored ? null : <OutgoingMessage text={outgoingMessage.text} attachments={attachments} />;
    if (error) return <SendFailure text={text} error={error} onRetry={() => sendMessage(text)} />;
    if (isOffline) return <ErrorNotice error={OFFLINE_ERROR} messages={SEND_ERROR_MESSAGES} />;
    const hasDraft = text !== '' || attachments.photos.length > 0;
    return hasWrittenToday || hasDraft ? null : <SuggestedQuestions context={context} onSelect={sendMessage} />;
  }

  // The list is inverted: its header is below the newest message, and its footer above the oldest.
  return (
    <Screen resizesForKeyboard isTab={isTab} header={header} footer={<ChatComposer composer={composer} />}>
      <FlatList
        ref={listRef}
        inverted
        data={items}
        keyExtractor={({ message }) => message.id}
        renderItem={({ item }) => <MessageItem item={item} today={today} isTab={isTab} />}
        ListHeaderComponent={renderStatus()}
        ListHeaderComponentStyle={styles.edge}
        ListFooterComponent={<ChatIntro context={context} />}
        ListFooterComponentStyle={styles.edge}
        onEndReached={context ? undefined : conversation.loadOlderMessages}
        initialNumToRender={8}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: GUTTER },
  edge: { paddingBottom: 14 },
});
