import { NO_WISHES, type Wishes } from '@tamarindo/core';

import { appendMessages } from '../writer/index.ts';
import type { AssistantResult } from './ask-model.ts';
import { getLabelReminder } from './label-reminder.ts';

/** Completes the reply's text, and appends the request and the reply to the draft's thread. */
export function recordExchange(
  result: AssistantResult,
  request: { text: string; language: string; draftWishes?: Wishes },
): AssistantResult {
  const { kind, draft } = result;
  if (!draft) return result;

  const previousWishes = kind === 'new' ? NO_WISHES : (request.draftWishes ?? NO_WISHES);
  const reminder = getLabelReminder(draft.wishes, previousWishes, request.language);
  // A message cannot be empty, and a missing remark is no reason to withhold a recipe.
  const reply = [result.reply || draft.title, reminder].filter(Boolean).join('\n\n');
  return {
    ...result,
    reply,
    draft: appendMessages(draft, [
      { role: 'user', text: request.text },
      { role: 'assistant', text: reply },
    ]),
  };
}
