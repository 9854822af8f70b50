import { screen } from '@testing-library/react-native';

import { addCalendarDays } from '@/domain/calendarDate';

import { buildEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { getButton, getHeading, listEntryLabels, queryButton } from '../support/screenQueries';
import {
  addQuickEntry,
  enterText,
  pressButton,
  selectOption,
  submitSheet,
} from '../support/userActions';

const buildMealEntry = (nameSnapshot, date, time) =>
  buildEntry({ nameSnapshot, loggedAt: `${date}T${time}:00.000-04:00` });
const BREAKFAST = [
  buildMealEntry('Oats', YESTERDAY, '07:30'),
  buildMealEntry('Tea', YESTERDAY, '07:31'),
];
const MEAL_TILE = 'Log again: Yesterday morning, 200 mg';
const renderMorning = (entries = BREAKFAST) => renderApp({ entries, now: `${TODAY}T08:00` });

test.each([
  ['03:59', 'Night'],
  ['04:00', 'Morning'],
  ['10:59', 'Morning'],
  ['11:00', 'Afternoon'],
  ['16:59', 'Afternoon'],
  ['17:00', 'Evening'],
])('an entry at %s is listed under %s', async (time, part) => {
  await renderApp({ url: `/day/${YESTERDAY}`, entries: [buildMealEntry('Tea', YESTERDAY, time)] });
  expect(getButton(`${part} options`)).toBeOnTheScreen();
});

test('a meal shows its subtotal', async () => {
  await renderApp({
    url: `/day/${YESTERDAY}`,
    entries: [...BREAKFAST, buildMealEntry('Stew', YESTERDAY, '19:00')],
  });
  expect(getHeading(/^Morning/)).toHaveTextContent('Morning200 mg');
});

test('"Log again today" copies a meal in its order', async () => {
  const { repository } = await renderApp({ url: `/day/${YESTERDAY}`, entries: BREAKFAST });
  await pressButton('Morning options');

  await pressButton('Log again today');

  expect(await repository.listEntries({ startDate: TODAY, endDate: TODAY })).toMatchObject([
    { nameSnapshot: 'Oats' },
    { nameSnapshot: 'Tea' },
  ]);
});

test('one tap repeats the usual meal, whose tile is then removed', async () => {
  await renderMorning();

  await pressButton(MEAL_TILE);

  expect(listEntryLabels()).toHaveLength(2);
  expect(queryButton(MEAL_TILE)).toBeNull();
});

test('one Undo removes a repeated meal', async () => {
  await renderMorning();
  await pressButton(MEAL_TILE);

  await pressButton('Undo');

  expect(listEntryLabels()).toEqual([]);
});

test.each([
  ['this part of today has an entry', [...BREAKFAST, buildMealEntry('Egg', TODAY, '06:00')]],
  ['the earlier meal has one food', BREAKFAST.slice(1)],
])('no meal is offered when %s', async (_name, entries) => {
  await renderMorning(entries);
  expect(queryButton(/^Log again: Yesterday/)).toBeNull();
});

describe('on a past day', () => {
  const EARLIER_DATE = addCalendarDays(YESTERDAY, -1);
  const entries = ['07:30', '07:31', '19:00', '19:01'].map((time) =>
    buildMealEntry(`Food at ${time}`, EARLIER_DATE, time),
  );

  test('the usual meal is logged in the chosen part', async () => {
    const { repository } = await renderApp({ url: `/day/${YESTERDAY}`, entries });
    await selectOption('Morning');

    await pressButton(/^Log again: \w+ morning/);

    expect(
      await repository.listEntries({ startDate: YESTERDAY, endDate: YESTERDAY }),
    ).toMatchObject([
      { nameSnapshot: 'Food at 07:30', loggedAt: expect.stringContaining('T08:00') },
      { nameSnapshot: 'Food at 07:31' },
    ]);
  });

  test('the next part offers its own meal', async () => {
    await renderApp({ url: `/day/${YESTERDAY}`, entries });
    await selectOption('Morning');
    await pressButton(/^Log again: \w+ morning/);

    await selectOption('Evening');

    expect(getButton(/^Log again: \w+ evening/)).toBeOnTheScreen();
  });
});

test('"Save as a recipe" starts from the foods of the meal', async () => {
  await renderApp({ url: `/day/${YESTERDAY}`, entries: BREAKFAST });
  await pressButton('Morning options');

  await pressButton('Save as a recipe');

  expect(screen.getByText('200 mg in the whole recipe')).toBeOnTheScreen();
});

test('the part chosen for a past day is kept for the next food', async () => {
  await renderApp({ url: `/day/${YESTERDAY}` });
  await pressButton('Quick add');
  await enterText('Sodium in mg', '200');
  await selectOption('Evening');
  await submitSheet();

  await addQuickEntry('300');

  expect(listEntryLabels().sort()).toEqual([
    'Quick add, 200 mg, 7:00 PM',
    'Quick add, 300 mg, 7:00 PM',
  ]);
});

test('a tile on a past day logs to the chosen part', async () => {
  await renderApp({ url: '/day/2026-05-03', entries: BREAKFAST });
  await selectOption('Morning');

  await pressButton(/^Log again: Tea/);

  expect(listEntryLabels()).toEqual(['Tea, 100 mg, 8:00 AM']);
});
