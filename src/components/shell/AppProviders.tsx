import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { AccountManagerContext } from '@/hooks/useAccountManager';
import { useAdapters } from '@/hooks/useAdapters';
import type { Adapters } from '@/lib/adapters/adapters';
import { type AccountManager, createAccountManager } from '@/lib/auth/accountManager';
import { dismissToast } from '@/lib/toasts';
import { createDeviceStorage } from '@/storage/jsonStorage';
import { AppearanceProvider } from '@/theme/AppearanceProvider';
import { FONT_SOURCES } from '@/theme/fonts';
import { useTheme } from '@/theme/themeContext';

function createAppAccountManager(adapters: Adapters): AccountManager {
  return createAccountManager({
    ...adapters,
    getDeviceNow: () => new Date(),
    async clearDeviceData() {
      dismissToast();
      await Promise.all([
        adapters.push.cancelAll(),
        adapters.fileStore.deleteAllFiles(),
        adapters.locationTracker.discardTrack(),
      ]);
    },
  });
}

/** Colors the area behind a screen transition. */
function NavigationThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}

/** Keeps the splash screen up until the fonts and the stored member are loaded. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  const adapters = useAdapters();
  const [accountManager] = useState(() => createAppAccountManager(adapters));
  const [deviceStorage] = useState(() => createDeviceStorage(adapters.keyValueStorage));
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = useStore(accountManager.state, (state) => state.isRestored) && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    accountManager.restoreMember().catch(setRestoreError);
  }, [accountManager]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (restoreError) throw restoreError;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppearanceProvider deviceStorage={deviceStorage}>
          <NavigationThemeProvider>
            <AccountManagerContext value={accountManager}>{isReady && children}</AccountManagerContext>
          </NavigationThemeProvider>
        </AppearanceProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
