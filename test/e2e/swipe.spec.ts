import { swipeFirstEntry } from '../../scripts/screenshots/steps';
import { addQuickEntry, expectDay, expectStoredDay } from './support/diary';
import { expect, test } from './support/fixtures';
import { dragFinger, getStableCenter } from './support/gestures';
import { getButton, getEntryRows, getHeading } from './support/locators';
import { openPreview } from './support/preview';

const LONG_SWIPE_PX = 160;
const SHORT_SWIPE_PX = 50;
const FLICK_OPTIONS = { restSeconds: 0, frameSeconds: 0.002 };

const getSoupRow = (page) => getEntryRows(page).filter({ hasText: 'Soup' });

async function swipeSoupRow(page, distance) {
  await dragFinger(page, await getStableCenter(getSoupRow(page)), { x: -distance });
}

/** Drags the row by `offset`, and waits until it has returned to its initial position. */
async function dragSoupRowAndWait(page, offset, options = {}) {
  const center = await getStableCenter(getSoupRow(page));
  const { x } = await getSoupRow(page).boundingBox();
  await dragFinger(page, center, offset, options);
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

for (const [gestureName, offset, options] of [
  ['a short swipe', { x: -SHORT_SWIPE_PX }, {}],
  ['a flick that moves the row', { x: -SHORT_SWIPE_PX }, FLICK_OPTIONS],
  ['a diagonal drag', { x: -LONG_SWIPE_PX, y: -110 }, {}],
  ['a cancelled swipe', { x: -LONG_SWIPE_PX }, { endType: 'touchCancel' }],
] as const) {
  test(`${gestureName} deletes nothing`, async ({ page }) => {
    await dragSoupRowAndWait(page, offset, options);

    await expectStoredDay(page, '600 mg', ['Soup', 'Crackers']);
  });
}

// Chromium treats this distance as a tap, so the row does not move and the entry may open.
test('a 15 pt flick deletes nothing', async ({ page }) => {
  await dragFinger(page, await getStableCenter(getSoupRow(page)), { x: -15 }, FLICK_OPTIONS);

  await expectStoredDay(page, '600 mg', ['Soup', 'Crackers']);
});

test('a swipe does not open the entry, and a later tap does', async ({ page }) => {
  await dragSoupRowAndWait(page, { x: -SHORT_SWIPE_PX });
  await expect(getHeading(page, 'Today')).toBeVisible();

  await getSoupRow(page).tap();
  await expect(getHeading(page, 'Edit entry')).toBeVisible();
});

test('a swipe with a mouse deletes the entry and does not open it', async ({ page }) => {
  await swipeFirstEntry(page);

  await expectDay(page, '120 mg', ['Crackers']);
});
