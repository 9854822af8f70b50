import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Papa from 'papaparse';

const PORTION_COLUMNS = ['seq_num', 'amount', 'portion_description', 'modifier', 'gram_weight'];

/** A small USDA directory. Each table is its header and then its rows. */
export const USDA_TABLES = {
  'survey/food.csv': [
    ['fdc_id', 'description', 'food_category_id'],
    [2001, 'Bread, white', 4202],
    [2002, 'Milk, NFS', 1004],
  ],
  'survey/survey_fndds_food.csv': [
    ['fdc_id', 'food_code'],
    [2001, 51101000],
    [2002, 11100000],
  ],
  'survey/food_nutrient.csv': [
    ['fdc_id', 'nutrient_id', 'amount'],
    [2001, 306, 117],
    [2001, 307, 450],
    [2001, 309, 0.9],
    [2002, 306, 150],
  ],
  'survey/food_portion.csv': [
    ['fdc_id', ...PORTION_COLUMNS],
    [2001, 10, '', '1 cup', 10205, 40],
    [2001, 2, '', '1 slice', 61935, 28],
    [2001, 11, '', 'Quantity not specified', 90000, 28],
    [2002, 1, '', '1 cup', 10205, 244],
  ],
  'survey/food_attribute.csv': [
    ['fdc_id', 'food_attribute_type_id', 'value'],
    [2001, 999, 'Yeast breads'],
    [2001, 1001, 'sandwich loaf'],
  ],
  'survey/input_food.csv': [
    ['fdc_id', 'sr_code'],
    [2001, 2047],
  ],
  'sr_legacy/food.csv': [
    ['fdc_id', 'description', 'food_category_id'],
    [1001, 'Salt, table', 2],
  ],
  'sr_legacy/sr_legacy_food.csv': [
    ['fdc_id', 'NDB_number'],
    [1001, 2047],
  ],
  'sr_legacy/food_nutrient.csv': [
    ['fdc_id', 'nutrient_id', 'amount'],
    [1001, 1092, 8],
    [1001, 1093, 38758],
    [1001, 1095, 0.1],
  ],
  'sr_legacy/food_portion.csv': [
    ['fdc_id', ...PORTION_COLUMNS],
    [1001, 1, 1, '', 'dash', 0.4],
  ],
  'wweia_reports/food_code_reports.csv': [
    ['food_code', 'reports_day1', 'reports_day2'],
    [51101000, 30, 12],
  ],
};

const temporaryDirectories = [];

afterAll(() => {
  for (const directory of temporaryDirectories) rmSync(directory, { recursive: true });
});

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sodiary-usda-'));
  temporaryDirectories.push(directory);
  return directory;
}

export function writeUsdaDirectory(tableOverrides = {}) {
  const directory = createTemporaryDirectory();
  for (const [fileName, rows] of Object.entries({ ...USDA_TABLES, ...tableOverrides })) {
    const filePath = path.join(directory, fileName);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, Papa.unparse(rows, { quotes: true }));
  }
  return directory;
}

/** Returns a Survey record. `portions` maps each description to its grams. */
export function buildRecord({ portions = { '1 cup': 100 }, ...overrides } = {}) {
  return {
    dataset: 'survey',
    fdcId: 1,
    ingredientCode: `code-${overrides.fdcId ?? 1}`,
    description: 'Rice, cooked',
    categoryId: overrides.dataset === 'srLegacy' ? 20 : 4002,
    sodiumMgPer100g: 200,
    portions: Object.entries(portions).map(([description, grams]) => ({ description, grams })),
    additionalDescriptions: [],
    recipe: [],
    reportCount: 0,
    ...overrides,
  };
}
