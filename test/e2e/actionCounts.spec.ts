import { addQuickEntry, expectDay, waitForSheetToClose } from './support/diary';
import { expect, test } from './support/fixtures';
import { waitForDoubleTapWindow } from './support/gestures';
import { getButton, getField, getSearchResult } from './support/locators';
import { openPreview } from './support/preview';

/** Counts each tap and each typed value. Typing does not focus the field: that would be a tap. */
function createCountingUser(page) {
  return {
    actionCount: 0,
    async tap(locator) {
      this.actionCount += 1;
      await locator.tap();
    },
    async type(field, text) {
      this.actionCount += 1;
      await expect(field).toBeFocused();
      await page.keyboard.insertText(text);
    },
  };
}

test('two repeat foods take 2 actions', async ({ page }) => {
  await openPreview(page, '/', { now: '2027-01-06T08:00:00-05:00' });
  await addQuickEntry(page, 'Granola', 120);
  await addQuickEntry(page, 'Miso soup', 630);
  await openPreview(page);
  const user = createCountingUser(page);

  await user.tap(getButton(page, 'Log again: Miso soup, 630 mg'));
  await user.tap(getButton(page, 'Log again: Granola, 120 mg'));

  await expectDay(page, '750 mg', ['Granola', 'Miso soup']);
  expect(user.actionCount).toBe(2);
});

test('a usual meal takes 1 action', async ({ page }) => {
  await openPreview(page, '/', { now: '2027-01-06T13:00:00-05:00' });
  await addQuickEntry(page, 'Granola', 120);
  await addQuickEntry(page, 'Miso soup', 630);
  await openPreview(page);
  const user = createCountingUser(page);

  await user.tap(getButton(page, 'Log again: Yesterday afternoon, 750 mg'));

  await expectDay(page, '750 mg', ['Miso soup', 'Granola']);
  expect(user.actionCount).toBe(1);
});

test('searching for and logging two foods takes at most 8 actions', async ({ page }) => {
  await openPreview(page);
  const user = createCountingUser(page);

  await user.tap(getButton(page, 'Add food'));
  await user.type(page.getByRole('searchbox'), 'white bread');
  await user.tap(getSearchResult(page, 'Bread, white'));
  await user.tap(getButton(page, '2 servings, 252 mg'));
  await waitForSheetToClose(page);
  await user.type(page.getByRole('searchbox'), 'banana');
  await user.tap(getSearchResult(page, 'Banana, raw'));
  await user.tap(getButton(page, '1 serving, 0 mg'));
  await user.tap(getButton(page, 'Done'));

  await expectDay(page, '252 mg', ['Banana, raw', 'Bread, white']);
  expect(user.actionCount).toBeLessThanOrEqual(8);
});

test('searching for and logging two foods at any amount takes 6 actions', async ({ page }) => {
  await openPreview(page);
  const user = createCountingUser(page);

  await user.tap(getButton(page, 'Add food'));
  await user.type(page.getByRole('searchbox'), '3 slices white bread');
  await user.tap(getButton(page, 'Add 378 mg: Bread, white'));
  await expect(page.getByRole('searchbox')).toBeEmpty();
  await user.type(page.getByRole('searchbox'), '1/4 tsp salt');
  await waitForDoubleTapWindow(page);
  await user.tap(getButton(page, 'Add 581 mg: Salt, table'));
  await user.tap(getButton(page, 'Done'));

  await expectDay(page, '959 mg', ['Salt, table', 'Bread, white']);
  expect(user.actionCount).toBe(6);
});

test('a quick add takes 3 actions', async ({ page }) => {
  await openPreview(page);
  const user = createCountingUser(page);

  await user.tap(getButton(page, 'Quick add'));
  await user.type(getField(page, 'Sodium in mg'), '480');
  await user.tap(getButton(page, 'Save'));

  await expectDay(page, '480 mg', ['Quick add']);
  expect(user.actionCount).toBe(3);
});
