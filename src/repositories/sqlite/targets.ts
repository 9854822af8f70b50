import type { SqlDatabase } from '@/db/sqlDatabase';
import { buildSelectSql, insertRows, type Table } from '@/db/table';
import type { Target } from '@/domain/target';

const TARGETS_TABLE: Table<Target> = {
  name: 'targets',
  columnByField: { effectiveFrom: 'effective_from', mode: 'mode', valueMg: 'value_mg' },
};

const SELECT_TARGETS = buildSelectSql(TARGETS_TABLE);

export function selectTargets(database: SqlDatabase) {
  return database.getAllAsync<Target>(`${SELECT_TARGETS} ORDER BY effective_from`, []);
}

export async function replaceTargets(database: SqlDatabase, targets: Target[]): Promise<void> {
  await database.runAsync('DELETE FROM targets', []);
  await insertRows(database, TARGETS_TABLE, targets);
}
