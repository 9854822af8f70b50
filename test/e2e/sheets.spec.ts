import { pressButton } from '../../scripts/screenshots/steps';
import { expectStoredDay, openWhiteBread, waitForSheetToClose } from './support/diary';
import { expect, test } from './support/fixtures';
import { dragFinger, getStableCenter } from './support/gestures';
import { getButton, getHeading } from './support/locators';
import { openPreview } from './support/preview';

/** Each function opens a sheet and returns the centre of its title. */
const SHEET_OPENERS = {
  async 'the Serving Picker'(page) {
    await pressButton('Add food')(page);
    await openWhiteBread(page);
    return getStableCenter(getHeading(page, 'Bread, white'));
  },
  async 'Quick Add'(page) {
    await pressButton('Quick add')(page);
    return getStableCenter(getHeading(page, 'Quick add'));
  },
};

for (const [sheetName, openSheet] of Object.entries(SHEET_OPENERS)) {
  test(`dragging ${sheetName} down closes it and adds nothing`, async ({ page }) => {
    await openPreview(page);
    const titleCenter = await openSheet(page);

    await dragFinger(page, titleCenter, { y: page.viewportSize().height - titleCenter.y - 10 });

    await waitForSheetToClose(page);
    await expectStoredDay(page, '0 mg', []);
  });

  test(`tapping above ${sheetName} closes it and adds nothing`, async ({ page }) => {
    await openPreview(page);
    const titleCenter = await openSheet(page);

    await page.touchscreen.tap(titleCenter.x, titleCenter.y - 100);

    await waitForSheetToClose(page);
    await expectStoredDay(page, '0 mg', []);
  });
}

test('Quick Add shows all of its controls without scrolling on a regular phone', async ({
  page,
}) => {
  await openPreview(page);
  await SHEET_OPENERS['Quick Add'](page);

  const saveFoodSwitch = page.getByRole('switch', { name: 'Also save as my food' });
  await expect(saveFoodSwitch).toBeInViewport({ ratio: 1 });
  const switchBox = await saveFoodSwitch.boundingBox();
  const saveBox = await getButton(page, 'Save').boundingBox();
  expect(switchBox.y + switchBox.height).toBeLessThanOrEqual(saveBox.y);
});
