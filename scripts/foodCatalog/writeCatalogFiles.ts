import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { BundledFoodCatalog } from '@/domain/bundledFood';
import { buildSearchIndex } from '@/services/foodSearch/buildSearchIndex';

/** Puts each element of a top-level array on its own line, so that a diff shows what changed. */
function formatJson(document: object): string {
  const fields = Object.entries(document).map(([key, value]) => {
    const formattedValue = Array.isArray(value)
      ? `[\n${value.map((element) => JSON.stringify(element)).join(',\n')}\n]`
      : JSON.stringify(value);
    return `${JSON.stringify(key)}: ${formattedValue}`;
  });
  return `{\n${fields.join(',\n')}\n}\n`;
}

export function writeCatalogFiles(catalog: BundledFoodCatalog, outputDirectory: string): void {
  const searchIndex = buildSearchIndex(catalog.foods);
  writeFileSync(path.join(outputDirectory, 'bundledFoods.json'), formatJson(catalog));
  writeFileSync(path.join(outputDirectory, 'searchIndex.json'), formatJson(searchIndex));
}
