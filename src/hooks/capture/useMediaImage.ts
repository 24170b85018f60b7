import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useMember } from '@/hooks/useMember';
import { useIsOffline } from '@/hooks/useSyncStatus';
import { createMediaClient } from '@/lib/media/mediaClient';

/** Uploaded media never changes, so each image is downloaded once while the app runs. */
const downloadedUrisByMediaId = new Map<string, string>();

/** Returns the local copy of an uploaded image. A failed download is repeated when the connection returns. */
export function useMediaImage(mediaId: string): { uri: string | null; hasFailed: boolean } {
  const adapters = useAdapters();
  const { session } = useMember();
  const isOffline = useIsOffline();
  const [outcome, setOutcome] = useState<{ mediaId: string; hasFailed: boolean } | null>(null);

  useEffect(() => {
    if (downloadedUrisByMediaId.has(mediaId)) return;
    createMediaClient(adapters, session)
      .downloadImage(mediaId)
      .then(({ uri }) => {
        downloadedUrisByMediaId.set(mediaId, uri);
        setOutcome({ mediaId, hasFailed: false });
      })
      .catch(() => setOutcome({ mediaId, hasFailed: true }));
  }, [adapters, session, mediaId, isOffline]);

  return {
    uri: downloadedUrisByMediaId.get(mediaId) ?? null,
    hasFailed: outcome?.mediaId === mediaId && outcome.hasFailed,
  };
}
