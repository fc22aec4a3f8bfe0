import { parseInstagramLink } from '@tamarindo/core';

import { dryRunImport } from '../imports/dry-run.ts';
import type { Services } from '../services.ts';
import type { Finding } from './finding.ts';

export async function checkImport(services: Services, linkText: string): Promise<Finding> {
  const link = parseInstagramLink(linkText);
  if (!link.isValid) return { level: 'fail', message: `The link is refused: ${link.problem}` };

  const { recipe, content, logFields } = await dryRunImport(services, link.url);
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
