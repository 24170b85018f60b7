import { useMemo } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useMember } from '@/hooks/useMember';
import { createMediaClient, type MediaClient } from '@/lib/media/mediaClient';

export function useMediaUploader(): Pick<MediaClient, 'uploadMedia' | 'transcribeClip'> {
  const adapters = useAdapters();
  const { session } = useMember();
  return useMemo(() => createMediaClient(adapters, session), [adapters, session]);
}
