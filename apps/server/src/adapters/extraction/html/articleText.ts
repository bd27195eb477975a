/** Elements are tested by name, because linkedom compiles a selector on every call of `matches`. */
const BLOCK_NAME =
  /^(address|article|blockquote|dd|details|div|dt|h[1-6]|hr|li|main|ol|p|section|summary|table|tr|ul)$/;
const MEDIA_NAMES = ['audio', 'figcaption', 'svg', 'video'];
const CELL_NAMES = ['td', 'th'];
const MAX_CAPTION_LENGTH = 500;

function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

/** Plain text has no images, so it has no captions either. */
function isMediaOrCaption(element: Element): boolean {
  const isCaption =
    /caption/i.test(element.getAttribute('class') ?? '') && element.textContent.trim().length <= MAX_CAPTION_LENGTH;
  const isImageFigure = element.localName === 'figure' && element.querySelector('img') !== null;
  return isCaption || isImageFigure || MEDIA_NAMES.includes(element.localName);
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
    if (element.localName === 'pre') {
      endParagraph();
      paragraphs.push(element.textContent.trimEnd());
    } else if (BLOCK_NAME.test(element.localName)) {
      endParagraph();
      element.childNodes.forEach(visitNode);
      endParagraph();
    } else if (element.localName === 'br') {
      inlineText += '\n';
    } else {
      element.childNodes.forEach(visitNode);
      inlineText += CELL_NAMES.includes(element.localName) ? ' ' : '';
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
