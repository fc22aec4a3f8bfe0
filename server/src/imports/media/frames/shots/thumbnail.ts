import type { GrayImage } from '../gray-image.ts';

/** About 22 by 40 pixels: coarse enough to ignore text, noise and camera shake. */
const THUMBNAIL_PIXELS = 900;
/** Averaging every fourth pixel of every fourth row is accurate enough. */
const READ_STRIDE = 4;
/** Added to variances, so that two featureless images count as alike. */
const VARIANCE_FLOOR = 4;

export interface Shift {
  x: number;
  y: number;
}

export function createThumbnail(sample: GrayImage): GrayImage {
  const blockSize = Math.ceil(Math.sqrt(sample.pixels.length / THUMBNAIL_PIXELS));
  const width = Math.max(1, Math.floor(sample.width / blockSize));
  const height = Math.max(1, Math.floor(sample.height / blockSize));
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = averageBlock(sample, x * blockSize, y * blockSize, blockSize);
    }
  }
  return { width, height, pixels };
}

function averageBlock(
  { pixels, width }: GrayImage,
  left: number,
  top: number,
  size: number,
): number {
  let sum = 0;
  let count = 0;
  for (let y = top; y < top + size; y += READ_STRIDE) {
    for (let x = left; x < left + size; x += READ_STRIDE) {
      sum += pixels[y * width + x] ?? 0;
      count++;
    }
  }
  return sum / count;
}

/**
 * Returns the correlation of `first` with `second` moved by `shift`: 1 for the same picture at
 * any exposure, and about 0 for unrelated pictures.
 */
export function correlateThumbnails(first: GrayImage, second: GrayImage, shift: Shift): number {
  const { width, height } = first;
  let count = 0;
  let firstSum = 0;
  let secondSum = 0;
  let firstSquareSum = 0;
  let secondSquareSum = 0;
  let productSum = 0;
  for (let y = Math.max(0, -shift.y); y < Math.min(height, height - shift.y); y++) {
    for (let x = Math.max(0, -shift.x); x < Math.min(width, width - shift.x); x++) {
      const firstLuma = first.pixels[y * width + x] ?? 0;
      const secondLuma = second.pixels[(y + shift.y) * width + x + shift.x] ?? 0;
      count++;
      firstSum += firstLuma;
      secondSum += secondLuma;
      firstSquareSum += firstLuma * firstLuma;
      secondSquareSum += secondLuma * secondLuma;
      productSum += firstLuma * secondLuma;
    }
  }
  // Pictures that overlap by less than half show mostly different things.
  if (2 * count < width * height) return 0;
  const getCovariance = (products: number, leftSum: number, rightSum: number): number =>
    products / count - (leftSum / count) * (rightSum / count) + VARIANCE_FLOOR;
  const firstVariance = getCovariance(firstSquareSum, firstSum, firstSum);
  const secondVariance = getCovariance(secondSquareSum, secondSum, secondSum);
  return getCovariance(productSum, firstSum, secondSum) / Math.sqrt(firstVariance * secondVariance);
}
