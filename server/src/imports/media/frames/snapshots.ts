import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp, { type Matrix3x3 } from 'sharp';

import type { VideoInfo } from '../probe-video.ts';

/** A frame saved as a JPEG during decoding. Only snapshots can be selected. */
interface Snapshot {
  path: string;
  timeSec: number;
}

const TICKS_PER_SECOND = 1_000_000;
/** ffmpeg's JPEG scale, from 2 (best) to 31. */
const JPEG_QUANTIZER = 4;
const CORRECTED_JPEG_QUALITY = 85;

/** Corrects RGB that was computed from BT.709 luma and chroma with JPEG's BT.601 matrix. */
const BT709_CORRECTION: Matrix3x3 = [
  [1.0864, -0.0723, -0.0141],
  [0.0965, 0.8451, 0.0584],
  [-0.0141, -0.0277, 1.0418],
];

/** ffmpeg output arguments that write each frame as a JPEG named after its timestamp. */
export function buildSnapshotArguments(directory: string): string[] {
  return [
    ['-c:v', 'mjpeg', '-q:v', String(JPEG_QUANTIZER), '-huffman', 'default'],
    ['-enc_time_base', `1/${TICKS_PER_SECOND}`, '-frame_pts', '1'],
    ['-f', 'image2', join(directory.replaceAll('%', '%%'), '%d.jpg')],
  ].flat();
}

/** Returns the snapshots in time order. */
export async function listSnapshots(directory: string): Promise<Snapshot[]> {
  const fileNames = await readdir(directory);
  return fileNames
    .map((fileName) => ({
      path: join(directory, fileName),
      timeSec: Number.parseInt(fileName, 10) / TICKS_PER_SECOND,
    }))
    .sort((left, right) => left.timeSec - right.timeSec);
}

/** Colour is corrected here, for the few selected frames, because it is slow inside ffmpeg. */
export async function readSnapshot(snapshot: Snapshot, video: VideoInfo): Promise<Buffer> {
  const jpeg = await readFile(snapshot.path);
  if (video.colorSpace !== 'bt709') return jpeg;
  return sharp(jpeg).recomb(BT709_CORRECTION).jpeg({ quality: CORRECTED_JPEG_QUALITY }).toBuffer();
}
