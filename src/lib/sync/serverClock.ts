import type { JsonStorage } from '@/storage/jsonStorage';

const OFFSET_KEY = 'clock-offset';
/** A smaller difference is network latency, not clock error. */
const TOLERANCE_MS = 2000;

export interface ServerClock {
  getNow: () => Date;
  /** `sentAt` is this clock's time at the start of the request whose response reported `serverTime`. */
  correctClock: (serverTime: string, sentAt: Date) => Promise<void>;
}

export async function openServerClock(storage: JsonStorage, getDeviceNow: () => Date): Promise<ServerClock> {
  let offsetMs = (await storage.readValue<number>(OFFSET_KEY)) ?? 0;
  const getNow = (): Date => new Date(getDeviceNow().getTime() + offsetMs);
  return {
    getNow,
    async correctClock(serverTime, sentAt) {
      const serverTimeMs = Date.parse(serverTime);
      // A suspended app reads its response hours late, so any time during the request agrees with this clock.
      if (serverTimeMs > sentAt.getTime() - TOLERANCE_MS && serverTimeMs < getNow().getTime() + TOLERANCE_MS) return;
      offsetMs = serverTimeMs - getDeviceNow().getTime();
      await storage.writeValues([[OFFSET_KEY, offsetMs]]);
    },
  };
}
