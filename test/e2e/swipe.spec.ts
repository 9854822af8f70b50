import { swipeFirstEntry } from '../../scripts/screenshots/steps';
import { addQuickEntry, expectDay, expectStoredDay } from './support/diary';
import { expect, test } from './support/fixtures';
import { dragFinger, getStableCenter } from './support/gestures';
import { getButton, getEntryRows, getHeading } from './support/locators';
import { openPreview } from './support/preview';

const LONG_SWIPE_PX = 160;
const SHORT_SWIPE_PX = 50;

const getSoupRow = (page) => getEntryRows(page).filter({ hasText: 'Soup' });

async function swipeSoupRow(page, distance) {
  await dragFinger(page, await getStableCenter(getSoupRow(page)), { x: -distance });
}

/** Swipes too little to delete, and waits until the row has sprung back. */
async function swipeSoupRowPartly(page) {
  const { x } = await getSoupRow(page).boundingBox();
  await swipeSoupRow(page, SHORT_SWIPE_PX);
  await expect.poll(async () => (await getSoupRow(page).boundingBox())?.x).toBe(x);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page);
  await addQuickEntry(page, 'Crackers', 120);
  await addQuickEntry(page, 'Soup', 480);
});

test('a swipe deletes the entry', async ({ page }) => {
  await swipeSoupRow(page, LONG_SWIPE_PX);

  await expectDay(page, '120 mg', ['Crackers']);
  await expectStoredDay(page, '120 mg', ['Crackers']);
});

test('Undo restores a swiped entry', async ({ page }) => {
  await swipeSoupRow(page, LONG_SWIPE_PX);
  await expect(page.getByText('Deleted Soup')).toBeVisible();
  await getButton(page, 'Undo').tap();

  await expectDay(page, '600 mg', ['Soup', 'Crackers']);
});

test('a short swipe deletes nothing', async ({ page }) => {
  await swipeSoupRowPartly(page);

  await expectStoredDay(page, '600 mg', ['Soup', 'Crackers']);
});

test('a swipe does not open the entry, and a later tap does', async ({ page }) => {
  await swipeSoupRowPartly(page);
  await expect(getHeading(page, 'Today')).toBeVisible();

  await getSoupRow(page).tap();
  await expect(getHeading(page, 'Edit entry')).toBeVisible();
});

test('a swipe with a mouse deletes the entry and does not open it', async ({ page }) => {
  await swipeFirstEntry(page);

  await expectDay(page, '120 mg', ['Crackers']);
});
