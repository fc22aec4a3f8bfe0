import type { Brief } from '@tamarindo/server/assistant/brief';
import {
  CHAT_FORMAT,
  DESCRIBE_FORMAT,
  PANTRY_FORMAT,
} from '@tamarindo/server/assistant/reply-formats';
import { IMPORT_FORMAT } from '@tamarindo/server/writer/index';

import { buildTranscript } from '../imports/sample-transcripts.ts';
import { buildChatReply } from './assistant/chat-replies.ts';
import { buildDescribeReply, buildPantryReply } from './assistant/draft-replies.ts';
import { buildImportReply } from './import-replies.ts';
import {
  type ChatRequestBody,
  type ProtocolServer,
  startProtocolServer,
} from './protocol-server.ts';
import { type Pacing, sendCompletion, sendJson } from './send-completion.ts';

/** Writes a recipe in about four seconds, so that the preview shows it being typed. */
export const TYPING_PACING: Pacing = { chunkLength: 20, chunkDelayMs: 25 };

function readBrief({ messages }: ChatRequestBody): Brief {
  return JSON.parse(String(messages.find(({ role }) => role === 'user')?.content));
}

async function buildReply(request: ChatRequestBody): Promise<object> {
  switch (request.response_format?.json_schema?.name) {
    case DESCRIBE_FORMAT.name:
      return buildDescribeReply(readBrief(request));
    case PANTRY_FORMAT.name:
      return buildPantryReply(readBrief(request));
    case CHAT_FORMAT.name:
      return buildChatReply(readBrief(request));
    case IMPORT_FORMAT.name:
      return buildImportReply(request);
    default:
      return {};
  }
}

/** Starts a stand-in for the chat and speech services. Without `pacing` it replies at once. */
export function startModelStandIn({ pacing }: { pacing?: Pacing } = {}): Promise<ProtocolServer> {
  return startProtocolServer({
    async handleChat(request, response) {
      // Nobody sees a repair round being written, so it is not paced.
      const isRepair = request.messages.some(({ role }) => role === 'assistant');
      const text = JSON.stringify(await buildReply(request));
      await sendCompletion(request, response, { text, pacing: isRepair ? undefined : pacing });
    },
    handleTranscription: async (file, response) =>
      sendJson(response, { text: await buildTranscript(file) }),
  });
}
