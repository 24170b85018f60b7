import type { Profile } from '@core/records/schemas/profile';

import { useRecords } from './useRecords';
import { useSaveChanges } from './useSaveChanges';

/** Returns the member's profile, which exists in every route under `(subscribed)`. */
export function useProfile(): Profile {
  const [profile] = useRecords('profiles');
  if (!profile) throw new Error('useProfile was called before onboarding saved the profile');
  return profile;
}

export function useUpdateProfile(): (fields: Partial<Profile>) => Promise<boolean> {
  const profile = useProfile();
  const saveChanges = useSaveChanges();
  return (fields) => saveChanges([{ entity: 'profiles', record: { ...profile, ...fields } }]);
}
