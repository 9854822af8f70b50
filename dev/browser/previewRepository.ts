import { openDatabaseAsync } from 'expo-sqlite';

import { createChange } from '@/domain/diaryChange';
import type { DiarySnapshot } from '@/domain/diarySnapshot';
import type { DiaryRepository } from '@/repositories/diaryRepository';
import { createSqliteDiaryRepository } from '@/repositories/sqliteDiaryRepository';
import { openDeviceDatabase } from '@/services/device/deviceDatabase';

import { createDemoDiary, type DemoDiaryName } from '../demo/demoDiaries';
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
function createDemoRepository(demoName: DemoDiaryName, now: Date) {
  const repository = createSqliteDiaryRepository(() => openDatabaseAsync(':memory:'));
  const seeding = seedRepository(repository, createDemoDiary(demoName, now));
  return interceptRepository(repository, () => seeding);
}

/** Merged entries count as backed up, so those of a diary with no backup are added as a change. */
async function seedRepository(repository: DiaryRepository, diary: DiarySnapshot): Promise<void> {
  const unsavedEntries = diary.settings.lastBackupDate ? [] : diary.entries;
  await repository.applyChange(createChange({}, { entries: unsavedEntries }));
  await repository.mergeSnapshot(diary);
}
