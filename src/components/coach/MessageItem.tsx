import { formatRelativeDate } from '@core/dates/formatDate';
import type { LocalDate } from '@core/dates/localDate';
import type { ChatMessage } from '@core/records/schemas/chat';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/capture/MediaImage';
import { MemberBubble } from '@/components/ui/chat/MemberBubble';
import { Notice } from '@/components/ui/feedback/Notice';
import { Column, Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { ConversationItem } from '@/hooks/coach/useConversation';
import { attachUnits } from '@/lib/coach/attachUnits';
import { RADII } from '@/theme/tokens';

import { AnswerCardView } from './AnswerCardView';
import { ProposalCard } from './ProposalCard';

export const MESSAGE_PHOTO_STYLE = { width: 132, height: 132, borderRadius: RADII.card };

const KIND_LABELS: Partial<Record<ChatMessage['kind'], string>> = {
  morning: 'Morning message',
  check_in: 'Weekly check-in',
};

function MessageText({ message: { role, kind, text } }: { message: ChatMessage }): ReactElement | null {
  if (role === 'user') return text ? <MemberBubble text={text} /> : null;
  if (kind === 'safety') return <Notice icon={Stethoscope} color="body" message={text} />;
  return (
    <Column gap={4}>
      {KIND_LABELS[kind] ? (
        <Text variant="overline" color="textTertiary" role="heading">
          {KIND_LABELS[kind]}
        </Text>
      ) : null}
      <Text selectable>{attachUnits(text)}</Text>
    </Column>
  );
}

interface MessageItemProps {
  item: ConversationItem;
  today: LocalDate;
  isTab: boolean;
}

export const MessageItem = memo(function MessageItem({ item, today, isTab }: MessageItemProps): ReactElement {
  const { message, proposals, isFirstOfDay } = item;
  return (
    <Column gap={10} style={styles.item}>
      {isTab && isFirstOfDay && (
        <Text variant="caption" color="textTertiary" align="center">
          {formatRelativeDate(message.localDate, today)}
        </Text>
      )}
      {message.mediaIds.length > 0 && (
        <Row wrap justify="flex-end">
          {message.mediaIds.map((mediaId, index) => (
            <MediaImage key={index} mediaId={mediaId} label="Your photo" style={MESSAGE_PHOTO_STYLE} />
          ))}
        </Row>
      )}
      <MessageText message={message} />
      {message.cards.map((card, index) => (
        <AnswerCardView key={index} card={card} />
      ))}
      {proposals.map((proposal) => (
        <ProposalCard key={proposal.id} proposal={proposal} hasLink={isTab} />
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({ item: { paddingBottom: 14 } });
