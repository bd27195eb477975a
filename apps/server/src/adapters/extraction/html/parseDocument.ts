import { isUtf8 } from 'node:buffer';
import { decodeBuffer } from 'encoding-sniffer';
import { parseHTML } from 'linkedom';
import { parse, serialize } from 'parse5';
import type { HtmlSource } from '../contentExtractor.ts';

/** Captures "ISO-8859-1" in `text/html; charset="ISO-8859-1"`. */
const CHARSET_PARAMETER = /charset=["']?([\w-]+)/i;
const LAZY_SOURCE_ATTRIBUTES = ['data-src', 'data-lazy-src', 'data-original'];

/** Returns null unless `reference` resolves to an http or https URL. */
export function resolveHttpUrl(reference: string | null | undefined, baseUrl: string): string | null {
  const url = reference ? URL.parse(reference, baseUrl) : null;
  return url && ['http:', 'https:'].includes(url.protocol) ? url.href : null;
}

export function parseDocument({ html, contentType, url }: HtmlSource): Document {
  const text = decodeBuffer(Buffer.from(html), {
    transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType)?.[1],
    defaultEncoding: isUtf8(html) ? 'utf-8' : 'windows-1252',
  });
  // parse5 adds the elements that HTML lets a page omit, such as `<body>`. linkedom does not.
  const { document } = parseHTML(serialize(parse(text)));
  const baseUrl = resolveHttpUrl(document.querySelector('base[href]')?.getAttribute('href'), url) ?? url;
  return Object.defineProperties(document, { baseURI: { value: baseUrl }, documentURI: { value: url } });
}

export function revealLazyImages(document: Document): void {
  for (const image of document.querySelectorAll('img')) {
    const source = LAZY_SOURCE_ATTRIBUTES.map((name) => image.getAttribute(name)).find(Boolean);
    if (source) {
      image.setAttribute('src', source);
    }
  }
}
