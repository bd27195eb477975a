import type { FetchedPage } from '../../../adapters/web/pageFetcher.ts';
import { LoggableError } from '../../../loggableError.ts';
import { deletePendingFile, findPendingFile } from '../itemFiles.ts';
import { ProcessingError } from '../processingError.ts';
import type { StepContext } from '../step.ts';
import { describeDestination } from './destinations.ts';
import type { LinkContent } from './linkContent.ts';
import { storeLinkedFile } from './linkedFiles.ts';
import { readCapturedPage, readPage } from './readPage.ts';
import { unwrapUrl } from './redirectors.ts';
import { findSite, getSiteName } from './sites.ts';

const RETRYABLE_CLIENT_STATUS_CODES = [408, 425, 429];
const REFUSAL_STATUS_CODES = [400, 401, 403, 429];

function assertSuccess({ statusCode }: FetchedPage): void {
  if (statusCode >= 300) {
    const isPermanent = statusCode < 500 && !RETRYABLE_CLIENT_STATUS_CODES.includes(statusCode);
    const cause = new LoggableError(`The page returned status ${statusCode}`);
    throw new ProcessingError('page_unavailable', { isPermanent, cause });
  }
}

/** Returns undefined unless `url` belongs to a site with its own reader, and that reader knows `url`. */
async function readKnownSite(context: StepContext, url: URL): Promise<LinkContent | undefined> {
  const content = await findSite(url)?.readUrl?.(url, context);
  return content && { ...describeDestination(context, url), ...content };
}

/** HTML without an article is deleted at once, because the step that would delete it can fail at the fetch. */
async function readPendingHtml(context: StepContext, url: URL): Promise<LinkContent | undefined> {
  const html = await findPendingFile(context);
  if (!html) {
    return undefined;
  }
  const content = await readCapturedPage(context, url, html);
  if (!content) {
    await deletePendingFile(context.services.database, context.item.id);
  }
  return content;
}

/** Social sites refuse most requests from servers although the post exists. */
function isRefusedBySite(url: URL, { statusCode }: FetchedPage): boolean {
  return findSite(url) !== undefined && REFUSAL_STATUS_CODES.includes(statusCode);
}

async function fetchLink(context: StepContext, savedUrl: URL): Promise<LinkContent> {
  const { services, user } = context;
  const fetchPage = (url: URL): Promise<FetchedPage> =>
    services.pageFetcher.fetchPage(url.href, { locale: user.locale });
  const firstPage = await fetchPage(savedUrl);
  const finalUrl = unwrapUrl(new URL(firstPage.url));
  const redirectedContent = finalUrl.href === savedUrl.href ? undefined : await readKnownSite(context, finalUrl);
  if (redirectedContent) {
    return redirectedContent;
  }

  // A short link can end at a redirector, whose page is only a notice.
  const page = finalUrl.href === firstPage.url ? firstPage : await fetchPage(finalUrl);
  if (isRefusedBySite(finalUrl, page)) {
    return { siteName: getSiteName(finalUrl) };
  }

  assertSuccess(page);
  const content = (await storeLinkedFile(context, page)) ?? (await readPage(context, page));
  return content ? { ...describeDestination(context, finalUrl), ...content } : { siteName: getSiteName(savedUrl) };
}

export async function readLink(context: StepContext): Promise<LinkContent> {
  const url = unwrapUrl(new URL(context.item.url ?? ''));
  return (await readKnownSite(context, url)) ?? (await readPendingHtml(context, url)) ?? fetchLink(context, url);
}
