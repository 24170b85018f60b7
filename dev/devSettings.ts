import { Platform } from 'react-native';

/**
 * Reads a setting of the fakes from the browser preview's local storage: `quotient-dev:billing` = `expired`.
 * On a phone every setting has its default.
 */
export function readDevSetting(name: string): string | null {
  return Platform.OS === 'web' ? localStorage.getItem(`quotient-dev:${name}`) : null;
}

/** Publishes a fake's state under the same prefix, where a developer or an end-to-end test can read it. */
export function writeDevSetting(name: string, value: string): void {
  if (Platform.OS === 'web') localStorage.setItem(`quotient-dev:${name}`, value);
}
