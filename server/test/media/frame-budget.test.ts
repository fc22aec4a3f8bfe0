import { describe, expect, test } from 'vitest';

import { chooseSnapshots } from '../../src/imports/media/frames/choose-snapshots.ts';
import { getFrameBudget } from '../../src/imports/media/frames/frame-budget.ts';
import { classifySpans } from '../../src/imports/media/frames/text/classify-spans.ts';

describe('getFrameBudget', () => {
  test.each([
    [10, 40],
    [60.1, 40],
    [330, 68],
    [600, 96],
  ])('allows %d seconds %d frames', (durationSec, frameCount) => {
    expect(getFrameBudget(durationSec)).toBe(frameCount);
  });
});

describe('chooseSnapshots', () => {
  const evenSharpness = new Array(20).fill(1);

  test('lets a shot and its text share a frame', () => {
    const targets = [
      { first: 0, last: 50 },
      { first: 8, last: 10 },
    ];
    expect(chooseSnapshots(targets, evenSharpness, 40)).toEqual([3]);
  });

  test('drops the lowest-ranked targets when the budget runs out', () => {
    const targets = [30, 9, 21].map((first) => ({ first, last: first + 2 }));
    expect(chooseSnapshots(targets, evenSharpness, 2)).toEqual([3, 10]);
  });
});

describe('classifySpans', () => {
  function createHalfSecondSpans(count: number, top: number) {
    const bounds = { left: 100, right: 200, top, bottom: top + 20 };
    return Array.from({ length: count }, (_, index) => ({
      first: 4 * index,
      last: 4 * index + 3,
      bounds,
      score: 8,
    }));
  }
  const getKinds = (spans: ReturnType<typeof createHalfSecondSpans>) =>
    classifySpans(spans).map((span) => span.kind);

  test('treats a long run of short texts on one line as subtitles', () => {
    expect(new Set(getKinds(createHalfSecondSpans(100, 500)))).toEqual(new Set(['subtitleWord']));
  });

  test('keeps a quick list of ingredients', () => {
    expect(new Set(getKinds(createHalfSecondSpans(8, 500)))).toEqual(new Set(['clearText']));
  });

  test('keeps a short text on another line than the subtitles', () => {
    const [kind] = getKinds([...createHalfSecondSpans(1, 200), ...createHalfSecondSpans(100, 500)]);
    expect(kind).toBe('clearText');
  });
});
