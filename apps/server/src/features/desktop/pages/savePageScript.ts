import { saveFromDesktopEndpoint } from '@save-search/contract';
import { TOKEN_FORM_SCRIPT } from './TokenForm.tsx';

const CLOSE_DELAY_MS = 1800;

/** Any site can open the save page, so it saves only when its form is submitted. */
export const SAVE_PAGE_SCRIPT = `${TOKEN_FORM_SCRIPT}
const saveForm = document.querySelector('#save-form');
const { url = '', title = '', selection = '' } = Object.fromEntries(new URLSearchParams(location.hash.slice(1)));

function showCurrentState() {
  const isConnected = localStorage.getItem(TOKEN_KEY) !== null;
  tokenForm.hidden = isConnected;
  saveForm.hidden = !isConnected;
  (isConnected ? saveForm.querySelector('button') : tokenForm.elements.token).focus();
}

function showPageCard() {
  const siteName = new URL(url).hostname.replace(/^www[.]/, '');
  document.querySelector('#site-initial').textContent = siteName.charAt(0).toUpperCase();
  document.querySelector('#site-name').textContent = siteName;
  document.querySelector('.page-title').textContent = title || url;
  document.querySelector('.page').hidden = false;
}

function showResult({ isDuplicate }) {
  saveForm.hidden = true;
  document.querySelector('#prompt').hidden = true;
  document.querySelector(isDuplicate ? '#duplicate' : '#saved').hidden = false;
  setTimeout(() => window.close(), ${CLOSE_DELAY_MS});
}

saveForm.addEventListener('submit', async (event) => {
  event.preventDefault();
  const tags = saveForm.elements.tags.value.split(/[,،#]/).map((name) => name.trim()).filter(Boolean);
  const response = await sendRequest(saveForm, {
    path: '${saveFromDesktopEndpoint.url}?source=bookmarklet',
    token: localStorage.getItem(TOKEN_KEY) ?? '',
    body: { url, title, note: saveForm.elements.note.value, tags },
  });
  if (!response || response.status >= 500) {
    showError(saveForm, 'offline');
  } else if (response.ok) {
    showResult(await response.json());
  } else if (response.status === 401) {
    localStorage.removeItem(TOKEN_KEY);
    showCurrentState();
    showError(tokenForm, 'unauthorized');
  } else {
    showError(saveForm, (await response.json()).error.code);
  }
});

if (/^https?:/.test(url) && URL.canParse(url)) {
  saveForm.elements.note.value = selection.trim();
  showPageCard();
  showCurrentState();
} else {
  document.querySelector('#unsupported-page').hidden = false;
}
`;
