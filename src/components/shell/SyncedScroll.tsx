import type { PropsWithChildren, ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTheme } from '@/theme/themeContext';

/** A `ScreenScroll` that syncs on pull to refresh. */
export function SyncedScroll({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const refreshProps = usePullToRefresh();
  return (
    <ScreenScroll refreshControl={<RefreshControl {...refreshProps} tintColor={colors.textTertiary} />}>
      {children}
    </ScreenScroll>
  );
}
