import type { ProcessingErrorCode } from '@save-search/contract';
import { UnreadableFileError } from '../../adapters/extraction/contentExtractor.ts';
import { PageFetchError } from '../../adapters/web/pageFetcher.ts';

export class ProcessingError extends Error {
  readonly code: ProcessingErrorCode;
  /** Whether a retry would fail in the same way. */
  readonly isPermanent: boolean;

  constructor(code: ProcessingErrorCode, { isPermanent = false, cause }: { isPermanent?: boolean; cause?: unknown }) {
    super(`Processing failed with code ${code}`, { cause });
    this.code = code;
    this.isPermanent = isPermanent;
  }
}

export function toProcessingError(cause: unknown): ProcessingError {
  if (cause instanceof ProcessingError) {
    return cause;
  }
  if (cause instanceof UnreadableFileError) {
    return new ProcessingError(cause.code, { isPermanent: true, cause });
  }
  if (cause instanceof PageFetchError) {
    const code = cause.code === 'too_large' ? 'page_too_large' : 'page_unavailable';
    return new ProcessingError(code, { isPermanent: cause.code !== 'unreachable', cause });
  }
  return new ProcessingError('processing_failed', { cause });
}

export function throwStorageError(cause: unknown): never {
  throw new ProcessingError('storage_failed', { cause });
}
