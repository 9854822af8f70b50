import { expect, test } from './support/fixtures';
import { getButton, getLogAgainChips } from './support/locators';
import { openPreview } from './support/preview';

const SIZES = [
  { width: 390, height: 844, fontScale: '1.35' },
  { width: 360, height: 640, fontScale: '1' },
  { width: 320, height: 568, fontScale: '2' },
];

/** Runs in the page. Returns the labels of the controls whose visible part the toast overlaps. */
function listCoveredControls(undoButton) {
  const toast = undoButton.parentElement.getBoundingClientRect();
  const points = [];
  for (let x = toast.left + 1; x < toast.right; x += 8) {
    for (let y = toast.top + 1; y < toast.bottom; y += 8) points.push([x, y]);
  }
  const controls = points
    .flatMap(([x, y]) => document.elementsFromPoint(x, y))
    .filter((element) => element.matches('button') && element !== undoButton);
  return [...new Set(controls.map((control) => control.ariaLabel))];
}

for (const { fontScale, ...viewport } of SIZES) {
  for (const url of ['/', '/day/2027-01-05']) {
    test(`on ${url} at ${viewport.width} pt and text size ${fontScale}, a toast covers no control`, async ({
      page,
    }) => {
      await page.setViewportSize(viewport);
      await openPreview(page, url, { demo: 'under', fontScale });

      await getLogAgainChips(page).first().tap();

      expect(await getButton(page, 'Undo').evaluate(listCoveredControls)).toEqual([]);
    });
  }
}

test('a toast on Today does not move the next chip', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openPreview(page, '/?demo=under');
  const chips = getLogAgainChips(page);
  await chips.first().tap({ trial: true });
  const initialBox = await chips.nth(1).boundingBox();

  await chips.first().tap();
  await expect(getButton(page, 'Undo')).toBeVisible();

  expect(await chips.nth(1).boundingBox()).toEqual(initialBox);
});
