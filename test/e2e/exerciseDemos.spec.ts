import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const BACK_SQUAT = { path: '/exercises/back-squat' };
const SAMPLED_FRAME_COUNT = 30;

function countDistinctFrames(page: Page) {
  return page.getByRole('img', { name: 'Back squat demo' }).evaluate(async (demo, frameCount) => {
    const frames = new Set<string>();
    for (let index = 0; index < frameCount; index += 1) {
      await new Promise(requestAnimationFrame);
      frames.add(demo.innerHTML);
    }
    return frames.size;
  }, SAMPLED_FRAME_COUNT);
}

test('a demo animates', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });

  await app.openAsMember({}, BACK_SQUAT);

  expect(await countDistinctFrames(page)).toBeGreaterThan(5);
});

test('a demo is still under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await app.openAsMember({}, BACK_SQUAT);

  expect(await countDistinctFrames(page)).toBe(1);
});
