// Renders every icon and the splash image from mark.svg: npx tsx dev/scripts/render-brand-assets.ts
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { PALETTES } from '../../mobile/src/shared/design/palettes.ts';

const BRAND_DIRECTORY = new URL('../../mobile/assets/brand/', import.meta.url);
const SVG_DENSITY_DPI = 300;

interface BrandAsset {
  fileName: string;
  sizePx: number;
  /** The mark's width as a fraction of `sizePx`. */
  markScale: number;
  background?: string;
  /** Android tints monochrome and notification icons, and reads only their alpha channel. */
  isSilhouette?: boolean;
}

/** Android masks an adaptive icon to a circle that can be as small as 61% of its width. */
const ADAPTIVE_MARK_SCALE = 0.56;

const ASSETS: BrandAsset[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.8, background: PALETTES.warm.light.tint },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 1024,
    markScale: ADAPTIVE_MARK_SCALE,
    isSilhouette: true,
  },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 1, isSilhouette: true },
  { fileName: 'splash.png', sizePx: 1024, markScale: 0.85 },
  { fileName: 'favicon.png', sizePx: 64, markScale: 1 },
  { fileName: 'mark.png', sizePx: 512, markScale: 1 },
];

function getAssetPath(fileName: string): string {
  return fileURLToPath(new URL(fileName, BRAND_DIRECTORY));
}

function renderMark(sizePx: number, stylesheet?: string): Promise<Buffer> {
  return sharp(getAssetPath('mark.svg'), { density: SVG_DENSITY_DPI, svg: { stylesheet } })
    .resize(sizePx)
    .png()
    .toBuffer();
}

/** Returns the mark in white, with the seeds cut out. */
async function renderSilhouette(sizePx: number): Promise<Buffer> {
  const mark = await renderMark(sizePx);
  const seeds = await renderMark(sizePx, 'svg > :not(#seeds) { display: none }');
  return sharp({ create: { width: sizePx, height: sizePx, channels: 4, background: 'white' } })
    .composite([
      { input: mark, blend: 'dest-in' },
      { input: seeds, blend: 'dest-out' },
    ])
    .png()
    .toBuffer();
}

async function writeAsset(asset: BrandAsset): Promise<void> {
  const { fileName, sizePx, markScale, background, isSilhouette } = asset;
  const markSizePx = Math.round(sizePx * markScale);
  const mark = await (isSilhouette ? renderSilhouette(markSizePx) : renderMark(markSizePx));
  const image = sharp({
    create: { width: sizePx, height: sizePx, channels: 4, background: background ?? 'transparent' },
  }).composite([{ input: mark }]);
  // The App Store refuses an icon that has an alpha channel.
  if (background) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(getAssetPath(fileName));
}

await Promise.all(ASSETS.map(writeAsset));
