import { z } from 'zod';
import type { App } from './types.ts';

/** Makes every route of `scope` receive a body of `contentType` as its bytes. Returns the schema of that body. */
export function registerRawBodyParser(scope: App, contentType: string): z.ZodType<Buffer> {
  scope.addContentTypeParser(contentType, { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  return z.custom<Buffer>(Buffer.isBuffer, `Expected an ${contentType} body`);
}
