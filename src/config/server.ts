/** Set when the app is built. With no value, Sign in asks for the server's address first. */
export const DEFAULT_SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

export const REQUEST_TIMEOUT_MS = 20_000;
