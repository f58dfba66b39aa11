import type { Scan } from '../adapters/types';

/** The format of a code that was typed by hand. */
export const MANUAL_SCAN_FORMAT = 'manual';

const UPC_E_FORMATS = ['upc-e', 'upce'];
const GTIN_FORMATS = ['ean-8', 'ean-13', 'upc-a', 'itf-14', MANUAL_SCAN_FORMAT];
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;
const GTIN_LENGTH = 14;

/** Restores the zeros that UPC-E omits. Its seventh digit says where they were. */
function expandUpcE(code: string): string {
  const mode = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (mode <= '2') {
    return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  }
  if (mode === '3') {
    return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  }
  if (mode === '4') {
    return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
  }
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Lists the GTINs that `code` can stand for. Eight typed digits may be EAN-8 or UPC-E. */
function listGtins(code: string, format: string): string[] {
  const gtins: string[] = [];
  if (GTIN_FORMATS.includes(format) && GTIN_PATTERN.test(code)) {
    gtins.push(code);
  }
  const mayBeUpcE = UPC_E_FORMATS.includes(format) || format === MANUAL_SCAN_FORMAT;
  if (mayBeUpcE && UPC_E_PATTERN.test(code)) {
    gtins.push(expandUpcE(code));
  }
  return gtins.map(gtin => gtin.padStart(GTIN_LENGTH, '0'));
}

/** Retail codes compare as GTINs. Every other code must match exactly. */
export function matchesExpectedCode(scan: Scan, expectedCode: string): boolean {
  const value = scan.value.trim();
  const expectedValue = expectedCode.trim();
  const expectedGtins = listGtins(expectedValue, MANUAL_SCAN_FORMAT);
  return (
    value === expectedValue ||
    listGtins(value, scan.format).some(gtin => expectedGtins.includes(gtin))
  );
}
