import type { Profile } from '@core/records/schemas/profile';

import { useRecords } from './useRecords';

/** Returns the member's profile. Every route but onboarding is guarded by its existence. */
export function useProfile(): Profile {
  const [profile] = useRecords('profiles');
  if (!profile) throw new Error('useProfile was called before onboarding saved the profile');
  return profile;
}
