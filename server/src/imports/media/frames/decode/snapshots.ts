import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

/** A frame saved as a JPEG during decoding. Only snapshots can be selected. */
interface Snapshot {
  path: string;
  timeSec: number;
}

const TICKS_PER_SECOND = 1_000_000;
/** ffmpeg's JPEG scale, from 2 (best) to 31. */
const JPEG_QUANTIZER = 4;

/** ffmpeg output arguments that write each frame as a JPEG named after its timestamp. */
export function buildSnapshotArguments(directory: string): string[] {
  return [
    ['-c:v', 'mjpeg', '-q:v', String(JPEG_QUANTIZER), '-huffman', 'default'],
    // Lets the encoder accept limited-range levels.
    ['-strict', 'unofficial'],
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
