import { router } from 'expo-router';

/** Returns to the tabs after logging, past every screen that led to the log. */
export function closeFoodScreens(): void {
  if (router.canDismiss()) router.dismissAll();
  else router.replace('/food');
}
