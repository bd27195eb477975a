import { getUrlKey } from '../../items/deduplicationKey.ts';
import type { StepContext, StepResult } from '../step.ts';
import { getSiteName } from './sites.ts';

/** Returns the columns that describe `contentUrl`, from which the link's content was read. */
export function describeDestination({ item }: StepContext, contentUrl: URL): StepResult {
  const siteName = getSiteName(contentUrl);
  const isOtherHost = contentUrl.hostname !== new URL(item.url ?? contentUrl).hostname;
  // A dead link often redirects to a home page, which is not its destination.
  if (!isOtherHost || contentUrl.pathname === '/') {
    return { siteName };
  }
  return { siteName, destinationUrl: contentUrl.href, destinationKey: getUrlKey(contentUrl.href) };
}
