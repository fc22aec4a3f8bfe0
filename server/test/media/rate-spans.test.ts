import { expect, test } from 'vitest';

import { needsFrame, rateSpans } from '../../src/imports/media/frames/text/rate-spans.ts';

const LINE = { left: 100, top: 400, right: 180, bottom: 416 };
const PLAIN_SURROUNDINGS = {
  similarEdgeShare: 0,
  changedAtTransitionShare: 0,
  changedWhileStillShare: 0,
};

/** Just under a second of a faint text on a plain, still background. */
const FAINT_TEXT = {
  first: 20,
  last: 25,
  bounds: LINE,
  channel: 'luma',
  level: 200,
  score: -3,
  edgeCount: 100,
  meanContrast: 60,
  surroundings: PLAIN_SURROUNDINGS,
  peakPersistence: 0,
  characterChangeIndexes: [],
};

const rateSpan = (span, otherSpans = []) => rateSpans([span, ...otherSpans])[0];

test('a faint text on a plain background needs a frame', () => {
  expect(needsFrame(rateSpan(FAINT_TEXT))).toBe(true);
});

test.each([
  ['is several lines high', { bounds: { ...LINE, top: 320 } }],
  ['is also visible at another time', { peakPersistence: 1 }],
  ['lies among similar edges', { surroundings: { ...PLAIN_SURROUNDINGS, similarEdgeShare: 0.1 } }],
  [
    'appears with its surroundings',
    { surroundings: { ...PLAIN_SURROUNDINGS, changedAtTransitionShare: 0.5 } },
  ],
])('a faint span that %s needs no frame', (_, fields) => {
  expect(needsFrame(rateSpan({ ...FAINT_TEXT, ...fields }))).toBe(false);
});

test('half a second of a tall, high-contrast title needs a frame', () => {
  const bounds = { ...LINE, top: 320 };
  const title = { ...FAINT_TEXT, last: 22, bounds, score: 4, meanContrast: 200 };
  expect(needsFrame(rateSpan(title))).toBe(true);
});

test('a preceding text in the same position and colour raises confidence', () => {
  const precedingText = { ...FAINT_TEXT, first: 10, last: 19, score: 8 };
  expect(rateSpan(FAINT_TEXT, [precedingText]).confidence).toBeGreaterThan(
    rateSpan(FAINT_TEXT).confidence,
  );
});

test('a longer text at the same time lowers confidence', () => {
  const longerText = { ...FAINT_TEXT, first: 10, last: 40, score: 8 };
  expect(rateSpan(FAINT_TEXT, [longerText]).confidence).toBeLessThan(
    rateSpan(FAINT_TEXT).confidence,
  );
});
