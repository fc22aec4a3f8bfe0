import { z } from 'zod';

import { LIMITS } from './limits.ts';

/** Lower-cased, because PostgreSQL returns UUIDs that way and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

export const timestampSchema = z.iso.datetime({ offset: true });

export const webUrlSchema = z
  .url({ protocol: /^https?$/ })
  .max(LIMITS.urlLength)
  .regex(/^[!-~]+$/, 'Expected a percent-encoded URL');
