import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const TRANSITION_MS = 400;

/** Saves `screenshots/<project>/<name>.png`, and fails the test on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name.replace('screenshots-', '')}/${name}.png` });

  // These rules concern the preview's HTML page and keyboard scrolling, which a phone app does not have.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'])
    .setLegacyMode()
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`));
  expect.soft(seriousViolations, `Accessibility of ${name}`).toEqual([]);
}
