import { decodeBuffer } from 'encoding-sniffer';
// This export is one file, which a new thread loads in a quarter of the time.
import { parseHTML } from 'linkedom/worker';
import { parse, serialize, type DefaultTreeAdapterTypes } from 'parse5';
import type { HtmlSource } from '../contentExtractor.ts';

/** Captures "ISO-8859-1" in `text/html; charset="ISO-8859-1"`. */
const CHARSET_PARAMETER = /charset=["']?([\w-]+)/i;
/** Pages often declare their charset after the 1,024 bytes that the standard allows. */
const MAX_CHARSET_SCAN_BYTES = 65_536;
const LAZY_SOURCE_ATTRIBUTES = ['data-src', 'data-lazy-src', 'data-original'];
/** Readability's time and memory grow faster than a page's size and depth. */
const MAX_NODE_COUNT = 80_000;
const MAX_NODE_DEPTH = 150;

/** Returns null unless `reference` resolves to an http or https URL. */
export function resolveHttpUrl(reference: string | null | undefined, baseUrl: string): string | null {
  const url = reference ? URL.parse(reference, baseUrl) : null;
  return url && ['http:', 'https:'].includes(url.protocol) ? url.href : null;
}

/** Removes the nodes after the first `MAX_NODE_COUNT`, and those deeper than `MAX_NODE_DEPTH`. */
function truncateTree(root: DefaultTreeAdapterTypes.Document): void {
  let nodeCount = 0;
  function truncateChildren(parent: DefaultTreeAdapterTypes.ParentNode, depth: number): void {
    for (const [index, child] of parent.childNodes.entries()) {
      nodeCount += 1;
      if (nodeCount > MAX_NODE_COUNT || depth > MAX_NODE_DEPTH) {
        parent.childNodes.length = index;
        return;
      }
      if ('childNodes' in child) {
        truncateChildren(child, depth + 1);
      }
    }
  }
  truncateChildren(root, 0);
}

export function parseDocument({ html, contentType, url }: HtmlSource): Document {
  const text = decodeBuffer(Buffer.from(html), {
    transportLayerEncodingLabel: CHARSET_PARAMETER.exec(contentType)?.[1],
    defaultEncoding: 'utf-8',
    maxBytes: MAX_CHARSET_SCAN_BYTES,
  });
  // parse5 adds the elements that HTML lets a page omit, such as `<body>`. linkedom does not.
  const tree = parse(text);
  truncateTree(tree);
  const { document } = parseHTML(serialize(tree));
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
