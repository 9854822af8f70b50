import { searchFoods } from '../../scripts/screenshots/steps';
import { expect, test } from './support/fixtures';
import { getButton, getFoodRows } from './support/locators';
import { openPreview } from './support/preview';
import { scrollUntilMounted } from './support/scrolling';

test('the expanded sections scroll to 100 rows in all', async ({ page }) => {
  await openPreview(page, '/search');
  await searchFoods('bread')(page);
  const rows = getFoodRows(page);

  for (const label of ['More everyday foods', 'More packaged foods']) {
    await scrollUntilMounted(page, getButton(page, label));
    await getButton(page, label).click();
  }

  await scrollUntilMounted(page, rows.nth(99));

  await expect(rows).toHaveCount(100);
  await expect(page.getByText(/^The list stops at 100 foods/)).toBeAttached();
});

test('the category row mounts its last chip when it scrolls', async ({ page }) => {
  await openPreview(page, '/search');
  await page.getByRole('radio', { name: 'Bakery' }).hover();

  await page.mouse.wheel(200, 0);

  await expect(page.getByRole('radio', { name: 'Salt & spices' })).toBeAttached();
});
