import { describe, expect, test } from 'vitest';

import { chooseSnapshots } from '../../src/imports/media/frames/choose-snapshots.ts';
import { getFrameBudget } from '../../src/imports/media/frames/frame-budget.ts';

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

  test("moves a shot's frame into an optional target", () => {
    const targets = [
      { first: 0, last: 50 },
      { first: 8, last: 10, isOptional: true },
    ];
    expect(chooseSnapshots(targets, evenSharpness, 40)).toEqual([3]);
  });

  test('adds no frame for an optional target', () => {
    const targets = [
      { first: 8, last: 10 },
      { first: 20, last: 22, isOptional: true },
    ];
    expect(chooseSnapshots(targets, evenSharpness, 40)).toEqual([3]);
  });

  test('drops the lowest-ranked targets when the budget runs out', () => {
    const targets = [30, 9, 21].map((first) => ({ first, last: first + 2 }));
    expect(chooseSnapshots(targets, evenSharpness, 2)).toEqual([3, 10]);
  });
});
