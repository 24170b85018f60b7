import type { Locator } from '@playwright/test';

/** Uses touch events, because a mouse drag ends in a click on the row. */
export async function swipeLeft(row: Locator) {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await row.boundingBox())!;
  const session = await row.page().context().newCDPSession(row.page());
  for (let step = 0; step < 8; step += 1) {
    const touchPoints = [{ x: x + width - 20 * (step + 1), y: y + height / 2 }];
    await session.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
