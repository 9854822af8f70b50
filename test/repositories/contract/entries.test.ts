import { buildBundledEntry, buildEntry, buildUserFood } from '../../support/factories';
import { REPOSITORY_FACTORIES } from '../repositoryFactories';

describe.each(REPOSITORY_FACTORIES)('entries in the %s repository', (_, createRepository) => {
  let repository;
  beforeEach(() => {
    repository = createRepository();
  });

  test('returns an added entry unchanged', async () => {
    const entry = buildBundledEntry({ baseMg: 125, multiplier: 0.5 });
    await repository.addEntries([entry]);
    expect(await repository.getEntry(entry.id)).toEqual({ ...entry, sodiumMg: 63 });
  });

  test('returns null for an unknown id', async () => {
    expect(await repository.getEntry('unknown')).toBeNull();
  });

  test.each(["'); DROP TABLE entries; --", '007', '1e3', 'NULL', '100% ? \\ "é" 🧂\nsoup'])(
    'keeps the name %j as text',
    async (nameSnapshot) => {
      await repository.addEntries([buildEntry({ id: '1', nameSnapshot })]);
      expect(await repository.getEntry('1')).toMatchObject({ id: '1', nameSnapshot });
    },
  );

  test('orders entries by instant, not by wall-clock time', async () => {
    const inBerlin = buildEntry({ loggedAt: '2026-05-02T00:30:00.000+02:00' });
    const inLosAngeles = buildEntry({ loggedAt: '2026-05-01T18:00:00.000-07:00' });
    await repository.addEntries([inLosAngeles, inBerlin]);
    expect(await repository.listEntries()).toEqual([inBerlin, inLosAngeles]);
  });

  test('orders entries that are one millisecond apart', async () => {
    const later = buildEntry({ loggedAt: '2026-05-02T08:00:00.002+02:00' });
    const earlier = buildEntry({ loggedAt: '2026-05-02T08:00:00.001+02:00' });
    await repository.addEntries([later, earlier]);
    expect(await repository.listEntries()).toEqual([earlier, later]);
  });

  test('orders entries of the same instant by id', async () => {
    const [first, second] = [buildEntry({ id: 'a' }), buildEntry({ id: 'b' })];
    await repository.addEntries([second, first]);
    expect(await repository.listEntries()).toEqual([first, second]);
  });

  test('includes both bounds of a range', async () => {
    const entries = ['01', '02', '03', '04'].map((day) => buildEntry({ date: `2026-05-${day}` }));
    await repository.addEntries(entries);
    const range = { startDate: '2026-05-02', endDate: '2026-05-03' };
    expect(await repository.listEntries(range)).toEqual(entries.slice(1, 3));
  });

  test('lists recent entries newest first, up to the limit', async () => {
    const entries = ['03', '01', '02'].map((day) => buildEntry({ date: `2026-05-${day}` }));
    await repository.addEntries(entries);
    expect(await repository.listRecentEntries(2)).toEqual([entries[0], entries[2]]);
  });

  test('finds the last inserted entry of several foods, even if it is backdated', async () => {
    const backdated = buildBundledEntry({ foodRef: 'b-2', date: '2026-01-01' });
    await repository.addEntries([
      buildBundledEntry({ foodRef: 'b-1' }),
      backdated,
      buildBundledEntry({ foodRef: 'b-3' }),
    ]);
    expect(await repository.findLastEntryForFoods(['b-1', 'b-2', 'b-4'])).toEqual(backdated);
  });

  test('finds no last entry for an empty list of foods', async () => {
    await repository.addEntries([buildEntry(), buildBundledEntry()]);
    expect(await repository.findLastEntryForFoods([])).toBeNull();
  });

  test('adds none of the entries if one id exists', async () => {
    const entry = buildEntry();
    await repository.addEntries([entry]);
    await expect(repository.addEntries([buildEntry(), entry])).rejects.toThrow();
    expect(await repository.countEntries()).toBe(1);
  });

  test('adds an entry together with its user food', async () => {
    const food = buildUserFood();
    const entry = buildEntry({ foodRef: food.id });
    await repository.addEntryWithUserFood(entry, food);
    expect(await repository.readSnapshot()).toMatchObject({ entries: [entry], userFoods: [food] });
  });

  test('does not add the user food if its entry is refused', async () => {
    const write = repository.addEntryWithUserFood(buildEntry({ baseMg: -1 }), buildUserFood());
    await expect(write).rejects.toThrow();
    expect(await repository.listUserFoods()).toEqual([]);
  });

  test('moves an updated entry to its new position in the order', async () => {
    const [other, entry] = [buildEntry({ date: '2026-05-05' }), buildEntry({ date: '2026-05-06' })];
    await repository.addEntries([other, entry]);
    const moved = buildEntry({ id: entry.id, date: '2026-05-04', baseMg: 300 });
    await repository.updateEntry(moved);
    expect(await repository.listEntries()).toEqual([moved, other]);
  });

  test('rejects an update of an unknown entry', async () => {
    await expect(repository.updateEntry(buildEntry())).rejects.toThrow();
  });

  test('deletes only the given entry', async () => {
    const [deleted, kept] = [buildEntry(), buildEntry()];
    await repository.addEntries([deleted, kept]);
    await repository.deleteEntry(deleted.id);
    expect(await repository.listEntries()).toEqual([kept]);
  });

  test('ignores the deletion of an unknown entry', async () => {
    await expect(repository.deleteEntry('unknown')).resolves.toBeUndefined();
  });

  test('runs calls in call order when they are not awaited', async () => {
    const entry = buildEntry();
    const results = await Promise.all([
      repository.addEntries([entry]),
      repository.countEntries(),
      repository.deleteEntry(entry.id),
      repository.countEntries(),
    ]);
    expect(results).toEqual([undefined, 1, undefined, 0]);
  });
});
