import type { Entry } from '@/domain/entry';

export const VALUE_ORIGINS = ['label', 'recipe', 'usda'] as const;

export type ValueOrigin = (typeof VALUE_ORIGINS)[number];

export interface SodiumShare<Group> {
  group: Group;
  totalMg: number;
  /** An integer. The percentages of all groups add up to 100, unless there is no sodium. */
  percentage: number;
}

export function getValueOrigin(entry: Entry): ValueOrigin {
  if (entry.source === 'quick' || entry.foodKind === 'product') return 'label';
  if (entry.foodKind === 'recipe') return 'recipe';
  return entry.source === 'bundled' ? 'usda' : 'label';
}

/** Returns one share for each of `groups`, in that order. */
export function calculateSodiumShares<Group>(
  entries: Entry[],
  groups: readonly Group[],
  getGroup: (entry: Entry) => Group,
): SodiumShare<Group>[] {
  const totalsMg = groups.map(() => 0);
  for (const entry of entries) totalsMg[groups.indexOf(getGroup(entry))]! += entry.sodiumMg;
  const percentages = apportionPercentages(totalsMg);
  return groups.map((group, index) => ({
    group,
    totalMg: totalsMg[index]!,
    percentage: percentages[index]!,
  }));
}

/** Rounds by the largest remainder method. */
function apportionPercentages(values: number[]): number[] {
  const total = calculateSum(values);
  if (total === 0) return values;
  const percentages = values.map((value) => Math.floor((value * 100) / total));
  const roundedUpIndexes = values
    .map((value, index) => ({ index, remainder: (value * 100) % total }))
    .sort((left, right) => right.remainder - left.remainder)
    .slice(0, 100 - calculateSum(percentages))
    .map(({ index }) => index);
  return percentages.map((value, index) => (roundedUpIndexes.includes(index) ? value + 1 : value));
}

function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
