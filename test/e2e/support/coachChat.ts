import type { Page } from '@playwright/test';

import { type AppDriver, expect } from './fixtures';

/** Sets the phone's clock to 08:00 or later, because the morning message is not requested in the early hours. */
export function skipEarlyHours(page: Page) {
  return page.clock.install({ time: Math.max(Date.now(), new Date().setHours(8, 0)) });
}

/** Sends `text` and waits for the reply or the failure. */
export async function sendMessage(app: AppDriver, text: string) {
  await app.getField('Message').fill(text);
  await app.tapButton('Send');
  await expect(app.getButton('Attach a photo')).toBeEnabled();
}

/** Attaches a rendered picture of a bathroom scale. */
export async function attachScalePhoto(app: AppDriver, page: Page) {
  const picturePage = await page.context().newPage();
  await picturePage.setContent(`<svg width="300" height="300"><rect width="300" height="300" fill="#b9a58c"/>
    <rect x="35" y="35" width="230" height="230" rx="30" fill="#f4f4f1"/><rect x="85" y="65" width="130" height="58" rx="8" fill="#1d2a2b"/>
    <text x="150" y="108" font-family="monospace" font-size="40" text-anchor="middle" fill="#9fe8dc">81.6</text></svg>`);
  const buffer = await picturePage.locator('svg').screenshot();
  await picturePage.close();

  await app.tapButton('Attach a photo');
  const chooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose from library');
  await (await chooser).setFiles({ name: 'scale.png', mimeType: 'image/png', buffer });
  await expect(app.getButton('Remove photo 1')).toBeVisible();
}
