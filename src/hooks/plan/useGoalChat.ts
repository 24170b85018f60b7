import { detectSafetyTopic } from '@core/coach/safety/detectSafetyTopic';
import { SAFETY_REPLIES } from '@core/coach/safety/safetyReplies';
import { draftGoal, type GoalDraft } from '@core/plan/draftGoal';
import type { GoalIntent } from '@core/plan/goalIntent';
import { GOAL_TYPE_LABELS } from '@core/plan/goalOptions';
import type { MemberFacts } from '@core/plan/memberFacts';
import { useMemo, useState } from 'react';

import { readData } from '@/lib/api/apiClient';

import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useDraft } from '../useDraft';
import { useApi } from '../useMember';
import { useToday } from '../useNow';
import { useRecords } from '../useRecords';
import { useApproveGoal } from './useApproveGoal';

interface GoalConversation {
  sentMessages: string[];
  /** The sentence that set the current goal type. */
  statement: string;
  intent: GoalIntent;
}

export interface GoalChat {
  inputText: string;
  setInputText: (text: string) => void;
  sentMessages: string[];
  intent: GoalIntent | null;
  draft: GoalDraft | null;
  /** The fixed reply to the last sentence, if it was an emergency or a dose question. It needs no connection. */
  safetyReply: string | null;
  send: AsyncAction<[text: string]>;
  /** Applies an edit or a picked goal type on the phone, without the model. */
  setIntent: (intent: GoalIntent) => void;
  approveDraft: () => Promise<boolean>;
}

export function useGoalChat(member: MemberFacts): GoalChat {
  const api = useApi();
  const today = useToday();
  const approveGoal = useApproveGoal();
  const intakeNames = useRecords('intakes').map(({ name }) => name);
  const [safetyReply, setSafetyReply] = useState<string | null>(null);
  const [inputText, setInputText] = useDraft<string>('goal-input');
  const [conversation, setConversation] = useDraft<GoalConversation>('goal-conversation');
  const sentMessages = conversation?.sentMessages ?? [];
  const intent = conversation?.intent ?? null;
  const draft = useMemo(() => intent && draftGoal(member, intent, today), [member, intent, today]);

  function updateConversation(nextIntent: GoalIntent, message?: string): void {
    const isSameGoal =
      conversation?.intent.type === nextIntent.type && conversation.intent.targetWeightKg === nextIntent.targetWeightKg;
    setConversation({
      intent: nextIntent,
      statement: isSameGoal ? conversation.statement : (message ?? GOAL_TYPE_LABELS[nextIntent.type]),
      sentMessages: message ? [...sentMessages, message] : sentMessages,
    });
  }

  const send = useAsyncAction(async (text: string) => {
    setInputText(text);
    const safetyTopic = detectSafetyTopic(text, intakeNames);
    setSafetyReply(safetyTopic && SAFETY_REPLIES[safetyTopic]);
    if (safetyTopic) return;
    const result = await readData(
      api.POST('/coach/draft-goal', { body: { text, localDate: today, member, currentIntent: intent } }),
    );
    updateConversation(result.intent, text);
    setInputText(null);
  });

  async function approveDraft(): Promise<boolean> {
    const isSaved = draft !== null && conversation !== null && (await approveGoal(draft, conversation.statement));
    if (isSaved) {
      setConversation(null);
      setInputText(null);
    }
    return isSaved;
  }

  return {
    inputText: inputText ?? '',
    setInputText,
    sentMessages,
    intent,
    draft,
    safetyReply,
    send,
    approveDraft,
    setIntent(nextIntent) {
      send.clearError();
      setSafetyReply(null);
      updateConversation(nextIntent);
    },
  };
}
