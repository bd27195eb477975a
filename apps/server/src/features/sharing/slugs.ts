import { PUBLIC_SLUG_LENGTH } from '@save-search/contract';
import { generateRandomString } from '../../randomString.ts';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function generateSlug(): string {
  return generateRandomString(ALPHABET, PUBLIC_SLUG_LENGTH);
}
