import type { Language } from '@tamarindo/core';

interface SignInMailText {
  subject: string;
  instruction: string;
  footer: string;
}

export const SIGN_IN_MAIL_TEXTS: Record<Language, SignInMailText> = {
  en: {
    subject: 'Your Tamarindo sign-in code',
    instruction: 'Enter this code in the app. It works once, for 10 minutes.',
    footer: 'If you did not ask for a code, you can ignore this email.',
  },
  es: {
    subject: 'Tu código de acceso a Tamarindo',
    instruction: 'Escribe este código en la app. Sirve una sola vez y caduca en 10 minutos.',
    footer: 'Si no has pedido ningún código, puedes ignorar este correo.',
  },
  fr: {
    subject: 'Votre code de connexion Tamarindo',
    instruction: 'Saisissez ce code dans l’app. Il est valable une seule fois, pendant 10 minutes.',
    footer: 'Si vous n’avez pas demandé de code, vous pouvez ignorer cet e-mail.',
  },
  de: {
    subject: 'Dein Anmeldecode für Tamarindo',
    instruction: 'Gib diesen Code in der App ein. Er gilt einmal und 10 Minuten lang.',
    footer: 'Wenn du keinen Code angefordert hast, kannst du diese E-Mail ignorieren.',
  },
  it: {
    subject: 'Il tuo codice di accesso a Tamarindo',
    instruction: 'Inserisci questo codice nell’app. Vale una sola volta, per 10 minuti.',
    footer: 'Se non hai chiesto un codice, puoi ignorare questa email.',
  },
  pt: {
    subject: 'Seu código de acesso ao Tamarindo',
    instruction: 'Digite este código no app. Ele vale uma única vez, por 10 minutos.',
    footer: 'Se você não pediu um código, pode ignorar este e-mail.',
  },
  ja: {
    subject: 'Tamarindoのログインコード',
    instruction: 'このコードをアプリに入力してください。10分以内に1回だけ使えます。',
    footer: 'お心当たりがない場合は、このメールを破棄してください。',
  },
  ko: {
    subject: 'Tamarindo 로그인 코드',
    instruction: '앱에 이 코드를 입력해 주세요. 10분 동안 한 번만 쓸 수 있어요.',
    footer: '코드를 요청하지 않으셨다면 이 메일은 무시하셔도 돼요.',
  },
  zh: {
    subject: '你的 Tamarindo 登录验证码',
    instruction: '请在应用中输入此验证码。10 分钟内有效，仅可使用一次。',
    footer: '如果你没有申请验证码，请忽略这封邮件。',
  },
};
