import type { ReactElement } from 'react';

import { MissingFoodScreen } from '@/components/food/MissingFoodScreen';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';

export function MissingRecipeScreen({ isLoading }: { isLoading: boolean }): ReactElement {
  if (!isLoading) return <MissingFoodScreen title="Recipe" message="This recipe was deleted." />;
  return (
    <Screen header={<ScreenHeader title="Recipe" />}>
      <ScreenScroll>
        <Skeleton height={320} />
      </ScreenScroll>
    </Screen>
  );
}
