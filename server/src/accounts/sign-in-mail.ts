import { DEFAULT_LANGUAGE, findLanguage } from '@tamarindo/core';

import type { Mail } from '../mail/mailer.ts';
import { SIGN_IN_MAIL_TEXTS } from './sign-in-mail-texts.ts';

/** Styles are inline because mail clients drop style sheets. No user input enters the markup. */
export function composeSignInMail(code: string, locale: string): Omit<Mail, 'to'> {
  const language = findLanguage(locale) ?? DEFAULT_LANGUAGE;
  const { subject, instruction, footer } = SIGN_IN_MAIL_TEXTS[language];
  const html = `<!doctype html>
<html lang="${language}">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
  <body style="margin:0;padding:32px 16px;background:#F5F1EC;color:#26201B;font-family:-apple-system,'Segoe UI',Roboto,sans-serif">
    <div style="max-width:400px;margin:0 auto;padding:32px;border-radius:20px;background:#FFFFFF">
      <p style="margin:0;color:#A85223;font-size:26px;font-weight:800">Tamarindo</p>
      <h1 style="margin:24px 0 8px;font-size:20px">${subject}</h1>
      <p style="margin:0;font-size:16px;line-height:24px">${instruction}</p>
      <p style="margin:24px 0;padding:20px;border-radius:16px;background:#FFF0E0;color:#A85223;font-size:34px;font-weight:800;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;color:#6B6158;font-size:13px;line-height:20px">${footer}</p>
    </div>
  </body>
</html>`;
  return { subject, html, text: [subject, code, instruction, footer].join('\n\n') };
}
