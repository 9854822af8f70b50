import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Taps `button` and returns the download that stands in for the share sheet. */
export async function downloadFile(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.tap()]);
  const filePath = await download.path();
  return {
    fileName: download.suggestedFilename(),
    filePath,
    text: await readFile(filePath, 'utf8'),
  };
}
