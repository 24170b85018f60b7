import type { Profile } from '@core/records/schemas/profile';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { TimeChip } from '@/components/ui/controls/DateTimeChips';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Notice } from '@/components/ui/feedback/Notice';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';
import { usePushPermission } from '@/hooks/usePushPermission';
import { DEFAULT_MORNING_TIME } from '@/lib/account/profileAnswers';
import { openSystemSettings } from '@/lib/systemSettings';

import { SettingsPage } from './SettingsPage';

export function ReminderSettings(): ReactElement {
  const { morningMessageTime, hasDoseReminders, showsIntakeNamesInReminders } = useProfile();
  const updateProfile = useUpdateProfile();
  const { permission, requestPermission } = usePushPermission();

  async function switchReminder(isOn: boolean, fields: Partial<Profile>): Promise<void> {
    await updateProfile(fields);
    if (isOn) await requestPermission();
  }

  return (
    <SettingsPage title="Reminders">
      {permission === 'denied' && (
        <Notice
          icon={BellOff}
          color="warning"
          title="Notifications are off"
          message="No reminder can appear until you allow them in your phone’s settings."
          action={{ label: 'Open phone settings', onPress: openSystemSettings }}
        />
      )}
      {permission === 'undetermined' && (
        <Notice
          icon={Bell}
          message="Reminders need your permission before they can appear."
          action={{ label: 'Allow notifications', onPress: requestPermission }}
        />
      )}
      <Section title="Coach">
        <ListCard>
          <SwitchRow
            title="Morning message"
            subtitle="A notification when your day’s note is ready"
            value={morningMessageTime !== null}
            onChange={(isOn) => switchReminder(isOn, { morningMessageTime: isOn ? DEFAULT_MORNING_TIME : null })}
          />
          {morningMessageTime !== null && (
            <ListRow
              title="Time"
              control={
                <TimeChip
                  label="Morning message time"
                  value={morningMessageTime}
                  onChange={(time) => updateProfile({ morningMessageTime: time })}
                />
              }
            />
          )}
        </ListCard>
      </Section>
      <Section title="Supplements and meds">
        <ListCard>
          <SwitchRow
            title="Dose reminders"
            subtitle="At each time in an item’s schedule"
            value={hasDoseReminders}
            onChange={(isOn) => switchReminder(isOn, { hasDoseReminders: isOn })}
          />
          {hasDoseReminders && (
            <SwitchRow
              title="Show names on the lock screen"
              subtitle="Anyone who sees your phone could read them"
              value={showsIntakeNamesInReminders}
              onChange={(isOn) => updateProfile({ showsIntakeNamesInReminders: isOn })}
            />
          )}
        </ListCard>
      </Section>
    </SettingsPage>
  );
}
