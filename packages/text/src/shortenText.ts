import { findTagNames, removeTrailingTags } from './capture/hashtags.ts';

const DERIVED_TITLE_LENGTH = 80;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;
/** Matches " wor" in "a long wor". */
const TRAILING_PARTIAL_WORD = /\s+\S{0,20}$/;
/** Matches the colon of "Shopping:", but not that of "Oh no D:". */
const TRAILING_COLON = /(?<=\S{2}) ?:$/;

/** Cuts `text` to at most `maxLength` UTF-16 units without splitting a character. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Returns `text` as one line of at most `maxLength` characters. A longer one ends with a whole word and "…". */
export function shortenText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= maxLength) {
    return line;
  }
  const wholeWords = line.slice(0, maxLength).replace(TRAILING_PARTIAL_WORD, '');
  return `${truncateText(wholeWords, maxLength - 1)}…`;
}

/** Returns the first words of a note, transcript or photo text, without trailing tags or a trailing colon. */
export function deriveTitle(text: string): string {
  const [firstLine = ''] = text.trim().split('\n', 1);
  const firstWords = shortenText(firstLine, DERIVED_TITLE_LENGTH);
  return removeTrailingTags(firstWords, findTagNames(firstWords)).replace(TRAILING_COLON, '') || firstWords;
}

/** The title of a link whose page has not been read: "https://www.news.example/long-read/" gives "news.example/long-read". */
export function deriveUrlTitle(url: string): string {
  const { hostname, pathname } = new URL(url);
  return shortenText(hostname.replace(/^www\./, '') + pathname.replace(/\/$/, ''), DERIVED_TITLE_LENGTH);
}
