import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { useProfile } from '../useProfile';
import { useSaveChanges } from '../useSaveChanges';

/** Saves the phone's time zone in the profile. A pulled profile triggers no save, so two phones cannot loop. */
export function useTimeZoneUpdate(): void {
  const profile = useProfile();
  const saveChanges = useSaveChanges();
  const [{ timeZone }] = useCalendars();

  const saveTimeZone = useEffectEvent((tz: string | null) => {
    if (!tz || tz === profile.tz) return;
    // Backdated, so that it loses to a profile edit that this phone has not pulled yet.
    void saveChanges([{ entity: 'profiles', record: { ...profile, tz }, updatedAt: profile.updatedAt }]);
  });
  useEffect(() => saveTimeZone(timeZone), [timeZone]);
}
