import type { Page } from '@playwright/test';
import { SERVER_URL } from './environment';

export const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Holds requests to `path`. Returns a function that answers them, and later ones, with 503. */
export async function holdRequests(page: Page, path: string) {
  let release: () => void;
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route(`${SERVER_URL}${path}`, async route => {
    await released;
    await route.fulfill({ status: 503, headers: CORS_HEADERS });
  });
  return () => release();
}
