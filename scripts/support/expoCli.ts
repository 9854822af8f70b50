import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Runs a command of the expo package without network access and returns its standard output. */
export function runExpoCommand(
  command: 'cli' | 'autolinking',
  commandArguments: string[],
  workingDirectory = PROJECT_DIRECTORY,
): string {
  const scriptPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin', command);
  return execFileSync(process.execPath, [scriptPath, ...commandArguments], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
