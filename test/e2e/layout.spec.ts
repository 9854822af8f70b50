import { expect, test } from './support/fixtures';
import { LOADED_TEXT_BY_SCENE, openScreen } from './support/screens';
import { findTextFaults } from './support/textFaults';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = [
  'input:not([aria-hidden="true"] *)',
  ...['button', 'link', 'radio', 'slider', 'switch', 'tab'].map(
    (role) => `[role="${role}"]:not(input)`,
  ),
].join(',');

/** The days of the week strip and of the calendar, which share a row with six others. */
const GRID_CELL_LABEL_PATTERN = /^\w+day, \w+ \d+, \d{4}, /;

async function findSmallControls(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements.map((element) => ({
        label: element.ariaLabel,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  expect(controls).not.toEqual([]);
  return controls.filter(
    ({ label, width, height }) =>
      height < MIN_TARGET_SIZE || (width < MIN_TARGET_SIZE && !GRID_CELL_LABEL_PATTERN.test(label)),
  );
}

test.use({ viewport: { width: 320, height: 568 } });

for (const sceneName of Object.keys(LOADED_TEXT_BY_SCENE)) {
  test(`${sceneName}: at 200%, no text is clipped, overlaps or leaves the screen`, async ({
    page,
  }) => {
    await openScreen(page, sceneName, 2);

    await expect.poll(() => page.evaluate(findTextFaults)).toEqual([]);
  });

  test(`${sceneName}: every control is at least 44 pt`, async ({ page }) => {
    await openScreen(page, sceneName, 1);

    await expect.poll(() => findSmallControls(page)).toEqual([]);
  });
}

test('at 200%, body text is twice its size', async ({ page }) => {
  await openScreen(page, 'my-foods', 2);

  await expect(page.getByText('Salt tablet').first()).toHaveCSS('font-size', '30px');
});

test("at 200%, a field's text grows up to its cap", async ({ page }) => {
  await openScreen(page, 'search-results', 2);

  await expect(page.getByLabel('Search foods', { exact: true })).toHaveCSS('font-size', '30.4px');
});
