import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { DURATIONS_MS } from '@/theme/tokens';

/** Lets an overlay tell the overlay around it, if any, that it is covered. */
const ParentOverlayContext = createContext<((isCovered: boolean) => void) | null>(null);

const lastDismissal = { timeMs: 0 };

/** iOS drops a presentation that starts during a dismissal, as when one sheet replaces another. */
function useCanPresent(): boolean {
  const [canPresent, setCanPresent] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const isDismissalRecent = Date.now() - lastDismissal.timeMs < DURATIONS_MS.fast;
    const timer = setTimeout(() => setCanPresent(true), isDismissalRecent ? DURATIONS_MS.fast : 0);
    return () => {
      clearTimeout(timer);
      lastDismissal.timeMs = Date.now();
    };
  }, []);
  return canPresent;
}

interface OverlayProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  /** Called by the Android back button. */
  onClose: () => void;
}

/** A transparent layer over the whole window, shown while it is mounted. Use it in place of `Modal`; overlays may nest. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const setIsParentCovered = use(ParentOverlayContext);
  const [isCovered, setIsCovered] = useState(false);
  const canPresent = useCanPresent();
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  const content = (
    <ParentOverlayContext value={setIsCovered}>
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </ParentOverlayContext>
  );
  // When two nested modals unmount together, iOS dismisses only the inner one, and the outer one blocks every touch.
  if (Platform.OS === 'ios' && setIsParentCovered) return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      visible={canPresent}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}
