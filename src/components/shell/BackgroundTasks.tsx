import type { ReactElement } from 'react';

import { useIsOnboarded } from '@/hooks/account/useSubscriptionStatus';
import { useTimeZoneUpdate } from '@/hooks/account/useTimeZoneUpdate';
import { useHealthImport } from '@/hooks/body/useHealthImport';
import { useScheduledMessages } from '@/hooks/coach/useScheduledMessages';
import { useCommonFoodsRefresh } from '@/hooks/food/useCommonFoodsRefresh';
import { useDoseReminders } from '@/hooks/intakes/useDoseReminders';
import { useSessionExpiry } from '@/hooks/training/useSessionExpiry';
import { useNotificationRouting } from '@/hooks/useNotificationRouting';

function OnboardedTasks(): null {
  useNotificationRouting();
  useDoseReminders();
  useCommonFoodsRefresh();
  useHealthImport();
  useSessionExpiry();
  useScheduledMessages();
  useTimeZoneUpdate();
  return null;
}

/** Runs the effects that belong to no screen. It renders nothing, so their updates rerender no screen. */
export function BackgroundTasks(): ReactElement | null {
  return useIsOnboarded() ? <OnboardedTasks /> : null;
}
