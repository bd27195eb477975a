import { webUrlSchema } from '@save-search/contract';
import { LinkifyIt } from 'linkify-it';

interface UrlMatch {
  url: string;
  startIndex: number;
  endIndex: number;
}

/** Matches "www.example.com" and "example.com/dal", but not "notes.md" or "done.it", which end in top-level domains. */
const URL_WITHOUT_SCHEME = /^www\.|\.(com|org|net)$|\/./i;

/** WhatsApp's bold, italic and strikethrough markers, each with the pattern of an unclosed one, as in "*see ". */
const OPEN_FORMATTING: Record<string, RegExp> = {
  '*': /(^|\s)\*(?!\s)[^*\n]*$/,
  _: /(^|\s)_(?!\s)[^_\n]*$/,
  '~': /(^|\s)~(?!\s)[^~\n]*$/,
};
/** Matches the first "_" of "_https://example.com_", after which linkify-it finds no URL. */
const OPENING_MARKER = /(?<=^|\s)[_~]/g;

const linkify = new LinkifyIt({ fuzzyLink: true });

/** The last "*" of "*https://example.com/dal*" ends the bold text, and is not part of the URL. */
function removeClosingMarker(text: string, match: UrlMatch): UrlMatch {
  const isFormatted = OPEN_FORMATTING[match.url.slice(-1)]?.test(text.slice(0, match.startIndex));
  return isFormatted ? { ...match, url: match.url.slice(0, -1), endIndex: match.endIndex - 1 } : match;
}

/** Returns the http and https URLs of `text`, in order. A URL without a scheme gets https. */
export function findUrls(text: string): UrlMatch[] {
  return (linkify.match(text.replace(OPENING_MARKER, ' ')) ?? [])
    .filter((match) => match.schema !== '' || URL_WITHOUT_SCHEME.test(match.raw))
    .map((match) => ({
      url: match.schema === '' ? `https://${match.raw}` : match.url,
      startIndex: match.index,
      endIndex: match.lastIndex,
    }))
    .map((match) => removeClosingMarker(text, match))
    .filter((match) => webUrlSchema.safeParse(match.url).success);
}
