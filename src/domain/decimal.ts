const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads a number with a point or a comma as its one separator. Anything else gives null. */
export function parseDecimal(text: string): number | null {
  // Some keypads type U+2212 for the minus sign.
  const normalizedText = text.trim().replace('\u2212', '-');
  if (!DECIMAL_PATTERN.test(normalizedText)) {
    return null;
  }
  const value = Number(normalizedText.replace(',', '.'));
  // Adding 0 turns -0 into 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/** Returns whether `text` is neither empty nor a number. */
export function isInvalidDecimal(text: string): boolean {
  return text.trim() !== '' && parseDecimal(text) === null;
}
