import { mkdtemp, readdir } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect } from 'vitest';

import { isFfmpegMissing } from '../../../test/support/ffmpeg.ts';
import { decodeSamples } from '../../src/imports/media/frames/decode/decode-samples.ts';
import { listSnapshots } from '../../src/imports/media/frames/decode/snapshots.ts';
import type { MediaOptions } from '../../src/imports/media/index.ts';
import { createVideo, test } from './media-fixture.ts';

/** Several sections long on any machine. Nearby frames have clearly different gray levels. */
const GRAY_FRAMES = "color=size=16x16:rate=30:duration=48,geq=lum='20+10*mod(N,20)':cb=128:cr=128";

async function decodeLevels(video: string, options: MediaOptions) {
  const info = await createVideo({ video, outputArguments: ['-fps_mode', 'vfr'] }, options);
  const snapshotDirectory = await mkdtemp(join(options.workDirectory, 'snapshots-'));
  const sampleLevels = [];
  for await (const { luma } of decodeSamples(info, snapshotDirectory, options)) {
    sampleLevels.push(luma.pixels[0]);
  }
  const snapshots = await listSnapshots(snapshotDirectory);
  const snapshotLevels = await Promise.all(
    snapshots.map(async ({ path }) => (await sharp(path).raw().toBuffer())[0]),
  );
  return { sampleLevels, snapshotLevels };
}

describe.skipIf(isFfmpegMissing)('decodeSamples', () => {
  test('pairs every third sample with a snapshot, also after dropped frames', async ({
    options,
  }) => {
    const video = `${GRAY_FRAMES},select='not(between(t,1.99,2.15))'`;
    const { sampleLevels, snapshotLevels } = await decodeLevels(video, options);
    expect(sampleLevels.filter((_, index) => index % 3 === 0)).toEqual(
      snapshotLevels.map((level) => expect.closeTo(level, -1)),
    );
  });

  test('removes the sample files that it has read', async ({ options }) => {
    await decodeLevels(GRAY_FRAMES, options);
    const fileNames = await readdir(options.workDirectory);
    expect(fileNames.filter((fileName) => fileName.startsWith('samples-'))).toEqual([]);
  });
});
