import type { RecordChange } from '@core/records/entities';

import type { DemoContext } from './demoContext';

export function createMetricHistory({ dates }: DemoContext): RecordChange[] {
  return dates.flatMap(() => []);
}
