import { fireEvent, screen, within } from '@testing-library/react-native';

import { MEDICAL_DISCLAIMER } from '@/domain/notices';
import { loadFoodCatalog } from '@/services/foodSearch';

import { buildDays } from '../support/diaryFixtures';
import { buildEntry, buildTarget } from '../support/factories';
import { renderApp, YESTERDAY } from '../support/renderApp';
import {
  getAlert,
  getCalendarColumnIndex,
  getField,
  getLabel,
  getRingLabel,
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

test.each([
  ['/settings', /^Export CSV/, 'shareTextFile', "Couldn't export — try again"],
  ['/backup', 'Share the file', 'shareTextFile', "Couldn't create the backup — try again"],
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
