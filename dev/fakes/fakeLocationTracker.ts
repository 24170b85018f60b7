import type { LocationTracker } from '@/lib/adapters/locationTracker';

export function createFakeLocationTracker(): LocationTracker {
  return { discardTrack: async () => undefined };
}
