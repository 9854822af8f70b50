import { createSqliteDiaryRepository } from '@/repositories/sqliteDiaryRepository';

import { createInMemoryDiaryRepository } from '../fakes/inMemoryDiaryRepository';
import { openSqlJsDatabase } from '../support/sqlJsDatabase';

export function createSqlJsRepository(bytes?: Uint8Array) {
  return createSqliteDiaryRepository(() => openSqlJsDatabase(bytes));
}

/** The contract suite runs against each of these. */
export const REPOSITORY_FACTORIES = [
  ['SQLite', createSqlJsRepository],
  ['in-memory', createInMemoryDiaryRepository],
] as const;
