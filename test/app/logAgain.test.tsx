import { screen } from '@testing-library/react-native';

import { buildUserFoodEntry } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildUserFood } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { getButton, listButtonLabels, listEntryLabels } from '../support/screenQueries';
import { advanceTime, deleteRow, openTab, pressButton, resumeAppAt } from '../support/userActions';

const listChipLabels = () => listButtonLabels(/^Log again: /);

const buildLabelledEntry = (nameSnapshot) => buildEntry({ nameSnapshot, date: YESTERDAY });

test('one tap logs the last-used serving and multiplier, now', async () => {
  await renderApp({
    entries: [
      buildBundledEntry({ date: '2026-05-04' }),
      buildBundledEntry({
        date: YESTERDAY,
        servingTextSnapshot: '1 large or thick slice (43 g)',
        baseMg: 194,
        multiplier: 2,
      }),
    ],
  });

  await pressButton('Log again: Bread, white, 388 mg');

  expect(listEntryLabels()).toEqual([
    'Bread, white, 388 mg, 1 large or thick slice (43 g) × 2 · 2:30 PM',
  ]);
});

test("the toast's Undo removes only the new entry", async () => {
  const entries = [buildLabelledEntry('Tea')];
  const app = await renderApp({ entries });
  await pressButton(/^Log again: Tea/);

  await pressButton('Undo');

  expect(await app.repository.listEntries()).toEqual(entries);
});

test('a chip on Day Detail logs to that day and names it', async () => {
  await renderApp({ url: '/day/2026-05-01', entries: [buildLabelledEntry('Tea')] });

  await pressButton(/^Log again: Tea/);

  expect(listEntryLabels()).toEqual(['Tea, 100 mg, 2:30 PM']);
  expect(screen.getByText('Added 100 mg to May 1 · Tea')).toBeOnTheScreen();
});

test('a user food logs its current values', async () => {
  const food = buildUserFood();
  await renderApp({
    entries: [buildUserFoodEntry(food, { date: YESTERDAY })],
    userFoods: [{ ...food, name: 'Soup Y', sodiumMgPerServing: 900 }],
  });

  await pressButton('Log again: Soup Y, 900 mg');

  expect(listEntryLabels()).toEqual(['Soup Y, 900 mg, 1 bowl × 1 · 2:30 PM']);
});

test('a deleted food is no longer offered', async () => {
  const food = buildUserFood();
  await renderApp({ entries: [buildUserFoodEntry(food)], userFoods: [food] });
  expect(listChipLabels()).toHaveLength(1);

  await openTab('My Foods');
  await deleteRow(/^Soup X/);
  await pressButton('Delete');
  await openTab('Today');

  expect(listChipLabels()).toEqual([]);
});

test('an unlabelled quick add is not offered', async () => {
  await renderApp({ entries: [buildEntry(), buildLabelledEntry('Tea')] });

  expect(listChipLabels()).toEqual(['Log again: Tea, 100 mg']);
});

test.each([
  [499, 1],
  [500, 2],
])('a repeat after %d ms leaves %d new entries', async (delayMs, entryCount) => {
  await renderApp({ entries: [buildLabelledEntry('Tea')] });

  await pressButton(/^Log again: Tea/);
  await advanceTime(delayMs);
  await pressButton(/^Log again: Tea/);

  expect(listEntryLabels()).toHaveLength(entryCount);
});

test('two different chips can be tapped without a pause', async () => {
  await renderApp({ entries: ['Tea', 'Toast'].map(buildLabelledEntry) });

  await pressButton(/^Log again: Tea/);
  await pressButton(/^Log again: Toast/);

  expect(listEntryLabels()).toHaveLength(2);
});

test.each([
  ['the screen is left', () => openTab('Settings').then(() => openTab('Today'))],
  ['the app resumes', () => resumeAppAt(`${TODAY}T14:35`)],
])('the chips keep their order after a tap, until %s', async (_event, leaveAndReturn) => {
  await renderApp({
    entries: [buildLabelledEntry('Tea'), buildEntry({ nameSnapshot: 'Toast', date: '2026-05-04' })],
  });
  const initialLabels = listChipLabels();

  await pressButton(initialLabels[1]);
  expect(listChipLabels()).toEqual(initialLabels);
  await leaveAndReturn();

  expect(listChipLabels()).toEqual([...initialLabels].reverse());
});

test('the foods of the current meal come first', async () => {
  await renderApp({
    now: `${TODAY}T08:00`,
    entries: [
      buildEntry({ nameSnapshot: 'Toast', loggedAt: `${YESTERDAY}T08:15:00.000-04:00` }),
      buildEntry({ nameSnapshot: 'Soup', loggedAt: `${YESTERDAY}T19:00:00.000-04:00` }),
    ],
  });
  expect(listChipLabels()[0]).toMatch(/Toast/);

  await resumeAppAt(`${TODAY}T19:00`);

  expect(listChipLabels()[0]).toMatch(/Soup/);
});

test('a chip is busy and ignores taps until its write ends', async () => {
  const app = await renderApp({ entries: [buildLabelledEntry('Tea')] });
  app.faults.delay(/^applyChange/, 3000);

  for (let tapIndex = 0; tapIndex < 3; tapIndex += 1) {
    await pressButton(/^Log again: Tea/);
    await advanceTime(800);
  }
  expect(getButton(/^Log again: Tea/)).toBeBusy();
  await advanceTime(6000);

  expect(listEntryLabels()).toHaveLength(1);
});
