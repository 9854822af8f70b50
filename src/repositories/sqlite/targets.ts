import type { SqlDatabase } from '@/db/sqlDatabase';
import { insertRows, selectRows, type Table } from '@/db/table';
import type { Target } from '@/domain/target';

const TARGETS_TABLE: Table<Target> = {
  name: 'targets',
  columnByField: { effectiveFrom: 'effective_from', mode: 'mode', valueMg: 'value_mg' },
};

export function selectTargets(database: SqlDatabase) {
  return selectRows(database, TARGETS_TABLE, 'ORDER BY effective_from', []);
}

export async function replaceTargets(database: SqlDatabase, targets: Target[]): Promise<void> {
  await database.runAsync('DELETE FROM targets', []);
  await insertRows(database, TARGETS_TABLE, targets);
}
