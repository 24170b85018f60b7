import { MINUTE_MS } from '@core/dates/localDate';

import type { Services } from '../services';
import { runCleanupJobs } from './cleanupJobs';

const JOB_INTERVAL_MS = 15 * MINUTE_MS;

/** Runs the jobs now and at each interval. The returned function stops the schedule and waits for a run in progress. */
export function scheduleJobs(services: Services): () => Promise<void> {
  let lastRun = runCleanupJobs(services);
  const timer = setInterval(() => {
    lastRun = lastRun.then(() => runCleanupJobs(services));
  }, JOB_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return lastRun;
  };
}
