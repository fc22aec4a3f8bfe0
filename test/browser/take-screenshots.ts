// Retakes the README's screenshots. With --output, it captures every screen there instead:
//   npm run screenshots -- --output /tmp/screens --language de --width 320 --mode dark
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { TYPING_PACING } from '../../dev/server/model/index.ts';
import { findChromium } from '../support/chromium.ts';
import { exportPreview, startPreviewStack } from '../support/preview-stack.ts';
import { Phone, PHONE_CONTEXT_OPTIONS } from './support/phone.ts';
import { TOURS } from './support/tours.ts';

const README_DIRECTORY = 'docs/screenshots';
const README_SCREENS = ['my-recipes', 'imported-draft', 'recipe', 'cook-mode'];
const ANIMATION_DURATION_MS = 900;

const { values: options } = parseArgs({
  options: {
    output: { type: 'string' },
    tour: { type: 'string', multiple: true, default: Object.keys(TOURS) },
    language: { type: 'string', default: 'en' },
    mode: { type: 'string', default: 'light' },
    width: { type: 'string', default: String(PHONE_CONTEXT_OPTIONS.viewport.width) },
    height: { type: 'string', default: String(PHONE_CONTEXT_OPTIONS.viewport.height) },
  },
});
const outputDirectory = options.output ?? README_DIRECTORY;

async function captureScreen(phone, screenName) {
  if (!options.output && !README_SCREENS.includes(screenName)) return;
  await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
  await sharp(await phone.app.screenshot())
    .webp({ quality: 85 })
    .toFile(join(outputDirectory, `${screenName}.webp`));
}

await mkdir(outputDirectory, { recursive: true });
await exportPreview();
const stack = await startPreviewStack({ pacing: TYPING_PACING });
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const tourName of options.tour) {
    const page = await browser.newPage({
      viewport: { width: Number(options.width), height: Number(options.height) },
      deviceScaleFactor: 2,
      locale: options.language,
      colorScheme: options.mode,
    });
    const phone = new Phone(page, stack, options.language);
    await phone.open();
    await TOURS[tourName](phone, (screenName) => captureScreen(phone, screenName));
    await page.close();
  }
} finally {
  await browser.close();
  await stack.close();
}
