import { IMPORT_FORMAT } from '@tamarindo/server/writer/index';

import { buildImportReply, buildTranscript } from './import-replies.ts';
import {
  type ChatRequestBody,
  type ProtocolServer,
  startProtocolServer,
} from './protocol-server.ts';
import { type Pacing, sendCompletion, sendJson } from './send-completion.ts';

/** Writes a recipe in about four seconds, so that the preview shows it being typed. */
export const TYPING_PACING: Pacing = { chunkLength: 20, chunkDelayMs: 25 };

async function buildReplyText(request: ChatRequestBody): Promise<string> {
  const formatName = request.response_format?.json_schema?.name;
  if (formatName === IMPORT_FORMAT.name) return JSON.stringify(await buildImportReply(request));
  return '{}';
}

/** Starts a stand-in for the chat and speech services. Without `pacing` it replies at once. */
export function startModelStandIn({ pacing }: { pacing?: Pacing } = {}): Promise<ProtocolServer> {
  return startProtocolServer({
    handleChat: async (request, response) =>
      sendCompletion(request, response, { text: await buildReplyText(request), pacing }),
    handleTranscription: async (file, response) =>
      sendJson(response, { text: await buildTranscript(file) }),
  });
}
