import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { LinkedPackage } from './linkedPackages';

/** A parsed file, with the name by which messages refer to it. */
export interface SourceFile<Content> {
  name: string;
  content: Content;
}

export async function readMatchingFiles<Content>(
  packages: LinkedPackage[],
  pathPattern: RegExp,
  parseFile: (filePath: string) => Promise<Content>,
): Promise<SourceFile<Content>[]> {
  const files: SourceFile<Content>[] = [];
  for (const { name, directory } of packages) {
    const relativePaths = await readdir(directory, { recursive: true });
    for (const relativePath of relativePaths.filter((candidate) => pathPattern.test(candidate))) {
      const content = await parseFile(path.join(directory, relativePath));
      files.push({ name: `${name}/${relativePath}`, content });
    }
  }
  return files;
}
