import { expectDay } from './support/diary';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';
import { openPreview } from './support/preview';

const FIELD_TEXTS = { 'Sodium in mg': '800', Name: 'Soup X', Serving: '1 bowl' };

// What a 320 × 568 phone shows above its keypad.
test.use({ viewport: { width: 320, height: 308 } });

/**
 * Sends wheel events until all of `control` is in view above Save. Playwright's own scrolling also
 * moves clipped views, which a finger cannot.
 */
async function scrollAboveSave(page, control) {
  const saveButton = getButton(page, 'Save');
  await expect(async () => {
    const box = await control.boundingBox();
    const saveBox = await saveButton.boundingBox();
    await page.mouse.move(saveBox.x, saveBox.y / 2);
    await page.mouse.wheel(0, box.y - saveBox.y / 2);
    expect(box.y + box.height).toBeLessThanOrEqual(saveBox.y);
    await expect(control).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass({ intervals: [50] });
}

test('with the keypad up, Quick Add reaches every field and one tap on Save adds the entry', async ({
  page,
}) => {
  await openPreview(page);
  await getButton(page, 'Quick add').tap();
  const saveFoodSwitch = page.getByRole('switch', { name: 'Also save as my food' });
  await scrollAboveSave(page, saveFoodSwitch);
  await saveFoodSwitch.tap();
  await scrollAboveSave(page, getButton(page, /^Date: /));

  for (const [name, text] of Object.entries(FIELD_TEXTS)) {
    await scrollAboveSave(page, getField(page, name));
    // Chromium reads quick taps at one position as a double tap, which leaves the field no caret.
    await getField(page, name).click();
    await page.keyboard.type(text);
    await expect(getField(page, name)).toHaveValue(text);
  }
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
  await getButton(page, 'Save').tap();

  await expectDay(page, '800 mg', [/Soup X.*1 bowl/]);
});
