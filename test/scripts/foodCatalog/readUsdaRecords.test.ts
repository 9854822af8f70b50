import { readUsdaRecords } from '../../../scripts/foodCatalog/readUsdaRecords';
import { writeUsdaDirectory } from './usdaFixture';

function readRecord(fdcId, tableOverrides) {
  const records = readUsdaRecords(writeUsdaDirectory(tableOverrides));
  return records.find((record) => record.fdcId === fdcId);
}

test('selects sodium among several Survey nutrients by nutrient number 307', () => {
  expect(readRecord(2001).sodiumMgPer100g).toBe(450);
});

test('selects sodium among several SR Legacy nutrients by nutrient id 1093', () => {
  expect(readRecord(1001).sodiumMgPer100g).toBe(38758);
});

test('reads a food with other nutrients but no sodium row as unknown', () => {
  expect(readRecord(2002).sodiumMgPer100g).toBeUndefined();
});

test.each([
  ['', undefined],
  ['0', 0],
])('reads the sodium amount "%s" as %s', (amount, expectedMg) => {
  const rows = [
    ['fdc_id', 'nutrient_id', 'amount'],
    [2001, 307, amount],
  ];
  const record = readRecord(2001, { 'survey/food_nutrient.csv': rows });
  expect(record.sodiumMgPer100g).toBe(expectedMg);
});

test('orders portions by numeric seq_num', () => {
  expect(readRecord(2001).portions).toEqual([
    { description: '1 slice', grams: 28 },
    { description: '1 cup', grams: 40 },
    { description: 'Quantity not specified', grams: 28 },
  ]);
});

test('describes an SR Legacy portion by its amount and modifier', () => {
  expect(readRecord(1001).portions).toEqual([{ description: '1 dash', grams: 0.4 }]);
});

test('reads additional descriptions and no other attribute', () => {
  expect(readRecord(2001).additionalDescriptions).toEqual(['sandwich loaf']);
});

test('sums the reports of both survey days', () => {
  expect(readRecord(2001).reportCount).toBe(42);
});

test('names the file and the column that is missing', () => {
  const tableOverrides = { 'survey/input_food.csv': [['fdc_id'], [2001]] };
  expect(() => readRecord(2001, tableOverrides)).toThrow(/input_food\.csv lacks .* sr_code/);
});
