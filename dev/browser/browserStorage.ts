import { delMany, getMany, keys, setMany } from 'idb-keyval';

import type { TokenStore } from '@/lib/adapters/tokenStore';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

const CREDENTIALS_KEY = 'quotient-dev:credentials';

/** Uses IndexedDB, because local storage holds only about 5 MB. */
export const browserKeyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  async multiGet(requestedKeys) {
    const values = await getMany<string>(requestedKeys);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries),
  multiRemove: (removedKeys) => delMany(removedKeys),
};

export const browserTokenStore: TokenStore = {
  loadCredentials: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  saveCredentials: async (credentials) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clearCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};
