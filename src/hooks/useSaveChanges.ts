import type { RecordChange } from '@core/records/entities';
import { useCallback } from 'react';

import { playSuccessHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toasts';
import type { RecordStore } from '@/storage/recordStore';

import { useMember } from './useMember';

export const STORAGE_FULL_MESSAGE = 'Couldn’t save. Free up some space on your phone and try again.';

/** Resolves with false after telling the member that nothing was saved; the caller then keeps its input on screen. */
export type SaveChanges = (changes: readonly RecordChange[], undoMessage?: string) => Promise<boolean>;

function invertChange(recordStore: RecordStore, change: RecordChange): RecordChange {
  const previousVersion = recordStore.getRecord(change.entity, change.record.id);
  if (!previousVersion) return { ...change, isDeleted: true };
  return {
    entity: change.entity,
    record: previousVersion,
    isDeleted: previousVersion.deletedAt !== null,
  } as RecordChange;
}

async function saveOrReportFailure(recordStore: RecordStore, changes: readonly RecordChange[]): Promise<boolean> {
  try {
    await recordStore.saveChanges(changes);
    return true;
  } catch {
    showToast({ message: STORAGE_FULL_MESSAGE });
    return false;
  }
}

/** Returns the function that creates, edits and deletes records. With `undoMessage`, it confirms with a haptic and offers Undo. */
export function useSaveChanges(): SaveChanges {
  const { recordStore } = useMember();
  return useCallback(
    async (changes, undoMessage) => {
      const inverseChanges = changes.map((change) => invertChange(recordStore, change));
      const isSaved = await saveOrReportFailure(recordStore, changes);
      if (isSaved && undoMessage) {
        playSuccessHaptic();
        showToast({
          message: undoMessage,
          action: { label: 'Undo', onPress: () => void saveOrReportFailure(recordStore, inverseChanges) },
        });
      }
      return isSaved;
    },
    [recordStore],
  );
}
