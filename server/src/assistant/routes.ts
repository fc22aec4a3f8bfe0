import {
  assistantResponseSchema,
  chatRequestSchema,
  describeRequestSchema,
  ingredientsRequestSchema,
} from '@tamarindo/core';

import type { ServerContext } from '../context.ts';
import type { Router } from '../http/router.ts';
import { respondToMessage } from './chat/respond-to-message.ts';
import { draftFromDescription } from './draft-from-description.ts';
import { draftFromIngredients } from './draft-from-ingredients.ts';
import { handleAssistantRequest } from './http/handle-request.ts';

const sharedSchema = {
  description:
    'With `Accept: text/event-stream`, sends `partial` events and then `final` (this response) or `error`.',
  response: { 200: assistantResponseSchema },
};

export function registerAssistantRoutes(router: Router, context: ServerContext): void {
  router.post(
    '/assistant/describe',
    { schema: { ...sharedSchema, summary: 'Draft a described dish', body: describeRequestSchema } },
    ({ body }, reply) =>
      handleAssistantRequest(context, reply, (call) => draftFromDescription(call, body)),
  );

  router.post(
    '/assistant/ingredients',
    {
      schema: {
        ...sharedSchema,
        summary: 'Draft from ingredients',
        body: ingredientsRequestSchema,
      },
    },
    ({ body }, reply) =>
      handleAssistantRequest(context, reply, (call) => draftFromIngredients(call, body)),
  );

  router.post(
    '/assistant/chat',
    { schema: { ...sharedSchema, summary: 'Edit or ask about a draft', body: chatRequestSchema } },
    ({ body }, reply) =>
      handleAssistantRequest(context, reply, (call) => respondToMessage(call, body)),
  );
}
