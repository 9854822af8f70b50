import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BundledFoodCatalog } from '@/domain/bundledFood';

import { createProductCatalog } from './productCatalog/createProductCatalog';
import { createProductFile } from './productCatalog/createProductFile';
import { readBrandedRecords } from './productCatalog/readBrandedRecords';

const DATA_VERSION = 'Branded Foods (October 2026)';
const DATA_DIRECTORY = path.join(__dirname, '..', 'src', 'data');

async function buildProductCatalog(usdaDirectory: string): Promise<void> {
  const { foods }: BundledFoodCatalog = JSON.parse(
    readFileSync(path.join(DATA_DIRECTORY, 'bundledFoods.json'), 'utf8'),
  );
  const { records, omittedCounts } = await readBrandedRecords(path.join(usdaDirectory, 'branded'));
  const catalog = createProductCatalog(records, foods);
  const bytes = await createProductFile(catalog);
  const productData = {
    dataVersion: DATA_VERSION,
    fileVersion: createHash('sha256').update(bytes).digest('hex').slice(0, 12),
    productCount: catalog.products.length,
    byteCount: bytes.length,
  };
  writeFileSync(path.join(DATA_DIRECTORY, 'products.db'), bytes);
  writeFileSync(
    path.join(DATA_DIRECTORY, 'productData.json'),
    `${JSON.stringify(productData, null, 2)}\n`,
  );

  for (const [rule, count] of Object.entries({ ...omittedCounts, ...catalog.omittedCounts })) {
    console.log(`Omitted, ${rule}: ${count}`);
  }
  console.log(
    `Wrote ${productData.productCount} products (${catalog.rankedProducts.length} search rows, ${bytes.length} bytes) to ${DATA_DIRECTORY}`,
  );
}

const [usdaDirectory] = process.argv.slice(2);
if (!usdaDirectory) {
  console.error('Usage: npm run build:products -- <usda_directory>');
  process.exit(2);
}
void buildProductCatalog(usdaDirectory);
