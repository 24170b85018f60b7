import type { JsonStorage } from '@/storage/jsonStorage';

const OFFSET_KEY = 'clock-offset';
/** A smaller difference is network latency, not clock error. */
const TOLERANCE_MS = 2000;

export interface ServerClock {
  getNow: () => Date;
  correctClock: (serverTime: string) => Promise<void>;
}

export async function openServerClock(storage: JsonStorage, getDeviceNow: () => Date): Promise<ServerClock> {
  let offsetMs = (await storage.readValue<number>(OFFSET_KEY)) ?? 0;
  return {
    getNow: () => new Date(getDeviceNow().getTime() + offsetMs),
    async correctClock(serverTime) {
      const measuredOffsetMs = Date.parse(serverTime) - getDeviceNow().getTime();
      if (Math.abs(measuredOffsetMs - offsetMs) < TOLERANCE_MS) return;
      offsetMs = measuredOffsetMs;
      await storage.writeValues([[OFFSET_KEY, offsetMs]]);
    },
  };
}
