import type { Page } from '@playwright/test';

/** Corrupts the records of the next non-empty batch in transit, so that the real server rejects them. */
export async function rejectNextSync(page: Page) {
  let hasRejected = false;
  await page.route('**/sync', (route) => {
    const writes: { entity: string; record: object }[] = route.request().postDataJSON()?.writes ?? [];
    if (hasRejected || writes.length === 0) return route.fallback();
    hasRejected = true;
    return route.fallback({
      postData: {
        writes: writes.map(({ entity, record }) => ({ entity, record: { ...record, updatedAt: 'invalid' } })),
      },
    });
  });
}
