const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;
/** Matches " wor" in "a long wor". */
const TRAILING_PARTIAL_WORD = /\s+\S{0,20}$/;

/** Cuts `text` to at most `maxLength` UTF-16 units without splitting a character. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Returns at most `maxLength` characters of `text`. A longer text ends with a whole word and "…". */
export function ellipsizeText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  const wholeWords = text.slice(0, maxLength).replace(TRAILING_PARTIAL_WORD, '');
  return `${truncateText(wholeWords, maxLength - 1)}…`;
}

/** Like `ellipsizeText`, with `text` on one line. */
export function shortenText(text: string, maxLength: number): string {
  return ellipsizeText(text.replace(/\s+/g, ' ').trim(), maxLength);
}
