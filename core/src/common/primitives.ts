import { z } from 'zod';

import { LIMITS } from './limits.ts';

/** Lower-cased, because PostgreSQL returns UUIDs that way and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31, 23, 59, 59, 999);

export const timestampSchema = z.iso.datetime({ offset: true, abort: true }).refine((timestamp) => {
  const epochMs = Date.parse(timestamp);
  return epochMs >= 0 && epochMs <= MAX_TIMESTAMP_MS;
}, 'Expected a time between the years 1970 and 9999');

export const webUrlSchema = z
  .url({ protocol: /^https?$/ })
  .max(LIMITS.urlLength)
  .regex(/^[!-~]+$/, 'Expected a percent-encoded URL');
