import path from 'node:path';

import { createCatalog } from './foodCatalog/createCatalog';
import { readUsdaRecords } from './foodCatalog/readUsdaRecords';
import { UNSALTED_PAIRS } from './foodCatalog/unsaltedPairs';
import { writeCatalogFiles } from './foodCatalog/writeCatalogFiles';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'src', 'data');

const [usdaDirectory] = process.argv.slice(2);
if (!usdaDirectory) {
  console.error('Usage: npm run build:foods -- <usda_directory>');
  process.exit(2);
}

const catalog = createCatalog(readUsdaRecords(usdaDirectory), UNSALTED_PAIRS);
writeCatalogFiles(catalog, OUTPUT_DIRECTORY);
console.log(`Wrote ${catalog.foods.length} foods and their search index to ${OUTPUT_DIRECTORY}`);
