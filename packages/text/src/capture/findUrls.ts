import { webUrlSchema } from '@save-search/contract';
import { LinkifyIt, type Match } from 'linkify-it';

interface UrlMatch {
  url: string;
  startIndex: number;
  endIndex: number;
  /** Whether the match is also a word of a sentence: "Buy at amazon.com tomorrow". */
  isWord: boolean;
}

/** Matches "www.example.com" and "example.com/dal", but not "notes.md" or "done.it", which end in top-level domains. */
const URL_WITHOUT_SCHEME = /^www\.|\.(com|org|net)$|\/./i;
/** Matches "ASP.NET" and "README.md/usage", but not "BBC.com/news". */
const SOFTWARE_NAME = /^[A-Z]{2,}\.(NET|Net|net|md)(\/|$)/;
/** Matches "amazon.com", which has no scheme, subdomain or path. */
const BARE_DOMAIN = /^[^./]+\.[^./]+$/;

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

function isWordOfSentence(text: string, { raw, index, lastIndex }: Match): boolean {
  const followsWord = /\p{L} $/u.test(text.slice(Math.max(0, index - 2), index));
  const precedesWord = /^:? [\p{L}\p{N}]/u.test(text.slice(lastIndex, lastIndex + 3));
  return BARE_DOMAIN.test(raw) && (followsWord || precedesWord);
}

/** Returns the http and https URLs of `text`, in order. A URL without a scheme gets https. */
export function findUrls(text: string): UrlMatch[] {
  return (linkify.match(text.replace(OPENING_MARKER, ' ')) ?? [])
    .filter((match) => match.schema !== '' || (URL_WITHOUT_SCHEME.test(match.raw) && !SOFTWARE_NAME.test(match.raw)))
    .map((match) => ({
      url: match.schema === '' ? `https://${match.raw}` : match.url,
      startIndex: match.index,
      endIndex: match.lastIndex,
      isWord: isWordOfSentence(text, match),
    }))
    .map((match) => removeClosingMarker(text, match))
    .filter((match) => webUrlSchema.safeParse(match.url).success);
}
