import { randomInt } from 'node:crypto';
import { PUBLIC_SLUG_LENGTH } from '@save-search/contract';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function generateSlug(): string {
  return Array.from({ length: PUBLIC_SLUG_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
