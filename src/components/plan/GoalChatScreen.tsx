import { router } from 'expo-router';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useMemberFacts } from '@/hooks/plan/useMemberFacts';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { GoalConversation } from './GoalConversation';

export function GoalChatScreen(): ReactElement {
  const member = useMemberFacts();
  const isHistoryLoaded = useIsHistoryLoaded();
  const header = <ScreenHeader title="Your goal" isModal />;
  if (member) return <GoalConversation member={member} header={header} />;

  return (
    <Screen header={header}>
      <ScreenScroll>
        {isHistoryLoaded ? (
          <EmptyState
            icon={Weight}
            color="body"
            title="Start with your weight"
            message="Your calorie and protein targets are worked out from it."
            action={{ label: 'Add weight', onPress: () => router.push('/metrics/add?kind=weight') }}
          />
        ) : (
          <Skeleton height={200} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
