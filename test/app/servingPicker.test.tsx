import { screen } from '@testing-library/react-native';

import { MAX_NAME_LENGTH, MAX_SERVING_TEXT_LENGTH } from '@/domain/limits';

import { buildDays } from '../support/diaryFixtures';
import { buildBundledEntry, buildEntry, buildTarget } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  getOption,
  listButtonLabels,
  listEntryLabels,
} from '../support/screenQueries';
import {
  openSearchResult,
  openWhiteBread,
  pickDateTime,
  pressButton,
  selectOption,
  submitSheet,
  toggleSwitch,
} from '../support/userActions';

const WHITE_BREAD_URL = '/serving-picker?foodId=b-2707598';
const WHITE_RICE_URL = '/serving-picker?foodId=b-2708408';
const LARGE_SLICE = '1 large or thick slice (43 g)';

const listAmountLabels = () => listButtonLabels(/^(Half a|1|2) serving/);

test('shows the food, its source id, its default serving and the three amounts', async () => {
  await renderApp({ url: WHITE_BREAD_URL });

  expect(getHeading('Bread, white')).toBeOnTheScreen();
  expect(screen.getByText('USDA FoodData Central · 2707598')).toBeOnTheScreen();
  expect(getOption('1 medium slice (28 g)')).toBeChecked();
  expect(listAmountLabels()).toEqual([
    'Half a serving, 63 mg',
    '1 serving, 126 mg',
    '2 servings, 252 mg',
  ]);
});

test('logs another serving, and opens on it the next time', async () => {
  const { repository } = await renderApp({ url: WHITE_BREAD_URL });

  await selectOption(LARGE_SLICE);
  await submitSheet('Half a serving, 97 mg');
  expect(listEntryLabels()).toEqual([`Bread, white, 97 mg, ${LARGE_SLICE} × ½ · 2:30 PM`]);
  await renderApp({ url: WHITE_BREAD_URL, repository });

  expect(getOption(LARGE_SLICE)).toBeChecked();
});

test.each([
  ['under', ['63 mg left', '0 mg left', 'over by 126 mg']],
  ['atLeast', ['63 mg to go', 'Reached', 'Reached']],
])('with an %s target, each amount shows the resulting caption', async (mode, captions) => {
  await renderApp({
    url: WHITE_BREAD_URL,
    targets: [buildTarget({ mode })],
    entries: [buildEntry({ sodiumMg: 1874 })],
  });

  expect(listAmountLabels().map((label) => label.split(', ')[2])).toEqual(captions);
});

test('the captions follow the chosen date', async () => {
  await renderApp({
    url: WHITE_BREAD_URL,
    targets: [buildTarget()],
    entries: buildDays({ [YESTERDAY]: 1900 }),
  });

  await pickDateTime('Date', `${YESTERDAY}T14:30`);

  expect(getButton('1 serving, 126 mg, over by 26 mg')).toBeOnTheScreen();
});

test('logs at the chosen date and time', async () => {
  const app = await renderApp({ url: WHITE_BREAD_URL });

  await pickDateTime('Date', '2026-05-01T14:30');
  await pickDateTime('Time', '2026-05-01T07:15');
  await submitSheet(/^1 serving/);

  expect(await app.repository.listEntries()).toMatchObject([
    { date: '2026-05-01', loggedAt: '2026-05-01T07:15:00.000-04:00' },
  ]);
});

test('refuses a future date', async () => {
  await renderApp({ url: WHITE_BREAD_URL });

  await pickDateTime('Date', '2026-05-07T09:00');

  expect(getAlert()).toHaveTextContent(/Choose today or an earlier date/);
  expect(getButton('Date: Today')).toBeOnTheScreen();
});

describe('cooking salt', () => {
  test('"No salt added" logs the unsalted USDA record', async () => {
    const app = await renderApp({ url: WHITE_RICE_URL });
    expect(getOption('With salt')).toBeChecked();
    expect(getButton('1 serving, 387 mg')).toBeOnTheScreen();

    await selectOption('No salt added');
    await submitSheet('1 serving, 2 mg');

    expect(await app.repository.listEntries()).toMatchObject([
      {
        foodRef: 'b-168878',
        nameSnapshot: 'Rice, white, cooked, no added fat, no salt added',
        servingTextSnapshot: '1 cup, cooked (158 g)',
        sodiumMg: 2,
      },
    ]);
  });

  test.each([
    ['No salt added', ['b-2708408', 'b-168878']],
    ['With salt', ['b-168878', 'b-2708408']],
  ])('opens on "%s" when that was the last choice', async (optionName, foodRefs) => {
    const entries = foodRefs.map((foodRef) =>
      buildBundledEntry({ foodRef, servingFoodRef: 'b-2708408' }),
    );
    await renderApp({ url: WHITE_RICE_URL, entries });

    expect(getOption(optionName)).toBeChecked();
  });

  test('a choice for one rice leaves its siblings with salt', async () => {
    await renderApp({
      url: WHITE_RICE_URL,
      entries: [buildBundledEntry({ foodRef: 'b-168878', servingFoodRef: 'b-2708402' })],
    });
    expect(getOption('With salt')).toBeChecked();
  });

  test('the unsalted record shows the switch too', async () => {
    await renderApp({ url: '/serving-picker?foodId=b-168878' });
    expect(getOption('No salt added')).toBeChecked();
  });

  test('"We cook without salt" makes that the default', async () => {
    const { repository } = await renderApp({ url: '/settings' });
    await toggleSwitch('We cook without salt');
    await renderApp({ url: WHITE_RICE_URL, repository });
    expect(getOption('No salt added')).toBeChecked();
  });

  test('a food with no unsalted record says that its recipe lists table salt', async () => {
    await renderApp({ url: '/search' });

    await openSearchResult('mashed potato', /^Potato, mashed/);

    expect(screen.getByText(/recipe for this food includes table salt/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'No salt added' })).toBeNull();
  });
});

describe('"Save as my food"', () => {
  test('copies the food at the chosen serving into the Food Editor', async () => {
    await renderApp({ url: WHITE_BREAD_URL });
    await selectOption('1 small or thin slice (24 g)');

    await pressButton('Save as my food');

    expect(getField('Name')).toHaveDisplayValue('Bread, white');
    expect(getField('Serving')).toHaveDisplayValue('1 small or thin slice (24 g)');
    expect(getField('Sodium in mg')).toHaveDisplayValue('108');
    expect(getOption('Bakery')).toBeChecked();
  });

  test('keeps the chosen time', async () => {
    await renderApp({ url: WHITE_BREAD_URL });
    await pickDateTime('Time', `${TODAY}T07:15`);
    await pressButton('Save as my food');
    await pressButton('Save');
    expect(getButton('Time: 7:15 AM')).toBeOnTheScreen();
  });

  test('prefills an over-long name and serving so that they can be saved', async () => {
    const app = await renderApp({ url: '/serving-picker?foodId=b-175049' });

    await pressButton('Save as my food');
    await pressButton('Save');

    const [{ name, servingText }] = await app.repository.listUserFoods();
    expect(name).toMatch(/^Bagels, plain, enriched/);
    expect(name.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
    expect(servingText).toMatch(/^1 medium.*105 g\)$/);
    expect(servingText.length).toBeLessThanOrEqual(MAX_SERVING_TEXT_LENGTH);
    expect(getButton('1 serving, 561 mg')).toBeOnTheScreen();
  });
});

test('a dash of table salt is 155 mg', async () => {
  await renderApp({ url: '/search' });

  await openSearchResult('table salt', /^Salt, table, .*1 dash \(0\.4 g\)/);

  expect(getButton('1 serving, 155 mg')).toBeOnTheScreen();
});

test('dismissing the Serving Picker adds nothing', async () => {
  const app = await renderApp({ url: '/search' });
  await openWhiteBread();

  await submitSheet('Close');

  expect(screen.getByText('Today 0 mg')).toBeOnTheScreen();
  expect(await app.repository.countEntries()).toBe(0);
});
