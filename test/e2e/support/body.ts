import { addDays, getLocalDate, getLocalInstant } from '@core/dates/localDate';
import type { MetricType } from '@core/recovery/metricOptions';
import type { Locator, Page } from '@playwright/test';

import { createRecord } from './fixtures';

export function getDateDaysAgo(daysAgo: number) {
  return addDays(getLocalDate(new Date()), -daysAgo);
}

export function createMetricDaysAgo(type: MetricType, value: number, daysAgo = 0) {
  const localDate = getDateDaysAgo(daysAgo);
  return createRecord('metrics', { type, value, localDate, at: getLocalInstant(localDate, '00:00').toISOString() });
}

/** Returns one record a day; the last value is today's. */
export function createDailyMetrics(type: MetricType, values: number[]) {
  return values.map((value, index) => createMetricDaysAgo(type, value, values.length - 1 - index));
}

/** Presses in the middle of `chart` and drags to `widthShare` of its width, without releasing. */
export async function scrubChart(page: Page, chart: Locator, widthShare: number) {
  await chart.hover();
  const box = await chart.boundingBox();
  if (!box) throw new Error('chart is not visible');
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * widthShare, box.y + box.height / 2, { steps: 4 });
}
