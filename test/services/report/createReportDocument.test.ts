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

async function createReport(diary = DIARY, options = {}) {
  const repository = createInMemoryDiaryRepository();
  await repository.mergeSnapshot(buildSnapshot(diary));
  const defaults = { today: TODAY, dayCount: 7, includesEntries: false, uses24HourClock: false };
  return createReportDocument(repository, { ...defaults, ...options });
}

async function getReportText(diary, options) {
  const { html } = await createReport(diary, options);
  return html
    .replace(/<head>.*<\/head>|<[^>]*>/gs, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
}

test.each([
  [7, '2026-05-01'],
  [30, '2026-04-08'],
  [90, '2026-02-07'],
])('a range of %i days ends yesterday', (dayCount, startDate) => {
  expect(getReportRange(TODAY, dayCount)).toEqual({ startDate, endDate: '2026-05-07' });
});

test('names the file after its period', async () => {
  expect((await createReport()).fileName).toBe('sodium-report-2026-05-01-to-2026-05-07.pdf');
});

test.each([
  ['the period', 'May 1, 2026 – May 7, 2026 · 7 days'],
  ['the average of the logged days', 'Average per logged day 1,133 mg'],
  ['the days logged', 'Days logged 3 of 7'],
  ['the days met', 'Days target met 2 of 3'],
  ['the first target', 'Stay under 2,000 mg May 1, 2026 – May 4, 2026 met on 2 of 2 logged days'],
  ['the second target', 'Stay under 1,500 mg May 5, 2026 – May 7, 2026 met on 0 of 1 logged day'],
  ['the top sources', 'Pizza 1 entry 1,800 mg 53% of total Bread, white 1 entry 1,600 mg 47%'],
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
  const options = { includesEntries: true };
  expect((await createReport({ entries }, options)).html).not.toContain('<img');
  expect(await getReportText({ entries }, options)).toContain(`${text} ${text}`);
});

test('loads nothing from outside the document', async () => {
  const { html } = await createReport(DIARY, { includesEntries: true });
  expect(html).not.toMatch(/\b(src|href)=|url\(|@import|<script/);
});

test.each([7, 30, 90])('shows no average for %i days without entries', async (dayCount) => {
  const { html } = await createReport({}, { dayCount });
  expect(html).toContain('No days logged');
  expect(html).not.toMatch(/NaN|Infinity|undefined|\b0 mg/);
});
