// Renders the app icon, the Android foreground, the splash images and the notification icon into assets/.
import { chromium } from '@playwright/test';

import { MARK } from '@/theme/ringGeometry';
import { HERO_GRADIENT, type Theme, THEMES } from '@/theme/tokens';

import { findChromium } from '../test/e2e/support/findChromium';

interface IconSpecification {
  fileName: string;
  sizePixels: number;
  markPercent: number;
  theme: Theme;
  css?: string;
}

const ICONS: IconSpecification[] = [
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    markPercent: 68,
    theme: THEMES.dark,
    css: `background: linear-gradient(${HERO_GRADIENT.join()})`,
  },
  { fileName: 'adaptive-icon.png', sizePixels: 1024, markPercent: 46, theme: THEMES.dark },
  { fileName: 'splash-light.png', sizePixels: 512, markPercent: 100, theme: THEMES.light },
  { fileName: 'splash-dark.png', sizePixels: 512, markPercent: 100, theme: THEMES.dark },
  {
    fileName: 'notification-icon.png',
    sizePixels: 96,
    markPercent: 92,
    theme: THEMES.dark,
    css: 'filter: brightness(0) invert(1)',
  },
];

function createIconPage({ markPercent, theme: { colors }, css = '' }: IconSpecification): string {
  const { arcs, strokeWidth, tail } = MARK;
  return `<body style="margin: 0"><div style="display: grid; place-items: center; height: 100vh; ${css}">
    <svg width="${markPercent}%" viewBox="0 0 100 100" fill="none" stroke-width="${strokeWidth}" stroke-linecap="round">
      ${arcs.map(({ part, path }) => `<path d="${path}" stroke="${colors[part]}"/>`).join('')}
      <path d="M ${tail.x1} ${tail.y1} L ${tail.x2} ${tail.y2}" stroke="${colors.text}"/>
    </svg></div></body>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePixels, height: icon.sizePixels } });
    await page.setContent(createIconPage(icon));
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: true });
  }
  await browser.close();
}

void main();
