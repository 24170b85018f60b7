import { useCallback, useState } from 'react';

import type { HealthAvailability } from '@/lib/adapters/healthStore';
import { HEALTH_CONNECTION_NAME, type HealthConnection } from '@/lib/body/healthConnection';

import { useAdapters } from '../useAdapters';
import { useDraft } from '../useDraft';
import { useForegroundEffect } from '../useForegroundEffect';

export function useHealthConnection(): { connection: HealthConnection | null; disconnectStore: () => void } {
  const [connection, setConnection] = useDraft<HealthConnection>(HEALTH_CONNECTION_NAME);
  return { connection, disconnectStore: () => setConnection(null) };
}

/** Returns null while loading. It is checked again when the member returns from installing the store. */
export function useHealthAvailability(): HealthAvailability | null {
  const { healthStore } = useAdapters();
  const [availability, setAvailability] = useState<HealthAvailability | null>(null);
  useForegroundEffect(
    useCallback(
      () => healthStore.getAvailability().then(setAvailability, () => setAvailability('unavailable')),
      [healthStore],
    ),
  );
  return availability;
}
