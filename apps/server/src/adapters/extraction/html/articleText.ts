const BLOCK_SELECTOR =
  'address, article, blockquote, dd, div, dt, h1, h2, h3, h4, h5, h6, hr, li, main, ol, p, pre, section, table, tr, ul';
/** Plain text has no images, so it has no captions either. */
const OMITTED_SELECTOR = 'figcaption, figure:has(img), [class*=caption i], svg, video, audio';

function isElement(node: Node): node is Element {
  return node.nodeType === node.ELEMENT_NODE;
}

function renderNode(node: Node): string {
  if (!isElement(node)) {
    return node.nodeType === node.TEXT_NODE ? (node.textContent ?? '').replace(/\s+/g, ' ') : '';
  }
  if (node.matches(OMITTED_SELECTOR)) {
    return '';
  }
  if (node.matches('br')) {
    return '\n';
  }
  const text = node.matches('pre') ? node.textContent : Array.from(node.childNodes, renderNode).join('');
  if (node.matches('td, th')) {
    return ` ${text} `;
  }
  return node.matches(BLOCK_SELECTOR) ? `\n\n${text}\n\n` : text;
}

/** Separates paragraphs with an empty line. `textContent` would join the words of adjacent blocks. */
export function buildArticleText(article: Element): string {
  const lines = renderNode(article).split('\n');
  return lines
    .map((line) => line.replace(/ {2,}/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
