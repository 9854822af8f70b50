import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createCatalog } from '../../../scripts/foodCatalog/createCatalog';
import { readUsdaRecords } from '../../../scripts/foodCatalog/readUsdaRecords';
import { writeCatalogFiles } from '../../../scripts/foodCatalog/writeCatalogFiles';
import { createTemporaryDirectory, USDA_TABLES, writeUsdaDirectory } from './usdaFixture';

function buildFiles(tableOverrides) {
  const records = readUsdaRecords(writeUsdaDirectory(tableOverrides));
  const outputDirectory = createTemporaryDirectory();
  writeCatalogFiles(createCatalog(records, []), outputDirectory);
  return ['bundledFoods.json', 'searchIndex.json'].map((fileName) =>
    readFileSync(path.join(outputDirectory, fileName), 'utf8'),
  );
}

test('writes the same bytes whatever the order of the CSV rows', () => {
  const reversedTables = Object.fromEntries(
    Object.entries(USDA_TABLES).map(([fileName, [header, ...rows]]) => [
      fileName,
      [header, ...rows.reverse()],
    ]),
  );
  expect(buildFiles(reversedTables)).toEqual(buildFiles());
});

test('writes each food on a line of its own', () => {
  const [catalogText] = buildFiles();
  const foodLines = catalogText.split('\n').filter((line) => line.includes('"fdcId"'));
  expect(foodLines).toHaveLength(2);
});

test('writes a food with the values of its own record', () => {
  const [catalogText] = buildFiles();
  expect(JSON.parse(catalogText).foods[0]).toEqual({
    id: 'b-2001',
    fdcId: 2001,
    name: 'Bread, white',
    category: 'Bakery',
    sodiumMgPer100g: 450,
    servingText: '1 slice (28 g)',
    servingGrams: 28,
    sodiumMgPerServing: 126,
    alternateServings: [{ servingText: '1 cup (40 g)', servingGrams: 40, sodiumMgPerServing: 180 }],
    hasAddedSalt: true,
    reportCount: 42,
    synonyms: ['sandwich loaf'],
  });
});
