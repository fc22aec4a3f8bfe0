import { z } from 'zod';

import { languageTagSchema } from '../common/languages.ts';
import { LIMITS } from '../common/limits.ts';
import { idSchema, timestampSchema } from '../common/primitives.ts';
import { createTextSchema } from '../common/text.ts';

export const THEMES = ['fresh', 'warm', 'mono', 'ocean'] as const;
export type ThemeName = (typeof THEMES)[number];
export const DEFAULT_THEME: ThemeName = 'warm';

export const COLOR_MODES = ['light', 'dark', 'system'] as const;
export type ColorMode = (typeof COLOR_MODES)[number];
export const DEFAULT_COLOR_MODE: ColorMode = 'system';

export const userSchema = z.object({
  id: idSchema,
  displayName: createTextSchema(LIMITS.nameLength),
  email: z.string(),
  locale: languageTagSchema,
  theme: z.enum(THEMES),
  mode: z.enum(COLOR_MODES),
  /** Whether usage events and crash reports are collected. */
  sharesUsage: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = userSchema
  .pick({ displayName: true, locale: true, theme: true, mode: true, sharesUsage: true })
  .partial();
export type UserUpdate = z.infer<typeof userUpdateSchema>;
