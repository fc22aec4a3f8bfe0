import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { splitIntoSections } from '../../src/imports/media/frames/decode/split-into-sections.ts';

function splitVideo(durationSec: number, keyframeIntervalSec: number, coreCount: number) {
  const keyframeTimesSec = Array.from(
    { length: Math.ceil(durationSec / keyframeIntervalSec) },
    (_, index) => index * keyframeIntervalSec,
  );
  return splitIntoSections({ durationSec, keyframeTimesSec }, coreCount).sections;
}

describe('splitIntoSections', () => {
  test('gives each core a section that starts at a keyframe', () => {
    expect(splitVideo(60, 3, 4).map(({ startSec }) => Math.round(startSec))).toEqual([
      0, 12, 27, 42,
    ]);
  });

  test('does not split a short video', () => {
    expect(splitVideo(12, 1, 4)).toHaveLength(1);
  });

  test('gives every core to a video with one keyframe', () => {
    expect(splitVideo(60, 60, 4)).toMatchObject([{ startSec: 0, threadCount: 4 }]);
  });

  test('keeps the sections of a long video under a minute', () => {
    const lengths = splitVideo(600, 5, 1).map(({ startSec, endSec }) => endSec - startSec);
    expect(Math.max(...lengths)).toBeLessThan(60);
  });

  test('covers the first ten minutes without a gap or an overlap, whatever the file declares', () => {
    const video = fc.record({
      durationSec: fc.double({ min: 0.01, max: 5000, noNaN: true }),
      keyframeTimesSec: fc.array(fc.integer({ min: -50, max: 700 }), { size: 'medium' }),
    });
    fc.assert(
      fc.property(video, fc.integer({ min: 1, max: 64 }), (info, coreCount) => {
        const { sections } = splitIntoSections(info, coreCount);
        expect(sections.filter(({ startSec, endSec }) => startSec >= endSec)).toEqual([]);
        expect([...sections.map(({ startSec }) => startSec), 600]).toEqual([
          0,
          ...sections.map(({ endSec }) => endSec),
        ]);
      }),
    );
  });
});
