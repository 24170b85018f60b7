import { type ImportItem, listImportItems } from '@core/imports/importItems';
import { MAX_IMPORT_BYTES } from '@core/imports/importOptions';

import type { Adapters } from '@/lib/adapters/adapters';
import { ApiError } from '@/lib/api/apiError';
import type { ApiSchemas } from '@/lib/api/apiTypes';
import type { paths } from '@/lib/api/generated/schema';
import type { Member } from '@/lib/auth/member';

import { findNewItems } from './importRecords';
import type { ImportFile } from './pickImportFile';

type PreviewForm = NonNullable<paths['/imports/preview']['post']['requestBody']>['content']['multipart/form-data'];

/** The member's answers on how the file writes dates and numbers. */
export type FileNotation = Omit<PreviewForm, 'file'>;

export interface FileContent extends Pick<ApiSchemas['ImportPreview'], 'source' | 'skippedRows' | 'skippedRowCount'> {
  /** Includes the items that were imported before. */
  itemCount: number;
  newItems: ImportItem[];
}

/** Has the server parse `file`, and compares the result with the member's records. It saves nothing. */
export async function readImportFile(
  { apiUrl, fileStore }: Adapters,
  { session, syncEngine, recordStore }: Member,
  { file, notation, onProgress }: { file: ImportFile; notation: FileNotation; onProgress: (fraction: number) => void },
): Promise<FileContent> {
  if ((file.byteCount ?? 0) > MAX_IMPORT_BYTES) {
    throw new ApiError('file_too_large', null, `byteCount ${file.byteCount} exceeds ${MAX_IMPORT_BYTES}`);
  }
  const { body } = await session.sendAuthorized((headers) =>
    fileStore.uploadFile(file, { url: `${apiUrl}/imports/preview`, headers, fields: notation, onProgress }),
  );
  const preview: ApiSchemas['ImportPreview'] = JSON.parse(body);
  const items = listImportItems(preview);
  // Another phone may have imported the same file.
  await syncEngine.syncNow();
  const { source, skippedRows, skippedRowCount } = preview;
  return {
    source,
    skippedRows,
    skippedRowCount,
    itemCount: items.length,
    newItems: await findNewItems(recordStore, items),
  };
}
