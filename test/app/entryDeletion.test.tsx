import { screen } from '@testing-library/react-native';

import { buildEntry } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import {
  getButton,
  getRingLabel,
  listAnnouncements,
  listEntryLabels,
  queryButton,
} from '../support/screenQueries';
import { advanceTime, deleteRow, openTab, pressButton } from '../support/userActions';

describe('deleting entries', () => {
  const entries = [
    buildEntry({ nameSnapshot: 'Lunch', loggedAt: `${TODAY}T12:00:00.000-04:00` }),
    buildEntry({ nameSnapshot: 'Breakfast', loggedAt: `${TODAY}T08:00:00.000-04:00` }),
  ];

  test('removes the row at once, with a haptic and an announced toast', async () => {
    const app = await renderApp({ entries });

    await deleteRow(/^Lunch/);

    expect(listEntryLabels()).toEqual(['Breakfast, 100 mg, 8:00 AM']);
    expect(getRingLabel()).toBe('100 mg sodium so far');
    expect(screen.getByText('Deleted Lunch')).toBeOnTheScreen();
    expect(listAnnouncements()).toContain('Deleted Lunch');
    expect(app.playHaptic).toHaveBeenCalledTimes(1);
  });

  test('can be undone for 5 s, which restores the same row', async () => {
    const app = await renderApp({ entries });
    await deleteRow(/^Breakfast/);

    await advanceTime(4999);
    await pressButton('Undo');

    expect(listEntryLabels()).toEqual(['Lunch, 100 mg, 12:00 PM', 'Breakfast, 100 mg, 8:00 AM']);
    expect(await app.repository.getEntry(entries[1].id)).toEqual(entries[1]);
  });

  test('cannot be undone after 5 s', async () => {
    await renderApp({ entries });
    await deleteRow(/^Lunch/);

    await advanceTime(5000);

    expect(queryButton('Undo')).toBeNull();
  });

  test('within one toast is undone together', async () => {
    await renderApp({ entries });
    await deleteRow(/^Lunch/);
    await advanceTime(4000);
    await deleteRow(/^Breakfast/);
    await advanceTime(4000);

    expect(screen.getByText('Deleted 2 entries')).toBeOnTheScreen();
    await pressButton('Undo');

    expect(listEntryLabels()).toHaveLength(2);
  });

  test('after the toast has ended is undone separately', async () => {
    await renderApp({ entries });
    await deleteRow(/^Lunch/);
    await advanceTime(5000);
    await deleteRow(/^Breakfast/);

    await pressButton('Undo');

    expect(listEntryLabels()).toEqual(['Breakfast, 100 mg, 8:00 AM']);
  });

  test('can be undone from another tab', async () => {
    await renderApp({ entries });
    await deleteRow(/^Lunch/);

    await openTab('History');
    await pressButton('Undo');

    expect(getButton('Wednesday, May 6, 2026, 200 mg so far, no target')).toBeOnTheScreen();
  });
});
