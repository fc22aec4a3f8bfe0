import { z } from 'zod';

import { timestampSchema } from './primitives.ts';

export const quotaSchema = z.object({
  limit: z.int(),
  remaining: z.int(),
  resetAt: timestampSchema,
});
export type Quota = z.infer<typeof quotaSchema>;
