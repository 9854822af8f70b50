import * as fc from 'fast-check';

import { createEntry } from '@/domain/entry';

import { createInMemoryDiaryRepository } from '../fakes/inMemoryDiaryRepository';
import { buildRecipeFood, buildUserFood, SOUP_INGREDIENTS } from '../support/factories';
import { createSqlJsRepository } from './repositoryFactories';

const SEQUENCE_COUNT = 40;
const OPERATIONS_PER_SEQUENCE = 300;

// The value sets are small, so that ids, dates, instants and totals often collide.
const entryId = fc.nat(60).map((index) => `entry-${index}`);
const foodId = fc.constantFrom('food-1', 'food-2', 'food-3', 'food-4', 'b-1', 'b-2');
const date = fc.constantFrom('2025-12-31', '2026-01-01', '2026-01-02', '2026-01-09', '2026-02-28');
const range = fc.record({ startDate: date, endDate: date });
const limit = fc.nat(8);
const name = fc.constantFrom('Soup', 'soup', 'Éclair', "Mom's", '_', '42', 'b-1', '🧂', 'ﬁg');
const category = fc.constantFrom(null, 'Soups', 'Bakery');
const sodiumMg = fc.oneof(
  { weight: 20, arbitrary: fc.constantFrom(0, 1, 125, 250, 20_000) },
  { weight: 1, arbitrary: fc.constantFrom(-1, 20_001, 0.5) },
);

const loggedAt = fc
  .tuple(
    date,
    fc.constantFrom('00:00:00.000', '09:00:00.000', '09:00:00.001', '23:59:59.999'),
    fc.constantFrom('Z', '+00:00', '+09:00', '-08:00', '+05:45', '+14:00'),
  )
  .map(([day, time, offset]) => `${day}T${time}${offset}`);

const entryDraft = fc.record({
  source: fc.constantFrom('bundled', 'bundled', 'user', 'user', 'quick'),
  foodRef: fc.option(foodId, { freq: 3 }),
  nameSnapshot: name,
  servingTextSnapshot: fc.option(name),
  categorySnapshot: category,
  baseMg: sodiumMg,
  multiplier: fc.constantFrom(0.5, 1, 1, 2),
  amount: fc.oneof(
    { weight: 5, arbitrary: fc.constant(undefined) },
    fc.constant({ quantity: 0.25, unit: { text: '1 g', sodiumMg: 4.5, size: 1 } }),
  ),
});
const entry = fc
  .tuple(
    entryId,
    entryDraft.filter(({ source, foodRef }) => source === 'quick' || foodRef !== null),
    loggedAt,
  )
  .map((values) => JSON.parse(JSON.stringify(createEntry(...values))));

const barcode = fc.constantFrom('00051000012517', '00049000006346');
const userFood = fc
  .record(
    { id: foodId, name, category, sodiumMgPerServing: sodiumMg, barcode },
    { requiredKeys: ['id', 'name', 'category', 'sodiumMgPerServing'] },
  )
  .map(buildUserFood);

const recipeFood = fc
  .tuple(foodId, name, fc.nat(2), fc.constantFrom(0, 1, 6, 101))
  .map(([id, name, ingredientCount, servingCount]) =>
    buildRecipeFood(
      { id, name },
      { ingredients: SOUP_INGREDIENTS.slice(0, ingredientCount), servingCount },
    ),
  );

const records = fc.record({
  entries: fc.array(entry, { maxLength: 3 }),
  userFoods: fc.array(fc.oneof(userFood, recipeFood), { maxLength: 1 }),
});
const change = fc.record({ before: records, after: records });
const target = fc
  .tuple(date, fc.constantFrom('none', 'under', 'atLeast'), sodiumMg)
  .map(([effectiveFrom, mode, mg]) => ({
    effectiveFrom,
    mode,
    valueMg: mode === 'none' ? null : mg,
  }));

const settings = fc.record(
  {
    weekStart: fc.constantFrom('mon', 'sun'),
    isTargetBannerDismissed: fc.boolean(),
    lastBackupDate: fc.option(date),
    backupPromptDismissedDate: fc.option(date),
    dismissedEmptyDate: fc.option(date),
  },
  { requiredKeys: [] },
);

const dayNote = fc.record({
  date,
  isPartial: fc.boolean(),
  text: fc.constantFrom('', 'Ate out', '🧂'.repeat(500), 'x'.repeat(501)),
});

const snapshot = fc.record({
  entries: fc.array(entry, { maxLength: 5 }),
  userFoods: fc.array(fc.oneof(userFood, recipeFood), { maxLength: 2 }),
  targets: fc.array(target, { maxLength: 2 }),
  dayNotes: fc.uniqueArray(dayNote, { maxLength: 2, selector: (note) => note.date }),
  settings,
});

const PARAMETERS_BY_METHOD = {
  getEntry: [entryId],
  listEntries: [fc.option(range, { nil: undefined })],
  listRecentEntries: [date, limit],
  listFoodUsage: [limit, fc.option(foodId, { nil: undefined })],
  countEntries: [],
  applyChange: [change],
  getLoggedDateRange: [],
  listDayTotals: [range],
  listLatestDayTotals: [date, limit],
  listSodiumSources: [range],
  getUserFood: [foodId],
  findUserFoodByBarcode: [barcode],
  listUserFoods: [fc.option(fc.array(foodId), { nil: undefined })],
  listTargets: [],
  setTarget: [target],
  deleteTarget: [date],
  listDayNotes: [range],
  setDayNote: [dayNote],
  getSettings: [],
  updateSettings: [settings],
  getUnsavedChanges: [],
  clearUnsavedChanges: [fc.nat(40), settings],
  readSnapshot: [],
  previewMerge: [snapshot],
  mergeSnapshot: [snapshot, fc.record({ winner: fc.constantFrom('device', 'file') })],
};

const operation = fc.oneof(
  ...Object.entries(PARAMETERS_BY_METHOD).map(([method, parameters]) => ({
    weight: method === 'applyChange' ? 8 : 1,
    arbitrary: fc.record({ method: fc.constant(method), parameters: fc.tuple(...parameters) }),
  })),
);

function runOperation(repository, { method, parameters }) {
  return repository[method](...parameters).then(
    (result) => ({ method, result }),
    () => ({ method, isRejected: true }),
  );
}

test('the generated operations cover every repository method', () => {
  expect(Object.keys(PARAMETERS_BY_METHOD)).toEqual(Object.keys(createSqlJsRepository()));
});

test('SQLite and the in-memory fake give the same results for 12,000 random operations', async () => {
  const length = { minLength: OPERATIONS_PER_SEQUENCE, maxLength: OPERATIONS_PER_SEQUENCE };
  await fc.assert(
    fc.asyncProperty(fc.array(operation, length), async (operations) => {
      const [sqlite, fake] = [createSqlJsRepository(), createInMemoryDiaryRepository()];
      for (const nextOperation of operations) {
        const expected = await runOperation(fake, nextOperation);
        expect(await runOperation(sqlite, nextOperation)).toEqual(expected);
      }
      expect(await sqlite.readSnapshot()).toEqual(await fake.readSnapshot());
    }),
    { seed: 5, numRuns: SEQUENCE_COUNT, endOnFailure: true },
  );
});
