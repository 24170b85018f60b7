import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/theme/themeContext';
import { GUTTER } from '@/theme/tokens';

import { ToastOutlet } from '../overlays/ToastOutlet';

/** Tells `ScreenScroll` what covers the bottom of the screen. */
export const ScreenInsetsContext = createContext({ footerHeight: 0, contentInset: 0 });

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** The tab bar then covers the bottom inset. */
  isTab?: boolean;
  /** Shrinks the content when the keyboard opens. Use it with a virtualized list; `ScreenScroll` needs none. */
  resizesForKeyboard?: boolean;
}

/** The frame of every screen: background, safe areas, header, footer and toast. */
export function Screen({
  header,
  footer,
  isTab = false,
  resizesForKeyboard = false,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]} aria-hidden={!isFocused}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={resizesForKeyboard}
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        {header}
        <View style={styles.fill}>
          <ScreenInsetsContext value={{ footerHeight, contentInset: footer ? 0 : bottomInset }}>
            {children}
          </ScreenInsetsContext>
          {isFocused && <ToastOutlet bottomInset={footer ? 0 : bottomInset} avoidsKeyboard={!resizesForKeyboard} />}
        </View>
        {footer ? (
          <KeyboardStickyView enabled={!resizesForKeyboard && !isTab} offset={{ opened: bottomInset }}>
            <View
              style={[styles.footer, { paddingBottom: bottomInset + (isTab ? 4 : 12) }]}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </KeyboardStickyView>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: {
    gap: 8,
    paddingTop: 8,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
