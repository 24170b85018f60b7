import { groupLogsByIntake, type IntakeSummary, type IntakeWithLogs, summarizeIntake } from '@core/doses/intakeSummary';
import { useMemo } from 'react';

import { useCurrentMinute } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';

/** Reads all dose logs, which start-up loads whole: a stock count or a last dose can be of any age. */
export function useIntakesWithLogs(): IntakeWithLogs[] {
  const intakes = useRecords('intakes');
  const logs = useRecords('dose-logs');
  return useMemo(() => groupLogsByIntake(intakes, logs), [intakes, logs]);
}

/** Returns every intake, archived ones included, in name order. */
export function useIntakeSummaries(): IntakeSummary[] {
  const items = useIntakesWithLogs();
  const now = useCurrentMinute();
  return useMemo(() => items.map((item) => summarizeIntake(item, now)), [items, now]);
}

/** Returns null for a missing or deleted intake. */
export function useIntakeSummary(intakeId: string | undefined): IntakeSummary | null {
  const item = useIntakesWithLogs().find(({ intake }) => intake.id === intakeId);
  const now = useCurrentMinute();
  return useMemo(() => (item ? summarizeIntake(item, now) : null), [item, now]);
}
