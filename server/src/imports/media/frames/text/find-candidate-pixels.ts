import type { GrayImage } from '../gray-image.ts';

// This is the hottest loop of the analysis, so it compares four pixels at once: each 32-bit
// word holds four bytes, and a comparison sets the top bit of each byte where it is true.

export type FourSamples = [GrayImage, GrayImage, GrayImage, GrayImage];

/** In levels of 255. Compression noise on an overlay stays below this. */
const MIN_MOTION = 16;
/** The least difference between text and its background, in time and in space. */
export const MIN_CONTRAST = 28;
/** Half a word. It steps over the anti-aliased pixel at the side of a stroke. */
export const NEIGHBOR_DISTANCE = 2;

const PIXELS_PER_WORD = 4;
const HALF_WORD_BITS = 16;
/** The thresholds in every byte of a word, divided by four as `subtract` results are. */
const MOTION_THRESHOLDS = (MIN_MOTION / 4) * 0x01010101;
const CONTRAST_THRESHOLDS = (MIN_CONTRAST / 4) * 0x01010101;

/**
 * Returns the edge pixels in `rows` that jump and then hold still twice, or hold still twice and
 * then jump. The samples' width must be a multiple of four.
 */
export function findCandidatePixels(samples: FourSamples, rows: number[]): number[] {
  const first = getWords(samples[0]);
  const second = getWords(samples[1]);
  const third = getWords(samples[2]);
  const fourth = getWords(samples[3]);
  const wordsPerRow = samples[0].width / PIXELS_PER_WORD;
  const pixelIndexes: number[] = [];

  for (const row of rows) {
    const endIndex = (row + 1) * wordsPerRow - 1;
    for (let index = row * wordsPerRow + 1; index < endIndex; index++) {
      // Under a fixed camera, most of the picture is copied exactly from frame to frame.
      if (first[index] === second[index] && third[index] === fourth[index]) continue;
      const firstChange = subtract(first[index] ?? 0, second[index] ?? 0);
      const lastChange = subtract(third[index] ?? 0, fourth[index] ?? 0);
      let flags =
        isAtLeast(firstChange, CONTRAST_THRESHOLDS) | isAtLeast(lastChange, CONTRAST_THRESHOLDS);
      if (flags === 0) continue;
      flags &= ~(
        isAtLeast(firstChange, MOTION_THRESHOLDS) & isAtLeast(lastChange, MOTION_THRESHOLDS)
      );
      flags &= ~isAtLeast(subtract(second[index] ?? 0, third[index] ?? 0), MOTION_THRESHOLDS);
      if (flags === 0) continue;
      flags &= isOnEdge(second, index, wordsPerRow);
      if (flags === 0) continue;
      flags &= isOnEdge(third, index, wordsPerRow);
      for (let pixelIndex = index * PIXELS_PER_WORD; flags !== 0; pixelIndex++, flags >>>= 8) {
        if (flags & 0x80) pixelIndexes.push(pixelIndex);
      }
    }
  }
  return pixelIndexes;
}

function getWords({ pixels }: GrayImage): Int32Array {
  return new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / PIXELS_PER_WORD);
}

/** Each byte becomes 128 + (left - right) / 4. Dividing leaves room, so no byte carries over. */
function subtract(left: number, right: number): number {
  return ((((left >> 2) & 0x3f3f3f3f) | 0x80808080) - ((right >> 2) & 0x3f3f3f3f)) | 0;
}

/** Flags the bytes of a `subtract` result whose magnitude reaches `thresholds`. */
function isAtLeast(difference: number, thresholds: number): number {
  return ((difference - thresholds) | ~(difference + thresholds - 0x01010101)) & 0x80808080;
}

/** Flags the pixels that contrast with their left, right, upper or lower neighbour. */
function isOnEdge(words: Int32Array, index: number, wordsPerRow: number): number {
  const word = words[index] ?? 0;
  const left = (word << HALF_WORD_BITS) | ((words[index - 1] ?? 0) >>> HALF_WORD_BITS);
  const right = (word >>> HALF_WORD_BITS) | ((words[index + 1] ?? 0) << HALF_WORD_BITS);
  const upper = words[index - NEIGHBOR_DISTANCE * wordsPerRow] ?? 0;
  const lower = words[index + NEIGHBOR_DISTANCE * wordsPerRow] ?? 0;
  return (
    isAtLeast(subtract(word, left), CONTRAST_THRESHOLDS) |
    isAtLeast(subtract(word, right), CONTRAST_THRESHOLDS) |
    isAtLeast(subtract(word, upper), CONTRAST_THRESHOLDS) |
    isAtLeast(subtract(word, lower), CONTRAST_THRESHOLDS)
  );
}
