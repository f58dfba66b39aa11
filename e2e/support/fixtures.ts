import { test as baseTest, type Page } from '@playwright/test';
import { findChromium } from './environment';
import { launchPhone, type PhoneOptions } from './phone';
import { createTenant, type Tenant } from './tenant';

interface Fixtures {
  tenant: Tenant;
  /** Launches a phone that closes when the test ends. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  launchOptions: [{ executablePath: findChromium() }, { scope: 'worker' }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
  tenant: async ({}, provide) => provide(await createTenant()),
  openPhone: async ({ browser }, provide, testInfo) => {
    const pages: Page[] = [];
    await provide(async options => {
      const page = await launchPhone(browser, options);
      pages.push(page);
      return page;
    });
    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus) {
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      }
      await page.context().close();
    }
  },
});

export { expect } from '@playwright/test';
