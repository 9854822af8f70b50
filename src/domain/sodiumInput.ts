import { formatInteger } from './amountText';
import { MAX_SERVING_MG, MAX_TARGET_MG, MIN_TARGET_MG } from './limits';

export type SodiumUnit = 'mgSodium' | 'gramsSalt';

/** The state of an amount field. */
export interface SodiumInput {
  unit: SodiumUnit;
  text: string;
}

export type SodiumParseResult =
  { isValid: true; sodiumMg: number } | { isValid: false; message: string };

const SODIUM_MG_PER_SALT_GRAM = 400;
const MAX_SALT_GRAMS = MAX_SERVING_MG / SODIUM_MG_PER_SALT_GRAM;

const PLAIN_INTEGER = /^\d+$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([, ]\d{3})+$/;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function parseSodiumMg(text: string): SodiumParseResult {
  return parseMgInRange(text, 0, MAX_SERVING_MG);
}

export function parseTargetMg(text: string): SodiumParseResult {
  return parseMgInRange(text, MIN_TARGET_MG, MAX_TARGET_MG);
}

export function parseSaltGrams(text: string): SodiumParseResult {
  const numberText = removeUnit(text, /g$/i);
  if (THOUSANDS_OR_DECIMAL.test(numberText)) {
    return {
      isValid: false,
      message: `${numberText} could be a figure in mg. Enter grams with at most two decimals, or switch to mg sodium`,
    };
  }
  const saltGrams = Number(numberText.replace(',', '.'));
  if (!DECIMAL_NUMBER.test(numberText) || saltGrams > MAX_SALT_GRAMS) {
    return { isValid: false, message: `Enter grams of salt from 0 to ${MAX_SALT_GRAMS}` };
  }
  return { isValid: true, sodiumMg: Math.round(saltGrams * SODIUM_MG_PER_SALT_GRAM) };
}

export function parseSodiumInput({ unit, text }: SodiumInput): SodiumParseResult {
  return unit === 'mgSodium' ? parseSodiumMg(text) : parseSaltGrams(text);
}

/** Returns the salt equivalent of `sodiumMg`, to two decimals: "5.75 g". */
export function formatSaltEquivalent(sodiumMg: number): string {
  return `${Math.round((sodiumMg * 100) / SODIUM_MG_PER_SALT_GRAM) / 100} g`;
}

function parseMgInRange(text: string, minimumMg: number, maximumMg: number): SodiumParseResult {
  const numberText = removeUnit(text, /mg$/i);
  const message = `Enter a whole number from ${formatInteger(minimumMg)} to ${formatInteger(maximumMg)}`;
  if (!PLAIN_INTEGER.test(numberText) && !GROUPED_INTEGER.test(numberText)) {
    const hasDecimals = DECIMAL_NUMBER.test(numberText);
    return { isValid: false, message: hasDecimals ? `${message}, without decimals` : message };
  }
  const sodiumMg = Number(numberText.replace(/\D/g, ''));
  if (sodiumMg < minimumMg || sodiumMg > maximumMg) return { isValid: false, message };
  return { isValid: true, sodiumMg };
}

function removeUnit(text: string, unitPattern: RegExp): string {
  return text.trim().replace(unitPattern, '').replace(/\s+/g, ' ').trim();
}
