import type { Page } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../dev/sampleData/logins';
import { SAMPLE_DATA_URL } from './environment';
import { getText, signInDirectly } from './phone';

const DANA_LOGIN = { email: 'dana@example.com', password: SAMPLE_PASSWORD };

/** Resolves when all the sample data is on the server, whichever worker asked for it first. */
export async function ensureSampleData() {
  const response = await fetch(SAMPLE_DATA_URL, { method: 'POST' });
  if (!response.ok) {
    throw new Error(`Loading the sample data failed: ${await response.text()}`);
  }
}

/** Signs in as the sample supervisor, and chooses `siteName` in the site picker. */
export async function signInAsSampleSupervisor(page: Page, siteName: string) {
  await signInDirectly(page, DANA_LOGIN);
  await getText(page, siteName).click();
}
