import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useProfile } from '@/hooks/useProfile';
import { usePushPermission } from '@/hooks/usePushPermission';
import { openSystemSettings } from '@/lib/systemSettings';

/** Shown while the member expects reminders that the phone may not deliver. */
export function ReminderNotice(): ReactElement | null {
  const { hasDoseReminders } = useProfile();
  const { permission, requestPermission } = usePushPermission();
  if (!hasDoseReminders || permission === null || permission === 'granted') return null;
  const isDenied = permission === 'denied';
  return (
    <ListCard>
      <ListRow
        icon={BellOff}
        iconColor="warning"
        title={isDenied ? 'Reminders are off' : 'Turn on reminders'}
        subtitle={isDenied ? 'Allow notifications in your phone’s settings' : 'Get a notification at each dose time'}
        onPress={isDenied ? openSystemSettings : requestPermission}
      />
    </ListCard>
  );
}
