import { z } from 'zod';

import { languageTagSchema } from '../common/languages.ts';
import { userSchema } from './user.ts';

export const SIGN_IN_CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;

/** Folds full-width input and drops whitespace and the invisible marks that pasting adds. */
function compactInput(text: string): string {
  return text.normalize('NFKC').replace(/[\s\u200b-\u200f\u202a-\u202e\u2060]/g, '');
}

export const emailSchema = z
  .string()
  .overwrite(compactInput)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .check(z.email());

export const signInCodeSchema = z
  .string()
  .overwrite((code) => compactInput(code).replaceAll('-', ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `Expected ${SIGN_IN_CODE_LENGTH} digits`);

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: languageTagSchema.optional(),
});

export const sessionRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const sessionResponseSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** True when this sign-in created the account, which then adopts the phone's theme and language. */
  isNewUser: z.boolean(),
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
