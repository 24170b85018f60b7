import type { DoseReminder } from '@core/doses/planReminders';
import { deriveRecordId } from '@core/records/deriveRecordId';

import type { LocalNotification, Push } from '@/lib/adapters/push';

/** The id covers the content, so a changed text or time zone gives a different notification. */
function createNotification({ slot, at, intakeIds, title, body }: DoseReminder): LocalNotification {
  const route = `/intakes/due?date=${slot.date}&time=${slot.time}&ids=${intakeIds.join(',')}`;
  return {
    id: `dose-${deriveRecordId(at.getTime(), route, title, body)}`,
    topic: 'doses',
    title,
    body,
    route,
    trigger: { type: 'date', at: at.toISOString() },
  };
}

/**
 * Returns the function that makes the pending dose notifications equal to `reminders`. It leaves other topics alone.
 * Runs never overlap, and one stops as soon as a later call supersedes it or `isSignedIn` turns false.
 */
export function createReminderScheduler(
  push: Push,
  isSignedIn: () => boolean,
): (reminders: readonly DoseReminder[]) => Promise<void> {
  let latestReminders: readonly DoseReminder[] = [];
  let lastRun: Promise<unknown> = Promise.resolve();

  async function applyReminders(reminders: readonly DoseReminder[]): Promise<void> {
    const isCurrent = (): boolean => reminders === latestReminders && isSignedIn();
    if (!isCurrent()) return;
    const notifications = reminders.map(createNotification);
    const expectedIds = new Set(notifications.map(({ id }) => id));
    const scheduledIds = await push.listScheduledIds('doses');
    await Promise.all(scheduledIds.filter((id) => !expectedIds.has(id)).map((id) => push.cancel(id)));
    for (const notification of notifications.filter(({ id }) => !scheduledIds.includes(id))) {
      if (!isCurrent()) return;
      await push.schedule(notification);
      // Sign-out may have cancelled everything while this call was pending.
      if (!isSignedIn()) await push.cancel(notification.id);
    }
  }

  return (reminders) => {
    latestReminders = reminders;
    const run = lastRun.then(() => applyReminders(reminders));
    lastRun = Promise.allSettled([run]);
    return run;
  };
}
