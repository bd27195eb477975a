import { verifyDesktopTokenEndpoint } from '@save-search/contract';
import type { Translator } from '@save-search/locales';
import type { VNode } from 'preact';

/** Handles `TokenForm`. The script that includes it declares `showCurrentState`, which runs once a token is stored. */
export const TOKEN_FORM_SCRIPT = `
const TOKEN_KEY = 'desktopToken';
const tokenForm = document.querySelector('#token-form');

function showError(form, reason) {
  for (const banner of form.querySelectorAll('[data-error]')) {
    banner.hidden = banner.dataset.error !== reason;
  }
}

/** Returns undefined if there is no response. */
async function sendRequest(form, { path, token, body }) {
  const button = form.querySelector('button');
  showError(form, null);
  button.disabled = true;
  const response = await fetch(path, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: 'Bearer ' + token.replace(/[^a-z0-9]/gi, ''), 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => undefined);
  button.disabled = false;
  return response;
}

tokenForm.addEventListener('submit', async (event) => {
  event.preventDefault();
  const token = tokenForm.elements.token.value;
  const response = await sendRequest(tokenForm, { path: '${verifyDesktopTokenEndpoint.url}', token });
  if (response?.ok) {
    localStorage.setItem(TOKEN_KEY, token);
    tokenForm.reset();
    showCurrentState();
  } else {
    showError(tokenForm, response?.status === 401 ? 'invalid_token' : 'offline');
  }
});
`;

/** One hidden banner for each reason that `showError` can be given. */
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
    <form id="token-form" class="stack" hidden>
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
