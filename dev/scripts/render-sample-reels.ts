// Renders dev/reels. Needs ffmpeg and flite: npx tsx dev/scripts/render-sample-reels.ts
// The ingredients around the pan are from Microsoft's Fluent Emoji (MIT licence).
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runInWorkDirectory } from '@tamarindo/server/imports/work-directory';
import sharp from 'sharp';

import {
  getReelPath,
  SAMPLE_REELS,
  type SampleReel,
  SCENE_DURATION_SEC,
} from '../server/imports/reels/index.ts';
import { prepareAudioArguments } from './render-sample-reels/audio.ts';
import { drawPancakeScenes } from './render-sample-reels/pancakes.ts';
import { renderScene } from './render-sample-reels/render-scene.ts';
import { drawShakshukaScenes } from './render-sample-reels/shakshuka.ts';
import { drawSpaghettiScenes } from './render-sample-reels/spaghetti.ts';

const THUMBNAIL_WIDTH = 540;

async function renderReel(
  reel: SampleReel,
  drawings: string[][],
  workDirectory: string,
): Promise<void> {
  const images = await Promise.all(
    drawings.map((shapes, index) => renderScene(shapes, reel.scenes[index]?.text)),
  );
  for (const [index, image] of images.entries()) {
    await writeFile(join(workDirectory, `scene-${index}.png`), image);
  }
  await sharp(images.at(-1)).resize(THUMBNAIL_WIDTH).toFile(getReelPath(reel, 'jpg'));

  const ffmpegArguments = [
    ['-loglevel', 'error', '-y'],
    ['-framerate', `1/${SCENE_DURATION_SEC}`, '-i', join(workDirectory, 'scene-%d.png')],
    prepareAudioArguments(reel, workDirectory),
    ['-map', '0:v', '-vf', 'fps=10', '-t', String(images.length * SCENE_DURATION_SEC)],
    ['-c:v', 'libx264', '-preset', 'slow', '-crf', '27', '-pix_fmt', 'yuv420p'],
    ['-force_key_frames', `expr:gte(t,n_forced*${SCENE_DURATION_SEC})`],
    ['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart', getReelPath(reel, 'mp4')],
  ].flat();
  execFileSync(process.env.FFMPEG_PATH || 'ffmpeg', ffmpegArguments);
  console.log(`Rendered ${getReelPath(reel, 'mp4')}`);
}

const drawingsByReel = new Map([
  [SAMPLE_REELS.Narrated, drawShakshukaScenes()],
  [SAMPLE_REELS.MusicOnly, drawPancakeScenes()],
  [SAMPLE_REELS.Caption, drawSpaghettiScenes()],
]);
for (const [reel, drawings] of drawingsByReel) {
  await runInWorkDirectory(randomUUID(), (workDirectory) =>
    renderReel(reel, drawings, workDirectory),
  );
}
