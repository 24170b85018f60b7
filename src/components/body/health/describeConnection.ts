import { formatRelativeDate, formatTime } from '@core/dates/formatDate';
import { getLocalDate, type LocalDate } from '@core/dates/localDate';
import type { HealthDataKind } from '@core/health/healthSamples';
import { METRIC_KIND_LABELS } from '@core/recovery/metricKinds';
import type { LucideIcon } from 'lucide-react-native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';

import type { HealthConnection } from '@/lib/body/healthConnection';

import { METRIC_KIND_ICONS } from '../metricAppearance';

export const HEALTH_KIND_LABELS: Record<HealthDataKind, string> = { ...METRIC_KIND_LABELS, workouts: 'Workouts' };
export const HEALTH_KIND_ICONS: Record<HealthDataKind, LucideIcon> = { ...METRIC_KIND_ICONS, workouts: Dumbbell };

/** Returns "Today, 6:45 AM". */
export function formatRelativeInstant(instant: Date, today: LocalDate): string {
  return `${formatRelativeDate(getLocalDate(instant), today)}, ${formatTime(instant)}`;
}

export function describeConnection(connection: HealthConnection | null, today: LocalDate): string {
  if (!connection) return 'Not connected on this phone';
  if (connection.readableKinds.length === 0) return 'No access yet';
  if (connection.failedKinds.length > 0) return 'The last check didn’t finish';
  return connection.checkedAt
    ? `Last checked: ${formatRelativeInstant(new Date(connection.checkedAt), today)}`
    : 'Reading your history…';
}
