const { spawnSync } = require('node:child_process');

// Without these variables, the Expo CLI contacts Expo's servers before it starts.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env };
const cliArguments = [
  require.resolve('expo/bin/cli'),
  'start',
  __dirname,
  ...process.argv.slice(2),
];

process.exitCode = spawnSync(process.execPath, cliArguments, { env, stdio: 'inherit' }).status ?? 1;
