import { buildTarget } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { getField, listEntryLabels } from '../support/screenQueries';
import {
  advanceTime,
  enterText,
  fillFields,
  pressButton,
  waitForSheetToClose,
} from '../support/userActions';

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

describe.each([0, 500])('a double tap with a write of %d ms', (delayMs) => {
  test.each([
    ['Quick Add', '/quick-add', { 'Sodium in mg': '200' }, 'Save'],
    ['the Serving Picker', '/serving-picker?foodId=b-2707598', {}, /^1 serving/],
  ])('in %s adds one entry', async (_sheetName, url, textByLabel, buttonName) => {
    const app = await renderApp({ url });
    if (delayMs > 0) app.faults.delay(/^applyChange/, delayMs);
    await fillFields(textByLabel);

    await pressButton(buttonName);
    await pressButton(buttonName);
    await advanceTime(delayMs);
    await waitForSheetToClose();

    expect(listEntryLabels()).toHaveLength(1);
  });
});
