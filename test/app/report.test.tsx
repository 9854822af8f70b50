import { screen } from '@testing-library/react-native';

import { buildConsecutiveDays, buildDays } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { getAlert, getButton, getField, getHeading, getLabel } from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  pickDateTime,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

const NAME_FIELD = 'Name (optional)';

const renderReport = (diary) =>
  renderApp({ url: '/report', entries: [buildEntry({ date: YESTERDAY })], ...diary });
const getSharedDocument = (app) => app.files.sharePdf.mock.lastCall[0];
const listSummaryLabels = () =>
  screen.getAllByLabelText(/^(Average|Without|Days).*: /).map(getLabel);

describe('the report', () => {
  test('summarizes the chosen number of days, ending yesterday', async () => {
    await renderApp({
      url: '/report',
      targets: [buildTarget()],
      entries: buildDays({ '2026-04-28': 9000, '2026-04-29': 1000, [YESTERDAY]: 3000, [TODAY]: 1 }),
    });

    await selectOption('7 days');

    expect(getHeading('Apr 29, 2026 – May 5, 2026')).toBeOnTheScreen();
    expect(listSummaryLabels()).toEqual([
      'Average per logged day: 2,000 mg',
      'Days logged: 2 of 7',
      'Days met: 1 of 2',
    ]);
  });

  test('lists each entry only on request', async () => {
    const app = await renderApp({
      url: '/report',
      entries: [buildBundledEntry({ date: YESTERDAY })],
    });

    await pressButton('Share PDF');
    await toggleSwitch('Include each entry');
    await pressButton('Share PDF');

    const pages = app.files.sharePdf.mock.calls.map(([{ html }]) => html);
    expect(pages.map((html) => html.includes('medium slice'))).toEqual([false, true]);
  });

  test('includes the day notes only on request', async () => {
    const app = await renderReport({
      dayNotes: [{ date: YESTERDAY, isPartial: false, text: 'Ate out' }],
    });

    await pressButton('Share PDF');
    await toggleSwitch('Include day notes');
    await pressButton('Share PDF');

    expect(app.files.sharePdf.mock.calls.map(([{ html }]) => html.includes('Ate out'))).toEqual([
      false,
      true,
    ]);
  });

  test('shows its progress for a long list of entries, and then shares it', async () => {
    const app = await renderReport({ entries: buildConsecutiveDays(YESTERDAY, 90) });
    await selectOption('90 days');
    await toggleSwitch('Include each entry');

    await pressButton('Share PDF');
    expect(screen.getByRole('progressbar', { name: 'Preparing the report…' })).toBeOnTheScreen();
    await advanceTime(100);

    expect(app.files.sharePdf).toHaveBeenCalledTimes(1);
    expect(getButton('Share PDF')).toBeEnabled();
  });

  test('is disabled with a hint when the period has no entries', async () => {
    await renderApp({ url: '/report', entries: [buildEntry()] });

    expect(getButton('Share PDF')).toBeDisabled();
    expect(screen.getByText(/^Nothing was logged in this period/)).toBeOnTheScreen();
  });
});

describe('the name', () => {
  test('is printed', async () => {
    const app = await renderReport();

    await enterText(NAME_FIELD, ' Ann  Lee ');
    await pressButton('Share PDF');

    expect(getSharedDocument(app).html).toContain('>Ann Lee<');
  });

  test.each(['Ann Lee', ''])('is stored as %j once the report is shared', async (name) => {
    const { repository } = await renderReport({ settings: { reportName: 'Bo' } });
    await enterText(NAME_FIELD, name);
    await pressButton('Share PDF');

    await renderApp({ url: '/report', repository });

    expect(getField(NAME_FIELD)).toHaveDisplayValue(name);
  });

  test('is refused above 80 characters', async () => {
    const app = await renderReport();

    await enterText(NAME_FIELD, 'a'.repeat(81));
    await pressButton('Share PDF');

    expect(getAlert()).toHaveTextContent(/Use at most 80 characters/);
    expect(app.files.sharePdf).not.toHaveBeenCalled();
  });

  test('shows a failed write, and the report is still shared', async () => {
    const app = await renderReport();
    app.faults.fail(/^updateSettings/);

    await enterText(NAME_FIELD, 'Ann Lee');
    await pressButton('Share PDF');

    expect(screen.getByText(/The name on the report/)).toBeOnTheScreen();
    expect(getSharedDocument(app).html).toContain('Ann Lee');
  });

  test.each([
    [false, '/report'],
    [true, '/settings'],
  ])('with isShared %s, going back ends on %s', async (isShared, pathname) => {
    const app = await renderReport({ url: '/settings' });
    await pressButton(/^Report for your clinician/);
    await enterText(NAME_FIELD, 'Ann Lee ');
    if (isShared) await pressButton('Share PDF');

    await pressButton('Back');

    expect(app.getPathname()).toBe(pathname);
  });
});

describe('a custom range', () => {
  test('is the range of the shared report', async () => {
    const app = await renderReport({ entries: [buildEntry({ date: '2026-01-15' })] });

    await selectOption('Other');
    await pickDateTime('End', '2026-01-31T12:00');
    await pickDateTime('Start', '2025-11-01T12:00');
    await pressButton('Share PDF');

    expect(getSharedDocument(app).fileName).toBe('sodium-report-2025-11-01-to-2026-01-31.pdf');
  });

  test.each([
    ['End', '2026-01-31', /The start date is after the end date/],
    ['End', '2026-06-01', /Choose yesterday or an earlier date/],
    ['Start', '2025-01-01', /Choose a year or less/],
  ])('with %s at %s, says why it cannot be shared', async (fieldName, date, message) => {
    await renderReport();

    await selectOption('Other');
    await pickDateTime(fieldName, `${date}T12:00`);

    expect(getAlert()).toHaveTextContent(message);
    expect(getButton('Share PDF')).toBeDisabled();
  });
});

describe('a day with far fewer entries than usual', () => {
  const SPARSE_DAY_LABEL = /^Yesterday\s1 entry, 104 mg$/;
  const buildUsualDays = (endDate, dayCount) =>
    [1, 2, 3].flatMap(() => buildConsecutiveDays(endDate, dayCount, 963));
  const DIARY = {
    targets: [buildTarget()],
    entries: [...buildUsualDays('2026-05-04', 3), buildEntry({ date: YESTERDAY, sodiumMg: 104 })],
  };

  test('once marked, is left out of one average and of the days met', async () => {
    await renderReport(DIARY);

    await toggleSwitch(SPARSE_DAY_LABEL);

    expect(listSummaryLabels()).toEqual([
      'Average per logged day: 2,193 mg',
      'Without partly logged: 2,889 mg',
      'Days logged: 4 of 30',
      'Days partly logged: 1',
      'Days met: 0 of 3',
    ]);
  });

  test.each([false, true])('keeps its note when isPartial changes from %s', async (isPartial) => {
    const note = { date: YESTERDAY, isPartial, text: 'Ate out' };
    const app = await renderReport({ ...DIARY, dayNotes: [note] });

    await toggleSwitch(SPARSE_DAY_LABEL);

    expect((await app.repository.readSnapshot()).dayNotes).toEqual([
      { ...note, isPartial: !isPartial },
    ]);
  });

  test('stays unmarked, with an error, if the write fails', async () => {
    const app = await renderReport(DIARY);
    app.faults.fail(/^setDayNote/);

    await toggleSwitch(SPARSE_DAY_LABEL);

    expect(screen.getByRole('switch', { name: SPARSE_DAY_LABEL })).not.toBeChecked();
    expect(screen.getByText(/The note for May 5/)).toBeOnTheScreen();
  });

  test('is listed on request if five later ones are', async () => {
    await renderReport({
      entries: [...buildUsualDays('2026-04-20', 10), ...buildConsecutiveDays(YESTERDAY, 6)],
    });
    const countRows = () => screen.getAllByRole('switch', { name: /\s1 entry/ }).length;
    expect(countRows()).toBe(5);

    await pressButton('Show all 6 days');

    expect(countRows()).toBe(6);
  });
});
