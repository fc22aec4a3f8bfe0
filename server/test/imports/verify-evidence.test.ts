import { expect, it } from 'vitest';

import { verifyEvidence } from '../../src/imports/draft/verify-evidence.ts';
import { buildImportedIngredient, buildPostContent } from './support/import-results.ts';

const frames = [{ timeSec: 1 }, { timeSec: 17 }];
const content = buildPostContent({
  caption: 'Crêpes 🥞\n• 200G Flour\n• 12 strawberries',
  comments: ['Forgot to say: 2 eggs'],
  segments: [
    { startSec: 0, endSec: 2.5, text: 'Add a splash of cream.' },
    { startSec: 4, endSec: 8, text: 'Now pour in 500' },
    { startSec: 9, endSec: 12, text: 'ml of milk.' },
  ],
  frames,
});
const UNSUPPORTED = { source: 'estimated', quote: null, timeSec: null };

function verifyClaim(claim) {
  return verifyEvidence(buildImportedIngredient('food', { unit: null, ...claim }), content);
}

it('finds a quote in the caption, whatever its case and spacing', () => {
  const claim = { source: 'caption', quote: '200 g flour', quantity: 200, unit: 'g' };
  expect(verifyClaim(claim)).toEqual({ source: 'caption', quote: '200 g flour', timeSec: null });
});

it("counts the creator's comment as caption", () => {
  expect(verifyClaim({ source: 'caption', quote: '2 eggs', quantity: 2 }).source).toBe('caption');
});

it('times a spoken quote by the position of its first word in a segment', () => {
  const claim = { source: 'heard', quote: '500 ml of milk', quantity: 500, unit: 'ml' };
  expect(verifyClaim(claim)).toMatchObject({ source: 'heard', timeSec: 7 });
});

it('corrects the source of a quote that occurs elsewhere', () => {
  expect(verifyClaim({ source: 'heard', quote: '2 eggs', quantity: 2 }).source).toBe('caption');
});

it.each([
  ['an invented quote', { source: 'caption', quote: '3 bananas', quantity: 3 }],
  [
    'a quote that starts inside a number',
    { source: 'caption', quote: '2 strawberries', quantity: 2 },
  ],
  ['a quote without words', { source: 'caption', quote: '🥞', quantity: null }],
  ['a missing quote', { source: 'heard', quantity: 2 }],
  ['on-screen text without a frame', { source: 'seen', quote: '3 limes', quantity: 3 }],
  [
    'on-screen text with another amount',
    { source: 'seen', quote: '3 limes', quantity: 4, frame: 1 },
  ],
  ['a weight that was judged from a frame', { source: 'seen', quantity: 50, unit: 'g', frame: 1 }],
])('marks %s as estimated', (_, claim) => {
  expect(verifyClaim(claim)).toEqual(UNSUPPORTED);
});

it('marks an amount as estimated when its real quote states none, and keeps the words', () => {
  const claim = { source: 'heard', quote: 'a splash of cream', quantity: 30, unit: 'ml' };
  expect(verifyClaim(claim)).toEqual({
    source: 'estimated',
    quote: 'a splash of cream',
    timeSec: 0.5,
  });
});

it('keeps the source of an ingredient that has no amount', () => {
  expect(verifyClaim({ source: 'heard', quote: 'a splash of cream', quantity: null }).source).toBe(
    'heard',
  );
});

it("never promotes the model's own estimate", () => {
  expect(verifyClaim({ source: 'estimated', quote: '2 eggs', quantity: 2 }).source).toBe(
    'estimated',
  );
});

it('gives on-screen text its frame and time', () => {
  const claim = { source: 'seen', quote: '3 limes', quantity: 3, frame: 2 };
  expect(verifyClaim(claim)).toEqual({
    source: 'seen',
    quote: '3 limes',
    timeSec: 17,
    frame: frames[1],
  });
});

it('accepts items that were counted in a frame', () => {
  expect(verifyClaim({ source: 'seen', quantity: 3, frame: 1 }).source).toBe('seen');
});
