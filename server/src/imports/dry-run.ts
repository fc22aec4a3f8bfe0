import { randomUUID } from 'node:crypto';

import { DEFAULT_LANGUAGE, isShareUrl } from '@tamarindo/core';

import type { Services } from '../services.ts';
import type { ImportResult } from './import-runner.ts';
import { DEFAULT_JOB_TIMINGS } from './jobs/timings.ts';
import { runInWorkDirectory } from './work-directory.ts';

/** Imports a post or share link without a job. It makes the paid calls, and stores nothing. */
export async function dryRunImport(
  { videoSource, importRunner }: Services,
  url: string,
): Promise<ImportResult & { logFields: object }> {
  const signal = AbortSignal.timeout(DEFAULT_JOB_TIMINGS.attemptTimeoutMs);
  const postUrl = isShareUrl(url) ? await videoSource.resolveShareLink(url, signal) : url;
  const logFields = {};
  const result = await runInWorkDirectory(randomUUID(), (workDirectory) =>
    importRunner.runImport({
      url: postUrl,
      language: DEFAULT_LANGUAGE,
      workDirectory,
      signal,
      reportProgress: async () => {},
      reportThumbnail: async () => {},
      addLogFields: (fields) => Object.assign(logFields, fields),
      trackPaidCall: (call) => call(),
    }),
  );
  return { ...result, logFields };
}
