import { pressButton } from '../../scripts/screenshots/steps';
import {
  addQuickEntry,
  expectDay,
  expectStoredDay,
  openWhiteBread,
  waitForSheetToClose,
} from './support/diary';
import { expect, test } from './support/fixtures';
import { getEntryRows } from './support/locators';
import { openPreview } from './support/preview';

test('two servings of white bread are 252 mg, also after a reload', async ({ page }) => {
  await openPreview(page);
  await pressButton('Add food')(page);
  await openWhiteBread(page);
  await expect(page.getByText('2707598')).toBeVisible();
  await pressButton('2 servings, 252 mg')(page);
  await waitForSheetToClose(page);
  await pressButton('Done')(page);

  await expectDay(page, '252 mg', ['Bread, white']);
  await expectStoredDay(page, '252 mg', ['Bread, white']);
});

test('a demo diary neither shows nor changes the stored diary', async ({ page }) => {
  await openPreview(page);
  await addQuickEntry(page, 'Stored soup', 480);

  await openPreview(page, '/?demo=under');
  await addQuickEntry(page, 'Demo soup', 900);
  await expect(getEntryRows(page).first()).toContainText('Demo soup');
  await expect(getEntryRows(page).filter({ hasText: 'Stored soup' })).toHaveCount(0);

  await expectStoredDay(page, '480 mg', ['Stored soup']);
  await expect(page.getByText('Set a target (optional)')).toBeVisible();
});
