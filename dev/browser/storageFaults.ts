import { NewerDatabaseError } from '@/db/errors';
import { MIGRATIONS } from '@/db/migrations';
import type { DiaryRepository } from '@/repositories/diaryRepository';

export const STORAGE_FAULTS = ['failing', 'failing-reads', 'slow', 'unopenable', 'newer'] as const;

export type StorageFault = (typeof STORAGE_FAULTS)[number];

const WRITE_METHOD_PATTERN = /^(apply|clear|delete|update|set|merge)/;
const STARTUP_METHODS = ['listTargets', 'getSettings'];
const SLOW_DELAY_MS = 3_000;

/** Each function runs before a repository method, and delays it or rejects without calling it. */
const FAULT_INJECTORS: Record<StorageFault, (methodName: string) => Promise<void>> = {
  async failing(methodName) {
    if (WRITE_METHOD_PATTERN.test(methodName)) throw new Error(`Injected fault in ${methodName}`);
  },
  async 'failing-reads'(methodName) {
    if (!STARTUP_METHODS.includes(methodName)) throw new Error(`Injected fault in ${methodName}`);
  },
  async slow(methodName) {
    if (STARTUP_METHODS.includes(methodName)) return;
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  },
  async unopenable() {
    throw new Error('Injected fault: the database cannot be opened');
  },
  async newer() {
    throw new NewerDatabaseError(MIGRATIONS.length + 1, MIGRATIONS.length);
  },
};

export function injectStorageFault(
  repository: DiaryRepository,
  fault: StorageFault,
): DiaryRepository {
  return interceptRepository(repository, FAULT_INJECTORS[fault]);
}

/** Returns a repository that awaits `beforeCall` before each method of `repository`. */
export function interceptRepository(
  repository: DiaryRepository,
  beforeCall: (methodName: string) => Promise<unknown>,
): DiaryRepository {
  const methods = Object.entries(repository).map(([methodName, method]) => [
    methodName,
    async (...methodArguments: unknown[]) => {
      await beforeCall(methodName);
      return method(...methodArguments);
    },
  ]);
  return Object.fromEntries(methods);
}
