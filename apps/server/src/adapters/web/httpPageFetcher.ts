import { once } from 'node:events';
import { MAX_MEDIA_BYTES, MAX_PAGE_BYTES } from '@save-search/contract';
import type { PlainResponse } from 'got';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { z } from 'zod';
import { LoggableError } from '../../loggableError.ts';
import { readLimitedStream } from '../readLimitedStream.ts';
import { PageFetchError, type PageFetcher } from './pageFetcher.ts';

const MAX_REDIRECT_COUNT = 10;
const DEFAULT_TIMEOUT_MS = 20_000;
const USER_AGENT = 'Mozilla/5.0 (compatible; SaveSearchBot/1.0)';

/** Matches "application/pdf" and "image/png", which have the size limit of a media file. */
const MEDIA_CONTENT_TYPE = /^(application\/pdf|image\/)/i;

/** The errors of got that repeat on every attempt, and the error of the address filter, which has no code. */
const refusalSchema = z.union([
  z.object({ code: z.enum(['ERR_TOO_MANY_REDIRECTS', 'ERR_UNSUPPORTED_PROTOCOL', 'ERR_INVALID_URL']) }),
  z.object({ message: z.string().regex(/^DNS lookup .* is not allowed/) }),
]);

interface HttpPageFetcherOptions {
  /** The private IP addresses that may be fetched. */
  allowedAddresses: string[];
  /** Covers all redirects and the body. */
  timeoutMs?: number;
}

function toPageFetchError(error: unknown): PageFetchError {
  if (error instanceof PageFetchError) {
    return error;
  }
  return new PageFetchError(refusalSchema.safeParse(error).success ? 'refused' : 'unreachable', { cause: error });
}

export function createHttpPageFetcher({
  allowedAddresses,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: HttpPageFetcherOptions): PageFetcher {
  // The agents check the resolved address of each connection, so neither a redirect nor DNS rebinding evades them.
  const agent = {
    http: new RequestFilteringHttpAgent({ allowIPAddressList: allowedAddresses }),
    https: new RequestFilteringHttpsAgent({ allowIPAddressList: allowedAddresses }),
  };

  return {
    async fetchPage(url, { locale, signal }) {
      const { got } = await import('got');
      const request = got.stream(url, {
        agent,
        signal,
        headers: { 'user-agent': USER_AGENT, accept: 'text/html,*/*;q=0.8', 'accept-language': `${locale},en;q=0.8` },
        maxRedirects: MAX_REDIRECT_COUNT,
        throwHttpErrors: false,
      });
      // got's own timeouts restart at each redirect.
      const timer = setTimeout(
        () => request.destroy(new LoggableError(`The request exceeded ${timeoutMs} ms`)),
        timeoutMs,
      );
      try {
        const response: PlainResponse = (await once(request, 'response'))[0];
        const contentType = response.headers['content-type'] ?? '';
        const maxBytes = MEDIA_CONTENT_TYPE.test(contentType) ? MAX_MEDIA_BYTES : MAX_PAGE_BYTES;
        const body = await readLimitedStream(request, maxBytes, () => new PageFetchError('too_large'));
        return { url: response.url, statusCode: response.statusCode, contentType, body };
      } catch (error) {
        throw toPageFetchError(error);
      } finally {
        clearTimeout(timer);
        // got keeps a finished stream subscribed to `signal`, and would emit an unhandled error when it aborts.
        request.destroy();
      }
    },
  };
}
