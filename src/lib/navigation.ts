import { type NativeStackNavigationOptions, router } from 'expo-router';

/** Leaves the current screen. A screen opened by a link or a notification has no history, and goes to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Routes in a `(modals)` directory slide up; the others push from the side. Both stay in one stack, so either can open the other. */
export function getStackOptions({ route }: { route: { name: string } }): NativeStackNavigationOptions {
  const isModal = route.name.startsWith('(modals)/');
  return {
    headerShown: false,
    animation: isModal ? 'slide_from_bottom' : 'default',
    animationDuration: 250,
    gestureEnabled: !isModal,
  };
}
