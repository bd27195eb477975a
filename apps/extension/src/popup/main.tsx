import { readConnection, readDraft } from '../storage.ts';
import { renderPage } from '../ui/renderPage.tsx';
import { getPageTarget, sendWorkerRequest, type SaveTarget } from '../workerMessages.ts';
import { ConnectPrompt } from './ConnectPrompt.tsx';
import { SavePanel } from './SavePanel.tsx';

/** The context menu passes its target in the query. The toolbar button and the shortcut save the active tab. */
async function getTarget(): Promise<SaveTarget> {
  const menuTarget = new URLSearchParams(location.search).get('target');
  if (menuTarget) {
    return JSON.parse(menuTarget);
  }
  const [tab] = await chrome.tabs.query({ active: true, currentWindow: true });
  return getPageTarget(tab);
}

/** The service worker saves the draft when this port closes. An idle worker stops, so the port reconnects. */
function connectWorker(target: SaveTarget): void {
  chrome.runtime.connect({ name: JSON.stringify(target) }).onDisconnect.addListener(() => connectWorker(target));
}

async function saveAndShowResult(target: SaveTarget): Promise<void> {
  const pendingResult = sendWorkerRequest({ action: 'saveTarget', target });
  const props = { target, initialDraft: await readDraft(target.url), onRetry: () => saveAndShowResult(target) };
  renderPage(<SavePanel {...props} />);
  renderPage(<SavePanel {...props} result={await pendingResult} />);
}

if (await readConnection()) {
  const target = await getTarget();
  connectWorker(target);
  await saveAndShowResult(target);
} else {
  renderPage(<ConnectPrompt />);
}
