import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';
import { openPreview } from './support/preview';
import { scrollUntilMounted } from './support/scrolling';

const MAX_MOUNTED_MONTH_COUNT = 20;

test('History scrolls to the first month of ten years with few months mounted', async ({
  page,
}) => {
  await openPreview(page, '/history?demo=ten-years');
  const monthHeadings = page.getByRole('heading', { name: /^\w+ \d{4}$/ });

  await scrollUntilMounted(page, getHeading(page, 'January 2017'));

  await expect(getButton(page, /January 20, 2017, [\d,]+ mg/)).toBeVisible();
  await expect(monthHeadings.last()).toHaveText('January 2017');
  expect(await monthHeadings.count()).toBeLessThanOrEqual(MAX_MOUNTED_MONTH_COUNT);
});
