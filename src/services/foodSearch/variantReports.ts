import type { BundledFood } from '@/domain/bundledFood';

import { removeUnspecifiedDetail } from './generalRecords';

type CountedFood = Pick<BundledFood, 'name' | 'reportCount'>;

/**
 * Returns a function that sums the reports of a food's variants: the foods whose name continues
 * its own, as "Pancakes, plain, frozen" continues "Pancakes, plain" and "Pancakes".
 */
export function createVariantReportCounter(foods: readonly CountedFood[]) {
  const reportCountByGeneralName = new Map<string, number>();
  for (const { name, reportCount = 0 } of foods) {
    const segments = name.split(', ');
    for (let segmentCount = 1; segmentCount < segments.length; segmentCount++) {
      const generalName = segments.slice(0, segmentCount).join(', ');
      const sum = reportCountByGeneralName.get(generalName) ?? 0;
      reportCountByGeneralName.set(generalName, sum + reportCount);
    }
  }
  return ({ name }: CountedFood): number =>
    reportCountByGeneralName.get(removeUnspecifiedDetail(name)) ?? 0;
}
