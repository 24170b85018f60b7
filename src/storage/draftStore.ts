import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStorage } from './jsonStorage';

const KEY_PREFIX = 'drafts/';

/** Small unsynced values, such as unfinished input, that survive a restart. */
export interface DraftStore {
  state: StoreApi<Record<string, unknown>>;
  /** Updates `state` at once, then persists the value. Null removes it. */
  setDraft: (name: string, value: unknown) => Promise<void>;
}

export async function openDraftStore(storage: JsonStorage): Promise<DraftStore> {
  const storedDrafts = await storage.readValues(await storage.listKeys(KEY_PREFIX));
  const state = createStore(() =>
    Object.fromEntries([...storedDrafts].map(([key, value]) => [key.slice(KEY_PREFIX.length), value])),
  );
  return {
    state,
    setDraft(name, value) {
      state.setState({ [name]: value });
      return value === null
        ? storage.removeValues([KEY_PREFIX + name])
        : storage.writeValues([[KEY_PREFIX + name, value]]);
    },
  };
}
