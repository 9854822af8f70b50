import type { BrowserContextOptions, Page } from '@playwright/test';

import { SCENES } from '../../../scripts/screenshots/scenes';
import { START_TIME, TIME_ZONE } from '../../../scripts/support/previewClock';

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: TIME_ZONE,
  hasTouch: true,
} satisfies BrowserContextOptions;

/** Adds the start time and `params` to `url`, which is relative to the preview. */
function getPreviewUrl(url: string, params: Record<string, string> = {}) {
  const [pathname, query] = url.split('?');
  const searchParams = new URLSearchParams({
    now: START_TIME,
    ...Object.fromEntries(new URLSearchParams(query)),
    ...params,
  });
  return `${pathname}?${searchParams}`;
}

export async function openPreview(page: Page, url = '/', params?: Record<string, string>) {
  await page.goto(getPreviewUrl(url, params));
  await page.getByRole('heading').first().waitFor();
}

/** Opens one of the screenshot script's scenes. `params` overrides its URL parameters. */
export async function openScene(page: Page, sceneName: string, params?: Record<string, string>) {
  const scene = SCENES[sceneName];
  if (!scene) throw new Error(`sceneName=${sceneName} is not a key of SCENES`);
  await openPreview(page, scene.url, params);
  await scene.prepare?.(page);
}
