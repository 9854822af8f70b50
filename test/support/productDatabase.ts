import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createSqliteProductRepository } from '@/repositories/sqliteProductRepository';

import { openSqlJsDatabase } from './sqlJsDatabase';

export const PRODUCT_FILE_PATH = path.join(__dirname, '..', '..', 'src', 'data', 'products.db');

/** Reads src/data/products.db into sql.js on first use. */
export function createCommittedProductRepository() {
  return createSqliteProductRepository(() => openSqlJsDatabase(readFileSync(PRODUCT_FILE_PATH)));
}
