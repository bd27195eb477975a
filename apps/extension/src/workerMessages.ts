import type { DesktopSaveResult } from '@save-search/contract';

/** A tab's own page, or a link on that page. */
export interface SaveTarget {
  kind: 'page' | 'link';
  tabId: number;
  url: string;
  title: string;
}

/** Each reason is also the name of its message. */
export type FailureReason =
  'offline' | 'unauthorized' | 'itemLimitReached' | 'noteTooLong' | 'invalidTags' | 'unsupportedPage' | 'serverError';

export type SaveResult = ({ status: 'saved' } & DesktopSaveResult) | { status: 'failed'; reason: FailureReason };

export interface WorkerRequest {
  action: 'saveTarget' | 'saveDraft';
  target: SaveTarget;
}

/** The service worker sends every save, because it outlives the popup. */
export function sendWorkerRequest(request: WorkerRequest): Promise<SaveResult> {
  return chrome.runtime.sendMessage(request);
}

export function getPageTarget(tab: chrome.tabs.Tab | undefined): SaveTarget {
  return { kind: 'page', tabId: tab?.id ?? chrome.tabs.TAB_ID_NONE, url: tab?.url ?? '', title: tab?.title ?? '' };
}
