import { normalizeDigits } from 'numeric-quantity';

/** Arabic and full-width separators, and the minus signs and dashes that keyboards offer. */
const ASCII_BY_SYMBOL: Record<string, string> = {
  '٫': '.',
  '．': '.',
  '٬': ',',
  '،': ',',
  '，': ',',
  '／': '/',
  '⁄': '/',
  '−': '-',
  '–': '-',
  '—': '-',
};

/** Matches "1,500" and "1.500", which are thousands in one locale and decimals in another. */
export const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Returns `text` trimmed, with single spaces, and with the digits of any script as ASCII. */
export function normalizeNumberText(text: string): string {
  return normalizeDigits(text)
    .replace(/./gu, (symbol) => ASCII_BY_SYMBOL[symbol] ?? symbol)
    .replace(/\s+/g, ' ')
    .trim();
}
