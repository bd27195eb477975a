import type { ImportErrorCode } from '@save-search/contract';

/** The whole file is unusable. The message never quotes the file. */
export class ImportFileError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
