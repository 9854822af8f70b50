import { screen } from '@testing-library/react-native';

import { DURATION_MS } from '@/constants/motion';

import { buildUserFoodEntry } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget, buildUserFood } from '../support/factories';
import { createPickedFile } from '../support/pickedFile';
import { renderApp, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  getRingArc,
  getRingLabel,
  getSharedLines,
  listButtonLabels,
  listEntryLabels,
} from '../support/screenQueries';
import {
  addQuickEntry,
  advanceTime,
  chooseBackupFile,
  enterText,
  fillFields,
  openSearchResult,
  openTab,
  pressButton,
  selectOption,
  submitSheet,
  waitForSheetToClose,
} from '../support/userActions';

describe('amounts', () => {
  test.each(['1,500', ' 1500 '])('"%s" in the mg field is 1,500 mg', async (text) => {
    await renderApp();

    await addQuickEntry(text);

    expect(listEntryLabels()).toEqual(['Quick add, 1,500 mg, 2:30 PM']);
  });

  test.each(['1,5', '1.5', '<5', 'trace', ''])('"%s" in the mg field is refused', async (text) => {
    const app = await renderApp({ url: '/quick-add' });

    await enterText('Sodium in mg', text);
    await pressButton('Save');

    expect(getAlert()).toHaveTextContent(/Enter a whole number/);
    expect(await app.repository.countEntries()).toBe(0);
  });

  test.each(['1.2', '1,2'])('"%s" in the salt field is shown and saved as 480 mg', async (text) => {
    await renderApp({ url: '/quick-add' });

    await selectOption('g salt');
    await enterText('Salt in grams', text);
    expect(screen.getByText(/^Equal to 480 mg sodium/)).toBeOnTheScreen();
    await submitSheet();

    expect(listEntryLabels()).toEqual(['Quick add, 480 mg, 2:30 PM']);
  });

  test('a dash of table salt is 155 mg', async () => {
    await renderApp({ url: '/search' });

    await openSearchResult('table salt', /^Salt, table, .*1 dash \(0\.4 g\)/);

    expect(getButton('1 serving, 155 mg')).toBeOnTheScreen();
  });

  test('a total equal to an at-least target is reached', async () => {
    await renderApp({ targets: [buildTarget({ mode: 'atLeast', valueMg: 3000 })] });

    await addQuickEntry('3000');
    await advanceTime(DURATION_MS.ring);

    expect(screen.getByText('Reached')).toBeOnTheScreen();
    expect(getRingArc()).toEqual({ fill: 1, color: 'metFill' });
  });

  test.each([
    ['/quick-add', 'Sodium in mg'],
    ['/food/new', 'Sodium in mg'],
    ['/settings', 'Daily target in mg'],
  ])('typing digits on %s keeps the same field mounted', async (url, label) => {
    await renderApp({ url, targets: [buildTarget()] });
    const field = getField(label);

    for (const text of ['1', '12', '120', '1200']) await enterText(label, text);

    expect(getField(label) === field).toBe(true);
    expect(field).toHaveDisplayValue('1200');
  });
});

describe.each([0, 500])('a double tap with a write of %d ms', (delayMs) => {
  test.each([
    ['Quick Add', '/quick-add', { 'Sodium in mg': '200' }, 'Save'],
    ['the Serving Picker', '/serving-picker?foodId=b-2707598', {}, /^1 serving/],
  ])('in %s adds one entry', async (_sheetName, url, textByLabel, buttonName) => {
    const app = await renderApp({ url });
    if (delayMs > 0) app.faults.delay(/^add/, delayMs);
    await fillFields(textByLabel);

    await pressButton(buttonName);
    await pressButton(buttonName);
    await advanceTime(delayMs);
    await waitForSheetToClose();

    expect(listEntryLabels()).toHaveLength(1);
  });
});

test('dismissing the Serving Picker adds nothing', async () => {
  const app = await renderApp({ url: '/search' });
  await openSearchResult('white bread', /^Bread, white, 1 /);

  await submitSheet('Close');

  expect(screen.getByText('Today 0 mg')).toBeOnTheScreen();
  expect(await app.repository.countEntries()).toBe(0);
});

describe('search text', () => {
  const userFoods = ["Mom's soup", 'Jalapeño dip', 'Yogurt (daily breakfast)'].map((name) =>
    buildUserFood({ name }),
  );

  test.each([
    ['white bread', /^Bread, white, 1 /],
    ['mom’s', /^Mom's soup/],
    ["mom's", /^Mom's soup/],
    ['moms', /^Mom's soup/],
    ['daily', /^Yogurt \(daily breakfast\)/],
    ['2%', /\(2%\)/],
  ])('"%s" lists %s first', async (text, expectedLabel) => {
    await renderApp({ url: '/search', userFoods });

    await enterText('Search foods', text);

    expect(listButtonLabels(/ mg$/)[0]).toMatch(expectedLabel);
  });

  test.each(['jalapeno', 'jalapeño'])('"%s" finds both spellings', async (text) => {
    await renderApp({ url: '/search', userFoods });

    await enterText('Search foods', text);

    expect(getButton(/^Jalapeño dip/)).toBeOnTheScreen();
    expect(getButton(/^Peppers, jalapenos/)).toBeOnTheScreen();
  });

  test.each(['(', '\\'])('"%s" leaves Search usable', async (text) => {
    await renderApp({ url: '/search', userFoods });

    await enterText('Search foods', text);

    expect(getField('Search foods')).toHaveDisplayValue(text);
  });
});

test('the CSV keeps accents, doubles quotes and keeps a formula as text', async () => {
  const app = await renderApp({
    url: '/settings',
    entries: [
      buildUserFoodEntry(buildUserFood({ name: 'Crème, "light"' }), { multiplier: 0.5 }),
      buildEntry({ nameSnapshot: '=1+1' }),
    ],
  });

  await pressButton(/^Export CSV/);

  expect(app.files.shareTextFile.mock.lastCall[0].text).toMatch(/^\uFEFF/);
  expect(getSharedLines(app).slice(1)).toEqual([
    '2026-05-06,12:00,"Crème, ""light""",1 bowl,0.5,400,user,',
    '2026-05-06,12:00,"\'=1+1",,1,100,quick,',
  ]);
});

test('an entry whose food has left the catalog keeps its name, total and fdc_id', async () => {
  const entries = [buildBundledEntry({ foodRef: 'b-999', nameSnapshot: 'Retired bread' })];
  const app = await renderApp({ entries });

  await pressButton(/^Retired bread, 126 mg/);
  expect(screen.getByText('USDA FoodData Central · 999')).toBeOnTheScreen();
  await pressButton('Save');
  expect(getRingLabel()).toBe('126 mg sodium so far');
  await openTab('Settings');
  await pressButton(/^Export CSV/);
  expect(getSharedLines(app)[1]).toMatch(/,Retired bread,.*,126,bundled,999$/);
});

test('a backup restores the diary on a new phone, and a second restore adds nothing', async () => {
  const diary = {
    entries: [buildEntry({ date: YESTERDAY }), buildBundledEntry()],
    userFoods: [buildUserFood()],
    targets: [buildTarget()],
  };
  const oldPhone = await renderApp({ url: '/backup', ...diary });
  await pressButton('Back up');
  const backupFile = createPickedFile(oldPhone.files.shareTextFile.mock.lastCall[0].text);
  const newPhone = await renderApp({ url: '/backup' });
  newPhone.files.pickFile.mockResolvedValue(backupFile);

  await chooseBackupFile();
  await pressButton('Add to my diary');
  await chooseBackupFile();

  expect(getHeading('Nothing to add')).toBeOnTheScreen();
  expect(await newPhone.repository.readSnapshot()).toMatchObject(diary);
});
