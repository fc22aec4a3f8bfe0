import type { GrayImage } from '../gray-image.ts';

// These are the hottest loops of the analysis, so they compare four pixels at once: each 32-bit
// word holds four bytes, and a comparison sets the top bit of each byte where it is true.

export type FourSamples = [GrayImage, GrayImage, GrayImage, GrayImage];

/** In levels of 255. Compression noise on an overlay stays below this. */
const MIN_MOTION = 16;
/** The least difference between text and its background, in time and in space. */
export const MIN_CONTRAST = 28;
/** Half a word. It steps over the anti-aliased pixel at the side of a stroke. */
export const NEIGHBOR_DISTANCE = 2;

/** Two characters cross a row with at least this many edges, counted once for each word. */
const MIN_STROKE_COUNT = 3;
/** 20 pixels, which spans the largest letters. */
const MAX_STROKE_GAP_WORDS = 5;

const PIXELS_PER_WORD = 4;
const HALF_WORD_BITS = 16;
/** The thresholds in every byte of a word, divided by four as `subtract` results are. */
const MOTION_THRESHOLDS = (MIN_MOTION / 4) * 0x01010101;
const CONTRAST_THRESHOLDS = (MIN_CONTRAST / 4) * 0x01010101;

/** A quick first pass: returns the rows where several upright strokes appear or vanish. */
export function findStrokeRows(samples: FourSamples, rowStride: number): number[] {
  const first = getWords(samples[0]);
  const second = getWords(samples[1]);
  const third = getWords(samples[2]);
  const fourth = getWords(samples[3]);
  const wordsPerRow = samples[0].width / PIXELS_PER_WORD;
  const rows: number[] = [];

  for (let row = 0; row < samples[0].height; row += rowStride) {
    let strokeCount = 0;
    let previousStrokeIndex = 0;
    const endIndex = (row + 1) * wordsPerRow;
    for (let index = row * wordsPerRow + 1; index < endIndex; index++) {
      let flags = isOnLeftEdge(second, index);
      if (flags === 0) continue;
      flags &= jumpsOnce(
        first[index] ?? 0,
        second[index] ?? 0,
        third[index] ?? 0,
        fourth[index] ?? 0,
      );
      if (flags === 0 || (flags & isOnLeftEdge(third, index)) === 0) continue;
      strokeCount = index - previousStrokeIndex <= MAX_STROKE_GAP_WORDS ? strokeCount + 1 : 1;
      previousStrokeIndex = index;
      if (strokeCount === MIN_STROKE_COUNT) break;
    }
    if (strokeCount === MIN_STROKE_COUNT) rows.push(row);
  }
  return rows;
}

/** Returns the edge pixels in `rows` that appear or vanish. */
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
      let flags = jumpsOnce(
        first[index] ?? 0,
        second[index] ?? 0,
        third[index] ?? 0,
        fourth[index] ?? 0,
      );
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

/** Flags the pixels that jump and then hold still twice, or hold still twice and then jump. */
function jumpsOnce(first: number, second: number, third: number, fourth: number): number {
  // Under a fixed camera, most of the picture is copied exactly from frame to frame.
  if (first === second && third === fourth) return 0;
  const firstChange = subtract(first, second);
  const lastChange = subtract(third, fourth);
  return (
    (isAtLeast(firstChange, CONTRAST_THRESHOLDS) | isAtLeast(lastChange, CONTRAST_THRESHOLDS)) &
    ~(isAtLeast(firstChange, MOTION_THRESHOLDS) & isAtLeast(lastChange, MOTION_THRESHOLDS)) &
    ~isAtLeast(subtract(second, third), MOTION_THRESHOLDS)
  );
}

/** The sample's width must be a multiple of four. */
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

/** Flags the pixels that contrast with their left neighbour. */
function isOnLeftEdge(words: Int32Array, index: number): number {
  const word = words[index] ?? 0;
  const left = (word << HALF_WORD_BITS) | ((words[index - 1] ?? 0) >>> HALF_WORD_BITS);
  return isAtLeast(subtract(word, left), CONTRAST_THRESHOLDS);
}

/** Flags the pixels that contrast with their left, right, upper or lower neighbour. */
function isOnEdge(words: Int32Array, index: number, wordsPerRow: number): number {
  const word = words[index] ?? 0;
  const right = (word >>> HALF_WORD_BITS) | ((words[index + 1] ?? 0) << HALF_WORD_BITS);
  const upper = words[index - NEIGHBOR_DISTANCE * wordsPerRow] ?? 0;
  const lower = words[index + NEIGHBOR_DISTANCE * wordsPerRow] ?? 0;
  return (
    isOnLeftEdge(words, index) |
    isAtLeast(subtract(word, right), CONTRAST_THRESHOLDS) |
    isAtLeast(subtract(word, upper), CONTRAST_THRESHOLDS) |
    isAtLeast(subtract(word, lower), CONTRAST_THRESHOLDS)
  );
}
