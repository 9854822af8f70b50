import {
  findDatabaseViolations,
  findDevelopmentModules,
  findOversizedBytecode,
  findUnusedFonts,
} from '../../scripts/release/bundleChecks';

test.each(['/dev/demo.ts', '/test/fixtures/backup.json'])('reports %s', (modulePath) => {
  expect(findDevelopmentModules({ modulePaths: ['/index.ts', modulePath] })).toEqual([
    `${modulePath} is bundled`,
  ]);
});

test("accepts a dependency's own dev directory", () => {
  const modulePaths = ['/index.ts', '/node_modules/library/dev/index.js'];

  expect(findDevelopmentModules({ modulePaths })).toEqual([]);
});

test('reports a source map whose paths have another format', () => {
  expect(findDevelopmentModules({ modulePaths: ['index.ts', 'dev/demo.ts'] })).toHaveLength(1);
});

test('accepts bytecode of exactly 8,500,000 bytes', () => {
  expect(findOversizedBytecode({ bytecodeByteCount: 8_500_000 })).toEqual([]);
});

test('reports bytecode of 8,500,001 bytes', () => {
  expect(findOversizedBytecode({ bytecodeByteCount: 8_500_001 })).toHaveLength(1);
});

test.each([
  [['/src/data/products.db'], []],
  [[], ['/src/data/products.db is not bundled']],
  [['/src/data/products.db', '/src/diary.db'], ['/src/diary.db is bundled']],
])('the databases %j have the violations %j', (modulePaths, violations) => {
  expect(findDatabaseViolations({ modulePaths })).toEqual(violations);
});

test('reports a font weight that the app does not use', () => {
  const modulePaths = ['/fonts/Inter_700Bold.ttf', '/fonts/Inter_900Black.ttf'];

  expect(findUnusedFonts({ modulePaths })).toEqual(['/fonts/Inter_900Black.ttf is bundled']);
});
