import { FREE_ITEM_LIMIT, MAX_NOTE_LENGTH, MAX_TAG_NAME_LENGTH, saveFromDesktopEndpoint } from '@save-search/contract';
import { saveFormStylesheet } from '@save-search/design';
import { getTranslator, type Translator } from '@save-search/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { Logo } from '../../../http/pages/Logo.tsx';
import { getRequestLocale, sendPage } from '../../../http/pages/sendPage.tsx';
import { pageScript } from './pageScript.ts';
import { ErrorBanners, TokenForm } from './TokenForm.tsx';

const stylesheet = `${saveFormStylesheet}
.window { max-width: 440px; margin: auto; }
.result { justify-items: center; padding: 72px 0 20px; text-align: center; }
.result .tile { width: 72px; height: 72px; border-radius: 22px; }
.result .tile svg { width: 36px; height: 36px; fill: currentColor; }
`;

function SaveResult({ id, title, message }: { id: string; title: string; message: string }): VNode {
  return (
    <header id={id} class="stack result" role="status" hidden>
      <span class="tile">
        <Logo />
      </span>
      <h1>{title}</h1>
      <p class="secondary">{message}</p>
    </header>
  );
}

function SaveForm({ t }: { t: Translator }): VNode {
  const errorMessages = {
    offline: t('desktop.errors.offline'),
    item_limit_reached: t('desktop.errors.item_limit_reached', { itemLimit: FREE_ITEM_LIMIT }),
    note_too_long: t('desktop.errors.note_too_long', { noteLength: MAX_NOTE_LENGTH }),
    invalid_request: t('desktop.errors.invalid_tags', { tagLength: MAX_TAG_NAME_LENGTH }),
  };

  return (
    <form id="save-form" class="stack" data-url={`${saveFromDesktopEndpoint.url}?source=bookmarklet`} hidden>
      <label>
        <span>{t('desktop.save.note')}</span>
        <textarea class="field" name="note" rows={3} placeholder={t('desktop.save.notePlaceholder')} />
      </label>
      <label>
        <span>{t('desktop.save.tags')}</span>
        <input class="field" name="tags" autocomplete="off" placeholder={t('desktop.save.tagsPlaceholder')} />
      </label>
      <ErrorBanners messages={errorMessages} />
      <button class="button">{t('common.save')}</button>
    </form>
  );
}

/** The window that the bookmarklet opens. Its script fills in the page's data and shows one state at a time. */
export function sendSavePage(request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale);
  return sendPage(reply, {
    locale,
    title: t('common.appName'),
    stylesheet,
    script: pageScript,
    body: (
      <main class="window stack">
        <header id="prompt" class="row">
          <span class="tile">
            <Logo />
          </span>
          <h1>{t('desktop.save.title')}</h1>
        </header>
        <SaveResult id="saved" title={t('desktop.save.saved')} message={t('desktop.save.savedMessage')} />
        <SaveResult id="duplicate" title={t('desktop.save.duplicate')} message={t('desktop.save.savedMessage')} />
        <section class="card row page" hidden>
          <span id="site-initial" class="tile link" aria-hidden="true" />
          <div>
            <p class="page-title" dir="auto" />
            <p id="site-name" class="caption" />
          </div>
        </section>
        <p id="unsupported-page" class="banner warning" hidden>
          {t('desktop.errors.unsupported_page')}
        </p>
        <TokenForm t={t} />
        <SaveForm t={t} />
      </main>
    ),
  });
}
