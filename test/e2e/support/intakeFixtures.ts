import { getLocalInstant } from '@core/dates/localDate';
import type { Page } from '@playwright/test';

import type { LocalNotification } from '@/lib/adapters/push';

import { MONDAY } from '../../../core/__tests__/doses/doseFactories';
import { type AppDriver, expect } from './fixtures';

export const MEDS_PATH = '/body?segment=meds';

/** Sets the phone's clock, which keeps running. Sync corrects for its difference from the server's. */
export function setPhoneTime(page: Page, timeOfDay: string, date = MONDAY) {
  return page.clock.setSystemTime(getLocalInstant(date, timeOfDay));
}

export async function listDoseReminders(app: AppDriver) {
  const notifications: LocalNotification[] = JSON.parse((await app.readDevSetting('scheduledNotifications')) ?? '[]');
  return notifications.filter(({ topic }) => topic === 'doses');
}

export async function tapFirstDoseReminder(app: AppDriver, page: Page) {
  await expect.poll(() => listDoseReminders(app)).not.toEqual([]);
  const [reminder] = await listDoseReminders(app);
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('quotient-dev:tapNotification', { detail })),
    reminder?.id,
  );
}
