import { type NativeStackNavigationOptions, router } from 'expo-router';

const TAB_ROUTE_PATTERN = /^\/(?:food|training|body|coach)?(?:\?|$)/;

/** Leaves the current screen. A screen opened by a link or a notification has no history, and goes to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens any route. From above the tabs, a tab is reached by going back: `navigate` would push the tabs a second time. */
export function openRoute(route: string): void {
  if (TAB_ROUTE_PATTERN.test(route) && router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

/** Routes in a `(modals)` directory slide up; the others push from the side. Both stay in one stack, so either can open the other. */
export function getStackOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  const isModal = route.name.includes('(modals)/');
  return {
    headerShown: false,
    animation: isModal ? 'slide_from_bottom' : 'default',
    animationDuration: 250,
    gestureEnabled: !isModal,
  };
}
