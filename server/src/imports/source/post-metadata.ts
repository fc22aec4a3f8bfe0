import { z } from 'zod';

import type { Post } from './video-source.ts';

/** Instagram allows 2,200 characters, and an emoji can take several code units. */
const MAX_TEXT_LENGTH = 5000;
const MAX_COMMENT_COUNT = 20;

/** Loose, because the whole entry goes back to yt-dlp for the download. */
const entrySchema = z.looseObject({
  duration: z.number().nullish(),
  formats: z.array(z.unknown()).nullish(),
  comments: z
    .array(
      z.object({
        author: z.string().nullish(),
        author_id: z.string().nullish(),
        text: z.string().nullish(),
      }),
    )
    .nullish(),
});
type Entry = z.infer<typeof entrySchema>;

const reportSchema = entrySchema.extend({
  description: z.string().nullish(),
  channel: z
    .string()
    .regex(/^[\w.]{1,30}$/)
    .nullable()
    .catch(null),
  uploader_id: z.string().nullish(),
  /** The slides of a carousel, photos included. */
  entries: z.array(entrySchema.nullable()).nullish(),
});
type Report = z.infer<typeof reportSchema>;

interface PostMetadata extends Pick<
  Post,
  'creatorHandle' | 'caption' | 'comments' | 'durationSec'
> {
  /** The first video of the post, else its first photo, in yt-dlp's format. */
  entry: Entry;
  hasVideo: boolean;
}

function hasFormats(entry: Entry | null): boolean {
  return Boolean(entry?.formats?.length);
}

function listCreatorComments(report: Report, entry: Entry): string[] {
  // A carousel has its comments on each slide, and none at the root.
  return (report.comments ?? entry.comments ?? [])
    .filter(({ author, author_id }) =>
      author_id && report.uploader_id
        ? author_id === report.uploader_id
        : author && author === report.channel,
    )
    .flatMap(({ text }) => text?.slice(0, MAX_TEXT_LENGTH) || [])
    .slice(0, MAX_COMMENT_COUNT);
}

/** Parses the output of `yt-dlp --dump-single-json`. */
export function parsePostMetadata(json: string): PostMetadata {
  const report = reportSchema.parse(JSON.parse(json));
  const entry = report.entries?.find(hasFormats) ?? report.entries?.[0] ?? report;
  return {
    entry,
    hasVideo: hasFormats(entry),
    creatorHandle: report.channel,
    caption: report.description?.slice(0, MAX_TEXT_LENGTH) ?? '',
    comments: listCreatorComments(report, entry),
    durationSec: entry.duration ?? null,
  };
}
