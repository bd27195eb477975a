import type { Locale } from '@save-search/contract';

export interface FetchedPage {
  /** The URL after redirects. */
  url: string;
  statusCode: number;
  /** The `Content-Type` header, or an empty string. */
  contentType: string;
  /** Decompressed, in the encoding that the server chose. */
  body: Buffer;
}

interface FetchOptions {
  /** The preferred language of the page. */
  locale: Locale;
  signal?: AbortSignal;
}

/** Only `unreachable` can succeed on a retry. `refused` is a private address, another scheme or a redirect loop. */
type PageFetchFailure = 'unreachable' | 'refused' | 'too_large';

export class PageFetchError extends Error {
  readonly code: PageFetchFailure;

  constructor(code: PageFetchFailure, options?: ErrorOptions) {
    super(`The request failed with code ${code}`, options);
    this.code = code;
  }
}

export interface PageFetcher {
  /** Resolves for a response with any status code. Throws `PageFetchError` if there is no complete response. */
  fetchPage(url: string, options: FetchOptions): Promise<FetchedPage>;
}
