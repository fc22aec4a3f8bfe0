import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { Picture } from '../pictures/pictures.ts';

const MAX_SIDE_PIXELS = 960;
const MAX_INPUT_PIXELS = 4096 * 4096;
const WEBP_QUALITY = 75;

/** Makes the small copy of a frame or thumbnail that is stored. */
export async function encodePicture(image: Buffer): Promise<Buffer> {
  return sharp(image, { limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true })
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}

/** Gives the output of `encodePicture` a new id. */
export function createPicture(data: Buffer): Picture {
  return { id: randomUUID(), contentType: 'image/webp', data };
}
