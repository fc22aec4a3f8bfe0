import cors from '@fastify/cors';
import staticFiles from '@fastify/static';
import { fastify } from 'fastify';

import type { PhoneAlert, PhoneMessages, PreviewConfig } from '../phone-protocol.ts';
import { startAlertScheduler } from './alert-scheduler.ts';
import type { MailInbox } from './mail-inbox.ts';

const VISIBLE_MAIL_COUNT = 3;
/** The responses hold sign-in codes, which no other site in the browser may read. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

interface PhoneServerOptions {
  config: PreviewConfig;
  inbox: MailInbox;
  previewDirectory?: string;
  log(line: string): void;
}

/** Serves the parts of the stand-in phone that must outlive the page: its mail and its alerts. */
export async function startPhoneServer({
  config,
  inbox,
  previewDirectory,
  log,
}: PhoneServerOptions): Promise<{ url: string; close(): Promise<void> }> {
  const server = fastify({ forceCloseConnections: true });
  const scheduler = startAlertScheduler(({ label }) =>
    log(`Notification: ${label.title} (${label.body})`),
  );
  server.addHook('onClose', async () => scheduler.stop());
  await server.register(cors, { origin: LOOPBACK_ORIGIN, methods: ['GET', 'PUT'] });

  server.get('/phones/config', async () => config);
  server.get<{ Params: { id: string } }>(
    '/phones/:id/messages',
    async ({ params }): Promise<PhoneMessages> => ({
      mails: inbox.mails.slice(-VISIBLE_MAIL_COUNT).reverse(),
      deliveredAlerts: scheduler.listDelivered(params.id),
    }),
  );
  server.put<{ Params: { id: string }; Body: PhoneAlert[] }>(
    '/phones/:id/alerts',
    async ({ params, body }) => scheduler.setAlerts(params.id, body),
  );

  if (previewDirectory) {
    await server.register(staticFiles, { root: previewDirectory, maxAge: '1h' });
    server.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));
  }
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => server.close() };
}
