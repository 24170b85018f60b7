import type { RecordChange } from '@core/records/entities';
import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { useDiscardGuard } from '@/components/ui/overlays/useDiscardGuard';
import { closeScreen } from '@/lib/navigation';

import { useSaveChanges } from '../useSaveChanges';

interface EditorExit {
  /** Stays on the screen when the save fails. */
  saveAndClose: (change: RecordChange, undoMessage?: string, leaveScreen?: () => void) => Promise<void>;
  /** Render this in the screen. */
  discardSheet: ReactElement;
}

/** The two ways out of an editor: saving its record, or confirming that `hasEdits` may be discarded. */
export function useSaveAndClose(hasEdits: boolean): EditorExit {
  const saveChanges = useSaveChanges();
  const navigation = useNavigation();
  const { discardSheet, allowLeaving } = useDiscardGuard(hasEdits);
  return {
    discardSheet,
    async saveAndClose(change, undoMessage, leaveScreen = closeScreen) {
      if (!navigation.isFocused() || !(await saveChanges([change], undoMessage))) return;
      allowLeaving();
      leaveScreen();
    },
  };
}
