import type { Database, InitSqlJsStatic, SqlValue } from 'sql.js';

import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import { createCategoryTerm, splitProductWords } from '@/domain/productTerms';

import type { Brand } from './brands';
import type { CatalogProduct } from './catalogProduct';
import type { ProductCatalog } from './createProductCatalog';
import { normalizeHouseholdText } from './householdText';

// sql.js pins the SQLite version, so the bytes do not depend on the version of Node.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const initSqlJs: InitSqlJsStatic = require('sql.js/dist/sql-wasm-inline.js');

// Fractions are stored as percentages and years as offsets from 2000: such integers take one byte.
const SCHEMA = `
  PRAGMA page_size = 16384;
  CREATE TABLE categories (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
  CREATE TABLE brands (
    id INTEGER PRIMARY KEY, name TEXT NOT NULL, terms TEXT NOT NULL,
    term_count INTEGER NOT NULL, product_count INTEGER NOT NULL, prominence INTEGER NOT NULL,
    specificity INTEGER NOT NULL, brand_key TEXT AS (replace(terms, ' ', '')) UNIQUE);
  CREATE TABLE servings (
    id INTEGER PRIMARY KEY, household_text TEXT NOT NULL, size_unit TEXT NOT NULL);
  CREATE TABLE products (
    fdc_id INTEGER PRIMARY KEY, brand_id INTEGER NOT NULL, name TEXT NOT NULL, category_id INTEGER,
    serving_id INTEGER NOT NULL, serving_size REAL NOT NULL, sodium_mg_per_100 REAL NOT NULL,
    label_year_offset INTEGER);
  CREATE TABLE barcodes (gtin INTEGER PRIMARY KEY, fdc_id INTEGER NOT NULL);
  CREATE TABLE ranked_products (
    rank INTEGER PRIMARY KEY, fdc_id INTEGER NOT NULL, score INTEGER NOT NULL,
    word_count INTEGER NOT NULL);
  CREATE VIRTUAL TABLE product_index USING fts4(terms, content='', matchinfo=fts3);`;

/** Returns the bytes of the SQLite file. The docid of `product_index` is `ranked_products.rank`. */
export async function createProductFile(catalog: ProductCatalog): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.exec(`${SCHEMA} BEGIN`);
  insertProducts(database, catalog);
  insertSearchRows(database, catalog);
  database.exec(`INSERT INTO product_index (product_index) VALUES ('optimize'); COMMIT; VACUUM`);
  const bytes = database.export();
  database.close();
  return bytes;
}

function insertProducts(database: Database, { products, brands }: ProductCatalog): void {
  insertRows(database, 'categories', FOOD_CATEGORIES, (name, id) => [id, name]);
  const sortedBrands = [...brands.values()].sort(
    (first, second) => second.productCount - first.productCount,
  );
  const brandIds = new Map(sortedBrands.map(({ key }, id) => [key, id]));
  insertRows(database, 'brands', sortedBrands, (brand, id) => [
    id,
    brand.name,
    ` ${brand.terms.join(' ')} `,
    brand.terms.length,
    brand.productCount,
    Math.round(brand.prominence * 100),
    Math.round(brand.specificity * 100),
  ]);

  const servingIds = new Map<string, number>();
  insertRows(database, 'products', products, ({ record, brandKey, name, category }) => {
    const serving = `${normalizeHouseholdText(record)}|${record.sizeUnit}`;
    if (!servingIds.has(serving)) servingIds.set(serving, servingIds.size);
    return [
      record.fdcId,
      brandIds.get(brandKey)!,
      name,
      category && FOOD_CATEGORIES.indexOf(category),
      servingIds.get(serving)!,
      record.servingSize,
      record.sodiumMgPer100,
      record.modifiedDate ? Number(record.modifiedDate.slice(0, 4)) - 2000 : null,
    ];
  });
  insertRows(database, 'servings', [...servingIds], ([serving, id]) => [id, ...serving.split('|')]);

  const scannableProducts = products.filter(({ record }) => record.gtin !== null);
  insertRows(database, 'barcodes', scannableProducts, ({ record }) => [
    Number(record.gtin),
    record.fdcId,
  ]);
}

function insertSearchRows(database: Database, { rankedProducts, brands }: ProductCatalog): void {
  insertRows(
    database,
    'ranked_products',
    rankedProducts,
    ({ product, score, wordCount }, index) => [index + 1, product.record.fdcId, score, wordCount],
  );
  insertRows(database, 'product_index (docid, terms)', rankedProducts, ({ product }, index) => [
    index + 1,
    listIndexTerms(product, brands.get(product.brandKey)!).join(' '),
  ]);
}

/** The key lets "kitkat" find "Kit Kat". */
function listBrandTerms({ terms, key }: Brand): string[] {
  return terms.length === 2 ? [...terms, key] : terms;
}

function listIndexTerms({ name, terms, category }: CatalogProduct, brand: Brand): string[] {
  // The stem "cooky" does not start with the prefix "cooki", so such words are also kept as written.
  const writtenWords = splitProductWords(`${brand.name} ${name}`).filter((word) =>
    /ies?$/.test(word),
  );
  const categoryTerms = category ? [createCategoryTerm(category)] : [];
  return [...new Set([...listBrandTerms(brand), ...terms, ...writtenWords, ...categoryTerms])];
}

function insertRows<Item>(
  database: Database,
  table: string,
  items: readonly Item[],
  createRow: (item: Item, index: number) => SqlValue[],
): void {
  const rows = items.map(createRow);
  if (!rows[0]) return;
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${rows[0].map(() => '?')})`);
  for (const row of rows) statement.run(row);
  statement.free();
}
