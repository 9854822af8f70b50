import path from 'node:path';

import { groupBy } from '../support/groupBy';
import { readCsvTable } from './readCsvTable';
import type { UsdaPortion, UsdaRecord } from './usdaRecord';

/** food_nutrient.nutrient_id holds the nutrient number in Survey and the nutrient id in SR Legacy. */
const SODIUM_NUTRIENT_IDS = { survey: '307', srLegacy: '1093' };
const ADDITIONAL_DESCRIPTION_TYPE_ID = '1001';

export function readUsdaRecords(usdaDirectory: string): UsdaRecord[] {
  return [...readSurveyRecords(usdaDirectory), ...readSrLegacyRecords(usdaDirectory)];
}

function readSurveyRecords(usdaDirectory: string): UsdaRecord[] {
  const directory = path.join(usdaDirectory, 'survey');
  const reportCounts = readReportCounts(usdaDirectory);
  const codeRows = readRowsByFdcId(directory, 'survey_fndds_food.csv', ['food_code']);
  const recipeRows = readRowsByFdcId(directory, 'input_food.csv', ['sr_code']);
  const attributeRows = readRowsByFdcId(directory, 'food_attribute.csv', [
    'food_attribute_type_id',
    'value',
  ]);

  return readSharedFields(directory, 'survey').map((fields) => {
    const ingredientCode = codeRows.get(fields.fdcId)?.[0]?.food_code ?? '';
    return {
      ...fields,
      ingredientCode,
      additionalDescriptions: (attributeRows.get(fields.fdcId) ?? [])
        .filter((row) => row.food_attribute_type_id === ADDITIONAL_DESCRIPTION_TYPE_ID)
        .map((row) => row.value),
      recipe: (recipeRows.get(fields.fdcId) ?? []).map((row) => row.sr_code),
      reportCount: reportCounts.get(ingredientCode) ?? 0,
    };
  });
}

function readSrLegacyRecords(usdaDirectory: string): UsdaRecord[] {
  const directory = path.join(usdaDirectory, 'sr_legacy');
  const codeRows = readRowsByFdcId(directory, 'sr_legacy_food.csv', ['NDB_number']);

  return readSharedFields(directory, 'srLegacy').map((fields) => ({
    ...fields,
    ingredientCode: codeRows.get(fields.fdcId)?.[0]?.NDB_number ?? '',
    additionalDescriptions: [],
    recipe: [],
    reportCount: 0,
  }));
}

function readSharedFields(directory: string, dataset: UsdaRecord['dataset']) {
  const nutrientRows = readRowsByFdcId(directory, 'food_nutrient.csv', ['nutrient_id', 'amount']);
  const portionsByFdcId = readPortions(directory, dataset);
  const foodRows = readCsvTable(path.join(directory, 'food.csv'), [
    'fdc_id',
    'description',
    'food_category_id',
  ]);

  return foodRows.map((row) => {
    const fdcId = Number(row.fdc_id);
    const sodiumAmount = nutrientRows
      .get(fdcId)
      ?.find((nutrientRow) => nutrientRow.nutrient_id === SODIUM_NUTRIENT_IDS[dataset])?.amount;
    return {
      dataset,
      fdcId,
      description: row.description,
      categoryId: Number(row.food_category_id),
      sodiumMgPer100g: sodiumAmount ? Number(sodiumAmount) : undefined,
      portions: portionsByFdcId.get(fdcId) ?? [],
    };
  });
}

function readPortions(directory: string, dataset: UsdaRecord['dataset']) {
  const portionRows = readRowsByFdcId(directory, 'food_portion.csv', [
    'seq_num',
    'amount',
    'portion_description',
    'modifier',
    'gram_weight',
  ]);
  const portionsByFdcId = new Map<number, UsdaPortion[]>();
  for (const [fdcId, rows] of portionRows) {
    const portions = rows
      .sort((first, second) => Number(first.seq_num) - Number(second.seq_num))
      .map((row) => ({
        description:
          dataset === 'survey' ? row.portion_description : `${Number(row.amount)} ${row.modifier}`,
        grams: Number(row.gram_weight),
      }));
    portionsByFdcId.set(fdcId, portions);
  }
  return portionsByFdcId;
}

function readReportCounts(usdaDirectory: string): Map<string, number> {
  const rows = readCsvTable(path.join(usdaDirectory, 'wweia_reports', 'food_code_reports.csv'), [
    'food_code',
    'reports_day1',
    'reports_day2',
  ]);
  return new Map(
    rows.map((row) => [row.food_code, Number(row.reports_day1) + Number(row.reports_day2)]),
  );
}

function readRowsByFdcId<Column extends string>(
  directory: string,
  fileName: string,
  columns: Column[],
) {
  const rows = readCsvTable(path.join(directory, fileName), ['fdc_id', ...columns]);
  return groupBy(rows, (row) => Number(row.fdc_id));
}
