export interface Size {
  width: number;
  height: number;
}

/** One luma byte a pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

/** Scales `size` down to at most `maxPixels`, keeping its aspect ratio. Both sides are even. */
export function fitSize({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  const scaleSide = (side: number): number => 2 * Math.max(1, Math.round((side * scale) / 2));
  return { width: scaleSide(width), height: scaleSide(height) };
}
