import { MAX_PAGE_BYTES, type DesktopSave } from '@save-search/contract';

type PageCapture = Pick<DesktopSave, 'selection' | 'html'>;

/** Chrome serializes this function and runs it in the page, so it can refer to nothing outside itself. */
function readDocument(): Required<PageCapture> {
  // The copy is made in a document without a window, which loads no image and runs no custom element.
  const root = document.implementation.createHTMLDocument().importNode(document.documentElement, true);
  // Scripts and form fields hold session data and no article text.
  root
    .querySelectorAll('script:not([type="application/ld+json"]), style, input, textarea')
    .forEach((element) => element.remove());
  return { selection: getSelection()?.toString() ?? '', html: root.outerHTML };
}

/** The result is empty for a page that forbids scripts, such as the Web Store. The server then fetches the URL. */
export async function capturePage(tabId: number): Promise<PageCapture> {
  const injections = await chrome.scripting.executeScript({ target: { tabId }, func: readDocument }).catch(() => []);
  const { selection, html = '' }: PageCapture = injections[0]?.result ?? {};
  return new Blob([html]).size > MAX_PAGE_BYTES ? { selection } : { selection, html };
}
