import { z } from 'zod';

import { LIMITS } from '../common/limits.ts';
import { idSchema, webUrlSchema } from '../common/primitives.ts';
import { createRequiredTextSchema, createTextSchema } from '../common/text.ts';

export const EVIDENCE_SOURCES = ['caption', 'heard', 'seen', 'estimated'] as const;
export type EvidenceSource = (typeof EVIDENCE_SOURCES)[number];

/** Where an imported amount came from. The creator's own comments count as `caption`. */
export const evidenceSchema = z.object({
  source: z.enum(EVIDENCE_SOURCES),
  quote: createTextSchema(LIMITS.noteLength).nullable().default(null),
  timeSec: z.number().min(0).max(LIMITS.quantity).nullable().default(null),
  /** The video frame, for `seen`. */
  imageUrl: webUrlSchema.nullable().default(null),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const ingredientSchema = z.object({
  id: idSchema,
  position: z.int().min(0).max(LIMITS.ingredientCount),
  name: createRequiredTextSchema(LIMITS.nameLength),
  /** Null means "to taste" and is never scaled. */
  quantity: z.number().positive().max(LIMITS.quantity).nullable().default(null),
  /** A `Unit` key, or the unit as written when it is not a known one. */
  unit: createTextSchema(LIMITS.unitLength).nullable().default(null),
  note: createTextSchema(LIMITS.noteLength).nullable().default(null),
  /** The heading that it is listed under, such as "For the sauce". */
  group: createTextSchema(LIMITS.nameLength).nullable().default(null),
  /** The plain English food name, which is the key into the food table. */
  food: createTextSchema(LIMITS.nameLength).nullable().default(null),
  /** The edible weight of `quantity`. */
  grams: z.number().min(0).max(LIMITS.quantity).nullable().default(null),
  evidence: evidenceSchema.nullable().default(null),
  /** In a draft made from the cook's ingredients: neither on their list nor a pantry basic. */
  toBuy: z.boolean().default(false),
});
export type Ingredient = z.infer<typeof ingredientSchema>;
