import type { Locale } from '@property-visit-notes/domain';

import type { Email } from '../services/Mailer';
import { APP_NAME, BODY_FONT, LIGHT_COLORS as COLORS, TITLE_FONT } from './brand';

interface Messages {
  formatSubject: (code: string) => string;
  title: string;
  instruction: string;
  formatValidity: (minuteCount: number) => string;
  notice: string;
}

const MESSAGES_BY_LOCALE: Record<Locale, Messages> = {
  en: {
    formatSubject: (code) => `${code} is your ${APP_NAME} sign-in code`,
    title: 'Your sign-in code',
    instruction: 'Enter this code in the app to sign in.',
    formatValidity: (minuteCount) =>
      `It works once and expires in ${minuteCount} minutes. Keep it to yourself: it opens your account.`,
    notice: 'Didn’t ask for a code? You can ignore this email. Nobody can sign in without it.',
  },
  fr: {
    formatSubject: (code) => `${code} est votre code de connexion ${APP_NAME}`,
    title: 'Votre code de connexion',
    instruction: 'Saisissez ce code dans l’application pour vous connecter.',
    formatValidity: (minuteCount) =>
      `Il est à usage unique et expire dans ${minuteCount}\u00A0minutes. Ne le communiquez à personne\u00A0: il donne accès à votre compte.`,
    notice:
      'Vous n’avez rien demandé\u00A0? Ignorez cet e-mail. Personne ne peut se connecter sans ce code.',
  },
};

/** The styles are inline, because mail clients drop style sheets. */
export function renderSignInEmail(
  locale: Locale,
  code: string,
  lifetimeMinutes: number,
): Omit<Email, 'to'> {
  const { formatSubject, title, instruction, formatValidity, notice } = MESSAGES_BY_LOCALE[locale];
  const validity = formatValidity(lifetimeMinutes);

  return {
    subject: formatSubject(code),
    text: [instruction, code, validity, notice, APP_NAME].join('\n\n'),
    html: `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title}</title>
</head>
<body style="margin:0;padding:32px 16px;background:${COLORS.background}">
  <div style="max-width:440px;margin:auto;color:${COLORS.text};font:16px/1.5 ${BODY_FONT}">
    <p style="margin:0 24px 16px;color:${COLORS.primary};font-weight:600">${APP_NAME}</p>
    <div style="padding:24px;border-radius:20px;background:${COLORS.surface}">
      <h1 style="margin:0 0 8px;font:600 24px/1.25 ${TITLE_FONT}">${title}</h1>
      <p style="margin:0">${instruction}</p>
      <p style="margin:24px 0;padding:16px;border-radius:16px;background:${COLORS.primaryContainer};
        color:${COLORS.primary};font-size:32px;font-weight:600;letter-spacing:6px;
        text-align:center">${code}</p>
      <p style="margin:0;color:${COLORS.textSecondary};font-size:15px">${validity}</p>
    </div>
    <p style="margin:16px 24px 0;color:${COLORS.textSecondary};font-size:13px">${notice}</p>
  </div>
</body>
</html>`,
  };
}
