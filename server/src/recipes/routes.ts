import {
  recipeChangesSchema,
  recipeSchema,
  recipeWriteSchema,
  timestampSchema,
} from '@tamarindo/core';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { idParamsSchema, noContentSchema, type Router } from '../http/router.ts';
import { deleteRecipe } from './delete-recipe.ts';
import { listChanges } from './list-changes.ts';
import { writeRecipe } from './write-recipe.ts';

const cursorSchema = z.string().regex(/^\d{0,15}$/, 'Expected the cursor of an earlier response');

export function registerRecipeRoutes(router: Router, context: ServerContext): void {
  router.get(
    '/recipes',
    {
      schema: {
        summary: 'List the changes after a cursor',
        querystring: z.object({ since: cursorSchema.default('') }),
        response: { 200: recipeChangesSchema },
      },
      // Each recipe was validated when it was written; doing so again doubles the cost of a page.
      serializerCompiler: () => JSON.stringify,
    },
    ({ user, query }) => listChanges(context, user.id, Number(query.since)),
  );

  router.put(
    '/recipes/:id',
    {
      schema: {
        summary: 'Write a recipe; the later updatedAt wins',
        params: idParamsSchema,
        body: recipeWriteSchema,
        response: { 200: recipeSchema },
      },
    },
    ({ user, params, body: { replacesDraftId, draftOnly, ...fields } }) =>
      writeRecipe(
        context,
        { ...fields, id: params.id, ownerId: user.id },
        { replacesDraftId, draftOnly },
      ),
  );

  router.delete(
    '/recipes/:id',
    {
      schema: {
        summary: 'Delete a recipe, unless it was edited after deletedAt',
        params: idParamsSchema,
        querystring: z.object({
          deletedAt: timestampSchema.optional(),
          draftOnly: z.stringbool().optional(),
        }),
        response: { 200: recipeSchema, 204: noContentSchema },
      },
    },
    async ({ user, params, query }, reply) => {
      const laterEdit = await deleteRecipe(context.database, {
        ownerId: user.id,
        ...params,
        ...query,
      });
      return laterEdit ?? reply.status(204).send();
    },
  );
}
