import { pressButton, pressSwitch } from '../../scripts/screenshots/steps';
import { expectDay, expectStoredDay, openWhiteBread, waitForSheetToClose } from './support/diary';
import { expect, test } from './support/fixtures';
import { dragFinger, getStableCenter } from './support/gestures';
import { getButton, getField, getHeading } from './support/locators';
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

test.describe('on a small phone with its keypad up', () => {
  test.use({ viewport: { width: 320, height: 308 } });

  test('Quick Add reaches every field, and the first tap on Save counts', async ({ page }) => {
    await openPreview(page);
    await pressButton('Quick add')(page);
    await pressSwitch('Also save as my food')(page);

    const fieldTexts = { 'Sodium in mg': '800', Name: 'Soup X', Serving: '1 bowl' };
    for (const [name, text] of Object.entries(fieldTexts)) {
      await getField(page, name).tap();
      await expect(getField(page, name)).toBeFocused();
      await page.keyboard.type(text);
      await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
    }
    await getButton(page, /^Date: /).tap({ trial: true });
    await getButton(page, /^Time: /).tap({ trial: true });
    await getButton(page, 'Save').tap();

    await expectDay(page, '800 mg', [/Soup X.*1 bowl/]);
  });
});
