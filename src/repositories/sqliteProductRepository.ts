import type { SqlDatabase, SqlValue } from '@/db/sqlDatabase';
import { listProductTerms, splitProductWords, stemWord } from '@/domain/productTerms';

import type { BrandMatch, ProductRepository } from './productRepository';
import {
  convertProductRow,
  PRODUCT_COLUMNS,
  PRODUCT_JOINS,
  type ProductRow,
} from './sqlite/productRows';
import {
  createMatchExpression,
  listSearchStatements,
  MAX_QUERY_WORDS,
} from './sqlite/productSearch';

type ProductDatabase = Pick<SqlDatabase, 'getAllAsync'>;

export function createSqliteProductRepository(
  openDatabase: () => Promise<ProductDatabase>,
): ProductRepository {
  let connection: Promise<ProductDatabase> | null = null;

  async function selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
    connection ??= openDatabase().catch((error: unknown) => {
      connection = null;
      throw error;
    });
    return (await connection).getAllAsync<Row>(sql, parameters);
  }

  async function selectProducts(sql: string, parameters: SqlValue[]) {
    return (await selectRows<ProductRow>(sql, parameters)).map(convertProductRow);
  }

  return {
    async searchProducts(query) {
      for (const { sql, parameters } of listSearchStatements(query)) {
        const products = await selectProducts(sql, parameters);
        if (products.length > 0) return products;
      }
      return [];
    },

    async findProductByBarcode(gtin) {
      const [product] = await selectProducts(
        `SELECT ${PRODUCT_COLUMNS} FROM barcodes CROSS JOIN products USING (fdc_id) ${PRODUCT_JOINS}
         WHERE gtin = CAST(? AS INTEGER)`,
        [gtin],
      );
      return product ?? null;
    },

    listProducts: (fdcIds) =>
      selectProducts(
        `SELECT ${PRODUCT_COLUMNS}
         FROM json_each(?) AS ids CROSS JOIN products ON fdc_id = ids.value ${PRODUCT_JOINS}
         ORDER BY ids.key`,
        [JSON.stringify(fdcIds)],
      ),

    async findBrands(text) {
      const phrases = listPhrases(splitProductWords(text).slice(0, MAX_QUERY_WORDS));
      const rows = await selectRows<Omit<BrandMatch, 'words'> & { phraseIndex: number }>(
        `SELECT phrases.key AS phraseIndex, name AS brand, product_count AS productCount,
           prominence / 100.0 AS prominence, specificity / 100.0 AS specificity
         FROM json_each(?) AS phrases CROSS JOIN brands ON brand_key = phrases.value
         ORDER BY prominence DESC, phraseIndex`,
        [JSON.stringify(phrases.map((words) => words.map(stemWord).join('')))],
      );
      return rows.map(({ phraseIndex, ...brand }) => ({ ...brand, words: phrases[phraseIndex]! }));
    },

    async countProducts(text, limit) {
      const [row] = await selectRows<{ productCount: number }>(
        `SELECT count(*) AS productCount
         FROM (SELECT docid FROM product_index WHERE product_index MATCH ? LIMIT ?)`,
        [createMatchExpression(listProductTerms(text).slice(0, MAX_QUERY_WORDS)), limit],
      );
      return row!.productCount;
    },
  };
}

/** Returns every run of consecutive `words`. */
function listPhrases(words: string[]): string[][] {
  return words.flatMap((_, start) =>
    words.slice(start).map((__, offset) => words.slice(start, start + offset + 1)),
  );
}
