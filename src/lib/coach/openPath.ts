import { router } from 'expo-router';

const TAB_PATH_PATTERN = /^\/(?:food|training|body)(?:\?|$)/;

/** Opens the screen behind a card. From above the tabs, a tab is reached by going back, so that the stack holds them once. */
export function openPath(path: string): void {
  if (TAB_PATH_PATTERN.test(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
