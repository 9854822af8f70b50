import {
  addEntries,
  addEntryWithUserFood,
  deleteEntry,
  updateEntry,
} from '../../support/diaryWrites';
import { buildBundledEntry, buildEntry, buildUserFood } from '../../support/factories';
import { REPOSITORY_FACTORIES } from '../repositoryFactories';

describe.each(REPOSITORY_FACTORIES)('entries in the %s repository', (_, createRepository) => {
  let repository;
  beforeEach(() => {
    repository = createRepository();
  });

  test('returns an added entry unchanged', async () => {
    const entry = buildBundledEntry({ baseMg: 125, multiplier: 0.5 });
    await addEntries(repository, [entry]);
    expect(await repository.getEntry(entry.id)).toEqual({ ...entry, sodiumMg: 63 });
  });

  test('returns null for an unknown id', async () => {
    expect(await repository.getEntry('unknown')).toBeNull();
  });

  test.each(["'); DROP TABLE entries; --", '007', '1e3', 'NULL', '100% ? \\ "é" 🧂\nsoup'])(
    'keeps the name %j as text',
    async (nameSnapshot) => {
      await addEntries(repository, [buildEntry({ id: '1', nameSnapshot })]);
      expect(await repository.getEntry('1')).toMatchObject({ id: '1', nameSnapshot });
    },
  );

  test('orders entries by instant, not by wall-clock time', async () => {
    const inBerlin = buildEntry({ loggedAt: '2026-05-02T00:30:00.000+02:00' });
    const inLosAngeles = buildEntry({ loggedAt: '2026-05-01T18:00:00.000-07:00' });
    await addEntries(repository, [inLosAngeles, inBerlin]);
    expect(await repository.listEntries()).toEqual([inBerlin, inLosAngeles]);
  });

  test('orders entries that are one millisecond apart', async () => {
    const later = buildEntry({ loggedAt: '2026-05-02T08:00:00.002+02:00' });
    const earlier = buildEntry({ loggedAt: '2026-05-02T08:00:00.001+02:00' });
    await addEntries(repository, [later, earlier]);
    expect(await repository.listEntries()).toEqual([earlier, later]);
  });

  test('orders entries of the same instant by id', async () => {
    const [first, second] = [buildEntry({ id: 'a' }), buildEntry({ id: 'b' })];
    await addEntries(repository, [second, first]);
    expect(await repository.listEntries()).toEqual([first, second]);
  });

  test('includes both bounds of a range', async () => {
    const entries = ['01', '02', '03', '04'].map((day) => buildEntry({ date: `2026-05-${day}` }));
    await addEntries(repository, entries);
    const range = { startDate: '2026-05-02', endDate: '2026-05-03' };
    expect(await repository.listEntries(range)).toEqual(entries.slice(1, 3));
  });

  test('lists recent entries newest first, up to the limit', async () => {
    const entries = ['03', '01', '02'].map((day) => buildEntry({ date: `2026-05-${day}` }));
    await addEntries(repository, entries);
    expect(await repository.listRecentEntries('2030-01-01', 2)).toEqual([entries[0], entries[2]]);
  });

  test('lists the last inserted entry of each opened food, with its count', async () => {
    const unsalted = buildBundledEntry({
      foodRef: 'b-2',
      servingFoodRef: 'b-1',
      date: '2020-01-01',
    });
    const other = buildBundledEntry({ foodRef: 'b-3' });
    await addEntries(repository, [
      buildBundledEntry({ foodRef: 'b-1' }),
      unsalted,
      buildEntry(),
      other,
    ]);
    expect(await repository.listFoodUsage(10)).toEqual([
      { lastEntry: other, logCount: 1 },
      { lastEntry: unsalted, logCount: 2 },
    ]);
  });

  test('stores an amount with its unrounded value', async () => {
    const entry = buildBundledEntry({
      amount: { quantity: 1 / 3, unit: { text: '1 tsp (6 g)', sodiumMg: 2325.48, size: 6 } },
    });
    await addEntries(repository, [entry]);
    expect(await repository.getEntry(entry.id)).toEqual(entry);
  });

  test('adds none of the entries if one id exists', async () => {
    const entry = buildEntry();
    await addEntries(repository, [entry]);
    await expect(addEntries(repository, [buildEntry(), entry])).rejects.toThrow();
    expect(await repository.countEntries()).toBe(1);
  });

  test('adds an entry together with its user food', async () => {
    const food = buildUserFood();
    const entry = buildEntry({ foodRef: food.id });
    await addEntryWithUserFood(repository, entry, food);
    expect(await repository.readSnapshot()).toMatchObject({ entries: [entry], userFoods: [food] });
  });

  test('does not add the user food if its entry is rejected', async () => {
    const write = addEntryWithUserFood(repository, buildEntry({ baseMg: -1 }), buildUserFood());
    await expect(write).rejects.toThrow();
    expect(await repository.listUserFoods()).toEqual([]);
  });

  test('moves an updated entry to its new position in the order', async () => {
    const [other, entry] = [buildEntry({ date: '2026-05-05' }), buildEntry({ date: '2026-05-06' })];
    await addEntries(repository, [other, entry]);
    const moved = buildEntry({ id: entry.id, date: '2026-05-04', baseMg: 300 });
    await updateEntry(repository, moved);
    expect(await repository.listEntries()).toEqual([moved, other]);
  });

  test('rejects an update of an unknown entry', async () => {
    await expect(updateEntry(repository, buildEntry())).rejects.toThrow();
  });

  test('deletes only the given entry', async () => {
    const [deleted, kept] = [buildEntry(), buildEntry()];
    await addEntries(repository, [deleted, kept]);
    await deleteEntry(repository, deleted.id);
    expect(await repository.listEntries()).toEqual([kept]);
  });

  test('ignores the deletion of an unknown entry', async () => {
    await expect(deleteEntry(repository, 'unknown')).resolves.toBeUndefined();
  });

  test('runs calls in call order when they are not awaited', async () => {
    const entry = buildEntry();
    const results = await Promise.all([
      addEntries(repository, [entry]),
      repository.countEntries(),
      deleteEntry(repository, entry.id),
      repository.countEntries(),
    ]);
    expect(results).toEqual([undefined, 1, undefined, 0]);
  });
});
