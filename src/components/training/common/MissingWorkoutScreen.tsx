import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { closeScreen } from '@/lib/navigation';

/** Stands in for a workout that is still loading or was deleted. */
export function MissingWorkoutScreen(): ReactElement {
  const isHistoryLoaded = useIsHistoryLoaded();
  return (
    <Screen header={<ScreenHeader title="Workout" />}>
      <ScreenScroll>
        {isHistoryLoaded ? (
          <EmptyState
            icon={SearchX}
            title="This workout is gone"
            message="It was deleted, here or on another phone."
            action={{ label: 'Go back', onPress: closeScreen }}
          />
        ) : (
          <Skeleton height={280} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
