import { screen } from '@testing-library/react-native';

import { buildDays } from '../support/diaryFixtures';
import { buildTarget } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getAlert,
  getCalendarColumnIndex,
  getField,
  getLabel,
  getRingLabel,
  listAnnouncements,
  listDayLabels,
} from '../support/screenQueries';
import { enterText, openTab, pressButton, saveTarget, selectOption } from '../support/userActions';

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

test('a second invalid Save of the target is announced again', async () => {
  await renderApp({ url: '/settings' });

  await saveTarget('Stay under', '50');
  await pressButton('Save target');

  expect(listAnnouncements()).toEqual(Array(2).fill('Enter a whole number from 100 to 20,000'));
});

test('a target in grams of salt shows both units and stores mg', async () => {
  const app = await renderApp({ url: '/settings' });
  await selectOption('Reach at least');
  await selectOption('g salt');
  await enterText('Daily target in grams of salt', '10');
  expect(screen.getByText(/^Equal to 4,000 mg sodium/)).toBeOnTheScreen();

  await pressButton('Save target');

  expect(await app.repository.listTargets()).toMatchObject([{ mode: 'atLeast', valueMg: 4000 }]);
});

describe('after two target changes in a day', () => {
  async function changeTargetTwice() {
    await renderApp({ url: '/settings', targets: [buildTarget({ valueMg: 2000 })] });
    await saveTarget('Stay under', '1500');
    await saveTarget('Reach at least', '3000');
    await openTab('Today');
  }

  test('the last one applies', async () => {
    await changeTargetTwice();

    expect(getRingLabel()).toContain('Reach at least 3,000 mg');
  });

  test('earlier days keep their target', async () => {
    await changeTargetTwice();

    await pressButton(/^Tuesday, May 5/);
    expect(getRingLabel()).toContain('Stay under 2,000 mg');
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
