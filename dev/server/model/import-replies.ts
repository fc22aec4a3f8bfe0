import type { ImportReply } from '@tamarindo/server/writer/index';

import { buildReelRecipe } from '../imports/build-reel-recipe.ts';
import { findReelByCaption, SAMPLE_REELS } from '../imports/reels/index.ts';
import type { ChatRequestBody } from './protocol-server.ts';

const FRAME_LABEL = /^Frame \d+ at (\d+):(\d+)$/;
const NO_RECIPE_CAPTION = /recipe in (my )?bio/i;
const UNKNOWN_POST_REPLY =
  'This is a sample recipe: the stand-in model cannot read a real post. Set AI_API_KEY to import it.';

function listTextParts({ messages }: ChatRequestBody): string[] {
  const content = messages.find(({ role }) => role === 'user')?.content;
  if (!Array.isArray(content)) throw new Error('Expected a user message with content parts');
  return content.flatMap((part) => (part.type === 'text' ? [part.text] : []));
}

function parseFrameTime(label: string): number {
  const [, minutes, seconds] = FRAME_LABEL.exec(label) ?? [];
  return Number(minutes) * 60 + Number(seconds);
}

/** Recognises a sample reel by its caption, and cites the frames that the request really holds. */
export async function buildImportReply(request: ChatRequestBody): Promise<ImportReply> {
  const [json = '', ...frameLabels] = listTextParts(request);
  const { post } = JSON.parse(json) as { post: { caption: string } };
  if (NO_RECIPE_CAPTION.test(post.caption)) return { recipe: null, reply: '' };

  const reel = findReelByCaption(post.caption);
  return reel
    ? { recipe: buildReelRecipe(reel, frameLabels.map(parseFrameTime)), reply: reel.reply }
    : { recipe: buildReelRecipe(SAMPLE_REELS.MusicOnly, []), reply: UNKNOWN_POST_REPLY };
}
