import type { ChatMessage, Wishes } from '@tamarindo/core';

import type { DraftView } from './chat/draft-view.ts';

const US_MEASURE_REGIONS = new Set(['US', 'PR', 'GU', 'VI', 'AS', 'LR']);
const REGION_SUBTAG = /[-_]([a-z]{2}|\d{3})(?:[-_]|$)/i;

/** The user message of an assistant call. It is sent as JSON, so the cook's text stays data. */
export interface Brief {
  language: string;
  region: string | null;
  measures: 'metric' | 'us';
  /** From the pills, or from earlier requests about the draft. */
  standingWishes: Wishes;
  pantry?: { number: number; item: string }[];
  draft?: DraftView | null;
  conversation?: Pick<ChatMessage, 'role' | 'text'>[];
  request?: string;
}

export function buildLocaleFields(
  request: { language?: string; region?: string },
  accountLocale: string,
): Pick<Brief, 'language' | 'region' | 'measures'> {
  const language = request.language ?? accountLocale;
  const region = request.region ?? language.match(REGION_SUBTAG)?.[1]?.toUpperCase() ?? null;
  return { language, region, measures: region && US_MEASURE_REGIONS.has(region) ? 'us' : 'metric' };
}
