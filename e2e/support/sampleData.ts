import type { Page } from '@playwright/test';
import { loadSampleData } from '../../dev/sampleData';
import { SAMPLE_PASSWORD } from '../../dev/sampleData/logins';
import { INBOX_URL, SERVER_URL } from './environment';
import { getText } from './phone';

const DANA_LOGIN = { email: 'dana@example.com', password: SAMPLE_PASSWORD };

/** The sample logins are fixed, so one server can take the sample data only once. */
export async function ensureSampleData() {
  const response = await fetch(`${SERVER_URL}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(DANA_LOGIN),
  });
  if (!response.ok) {
    await loadSampleData({ serverUrl: SERVER_URL, mailUrl: INBOX_URL });
  }
}

/** Signs in as the sample supervisor, and chooses `siteName` in the site picker. */
export async function signInAsSampleSupervisor(page: Page, siteName: string) {
  await page.evaluate(login => window.preview.signIn(login), DANA_LOGIN);
  await getText(page, siteName).click();
}
