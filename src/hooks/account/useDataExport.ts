import { ApiError, NETWORK_ERROR_CODE } from '@/lib/api/apiError';

import { useAdapters } from '../useAdapters';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useMember } from '../useMember';
import { useToday } from '../useNow';

const FILE_TYPES = {
  csv: { extension: 'zip', mediaType: 'application/zip' },
  json: { extension: 'json', mediaType: 'application/json' },
};

export type ExportFormat = keyof typeof FILE_TYPES;

/** Flushes the queue, downloads the export and opens the share sheet. */
export function useDataExport(): AsyncAction<[format: ExportFormat]> {
  const { apiUrl, fileStore } = useAdapters();
  const { session, syncEngine } = useMember();
  const today = useToday();

  function createSyncError(): ApiError {
    if (session.state.getState().status === 'expired')
      return new ApiError('unauthorized', 401, 'The session has expired');
    const { failure } = syncEngine.state.getState();
    const code = failure === 'network' ? NETWORK_ERROR_CODE : 'sync_failed';
    return new ApiError(code, null, `Sync before the export had a ${failure} failure`);
  }

  return useAsyncAction(async (format) => {
    if (!(await syncEngine.syncNow())) throw createSyncError();
    const { extension, mediaType } = FILE_TYPES[format];
    const download = fileStore.downloadFile({
      url: `${apiUrl}/export?format=${format}`,
      // The sync above has just refreshed an expired token.
      headers: session.getAuthorizationHeaders(),
      fileName: `quotient-${today}.${extension}`,
      mediaType,
    });
    const file = await download.catch((error: unknown) => {
      throw new ApiError('download_failed', null, `The export download failed: ${String(error)}`);
    });
    await fileStore.shareFile(file);
  });
}
