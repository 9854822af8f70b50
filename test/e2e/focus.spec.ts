import { pressButton, pressRadio } from '../../scripts/screenshots/steps';
import { openWhiteBread } from './support/diary';
import { expect, test } from './support/fixtures';
import { getField } from './support/locators';
import { openPreview, openScene } from './support/preview';

async function expectTypingToKeepFocus(page, field) {
  await field.tap();
  for (const digit of '1200') {
    await page.keyboard.press(digit);
    await expect(field).toBeFocused();
  }
  await expect(field).toHaveValue('1200');
}

test('typing 1, 2, 0, 0 in Quick Add keeps focus', async ({ page }) => {
  await openScene(page, 'quick-add');
  await expectTypingToKeepFocus(page, getField(page, 'Sodium in mg'));
});

test('typing 1, 2, 0, 0 in the Food Editor keeps focus', async ({ page }) => {
  await openPreview(page, '/food/new');
  await expectTypingToKeepFocus(page, getField(page, 'Sodium in mg'));
});

test('typing 1, 2, 0, 0 as the target keeps focus', async ({ page }) => {
  await openPreview(page, '/settings');
  await pressRadio('Stay under')(page);
  await expectTypingToKeepFocus(page, getField(page, 'Daily target in mg'));
});

test('the search field is empty and focused after a save', async ({ page }) => {
  await openPreview(page, '/search');
  await openWhiteBread(page);
  await pressButton(/^2 servings/)(page);

  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expect(page.getByRole('searchbox')).toBeFocused();
});
