import { v5 as createNameBasedUuid } from 'uuid';

const RECORD_ID_NAMESPACE = '7c1f0c52-5d0b-4a53-9f55-3b6a1d0e8c47';

/** Returns the same UUID for the same `keyParts` on every device, which makes imports and seeds idempotent. */
export function deriveRecordId(...keyParts: (string | number)[]): string {
  return createNameBasedUuid(JSON.stringify(keyParts), RECORD_ID_NAMESPACE);
}
