import { getSessionRoute } from '@/lib/training/trainingRoutes';

import { useAdapters } from '../useAdapters';
import { useDraft } from '../useDraft';

const NOTIFICATION_ID = 'rest-timer';

interface Rest {
  sessionId: string;
  startMs: number;
  endMs: number;
}

interface RestTimer {
  /** The latest rest, also after it has ended. */
  rest: Rest | null;
  startRest: (sessionId: string, seconds: number) => void;
  extendRest: (seconds: number) => void;
  clearRest: () => void;
}

/** Keeps the rest's end as a stored instant, with a notification scheduled for it. */
export function useRestTimer(): RestTimer {
  const { push } = useAdapters();
  const [rest, setRest] = useDraft<Rest>('rest-timer');

  function clearRest(): void {
    setRest(null);
    void push.cancel(NOTIFICATION_ID);
  }

  function scheduleRest(nextRest: Rest): void {
    if (nextRest.endMs <= Date.now()) return clearRest();
    setRest(nextRest);
    void push.schedule({
      id: NOTIFICATION_ID,
      topic: 'restTimer',
      title: 'Rest is over',
      body: 'Time for your next set.',
      route: getSessionRoute(nextRest.sessionId),
      trigger: { type: 'date', at: new Date(nextRest.endMs).toISOString() },
    });
  }

  return {
    rest,
    clearRest,
    startRest(sessionId, seconds) {
      const startMs = Date.now();
      scheduleRest({ sessionId, startMs, endMs: startMs + seconds * 1000 });
    },
    extendRest(seconds) {
      if (rest) scheduleRest({ ...rest, endMs: rest.endMs + seconds * 1000 });
    },
  };
}
