import { openSettings } from 'expo-linking';

import { showToast } from './toasts';

/** Opens the app's page in the system settings, where a refused permission can be granted. */
export async function openSystemSettings(): Promise<void> {
  await openSettings().catch(() => showToast({ message: 'Open your phone’s settings and choose Quotient.' }));
}
