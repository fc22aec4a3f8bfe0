import { expect, test } from 'vitest';

import { createRandom } from '../../../test/bench/frames/random.ts';
import { findSceneChanges } from '../../src/imports/media/frames/shots/find-scene-changes.ts';
import { findShots } from '../../src/imports/media/frames/shots/find-shots.ts';

const SIZE = { width: 22, height: 40 };

function createNoise(seed) {
  const { between } = createRandom(seed);
  return new Uint8Array(SIZE.width * SIZE.height).map(() => between(0, 255));
}

const [firstScene, secondScene] = ['first', 'second'].map(createNoise);

/** One thumbnail for each opacity of the second scene over the first. */
function blendScenes(opacities) {
  return opacities.map((opacity) => ({
    ...SIZE,
    pixels: firstScene.map((level, index) => level + opacity * (secondScene[index] - level)),
  }));
}

const holdOpacity = (opacity, sampleCount = 20) => new Array(sampleCount).fill(opacity);

test('a dissolve to another scene starts a shot', () => {
  const opacities = [...holdOpacity(0), 0.25, 0.5, 0.75, ...holdOpacity(1)];
  expect(findShots(blendScenes(opacities))).toHaveLength(2);
});

test('a picture that fades in and out again starts no shot', () => {
  const opacities = [...holdOpacity(0), 0.25, 0.5, 0.75, 0.5, 0.25, ...holdOpacity(0)];
  expect(findShots(blendScenes(opacities))).toHaveLength(1);
});

test.each([20, 35, 50])('no scene range crosses a change at sample %d', (changeIndex) => {
  const thumbnails = blendScenes([...holdOpacity(0, changeIndex), ...holdOpacity(1, 60)]);
  const [before, after] = findSceneChanges({ first: 0, last: thumbnails.length - 1 }, thumbnails);
  expect(before.last).toBeLessThan(changeIndex);
  expect(after.first).toBeGreaterThanOrEqual(changeIndex);
});
