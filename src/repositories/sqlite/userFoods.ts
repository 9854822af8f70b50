import type { SqlDatabase } from '@/db/sqlDatabase';
import { buildSelectSql, type Table } from '@/db/table';
import type { UserFood } from '@/domain/userFood';

export const USER_FOODS_TABLE: Table<UserFood> = {
  name: 'user_foods',
  columnByField: {
    id: 'id',
    name: 'name',
    category: 'category',
    servingText: 'serving_text',
    sodiumMgPerServing: 'sodium_mg_per_serving',
    createdAt: 'created_at',
    updatedAt: 'updated_at',
  },
};

const SELECT_USER_FOODS = buildSelectSql(USER_FOODS_TABLE);

export function selectUserFood(database: SqlDatabase, id: string) {
  return database.getFirstAsync<UserFood>(`${SELECT_USER_FOODS} WHERE id = ?`, [id]);
}

export function selectUserFoods(database: SqlDatabase, ids?: string[]) {
  const filter = ids ? 'WHERE id IN (SELECT value FROM json_each(?))' : '';
  return database.getAllAsync<UserFood>(
    `${SELECT_USER_FOODS} ${filter} ORDER BY name COLLATE NOCASE, id`,
    ids ? [JSON.stringify(ids)] : [],
  );
}
