import { DEFAULT_QUICK_ADD_NAME } from './entry';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SERVING_TEXT_LENGTH } from './limits';

export type TextParseResult = { isValid: true; text: string } | { isValid: false; message: string };

export function parseName(text: string): TextParseResult {
  return parseRequiredText(text, MAX_NAME_LENGTH, 'Enter a name');
}

export function parseServingText(text: string): TextParseResult {
  return parseRequiredText(text, MAX_SERVING_TEXT_LENGTH, 'Enter a serving, such as “1 bowl”');
}

/** The label of a quick add is optional. */
export function parseLabel(text: string): TextParseResult {
  return parseName(text.trim() || DEFAULT_QUICK_ADD_NAME);
}

/** A note keeps its line breaks, and may be empty. */
export function parseNote(input: string): TextParseResult {
  return checkLength(input.replace(/\r\n?/g, '\n').replaceAll('\0', ' ').trim(), MAX_NOTE_LENGTH);
}

/** Returns a key that is equal for names that differ only in case, spacing or Unicode form. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** Cuts `text` at a word boundary so that, with its ellipsis, it has at most `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  const prefix = sliceCodePoints(text, maxLength);
  if (prefix === text) return text;
  const wholeWords = prefix.replace(/[\s,;(]+\S*$/, '');
  return `${sliceCodePoints(wholeWords, maxLength - 1)}…`;
}

function sliceCodePoints(text: string, count: number): string {
  return Array.from(text).slice(0, count).join('');
}

function parseRequiredText(
  input: string,
  maxLength: number,
  emptyMessage: string,
): TextParseResult {
  const text = input.replace(/[\s\0]+/g, ' ').trim();
  return text === '' ? { isValid: false, message: emptyMessage } : checkLength(text, maxLength);
}

function checkLength(text: string, maxLength: number): TextParseResult {
  // The limit counts code points, as SQLite's length() does.
  const length = Array.from(text).length;
  if (length > maxLength) {
    return { isValid: false, message: `Use at most ${maxLength} characters (this has ${length})` };
  }
  return { isValid: true, text };
}
