import { gfm } from '@joplin/turndown-plugin-gfm';
import TurndownService from 'turndown';
import type { ArticleArchive } from '../contentExtractor.ts';
import { resolveHttpUrl } from './parseDocument.ts';

/** Matches the characters that would end an image's description in markdown. */
const DESCRIPTION_DELIMITERS = /[[\]\\\s]+/g;

function resolveLinks(article: Element): void {
  for (const link of article.querySelectorAll('a')) {
    const url = resolveHttpUrl(link.getAttribute('href'), article.ownerDocument.baseURI);
    if (url) {
      link.setAttribute('href', url);
    } else {
      link.replaceWith(...link.childNodes);
    }
  }
}

/** Replaces each image's URL with a file name, so that the archive depends on no other server. */
function renameImages(article: Element): ArticleArchive['images'] {
  const namesByUrl = new Map<string, string>();
  for (const image of article.querySelectorAll('img')) {
    const url = resolveHttpUrl(image.getAttribute('src'), article.ownerDocument.baseURI);
    const isTrackingPixel = image.getAttribute('width') === '1';
    if (!url || isTrackingPixel) {
      image.remove();
      continue;
    }
    const name = namesByUrl.get(url) ?? `image-${namesByUrl.size + 1}.jpg`;
    namesByUrl.set(url, name);

    const renamedImage = article.ownerDocument.createElement('img');
    renamedImage.setAttribute('src', name);
    renamedImage.setAttribute('alt', (image.getAttribute('alt') ?? '').replace(DESCRIPTION_DELIMITERS, ' ').trim());
    const link = image.closest('a');
    const isOnlyLinkContent = link?.textContent.trim() === '' && link.querySelectorAll('img').length === 1;
    (isOnlyLinkContent ? link : image).replaceWith(renamedImage);
  }
  return Array.from(namesByUrl, ([url, name]) => ({ name, url }));
}

/** A markdown table has only inline content. The converter leaves a table with these elements as HTML. */
function flattenTableCells(article: Element): void {
  for (const element of article.querySelectorAll('table :is(ul, ol, h1, h2, h3, h4, h5, h6, hr, blockquote, code)')) {
    element.replaceWith(...element.childNodes);
  }
}

/** The converter fences only a `<pre>` that starts with `<code>`. */
function wrapPreformattedText(article: Element): void {
  for (const block of article.querySelectorAll('pre')) {
    if (block.firstChild?.nodeName !== 'CODE') {
      const code = article.ownerDocument.createElement('code');
      code.textContent = block.textContent;
      block.replaceChildren(code);
    }
  }
}

/** Also escapes "<", which would start an HTML block in the markdown. */
class MarkdownConverter extends TurndownService {
  override escape(text: string): string {
    return super.escape(text).replaceAll('<', '\\<');
  }
}

/** Mutates `article`. */
export function buildArchive(article: Element): ArticleArchive {
  resolveLinks(article);
  wrapPreformattedText(article);
  flattenTableCells(article);
  const images = renameImages(article);
  const converter = new MarkdownConverter({ headingStyle: 'atx', codeBlockStyle: 'fenced', bulletListMarker: '-' });
  return { markdown: converter.use(gfm).turndown(article.innerHTML), images };
}
