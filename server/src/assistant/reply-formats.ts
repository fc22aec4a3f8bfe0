import { ASSISTANT_REPLY_KINDS, servingsSchema } from '@tamarindo/core';
import { z } from 'zod';

import {
  createReplyFormat,
  replyTextSchema,
  writtenIngredientSchema,
  writtenRecipeSchema,
} from '../writer/index.ts';
import { statedWishesSchema } from './wishes.ts';

// The title streams first. The wishes follow, so that the model has them before it picks a food.
const { title, ...otherFields } = writtenRecipeSchema.shape;
const draftedRecipeSchema = z.object({ title, wishes: statedWishesSchema, ...otherFields });
export type DraftedRecipe = z.infer<typeof draftedRecipeSchema>;

const describeReplySchema = z.object({
  kind: z.enum(['new', 'answer']),
  recipe: draftedRecipeSchema.nullable(),
  reply: replyTextSchema,
});
export type DescribeReply = z.infer<typeof describeReplySchema>;

const pantryRecipeSchema = draftedRecipeSchema.extend({
  ingredients: z.array(writtenIngredientSchema.extend({ pantryItem: z.number().nullable() })),
});
export type PantryRecipe = z.infer<typeof pantryRecipeSchema>;

const chatReplySchema = z.object({
  kind: z.enum(ASSISTANT_REPLY_KINDS),
  recipe: draftedRecipeSchema.nullable(),
  scaleToServings: servingsSchema.nullable(),
  /** Step ids, and "cover". */
  outdatedPictures: z.array(z.string()).catch([]),
  reply: replyTextSchema,
});
export type ChatReply = z.infer<typeof chatReplySchema>;

/** What the replies to all three routes have in common. */
export type AssistantReply = Pick<ChatReply, 'kind' | 'recipe' | 'reply'>;

export const DESCRIBE_FORMAT = createReplyFormat('recipe_describe', describeReplySchema);
export const PANTRY_FORMAT = createReplyFormat(
  'recipe_pantry',
  describeReplySchema.extend({ recipe: pantryRecipeSchema.nullable() }),
);
export const CHAT_FORMAT = createReplyFormat('recipe_chat', chatReplySchema);
