import {
  formatBundledFoodId,
  type BundledFood,
  type BundledFoodCatalog,
} from '@/domain/bundledFood';
import { estimateReportCount } from '@/services/foodSearch/rankingSignals';

import { getFoodCategory, isInfantFood } from './categories';
import { getDefaultQuantity } from './defaultQuantity';
import { selectDefaultServing, sortServings } from './defaultServing';
import { createWeightEstimator } from './expectedWeight';
import { summarizeRecipes } from './recipes';
import { listServings } from './servings';
import { listSynonyms } from './synonyms';
import { assignUniqueNames } from './uniqueNames';
import type { UnsaltedPair } from './unsaltedPairs';
import type { UsdaRecord, UsdaRecordWithSodium } from './usdaRecord';
import { validateUnsaltedPairs } from './validateUnsaltedPairs';

const DATA_VERSION = 'FNDDS 2021-2023 (October 2024), SR Legacy (April 2018)';

export function createCatalog(
  records: UsdaRecord[],
  unsaltedPairs: UnsaltedPair[],
): BundledFoodCatalog {
  const usableRecords = records.filter(
    (record): record is UsdaRecordWithSodium =>
      record.sodiumMgPer100g !== undefined &&
      !isInfantFood(record) &&
      listServings(record).length > 0,
  );
  const unsaltedFdcIdBySalted = new Map(unsaltedPairs);
  const unsaltedFdcIds = new Set(unsaltedFdcIdBySalted.values());
  const names = assignUniqueNames(usableRecords, unsaltedFdcIds);
  const { saltedFdcIds, reportCountByIngredientCode } = summarizeRecipes(records);
  const estimateGrams = createWeightEstimator(usableRecords, unsaltedPairs);

  const foods = [...names].map(([record, name]): BundledFood => {
    const expectedGrams = estimateGrams(record);
    const servings = listServings(record);
    const defaultServing = selectDefaultServing(servings, record, expectedGrams);
    const synonyms = listSynonyms(record.additionalDescriptions, name);
    const ingredientReportCount =
      record.dataset === 'srLegacy' ? reportCountByIngredientCode.get(record.ingredientCode) : 0;

    // JSON omits the fields that are undefined.
    return {
      id: formatBundledFoodId(record.fdcId),
      fdcId: record.fdcId,
      name,
      category: getFoodCategory(record),
      sodiumMgPer100g: record.sodiumMgPer100g,
      ...defaultServing,
      defaultQuantity: getDefaultQuantity(record, expectedGrams),
      reportCount: record.reportCount || undefined,
      ingredientReportCount: ingredientReportCount || undefined,
      hasAddedSalt: saltedFdcIds.has(record.fdcId) || undefined,
      unsaltedFdcId: unsaltedFdcIdBySalted.get(record.fdcId),
      alternateServings: sortServings(
        servings.filter((serving) => serving !== defaultServing),
        record,
        expectedGrams,
      ),
      synonyms: synonyms.length > 0 ? synonyms : undefined,
    };
  });
  validateUnsaltedPairs(unsaltedPairs, foods);

  foods.sort(
    (first, second) =>
      estimateReportCount(second) - estimateReportCount(first) || second.fdcId - first.fdcId,
  );
  return { dataVersion: DATA_VERSION, foods };
}
