import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect } from 'vitest';

import { drawScene } from '../../../test/bench/frames/artwork.ts';
import { findMissedSpans } from '../../../test/bench/frames/measure-recall.ts';
import { WHITE_TEXT } from '../../../test/bench/frames/plan-reel.ts';
import type { Overlay, ReelPlan, Shot } from '../../../test/bench/frames/reel-plan.ts';
import { renderReel } from '../../../test/bench/frames/render-reel.ts';
import { isFfmpegMissing } from '../../../test/support/ffmpeg.ts';
import { type MediaOptions, probeVideo, selectFrames } from '../../src/imports/media/index.ts';
import { createVideo, test } from './media-fixture.ts';

const createShot = (shot: Partial<Shot>) => ({ start: 0, end: 3, scene: 'a', sway: 0, ...shot });

/** Half a second each, back to back. */
function createOverlays(texts: string[], look: Partial<Overlay> = {}) {
  return texts.map((text, index) => {
    const start = 0.7 + index / 2;
    return { ...WHITE_TEXT, fontSize: 40, x: 0.5, y: 0.7, text, start, end: start + 0.5, ...look };
  });
}

async function selectFromReel(
  content: Partial<ReelPlan>,
  options: MediaOptions,
  drawArt = drawScene,
) {
  const path = join(options.workDirectory, 'reel.mp4');
  const emptyReel = { seconds: 3, width: 540, height: 960, overlays: [], distractors: [] };
  await renderReel({ ...emptyReel, shots: [createShot({})], ...content }, path, drawArt);
  const frames = await selectFrames(await probeVideo(path, options), options);
  return { frames, times: frames.map((frame) => frame.timeSec) };
}

describe.skipIf(isFfmpegMissing)('frame selection', () => {
  test.for([
    ['outlined text under a moving camera', 70, {}],
    ['plain yellow text on a tripod', 0, { color: '#ffe135', decoration: 'none' }],
    ['small boxed text', 10, { fontSize: 20, decoration: 'box' }],
  ] as const)('finds half a second of %s', async ([, sway, look], { options }) => {
    const overlays = createOverlays(['200 g flour', '1 tsp salt', '3 tbsp olive oil'], look);
    const { times } = await selectFromReel({ shots: [createShot({ sway })], overlays }, options);
    expect(findMissedSpans(overlays, times)).toEqual([]);
    expect(times.length).toBeLessThanOrEqual(overlays.length + 1);
  });

  test('finds text that differs from its background only in colour', async ({ options }) => {
    // Both colours have a luma of about 180.
    const drawGreenScene = (_seed: string, width: number, height: number) =>
      sharp({ create: { width, height, channels: 3, background: '#a8d870' } })
        .png()
        .toBuffer();
    const overlays = createOverlays(['3 g rice', '4 tsp feta', '5 oz oats'], {
      color: '#ff9ecb',
      decoration: 'none',
    });
    const { times } = await selectFromReel({ overlays }, options, drawGreenScene);
    expect(findMissedSpans(overlays, times)).toEqual([]);
  });

  test.for([
    ['outlined', {}],
    [
      'small red',
      { fontSize: 26, color: '#d81e1e', decoration: 'box', decorationColor: '#ffffff' },
    ],
  ] as const)('tells apart %s texts that differ in one digit', async ([, look], { options }) => {
    const overlays = createOverlays(['4 cups milk', '5 cups milk', '6 cups milk'], look);
    const { times } = await selectFromReel({ overlays }, options);
    expect(findMissedSpans(overlays, times)).toEqual([]);
  });

  test.for([
    ['jump cut', { scene: 'a' }],
    ['dissolve', { scene: 'b', dissolveSec: 0.7 }],
  ] as const)('finds the shots on both sides of a %s', async ([, secondShot], { options }) => {
    const shots = [createShot({ end: 1.3 }), createShot({ start: 1.3, ...secondShot })];
    const { times } = await selectFromReel({ shots }, options);
    expect(findMissedSpans(shots, times)).toEqual([]);
  });

  test('marks the frames that have text', async ({ options }) => {
    const shots = [
      createShot({ end: 1.5, sway: 70 }),
      createShot({ start: 1.5, scene: 'b', sway: 70 }),
    ];
    const { frames } = await selectFromReel(
      { shots, overlays: createOverlays(['2 eggs']) },
      options,
    );
    expect(frames.map((frame) => frame.hasText)).toEqual([true, false]);
  });

  test('takes one frame of a picture that never changes', async ({ options }) => {
    const video = await createVideo({ video: 'smptebars=duration=20' }, options);
    expect(await selectFrames(video, options)).toHaveLength(1);
  });

  test.for([
    ['a tripod', 0],
    ['a drifting camera', 10],
    ['a handheld camera', 40],
  ] as const)(
    'takes one frame of a patterned scene and a moving hand under %s',
    async ([, sway], { options }) => {
      const shots = [createShot({ end: 9, sway })];
      const { frames } = await selectFromReel({ seconds: 9, shots }, options);
      expect(frames).toHaveLength(1);
    },
  );

  test('finds half a second of a list that fills the picture', async ({ options }) => {
    const overlays = Array.from({ length: 20 }, (_, index) =>
      createOverlays([`${index + 1} tbsp chopped parsley`], { y: 0.1 + 0.04 * index }),
    ).flat();
    const { times } = await selectFromReel({ overlays }, options);
    expect(findMissedSpans(overlays, times)).toEqual([]);
  });

  test('takes another frame after a lasting change within a shot', async ({ options }) => {
    const video = "smptebars=duration=16,drawbox=100:60:100:90:black:fill:enable='gte(t,8)'";
    const frames = await selectFrames(await createVideo({ video }, options), options);
    expect(frames.map((frame) => frame.timeSec >= 8)).toEqual([false, true]);
  });

  test('prefers the sharp part of a shot', async ({ options }) => {
    const video = "smptebars=duration=4,gblur=sigma=1:enable='lt(t,3)'";
    const frames = await selectFrames(await createVideo({ video }, options), options);
    expect(frames.map((frame) => frame.timeSec >= 3)).toEqual([true]);
  });
});
