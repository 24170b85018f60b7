import type { Page } from '@playwright/test';

import { addDays, getLocalDate } from '../../../core/src/dates/localDate';
import { type AppDriver, createRecord, expect } from './fixtures';

export const GRANOLA_BARCODE = '031146262571';

export const getYesterday = () => addDays(getLocalDate(new Date()), -1);

/** A member's own food of 462 kcal per 100 g, with a 28 g serving. */
export function createGranola() {
  return createRecord('food-items', {
    source: 'barcode',
    brand: 'Corner Bakehouse',
    barcode: `0${GRANOLA_BARCODE}`,
    portions: [{ label: 'serving', grams: 28 }],
  });
}

export const typeFood = (app: AppDriver, text: string) => app.getField('Food, meal or calories').fill(text);

export const getItemCard = (page: Page, name: string) => page.getByTestId('food-item').filter({ hasText: name });

/** Waits until the server's entries, in the order logged, match `expectedEntries`. */
export async function expectStoredEntries(
  member: Awaited<ReturnType<AppDriver['openAsMember']>>,
  expectedEntries: object[],
) {
  const pullEntries = async () =>
    (await member.pullRecords('food-entries')).sort((first, second) => first.loggedAt.localeCompare(second.loggedAt));
  await expect.poll(pullEntries).toMatchObject(expectedEntries);
}
