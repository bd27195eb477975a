import { createHash } from 'node:crypto';

/** Returns the SHA-256 of `text` in hexadecimal, for a key that must not reveal it. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
