import { MEDICAL_DISCLAIMER, USDA_CITATION } from '@/domain/notices';
import { createReportDocument, getReportRange } from '@/services/report';

import { createInMemoryDiaryRepository } from '../../fakes/inMemoryDiaryRepository';
import { buildBundledEntry, buildEntry, buildSnapshot, buildTarget } from '../../support/factories';

const TODAY = '2026-05-08';

const DIARY = {
  entries: [
    buildEntry({ date: '2026-04-30', sodiumMg: 9000, nameSnapshot: 'Before the period' }),
    buildEntry({ date: '2026-05-01', sodiumMg: 1800, nameSnapshot: 'Pizza' }),
    buildEntry({ date: '2026-05-03', sodiumMg: 0, nameSnapshot: 'Apple' }),
    buildBundledEntry({ loggedAt: '2026-05-07T18:05:00.000+02:00', baseMg: 800, multiplier: 2 }),
    buildEntry({ date: TODAY, sodiumMg: 9000, nameSnapshot: 'After the period' }),
  ],
  targets: [
    buildTarget({ effectiveFrom: '2026-01-01', valueMg: 2000 }),
    buildTarget({ effectiveFrom: '2026-05-05', valueMg: 1500 }),
  ],
};

async function createReport(diary = DIARY, { dayCount = 7, ...options } = {}) {
  const repository = createInMemoryDiaryRepository();
  await repository.mergeSnapshot(buildSnapshot(diary));
  const defaults = {
    today: TODAY,
    range: getReportRange(TODAY, dayCount),
    personName: '',
    includesEntries: false,
    includesNotes: false,
    uses24HourClock: false,
  };
  return createReportDocument(repository, { ...defaults, ...options });
}

async function getReportText(diary, options) {
  const { html } = await createReport(diary, options);
  return html
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

test('names the file after its period', async () => {
  expect((await createReport()).fileName).toBe('sodium-report-2026-05-01-to-2026-05-07.pdf');
});

test.each([
  ['the period', 'May 1, 2026 – May 7, 2026 · 7 days'],
  ['the average of the logged days', 'Average per logged day 1,133 mg'],
  ['the average as salt and mmol', '2.83 g salt · 49 mmol sodium'],
  ['the days logged', 'Days logged 3 of 7'],
  ['the days met', 'Days target met 2 of 3'],
  ['the first target', 'Stay under 2,000 mg May 1, 2026 – May 4, 2026 met on 2 of 2 days'],
  ['the second target', 'Stay under 1,500 mg May 5, 2026 – May 7, 2026 met on 0 of 1 day'],
  ['the top sources', 'Pizza 1 entry 1,800 mg 53% Bread, white 1 entry 1,600 mg 47%'],
  ['a day that met its own target', 'Fri, May 1 1 1,800 mg Stay under 2,000 mg −200 mg met'],
  ['a day that did not', 'Thu, May 7 1 1,600 mg Stay under 1,500 mg +100 mg not met'],
  ['a day without entries as not logged', 'Sat, May 2 not logged Stay under 2,000 mg Sun'],
  ['a logged day of 0 mg as 0 mg', 'Sun, May 3 1 0 mg'],
  ['USDA as the source', USDA_CITATION],
  ['the disclaimer', MEDICAL_DISCLAIMER],
])('shows %s', async (_, expectedText) => {
  expect(await getReportText()).toContain(expectedText);
});

test('leaves out today and earlier days', async () => {
  expect(await getReportText(DIARY, { includesEntries: true })).not.toMatch(/the period|9,000/);
});

test('marks a day that equals an at-least target as met', async () => {
  const targets = [buildTarget({ mode: 'atLeast', valueMg: 1800 })];
  expect(await getReportText({ ...DIARY, targets })).toContain('Reach at least 1,800 mg 0 mg met');
});

test('gives no result for a day without a target', async () => {
  const text = await getReportText({ ...DIARY, targets: [] });
  expect(text).toContain('No target was set in this period.');
  expect(text).not.toMatch(/not met|Result/);
});

test('lists no entries unless asked', async () => {
  expect(await getReportText()).not.toContain('6:05');
});

test.each([
  [false, '6:05 PM'],
  [true, '18:05'],
])('lists an entry with uses24HourClock %s at its own time, %s', async (uses24HourClock, time) => {
  expect(await getReportText(DIARY, { includesEntries: true, uses24HourClock })).toContain(
    `${time} Bread, white 1 medium slice (28 g) × 2 1,600 mg`,
  );
});

test('draws adjacent targets as one stepped line and breaks it where there was none', async () => {
  const targets = [
    ...DIARY.targets,
    buildTarget({ effectiveFrom: '2026-05-06', mode: 'none' }),
    buildTarget({ effectiveFrom: '2026-05-07' }),
  ];
  const { html } = await createReport({ ...DIARY, targets });
  const [, path] = html.match(/class="halo" d="([^"]*)"/);
  expect(path.replace(/[^A-Z]/g, '')).toBe('MHLHMH');
});

test("escapes users' text", async () => {
  const text = `<img src="x"> & </td> Mom's`;
  const entries = [buildEntry({ nameSnapshot: text, servingTextSnapshot: text })];
  const diary = { entries, dayNotes: [{ date: '2026-05-06', isPartial: false, text }] };
  const options = { personName: text, includesEntries: true, includesNotes: true };
  expect((await createReport(diary, options)).html).not.toContain('<img');
  // The person, the top source, the note, and the entry's name and serving.
  expect((await getReportText(diary, options)).split(text)).toHaveLength(6);
});

test('loads nothing from outside the document', async () => {
  const { html } = await createReport(DIARY, { includesEntries: true });
  expect(html).not.toMatch(/\b(src|href)=|url\(|@import|<script/);
});

test.each([1, 7, 30, 90, 366])('shows no average for %i days without entries', async (dayCount) => {
  const { html } = await createReport({}, { dayCount });
  expect(html).toContain('No days logged');
  expect(html).not.toMatch(/NaN|Infinity|undefined|\b0 mg/);
});

test('prints the name', async () => {
  expect(await getReportText(DIARY, { personName: 'Ann Lee' })).toContain('Name Ann Lee');
});

test('prints a line to write on if there is no name', async () => {
  expect((await createReport()).html).toContain('class="blank-line"');
});

test('lists the last two of more than three targets', async () => {
  const targets = [1, 2, 3, 4].map((day) =>
    buildTarget({ effectiveFrom: `2026-05-0${day}`, valueMg: day * 1000 }),
  );
  expect(await getReportText({ ...DIARY, targets })).toMatch(
    /2 earlier targets are listed with the daily totals\. Stay under 3,000 mg .* Stay under 4,000 mg May 4/,
  );
});

test.each([false, true])(
  'with includesNotes %s, prints the notes or not',
  async (includesNotes) => {
    const dayNotes = [{ date: '2026-05-02', isPartial: false, text: 'Ate out' }];
    const text = await getReportText({ ...DIARY, dayNotes }, { includesNotes });
    expect(text.includes('Day notes May 2, 2026 Ate out')).toBe(includesNotes);
  },
);

test.each([
  [90, 'Sodium per day'],
  [91, 'Weekly average'],
])('for %i days, charts "%s"', async (dayCount, title) => {
  expect(await getReportText(DIARY, { dayCount })).toContain(title);
});

test('gives the share of each part of the day', async () => {
  expect(await getReportText(DIARY, { uses24HourClock: true })).toContain(
    'Night 00:00–04:00 0% Morning 04:00–11:00 0% Afternoon 11:00–17:00 53% Evening 17:00–00:00 47%',
  );
});

test('gives the share of each origin', async () => {
  expect(await getReportText()).toContain(
    'Labels and typed figures 53% Recipes 0% USDA’s typical values 47%',
  );
});

describe('a day marked as not fully logged', () => {
  const markDays = (...dates) => ({
    ...DIARY,
    dayNotes: dates.map((date) => ({ date, isPartial: true, text: '' })),
  });

  test.each([
    ['is left out of one average', 'Average without partly logged days 1,700 mg'],
    ['counts in the other average', 'Average with 1 partly logged day: 1,133 mg'],
    ['is not the lowest day', 'Lowest 1,600, highest 1,800 mg'],
    ['is left out of the days met', 'Days target met 1 of 2'],
    ["is left out of its target's days", 'May 4, 2026 met on 1 of 1 day'],
    ['has no difference or result', 'Sun, May 3 1 0 mg Stay under 2,000 mg partly logged Mon'],
    ['is labelled above its entries', 'Sunday, May 3, 2026 · partly logged'],
  ])('%s', async (_, expectedText) => {
    expect(await getReportText(markDays('2026-05-03'), { includesEntries: true })).toContain(
      expectedText,
    );
  });

  test('is labelled without a target too', async () => {
    const text = await getReportText({ ...markDays('2026-05-03'), targets: [] });
    expect(text).toContain('Sun, May 3 1 0 mg partly logged');
  });

  test('stays not logged if it has no entries', async () => {
    expect(await getReportText(markDays('2026-05-02'))).not.toMatch(/partly/i);
  });

  test('leaves only the average with such days if all are marked', async () => {
    expect(await getReportText(markDays('2026-05-01', '2026-05-03', '2026-05-07'))).toMatch(
      /without partly logged days – .* Average with 3 partly logged days: 1,133 mg/,
    );
  });
});
