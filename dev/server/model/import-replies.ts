import type { ImportReply } from '@tamarindo/server/writer/index';

import type { ChatRequestBody } from './protocol-server.ts';

export async function buildImportReply(_request: ChatRequestBody): Promise<ImportReply> {
  return { recipe: null, reply: 'I could not find a recipe in this post.' };
}

export async function buildTranscript(_file: File): Promise<string> {
  return '';
}
