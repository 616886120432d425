// Renders each file of images/ to src/assets/references/ as WebP.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, 'images');
const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../src/assets');
const FONT_NAMES = ['Manrope-ExtraBold', 'JetBrainsMono-Bold'];
const PIXEL_SCALE = 3;
const WEBP_QUALITY = 88;

async function buildFontFace(fontName: string): Promise<string> {
  const fontPath = path.join(ASSET_DIRECTORY, 'fonts', `${fontName}.ttf`);
  const url = `data:font/ttf;base64,${await readFile(fontPath, 'base64')}`;
  return `@font-face { font-family: ${fontName}; src: url(${url}); }`;
}

const fontFaces = await Promise.all(FONT_NAMES.map(buildFontFace));
const sharedSvg = await readFile(
  path.join(import.meta.dirname, 'shared.svg'),
  'utf8',
);
const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
const page = await browser.newPage();
const devToolsSession = await page.context().newCDPSession(page);

for (const fileName of await readdir(SOURCE_DIRECTORY)) {
  const svg = await readFile(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  await page.setContent(
    `<style>${fontFaces.join('')}</style>${sharedSvg}${svg}`,
  );
  await page.evaluate(() => document.fonts.ready);
  const bounds = await page.locator('svg').last().boundingBox();
  const { data } = await devToolsSession.send('Page.captureScreenshot', {
    format: 'webp',
    quality: WEBP_QUALITY,
    clip: { ...bounds!, scale: PIXEL_SCALE },
  });
  const outputName = `${path.parse(fileName).name}.webp`;
  const outputPath = path.join(ASSET_DIRECTORY, 'references', outputName);
  await writeFile(outputPath, data, 'base64');
}
await browser.close();
