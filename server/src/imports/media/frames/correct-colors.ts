import sharp, { type Matrix3x3, type Sharp } from 'sharp';

import type { Frame } from './select-frames.ts';

const VIDEO_BLACK_LEVEL = 16;
const VIDEO_WHITE_LEVEL = 235;
const LEVEL_GAIN = 255 / (VIDEO_WHITE_LEVEL - VIDEO_BLACK_LEVEL);

/** Corrects RGB that was computed from BT.709 luma and chroma with JPEG's BT.601 matrix. */
const BT709_CORRECTION: Matrix3x3 = [
  [1.0864, -0.0723, -0.0141],
  [0.0965, 0.8451, 0.0584],
  [-0.0141, -0.0277, 1.0418],
];

/** Opens a frame for display. Converting every snapshot's colours inside ffmpeg would be slow. */
export function correctColors({ jpeg, colorSpace }: Frame): Sharp {
  const image = sharp(jpeg).linear(LEVEL_GAIN, -VIDEO_BLACK_LEVEL * LEVEL_GAIN);
  return colorSpace === 'bt709' ? image.recomb(BT709_CORRECTION) : image;
}
