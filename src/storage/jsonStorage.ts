import type { KeyValueStorage } from './keyValueStorage';

/** JSON values under one key prefix. */
export interface JsonStorage {
  listKeys: (keyPrefix: string) => Promise<string[]>;
  /** Returns null for a value that is missing or not valid JSON. */
  readValue: <Value>(key: string) => Promise<Value | null>;
  /** Omits each value that is missing or not valid JSON. */
  readValues: <Value>(keys: string[]) => Promise<Map<string, Value>>;
  writeValues: (entries: [key: string, value: unknown][]) => Promise<void>;
  removeValues: (keys: string[]) => Promise<void>;
  /** Removes every value and rejects later writes, so that a request in flight cannot restore any. */
  destroy: () => Promise<void>;
}

function parseJson<Value>(text: string | null): Value | null {
  try {
    return JSON.parse(text ?? 'null');
  } catch {
    return null;
  }
}

function createJsonStorage(storage: KeyValueStorage, prefix: string): JsonStorage {
  let isDestroyed = false;

  async function listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix + keyPrefix)).map((key) => key.slice(prefix.length));
  }

  async function readValues<Value>(keys: string[]): Promise<Map<string, Value>> {
    const values = new Map<string, Value>();
    if (keys.length === 0) return values;
    for (const [key, text] of await storage.multiGet(keys.map((key) => prefix + key))) {
      const value = parseJson<Value>(text);
      if (value !== null) values.set(key.slice(prefix.length), value);
    }
    return values;
  }

  async function removeValues(keys: string[]): Promise<void> {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
  }

  return {
    listKeys,
    readValues,
    removeValues,
    readValue: async <Value>(key: string) => (await readValues<Value>([key])).get(key) ?? null,
    async writeValues(entries) {
      if (isDestroyed) throw new Error(`Storage ${prefix} was destroyed`);
      if (entries.length > 0)
        await storage.multiSet(entries.map(([key, value]) => [prefix + key, JSON.stringify(value)]));
    },
    async destroy() {
      isDestroyed = true;
      await removeValues(await listKeys(''));
    },
  };
}

export function createMemberStorage(storage: KeyValueStorage, userId: string): JsonStorage {
  return createJsonStorage(storage, `quotient/members/${userId}/`);
}

/** For settings that belong to the phone and outlast a sign-out. */
export function createDeviceStorage(storage: KeyValueStorage): JsonStorage {
  return createJsonStorage(storage, 'quotient/device/');
}
