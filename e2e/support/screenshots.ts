import type { Page } from '@playwright/test';
import { PHONE_VIEWPORT } from './phone';

const OUTPUT_DIRECTORY = 'screenshots/output';
const LAYOUT_DELAY_MS = 350;

const VARIANTS = [
  { suffix: 'small', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
] as const;

/** Saves the current screen in light, in dark and on a small phone. */
export async function captureScreen(page: Page, name: string) {
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${suffix}.png` });
  }
}
