const BLOCK_SELECTOR =
  'address, article, blockquote, dd, div, dt, h1, h2, h3, h4, h5, h6, hr, li, main, ol, p, section, table, tr, ul';
const MEDIA_SELECTOR = 'figcaption, figure:has(img), svg, video, audio';
const MAX_CAPTION_LENGTH = 500;

function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

/** Plain text has no images, so it has no captions either. */
function isMediaOrCaption(element: Element): boolean {
  const isCaption =
    /caption/i.test(element.getAttribute('class') ?? '') && element.textContent.trim().length <= MAX_CAPTION_LENGTH;
  return isCaption || element.matches(MEDIA_SELECTOR);
}

/** Separates paragraphs with an empty line. `textContent` would join the words of adjacent blocks. */
export function buildArticleText(article: Element): string {
  const paragraphs: string[] = [];
  let inlineText = '';

  function endParagraph(): void {
    paragraphs.push(
      inlineText
        .replace(/ +/g, ' ')
        .replace(/ ?\n ?/g, '\n')
        .trim(),
    );
    inlineText = '';
  }

  function visitElement(element: Element): void {
    if (element.matches('pre')) {
      endParagraph();
      paragraphs.push(element.textContent.trimEnd());
    } else if (element.matches(BLOCK_SELECTOR)) {
      endParagraph();
      element.childNodes.forEach(visitNode);
      endParagraph();
    } else if (element.matches('br')) {
      inlineText += '\n';
    } else {
      element.childNodes.forEach(visitNode);
      inlineText += element.matches('td, th') ? ' ' : '';
    }
  }

  function visitNode(node: Node): void {
    if (node.nodeType === node.TEXT_NODE) {
      inlineText += (node.textContent ?? '').replace(/\s+/g, ' ');
    } else if (isElement(node) && !isMediaOrCaption(node)) {
      visitElement(node);
    }
  }

  visitElement(article);
  return paragraphs.filter(Boolean).join('\n\n');
}
