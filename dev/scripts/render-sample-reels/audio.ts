import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import {
  listNarration,
  type SampleReel,
  SCENE_DURATION_SEC,
} from '../../server/imports/reels/index.ts';

/** Plucked notes, four a second, that climb a major chord whose root moves every two seconds. */
const MUSIC_EXPRESSION =
  '0.3*exp(-14*mod(t,0.25))*sin(2*PI*mod(t,0.25)*(4+mod(floor(t*4),3))*11*(6+mod(floor(t/2)*3,4)))';

/** Returns ffmpeg arguments for the reel's sound: its narration, or else music. */
export function prepareAudioArguments(reel: SampleReel, workDirectory: string): string[] {
  const lines = listNarration(reel);
  if (lines.length === 0) return ['-filter_complex', `aevalsrc='${MUSIC_EXPRESSION}':s=16000`];

  const inputArguments = lines.flatMap(({ text }, index) => {
    const wavPath = join(workDirectory, `line-${index}.wav`);
    execFileSync('flite', ['-voice', 'slt', '-t', text, '-o', wavPath]);
    return ['-i', wavPath];
  });
  // Input 0 is the video.
  const padFilters = lines.map(
    (_, index) => `[${index + 1}]apad=whole_dur=${SCENE_DURATION_SEC}[line${index}];`,
  );
  const labels = lines.map((_, index) => `[line${index}]`);
  const filterGraph = `${padFilters.join('')}${labels.join('')}concat=n=${lines.length}:v=0:a=1`;
  return [...inputArguments, '-filter_complex', filterGraph];
}
