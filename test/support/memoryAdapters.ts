import type { TokenStore } from '@/lib/adapters/tokenStore';
import type { Credentials } from '@/lib/auth/session';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  let remainingWriteCount = Infinity;
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(entries) {
      if (remainingWriteCount <= 0) throw new Error('database or disk is full');
      remainingWriteCount -= 1;
      for (const [key, value] of entries) values.set(key, value);
    },
  };
  return {
    ...storage,
    values,
    /** Makes every write fail after `writeCount` more. */
    limitWrites(writeCount: number) {
      remainingWriteCount = writeCount;
    },
  };
}

export function createMemoryTokenStore(initialCredentials: Credentials | null): TokenStore {
  let credentials = initialCredentials;
  return {
    loadCredentials: async () => credentials,
    async saveCredentials(nextCredentials) {
      credentials = nextCredentials;
    },
    async clearCredentials() {
      credentials = null;
    },
  };
}
