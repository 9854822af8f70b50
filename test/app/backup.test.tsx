import { screen } from '@testing-library/react-native';

import { buildDays } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget, buildUserFood } from '../support/factories';
import { createPickedFile } from '../support/pickedFile';
import { renderApp, YESTERDAY } from '../support/renderApp';
import { getAlert, getButton, getHeading, getRingLabel, getText } from '../support/screenQueries';
import {
  advanceTime,
  chooseBackupFile,
  pressButton,
  previewBackup,
  selectOption,
} from '../support/userActions';

describe('backup and restore', () => {
  test('Settings shows when a backup file was last created', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('Back up and restore, No backup file yet');

    await pressButton('Save to a folder');
    await pressButton('Back');

    expect(getButton('Back up and restore, Last backup May 6')).toBeOnTheScreen();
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

describe('a backup restored on a new phone', () => {
  const diary = {
    entries: [buildEntry({ date: YESTERDAY }), buildBundledEntry()],
    userFoods: [buildUserFood()],
    targets: [buildTarget()],
  };

  async function restoreOnNewPhone() {
    const oldPhone = await renderApp({ url: '/backup', ...diary });
    await pressButton('Save to a folder');
    const backupFile = createPickedFile(oldPhone.files.saveTextFile.mock.lastCall[0].text);
    const newPhone = await renderApp({ url: '/backup' });
    newPhone.files.pickFile.mockResolvedValue(backupFile);
    await chooseBackupFile();
    await pressButton('Add to my diary');
    return newPhone;
  }

  test('holds the whole diary', async () => {
    const newPhone = await restoreOnNewPhone();

    expect(await newPhone.repository.readSnapshot()).toMatchObject(diary);
  });

  test('adds nothing the second time', async () => {
    const newPhone = await restoreOnNewPhone();

    await chooseBackupFile();

    expect(getHeading('Nothing to add')).toBeOnTheScreen();
    expect(await newPhone.repository.readSnapshot()).toMatchObject(diary);
  });
});

describe('a file that differs from the diary', () => {
  const entry = buildEntry({ nameSnapshot: 'Chili', sodiumMg: 5000 });
  const target = buildTarget({ valueMg: 1500 });

  async function previewConflicts() {
    const app = await renderApp({ url: '/backup', entries: [entry], targets: [target] });
    await previewBackup(app, {
      entries: [buildEntry({ ...entry, baseMg: 500, sodiumMg: 500 })],
      targets: [buildTarget({ effectiveFrom: '2026-04-01', mode: 'atLeast', valueMg: 3000 })],
    });
    return app;
  }

  test('has each difference named', async () => {
    await previewConflicts();

    expect(screen.getAllByText(/^(This phone|File): /).map(getText)).toEqual([
      'This phone: Stay under 1,500 mg',
      'File: Reach at least 3,000 mg',
      'This phone: 5,000 mg',
      'File: 500 mg',
    ]);
    expect(screen.queryByText(/already on this phone/)).toBeNull();
  });

  test("leaves the phone's records by default", async () => {
    const app = await previewConflicts();
    await pressButton('Apply');

    expect(await app.repository.readSnapshot()).toMatchObject({
      entries: [entry],
      targets: [target],
    });
  });

  test('replaces them on request', async () => {
    await previewConflicts();
    await selectOption('Use the file’s');
    await pressButton('Apply');
    await pressButton('Back');

    expect(getRingLabel()).toMatch(/^500 mg sodium so far, Reach at least 3,000 mg/);
  });
});
