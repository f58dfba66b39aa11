const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*)(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const LOCAL_HOST_PATTERN =
  /^(localhost|.+\.local|(127\.\d+|10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

/**
 * Returns the canonical URL of a typed address, or null if it is not one. The URL names the user's
 * database file, so two spellings of one address must give the same result.
 */
export function parseServerUrl(address: string): string | null {
  const match = ADDRESS_PATTERN.exec(address.trim());
  if (!match) {
    return null;
  }
  const [, typedScheme = 'https', host = '', port = '', path = ''] = match;
  const scheme = typedScheme.toLowerCase();
  const isDefaultPort = port === (scheme === 'https' ? ':443' : ':80');
  return `${scheme}://${host.toLowerCase()}${isDefaultPort ? '' : port}${path}`;
}

/** Passwords may travel unencrypted only inside a local network. */
export function isSecureServerUrl(serverUrl: string): boolean {
  const [, scheme, host = ''] = ADDRESS_PATTERN.exec(serverUrl) ?? [];
  return scheme === 'https' || LOCAL_HOST_PATTERN.test(host);
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
