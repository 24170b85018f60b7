import { setImmediate } from 'node:timers/promises';

import { splitIntoChunks } from '@core/collections/lists';
import type { ImportPreview } from '@core/records/schemas/importPreview';

const CHUNK_ITEM_COUNT = 100;

/**
 * Returns `preview` as JSON. One `JSON.stringify` call on a large preview would block the event loop and double the
 * heap in use, so lists are serialized in chunks into buffers, which are outside the heap.
 */
export async function serializePreview({
  workouts,
  foodEntries,
  weights,
  ...otherFields
}: ImportPreview): Promise<Buffer> {
  const buffers = [Buffer.from(JSON.stringify(otherFields).slice(0, -1))];
  for (const [name, items] of Object.entries<object[]>({ workouts, foodEntries, weights })) {
    buffers.push(Buffer.from(`,"${name}":[`));
    for (const [index, chunk] of splitIntoChunks(items, CHUNK_ITEM_COUNT).entries()) {
      buffers.push(Buffer.from((index > 0 ? ',' : '') + JSON.stringify(chunk).slice(1, -1)));
      await setImmediate();
    }
    buffers.push(Buffer.from(']'));
  }
  return Buffer.concat([...buffers, Buffer.from('}')]);
}
