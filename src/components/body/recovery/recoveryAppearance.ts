import { formatDate } from '@core/dates/formatDate';
import { countDaysBetween, getLocalDate } from '@core/dates/localDate';
import type { RecoveryBand } from '@core/recovery/muscleRecovery';

import type { ColorName } from '@/theme/tokens';

const EVENING_START_HOUR = 18;

export const BAND_APPEARANCE: Record<RecoveryBand, { label: string; color: ColorName; fill: ColorName }> = {
  fresh: { label: 'Fresh', color: 'success', fill: 'mapSuccess' },
  recovering: { label: 'Recovering', color: 'warning', fill: 'mapWarning' },
  fatigued: { label: 'Fatigued', color: 'danger', fill: 'mapDanger' },
};

/** Returns "Fresh", "Fresh tonight", "Fresh tomorrow" or "Fresh Saturday". */
export function describeFreshDay(freshAt: Date | null, now: Date): string {
  if (!freshAt) return 'Fresh';
  const freshDate = getLocalDate(freshAt);
  const dayOffset = countDaysBetween(getLocalDate(now), freshDate);
  if (dayOffset === 0) return freshAt.getHours() >= EVENING_START_HOUR ? 'Fresh tonight' : 'Fresh today';
  return dayOffset === 1 ? 'Fresh tomorrow' : `Fresh ${formatDate(freshDate, 'EEEE')}`;
}
