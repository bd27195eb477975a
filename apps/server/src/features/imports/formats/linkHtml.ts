import { Parser } from 'htmlparser2';
import type { LinkSource } from './directories.ts';
import { assertTokenLength, readText, type ImportFile } from './importFile.ts';
import type { LinkRecord } from './importRecord.ts';
import { LinkHtmlHandler } from './linkHtmlHandler.ts';

/** The first match applies: Raindrop writes the format of browsers. Google Bookmarks omits the doctype. */
const SIGNATURES: { source: LinkSource; pattern: RegExp }[] = [
  { source: 'pocket', pattern: /<title>\s*Pocket\s+Export/i },
  { source: 'instapaper', pattern: /<title>\s*Instapaper:\s+Export/i },
  { source: 'raindrop', pattern: /<title>\s*Raindrop\.io\s+Bookmarks/i },
  { source: 'bookmarks', pattern: /<!doctype\s+netscape-bookmark|<dt>\s*<a\s[^<>]*add_date\s*=/i },
];

export function detectHtmlSource(head: string): LinkSource | undefined {
  return SIGNATURES.find(({ pattern }) => pattern.test(head))?.source;
}

export async function* readLinkHtml(file: ImportFile, source: LinkSource): AsyncGenerator<LinkRecord> {
  const handler = new LinkHtmlHandler(source);
  const parser = new Parser(handler);
  let lengthSinceLastLink = 0;
  for await (const text of readText(file, 'html')) {
    parser.write(text);
    const links = handler.takeLinks();
    lengthSinceLastLink = links.length > 0 ? 0 : lengthSinceLastLink + text.length;
    assertTokenLength(lengthSinceLastLink);
    yield* links;
  }
  parser.end();
  yield* handler.takeLinks();
}
