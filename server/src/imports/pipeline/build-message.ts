import { Duration } from 'luxon';

import type { ContentPart } from '../../ai/index.ts';
import type { PostContent } from '../import-runner.ts';
import type { Frame } from '../media/index.ts';

function formatTime(timeSec: number): string {
  return Duration.fromObject({ seconds: timeSec }).toFormat('m:ss');
}

function buildFrameParts({ timeSec, jpeg, hasText }: Frame, index: number): ContentPart[] {
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return [
    { type: 'text', text: `Frame ${index + 1} at ${formatTime(timeSec)}` },
    // Only text needs the full resolution, which costs several times the tokens.
    { type: 'image_url', image_url: { url, detail: hasText ? 'high' : 'low' } },
  ];
}

/** Builds the user message. JSON keeps the post's text from passing for our own instructions. */
export function buildImportMessage(
  { caption, comments, video }: PostContent,
  language: string,
): ContentPart[] {
  const post = {
    caption,
    creatorComments: comments,
    video: video && {
      length: formatTime(video.durationSec),
      speech: video.speech.outcome,
      transcript: video.speech.segments.map(({ startSec, text }) => ({
        at: formatTime(startSec),
        text,
      })),
    },
  };
  return [
    { type: 'text', text: JSON.stringify({ recipeLanguage: language, post }) },
    ...(video?.frames.flatMap(buildFrameParts) ?? []),
  ];
}
