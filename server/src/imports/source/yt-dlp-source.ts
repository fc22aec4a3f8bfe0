import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { parseInstagramUrl } from '@tamarindo/core';

import { ImportError } from '../import-error.ts';
import { type DownloadLimits, downloadThumbnail, downloadVideo } from './download-media.ts';
import { parsePostMetadata } from './post-metadata.ts';
import { runYtDlp, type YtDlpSettings } from './run-yt-dlp.ts';
import { resolveShareLink } from './share-link.ts';
import type { VideoSource } from './video-source.ts';

const METADATA_TIMEOUT_MS = 60_000;
/** Ten minutes at Instagram's usual bit rate is about 175 MB. */
const DEFAULT_VIDEO_LIMITS: DownloadLimits = { maxBytes: 300 * 1024 * 1024, timeoutMs: 120_000 };

export function createYtDlpSource(
  settings: YtDlpSettings,
  videoLimits = DEFAULT_VIDEO_LIMITS,
): VideoSource {
  return {
    async fetchPost(requestedUrl, { workDirectory, signal }) {
      const link = parseInstagramUrl(requestedUrl);
      if (!link.isValid) throw new ImportError('not_a_post', `The URL is refused: ${link.problem}`);
      const url = link.postCode
        ? link.url
        : await resolveShareLink(link.url, { signal, proxyUrl: settings.INSTAGRAM_PROXY });

      // Without --ignore-no-formats-error, a post that holds any photo fails.
      const json = await runYtDlp(settings, ['-J', '--ignore-no-formats-error', '--', url], {
        signal,
        timeoutMs: METADATA_TIMEOUT_MS,
      });
      const { entry, hasVideo, ...metadata } = parsePostMetadata(json);
      const entryPath = join(workDirectory, 'entry.json');
      await writeFile(entryPath, JSON.stringify(entry));

      const download = { settings, entryPath, workDirectory, signal };
      return {
        ...metadata,
        url,
        downloadVideo: async () => (hasVideo ? downloadVideo(download, videoLimits) : null),
        downloadThumbnail: () => downloadThumbnail(download),
      };
    },
  };
}
