import { expect, test } from 'vitest';

import { findCharacterChanges } from '../../src/imports/media/frames/text/find-character-changes.ts';
import { findLineVersions } from '../../src/imports/media/frames/text/find-line-versions.ts';

test.each([
  ['vanishes', [0, 0, 0, 0, 6, 6, 6], [4]],
  ['appears', [6, 6, 6, 0, 0, 0, 0], [3]],
])('finds the index at which a stroke %s', (_, erasedEdgeCounts, expectedIndexes) => {
  expect(findCharacterChanges(erasedEdgeCounts)).toEqual(expectedIndexes);
});

test.each([
  ['compression noise', [0, 0, 0, 1, 1, 1]],
  ['a passing hand', [0, 0, 0, 5, 14, 9]],
  ['a fade at the end', [0, 0, 0, 0, 8, 8]],
])('ignores %s', (_, erasedEdgeCounts) => {
  expect(findCharacterChanges(erasedEdgeCounts)).toEqual([]);
});

test('a line has one version on each side of a character change', () => {
  const bounds = { left: 100, top: 400, right: 180, bottom: 416 };
  const line = { first: 10, last: 29, bounds, confidence: 8, characterChangeIndexes: [20] };
  expect(findLineVersions([line])).toMatchObject([
    { first: 10, last: 19 },
    { first: 20, last: 29 },
  ]);
});
