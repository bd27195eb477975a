import { MAX_NOTE_LENGTH } from '@save-search/contract';

export const SAVE_PAGE_PATH = '/save';

/**
 * The bookmarklet runs as a script of the visited page, whose CSP can block requests and whose code could read a
 * token. So it only opens the save page, with its data in the fragment.
 */
export function buildBookmarkletUrl(publicUrl: string): string {
  const pageUrl = JSON.stringify(`${publicUrl}${SAVE_PAGE_PATH}#`);
  const fields = `{url:location.href,title:document.title,selection:String(getSelection()).slice(0,${MAX_NOTE_LENGTH})}`;
  return `javascript:void(window.open(${pageUrl}+new URLSearchParams(${fields}),"_blank","noopener,width=400,height=500"))`;
}
