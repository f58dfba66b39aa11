import type { Browser, Page } from '@playwright/test';
import type { Account } from '../../dev/api/account';
import type { DeviceChanges } from '../../dev/standIns/simulatedDevice';
import { PREVIEW_URL, SERVER_URL } from './environment';

export interface PhoneOptions {
  /** Starts signed in. */
  account?: Account;
  /** Starts with this site active. */
  site?: { orgId: string; siteId: string };
  device?: DeviceChanges;
}

export const SMALL_VIEWPORT = { width: 320, height: 568 };
export const PHONE_VIEWPORT = { width: 390, height: 844 };

async function waitForPreview(page: Page) {
  await page.waitForFunction(() => window.preview !== undefined);
}

export async function updateDevice(page: Page, changes: DeviceChanges) {
  await page.evaluate(deviceChanges => window.preview.device.update(deviceChanges), changes);
}

/** Ends the app's process and starts it again. Its database, files and tokens stay. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForPreview(page);
}

/** Signs in without the Sign in screen, with `site` active if it is given. */
export async function signInDirectly(
  page: Page,
  { email, password }: Pick<Account, 'email' | 'password'>,
  site?: PhoneOptions['site'],
) {
  await page.evaluate(({ login, activeSite }) => window.preview.signIn(login, activeSite), {
    login: { email, password },
    activeSite: site && { orgId: site.orgId, siteId: site.siteId },
  });
}

/** Opens the app in a browser profile of its own, as on a separate phone. */
export async function launchPhone(browser: Browser, { account, site, device }: PhoneOptions = {}) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/London',
  });
  const page = await context.newPage();
  page.on('pageerror', error => console.error(`Uncaught error in the app: ${error.stack}`));
  page.on('console', message => {
    // Chromium also logs each refused request, which many tests cause on purpose.
    if (message.type() === 'error' && message.args().length > 0) {
      console.error(`Error logged by the app: ${message.text()}`);
    }
  });
  await page.goto(PREVIEW_URL);
  await waitForPreview(page);
  // A banner would cover the header's buttons.
  await updateDevice(page, { showsBanners: false, ...device });
  await page.evaluate(serverUrl => window.preview.setServerUrl(serverUrl), SERVER_URL);
  if (account) {
    await signInDirectly(page, account, site);
  }
  return page;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Finds text on the current screen. Screens lower in the stack stay in the document, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

export async function openTab(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name }).click();
}
