import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// globalSetup.ts sets these before any worker starts.
export const SERVER_URL = process.env.E2E_SERVER_URL as string;
export const INBOX_URL = process.env.E2E_INBOX_URL as string;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL as string;
export const SAMPLE_DATA_URL = process.env.E2E_SAMPLE_DATA_URL as string;

// The headless shell starts no browser interface, so it opens a context with far less work.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
