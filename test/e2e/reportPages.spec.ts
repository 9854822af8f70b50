import { addCalendarDays } from '@/domain/calendarDate';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SERVING_MG, MAX_TARGET_MG } from '@/domain/limits';
import { createReportDocument, getReportRange } from '@/services/report';
import { PAGE_MARGIN_POINTS } from '@/services/report/pageMargin';

import { pressSwitch } from '../../scripts/screenshots/steps';
import { createInMemoryDiaryRepository } from '../fakes/inMemoryDiaryRepository';
import { buildEntry, buildSnapshot, buildTarget } from '../support/factories';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { openPreview } from './support/preview';

const TODAY = '2027-01-07';
const A4_WIDTH_POINTS = 595;

/** WebKit prints 1.25 CSS pixels to a point and Chromium 4/3, so an iPhone's page holds less. */
const WEBKIT_PIXELS_PER_POINT = 1.25;
const WEBKIT_SCALE = 4 / 3 / WEBKIT_PIXELS_PER_POINT;

/** Every day state, a target change on each day, and the widest names, notes and values. */
function buildLargestDiary(dayCount) {
  const dates = Array.from({ length: dayCount }, (_, age) => addCalendarDays(TODAY, -1 - age));
  const modes = ['under', 'atLeast', 'none', 'under', 'atLeast'];
  return buildSnapshot({
    entries: dates
      .filter((_, age) => age % 7 !== 5)
      .flatMap((date) =>
        [...'WMQOG'].map((letter) =>
          buildEntry({ date, nameSnapshot: letter.repeat(500), sodiumMg: MAX_SERVING_MG }),
        ),
      ),
    targets: dates.toReversed().map((effectiveFrom, index) => {
      const mode = modes[index % modes.length];
      return buildTarget({ effectiveFrom, mode, valueMg: mode === 'none' ? null : MAX_TARGET_MG });
    }),
    dayNotes: dates.map((date, age) => ({
      date,
      isPartial: age % 7 === 3,
      text: 'W'.repeat(MAX_NOTE_LENGTH),
    })),
  });
}

async function openLargestReport(page, dayCount) {
  const repository = createInMemoryDiaryRepository();
  await repository.mergeSnapshot(buildLargestDiary(dayCount));
  const { html } = await createReportDocument(repository, {
    today: TODAY,
    range: getReportRange(TODAY, dayCount),
    personName: 'W'.repeat(MAX_NAME_LENGTH),
    includesEntries: true,
    includesNotes: true,
    uses24HourClock: false,
  });
  await page.setContent(html);
}

async function countPdfPages(page, pdfOptions) {
  const pdf = await page.pdf(pdfOptions);
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

for (const dayCount of [7, 90, 366]) {
  for (const format of ['A4', 'Letter']) {
    test(`the summary of ${dayCount} days fits one ${format} page`, async ({ page }) => {
      await openLargestReport(page, dayCount);
      await page.addStyleTag({ content: 'footer ~ * { display: none }' });

      for (const scale of [1, WEBKIT_SCALE]) {
        expect(await countPdfPages(page, { format, scale }), `scale=${scale}`).toBe(1);
      }
    });
  }

  test(`the report of ${dayCount} days fits the narrowest page`, async ({ page }) => {
    const width = Math.floor((A4_WIDTH_POINTS - 2 * PAGE_MARGIN_POINTS) * WEBKIT_PIXELS_PER_POINT);
    await page.setViewportSize({ width, height: 900 });
    await openLargestReport(page, dayCount);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  });
}

for (const format of ['A4', 'Letter']) {
  test(`the shared report is two ${format} pages, and longer with each entry listed`, async ({
    page,
    context,
  }) => {
    await openPreview(page, '/report?demo=under');
    const summary = await downloadFile(getButton(page, 'Share PDF'));
    await pressSwitch('Include each entry')(page);
    const withEntries = await downloadFile(getButton(page, 'Share PDF'));
    const printPage = await context.newPage();

    async function countReportPages({ text }) {
      await printPage.setContent(text);
      await expect(getHeading(printPage, 'Sodium report')).toBeVisible();
      return countPdfPages(printPage, { format });
    }

    // The summary fits page one, and 30 daily totals fit page two.
    expect(await countReportPages(summary)).toBe(2);
    expect(await countReportPages(withEntries)).toBeGreaterThan(2);
  });
}
