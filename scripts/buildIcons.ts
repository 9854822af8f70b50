import { chromium, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { getChromiumLaunchOptions } from './support/chromium';

interface IconVariant {
  fileName: string;
  /** Classes that the style sheet in icon.svg defines. */
  className: string;
  viewBox: string;
}

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const IMAGE_SIZE_PX = 1024;

const ICON_VIEW_BOX = '0 0 1024 1024';
/** A launcher shows the middle 72 dp of 108. The ring is then 54 dp wide, in a 66 dp safe zone. */
const ADAPTIVE_VIEW_BOX = '-256 -256 1536 1536';

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', className: '', viewBox: ICON_VIEW_BOX },
  { fileName: 'adaptive-icon-background.png', className: 'no-mark', viewBox: ADAPTIVE_VIEW_BOX },
  {
    fileName: 'adaptive-icon-foreground.png',
    className: 'no-background',
    viewBox: ADAPTIVE_VIEW_BOX,
  },
  {
    fileName: 'adaptive-icon-monochrome.png',
    className: 'no-background monochrome',
    viewBox: ADAPTIVE_VIEW_BOX,
  },
  { fileName: 'splash-dark.png', className: 'no-background', viewBox: ICON_VIEW_BOX },
  { fileName: 'splash-light.png', className: 'no-background light', viewBox: ICON_VIEW_BOX },
];

async function renderVariant(page: Page, variant: IconVariant): Promise<void> {
  await page.locator('svg').evaluate((svg, { className, viewBox }) => {
    svg.setAttribute('class', className);
    svg.setAttribute('viewBox', viewBox);
  }, variant);
  // Chromium writes no alpha channel for a fully opaque image, as the App Store requires of icon.png.
  await page.screenshot({
    path: path.join(ASSET_DIRECTORY, variant.fileName),
    omitBackground: true,
  });
}

async function buildIcons(): Promise<void> {
  const svgSource = await readFile(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    await page.setContent(`<body style="margin: 0">${svgSource}</body>`);
    for (const variant of VARIANTS) {
      await renderVariant(page, variant);
      console.log(`Wrote assets/${variant.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
