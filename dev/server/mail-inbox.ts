import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  html: string;
  /** The sign-in code in the mail's text. */
  code: string | null;
  receivedAt: number;
}

export interface MailInbox {
  smtpUrl: string;
  mails: ReceivedMail[];
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every mail in memory. */
export async function startMailInbox(onMail?: (mail: ReceivedMail) => void): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const to = session.envelope.rcptTo.map(({ address }) => address).join(', ');
        const code = text.match(/\b\d{6}\b/)?.[0] ?? null;
        const mail = { to, subject, code, html: html || '', receivedAt: Date.now() };
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.server.address() as AddressInfo;
  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
