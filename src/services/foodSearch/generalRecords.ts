import type { BundledFood } from '@/domain/bundledFood';

type ListedFood = Pick<BundledFood, 'name' | 'servingText' | 'sodiumMgPerServing'>;

const UNSPECIFIED_DETAIL = /, [^,]* not specified$/;

export function removeUnspecifiedDetail(name: string): string {
  return name.replace(UNSPECIFIED_DETAIL, '');
}

/** Returns the foods whose row repeats an earlier one, apart from what is "not specified". */
export function findDuplicateRecords(foods: readonly ListedFood[]): Set<ListedFood> {
  const rowKeys = new Set<string>();
  const duplicates = new Set<ListedFood>();
  for (const food of foods) {
    const { name, servingText, sodiumMgPerServing } = food;
    const rowKey = [removeUnspecifiedDetail(name), servingText, sodiumMgPerServing].join('\n');
    if (rowKeys.has(rowKey)) duplicates.add(food);
    rowKeys.add(rowKey);
  }
  return duplicates;
}
