import { SAFETY_REPLIES } from '@core/coach/safety/safetyReplies';
import { createGoalIntent } from '@core/plan/goalIntent';
import type { MemberFacts } from '@core/plan/memberFacts';
import { router } from 'expo-router';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MemberBubble } from '@/components/ui/chat/MemberBubble';
import { TypingIndicator } from '@/components/ui/chat/TypingIndicator';
import { Button } from '@/components/ui/controls/Button';
import { Chip } from '@/components/ui/controls/Chip';
import { IconButton } from '@/components/ui/controls/IconButton';
import { TextField } from '@/components/ui/controls/TextField';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { Row } from '@/components/ui/layout/Flex';
import { Screen } from '@/components/ui/layout/Screen';
import { Text } from '@/components/ui/Text';
import { type GoalChat, useGoalChat } from '@/hooks/plan/useGoalChat';
import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toasts';
import { GUTTER } from '@/theme/tokens';

import { GoalDraftCard } from './GoalDraftCard';
import { GoalTypePicker } from './GoalTypePicker';

const ERROR_MESSAGES = {
  // The server can know the name of an intake that this phone has not pulled yet.
  safety_topic: SAFETY_REPLIES.dose,
  cycle_not_shared:
    'I only read about your cycle if you choose to share it in Settings. Say your goal without it, or choose it yourself.',
  goal_not_found: 'I couldn’t find a goal or a change in that. Try other words, or choose it yourself.',
  model_not_configured:
    'The coach can’t read sentences on this server. Choose your goal here and you get the same plan.',
};

function GoalChatFooter({ chat }: { chat: GoalChat }): ReactElement {
  const text = chat.inputText.trim();

  function sendText(): void {
    if (text) void chat.send.run(text);
  }

  async function approveDraft(): Promise<void> {
    if (!(await chat.approveDraft())) return;
    playSuccessHaptic();
    router.dismissTo('/');
    showToast({
      message: 'Your plan starts today.',
      action: { label: 'See plan', onPress: () => router.navigate('/training?segment=plan') },
    });
  }

  return (
    <>
      {chat.draft && <Button label="Approve plan" disabled={chat.send.isPending} onPress={approveDraft} />}
      <Row>
        <TextField
          fill
          variant="round"
          label="Your goal"
          isLabelHidden
          placeholder={chat.draft ? 'Tell me what to change' : 'Say it in your own words'}
          value={chat.inputText}
          maxLength={500}
          readOnly={chat.send.isPending}
          returnKeyType="send"
          onChangeText={chat.setInputText}
          onSubmitEditing={sendText}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          label="Send"
          disabled={!text || chat.send.isPending}
          onPress={sendText}
        />
      </Row>
    </>
  );
}

export function GoalConversation({ member, header }: { member: MemberFacts; header: ReactElement }): ReactElement {
  const chat = useGoalChat(member);
  const scrollRef = useRef<ScrollView>(null);
  const { intent, draft, safetyReply, send } = chat;
  const examples = [
    `Lose ${member.units === 'metric' ? '5 kg' : '10 lb'}, lift 3× a week`,
    'Run a half marathon in 16 weeks',
  ];

  function revealStatus(): void {
    if (draft && (send.isPending || send.error || safetyReply)) scrollRef.current?.scrollToEnd();
  }

  return (
    <Screen resizesForKeyboard header={header} footer={<GoalChatFooter chat={chat} />}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={revealStatus}
      >
        <Text>What do you want to work toward? Tell me how often you can train, and a date if you have one.</Text>
        {chat.sentMessages.map((message, index) => (
          <MemberBubble key={index} text={message} />
        ))}
        {intent && draft ? (
          <>
            <Text>Here’s a draft. Nothing starts until you approve it.</Text>
            <GoalDraftCard member={member} intent={intent} draft={draft} onChange={chat.setIntent} />
          </>
        ) : (
          <Row wrap gap={6}>
            {examples.map((example) => (
              <Chip key={example} label={example} onPress={() => send.run(example)} />
            ))}
          </Row>
        )}
        {send.isPending && <TypingIndicator />}
        <ErrorNotice error={send.error} messages={ERROR_MESSAGES} />
        {safetyReply && <Notice role="alert" icon={Stethoscope} color="body" message={safetyReply} />}
        {!draft && <GoalTypePicker onSelect={(type) => chat.setIntent(createGoalIntent(type))} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER } });
