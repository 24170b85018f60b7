import type { JsonStorage } from './jsonStorage';

const FORMAT_VERSION_KEY = 'format-version';

type StorageMigration = (storage: JsonStorage) => Promise<void>;

/** The migration at index N converts format version N + 1 to N + 2. Each must be safe to run twice. */
const STORAGE_MIGRATIONS: StorageMigration[] = [];

/** Brings a member's storage to the current format. Storage from a later release is left untouched and rejected. */
export async function migrateStorage(storage: JsonStorage, migrations = STORAGE_MIGRATIONS): Promise<void> {
  const currentVersion = migrations.length + 1;
  const storedVersion = await storage.readValue<number>(FORMAT_VERSION_KEY);
  if (storedVersion === null) return storage.writeValues([[FORMAT_VERSION_KEY, currentVersion]]);
  if (storedVersion > currentVersion)
    throw new Error(`Storage format ${storedVersion} is newer than the supported format ${currentVersion}`);

  for (const [index, migrate] of migrations.slice(storedVersion - 1).entries()) {
    await migrate(storage);
    await storage.writeValues([[FORMAT_VERSION_KEY, storedVersion + index + 1]]);
  }
}
