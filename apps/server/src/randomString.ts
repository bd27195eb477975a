import { randomInt } from 'node:crypto';

/** Each character is drawn from `alphabet` by a cryptographically secure source. */
export function generateRandomString(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
