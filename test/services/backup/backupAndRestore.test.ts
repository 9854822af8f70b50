import { createBackupFile, readBackupFile } from '@/services/backup';
import { MAX_BACKUP_BYTES } from '@/services/backup/backupFormat';

import { createDemoDiary } from '../../../dev/demo/demoDiaries';
import { VERSION_1_DIARY } from '../../fixtures/version1/diary';
import { createSqlJsRepository } from '../../repositories/repositoryFactories';
import { buildEntry, buildRecipeFood, buildSnapshot } from '../../support/factories';
import { createPickedFile } from '../../support/pickedFile';

const NOW = new Date('2026-05-06T23:30:00-04:00');

async function createBackupOf(snapshot) {
  const repository = createSqlJsRepository();
  await repository.mergeSnapshot(snapshot);
  return createBackupFile(await repository.readSnapshot(), NOW);
}

async function restoreBackup(repository, { text }) {
  const { snapshot } = await readBackupFile(createPickedFile(text));
  return repository.mergeSnapshot(snapshot);
}

test('names the file after the local date', () => {
  expect(createBackupFile(buildSnapshot(), NOW)).toMatchObject({
    fileName: 'sodiary-backup-2026-05-06.json',
    mimeType: 'application/json',
  });
});

test('reports the date on which the file was created, in any time zone', async () => {
  const { text } = createBackupFile(buildSnapshot(), NOW);
  setTimeZone('Asia/Tokyo');
  expect(await readBackupFile(createPickedFile(text))).toMatchObject({ createdDate: '2026-05-06' });
});

test('gives a restored phone the date of the file as its last backup', async () => {
  const newPhone = createSqlJsRepository();
  const file = await createBackupOf(buildSnapshot({ settings: { lastBackupDate: '2026-01-01' } }));
  await restoreBackup(newPhone, file);
  expect(await newPhone.getSettings()).toMatchObject({ lastBackupDate: '2026-05-06' });
});

test('a new phone gets the same diary, and a second restore adds nothing', async () => {
  const newPhone = createSqlJsRepository();
  const file = await createBackupOf(buildSnapshot(VERSION_1_DIARY));
  await restoreBackup(newPhone, file);
  const summary = await restoreBackup(newPhone, file);
  expect(summary).toMatchObject({ entryCount: 0, userFoodCount: 0, addedTargets: [] });
  expect(await newPhone.readSnapshot()).toEqual(buildSnapshot(VERSION_1_DIARY));
});

test('a ten-year diary is identical after backup, wipe and restore', async () => {
  const diary = createDemoDiary('ten-years', NOW);
  const newPhone = createSqlJsRepository();
  const summary = await restoreBackup(newPhone, await createBackupOf(diary));
  expect(summary.entryCount).toBe(36_500);
  expect(await newPhone.readSnapshot()).toEqual({
    ...diary,
    settings: { lastBackupDate: '2026-05-06' },
  });
});

test('yields to the event loop between progress reports', async () => {
  const entries = Array.from({ length: 2500 }, () => buildEntry());
  const { text } = createBackupFile(buildSnapshot({ entries }), NOW);
  const events = [];
  await readBackupFile(createPickedFile(text), (fraction) => {
    events.push(fraction);
    setTimeout(() => events.push('timer'), 0);
  });
  expect(events).toEqual([0.4, 'timer', 0.8, 'timer', 1]);
});

test('a recipe keeps its ingredients through backup and restore', async () => {
  const userFoods = [buildRecipeFood({}, { cookedGrams: 2400 })];
  const newPhone = createSqlJsRepository();
  await restoreBackup(newPhone, await createBackupOf(buildSnapshot({ userFoods })));
  expect(await newPhone.listUserFoods()).toEqual(userFoods);
});

test('a backup of 40 years with 5,500 user foods fits the restore limit', () => {
  const diary = createDemoDiary('many-foods', NOW);
  const entries = Array(4).fill(diary.entries).flat();
  const { text } = createBackupFile({ ...diary, entries }, NOW);
  expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES / 2);
});
