import { expect, test } from './support/fixtures';
import { openPreview } from './support/preview';
import { scrollUntilMounted } from './support/scrolling';

test('a tap on a point of the chart shows the average of its week', async ({ page }) => {
  await openPreview(page, '/trends?demo=under');
  const chart = page.getByRole('slider');
  await expect(chart).toHaveAttribute('aria-valuetext', /^This week/);
  const weekLabel = await page.getByLabel(/^Nov 2 – 8, 2026, /).getAttribute('aria-label');
  const [, averageText] = weekLabel.match(/average ([\d,]+ mg)/);

  // The first of the 12 points is the week of October 19.
  const point = await chart.locator('circle').nth(2).boundingBox();
  await page.touchscreen.tap(point.x + point.width / 2, point.y + point.height / 2);

  const heading = 'Average per logged day, Nov 2 – 8, 2026';
  await expect(page.getByText(heading)).toBeVisible();
  await expect(chart).toHaveAttribute('aria-valuetext', `${heading}: ${averageText}`);
});

test('Trends loads older weeks as its list scrolls', async ({ page }) => {
  await openPreview(page, '/trends?demo=ten-years');
  await expect(page.getByRole('slider')).toBeVisible();
  // A page has 26 weeks, so the weeks of 2024 and earlier are several pages back.
  const oldWeeks = page.getByLabel(/, 20(1\d|2[0-4]), average .* 7 of 7 days logged/);
  await expect(oldWeeks).toHaveCount(0);

  await scrollUntilMounted(page, oldWeeks.first());

  await expect(oldWeeks.first()).toContainText('7/7 days');
});
