import { MINUTE_MS } from '../clock.ts';
import type { Services } from '../services.ts';
import { computeSignature, isValidSignature } from '../signatures.ts';
import { ApiError } from './apiError.ts';

export type SigningServices = Pick<Services, 'settings' | 'clock'>;

/** A URL is the same throughout one period, so clients can cache it, and expires at the end of the next. */
const PERIOD_MS = 15 * MINUTE_MS;
const SIGNATURE_SEPARATOR = '&signature=';

/** Returns an absolute URL that authorizes requests for `path` with exactly `query`, for 15 to 30 minutes. */
export function createSignedUrl(
  { settings, clock }: SigningServices,
  path: string,
  query: Record<string, string>,
): string {
  const expires = (Math.floor(clock.getNow().getTime() / PERIOD_MS) + 2) * PERIOD_MS;
  const pathAndQuery = `${path}?${new URLSearchParams({ ...query, expires: String(expires) })}`;
  return settings.publicUrl + pathAndQuery + SIGNATURE_SEPARATOR + computeSignature(settings, 'url', pathAndQuery);
}

/** Throws `forbidden` unless `requestUrl`, a path with its query, comes from `createSignedUrl` and has not expired. */
export function verifySignedUrl({ settings, clock }: SigningServices, requestUrl: string): void {
  const separatorIndex = requestUrl.indexOf(SIGNATURE_SEPARATOR);
  const signature = requestUrl.slice(separatorIndex + SIGNATURE_SEPARATOR.length);
  if (!isValidSignature(signature, computeSignature(settings, 'url', requestUrl.slice(0, separatorIndex)))) {
    throw new ApiError('forbidden', 'The signature does not match the URL');
  }

  const expires = Number(new URL(requestUrl, settings.publicUrl).searchParams.get('expires'));
  if (expires <= clock.getNow().getTime()) {
    throw new ApiError('forbidden', `The URL expired at ${new Date(expires).toISOString()}`);
  }
}
