import type { ItemSummary } from '@save-search/contract';
import { removeTrailingTags } from './capture/hashtags.ts';
import { decodePercentEncoding } from './decodePercentEncoding.ts';
import { getHostName } from './getHostName.ts';
import { shortenText } from './shortenText.ts';

const DERIVED_TITLE_LENGTH = 80;
/** Matches the colon of "Shopping:", but not that of "Oh no D:". */
const TRAILING_COLON = /(?<=\S{2}) ?:$/;

/**
 * Returns the first words of a note, transcript or photo text, without trailing tags or a trailing colon. A text of
 * only tags keeps them.
 */
export function deriveTitle(text: string): string {
  const firstLine = text.split('\n').find((line) => removeTrailingTags(line) !== '');
  const title = firstLine === undefined ? text : removeTrailingTags(firstLine).replace(TRAILING_COLON, '');
  return shortenText(title, DERIVED_TITLE_LENGTH);
}

/** The title of a link whose page has not been read: "https://www.news.example/long-read/" gives "news.example/long-read". */
export function deriveUrlTitle(url: string): string {
  const path = decodePercentEncoding(new URL(url).pathname).replace(/\/$/, '');
  return shortenText(getHostName(url) + path, DERIVED_TITLE_LENGTH);
}

/** False for a text item whose title only repeats its first words. */
export function hasOwnTitle({ type, title, note }: Pick<ItemSummary, 'type' | 'title' | 'note'>): boolean {
  return type !== 'text' || title !== deriveTitle(note);
}
