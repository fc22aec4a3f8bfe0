import type { AssistantReplyKind, Recipe, User } from '@tamarindo/core';

import type { ChatModel } from '../ai/index.ts';
import {
  createFault,
  type Fault,
  loadPrompt,
  writeRecipe,
  type WriterReport,
  type WriterResult,
  type WriterTask,
} from '../writer/index.ts';
import type { Brief } from './brief.ts';
import type { AssistantReply } from './reply-formats.ts';

const ASSISTANT_PROMPT = loadPrompt(import.meta.url, 'assistant');

export interface AssistantCall {
  chatModel: ChatModel;
  user: Pick<User, 'id' | 'locale'>;
  signal?: AbortSignal;
  onText?: (text: string) => void;
}

export interface AssistantResult {
  kind: AssistantReplyKind;
  draft: Recipe | null;
  reply: string;
  report: WriterReport;
}

interface AssistantTask<Reply extends AssistantReply> extends Pick<
  WriterTask<Reply>,
  'format' | 'instructions' | 'knownFaults'
> {
  brief: Brief;
  checkReply(reply: Reply): Fault[];
}

function checkKind({ kind, recipe, reply }: AssistantReply): Fault[] {
  if (kind === 'new' && !recipe) {
    return [createFault('invalid', 'missing_recipe', 'Kind "new" needs a recipe.')];
  }
  if (kind === 'answer' && (recipe || reply === '')) {
    return [
      createFault('invalid', 'invalid_answer', 'Kind "answer" needs a reply and a null recipe.'),
    ];
  }
  return [];
}

/** Otherwise the model could pass the repair round by forgetting the wish that it broke. */
function restoreStatedWishes<Reply extends AssistantReply>(first: Reply, repaired: Reply): Reply {
  if (!first.recipe || !repaired.recipe) return repaired;
  return { ...repaired, recipe: { ...repaired.recipe, wishes: first.recipe.wishes } };
}

/** Runs the writer with the instructions and checks that all three routes share. */
export function askModel<Reply extends AssistantReply>(
  { chatModel, signal, onText }: AssistantCall,
  { format, instructions, knownFaults, brief, checkReply }: AssistantTask<Reply>,
): Promise<WriterResult<Reply>> {
  return writeRecipe(chatModel, {
    format,
    instructions: `${ASSISTANT_PROMPT}\n\n${instructions}`,
    content: JSON.stringify(brief),
    checkReply: (reply) => [...checkKind(reply), ...checkReply(reply)],
    knownFaults,
    mergeRepair: restoreStatedWishes,
    signal,
    onText,
  });
}
