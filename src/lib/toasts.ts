import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  toastStore.setState({ toast: null });
}

/** Shows `toast` on the focused screen, in place of any other. It outlasts a screen change. */
export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  toastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
