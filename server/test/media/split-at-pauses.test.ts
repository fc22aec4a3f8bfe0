import { describe, expect, test } from 'vitest';

import { BLOCKS_PER_SECOND } from '../../src/imports/media/audio/decode-audio.ts';
import { splitAtPauses } from '../../src/imports/media/audio/split-at-pauses.ts';

const createPowers = (seconds: number, power: number) =>
  new Array(seconds * BLOCKS_PER_SECOND).fill(power);

describe('splitAtPauses', () => {
  test('makes at most 48 segments of ten minutes', () => {
    expect(splitAtPauses(createPowers(600, 0.1)).length).toBeLessThanOrEqual(48);
  });

  test('covers continuous sound without gap or overlap', () => {
    const ranges = splitAtPauses(createPowers(60, 0.1));
    const starts = ranges.map((range) => range.start);
    expect([0, ...ranges.map((range) => range.end)]).toEqual([...starts, 60 * BLOCKS_PER_SECOND]);
  });

  test('keeps the segments of a reel within nine seconds when it never pauses', () => {
    const fadingPowers = createPowers(60, 0.1).map((power, index) => power / (1 + index / 100));
    const lengths = splitAtPauses(fadingPowers).map((range) => range.end - range.start);
    expect(Math.max(...lengths)).toBeLessThanOrEqual(9 * BLOCKS_PER_SECOND);
  });

  test('ignores a click', () => {
    expect(splitAtPauses([...createPowers(5, 0), 0.5, ...createPowers(5, 0)])).toEqual([]);
  });
});
