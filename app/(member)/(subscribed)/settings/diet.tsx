import type { ReactElement } from 'react';

import { DietFields } from '@/components/account/profile/choiceFields';
import { SettingsPage } from '@/components/account/settings/SettingsPage';
import { useProfile, useUpdateProfile } from '@/hooks/useProfile';

export default function DietSettingsRoute(): ReactElement {
  return (
    <SettingsPage title="Diet and allergies">
      <DietFields values={useProfile()} onChange={useUpdateProfile()} />
    </SettingsPage>
  );
}
