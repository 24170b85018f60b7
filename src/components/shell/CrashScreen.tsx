import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { Button } from '@/components/ui/controls/Button';
import { ThemeContext } from '@/theme/themeContext';
import { THEMES } from '@/theme/tokens';

import { StatusPage } from './StatusPage';

/** Replaces the app after an uncaught render error, so it depends on none of the app's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeContext value={theme}>
      <StatusPage
        title="Something went wrong"
        message="Everything you logged is still on this phone. If this keeps happening, check for an update."
      >
        <Button label="Try again" onPress={retry} />
      </StatusPage>
    </ThemeContext>
  );
}
