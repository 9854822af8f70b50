import initSqlJs, { type Database } from 'sql.js';

import type { SqlValue } from '@/db/sqlDatabase';

export type ProductRequest =
  | { type: 'open'; databaseUrl: string; wasmUrl: string }
  | { type: 'query'; sql: string; parameters: SqlValue[] };

export type ProductResponse = { rows: unknown[] } | { errorMessage: string };

let database: Database;

async function openDatabase(databaseUrl: string, wasmUrl: string): Promise<Database> {
  const [sqlJs, response] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    fetch(databaseUrl),
  ]);
  if (!response.ok) throw new Error(`${databaseUrl} returned status ${response.status}`);
  return new sqlJs.Database(new Uint8Array(await response.arrayBuffer())).run(
    'PRAGMA query_only = ON',
  );
}

async function handleRequest(request: ProductRequest): Promise<unknown[]> {
  if (request.type === 'open') {
    database = await openDatabase(request.databaseUrl, request.wasmUrl);
    return [];
  }
  const rows: unknown[] = [];
  database.each(
    request.sql,
    request.parameters,
    (row) => rows.push(row),
    () => {},
  );
  return rows;
}

self.onmessage = async ({ data }: MessageEvent<ProductRequest>) => {
  const response: ProductResponse = await handleRequest(data).then(
    (rows) => ({ rows }),
    (error) => ({ errorMessage: String(error) }),
  );
  self.postMessage(response);
};
