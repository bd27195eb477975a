import { MarkedLexer } from 'react-native-marked';

/** One row of the reader's list: a paragraph, heading, list, quote, table or piece of code. */
export interface Block {
  format: 'markdown' | 'plain';
  source: string;
}

/** Matches the gap in "First.\n\nSecond." */
const BLANK_LINES = /\n\s*\n/;
/** Up to 2,000 characters, then up to 500 that end their sentence or line, then up to 100 that end the word. */
const PASSAGE = /[^]{1,2000}[^.!?。\n]{0,500}\S{0,100}/gu;

export function splitMarkdown(markdown: string): Block[] {
  return MarkedLexer(markdown, { gfm: true })
    .filter(({ type }) => type !== 'space')
    .map(({ raw }) => ({ format: 'markdown', source: raw }));
}

/** A long paragraph, such as a transcript, becomes several blocks so that the list can virtualize it. */
export function splitPlainText(text: string): Block[] {
  return text
    .split(BLANK_LINES)
    .flatMap((paragraph) => paragraph.trim().match(PASSAGE) ?? [])
    .map((passage) => ({ format: 'plain', source: passage.trim() }));
}

export function isImageBlock({ format, source }: Block): boolean {
  return format === 'markdown' && source.startsWith('![');
}
