import type { ImportItem } from '@core/imports/importItems';
import { useEffect, useRef, useState } from 'react';

import { useMember } from '@/hooks/useMember';
import { playSuccessHaptic } from '@/lib/haptics';
import { saveImportItems } from '@/lib/imports/importRecords';
import { showToast } from '@/lib/toasts';

export interface ImportSave {
  status: 'idle' | 'saving' | 'failed' | 'done';
  savedCount: number;
  /** After a failure, it continues from `savedCount`. */
  saveItems: () => Promise<void>;
}

export function useImportSave(items: readonly ImportItem[]): ImportSave {
  const { recordStore } = useMember();
  const controllerRef = useRef<AbortController>(null);
  const [status, setStatus] = useState<ImportSave['status']>('idle');
  const [savedCount, setSavedCount] = useState(0);

  // Saving stops with the screen, so that it cannot write to storage after a sign-out has cleared it.
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function saveItems(): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('saving');
    try {
      await saveImportItems(recordStore, items.slice(savedCount), {
        signal,
        onProgress: (itemCount) => setSavedCount(savedCount + itemCount),
      });
    } catch {
      setStatus('failed');
      return;
    }
    if (signal.aborted) {
      showToast({ message: 'Import stopped. Choose the same file again to add the rest.' });
      return;
    }
    playSuccessHaptic();
    setStatus('done');
  }

  return { status, savedCount, saveItems };
}
