import path from 'node:path';

import { PROJECT_DIRECTORY, runExpoCommand } from '../support/expoCli';
import type { Platform } from './platforms';

export interface LinkedPackage {
  name: string;
  directory: string;
}

function runAutolinking<Output>(command: string, platform: string): Output {
  const output = runExpoCommand('autolinking', [command, '--platform', platform, '--json']);
  return JSON.parse(output) as Output;
}

/** The Expo modules that Gradle compiles, instead of linking their precompiled libraries. */
export function listSourceBuiltAndroidPackages(): string[] {
  const { configuration } = runAutolinking<{ configuration?: { buildFromSource?: string[] } }>(
    'resolve',
    'android',
  );
  return configuration?.buildFromSource ?? [];
}

/** The packages whose native code Gradle or CocoaPods links into the app. */
export function listLinkedPackages(platform: Platform): LinkedPackage[] {
  const expoModules = runAutolinking<Record<string, { path: string }>>(
    'search',
    platform === 'ios' ? 'apple' : platform,
  );
  const { dependencies } = runAutolinking<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
    platform,
  );

  const directoriesByName = new Map([
    ['react-native', path.join(PROJECT_DIRECTORY, 'node_modules/react-native')],
    ...Object.entries(expoModules).map(([name, module]) => [name, module.path] as const),
    ...Object.entries(dependencies).map(([name, module]) => [name, module.root] as const),
  ]);
  return [...directoriesByName].map(([name, directory]) => ({ name, directory }));
}
