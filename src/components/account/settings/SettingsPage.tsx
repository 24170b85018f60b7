import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';

export function SettingsPage({
  title,
  footer,
  children,
}: PropsWithChildren<{ title: string; footer?: ReactNode }>): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <ScreenScroll>{children}</ScreenScroll>
    </Screen>
  );
}
