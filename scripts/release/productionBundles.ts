import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { runExpoCommand } from '../support/expoCli';
import { type Platform, PLATFORMS } from './platforms';

export interface ProductionBundle {
  platform: Platform;
  bytecodeByteCount: number;
  /** Every bundled module and asset, as a path from the project root such as /src/app/index.tsx. */
  modulePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content;
}

function runExport(outputDirectory: string, flags: string[]): void {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoCommand('cli', ['export', '--output-dir', outputDirectory, ...platformFlags, ...flags]);
}

async function getBundlePath(exportDirectory: string, platform: Platform): Promise<string> {
  const metadata = await readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
  return path.join(exportDirectory, metadata.fileMetadata[platform].bundle);
}

export async function exportProductionBundles(
  outputDirectory: string,
): Promise<ProductionBundle[]> {
  // As in both native release builds, writing a source map strips the bytecode's debug information.
  const bytecodeDirectory = path.join(outputDirectory, 'bytecode');
  runExport(bytecodeDirectory, ['--source-maps']);
  // The source map of bytecode omits JSON modules and assets, so modules come from a second export.
  const javaScriptDirectory = path.join(outputDirectory, 'javascript');
  runExport(javaScriptDirectory, ['--no-bytecode', '--source-maps']);

  return Promise.all(
    PLATFORMS.map(async (platform) => {
      const bytecodeStats = await stat(await getBundlePath(bytecodeDirectory, platform));
      const sourceMap = await readJson<IndexSourceMap>(
        `${await getBundlePath(javaScriptDirectory, platform)}.map`,
      );
      return {
        platform,
        bytecodeByteCount: bytecodeStats.size,
        modulePaths: sourceMap.sections.flatMap(({ map }) => map.sources),
      };
    }),
  );
}
