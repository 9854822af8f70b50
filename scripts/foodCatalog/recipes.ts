import type { UsdaRecord } from './usdaRecord';

const TABLE_SALT_CODE = '2047';

export interface RecipeSummary {
  saltedFdcIds: Set<number>;
  /** For each ingredientCode, the summed reportCount of the foods that contain it. */
  reportCountByIngredientCode: Map<string, number>;
}

export function summarizeRecipes(records: UsdaRecord[]): RecipeSummary {
  const recipeByCode = new Map(records.map((record) => [record.ingredientCode, record.recipe]));
  const saltedFdcIds = new Set<number>();
  const reportCountByIngredientCode = new Map<string, number>();

  for (const record of records) {
    // Iterating a Set visits the codes added on the way, once each, so nested recipes are covered.
    const codes = new Set(record.recipe);
    for (const code of codes) {
      recipeByCode.get(code)?.forEach((nestedCode) => codes.add(nestedCode));
      const reportCount = reportCountByIngredientCode.get(code) ?? 0;
      reportCountByIngredientCode.set(code, reportCount + record.reportCount);
    }
    if (codes.has(TABLE_SALT_CODE)) saltedFdcIds.add(record.fdcId);
  }
  return { saltedFdcIds, reportCountByIngredientCode };
}
