import { GTIN_LENGTH, type Gtin, listGtins } from '@/domain/barcode';

/** Returns the GTIN that a scan of `barcode` gives, or null if `barcode` is invalid. */
export function normalizeGtin(barcode: string): Gtin | null {
  const digits = barcode.replace(/[ -]/g, '');
  if (!/^\d{8,14}$/.test(digits)) return null;
  const [gtin] = listGtins(digits);
  // 11 digits are a UPC-A number that lacks either its leading zero or its check digit.
  if (digits.length === 11 && (!gtin || digits.startsWith('0'))) {
    return [...'0123456789'].flatMap((checkDigit) => listGtins(digits + checkDigit))[0]!;
  }
  if (gtin) return gtin;
  // UPC-E, padded with zeros instead of being expanded.
  const padded = digits.padStart(GTIN_LENGTH, '0');
  return padded.startsWith('0000000') ? (listGtins(padded.slice(-8))[0] ?? null) : null;
}
