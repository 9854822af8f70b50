import { FOOD_CATEGORIES } from '@/domain/foodCategory';
import * as limits from '@/domain/limits';

import { addEntries, addUserFood } from '../../support/diaryWrites';
import {
  buildBundledEntry,
  buildEntry,
  buildSnapshot,
  buildTarget,
  buildUserFood,
} from '../../support/factories';
import { REPOSITORY_FACTORIES } from '../repositoryFactories';

// The in-memory repository validates with the backup schemas, so this suite also shows that a
// backup file accepts and rejects the same records as the database.
describe.each(REPOSITORY_FACTORIES)('constraints of the %s repository', (_, createRepository) => {
  test.each([
    { id: '' },
    { baseMg: -1 },
    { baseMg: limits.MAX_SERVING_MG + 1 },
    { baseMg: 1.5 },
    { baseMg: 100, sodiumMg: 101 },
    { multiplier: 3 },
    { amount: { quantity: 0, unit: { text: '1 g', sodiumMg: 1, size: 1 } } },
    { amount: { quantity: 1 } },
    { servingFoodRef: '' },
    { source: 'quick', multiplier: 2 },
    { source: 'scanned' },
    { foodRef: '' },
    { nameSnapshot: ' ' },
    { nameSnapshot: null },
    { nameSnapshot: 'x'.repeat(501) },
    { servingTextSnapshot: '' },
    { categorySnapshot: 'Toys' },
    { loggedAt: '2026-05-06T12:00:00.000+02:00', date: '2026-05-07' },
    { loggedAt: '2026-02-30T12:00:00.000+02:00' },
    { loggedAt: '2026-05-06T24:00:00.000+02:00' },
    { loggedAt: '2026-05-06T12:00:00.000+15:00' },
    { loggedAt: '2026-05-06T12:00:00.000' },
    { loggedAt: '0026-05-06T12:00:00.000Z' },
    { loggedAt: '2026-05-06' },
  ])('rejects an entry with %j', async (fields) => {
    await expect(addEntries(createRepository(), [buildBundledEntry(fields)])).rejects.toThrow();
  });

  test.each([
    { name: '' },
    { name: 'x'.repeat(limits.MAX_NAME_LENGTH + 1) },
    { servingText: '' },
    { servingText: 'x'.repeat(limits.MAX_SERVING_TEXT_LENGTH + 1) },
    { sodiumMgPerServing: -1 },
    { sodiumMgPerServing: limits.MAX_SERVING_MG + 1 },
    { category: 'Toys' },
    { servingGrams: 0 },
    { barcode: '0005100001251x' },
    { barcode: '123' },
    { createdAt: 'yesterday' },
    { updatedAt: '' },
  ])('rejects a user food with %j', async (fields) => {
    await expect(addUserFood(createRepository(), buildUserFood(fields))).rejects.toThrow();
  });

  test.each([
    { valueMg: limits.MIN_TARGET_MG - 1 },
    { valueMg: limits.MAX_TARGET_MG + 1 },
    { valueMg: null },
    { mode: 'none', valueMg: 2000 },
    { mode: 'exactly' },
    { effectiveFrom: '2026-02-29' },
    { effectiveFrom: '2026-5-6' },
  ])('rejects a target with %j', async (fields) => {
    const snapshot = buildSnapshot({ targets: [buildTarget(fields)] });
    await expect(createRepository().mergeSnapshot(snapshot)).rejects.toThrow();
  });

  test.each([
    { weekStart: 'sat' },
    { isTargetBannerDismissed: 1 },
    { lastBackupDate: '2026-13-01' },
    { backupPromptDismissedDate: 5 },
  ])('rejects the setting %j', async (changes) => {
    await expect(createRepository().updateSettings(changes)).rejects.toThrow();
  });

  test("accepts every value of the domain's enums and limits", async () => {
    const merge = createRepository().mergeSnapshot({
      entries: [
        ...FOOD_CATEGORIES.map((categorySnapshot) => buildEntry({ categorySnapshot })),
        ...['bundled', 'user', 'quick'].map((source) => buildBundledEntry({ source })),
        buildBundledEntry({ baseMg: limits.MAX_SERVING_MG, multiplier: 2 }),
        buildBundledEntry({ nameSnapshot: 'x'.repeat(500), servingTextSnapshot: 'x'.repeat(500) }),
      ],
      userFoods: [
        ...FOOD_CATEGORIES.map((category) => buildUserFood({ category })),
        buildUserFood({
          name: '🧂'.repeat(limits.MAX_NAME_LENGTH),
          servingText: 'x'.repeat(limits.MAX_SERVING_TEXT_LENGTH),
          sodiumMgPerServing: limits.MAX_SERVING_MG,
        }),
      ],
      targets: [
        buildTarget({ effectiveFrom: '2024-02-29', valueMg: limits.MIN_TARGET_MG }),
        buildTarget({ mode: 'atLeast', valueMg: limits.MAX_TARGET_MG }),
      ],
      dayNotes: [
        { date: '2024-02-29', isPartial: true, text: '🧂'.repeat(limits.MAX_NOTE_LENGTH) },
      ],
      settings: {},
    });
    await expect(merge).resolves.toBeDefined();
  });
});
