import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import productData from '@/data/productData.json';
import productAssetId from '@/data/products.db';
import type { SqlDatabase } from '@/db/sqlDatabase';

const FILE_NAME = `products-${productData.fileVersion}.db`;
/** The space that a copy must leave free, so that the diary can still be written. */
const RESERVED_BYTE_COUNT = 10_000_000;

/**
 * Opens a read-only connection to a copy of the bundled product file. The copy is in the cache
 * directory, which no system backup or transfer includes, and is recreated if the system purges it.
 */
export async function openDeviceProductDatabase(): Promise<Pick<SqlDatabase, 'getAllAsync'>> {
  const directory = new Directory(Paths.cache, 'products');
  if (!isComplete(new File(directory, FILE_NAME))) await installProductFile(directory);

  // FTS finalizes its own statements on close, so expo-sqlite must not finalize them first.
  const options = { finalizeUnusedStatementsBeforeClosing: false };
  const database = await openDatabaseAsync(FILE_NAME, options, directory.uri);
  await database.execAsync('PRAGMA query_only = ON');
  return database;
}

function isComplete(file: File): boolean {
  return file.exists && file.size === productData.byteCount;
}

/** Replaces the contents of `directory`. The file gets its final name only once it is complete. */
async function installProductFile(directory: Directory): Promise<void> {
  if (directory.exists) directory.delete();
  const requiredByteCount = productData.byteCount + RESERVED_BYTE_COUNT;
  if (Paths.availableDiskSpace < requiredByteCount) {
    throw new Error(`${FILE_NAME} needs ${requiredByteCount} bytes of free disk space`);
  }

  directory.create();
  try {
    const temporaryFile = new File(directory, `${FILE_NAME}.tmp`);
    await extractAsset(temporaryFile);
    if (!isComplete(temporaryFile)) {
      throw new Error(
        `${FILE_NAME} has ${temporaryFile.size} bytes, expected ${productData.byteCount}`,
      );
    }
    await temporaryFile.move(new File(directory, FILE_NAME));
  } catch (error) {
    directory.delete();
    throw error;
  }
}

async function extractAsset(destination: File): Promise<void> {
  const { localUri } = await Asset.fromModule(productAssetId).downloadAsync();
  if (localUri === null) throw new Error('The asset products.db has no localUri');

  // On iOS, localUri is in the read-only app bundle. On Android, expo-asset has extracted the
  // resource to the cache directory, where it would remain as a second copy.
  const source = new File(localUri);
  if (source.uri.startsWith(Paths.cache.uri)) await source.move(destination);
  else await source.copy(destination);
}
