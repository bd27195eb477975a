import type { HtmlContent } from '../contentExtractor.ts';
import { resolveHttpUrl } from './parseDocument.ts';

/** Matches " | " at the end of "Lemon pasta | ". */
const TRAILING_SEPARATOR = /\s[|\-–—·•:»]+\s$/;

/** Returns the content of the first of `names` that the page declares. */
function findMetaContent(document: Document, names: string[]): string | null {
  const contents = names.map((name) =>
    document.querySelector(`meta[property="${name}" i], meta[name="${name}" i]`)?.getAttribute('content')?.trim(),
  );
  return contents.find(Boolean) ?? null;
}

export function readMetadata(document: Document): Omit<HtmlContent, 'articleText' | 'archive'> {
  const imageReference = findMetaContent(document, ['og:image', 'twitter:image', 'twitter:image:src']);
  return {
    documentTitle: document.title.trim(),
    title: findMetaContent(document, ['og:title', 'twitter:title']),
    description: findMetaContent(document, ['og:description', 'description']),
    siteName: findMetaContent(document, ['og:site_name']),
    imageUrl: resolveHttpUrl(imageReference, document.baseURI),
    hasPasswordField: document.querySelector('input[type=password]') !== null,
  };
}

/** "Lemon pasta | The Kitchen" gives "Lemon pasta", because a card shows the site apart from the title. */
export function removeSiteName(title: string, siteName: string | null): string {
  if (!siteName || !title.toLowerCase().endsWith(siteName.toLowerCase())) {
    return title;
  }
  const prefix = title.slice(0, -siteName.length);
  return TRAILING_SEPARATOR.test(prefix) ? prefix.replace(TRAILING_SEPARATOR, '') : title;
}
