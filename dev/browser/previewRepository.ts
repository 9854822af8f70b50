import { openDatabaseAsync } from 'expo-sqlite';

import type { DiaryRepository } from '@/repositories/diaryRepository';
import { createSqliteDiaryRepository } from '@/repositories/sqliteDiaryRepository';
import { openDeviceDatabase } from '@/services/device/deviceDatabase';

import { createDemoDiary } from '../demo/demoDiaries';
import type { PreviewOptions } from './previewOptions';
import { injectStorageFault, interceptRepository } from './storageFaults';

export function createPreviewRepository(
  { demoName, storageFault }: PreviewOptions,
  now: Date,
): DiaryRepository {
  const repository = demoName
    ? createDemoRepository(demoName, now)
    : createSqliteDiaryRepository(openDeviceDatabase);
  return storageFault ? injectStorageFault(repository, storageFault) : repository;
}

/** A demo diary lives in memory, so it never touches the diary that the browser stores. */
function createDemoRepository(demoName: NonNullable<PreviewOptions['demoName']>, now: Date) {
  const repository = createSqliteDiaryRepository(() => openDatabaseAsync(':memory:'));
  const seeding = repository.mergeSnapshot(createDemoDiary(demoName, now));
  return interceptRepository(repository, () => seeding);
}
