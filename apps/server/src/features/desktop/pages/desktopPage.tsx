import { getTranslator, type Translator } from '@save-search/locales';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { VNode } from 'preact';
import { Logo } from '../../../http/pages/Logo.tsx';
import { getRequestLocale, sendPage } from '../../../http/pages/sendPage.tsx';
import type { Settings } from '../../../services.ts';
import { EXTENSION_ARCHIVE_PATH } from '../extensionArchive.ts';
import { buildBookmarkletUrl } from './bookmarklet.ts';
import { desktopPageStylesheet } from './desktopPageStylesheet.ts';
import { pageScript } from './pageScript.ts';
import { TokenForm } from './TokenForm.tsx';

const CHROME_EXTENSIONS_URL = 'chrome://extensions';

interface InstructionsProps {
  t: Translator;
  publicUrl: string;
}

function ExtensionInstructions({ t, publicUrl }: InstructionsProps): VNode {
  return (
    <section class="card">
      <h2>{t('desktop.page.extension.title')}</h2>
      <p class="secondary">{t('desktop.page.extension.message')}</p>
      <ol>
        <li class="stack">
          {t('desktop.page.extension.downloadStep')}
          <a class="button" href={EXTENSION_ARCHIVE_PATH} download>
            {t('desktop.page.extension.download')}
          </a>
        </li>
        <li class="stack">
          {t('desktop.page.extension.installStep')}
          <code dir="ltr">{CHROME_EXTENSIONS_URL}</code>
        </li>
        <li class="stack">
          {t('desktop.page.extension.connectStep')}
          <code dir="ltr">{publicUrl}</code>
        </li>
        <li class="stack">{t('desktop.page.extension.useStep')}</li>
      </ol>
    </section>
  );
}

function BookmarkletInstructions({ t, publicUrl }: InstructionsProps): VNode {
  return (
    <section class="card">
      <h2>{t('desktop.page.bookmarklet.title')}</h2>
      <p class="secondary">{t('desktop.page.bookmarklet.message')}</p>
      <ol>
        <li class="stack">
          {t('desktop.page.bookmarklet.dragStep')}
          <a id="bookmarklet" class="button" href={buildBookmarkletUrl(publicUrl)}>
            <Logo />
            {t('desktop.extension.savePage')}
          </a>
        </li>
        <li class="stack">
          {t('desktop.page.bookmarklet.connectStep')}
          <TokenForm t={t} />
          <div id="connected" class="stack" hidden>
            <p class="banner success" role="status">
              {t('desktop.page.bookmarklet.connected')}
            </p>
            <button id="disconnect" class="button neutral">
              {t('desktop.page.bookmarklet.disconnect')}
            </button>
          </div>
        </li>
        <li class="stack">{t('desktop.page.bookmarklet.useStep')}</li>
      </ol>
    </section>
  );
}

export function sendDesktopPage({ publicUrl }: Settings, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const locale = getRequestLocale(request);
  const t = getTranslator(locale);
  return sendPage(reply, {
    locale,
    title: t('desktop.title'),
    stylesheet: desktopPageStylesheet,
    script: pageScript,
    body: (
      <main>
        <header class="stack hero">
          <span class="tile">
            <Logo />
          </span>
          <h1>{t('desktop.title')}</h1>
          <p class="secondary">{t('desktop.page.message')}</p>
        </header>
        <div class="methods">
          <ExtensionInstructions t={t} publicUrl={publicUrl} />
          <BookmarkletInstructions t={t} publicUrl={publicUrl} />
        </div>
      </main>
    ),
  });
}
