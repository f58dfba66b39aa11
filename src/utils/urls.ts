export function getQueryParameter(url: string, name: string): string | null {
  const query = /\?([^#]*)/.exec(url)?.[1] ?? '';
  try {
    return new URLSearchParams(query).get(name);
  } catch (error) {
    // React Native's own parser throws on a broken percent escape.
    if (error instanceof URIError) {
      return null;
    }
    throw error;
  }
}
