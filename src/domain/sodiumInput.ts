import { formatInteger } from './amountText';
import { MAX_SERVING_MG, MAX_TARGET_MG, MIN_TARGET_MG } from './limits';
import { normalizeNumberText, THOUSANDS_OR_DECIMAL } from './numberText';

export const SODIUM_UNITS = ['mgSodium', 'gramsSalt'] as const;

export type SodiumUnit = (typeof SODIUM_UNITS)[number];

/** The state of an amount field. */
export interface SodiumInput {
  unit: SodiumUnit;
  text: string;
  /** The exact value that `text` shows, until the user types. Grams are rounded for display. */
  storedMg?: number;
}

export type SodiumParseResult =
  { isValid: true; sodiumMg: number } | { isValid: false; message: string };

const SODIUM_MG_PER_SALT_GRAM = 400;

const PLAIN_INTEGER = /^\d+$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([, ]\d{3})+$/;
const DECIMAL_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

export function parseSodiumMg(text: string): SodiumParseResult {
  return parseMgInRange(text, 0, MAX_SERVING_MG);
}

function parseSaltInRange(text: string, minimumMg: number, maximumMg: number): SodiumParseResult {
  const [minimumGrams, maximumGrams] = [toSaltGrams(minimumMg), toSaltGrams(maximumMg)];
  // A label's "<0.01 g" is parsed as its upper bound.
  const numberText = removeUnit(text, /^<|g$/gi);
  if (THOUSANDS_OR_DECIMAL.test(numberText)) {
    return {
      isValid: false,
      message: `${numberText} could be a figure in mg. Enter grams with at most two decimals, or switch to mg sodium`,
    };
  }
  const saltGrams = Number(numberText.replace(',', '.'));
  if (!DECIMAL_NUMBER.test(numberText) || saltGrams < minimumGrams || saltGrams > maximumGrams) {
    return {
      isValid: false,
      message: `Enter grams of salt from ${minimumGrams} to ${maximumGrams}`,
    };
  }
  return { isValid: true, sodiumMg: Math.round(saltGrams * SODIUM_MG_PER_SALT_GRAM) };
}

export function parseSodiumInput(input: SodiumInput): SodiumParseResult {
  return parseInputInRange(input, 0, MAX_SERVING_MG);
}

export function parseTargetInput(input: SodiumInput): SodiumParseResult {
  return parseInputInRange(input, MIN_TARGET_MG, MAX_TARGET_MG);
}

/** Returns the field for a stored value, or an empty field. */
export function toSodiumInput(unit: SodiumUnit, storedMg?: number): SodiumInput {
  if (storedMg === undefined) return { unit, text: '' };
  return {
    unit,
    storedMg,
    text: unit === 'mgSodium' ? formatInteger(storedMg) : String(toSaltGrams(storedMg)),
  };
}

/** A stored value is converted. Typed text is kept, because the unit was the mistake. */
export function switchSodiumUnit({ text, storedMg }: SodiumInput, unit: SodiumUnit): SodiumInput {
  return storedMg === undefined ? { unit, text } : toSodiumInput(unit, storedMg);
}

/** Returns the salt equivalent of `sodiumMg`, to two decimals: "5.75 g". */
export function formatSaltEquivalent(sodiumMg: number): string {
  return `${toSaltGrams(sodiumMg)} g`;
}

function toSaltGrams(sodiumMg: number): number {
  return Math.round((sodiumMg * 100) / SODIUM_MG_PER_SALT_GRAM) / 100;
}

function parseInputInRange(
  { unit, text, storedMg }: SodiumInput,
  minimumMg: number,
  maximumMg: number,
): SodiumParseResult {
  if (storedMg !== undefined) return { isValid: true, sodiumMg: storedMg };
  return (unit === 'mgSodium' ? parseMgInRange : parseSaltInRange)(text, minimumMg, maximumMg);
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
  return normalizeNumberText(text).replace(unitPattern, '').trim();
}
