import { spawnSync } from 'node:child_process';

export const FFMPEG_PATH = process.env.FFMPEG_PATH || 'ffmpeg';

/** For `describe.skipIf`. CI must run the media tests, so there a missing ffmpeg is an error. */
export const isFfmpegMissing = spawnSync(FFMPEG_PATH, ['-version']).status !== 0;

if (isFfmpegMissing && process.env.CI === 'true') {
  throw new Error(`Cannot run "${FFMPEG_PATH}" and CI=true. Install ffmpeg or set FFMPEG_PATH.`);
}
