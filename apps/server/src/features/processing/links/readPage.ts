import { shortenText } from '@save-search/text';
import type { FetchedPage } from '../../../adapters/web/pageFetcher.ts';
import { hasPremium } from '../../accounts/plans.ts';
import { limitExtractedText } from '../extractedText.ts';
import type { StepContext } from '../step.ts';
import { isInterstitial } from './interstitials.ts';
import type { LinkContent } from './linkContent.ts';
import { findSite, getSiteName } from './sites.ts';

const WORDS_PER_MINUTE = 230;
const MAX_SITE_NAME_LENGTH = 80;
/** Matches "text/html; charset=utf-8", "application/xhtml+xml" and a missing header. */
const HTML_CONTENT_TYPE = /html|^$/i;

function getReadingMinutes(text: string): number {
  return Math.max(1, Math.round(text.split(/\s+/).length / WORDS_PER_MINUTE));
}

/** Returns undefined for a response that is not HTML, and for a login, consent or bot-check page. */
export async function readPage(
  { services, user, item }: StepContext,
  page: FetchedPage,
): Promise<LinkContent | undefined> {
  if (page.body.length === 0 || !HTML_CONTENT_TYPE.test(page.contentType)) {
    return undefined;
  }
  const url = new URL(page.url);
  const content = await services.extractor.readHtml({
    html: page.body,
    contentType: page.contentType,
    url: page.url,
    // A lapsed user's existing archive follows the article, because the reader prefers it.
    includesArchive: hasPremium(user, services.clock.getNow()) || item.archiveKey !== null,
  });
  if (isInterstitial({ savedUrl: new URL(item.url ?? page.url), finalUrl: url, content })) {
    return undefined;
  }

  const card = {
    title: content.title ?? '',
    siteName: shortenText(content.siteName ?? getSiteName(url), MAX_SITE_NAME_LENGTH),
    imageUrl: content.imageUrl,
  };
  // On a social site, Readability returns navigation and other people's replies.
  if (!content.articleText || findSite(url)) {
    return { ...card, articleText: content.description && limitExtractedText(content.description) };
  }
  const articleText = limitExtractedText(content.articleText);
  return { ...card, articleText, readingMinutes: getReadingMinutes(articleText), archive: content.archive };
}

/** Returns undefined unless the page that the extension captured has text. A browser's PDF or image viewer has none. */
export async function readCapturedPage(context: StepContext, url: URL, html: Buffer): Promise<LinkContent | undefined> {
  const page = { url: url.href, statusCode: 200, contentType: 'text/html; charset=utf-8', body: html };
  const content = await readPage(context, page);
  return content?.articleText ? content : undefined;
}
