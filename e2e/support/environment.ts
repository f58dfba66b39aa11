import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// globalSetup.ts sets these before any worker starts.
export const SERVER_URL = process.env.E2E_SERVER_URL as string;
export const INBOX_URL = process.env.E2E_INBOX_URL as string;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL as string;

export function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
