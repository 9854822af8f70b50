import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import { getButton, listEntryLabels } from '../support/screenQueries';
import {
  addQuickEntry,
  addQuickEntryWithFood,
  advanceTime,
  deleteRow,
  enterText,
  pickDateTime,
  pressButton,
} from '../support/userActions';

const buildTea = (overrides) => buildEntry({ nameSnapshot: 'Tea', ...overrides });

test('a deletion stays undoable after an addition', async () => {
  await renderApp({ entries: [buildTea(), buildEntry({ nameSnapshot: 'Soup' })] });
  await deleteRow(/^Soup/);
  await pressButton(/^Log again: Tea/);
  await advanceTime(4000);

  await fireEvent.press(screen.getByHintText('Deleted Soup'));

  expect(listEntryLabels()).toHaveLength(3);
});

test('Undo of a quick add also removes the food that it saved', async () => {
  const app = await renderApp();
  await addQuickEntryWithFood('650', 'Chili');

  await pressButton('Undo');

  expect(await app.repository.readSnapshot()).toMatchObject({ entries: [], userFoods: [] });
});

test('a pending Undo is busy, and reverses the write once', async () => {
  const app = await renderApp({ entries: [buildTea()] });
  await deleteRow(/^Tea/);
  app.faults.delay(/^applyChange/, 1000);

  await pressButton('Undo');
  expect(getButton('Undo')).toBeBusy();
  await pressButton('Undo');
  await advanceTime(1000);

  expect(listEntryLabels()).toHaveLength(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an edit replaces the toast of the addition', async () => {
  await renderApp();
  await addQuickEntry('5000');
  await pressButton(/^Quick add, 5,000 mg/);
  await enterText('Sodium in mg', '500');

  await pressButton('Save');

  expect(screen.getByText('Saved 500 mg · Quick add')).toBeOnTheScreen();
  expect(screen.queryByText(/^Added/)).toBeNull();
});

test('a move names the new day, and can be undone', async () => {
  await renderApp({ entries: [buildTea()] });
  await pressButton(/^Tea/);
  await pickDateTime('Date', `${YESTERDAY}T12:00`);
  await pressButton('Save');
  expect(screen.getByText('Moved 100 mg to May 5 · Tea')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(listEntryLabels()).toEqual(['Tea, 100 mg, 12:00 PM']);
});
