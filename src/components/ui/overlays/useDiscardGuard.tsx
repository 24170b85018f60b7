import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuard {
  /** Render this in the screen. */
  discardSheet: ReactElement;
  /** Call it after a save, before leaving the screen. */
  allowLeaving: () => void;
}

/** Asks before unsaved input is lost to the close button, a back swipe or the Android back button. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardInput(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
    discardSheet: (
      <ConfirmSheet
        visible={blockedAction !== null}
        title="Discard your changes?"
        message="What you entered here hasn’t been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardInput}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
