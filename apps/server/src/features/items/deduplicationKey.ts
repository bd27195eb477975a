import { createHash } from 'node:crypto';
import normalizeUrl from 'normalize-url';

const TRACKING_PARAMETERS = [/^utm_/i, 'fbclid', 'gclid', 'dclid', 'msclkid', 'mc_cid', 'mc_eid', 'igsh', 'igshid'];

/** Parameters that identify the sharer on these sites, and can select content on others. */
const SITE_TRACKING_PARAMETERS = [
  { hostname: /(^|\.)(youtube\.com|youtu\.be|spotify\.com)$/, parameters: ['si', 'feature', 'pp'] },
  { hostname: /(^|\.)(x|twitter)\.com$/, parameters: ['s', 't', 'ref_src'] },
  { hostname: /(^|\.)tiktok\.com$/, parameters: ['_r', '_t', 'is_from_webapp', 'sender_device'] },
  { hostname: /(^|\.)reddit\.com$/, parameters: ['share_id'] },
];

/** A fragment that selects a view of a single-page app, such as `#!inbox`, `#@ana`, `#-1001`, `#/inbox` or `#gid=12`. */
const ROUTE_FRAGMENT = /^#(!|@|-\d)|[/=]/;
/** A generated ID, which unlike a heading's anchor is long and mixes digits and letter cases: `#G1x7KpQ2mZr9TbWc4YhN`. */
const ID_FRAGMENT = /^#(?=.*[a-z][A-Z])(?=.*\d)[\w-]{20,}$/;

export function hashContent(content: Buffer | string): string {
  return createHash('sha256').update(content).digest('base64url');
}

function selectsContent(fragment: string): boolean {
  return ROUTE_FRAGMENT.test(fragment) || ID_FRAGMENT.test(fragment);
}

/** Normalization would decode each byte that is not UTF-8, such as the "%FC" of "M%FCller", to the same character. */
function protectLegacyBytes(url: URL): string {
  const hasLegacyBytes = [...url.searchParams.values()].some((value) => value.includes('\uFFFD'));
  return hasLegacyBytes ? url.href.replaceAll('%', '%25') : url.href;
}

/** Two URLs with the same key are one page. `items` stores the keys, so a change needs a migration that updates them. */
export function getUrlKey(url: string): string {
  const parsedUrl = new URL(url);
  const { hostname, hash } = parsedUrl;
  const siteParameters = SITE_TRACKING_PARAMETERS.find((site) => site.hostname.test(hostname))?.parameters ?? [];
  const normalizedUrl = normalizeUrl(protectLegacyBytes(parsedUrl), {
    stripProtocol: true,
    stripHash: !selectsContent(hash),
    removeQueryParameters: [...TRACKING_PARAMETERS, ...siteParameters],
  });
  return `url:${hashContent(normalizedUrl)}`;
}

export function getFileKey(content: Buffer): string {
  return `file:${hashContent(content)}`;
}
