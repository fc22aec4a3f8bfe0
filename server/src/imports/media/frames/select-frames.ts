import { mkdtemp } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { MediaOptions } from '../ffmpeg.ts';
import type { VideoInfo } from '../probe-video.ts';
import { decodeSamples } from './decode-samples.ts';
import { listSnapshots, readSnapshot } from './snapshots.ts';

export interface Frame {
  timeSec: number;
  jpeg: Buffer;
  hasText: boolean;
}

const MAX_FRAME_COUNT = 40;

/** Returns evenly spaced frames in time order. */
export async function selectFrames(video: VideoInfo, options: MediaOptions): Promise<Frame[]> {
  const directory = await mkdtemp(resolve(options.workDirectory, 'snapshots-'));
  for await (const sample of decodeSamples(video, directory, options)) void sample;
  const snapshots = await listSnapshots(directory);
  const stride = Math.ceil(snapshots.length / MAX_FRAME_COUNT);
  return Promise.all(
    snapshots
      .filter((_, index) => index % stride === 0)
      .map(async (snapshot) => ({
        timeSec: snapshot.timeSec,
        jpeg: await readSnapshot(snapshot, video),
        hasText: false,
      })),
  );
}
