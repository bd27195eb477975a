import { webUrlSchema } from '@save-search/contract';
import { LinkifyIt } from 'linkify-it';

interface UrlMatch {
  url: string;
  startIndex: number;
  endIndex: number;
}

/** Matches "www.example.com" and "example.com/dal", but not "notes.md" or "done.it", which end in top-level domains. */
const URL_WITHOUT_SCHEME = /^www\.|\.(com|org|net)$|\/./i;

const linkify = new LinkifyIt({ fuzzyLink: true });

/** Returns the http and https URLs of `text`, in order. A URL without a scheme gets https. */
export function findUrls(text: string): UrlMatch[] {
  return (linkify.match(text) ?? [])
    .filter((match) => match.schema !== '' || URL_WITHOUT_SCHEME.test(match.raw))
    .map((match) => ({
      url: match.schema === '' ? `https://${match.raw}` : match.url,
      startIndex: match.index,
      endIndex: match.lastIndex,
    }))
    .filter((match) => webUrlSchema.safeParse(match.url).success);
}
