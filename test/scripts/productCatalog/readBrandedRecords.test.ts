import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readBrandedRecords } from '../../../scripts/productCatalog/readBrandedRecords';

let directory: string;
const writeTable = (name: string, lines: string[]) =>
  writeFileSync(path.join(directory, name), lines.join('\n'));

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'branded-'));
  writeTable('food.csv', ['publication_date,description,fdc_id', ',OLD,1', ',NEW,2', ',GONE,3']);
  writeTable('food_nutrient.csv', [
    'id,fdc_id,nutrient_id,amount',
    '1,1,1093,10',
    '2,2,1093,20',
    '3,2,1003,99',
    '4,3,1093,30',
  ]);
  writeTable('branded_food.csv', [
    'fdc_id,gtin_upc,serving_size,serving_size_unit,discontinued_date,brand_owner,brand_name,household_serving_fulltext,branded_food_category,modified_date',
    '2,00051000012517,120,MLT,,,,,,',
    '1,051000012517,120,ml,,,,,,',
    '3,04963406,355,ml,2020-01-01,,,,,',
    '4,016000275287,20,g,,,,,,',
  ]);
});
afterEach(() => rmSync(directory, { recursive: true }));

test('keeps the newest record of each current barcode that has sodium', async () => {
  expect(await readBrandedRecords(directory)).toMatchObject({
    records: [{ fdcId: 2, description: 'NEW', sodiumMgPer100: 20, sizeUnit: 'ml' }],
    omittedCounts: { 'no sodium or serving size': 1, superseded: 1, discontinued: 1 },
  });
});

test('names a missing column', async () => {
  writeTable('food.csv', ['fdc_id,publication_date', '2,']);
  await expect(readBrandedRecords(directory)).rejects.toThrow('lacks the columns description');
});
