const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [untransformedPackagesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;

const SOURCE_PATTERN = '\\.[jt]sx?$';

const sharedConfig = {
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
  transformIgnorePatterns: [
    untransformedPackagesPattern.replace('(?!(', '(?!(@gorhom|'),
    ...otherIgnorePatterns,
  ],
};

/** Compiles the screens with the React Compiler, as Metro does. */
function createCompilerTransform(platform) {
  const [transformerPath, options] = require(`jest-expo/${platform}/jest-preset`).transform[
    SOURCE_PATTERN
  ];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    '/src/(app|components|contexts|hooks)/.*\\.tsx?$': [transformerPath, { ...options, caller }],
  };
}

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    transform: createCompilerTransform(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro resolves the sheet library to its source, so the tests do too.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.js'],
  };
}

module.exports = {
  // With an empty transform cache, the first screen test of a worker compiles every route.
  testTimeout: 180_000,
  // The default leaves one core idle, which doubles the run time on a machine with two.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    // Rules, storage and services (*.test.ts) contain no platform code, so they run once.
    {
      ...sharedConfig,
      displayName: 'logic',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
