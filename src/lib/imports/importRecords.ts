import { splitIntoChunks } from '@core/collections/lists';
import { createImportChanges } from '@core/imports/createImportChanges';
import { type ImportItem, selectNewItems } from '@core/imports/importItems';
import type { RecordChange } from '@core/records/entities';

import type { RecordStore } from '@/storage/recordStore';

const CHUNK_SIZE = 500;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Returns the items that were never imported. Hashing their ids is slow on a phone, so it runs in chunks. */
export async function findNewItems(recordStore: RecordStore, items: readonly ImportItem[]): Promise<ImportItem[]> {
  // Older records and their deletions are unknown until the history is loaded.
  await recordStore.loadHistory();
  const newItems: ImportItem[] = [];
  for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
    newItems.push(...selectNewItems(chunk, recordStore.getRecord));
    await yieldToEventLoop();
  }
  return newItems;
}

/**
 * Saves `items` in chunks until `signal` aborts, and reports the number of saved items after each chunk.
 * A workout is never split across chunks, so importing the file again after an interruption adds exactly the rest.
 */
export async function saveImportItems(
  recordStore: RecordStore,
  items: readonly ImportItem[],
  { signal, onProgress }: { signal: AbortSignal; onProgress: (savedCount: number) => void },
): Promise<void> {
  let changes: RecordChange[] = [];
  for (const [index, item] of items.entries()) {
    if (signal.aborted) return;
    changes.push(...createImportChanges(item));
    if (changes.length < CHUNK_SIZE && index < items.length - 1) continue;
    await recordStore.saveChanges(changes);
    changes = [];
    onProgress(index + 1);
    await yieldToEventLoop();
  }
}
