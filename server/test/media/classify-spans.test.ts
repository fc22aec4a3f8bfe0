import { expect, test } from 'vitest';

import { classifySpans } from '../../src/imports/media/frames/text/classify-spans.ts';

const LINE = { left: 100, top: 400, right: 180, bottom: 416 };

const createSpan = (first: number, last: number, bounds = LINE) => ({
  first,
  last,
  bounds,
  score: 8,
});

/** Half a second each, back to back. */
const createWords = (count: number) =>
  Array.from({ length: count }, (_, index) => createSpan(4 * index, 4 * index + 3));

const listKinds = (spans) => [...new Set(classifySpans(spans).map((span) => span.kind))];

test('every word of a minute of subtitles is a subtitle word, also at both ends', () => {
  expect(listKinds(createWords(120))).toEqual(['subtitleWord']);
});

test('sparsely detected subtitles are subtitle words at both ends of the video', () => {
  const words = createWords(100).filter((_, index) => index % 2 === 0);
  expect(listKinds(words)).toEqual(['subtitleWord']);
});

test('a word whose region includes the scene above it is a subtitle word', () => {
  const tallWord = createSpan(100, 103, { ...LINE, top: 360 });
  expect(listKinds([tallWord, ...createWords(120)])).toEqual(['subtitleWord']);
});

test('a short, fast list is ordinary text', () => {
  expect(listKinds(createWords(8))).toEqual(['ordinaryText']);
});

test('a slow word among subtitles is a subtitle word', () => {
  expect(listKinds([...createWords(60), createSpan(240, 247)])).toEqual(['subtitleWord']);
});

test('a fast list that fits the frame budget is rapid text', () => {
  expect(listKinds(createWords(30))).toEqual(['rapidText']);
});

test('a short text above the subtitles is ordinary text', () => {
  const amount = createSpan(100, 103, { ...LINE, top: 200, bottom: 216 });
  expect(classifySpans([amount, ...createWords(120)])[0].kind).toBe('ordinaryText');
});
