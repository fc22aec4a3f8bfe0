import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { applyFilter, buildSvg } from './svg.ts';

const FONT_PATH = fileURLToPath(
  import.meta.resolve('@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf'),
);
/** The label lies wholly inside a square crop of the frame, and wholly outside a 4:3 one. */
const LABEL_CENTER_Y = -314;
const LABEL_HEIGHT = 68;
const LABEL_PADDING = 26;

async function drawLabel(text: string): Promise<string> {
  const markup = `<span foreground="#33200f">${text}</span>`;
  const { data, info } = await sharp({
    text: { text: markup, font: 'Nunito ExtraBold 38', fontfile: FONT_PATH, rgba: true },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const background = `<rect x="${-width / 2 - LABEL_PADDING}" y="${LABEL_CENTER_Y - LABEL_HEIGHT / 2}"
    width="${width + 2 * LABEL_PADDING}" height="${LABEL_HEIGHT}" rx="20" fill="#ffffff"/>`;
  return `${applyFilter('shadow', background)}<image x="${-width / 2}" y="${LABEL_CENTER_Y - height / 2}"
    width="${width}" height="${height}" href="data:image/png;base64,${data.toString('base64')}"/>`;
}

/** Renders a scene, with its on-screen text, as a PNG. */
export async function renderScene(shapes: string[], text: string | undefined): Promise<Buffer> {
  const label = text ? await drawLabel(text) : '';
  return sharp(Buffer.from(buildSvg([...shapes, label])))
    .png()
    .toBuffer();
}
