import type { RecordChange } from '@core/records/entities';

import type { DemoContext } from './demoContext';

export function createMealHistory({ dates }: DemoContext): RecordChange[] {
  return dates.flatMap(() => []);
}
