import { fillField, pressButton, searchFoods } from '../../scripts/screenshots/steps';
import { expectStoredDay, openWhiteBread, waitForSheetToClose } from './support/diary';
import { expect, test } from './support/fixtures';
import { getStableCenter, waitForDoubleTapWindow } from './support/gestures';
import { getButton, getEntryRows, getField, getFoodRows, getHeading } from './support/locators';
import { openPreview } from './support/preview';

const SECOND_TAP_DELAY_SECONDS = 0.3;
/** `clock.pauseAt` throws if its time has passed when the call reaches the page. */
const PAUSE_OFFSET_MS = 60_000;

/** The events carry their own timestamps, so the interval does not depend on the machine's load. */
async function tapTwice(page, control, revealedControl, secondPoint) {
  const point = await getStableCenter(control);
  await waitForDoubleTapWindow(page);
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() / 1000;
  async function tapAt({ x, y }, timestamp) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x,
        y,
        timestamp,
        button: 'left',
        clickCount: 1,
      });
    }
  }
  await tapAt(point, startTime);
  await revealedControl.click({ trial: true });
  await tapAt(secondPoint ?? point, startTime + SECOND_TAP_DELAY_SECONDS);
  await waitForDoubleTapWindow(page);
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test.describe(`with reduced motion set to ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test('a double tap on "Delete entry" deletes one entry and adds none', async ({ page }) => {
      await openPreview(page, '/?demo=under');
      await getEntryRows(page).first().tap();

      await tapTwice(page, getButton(page, 'Delete entry'), getButton(page, 'Add food'));

      await expect(getEntryRows(page)).toHaveCount(4);
      // A retrying assertion would pass as soon as the toast timed out.
      expect(await page.getByText(/^Added/).count()).toBe(0);
    });

    test('a double tap on a low search row logs nothing', async ({ page }) => {
      await openPreview(page, '/search');
      await searchFoods('bread')(page);

      await tapTwice(page, getFoodRows(page).nth(6), getButton(page, /^1 serving/));

      await expect(getButton(page, /^1 serving/)).toBeEnabled();
      await expectStoredDay(page, '0 mg', []);
    });

    test('a double tap on Quick add leaves its sheet open and untouched', async ({ page }) => {
      await openPreview(page);

      await tapTwice(page, getButton(page, 'Quick add'), getButton(page, 'Save'));

      await expect(getField(page, 'Sodium in mg')).toBeVisible();
      await expect(page.getByRole('alert')).toHaveCount(0);
    });

    test("a double tap on the Food Editor's Save logs nothing", async ({ page }) => {
      await openPreview(page, '/food/new?name=Miso&next=log');
      await fillField('Serving', '1 cup')(page);
      await fillField('Sodium in mg', '640')(page);

      await tapTwice(page, getButton(page, 'Save'), getButton(page, /^1 serving/));

      await expectStoredDay(page, '0 mg', []);
    });

    test('a double tap on Back closes one screen', async ({ page }) => {
      await openPreview(page, '/day/2027-01-05');
      await getButton(page, 'Add food').tap();
      await expect(getHeading(page, 'Add food')).toBeVisible();

      await tapTwice(page, getButton(page, 'Back'), getButton(page, 'Previous day'));

      await expect(getHeading(page, 'Jan 5')).toBeVisible();
    });
  });
}

test("a double tap on a row's add button logs one food", async ({ page }) => {
  await openPreview(page, '/search');
  await searchFoods('white bread')(page);

  await tapTwice(page, getButton(page, 'Add 126 mg: Bread, white'), getButton(page, 'Undo'));

  await expectStoredDay(page, '126 mg', ['Bread, white']);
});

test.describe('a tap on the field that a tap on a food revealed', () => {
  /** The page's clock is paused, so the interval does not depend on the machine's load. */
  async function tapFoodAndField(page, intervalMs) {
    await openPreview(page, '/my-foods?demo=at-least');
    const { x, y } = await getStableCenter(getButton(page, /^Mom's lentil soup/));
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
    await page.touchscreen.tap(x, y);
    await getField(page, 'Serving').waitFor();
    await page.clock.runFor(intervalMs);
    await page.touchscreen.tap(x, y);
  }

  test('does not focus it after 300 ms', async ({ page }) => {
    await tapFoodAndField(page, 300);

    await expect(getField(page, 'Serving')).not.toBeFocused();
  });

  test('focuses it after 500 ms', async ({ page }) => {
    await tapFoodAndField(page, 500);

    await expect(getField(page, 'Serving')).toBeFocused();
  });
});

test('a second tap elsewhere is not delayed', async ({ page }) => {
  await openPreview(page);

  await tapTwice(page, getButton(page, 'Add food'), getButton(page, 'Back'), { x: 26, y: 30 });

  await expect(getHeading(page, 'Today')).toBeVisible();
});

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
