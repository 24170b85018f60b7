import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { useIsHistoryLoaded } from '@/hooks/useRecords';
import { closeScreen } from '@/lib/navigation';

/** Stands in for an editor whose record or draft does not exist, or has not loaded yet. */
export function MissingFoodScreen({ title, message }: { title: string; message: string }): ReactElement {
  const isHistoryLoaded = useIsHistoryLoaded();
  return (
    <Screen header={<ScreenHeader isModal title={title} />}>
      <ScreenScroll>
        {isHistoryLoaded ? (
          <EmptyState
            icon={SearchX}
            title="No longer here"
            message={message}
            action={{ label: 'Go back', onPress: closeScreen }}
          />
        ) : (
          <Skeleton height={120} />
        )}
      </ScreenScroll>
    </Screen>
  );
}
