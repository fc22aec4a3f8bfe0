import { mkdtemp, readFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import type { MediaOptions } from '../ffmpeg.ts';
import type { VideoInfo } from '../probe-video.ts';
import { UnreadableVideoError } from '../unreadable-video-error.ts';
import { analyzeSamples } from './analyze-samples.ts';
import { chooseSnapshots } from './choose-snapshots.ts';
import { decodeSamples } from './decode/decode-samples.ts';
import { listSnapshots } from './decode/snapshots.ts';
import { getFrameBudget } from './frame-budget.ts';
import { rankTargets } from './rank-targets.ts';
import { SAMPLES_PER_SNAPSHOT } from './sampling.ts';

export interface Frame {
  timeSec: number;
  /** Keeps the video's limited range and matrix, which a model does not mind. See `correctColors`. */
  jpeg: Buffer;
  colorSpace: VideoInfo['colorSpace'];
  /** True when text was detected, even faintly. A watermark, or text that lasts a whole still shot, may not be. */
  hasText: boolean;
}

/** Returns a sharp frame for every shot and on-screen text, in time order. See docs/frame-selection.md. */
export async function selectFrames(video: VideoInfo, options: MediaOptions): Promise<Frame[]> {
  const snapshotDirectory = await mkdtemp(resolve(options.workDirectory, 'snapshots-'));
  const content = await analyzeSamples(decodeSamples(video, snapshotDirectory, options));
  const snapshots = await listSnapshots(snapshotDirectory);
  if (snapshots.length === 0) throw new UnreadableVideoError('No frame could be decoded');

  const budget = getFrameBudget(video.durationSec);
  const snapshotIndexes = chooseSnapshots(
    rankTargets(content),
    content.sharpnessBySnapshot,
    budget,
  );
  return Promise.all(
    snapshotIndexes.map(async (snapshotIndex) => {
      const snapshot = snapshots[snapshotIndex];
      if (!snapshot) throw new UnreadableVideoError(`ffmpeg wrote no snapshot ${snapshotIndex}`);
      const sampleIndex = snapshotIndex * SAMPLES_PER_SNAPSHOT;
      return {
        timeSec: snapshot.timeSec,
        jpeg: await readFile(snapshot.path),
        colorSpace: video.colorSpace,
        hasText: content.textSpans.some(
          ({ first, last }) => sampleIndex >= first && sampleIndex <= last,
        ),
      };
    }),
  );
}
