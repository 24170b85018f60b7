import type { RecordChange } from '@core/records/entities';

import type { DemoContext } from './demoContext';

export function createIntakeHistory({ dates }: DemoContext): RecordChange[] {
  return dates.flatMap(() => []);
}
