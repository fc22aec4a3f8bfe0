import { createTransport } from 'nodemailer';

import type { Settings } from '../settings.ts';

/** A user is waiting on the request, so nodemailer's defaults of minutes are too long. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Connects and authenticates without sending. */
  verify(): Promise<void>;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

/** Leaves out the SMTP server's reply, which often quotes the recipient's address. */
function throwRedactedError({ code, command, responseCode }: SmtpError): never {
  throw new Error(`SMTP failed with ${code} at ${command}, reply code ${responseCode ?? 'none'}`);
}

export function createSmtpMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from: settings.MAIL_FROM }).catch(throwRedactedError);
    },
    async verify() {
      await transport.verify();
    },
  };
}
