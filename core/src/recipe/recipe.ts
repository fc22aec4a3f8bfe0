import { z } from 'zod';

import { languageTagSchema } from '../common/languages.ts';
import { LIMITS } from '../common/limits.ts';
import { idSchema, timestampSchema, webUrlSchema } from '../common/primitives.ts';
import { createRequiredTextSchema, createTextSchema } from '../common/text.ts';
import { coverSchema, DEFAULT_COVER } from './cover.ts';
import { ingredientSchema } from './ingredient.ts';
import { nutritionSchema } from './nutrition.ts';
import { stepSchema } from './step.ts';
import { NO_WISHES, servingsSchema, wishesSchema } from './wishes.ts';

export const RECIPE_ORIGINS = ['imported', 'generated', 'manual'] as const;
export const RECIPE_STATUSES = ['draft', 'saved'] as const;
export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export const MESSAGE_ROLES = ['user', 'assistant'] as const;

const minutesSchema = z.int().min(0).max(LIMITS.durationMin);
const draftVersionSchema = z.int32().min(0);

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(MESSAGE_ROLES),
  text: createRequiredTextSchema(LIMITS.messageLength),
  draftVersion: draftVersionSchema,
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

function hasUniqueIds(rows: { id: string }[]): boolean {
  return new Set(rows.map((row) => row.id)).size === rows.length;
}

/** A recipe with its child rows. The order of each array is the order that the cook sees. */
export const recipeSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  title: createRequiredTextSchema(LIMITS.titleLength),
  description: createTextSchema(LIMITS.descriptionLength).default(''),
  imageUrl: webUrlSchema.nullable().default(null),
  cover: coverSchema.default(DEFAULT_COVER),
  origin: z.enum(RECIPE_ORIGINS),
  status: z.enum(RECIPE_STATUSES),
  sourceUrl: webUrlSchema.nullable().default(null),
  /** The video creator's Instagram handle, without the "@". */
  creatorHandle: createTextSchema(LIMITS.nameLength).nullable().default(null),
  /** On a draft that edits a saved recipe: the id of that recipe. */
  originalId: idSchema.nullable().default(null),
  /** The `draftVersion` that the original had when this draft was made from it. */
  originalVersion: draftVersionSchema.nullable().default(null),
  draftVersion: draftVersionSchema.default(1),
  servings: servingsSchema,
  prepMin: minutesSchema,
  cookMin: minutesSchema,
  difficulty: z.enum(DIFFICULTIES),
  language: languageTagSchema,
  wishes: wishesSchema.default(NO_WISHES),
  ingredients: z
    .array(ingredientSchema)
    .max(LIMITS.ingredientCount)
    .refine(hasUniqueIds, 'Expected unique ingredient ids'),
  steps: z.array(stepSchema).max(LIMITS.stepCount).refine(hasUniqueIds, 'Expected unique step ids'),
  nutrition: nutritionSchema.nullable().default(null),
  messages: z
    .array(chatMessageSchema)
    .max(LIMITS.messageCount)
    .refine(hasUniqueIds, 'Expected unique message ids')
    .default([]),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Recipe = z.infer<typeof recipeSchema>;

export function getTotalMinutes(recipe: Pick<Recipe, 'prepMin' | 'cookMin'>): number {
  return recipe.prepMin + recipe.cookMin;
}

/** Sets each row's `position` to its index. */
export function assignPositions<Row extends object>(rows: Row[]): (Row & { position: number })[] {
  return rows.map((row, position) => ({ ...row, position }));
}
