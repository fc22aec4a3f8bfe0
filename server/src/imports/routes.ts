import {
  importJobSchema,
  importListSchema,
  importRequestSchema,
  parseInstagramLink,
} from '@tamarindo/core';

import type { ServerContext } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import { idParamsSchema, noContentSchema, type Router } from '../http/router.ts';
import { deleteJob } from './jobs/end-job.ts';
import { convertJobRow, findJob, listOpenJobs } from './jobs/job-rows.ts';
import { startJob } from './jobs/start-job.ts';

export function registerImportRoutes(router: Router, context: ServerContext): void {
  router.post(
    '/imports',
    {
      schema: {
        summary: 'Import an Instagram post, or retry its failed import',
        body: importRequestSchema,
        response: { 200: importJobSchema },
      },
    },
    async ({ user, timeZone, body }) => {
      const link = parseInstagramLink(body.url);
      if (!link.isValid) {
        throw new ApiError(
          'invalid_link',
          `url is not a link to an Instagram post: ${link.problem}`,
        );
      }
      const language = body.language ?? user.locale;
      const job = await startJob(context, { userId: user.id, timeZone, url: link.url, language });
      return convertJobRow(job);
    },
  );

  router.get(
    '/imports',
    { schema: { summary: 'List running and failed imports', response: { 200: importListSchema } } },
    async ({ user }) => {
      const jobs = await listOpenJobs(context.database, user.id);
      return { imports: jobs.map(convertJobRow) };
    },
  );

  router.get(
    '/imports/:id',
    {
      schema: {
        summary: 'Get an import',
        params: idParamsSchema,
        response: { 200: importJobSchema },
      },
    },
    async ({ user, params }) => {
      const job = await findJob(context.database, user.id, params.id);
      if (!job) throw new ApiError('not_found', `This account has no import ${params.id}`);
      return convertJobRow(job);
    },
  );

  router.delete(
    '/imports/:id',
    {
      schema: {
        summary: 'Cancel a running import, or dismiss one that has ended',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteJob(context, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
