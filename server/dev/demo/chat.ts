import type { RecordChange } from '@core/records/entities';

import type { DemoContext } from './demoContext';

export function createChatHistory({ dates }: DemoContext): RecordChange[] {
  return dates.flatMap(() => []);
}
