import { chromium, type Browser } from '@playwright/test';
import path from 'node:path';

import { SCENES, type Scene } from './screenshots/scenes';
import { getChromiumLaunchOptions } from './support/chromium';
import { START_TIME, TIME_ZONE } from './support/previewClock';
import { startPreviewServer } from './support/previewServer';

const ANIMATION_WAIT_MS = 400;

/** An iPhone 14 and a first-generation iPhone SE, each with its safe-area insets. */
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const VARIANTS = [
  { name: '390-dark', phone: REGULAR_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '390-light', phone: REGULAR_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: '320-dark', phone: SMALL_PHONE, colorScheme: 'dark', fontScale: 1 },
  { name: '320-light', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 1 },
  { name: '320-large-text', phone: SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
] as const;

type Variant = (typeof VARIANTS)[number];

async function captureScene(
  browser: Browser,
  baseUrl: string,
  scene: Scene,
  variant: Variant,
  filePath: string,
) {
  const context = await browser.newContext({
    viewport: variant.phone.viewport,
    deviceScaleFactor: 2,
    colorScheme: variant.colorScheme,
    reducedMotion: 'reduce',
    locale: 'en-US',
    timezoneId: TIME_ZONE,
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.phone.insets });

  const url = new URL(scene.url, baseUrl);
  url.searchParams.set('now', START_TIME);
  url.searchParams.set('fontScale', String(variant.fontScale));
  await page.goto(url.href);
  await page.getByRole('heading').first().waitFor();
  await scene.prepare?.(page);
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  if (!scene.isLoading) await page.getByLabel('Loading').first().waitFor({ state: 'detached' });
  await page.waitForTimeout(ANIMATION_WAIT_MS);
  await page.screenshot({ path: filePath });
  await context.close();
}

async function captureScreenshots(outputDirectory: string, filePattern: RegExp) {
  const server = await startPreviewServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const [sceneName, scene] of Object.entries(SCENES)) {
      const captures = VARIANTS.map(async (variant) => {
        const fileName = `${sceneName}.${variant.name}.png`;
        if (!filePattern.test(fileName)) return;
        await captureScene(
          browser,
          server.url,
          scene,
          variant,
          path.join(outputDirectory, fileName),
        );
        console.log(fileName);
      });
      await Promise.all(captures);
    }
  } finally {
    await browser.close();
    server.stop();
  }
}

const [outputDirectory, filePattern = ''] = process.argv.slice(2);
if (outputDirectory === undefined) {
  console.error('Usage: npm run screenshots -- <output_directory> [file_name_pattern]');
  process.exit(2);
}
void captureScreenshots(outputDirectory, new RegExp(filePattern));
