// The server enforces the same limits in server/shiftproof/schemas/.
export const MAX_NAME_LENGTH = 100;
export const MAX_TITLE_LENGTH = 200;
export const MAX_PARAGRAPH_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 5;
export const MAX_TEMPLATE_ITEM_COUNT = 500;
export const MIN_RADIUS_M = 25;
export const MAX_RADIUS_M = 1000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_BYTES = 72;
export const MAX_CODE_LENGTH = 100;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_INVITE_COUNT = 50;
export const RESET_CODE_LIFETIME_MINUTES = 30;
export const MAX_IMPORT_FILE_BYTES = 1_000_000;
export const MAX_REPORT_DAY_COUNT = 92;
export const MAX_PAY_PERIOD_DAY_COUNT = 35;
export const DELETION_DELAY_DAYS = 14;
/** Android refuses more pending triggers than this. */
export const MAX_REMINDER_COUNT = 50;

/** The rows that a long list reads from SQLite at a time. */
export const PAGE_SIZE = 30;
