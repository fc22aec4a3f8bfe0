import { type DescribeRequest, NO_WISHES } from '@tamarindo/core';

import { loadPrompt } from '../writer/index.ts';
import { askModel, type AssistantCall, type AssistantResult } from './ask-model.ts';
import { buildLocaleFields } from './brief.ts';
import { buildNewDraft, checkNewRecipe } from './new-draft.ts';
import { recordExchange } from './record-exchange.ts';
import { DESCRIBE_FORMAT } from './reply-formats.ts';

const DESCRIBE_PROMPT = loadPrompt(import.meta.url, 'describe');

/** Ignores `request.draft`, so that another recipe never influences the new one. */
export async function draftFromDescription(
  call: AssistantCall,
  request: DescribeRequest,
): Promise<AssistantResult> {
  const { prompt, wishes: standingWishes = NO_WISHES } = request;
  const locale = buildLocaleFields(request, call.user.locale);
  const { reply, report } = await askModel(call, {
    format: DESCRIBE_FORMAT,
    instructions: DESCRIBE_PROMPT,
    brief: { ...locale, standingWishes, request: prompt },
    checkReply: ({ recipe }) => checkNewRecipe(recipe, standingWishes),
  });
  const draft = reply.recipe && buildNewDraft(reply.recipe, standingWishes, call.user.id);
  return recordExchange(
    { kind: reply.kind, draft, reply: reply.reply, report },
    { text: prompt, language: locale.language },
  );
}
