import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  findCandidatePixels,
  findStrokeRows,
  type FourSamples,
} from '../../src/imports/media/frames/text/find-candidate-pixels.ts';

const SIZE = 16;
const ROWS = [2, 3, 4, 6, 8, 12, 13];

/** The same rule, one pixel at a time, on levels divided by four. */
function isCandidate(samples: FourSamples, index: number) {
  const getLevel = (time: number, offset = 0) => samples[time].pixels[index + offset] >> 2;
  const [first, middle, last] = [0, 1, 2].map((time) =>
    Math.abs(getLevel(time) - getLevel(time + 1)),
  );
  const isOnEdge = (time: number) =>
    [-2, 2, -2 * SIZE, 2 * SIZE].some(
      (offset) => Math.abs(getLevel(time) - getLevel(time, offset)) >= 7,
    );
  const [x, y] = [index % SIZE, Math.floor(index / SIZE)];
  const isScanned = x >= 4 && x < SIZE - 4 && ROWS.includes(y);
  const jumpsOnce = Math.max(first, last) >= 7 && Math.min(first, last) < 4 && middle < 4;
  return isScanned && jumpsOnce && isOnEdge(1) && isOnEdge(2);
}

test('findCandidatePixels agrees with a pixel-by-pixel comparison', () => {
  const level = fc.constantFrom(0, 12, 16, 27, 28, 128, 227, 228, 240, 255);
  const sample = fc
    .array(level, { minLength: SIZE * SIZE, maxLength: SIZE * SIZE })
    .map((levels) => ({ width: SIZE, height: SIZE, pixels: new Uint8Array(levels) }));
  fc.assert(
    fc.property(fc.tuple(sample, sample, sample, sample), (samples) => {
      const expected = [...samples[0].pixels.keys()].filter((index) => isCandidate(samples, index));
      expect(findCandidatePixels(samples, ROWS)).toEqual(expected);
    }),
  );
});

/** A black sample, 128 by 10 pixels, with a white upright line in each of `columns`. */
function drawStrokes(columns: number[]) {
  const pixels = new Uint8Array(1280).map((_, index) => (columns.includes(index % 128) ? 255 : 0));
  return { width: 128, height: 10, pixels };
}

const LETTERS = [20, 28, 36];

test.for([
  ['strokes that appear', [[], LETTERS, LETTERS, LETTERS], [0, 5]],
  ['strokes that vanish', [LETTERS, LETTERS, LETTERS, []], [0, 5]],
  ['a watermark', [LETTERS, LETTERS, LETTERS, LETTERS], []],
  ['strokes that move', [[], LETTERS, LETTERS, [23, 31, 39]], []],
  ['strokes that are far apart', [[], [20, 60, 100], [20, 60, 100], [20, 60, 100]], []],
])('findStrokeRows handles %s', ([, columnsBySample, expectedRows]) => {
  expect(findStrokeRows(columnsBySample.map(drawStrokes), 5)).toEqual(expectedRows);
});
