import { fillField, pressButton } from '../../scripts/screenshots/steps';
import { expectStoredDay, openWhiteBread, waitForSheetToClose } from './support/diary';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { openPreview } from './support/preview';

test('a double click on Save adds one entry and opens nothing else', async ({ page }) => {
  await openPreview(page);
  await pressButton('Quick add')(page);
  await fillField('Sodium in mg', '480')(page);

  await getButton(page, 'Save').dblclick();

  await waitForSheetToClose(page);
  await expect(getHeading(page, 'Today')).toBeVisible();
  await expectStoredDay(page, '480 mg', ['Quick add']);
});

test('a double click on an amount adds one entry and opens nothing else', async ({ page }) => {
  await openPreview(page, '/search');
  await openWhiteBread(page);

  await getButton(page, '1 serving, 126 mg').dblclick();

  await waitForSheetToClose(page);
  await expect(getHeading(page, 'Add food')).toBeVisible();
  await expectStoredDay(page, '126 mg', ['Bread, white']);
});
