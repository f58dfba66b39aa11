import { rm, writeFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { PHONE_VIEWPORT, SMALL_VIEWPORT } from './phone';
import { findAxeViolations, findControlDefects, findHorizontalOverflow } from './screenAudit';
import { scaleText } from './textScale';

const OUTPUT_DIRECTORY = 'screenshots/output';
const LAYOUT_DELAY_MS = 300;
const LARGE_TEXT_SCALE = 2;

/**
 * Saves the current screen on a small phone, in dark, with 200% text and in light, and audits each.
 * Findings go to `<name>.findings.txt` and fail softly, so that one run lists them all.
 * Each variant is first scrolled so that `scrollTarget` is in its centre.
 */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
  const findings: string[] = [];

  async function captureVariant(variant: string, audit: (page: Page) => Promise<string[]>) {
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await scrollTarget?.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${variant}.png` });
    findings.push(...(await audit(page)).map(finding => `${variant}: ${finding}`));
  }

  await page.setViewportSize(SMALL_VIEWPORT);
  await captureVariant('small', async () => [
    ...(await findControlDefects(page)),
    ...(await findHorizontalOverflow(page)),
  ]);

  await page.setViewportSize(PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'dark' });
  await captureVariant('dark', () => findAxeViolations(page, 'color-contrast'));

  await page.emulateMedia({ colorScheme: 'light' });
  const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
  await captureVariant('large', findHorizontalOverflow);

  await restoreText();
  await captureVariant('light', findAxeViolations);

  const findingsPath = `${OUTPUT_DIRECTORY}/${name}.findings.txt`;
  await (findings.length > 0
    ? writeFile(findingsPath, `${findings.join('\n')}\n`)
    : rm(findingsPath, { force: true }));
  expect.soft(findings, `Accessibility and layout findings on ${name}`).toEqual([]);
}
