import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';

/** The frame that every step of an import shares. */
export function ImportPage({ footer, children }: PropsWithChildren<{ footer: ReactNode }>): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Import history" isModal />} footer={footer}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
