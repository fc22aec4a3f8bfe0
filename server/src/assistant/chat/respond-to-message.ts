import { type ChatRequest, NO_WISHES, type Recipe, type Wishes } from '@tamarindo/core';

import { createFault, type Fault, loadPrompt } from '../../writer/index.ts';
import { askModel, type AssistantCall, type AssistantResult } from '../ask-model.ts';
import { buildLocaleFields } from '../brief.ts';
import { buildNewDraft, checkNewRecipe } from '../new-draft.ts';
import { recordExchange } from '../record-exchange.ts';
import { CHAT_FORMAT, type ChatReply } from '../reply-formats.ts';
import { buildDraftView } from './draft-view.ts';
import { applyEdit, checkEdit, findDraftFaults } from './edit.ts';

const CHAT_PROMPT = loadPrompt(import.meta.url, 'chat');
const RECENT_MESSAGE_COUNT = 12;

/** Diets and exclusions belong to the cook, and follow them to another dish. Time and servings do not. */
function getLastingWishes(draft: Recipe | null): Wishes {
  const { diets, excludedFoods } = draft?.wishes ?? NO_WISHES;
  return { ...NO_WISHES, diets, excludedFoods };
}

function checkChatReply(reply: ChatReply, draft: Recipe | null): Fault[] {
  if (reply.kind === 'edit' && draft) return checkEdit(reply, draft);
  if (reply.kind === 'edit' && !reply.recipe) {
    return [createFault('invalid', 'missing_draft', 'There is no draft to edit.')];
  }
  return checkNewRecipe(reply.recipe, getLastingWishes(draft));
}

function applyChatReply(
  reply: ChatReply,
  draft: Recipe | null,
  ownerId: string,
): Pick<AssistantResult, 'kind' | 'draft'> {
  if (reply.kind === 'edit' && draft) return { kind: 'edit', draft: applyEdit(reply, draft) };
  if (!reply.recipe) return { kind: 'answer', draft };
  return { kind: 'new', draft: buildNewDraft(reply.recipe, getLastingWishes(draft), ownerId) };
}

/** The model sees only `request.draft`; nothing is read from the database. */
export async function respondToMessage(
  call: AssistantCall,
  request: ChatRequest,
): Promise<AssistantResult> {
  const draft = request.draft ? { ...request.draft, ownerId: call.user.id } : null;
  const locale = buildLocaleFields(request, call.user.locale);
  const recentMessages = draft?.messages.slice(-RECENT_MESSAGE_COUNT) ?? [];
  const { reply, report } = await askModel(call, {
    format: CHAT_FORMAT,
    instructions: CHAT_PROMPT,
    brief: {
      ...locale,
      // The draft's own servings are current; the cook may have changed them by hand.
      standingWishes: { ...(draft?.wishes ?? NO_WISHES), servings: null },
      draft: draft && buildDraftView(draft),
      conversation: recentMessages.map(({ role, text }) => ({ role, text })),
      request: request.message,
    },
    knownFaults: draft ? findDraftFaults(draft) : [],
    checkReply: (candidate) => checkChatReply(candidate, draft),
  });
  return recordExchange(
    { ...applyChatReply(reply, draft, call.user.id), reply: reply.reply, report },
    { text: request.message, language: locale.language, draftWishes: draft?.wishes },
  );
}
