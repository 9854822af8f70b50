import { fireEvent, screen, within } from '@testing-library/react-native';

import { MEDICAL_DISCLAIMER } from '@/domain/notices';
import { loadFoodCatalog } from '@/services/foodSearch';

import { buildDays } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget, buildUserFood } from '../support/factories';
import { createPickedFile } from '../support/pickedFile';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getCalendarColumnIndex,
  getField,
  getHeading,
  getLabel,
  getRingLabel,
  listDayLabels,
} from '../support/screenQueries';
import {
  advanceTime,
  chooseBackupFile,
  enterText,
  openTab,
  pressButton,
  previewBackup,
  saveTarget,
  selectOption,
  toggleSwitch,
} from '../support/userActions';

describe('the target', () => {
  test('has no suggested value, and shows the salt equivalent of the typed one', async () => {
    await renderApp({ url: '/settings' });

    await selectOption('Stay under');
    expect(getField('Daily target in mg')).toHaveDisplayValue('');
    await enterText('Daily target in mg', '2300');

    expect(screen.getByText(/^Equal to 5.75 g of salt/)).toBeOnTheScreen();
  });

  test.each(['99', '20001', ''])('refuses "%s"', async (text) => {
    const app = await renderApp({ url: '/settings' });

    await saveTarget('Reach at least', text);

    expect(getAlert()).toHaveTextContent(/from 100 to 20,000/);
    expect(await app.repository.listTargets()).toEqual([]);
  });

  test('does not apply until it is saved', async () => {
    await renderApp({ url: '/settings', targets: [buildTarget()] });

    await enterText('Daily target in mg', '1500');
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
    await openTab('Today');

    expect(getRingLabel()).toContain('Stay under 2,000 mg');
  });

  test('is cleared from today, and the history lists both records', async () => {
    await renderApp({ url: '/settings', targets: [buildTarget()] });

    await saveTarget('None');
    await pressButton('Target history');

    expect(screen.getAllByLabelText(/, From /).map(getLabel)).toEqual([
      'No target, From May 6, 2026',
      'Stay under 2,000 mg, From Jan 1, 2020',
    ]);
  });
});

test('a Sunday week start applies to the strip, the calendar and the averages', async () => {
  await renderApp({ entries: buildDays({ '2026-05-03': 1000, '2026-05-04': 2000 }) });
  for (const tabName of ['History', 'Trends', 'Settings']) await openTab(tabName);

  await selectOption('Sun');

  await openTab('Today');
  expect(listDayLabels()[0]).toMatch(/^Sunday, May 3/);
  await openTab('History');
  expect(getCalendarColumnIndex(/^Sunday, May 3,/)).toBe(0);
  await openTab('Trends');
  expect(
    screen.getByLabelText('May 3 – 9, average 1,500 mg, 2 of 7 days logged'),
  ).toBeOnTheScreen();
});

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
});

test.each([
  ['/settings', /^Export CSV/, 'shareTextFile', "Couldn't export — try again"],
  ['/backup', 'Back up', 'shareTextFile', "Couldn't create the backup — try again"],
  ['/report', 'Share PDF', 'sharePdf', "Couldn't create the report — try again"],
  ['/backup', 'Restore', 'pickFile', "Couldn't read that file — try again"],
])('on %s, a failure of %s changes nothing and can be retried', async (url, name, method, text) => {
  const app = await renderApp({ url, entries: [buildEntry({ date: YESTERDAY })] });
  const initialSnapshot = await app.repository.readSnapshot();
  app.files[method].mockRejectedValueOnce(new Error('Injected file fault'));

  await pressButton(name);
  expect(within(getAlert()).getByText(text)).toBeOnTheScreen();
  expect(await app.repository.readSnapshot()).toEqual(initialSnapshot);
  await pressButton(name);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(app.files[method]).toHaveBeenCalledTimes(2);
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
    expect(pages.map((html) => html.includes('regular slice'))).toEqual([false, true]);
  });

  test('is disabled with a hint when the period has no entries', async () => {
    await renderApp({ url: '/report', entries: [buildEntry()] });

    expect(getButton('Share PDF')).toBeDisabled();
    expect(screen.getByText(/^Nothing was logged in this period/)).toBeOnTheScreen();
  });
});

describe('backup and restore', () => {
  test('Settings shows when a backup file was last created', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('Back up and restore, No backup file yet');

    await pressButton('Back up');
    await pressButton('Back');

    expect(getButton('Back up and restore, Last file created May 6')).toBeOnTheScreen();
  });

  test('the preview counts only what is missing, and Cancel writes nothing', async () => {
    const entries = buildDays({ '2026-03-01': 100, '2026-04-01': 200, '2026-05-01': 300 });
    const app = await renderApp({ url: '/backup', entries: entries.slice(2) });

    await previewBackup(app, { entries, userFoods: [buildUserFood()] });

    expect(screen.getByLabelText('Entries: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Dates: Mar 1, 2026 – Apr 1, 2026')).toBeOnTheScreen();
    expect(screen.getByLabelText('My foods: 1')).toBeOnTheScreen();
    expect(screen.getByText(/deleted since the backup come back/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(await app.repository.countEntries()).toBe(1);
  });

  test('a slow restore shows progress, and then Today shows the restored diary', async () => {
    const app = await renderApp({ url: '/backup' });
    await previewBackup(app, { entries: [buildEntry()], targets: [buildTarget()] });
    app.faults.delay(/^merge/, 1000);

    await pressButton('Add to my diary');
    expect(screen.getByRole('progressbar', { name: 'Restoring…' })).toBeOnTheScreen();
    await advanceTime(1000);
    await pressButton('Back');

    expect(getRingLabel()).toBe('100 mg sodium so far, Stay under 2,000 mg, 1,900 mg left');
  });

  test("another app's file is refused with the cause", async () => {
    const app = await renderApp({ url: '/backup' });
    app.files.pickFile.mockResolvedValue(createPickedFile('{"notes":[]}'));

    await chooseBackupFile();

    expect(getAlert()).toHaveTextContent(/This file isn't a Sodiary backup/);
  });
});

describe('About', () => {
  test('names the sources, the data version and the disclaimer', async () => {
    await renderApp({ url: '/settings' });

    await pressButton('About Sodiary');

    expect(screen.getAllByRole('link').map(getLabel).join('\n')).toMatch(
      /USDA FoodData Central[^]*Dietary Studies[^]*Standard Reference[^]*What We Eat in America/,
    );
    expect(screen.getByText(loadFoodCatalog().dataVersion)).toBeOnTheScreen();
    expect(screen.getByText(MEDICAL_DISCLAIMER)).toBeOnTheScreen();
  });

  test('opens a link only on a tap', async () => {
    const app = await renderApp({ url: '/about' });
    expect(app.openLink).not.toHaveBeenCalled();

    await fireEvent.press(screen.getByRole('link', { name: /^USDA FoodData Central/ }));

    expect(app.openLink.mock.calls).toEqual([['https://fdc.nal.usda.gov/']]);
  });

  test('says so when no browser opens', async () => {
    const app = await renderApp({ url: '/about' });
    app.openLink.mockRejectedValue(new Error('No browser is installed'));

    await fireEvent.press(screen.getByRole('link', { name: /^Inter/ }));

    expect(screen.getByText("Couldn't open a browser")).toBeOnTheScreen();
  });
});
