import { buildUserFoodEntry } from '../../support/diaryFixtures';
import { addEntries, addUserFood, deleteEntry } from '../../support/diaryWrites';
import { buildEntry, buildSnapshot, buildTarget, buildUserFood } from '../../support/factories';
import { REPOSITORY_FACTORIES } from '../repositoryFactories';

const SNAPSHOT = buildSnapshot({
  entries: [buildEntry({ date: '2026-05-06' }), buildEntry({ date: '2025-01-02' })],
  userFoods: [buildUserFood()],
  targets: [buildTarget()],
  settings: { weekStart: 'sun', isTargetBannerDismissed: true },
});

const EMPTY_SUMMARY = {
  entryCount: 0,
  entryDateRange: null,
  userFoodCount: 0,
  addedTargets: [],
  conflicts: { dayNotes: [], targets: [], entries: [], userFoods: [] },
  dayNoteCount: 0,
  settingCount: 0,
};

describe.each(REPOSITORY_FACTORIES)('merging into the %s repository', (_, createRepository) => {
  let repository;
  beforeEach(() => {
    repository = createRepository();
  });

  test('reproduces the snapshot in an empty diary', async () => {
    await repository.mergeSnapshot(SNAPSHOT);
    expect(await repository.readSnapshot()).toEqual(SNAPSHOT);
  });

  test.each(['previewMerge', 'mergeSnapshot'])('%s counts only missing records', async (method) => {
    await addEntries(repository, [SNAPSHOT.entries[0]]);
    expect(await repository[method](SNAPSHOT)).toEqual({
      entryCount: 1,
      entryDateRange: { startDate: '2025-01-02', endDate: '2025-01-02' },
      userFoodCount: 1,
      addedTargets: SNAPSHOT.targets,
      conflicts: EMPTY_SUMMARY.conflicts,
      dayNoteCount: 0,
      settingCount: 2,
    });
  });

  test('writes nothing in a preview', async () => {
    await repository.previewMerge(SNAPSHOT);
    expect(await repository.readSnapshot()).toEqual(buildSnapshot());
  });

  test('adds nothing the second time', async () => {
    await repository.mergeSnapshot(SNAPSHOT);
    expect(await repository.mergeSnapshot(SNAPSHOT)).toEqual(EMPTY_SUMMARY);
  });

  test("keeps the device's record on every conflict", async () => {
    const deviceSnapshot = buildSnapshot({
      entries: SNAPSHOT.entries.map(({ id }) => buildEntry({ id, baseMg: 1 })),
      userFoods: [{ ...SNAPSHOT.userFoods[0], name: 'Renamed' }],
      targets: [buildTarget({ valueMg: 1500 })],
      settings: { weekStart: 'mon', isTargetBannerDismissed: false },
    });
    await repository.mergeSnapshot(deviceSnapshot);
    await repository.mergeSnapshot(SNAPSHOT);
    expect(await repository.readSnapshot()).toEqual(deviceSnapshot);
  });

  test("keeps the device's later target when it adds an earlier one", async () => {
    const deviceTarget = buildTarget({ effectiveFrom: '2026-06-01', valueMg: 1500 });
    await repository.setTarget(deviceTarget);
    await repository.mergeSnapshot(SNAPSHOT);
    expect(await repository.listTargets()).toEqual([...SNAPSHOT.targets, deviceTarget]);
  });

  test("takes the file's record on every conflict, on request", async () => {
    await repository.mergeSnapshot({
      ...SNAPSHOT,
      entries: SNAPSHOT.entries.map(({ id }) => buildEntry({ id, baseMg: 1 })),
      userFoods: [{ ...SNAPSHOT.userFoods[0], name: 'Renamed' }],
      targets: [buildTarget({ valueMg: 1500 })],
    });
    await repository.mergeSnapshot(SNAPSHOT, { winner: 'file' });
    expect(await repository.readSnapshot()).toEqual(SNAPSHOT);
  });

  test('merges a re-created food, and remaps the restored entries to its id', async () => {
    const [deviceFood, fileFood] = [buildUserFood({ name: 'soup  x' }), buildUserFood()];
    await addUserFood(repository, deviceFood);
    await repository.mergeSnapshot(
      buildSnapshot({ userFoods: [fileFood], entries: [buildUserFoodEntry(fileFood)] }),
    );
    expect(await repository.readSnapshot()).toMatchObject({
      userFoods: [deviceFood],
      entries: [{ foodRef: deviceFood.id }],
    });
  });

  test('finds no conflict in an unchanged entry whose food was deleted and re-created', async () => {
    const deletedFood = buildUserFood();
    const entries = [buildUserFoodEntry(deletedFood)];
    await repository.mergeSnapshot(buildSnapshot({ userFoods: [buildUserFood()], entries }));
    const backup = buildSnapshot({ userFoods: [deletedFood], entries });
    expect(await repository.previewMerge(backup)).toEqual(EMPTY_SUMMARY);
  });

  test('drops a leading none record that would end a restored target', async () => {
    await repository.mergeSnapshot(
      buildSnapshot({ targets: [buildTarget({ effectiveFrom: '2026-01-01', mode: 'none' })] }),
    );
    await repository.mergeSnapshot(SNAPSHOT);
    expect(await repository.listTargets()).toEqual(SNAPSHOT.targets);
  });

  test('restores an entry that was deleted', async () => {
    await repository.mergeSnapshot(SNAPSHOT);
    await deleteEntry(repository, SNAPSHOT.entries[0].id);
    await repository.mergeSnapshot(SNAPSHOT);
    expect(await repository.countEntries()).toBe(2);
  });

  test('adds nothing if one record is rejected', async () => {
    const entries = [...SNAPSHOT.entries, buildEntry({ baseMg: -1 })];
    await expect(repository.mergeSnapshot({ ...SNAPSHOT, entries })).rejects.toThrow();
    expect(await repository.readSnapshot()).toEqual(buildSnapshot());
  });

  test.each([0, 2])('ends its progress at 1 with %i entries', async (entryCount) => {
    const onProgress = jest.fn();
    const entries = SNAPSHOT.entries.slice(0, entryCount);
    await repository.mergeSnapshot({ ...SNAPSHOT, entries }, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});
