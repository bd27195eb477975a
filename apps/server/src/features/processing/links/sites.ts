import { getHostName } from '@save-search/text';
import type { StepContext } from '../step.ts';
import type { LinkContent } from './linkContent.ts';
import { parseMapsUrl } from './mapsUrl.ts';
import { readRedditPost, readTikTokVideo, readXPost, readYouTubeVideo } from './siteApis.ts';

/** A site whose pages have no article. */
interface Site {
  name: string;
  hostAndPath: RegExp;
  /** Reads `url` without its page. After undefined, the page's metadata is used. */
  readUrl?(url: URL, context: StepContext): Promise<LinkContent | undefined> | LinkContent | undefined;
}

const SITES: Site[] = [
  { name: 'YouTube', hostAndPath: /^((www|m|music)\.)?(youtube\.com|youtu\.be)\//, readUrl: readYouTubeVideo },
  { name: 'TikTok', hostAndPath: /^((www|m|vm|vt)\.)?tiktok\.com\//, readUrl: readTikTokVideo },
  { name: 'X', hostAndPath: /^((www|mobile)\.)?(x|twitter)\.com\//, readUrl: readXPost },
  { name: 'Reddit', hostAndPath: /^((www|old|new|m)\.)?(reddit\.com|redd\.it)\//, readUrl: readRedditPost },
  { name: 'Instagram', hostAndPath: /^(www\.)?instagram\.com\// },
  { name: 'Facebook', hostAndPath: /^((www|m|web)\.)?(facebook\.com|fb\.watch)\// },
  {
    name: 'Google Maps',
    hostAndPath: /^(maps\.google\.[a-z.]{2,6}\/|(www\.)?google\.[a-z.]{2,6}\/maps)/,
    readUrl: parseMapsUrl,
  },
  { name: 'Apple Maps', hostAndPath: /^maps\.apple\.com\//, readUrl: parseMapsUrl },
];

export function findSite({ hostname, pathname }: URL): Site | undefined {
  return SITES.find((site) => site.hostAndPath.test(hostname + pathname));
}

export function getSiteName(url: URL): string {
  return findSite(url)?.name ?? getHostName(url.href);
}
