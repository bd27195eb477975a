import { getMessage } from '../getMessage.ts';
import { isDraftEmpty, readDraft } from '../storage.ts';
import { getPageTarget, type SaveResult, type SaveTarget, type WorkerRequest } from '../workerMessages.ts';
import { showBadge } from './badge.ts';
import { saveDraft, saveTarget } from './saves.ts';

const POPUP_PATH = 'popup.html';
const WEB_URL_PATTERNS = ['*://*/*'];
const ACTIONS = { saveTarget, saveDraft };

async function handleRequest({ action, target }: WorkerRequest): Promise<SaveResult> {
  // The lock serializes the saves of one URL, so a draft is sent after its page.
  const result = await navigator.locks.request(`save:${target.url}`, () => ACTIONS[action](target));
  await showBadge(target.tabId, result);
  return result;
}

async function handlePopupClosed(target: SaveTarget): Promise<void> {
  if (!isDraftEmpty(await readDraft(target.url))) {
    await handleRequest({ action: 'saveDraft', target });
  }
}

async function handleMenuClick(
  { menuItemId, linkUrl = '' }: chrome.contextMenus.OnClickData,
  tab?: chrome.tabs.Tab,
): Promise<void> {
  const pageTarget = getPageTarget(tab);
  const target: SaveTarget =
    menuItemId === 'link' ? { ...pageTarget, kind: 'link', url: linkUrl, title: '' } : pageTarget;

  await chrome.action.setPopup({ popup: `${POPUP_PATH}?${new URLSearchParams({ target: JSON.stringify(target) })}` });
  const [opening] = await Promise.allSettled([chrome.action.openPopup()]);
  await chrome.action.setPopup({ popup: POPUP_PATH });
  // A window without a toolbar cannot show the popup, which would have requested the save.
  if (opening.status === 'rejected') {
    await handleRequest({ action: 'saveTarget', target });
  }
}

async function handleInstallation({ reason }: chrome.runtime.InstalledDetails): Promise<void> {
  chrome.contextMenus.create({
    id: 'page',
    title: getMessage('savePage'),
    contexts: ['page', 'selection'],
    documentUrlPatterns: WEB_URL_PATTERNS,
  });
  chrome.contextMenus.create({
    id: 'link',
    title: getMessage('saveLink'),
    contexts: ['link'],
    targetUrlPatterns: WEB_URL_PATTERNS,
  });
  if (reason === 'install') {
    await chrome.runtime.openOptionsPage();
  }
}

chrome.runtime.onInstalled.addListener(handleInstallation);
chrome.contextMenus.onClicked.addListener(handleMenuClick);
chrome.runtime.onConnect.addListener((port) => {
  port.onDisconnect.addListener(() => handlePopupClosed(JSON.parse(port.name)));
});
chrome.runtime.onMessage.addListener((request: WorkerRequest, _sender, sendResponse) => {
  void handleRequest(request).then(sendResponse);
  // This tells Chrome that the response is asynchronous.
  return true;
});
