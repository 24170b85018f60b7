import type { MetricKind } from '@core/recovery/metricKinds';
import type { MetricSource } from '@core/recovery/metricOptions';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Droplet from 'lucide-react-native/icons/droplet';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';
import TestTube from 'lucide-react-native/icons/test-tube';
import Weight from 'lucide-react-native/icons/weight';

export const METRIC_KIND_ICONS: Record<MetricKind, LucideIcon> = {
  weight: Weight,
  sleep: Moon,
  hrv: Activity,
  rhr: Heart,
  water: Droplet,
  mood: FaceSlightlySmiling,
  blood_pressure: Gauge,
  glucose: TestTube,
  cycle: CalendarHeart,
};

export const LOG_ACTION_LABELS: Record<MetricKind, string> = {
  weight: 'Log weight',
  sleep: 'Log sleep',
  hrv: 'Log HRV',
  rhr: 'Log resting HR',
  water: 'Log water',
  mood: 'Log mood',
  blood_pressure: 'Log blood pressure',
  glucose: 'Log glucose',
  cycle: 'Log a period start',
};

export const METRIC_KIND_HINTS: Record<MetricKind, string> = {
  weight: 'True weight smooths out daily swings in water and food. It uses your first weigh-in of each day.',
  sleep: 'Time asleep counts toward the day you woke up. A nap adds to it.',
  hrv: 'Heart rate variability differs a lot between people, so it’s only compared with your own.',
  rhr: 'Your heart rate at complete rest. It’s steadiest just after waking.',
  water: 'Reaching your daily goal counts toward your Q-Score.',
  mood: 'A quick check-in each day shows how you feel over time.',
  blood_pressure: 'Readings are compared only with your own usual. Quotient doesn’t diagnose.',
  glucose: 'Readings are compared only with your own usual. Quotient doesn’t diagnose.',
  cycle: 'Log the first day of your period. The days after it are counted for you.',
};

const SOURCE_LABELS = {
  manual: 'Logged by you',
  chat: 'From chat',
  import: 'Imported',
  oura: 'Oura',
  garmin: 'Garmin',
  fitbit: 'Fitbit',
};

export function getSourceLabel(source: MetricSource, healthStoreName: string): string {
  return source === 'health' ? healthStoreName : SOURCE_LABELS[source];
}
