import { screen } from '@testing-library/react-native';

import { buildEntry, buildTarget } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import { getButton } from '../support/screenQueries';
import { enterText, pressButton, previewBackup, toggleSwitch } from '../support/userActions';

const ENTRIES = [buildEntry({ date: YESTERDAY })];
const NOTE = { date: YESTERDAY, isPartial: true, text: 'Ate out' };

test('a day is marked and given a note from its screen', async () => {
  await renderApp({ entries: [buildEntry()] });
  await pressButton('Add a note or mark this day');
  await toggleSwitch('Not fully logged');
  await enterText('Note (optional)', ' Ate out\r\n');

  await pressButton('Save');

  expect(getButton('Not fully logged, Ate out')).toBeOnTheScreen();
});

test('History gives the mark beside the unchanged state', async () => {
  await renderApp({
    url: '/history',
    entries: ENTRIES,
    targets: [buildTarget()],
    dayNotes: [NOTE],
  });
  expect(getButton('Tuesday, May 5, 2026, 100 mg, target met, not fully logged')).toBeOnTheScreen();
});

test('a note of 501 characters is refused', async () => {
  await renderApp({ url: `/day-note?date=${YESTERDAY}` });
  await enterText('Note (optional)', 'x'.repeat(501));

  await pressButton('Save');

  expect(screen.getByText('Use at most 500 characters (this has 501)')).toBeOnTheScreen();
});

test('clearing the mark and the text removes the note', async () => {
  const { repository } = await renderApp({ url: `/day-note?date=${YESTERDAY}`, dayNotes: [NOTE] });
  await toggleSwitch('Not fully logged');
  await enterText('Note (optional)', '');

  await pressButton('Save');

  expect((await repository.readSnapshot()).dayNotes).toEqual([]);
});

test('a restore adds the notes of a backup', async () => {
  const app = await renderApp({ url: '/backup' });
  await previewBackup(app, { dayNotes: [NOTE] });

  await pressButton('Add to my diary');

  expect((await app.repository.readSnapshot()).dayNotes).toEqual([NOTE]);
});
