import type { ProgressListener } from '@/repositories/diaryRepository';

/**
 * Returns one result for each chunk of `chunkSize` items. Between chunks it reports the progress
 * and yields to the event loop, so that the screen can show it. A single chunk does neither.
 */
export async function mapInChunks<Item, Result>(
  items: Item[],
  chunkSize: number,
  mapChunk: (chunk: Item[]) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    if (index > 0) {
      onProgress?.(index / items.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    results.push(mapChunk(items.slice(index, index + chunkSize)));
  }
  return results;
}
