import { createSmtpMailer, type Mailer } from './mail/mailer.ts';
import type { Settings } from './settings.ts';

/** The adapters to outside services. */
export interface Services {
  mailer: Mailer;
}

export function createServices(settings: Settings, overrides: Partial<Services> = {}): Services {
  return { mailer: createSmtpMailer(settings), ...overrides };
}
