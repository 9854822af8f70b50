import { expect } from './fixtures';

const SCROLL_TIMEOUT_MS = 60_000;
const WHEEL_STEP_PX = 5_000;

/** Sends wheel events at the viewport centre until a virtualized list has mounted `locator`. */
export async function scrollUntilMounted(page, locator) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, WHEEL_STEP_PX);
    await expect(locator).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: SCROLL_TIMEOUT_MS });
}
