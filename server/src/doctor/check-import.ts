import { randomUUID } from 'node:crypto';

import { DEFAULT_LANGUAGE, parseInstagramLink } from '@tamarindo/core';

import type { ImportRunner } from '../imports/import-runner.ts';
import { DEFAULT_JOB_TIMINGS } from '../imports/jobs/timings.ts';
import { runInWorkDirectory } from '../imports/work-directory.ts';
import type { Finding } from './finding.ts';

/** Runs a real import, paid calls included, and stores nothing. */
export async function checkImport(importRunner: ImportRunner, linkText: string): Promise<Finding> {
  const link = parseInstagramLink(linkText);
  if (!link.isValid) return { level: 'fail', message: `The link is refused: ${link.problem}` };

  const logFields = {};
  const { recipe, content } = await runInWorkDirectory(randomUUID(), (workDirectory) =>
    importRunner.runImport({
      url: link.url,
      language: DEFAULT_LANGUAGE,
      workDirectory,
      signal: AbortSignal.timeout(DEFAULT_JOB_TIMINGS.attemptTimeoutMs),
      reportProgress: async () => {},
      reportThumbnail: async () => {},
      addLogFields: (fields) => Object.assign(logFields, fields),
      trackPaidCall: (call) => call(),
    }),
  );

  const { video } = content;
  const details = [
    `"${recipe.title}"`,
    `${recipe.ingredients.length} ingredients`,
    `${recipe.steps.length} steps`,
    video ? `speech: ${video.speech.outcome}` : 'from the caption only',
    JSON.stringify(logFields),
  ];
  const isComplete = video !== null && video.speech.outcome !== 'failed';
  return { level: isComplete ? 'ok' : 'warn', message: details.join(', ') };
}
