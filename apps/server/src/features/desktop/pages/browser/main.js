/* global document, window, location, history, HTMLElement, HTMLFormElement, HTMLInputElement, HTMLButtonElement, HTMLTextAreaElement */
// The set-up page and the save page inline this file as it is, so it is JavaScript and imports nothing.

const TOKEN_KEY = 'desktopToken';
const CLOSE_DELAY_MS = 1800;
/** Matches the comma and the hash of "travel, #coast", and the Arabic comma. */
const TAG_SEPARATOR = /[,،#]/;
/** Matches the hyphen of "K7QM-2XPD", and any character that a header cannot hold. */
const NON_TOKEN_CHARACTERS = /[^a-z0-9]/gi;

/**
 * @template {HTMLElement} Type
 * @param {string} selector
 * @param {new () => Type} type
 */
function getElement(selector, type) {
  const element = document.querySelector(selector);
  if (!(element instanceof type)) {
    throw new Error(`selector "${selector}" matches no ${type.name}`);
  }
  return element;
}

const tokenForm = getElement('#token-form', HTMLFormElement);
const tokenField = getElement('[name=token]', HTMLInputElement);

/**
 * Shows the form's banner for `reason`, and hides its others.
 * @param {HTMLFormElement} form
 * @param {string | null} reason
 */
function showError(form, reason) {
  for (const banner of form.querySelectorAll('[data-error]')) {
    banner.toggleAttribute('hidden', banner.getAttribute('data-error') !== reason);
  }
}

/**
 * Requests the form's `data-url`. Returns undefined if there is no response.
 * @param {HTMLFormElement} form
 * @param {string} token
 * @param {object} [body]
 */
async function sendRequest(form, token, body) {
  const button = getElement(`#${form.id} button`, HTMLButtonElement);
  showError(form, null);
  button.disabled = true;
  const response = await fetch(form.dataset.url ?? '', {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token.replace(NON_TOKEN_CHARACTERS, '')}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  }).catch(() => undefined);
  button.disabled = false;
  return response;
}

/** @param {() => void} onConnect Runs once a valid token is stored. */
function setUpTokenForm(onConnect) {
  tokenForm.addEventListener('submit', async (event) => {
    event.preventDefault();
    const token = tokenField.value;
    const response = await sendRequest(tokenForm, token);
    if (response?.ok) {
      localStorage.setItem(TOKEN_KEY, token);
      tokenForm.reset();
      onConnect();
    } else {
      showError(tokenForm, response?.status === 401 ? 'invalid_token' : 'offline');
    }
  });
}

function showConnectionState() {
  const isConnected = localStorage.getItem(TOKEN_KEY) !== null && tokenField.value === '';
  tokenForm.hidden = isConnected;
  getElement('#connected', HTMLElement).hidden = !isConnected;
}

/** @param {{ token?: string }} fragmentFields */
function setUpDesktopPage({ token = '' }) {
  setUpTokenForm(showConnectionState);
  getElement('#bookmarklet', HTMLElement).addEventListener('click', (event) => event.preventDefault());
  getElement('#disconnect', HTMLElement).addEventListener('click', () => {
    localStorage.removeItem(TOKEN_KEY);
    showConnectionState();
  });

  // The token only fills in the field, so a stranger's link cannot connect this browser by itself.
  tokenField.value = token;
  history.replaceState(null, '', location.pathname);
  showConnectionState();
}

function showCurrentForm() {
  const isConnected = localStorage.getItem(TOKEN_KEY) !== null;
  tokenForm.hidden = isConnected;
  getElement('#save-form', HTMLElement).hidden = !isConnected;
  const focusTarget = isConnected ? getElement('#save-form button', HTMLElement) : tokenField;
  focusTarget.focus();
}

/** @param {{ url: string, title: string }} page */
function showPageCard({ url, title }) {
  const siteName = new URL(url).hostname.replace(/^www\./, '');
  getElement('#site-initial', HTMLElement).textContent = siteName.charAt(0).toUpperCase();
  getElement('#site-name', HTMLElement).textContent = siteName;
  getElement('.page-title', HTMLElement).textContent = title || url;
  getElement('.page', HTMLElement).hidden = false;
}

/** @param {{ isDuplicate: boolean }} result */
function showResult({ isDuplicate }) {
  getElement('#save-form', HTMLElement).hidden = true;
  getElement('#prompt', HTMLElement).hidden = true;
  getElement(isDuplicate ? '#duplicate' : '#saved', HTMLElement).hidden = false;
  setTimeout(() => window.close(), CLOSE_DELAY_MS);
}

/**
 * @param {HTMLFormElement} form
 * @param {{ url: string, title: string }} page
 */
async function submitSave(form, page) {
  const note = getElement('[name=note]', HTMLTextAreaElement).value;
  const tagTexts = getElement('[name=tags]', HTMLInputElement).value.split(TAG_SEPARATOR);
  const tags = tagTexts.map((text) => text.trim()).filter(Boolean);
  const response = await sendRequest(form, localStorage.getItem(TOKEN_KEY) ?? '', { ...page, note, tags });
  // A proxy's error page is not JSON.
  const body = await response?.json().catch(() => undefined);

  if (response?.ok && body) {
    showResult(body);
  } else if (response?.status === 401) {
    localStorage.removeItem(TOKEN_KEY);
    showCurrentForm();
    showError(tokenForm, 'unauthorized');
  } else {
    const errorCode = body?.error?.code;
    const hasBanner = form.querySelector(`[data-error="${errorCode}"]`) !== null;
    showError(form, hasBanner ? errorCode : 'offline');
  }
}

/** @param {{ url?: string, title?: string, selection?: string }} fragmentFields */
function setUpSavePage({ url = '', title = '', selection = '' }) {
  if (!/^https?:/.test(url) || !URL.canParse(url)) {
    getElement('#unsupported-page', HTMLElement).hidden = false;
    return;
  }

  // Any site can open this page, so it saves only when its form is submitted.
  const form = getElement('#save-form', HTMLFormElement);
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    void submitSave(form, { url, title });
  });
  setUpTokenForm(showCurrentForm);

  getElement('[name=note]', HTMLTextAreaElement).value = selection.trim();
  showPageCard({ url, title });
  showCurrentForm();
}

const fragmentFields = Object.fromEntries(new URLSearchParams(location.hash.slice(1)));
if (document.querySelector('#save-form')) {
  setUpSavePage(fragmentFields);
} else {
  setUpDesktopPage(fragmentFields);
}
