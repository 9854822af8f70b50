import type { Page } from '@playwright/test';

export type Step = (page: Page) => Promise<unknown>;

export const ENTRY_ROW_NAME = / mg, .*[AP]M$/;
/** A sheet has opened by then, and its content can scroll. */
const SCROLL_DELAY_MS = 500;
/** Lies on the scrolling content of every screen size. */
const SCROLL_POINT = { x: 160, y: 280 };

export function runSteps(...steps: Step[]): Step {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

export function pressButton(name: string | RegExp): Step {
  return (page) => page.getByRole('button', { name, exact: true }).first().click();
}

export function pressRadio(name: string): Step {
  return (page) => page.getByRole('radio', { name, exact: true }).click();
}

export function pressSwitch(name: string): Step {
  return (page) => page.getByRole('switch', { name, exact: true }).click();
}

export function fillField(name: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function searchFoods(text: string): Step {
  return async (page) => {
    const emptyFieldHeading = page
      .getByRole('heading', { name: /^(Recent|Common foods)$/ })
      .first();
    await emptyFieldHeading.waitFor();
    await page.getByRole('searchbox').fill(text);
    await emptyFieldHeading.waitFor({ state: 'detached' });
  };
}

export function scrollBy(distance: number): Step {
  return async (page) => {
    await page.waitForTimeout(SCROLL_DELAY_MS);
    await page.mouse.move(SCROLL_POINT.x, SCROLL_POINT.y);
    await page.mouse.wheel(0, distance);
  };
}

export function chooseBackupFile(filePath: string): Step {
  return async (page) => {
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      pressButton('Restore')(page),
    ]);
    await fileChooser.setFiles(filePath);
  };
}

export async function swipeFirstEntry(page: Page): Promise<void> {
  const row = page.getByRole('button', { name: ENTRY_ROW_NAME }).first();
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = await row.boundingBox();
  if (!box) throw new Error('The first entry row has no bounding box');
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 20, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 20, y, { steps: 12 });
  await page.mouse.up();
}

export function waitForText(text: string): Step {
  return (page) => page.getByText(text).first().waitFor();
}
