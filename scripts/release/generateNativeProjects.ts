import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from '../support/expoCli';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'react-native.config.js',
  'assets',
  'plugins',
];

/** Writes android/ and ios/ into a copy of the project, because prebuild also edits package.json. */
export async function generateNativeProjects(outputDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(path.join(PROJECT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  await symlink(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runExpoCommand('cli', ['prebuild', '--no-install'], outputDirectory);
}
