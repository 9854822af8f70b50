import path from 'node:path';

import type { ProductionBundle } from './productionBundles';
import type { ReleaseCheck } from './releaseCheck';

const MAX_BYTECODE_BYTE_COUNT = 8_500_000;
const ENTRY_MODULE_PATH = '/index.ts';
const PRODUCT_FILE_PATH = '/src/data/products.db';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test)\//;
const FONT_PATH_PATTERN = /\.(ttf|otf|woff2?)$/;
const USED_FONT_FILE_NAMES = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'Ionicons.ttf',
  'MaterialDesignIcons.ttf',
];

export function findDevelopmentModules({ modulePaths }: ProductionBundle) {
  // If source maps changed their path format, the pattern would match nothing and always pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    return [`The source map does not list the entry module as ${ENTRY_MODULE_PATH}`];
  }
  return modulePaths
    .filter((modulePath) => DEVELOPMENT_PATH_PATTERN.test(modulePath))
    .map((modulePath) => `${modulePath} is bundled`);
}

export function findOversizedBytecode({ bytecodeByteCount }: ProductionBundle) {
  return bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT
    ? [`The bytecode has ${bytecodeByteCount} bytes, above the limit of ${MAX_BYTECODE_BYTE_COUNT}`]
    : [];
}

export function findUnusedFonts({ modulePaths }: ProductionBundle) {
  return modulePaths
    .filter((modulePath) => FONT_PATH_PATTERN.test(modulePath))
    .filter((fontPath) => !USED_FONT_FILE_NAMES.includes(path.posix.basename(fontPath)))
    .map((fontPath) => `${fontPath} is bundled`);
}

export function findDatabaseViolations({ modulePaths }: ProductionBundle) {
  if (!modulePaths.includes(PRODUCT_FILE_PATH)) return [`${PRODUCT_FILE_PATH} is not bundled`];
  return modulePaths
    .filter((modulePath) => modulePath.endsWith('.db') && modulePath !== PRODUCT_FILE_PATH)
    .map((modulePath) => `${modulePath} is bundled`);
}

export const BUNDLE_CHECKS: ReleaseCheck<ProductionBundle>[] = [
  { name: 'Nothing from dev/ or test/ is bundled', findViolations: findDevelopmentModules },
  { name: 'The bytecode is at most 8.5 MB', findViolations: findOversizedBytecode },
  { name: 'Only the fonts in use are bundled', findViolations: findUnusedFonts },
  { name: 'The product file is the only bundled database', findViolations: findDatabaseViolations },
];
