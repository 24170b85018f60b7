import { COACH_CONTEXT_SCREENS } from '@core/coach/coachContext';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChatScreen } from '@/components/coach/ChatScreen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';

type ContextParams = Partial<Record<'source' | 'title' | 'details' | 'exerciseId', string>>;

export default function AskCoachRoute(): ReactElement {
  const { source, title = '', details = '', exerciseId } = useLocalSearchParams<ContextParams>();
  const screen = COACH_CONTEXT_SCREENS.find((name) => name === source);
  return (
    <ChatScreen
      header={<ScreenHeader isModal title="Ask your coach" />}
      context={screen && { screen, title, details, exerciseId }}
    />
  );
}
