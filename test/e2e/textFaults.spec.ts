import { expect, test } from './support/fixtures';
import { findTextFaults } from './support/textFaults';

test('the layout check reports each kind of text fault', async ({ page }) => {
  await page.setContent(`
    <p>Intact</p>
    <p style="width: 20px; overflow: hidden">Narrow</p>
    <p style="height: 5px; overflow: hidden">Short</p>
    <p style="width: 30px; overflow-wrap: anywhere">12,345</p>
    <p aria-label="Control" style="width: 20px">Outside</p>
    <p style="height: 0; margin: 0">Lower</p><p style="margin: 0">Upper</p>
  `);

  expect(await page.evaluate(findTextFaults)).toEqual([
    '"Narrow" in "Narrow" overflows horizontally',
    '"Short" in "Short" overflows vertically',
    '"12,345" in "12,345" is broken across lines',
    '"Outside" in "Outside" overflows horizontally',
    '"Lower" in "Lower" overlaps "Upper"',
  ]);
});
