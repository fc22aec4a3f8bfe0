import { randomUUID } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';

import type { Picture } from '../pictures/pictures.ts';
import { correctColors, type Frame } from './media/index.ts';

const MAX_SIDE_PIXELS = 960;
const MAX_INPUT_PIXELS = 4096 * 4096;
const WEBP_QUALITY = 75;

function encodeSmallCopy(image: Sharp): Promise<Buffer> {
  return image
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}

/** Makes the copy of a downloaded image that is stored. */
export async function encodePicture(image: Buffer): Promise<Buffer> {
  return encodeSmallCopy(sharp(image, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true }));
}

/** Makes the copy of a frame that is stored. */
export async function encodeFramePicture(frame: Frame): Promise<Buffer> {
  return encodeSmallCopy(correctColors(frame));
}

/** Gives an encoded picture a new id. */
export function createPicture(data: Buffer): Picture {
  return { id: randomUUID(), contentType: 'image/webp', data };
}
