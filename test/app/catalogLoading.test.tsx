import { buildBundledEntry } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { listEntryLabels } from '../support/screenQueries';
import { pressButton } from '../support/userActions';

// A counter, because a mock function's calls from import time are cleared before each test.
let mockLoadCount = 0;

jest.mock('@/data/bundledFoods.json', () => {
  mockLoadCount += 1;
  return jest.requireActual('@/data/bundledFoods.json');
});

test('Today shows and logs a bundled food without the catalog, which Search loads', async () => {
  await renderApp({ entries: [buildBundledEntry()] });
  await pressButton(/^Log again: Bread, white/);
  expect(listEntryLabels()).toHaveLength(2);
  expect(mockLoadCount).toBe(0);

  await pressButton('Add food');

  expect(mockLoadCount).toBe(1);
});
