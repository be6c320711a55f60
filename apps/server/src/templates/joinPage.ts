import type { Locale } from '@property-visit-notes/domain';
import { escapeUTF8 as escapeHtml } from 'entities';

import { APP_NAME } from './brand';
import { JOIN_PAGE_STYLES } from './joinPageStyles';
import { STREET_ILLUSTRATION } from './streetIllustration';

const APP_URL_SCHEME = 'propertyvisitnotes';

export interface StoreUrls {
  appStoreUrl?: string;
  playStoreUrl?: string;
}

const ENGLISH_MESSAGES = {
  invitation: {
    title: 'You’re invited to a home search',
    description: 'See every visit, rate the homes your own way and decide together.',
  },
  invalidLink: {
    title: 'This link is incomplete',
    description: 'Ask the person who invited you to send it again, or enter their code in the app.',
  },
  codeLabel: 'Your code, for one person',
  openApp: 'Open in the app',
  installTitle: 'Don’t have the app yet?',
  installInstruction: 'Install it on your phone, then tap this link again.',
};
type Messages = typeof ENGLISH_MESSAGES;

const FRENCH_MESSAGES: Messages = {
  invitation: {
    title: 'Un proche vous invite à sa recherche',
    description: 'Suivez les visites, notez les biens selon vos goûts et décidez ensemble.',
  },
  invalidLink: {
    title: 'Ce lien est incomplet',
    description:
      'Demandez à votre proche de le renvoyer, ou saisissez son code dans l’application.',
  },
  codeLabel: 'Votre code, pour une personne',
  openApp: 'Ouvrir dans l’application',
  installTitle: 'Pas encore l’application\u00A0?',
  installInstruction: 'Installez-la sur votre téléphone, puis ouvrez de nouveau ce lien.',
};

const MESSAGES_BY_LOCALE: Record<Locale, Messages> = { en: ENGLISH_MESSAGES, fr: FRENCH_MESSAGES };

function renderStoreLink(storeName: string, url: string | undefined): string {
  return url ? `<a href="${escapeHtml(url)}">${storeName}</a>` : '';
}

function renderInvitation(messages: Messages, code: string, storeUrls: StoreUrls): string {
  return `
    <section class="card">
      <p>${messages.codeLabel}</p>
      <p class="code" translate="no">${escapeHtml(code)}</p>
      <a class="primary" href="${APP_URL_SCHEME}://join/${escapeHtml(code)}">${messages.openApp}</a>
    </section>
    <section>
      <h2>${messages.installTitle}</h2>
      <p>${messages.installInstruction}</p>
      <div class="store-links">
        ${renderStoreLink('App Store', storeUrls.appStoreUrl)}
        ${renderStoreLink('Google Play', storeUrls.playStoreUrl)}
      </div>
    </section>`;
}

/** `code` is null when the link does not end with a well-formed invitation code. */
export function renderJoinPage(locale: Locale, code: string | null, storeUrls: StoreUrls): string {
  const messages = MESSAGES_BY_LOCALE[locale];
  const { title, description } = code === null ? messages.invalidLink : messages.invitation;

  return `<!doctype html>
<html lang="${locale}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="format-detection" content="telephone=no">
  <meta property="og:site_name" content="${APP_NAME}">
  <meta property="og:title" content="${title}">
  <meta property="og:description" content="${description}">
  <title>${title} · ${APP_NAME}</title>
  <style>${JOIN_PAGE_STYLES}</style>
</head>
<body>
  <main>
    <header>
      ${STREET_ILLUSTRATION}
      <p class="app-name">${APP_NAME}</p>
      <h1>${title}</h1>
      <p>${description}</p>
    </header>
    ${code === null ? '' : renderInvitation(messages, code, storeUrls)}
  </main>
</body>
</html>`;
}
