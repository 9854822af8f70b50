import { normalizeNumberText } from './numberText';

/** A barcode number, padded to 14 digits. */
export type Gtin = string;

export const GTIN_LENGTH = 14;
const UPC_E_PATTERN = /^[01]\d{7}$/;

/** Returns the digits of `text` if it has the form of a barcode: 8 digits, or 11 to 14. */
export function findBarcodeDigits(text: string): string | null {
  const digits = normalizeNumberText(text).replace(/[ -]/g, '');
  return /^(\d{8}|\d{11,14})$/.test(digits) ? digits : null;
}

/** Returns the GTINs of `digits` that have a valid check digit. 8 digits can be UPC-E or EAN-8. */
export function listGtins(digits: string): Gtin[] {
  const candidates = UPC_E_PATTERN.test(digits) ? [expandUpcE(digits), digits] : [digits];
  return candidates
    .map((candidate) => candidate.padStart(GTIN_LENGTH, '0'))
    .filter(hasValidCheckDigit);
}

/** Removes the padding, which leaves 8, 12, 13 or 14 digits. A UPC-E stays expanded to 12. */
export function formatGtin(gtin: Gtin): string {
  return gtin.replace(/^(0{6}|0{1,2})/, '');
}

export function isGtin(text: string): boolean {
  return /^\d{14}$/.test(text);
}

function hasValidCheckDigit(gtin: Gtin): boolean {
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Restores the zeros that UPC-E leaves out of a UPC-A number. The sixth digit says where they go. */
function expandUpcE(digits: string): string {
  const [system, body, checkDigit] = [digits[0], digits.slice(1, 7), digits[7]];
  const marker = Number(body[5]);
  const prefixLength = Math.max(Math.min(marker, 5), 2);
  const prefix = body.slice(0, prefixLength) + (marker <= 2 ? marker : '');
  const suffix = marker >= 5 ? body[5]! : body.slice(prefixLength, 5);
  return `${system}${prefix}${suffix.padStart(10 - prefix.length, '0')}${checkDigit}`;
}
