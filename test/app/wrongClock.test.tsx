import { screen } from '@testing-library/react-native';

import { buildDays } from '../support/diaryFixtures';
import { buildEntry, buildTarget } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  getHeading,
  getRingLabel,
  listMonthTitles,
  listWeekLabels,
} from '../support/screenQueries';
import { pickDateTime, pressButton, saveTarget } from '../support/userActions';

describe.each(['2099-03-01', '9999-12-31'])('with an entry dated %s', (date) => {
  const renderDiary = (url) =>
    renderApp({
      url,
      entries: [
        buildEntry({ sodiumMg: 1000 }),
        buildEntry({ nameSnapshot: 'Soup', sodiumMg: 5000, date }),
      ],
    });

  test('History opens at today', async () => {
    await renderDiary('/history');

    expect(listMonthTitles()).toEqual(['May 2026']);
  });

  test('Trends lists only this week', async () => {
    await renderDiary('/trends');

    expect(listWeekLabels()).toEqual(['May 4 – 10, so far, average 1,000 mg, 1 of 7 days logged']);
  });

  test('its day shows its total', async () => {
    await renderDiary(`/day/${date}`);

    expect(getRingLabel()).toBe('5,000 mg sodium');
  });

  test('it can be moved to today from the list of later entries', async () => {
    await renderDiary('/history');
    await pressButton(/^1 entry dated after today/);
    await pressButton(/^Soup/);
    await pickDateTime('Date', `${TODAY}T12:00`);

    await pressButton('Save');

    expect(getHeading('No later entries')).toBeOnTheScreen();
  });
});

test("a later day of this month is not in the month's average", async () => {
  await renderApp({
    url: '/history',
    entries: buildDays({ [YESTERDAY]: 1000, '2026-05-20': 5000 }),
  });

  expect(screen.getByText('avg 1,000 mg · 1 day logged')).toBeOnTheScreen();
});

describe('a target saved with the clock at 1970', () => {
  const targets = [
    buildTarget({ effectiveFrom: '2026-03-01' }),
    buildTarget({ effectiveFrom: '2026-05-01', valueMg: 1500 }),
  ];

  async function openRemovalDialog() {
    const { repository } = await renderApp({ url: '/settings', now: '1970-01-02T12:00', targets });
    await saveTarget('Reach at least', '3000');
    await renderApp({ url: '/target-history', repository });
    await pressButton(/^Remove: Reach at least/);
    return repository;
  }

  test('has a confirmation that says which days its removal changes', async () => {
    await openRemovalDialog();

    expect(
      screen.getByText(/^Jan 2, 1970 – Feb 28, 2026 will change to “No target”/),
    ).toBeOnTheScreen();
  });

  test('can be removed, which leaves the history as it was', async () => {
    const repository = await openRemovalDialog();
    await pressButton('Remove');

    expect(await repository.listTargets()).toEqual(targets);
  });
});
