import { expect } from './fixtures';

/** Turns the wheel over the middle of the screen until `locator` is in view. */
export async function scrollUntilInView(page, locator, { stepPx = 5_000 } = {}) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, stepPx);
    await expect(locator).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}
