export interface Size {
  width: number;
  height: number;
}

/** One byte a pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

/** Scales `size` down to about `maxPixels`, keeping its aspect ratio. Sides are multiples of `step`. */
export function fitSize({ width, height }: Size, maxPixels: number, step: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  const scaleSide = (side: number): number => step * Math.max(1, Math.round((side * scale) / step));
  return { width: scaleSide(width), height: scaleSide(height) };
}
