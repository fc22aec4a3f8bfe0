import { type IngredientsRequest, NO_WISHES } from '@tamarindo/core';

import { loadPrompt } from '../writer/index.ts';
import { askModel, type AssistantCall, type AssistantResult } from './ask-model.ts';
import { buildLocaleFields } from './brief.ts';
import { buildNewDraft, checkNewRecipe } from './new-draft.ts';
import { checkPantryUse, markIngredientsToBuy } from './pantry.ts';
import { recordExchange } from './record-exchange.ts';
import { PANTRY_FORMAT } from './reply-formats.ts';

const PANTRY_PROMPT = loadPrompt(import.meta.url, 'pantry');

/** Ignores `request.draft`, so that another recipe never influences the new one. */
export async function draftFromIngredients(
  call: AssistantCall,
  request: IngredientsRequest,
): Promise<AssistantResult> {
  const { ingredients: items, wishes: standingWishes = NO_WISHES } = request;
  const locale = buildLocaleFields(request, call.user.locale);
  const pantry = items.map((item, index) => ({ number: index + 1, item }));
  const { reply, report } = await askModel(call, {
    format: PANTRY_FORMAT,
    instructions: PANTRY_PROMPT,
    brief: { ...locale, standingWishes, pantry },
    checkReply: ({ recipe }) =>
      recipe ? [...checkNewRecipe(recipe, standingWishes), ...checkPantryUse(recipe, items)] : [],
  });
  const { kind, recipe } = reply;
  const draft =
    recipe &&
    markIngredientsToBuy(buildNewDraft(recipe, standingWishes, call.user.id), recipe, items);
  return recordExchange(
    { kind, draft, reply: reply.reply, report },
    { text: items.join(', '), language: locale.language },
  );
}
