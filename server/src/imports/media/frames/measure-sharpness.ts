import type { GrayImage } from './gray-image.ts';

/** A prime, so that the pixels read do not line up in columns. */
const READ_STRIDE = 19;

/** Returns the root mean square gradient. Motion blur, fades and dissolves all lower it. */
export function measureSharpness({ pixels, width }: GrayImage): number {
  const readCount = pixels.length / READ_STRIDE;
  let squareSum = 0;
  for (let index = width; index < pixels.length; index += READ_STRIDE) {
    const luma = pixels[index] ?? 0;
    const horizontal = luma - (pixels[index - 1] ?? 0);
    const vertical = luma - (pixels[index - width] ?? 0);
    squareSum += horizontal * horizontal + vertical * vertical;
  }
  return (squareSum / readCount) ** 0.5;
}
