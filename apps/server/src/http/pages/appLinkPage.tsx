import { getTranslator, type Translator } from '@save-search/locales';
import type { FastifyReply } from 'fastify';
import { MessageLayout, messageStylesheet } from './MessageLayout.tsx';
import type { LinkPreview } from './OpenGraphTags.tsx';
import { getRequestLocale, sendPage } from './sendPage.tsx';

interface AppLinkPage {
  title: string;
  message: string;
  /** The path that the button opens in the app: "/upgrade". */
  appPath: string;
  buttonLabel?: string;
  hint?: string;
  linkPreview?: LinkPreview;
  script?: string;
}

/** Sends a message with a button that opens the app. `buildPage` gets the translator of the browser's language. */
export function sendAppLinkPage(reply: FastifyReply, buildPage: (t: Translator) => AppLinkPage): FastifyReply {
  const locale = getRequestLocale(reply.request);
  const t = getTranslator(locale);
  const { title, message, appPath, buttonLabel = t('web.openApp'), hint, linkPreview, script } = buildPage(t);
  return sendPage(reply, {
    locale,
    title,
    linkPreview,
    stylesheet: messageStylesheet,
    script,
    body: (
      <MessageLayout title={title} message={message}>
        <a class="button" href={`savesearch:/${appPath}`}>
          {buttonLabel}
        </a>
        {hint && <p class="caption">{hint}</p>}
      </MessageLayout>
    ),
  });
}
