import { MINUTE_MS } from '@core/dates/localDate';

import { useCurrentMinute } from './useNow';

/** Returns the last instant of the current minute. A preview of a save uses it, so that it follows every existing record. */
export function useEndOfMinute(): Date {
  return new Date(useCurrentMinute().getTime() + MINUTE_MS - 1);
}
