/** Groups thousands with commas in every locale, because the app's text is English. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Returns a weight or a volume with the decimals that its size warrants: "0.05", "28.3", "1,920". */
export function formatSize(size: number): string {
  if (size >= 100) return formatInteger(Math.round(size));
  return String(Number(size >= 1 ? size.toFixed(1) : size.toPrecision(2)));
}

export function formatMg(sodiumMg: number): string {
  return `${formatInteger(sodiumMg)} mg`;
}

export function formatMultiplier(multiplier: number): string {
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
