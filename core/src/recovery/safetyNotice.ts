import type { MetricType } from './metricOptions';

const SAFETY_NOTICE = 'Please measure again, and contact a health professional about this reading.';

export interface MetricReading {
  type: MetricType;
  value: number;
}

function exceedsSafetyLimit({ type, value }: MetricReading): boolean {
  return (type === 'bp_sys' && value > 180) || (type === 'bp_dia' && value > 120) || (type === 'glucose' && value < 3);
}

/** Returns the fixed line for blood pressure over 180/120 or glucose under 3.0 mmol/L. It names no diagnosis. */
export function getSafetyNotice(readings: readonly MetricReading[]): string | null {
  return readings.some(exceedsSafetyLimit) ? SAFETY_NOTICE : null;
}
