import { verifyDesktopTokenEndpoint } from '@save-search/contract';
import type { Translator } from '@save-search/locales';
import type { VNode } from 'preact';

/** One hidden banner for each reason that the page's script can show. */
export function ErrorBanners({ messages }: { messages: Record<string, string> }): VNode {
  return (
    <>
      {Object.entries(messages).map(([reason, message]) => (
        <p key={reason} class="banner" role="alert" data-error={reason} hidden>
          {message}
        </p>
      ))}
    </>
  );
}

export function TokenForm({ t }: { t: Translator }): VNode {
  const errorMessages = {
    invalid_token: t('desktop.token.invalid'),
    unauthorized: t('desktop.errors.unauthorized'),
    offline: t('desktop.errors.offline'),
  };

  return (
    <form id="token-form" class="stack" data-url={verifyDesktopTokenEndpoint.url} hidden>
      <label>
        <span>{t('desktop.token.label')}</span>
        <input
          class="field"
          name="token"
          dir="ltr"
          placeholder="XXXX-XXXX-XXXX-XXXX"
          autocomplete="off"
          spellcheck={false}
          required
        />
      </label>
      <ErrorBanners messages={errorMessages} />
      <p class="caption">{t('desktop.token.hint')}</p>
      <button class="button">{t('desktop.token.connect')}</button>
    </form>
  );
}
