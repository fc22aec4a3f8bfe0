import { z } from 'zod';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { idParamsSchema, type Router } from '../http/router.ts';
import { findPicture } from './pictures.ts';

const pictureResponse = {
  description: 'The picture',
  content: { 'image/webp': { schema: z.unknown() } },
};

export function registerPictureRoutes(router: Router, { database }: ServerContext): void {
  router.get(
    '/pictures/:id',
    {
      schema: {
        summary: 'Get a picture',
        params: idParamsSchema,
        response: { 200: pictureResponse },
      },
    },
    async ({ user, params }, reply) => {
      const picture = await findPicture(database, user.id, params.id);
      if (!picture) throw new ApiError('not_found', `This account has no picture ${params.id}`);
      return reply
        .type(picture.contentType)
        .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization' })
        .send(picture.data);
    },
  );
}
