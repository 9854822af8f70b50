import { Asset } from 'expo-asset';
import wasmAssetId from 'sql.js/dist/sql-wasm-browser.wasm';

import productAssetId from '@/data/products.db';
import type { SqlDatabase, SqlValue } from '@/db/sqlDatabase';
import type { ProductRepository } from '@/repositories/productRepository';
import { createSqliteProductRepository } from '@/repositories/sqliteProductRepository';

import type { ProductRequest, ProductResponse } from './productWorker';

export const PRODUCT_FAULTS = ['failing'] as const;

/** Runs on sql.js, because the browser build of expo-sqlite has no full-text search. */
export function createPreviewProducts(
  fault: (typeof PRODUCT_FAULTS)[number] | null,
): ProductRepository {
  let isFaultPending = fault === 'failing';
  return createSqliteProductRepository(async () => {
    if (!isFaultPending) return openWorkerDatabase();
    isFaultPending = false;
    throw new Error('Injected fault: the product file cannot be opened');
  });
}

async function openWorkerDatabase(): Promise<Pick<SqlDatabase, 'getAllAsync'>> {
  // Metro recognizes this expression and emits the worker as a separate bundle.
  const worker = new Worker(new URL('./productWorker', window.location.href));
  const sendRequest = createRequestSender(worker);
  try {
    await sendRequest({
      type: 'open',
      databaseUrl: getAssetUrl(productAssetId),
      wasmUrl: getAssetUrl(wasmAssetId),
    });
  } catch (error) {
    worker.terminate();
    throw error;
  }
  return {
    getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
      sendRequest({ type: 'query', sql, parameters }) as Promise<Row[]>,
  };
}

function getAssetUrl(assetId: number): string {
  return new URL(Asset.fromModule(assetId).uri, window.location.href).href;
}

/** Returns a function that sends a request to `worker`, which responds in the order of the requests. */
function createRequestSender(worker: Worker) {
  const responseHandlers: ((response: ProductResponse) => void)[] = [];
  worker.onmessage = ({ data }: MessageEvent<ProductResponse>) => responseHandlers.shift()?.(data);
  worker.onerror = () =>
    responseHandlers.shift()?.({ errorMessage: 'The product worker failed to load' });
  return (request: ProductRequest) =>
    new Promise<unknown[]>((resolve, reject) => {
      responseHandlers.push((response) =>
        'rows' in response ? resolve(response.rows) : reject(new Error(response.errorMessage)),
      );
      worker.postMessage(request);
    });
}
