import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';

import type { JsonStorage } from '@/storage/jsonStorage';

import { ThemeContext } from './themeContext';
import { THEMES } from './tokens';

const APPEARANCE_KEY = 'appearance';

export type Appearance = 'system' | 'light' | 'dark';
type AppearanceSetting = [Appearance, (appearance: Appearance) => Promise<void>];

const AppearanceContext = createContext<AppearanceSetting | null>(null);

export function useAppearance(): AppearanceSetting {
  const setting = use(AppearanceContext);
  if (!setting) throw new Error('useAppearance requires an AppearanceProvider');
  return setting;
}

export function AppearanceProvider({
  deviceStorage,
  children,
}: PropsWithChildren<{ deviceStorage: JsonStorage }>): ReactElement | null {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [appearance, setAppearance] = useState<Appearance | null>(null);

  useEffect(() => {
    deviceStorage.readValue<Appearance>(APPEARANCE_KEY).then(
      (storedAppearance) => setAppearance(storedAppearance ?? 'system'),
      () => setAppearance('system'),
    );
  }, [deviceStorage]);

  const setting = useMemo((): AppearanceSetting => {
    function saveAppearance(nextAppearance: Appearance): Promise<void> {
      setAppearance(nextAppearance);
      return deviceStorage.writeValues([[APPEARANCE_KEY, nextAppearance]]);
    }
    return [appearance ?? 'system', saveAppearance];
  }, [appearance, deviceStorage]);

  if (!appearance) return null;
  return (
    <AppearanceContext value={setting}>
      <ThemeContext value={THEMES[appearance === 'system' ? systemScheme : appearance]}>{children}</ThemeContext>
    </AppearanceContext>
  );
}
