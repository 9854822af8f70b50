import type { SqlDatabase } from '@/db/sqlDatabase';
import { buildSelectSql, insertRows, type Table } from '@/db/table';
import { getReplacedTargetRange, type Target } from '@/domain/target';

export const TARGETS_TABLE: Table<Target> = {
  name: 'targets',
  columnByField: { effectiveFrom: 'effective_from', mode: 'mode', valueMg: 'value_mg' },
};

const SELECT_TARGETS = buildSelectSql(TARGETS_TABLE);

export function selectTargets(database: SqlDatabase) {
  return database.getAllAsync<Target>(`${SELECT_TARGETS} ORDER BY effective_from`, []);
}

export async function saveTarget(database: SqlDatabase, target: Target): Promise<void> {
  const { startDate, endDate } = getReplacedTargetRange(target.effectiveFrom);
  await database.runAsync('DELETE FROM targets WHERE effective_from BETWEEN ? AND ?', [
    startDate,
    endDate,
  ]);
  await insertRows(database, TARGETS_TABLE, [target]);
}
