import {
  AiError,
  type ChatModel,
  type Completion,
  type ContentPart,
  markAsPaid,
  type ModelMessage,
  type TokenUsage,
} from '../ai/index.ts';
import { checkRecipe } from './checks/check-recipe.ts';
import type { Fault } from './fault.ts';
import { loadPrompt } from './load-prompt.ts';
import { type ParsedReply, parseReply } from './parse-reply.ts';
import type { ReplyFormat } from './reply-format.ts';
import type { WriterReply } from './written-recipe.ts';

const HOUSE_STYLE_PROMPT = loadPrompt(import.meta.url, 'house-style');
const REPAIR_PROMPT = loadPrompt(import.meta.url, 'repair');
const MAX_REPORTED_FAULT_COUNT = 30;

export interface WriterTask<Reply extends WriterReply> {
  format: ReplyFormat<Reply>;
  /** Follows the house style in the system message. */
  instructions: string;
  /** The user message. */
  content: string | ContentPart[];
  /** The task's own checks, which run after the shared ones. */
  checkReply?: (reply: Reply) => Fault[];
  /** Minor faults that the task's input already had, which are not the model's to repair. */
  knownFaults?: Fault[];
  /** Restores whatever the repair round must not change, before the repaired reply is checked. */
  mergeRepair?: (firstReply: Reply, repairedReply: Reply) => Reply;
  signal?: AbortSignal;
  /** Receives the first reply's text so far. The repair round is not streamed. */
  onText?: (text: string) => void;
}

/** Holds no recipe text, so it can be logged. */
export interface WriterReport {
  /** What the checks found in the first reply. Any fault starts the repair round. */
  initialFaultCodes: string[];
  /** The minor faults of the accepted reply. */
  remainingFaultCodes: string[];
  usage: TokenUsage;
}

export interface WriterResult<Reply> {
  reply: Reply;
  report: WriterReport;
}

function reviewCompletion<Reply extends WriterReply>(
  task: WriterTask<Reply>,
  completion: Completion,
  firstReply: Reply | null = null,
): ParsedReply<Reply> {
  const parsed = parseReply(completion, task.format);
  if (!parsed.reply) return parsed;

  const reply = (firstReply && task.mergeRepair?.(firstReply, parsed.reply)) ?? parsed.reply;
  const knownMessages = new Set(task.knownFaults?.map(({ message }) => message));
  const faults = [
    ...(reply.recipe ? checkRecipe(reply.recipe) : []),
    ...(task.checkReply?.(reply) ?? []),
  ].filter(({ severity, message }) => severity !== 'minor' || !knownMessages.has(message));
  return { reply, faults };
}

function isAcceptable<Reply>(
  review: ParsedReply<Reply>,
): review is { reply: Reply; faults: Fault[] } {
  return review.reply !== null && review.faults.every(({ severity }) => severity === 'minor');
}

/** A repair of minor faults counts only if it keeps the recipe and adds no faults. */
function chooseReview<Reply extends WriterReply>(
  first: ParsedReply<Reply>,
  repaired: ParsedReply<Reply>,
): ParsedReply<Reply> {
  if (!isAcceptable(first)) return repaired;
  const isImproved =
    isAcceptable(repaired) &&
    repaired.reply.recipe !== null &&
    repaired.faults.length <= first.faults.length;
  return isImproved ? repaired : first;
}

function buildRepairMessages({ text, isTruncated }: Completion, faults: Fault[]): ModelMessage[] {
  const faultLines = [...new Set(faults.map(({ message }) => `- ${message}`))];
  const request: ModelMessage = {
    role: 'user',
    content: [REPAIR_PROMPT, ...faultLines.slice(0, MAX_REPORTED_FAULT_COUNT)].join('\n'),
  };
  // Services refuse an empty message, and a runaway reply would be paid for twice.
  return isTruncated || text === '' ? [request] : [{ role: 'assistant', content: text }, request];
}

function buildResult<Reply>(
  review: ParsedReply<Reply>,
  initialFaults: Fault[],
  completions: Completion[],
): WriterResult<Reply> {
  const remainingFaultCodes = review.faults.map(({ code }) => code);
  const breaksWish = review.faults.some(({ severity }) => severity === 'wish');
  if (!isAcceptable(review)) {
    const message = `The repaired reply fails these checks: ${[...new Set(remainingFaultCodes)].join(', ')}`;
    throw new AiError(breaksWish ? 'wishes_not_met' : 'invalid_reply', message, {
      wasPaidCallMade: true,
    });
  }
  const sumTokens = (key: keyof TokenUsage): number =>
    completions.reduce((sum, { usage }) => sum + usage[key], 0);
  return {
    reply: review.reply,
    report: {
      initialFaultCodes: initialFaults.map(({ code }) => code),
      remainingFaultCodes,
      usage: { inputTokens: sumTokens('inputTokens'), outputTokens: sumTokens('outputTokens') },
    },
  };
}

/** Asks the model, checks its reply, and allows one repair round. Rejects with an `AiError`. */
export async function writeRecipe<Reply extends WriterReply>(
  chatModel: ChatModel,
  task: WriterTask<Reply>,
): Promise<WriterResult<Reply>> {
  const { format, signal, onText } = task;
  const messages: ModelMessage[] = [
    { role: 'system', content: `${HOUSE_STYLE_PROMPT}\n\n${task.instructions}` },
    { role: 'user', content: task.content },
  ];
  const completion = await chatModel.complete({ messages, format, signal, onText });
  const first = reviewCompletion(task, completion);
  if (first.faults.length === 0) return buildResult(first, [], [completion]);

  let repair: Completion;
  try {
    const repairMessages = [...messages, ...buildRepairMessages(completion, first.faults)];
    repair = await chatModel.complete({ messages: repairMessages, format, signal });
  } catch (error) {
    if (!(error instanceof AiError)) throw error;
    if (error.code === 'cancelled' || !isAcceptable(first)) throw markAsPaid(error);
    return buildResult(first, first.faults, [completion]);
  }
  const repaired = reviewCompletion(task, repair, first.reply);
  return buildResult(chooseReview(first, repaired), first.faults, [completion, repair]);
}
