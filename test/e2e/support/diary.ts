import { fillField, pressButton, runSteps, searchFoods } from '../../../scripts/screenshots/steps';
import { expect } from './fixtures';
import { getEntryRows, getRing, getSearchResult, getSheetCloseButton } from './locators';
import { openPreview } from './preview';

export async function addQuickEntry(page, label, sodiumMg) {
  await runSteps(
    pressButton('Quick add'),
    fillField('Sodium in mg', String(sodiumMg)),
    fillField('Label (optional)', label),
    pressButton('Save'),
  )(page);
  await waitForSheetToClose(page);
}

/** From Search, opens the Serving Picker of "Bread, white". */
export async function openWhiteBread(page) {
  await searchFoods('bread')(page);
  await getSearchResult(page, 'Bread, white').tap();
}

/** The URL changes last. Until it has, the router's step back can cancel the next page load. */
export async function waitForSheetToClose(page) {
  await expect(getSheetCloseButton(page)).toHaveCount(0);
  await expect(page).not.toHaveURL(/\/(quick-add|serving-picker)/);
}

/** `expectedTexts` has a part of each row's text, newest entry first. */
export async function expectDay(page, totalText, expectedTexts) {
  await expect(page).toHaveURL((url) => url.pathname === '/');
  await expect(getRing(page)).toHaveAccessibleName(new RegExp(`^${totalText} sodium`));
  await expect(getEntryRows(page)).toHaveCount(expectedTexts.length);
  await expect(getEntryRows(page)).toContainText(expectedTexts);
}

/** Loads Today again, so that the result includes every write that has been queued. */
export async function expectStoredDay(page, totalText, expectedTexts) {
  await openPreview(page);
  await expectDay(page, totalText, expectedTexts);
}
