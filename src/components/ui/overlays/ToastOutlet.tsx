import { type ReactElement, useEffect, useId } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { createStore, useStore } from 'zustand';

import { dismissToast, toastStore } from '@/lib/toasts';
import { createThemedStyles } from '@/theme/themeContext';
import { DURATIONS_MS, GUTTER, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { Touchable } from '../controls/Touchable';
import { Text } from '../Text';

/** The mounted outlets, oldest first. Only the last shows the toast, so that an open sheet does not cover it. */
const outletStore = createStore<{ outletIds: string[] }>(() => ({ outletIds: [] }));

function useIsTopOutlet(): boolean {
  const outletId = useId();
  useEffect(() => {
    outletStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () => outletStore.setState(({ outletIds }) => ({ outletIds: outletIds.filter((id) => id !== outletId) }));
  }, [outletId]);
  return useStore(outletStore, ({ outletIds }) => outletIds.at(-1) === outletId);
}

interface ToastOutletProps {
  bottomInset: number;
  /** Lifts the toast above the keyboard, in a parent that the keyboard does not shrink. */
  avoidsKeyboard?: boolean;
}

export function ToastOutlet({ bottomInset, avoidsKeyboard = false }: ToastOutletProps): ReactElement | null {
  const styles = useStyles();
  const isTopOutlet = useIsTopOutlet();
  const toast = useStore(toastStore, (state) => state.toast);
  if (!toast || !isTopOutlet) return null;

  const { message, action } = toast;
  function runAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      enabled={avoidsKeyboard}
      offset={{ opened: bottomInset }}
      style={[styles.outlet, { bottom: bottomInset + 8 }]}
    >
      <Animated.View
        key={message}
        role="status"
        entering={FadeInDown.duration(DURATIONS_MS.medium)}
        style={styles.toast}
      >
        <Text variant="label" color="textInverse" fill style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="button" color="textInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outlet: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px #10181940',
  },
  message: { paddingHorizontal: GUTTER, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: GUTTER },
}));
