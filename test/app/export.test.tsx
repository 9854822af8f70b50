import { screen } from '@testing-library/react-native';

import { buildDays, buildUserFoodEntry } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget, buildUserFood } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { getButton, getHeading, getLabel, getSharedLines } from '../support/screenQueries';
import { advanceTime, pressButton, selectOption, toggleSwitch } from '../support/userActions';

describe('CSV export', () => {
  test('is disabled with a hint when the diary is empty', async () => {
    await renderApp({ url: '/settings' });

    expect(getButton('Export CSV, Nothing to export')).toBeDisabled();
  });

  test('opens one share sheet for a double tap', async () => {
    const app = await renderApp({ url: '/settings', entries: [buildEntry()] });
    app.faults.delay(/^listEntries/, 500);

    await pressButton(/^Export CSV/);
    await pressButton(/^Export CSV/);
    await advanceTime(500);

    expect(app.files.shareTextFile).toHaveBeenCalledTimes(1);
  });

  test('starts with a byte order mark', async () => {
    const app = await renderApp({ url: '/settings', entries: [buildEntry()] });

    await pressButton(/^Export CSV/);

    expect(app.files.shareTextFile.mock.lastCall[0].text).toMatch(/^\uFEFF/);
  });

  test.each([
    [
      'keeps accents and doubles quotes',
      buildUserFoodEntry(buildUserFood({ name: 'Crème, "light"' }), { multiplier: 0.5 }),
      '2026-05-06,12:00,"Crème, ""light""",1 bowl,0.5,400,user,',
    ],
    [
      'keeps a formula as text',
      buildEntry({ nameSnapshot: '=1+1' }),
      '2026-05-06,12:00,"\'=1+1",,1,100,quick,',
    ],
  ])('%s', async (_behavior, entry, expectedLine) => {
    const app = await renderApp({ url: '/settings', entries: [entry] });

    await pressButton(/^Export CSV/);

    expect(getSharedLines(app).slice(1)).toEqual([expectedLine]);
  });
});

describe('the report', () => {
  test('summarizes the chosen number of complete days, ending yesterday', async () => {
    await renderApp({
      url: '/report',
      targets: [buildTarget()],
      entries: buildDays({ '2026-04-28': 9000, '2026-04-29': 1000, [YESTERDAY]: 3000, [TODAY]: 1 }),
    });

    await selectOption('7 days');

    expect(getHeading('Apr 29, 2026 – May 5, 2026')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^(Average|Days).*: /).map(getLabel)).toEqual([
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

  test('is disabled with a hint when the period has no entries', async () => {
    await renderApp({ url: '/report', entries: [buildEntry()] });

    expect(getButton('Share PDF')).toBeDisabled();
    expect(screen.getByText(/^Nothing was logged in this period/)).toBeOnTheScreen();
  });
});
