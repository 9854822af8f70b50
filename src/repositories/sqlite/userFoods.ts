import type { SqlDatabase } from '@/db/sqlDatabase';
import { selectRows, type Table } from '@/db/table';
import type { Gtin } from '@/domain/barcode';
import type { UserFood } from '@/domain/userFood';

export const USER_FOODS_TABLE: Table<UserFood> = {
  name: 'user_foods',
  columnByField: {
    id: 'id',
    name: 'name',
    category: 'category',
    servingText: 'serving_text',
    servingGrams: 'serving_grams',
    barcode: 'barcode',
    recipe: 'recipe_json',
    sodiumMgPerServing: 'sodium_mg_per_serving',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
  optionalFields: ['servingGrams', 'barcode', 'recipe'],
};

export function selectUserFoods(database: SqlDatabase, ids?: string[]) {
  const filter = ids ? 'WHERE id IN (SELECT value FROM json_each(?))' : '';
  return selectRows(
    database,
    USER_FOODS_TABLE,
    `${filter} ORDER BY name COLLATE NOCASE, id`,
    ids ? [JSON.stringify(ids)] : [],
  );
}

export async function selectUserFoodByBarcode(
  database: SqlDatabase,
  gtin: Gtin,
): Promise<UserFood | null> {
  const clauses = 'WHERE barcode = ? ORDER BY updated_at DESC, id LIMIT 1';
  return (await selectRows(database, USER_FOODS_TABLE, clauses, [gtin]))[0] ?? null;
}
