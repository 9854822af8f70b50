import { buildUserFoodEntry } from '../support/diaryFixtures';
import { buildEntry, buildUserFood } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getButton, getSharedLines } from '../support/screenQueries';
import { advanceTime, pressButton } from '../support/userActions';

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

  test('shows its progress for a long diary', async () => {
    await renderApp({
      url: '/settings',
      entries: Array.from({ length: 4000 }, () => buildEntry()),
    });

    await pressButton(/^Export CSV/);

    expect(getButton('Export CSV, Preparing… 50%')).toBeBusy();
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
