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

  return useAsyncAction(async (format) => {
    if (!(await syncEngine.syncNow())) {
      const { failure } = syncEngine.state.getState();
      throw new ApiError(
        failure === 'network' ? NETWORK_ERROR_CODE : 'sync_failed',
        null,
        `Sync before the export had a ${failure} failure`,
      );
    }
    const { extension, mediaType } = FILE_TYPES[format];
    const file = await fileStore.downloadFile({
      url: `${apiUrl}/export?format=${format}`,
      // The sync above has just refreshed an expired token.
      headers: session.getAuthorizationHeaders(),
      fileName: `quotient-${today}.${extension}`,
      mediaType,
    });
    await fileStore.shareFile(file);
  });
}
