import Pill from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { closeScreen } from '@/lib/navigation';

export function MissingIntakeScreen({ isModal }: { isModal?: boolean }): ReactElement {
  return (
    <Screen header={<ScreenHeader isModal={isModal} title="Supplements and meds" />}>
      <ScreenScroll>
        <EmptyState
          icon={Pill}
          color="intake"
          title="No longer on your list"
          message="This item was deleted, perhaps on another phone."
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      </ScreenScroll>
    </Screen>
  );
}
