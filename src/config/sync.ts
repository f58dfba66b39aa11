import { DAY_MS, SECOND_MS } from '../utils/durations';

// The server enforces the same batch size and sends the same window.
export const MAX_PUSH_ENTRY_COUNT = 200;
export const HISTORY_WINDOW_MS = 30 * DAY_MS;

export const MAX_SITE_STREAM_COUNT = 10;
export const MAX_ATTEMPT_COUNT = 10;
export const RESEND_WINDOW_MS = 7 * DAY_MS;
export const PRUNE_INTERVAL_MS = DAY_MS;
export const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

// The last delay of each list repeats.
export const RETRY_DELAYS_MS = [5, 30, 120, 600].map(seconds => seconds * SECOND_MS);
export const RECONNECT_DELAYS_MS = [1, 5, 15, 60].map(seconds => seconds * SECOND_MS);
