import type { Multiplier } from './entry';

/** Groups thousands with commas in every locale, because the app's text is English. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatMg(sodiumMg: number): string {
  return `${formatInteger(sodiumMg)} mg`;
}

export function formatMultiplier(multiplier: Multiplier): string {
  return multiplier === 0.5 ? '½' : String(multiplier);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** `share` is a positive fraction. */
export function formatShare(share: number): string {
  const percentage = Math.round(share * 100);
  return percentage === 0 ? '<1%' : `${percentage}%`;
}
