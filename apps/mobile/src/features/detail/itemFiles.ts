import type { ItemSummary } from '@save-search/contract';

/** The formats without a file name whose extension is not their MIME subtype. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'audio/mp4': 'm4a',
  'audio/mpeg': 'mp3',
  'image/jpeg': 'jpg',
  'video/3gpp': '3gp',
};

/** Captures "ogg" in "audio/ogg; codecs=opus" and "m4a" in "audio/x-m4a". */
const MIME_SUBTYPE = /\/(?:x-)?(\w+)(?:;|$)/;

export function isPdf({ mimeType }: Pick<ItemSummary, 'mimeType'>): boolean {
  return mimeType === 'application/pdf';
}

export function getMimeType({ mimeType }: Pick<ItemSummary, 'mimeType'>): string {
  return mimeType || 'application/octet-stream';
}

/** WhatsApp sends photos, recordings and videos without a file name, so those are named after their title. */
export function getFileName(item: Pick<ItemSummary, 'fileName' | 'mimeType' | 'title' | 'type'>): string {
  const mimeType = getMimeType(item);
  const extension = EXTENSIONS_BY_MIME_TYPE[mimeType] ?? MIME_SUBTYPE.exec(mimeType)?.[1] ?? 'bin';
  return item.fileName ?? `${item.title || item.type}.${extension}`;
}
