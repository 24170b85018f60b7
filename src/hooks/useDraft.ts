import { useCallback } from 'react';
import { useStore } from 'zustand';

import { showToast } from '@/lib/toasts';

import { useMember } from './useMember';
import { STORAGE_FULL_MESSAGE } from './useSaveChanges';

/** Like `useState`, for a small JSON value that screens share by `name` and that survives a restart. Null removes it. */
export function useDraft<Value>(name: string): [Value | null, (value: Value | null) => void] {
  const { draftStore } = useMember();
  const draft = useStore(draftStore.state, (drafts) => (drafts[name] ?? null) as Value | null);
  const setDraft = useCallback(
    (value: Value | null) => {
      draftStore.setDraft(name, value).catch(() => showToast({ message: STORAGE_FULL_MESSAGE }));
    },
    [draftStore, name],
  );
  return [draft, setDraft];
}
