import { groupLogsByIntake, type IntakeSummary, type IntakeWithLogs, summarizeIntake } from '@core/doses/intakeSummary';

import { memoizeByIdentity } from '@/lib/memoizeByIdentity';

import { useCurrentMinute } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';

const getIntakesWithLogs = memoizeByIdentity(groupLogsByIntake);
const getSummaries = memoizeByIdentity((items: IntakeWithLogs[], nowMs: number) =>
  items.map((item) => summarizeIntake(item, new Date(nowMs))),
);

/** Reads all dose logs, which start-up loads whole: a stock count or a last dose can be of any age. */
export function useIntakesWithLogs(): IntakeWithLogs[] {
  const intakes = useRecords('intakes');
  const logs = useRecords('dose-logs');
  return getIntakesWithLogs(intakes, logs);
}

/** Returns every intake, archived ones included, in name order. */
export function useIntakeSummaries(): IntakeSummary[] {
  const items = useIntakesWithLogs();
  const now = useCurrentMinute();
  return getSummaries(items, now.getTime());
}

/** Returns null for a missing or deleted intake. */
export function useIntakeSummary(intakeId: string | undefined): IntakeSummary | null {
  return useIntakeSummaries().find(({ intake }) => intake.id === intakeId) ?? null;
}
